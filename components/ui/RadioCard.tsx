import type { ReactNode } from 'react';
import { View } from 'react-native';

import { clsx } from 'clsx';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SpreadRow } from '@/components/ui/SpreadRow';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorToken } from '@/utils/theme';

interface RadioCardProps {
	title: string;
	subtitle?: string;
	subtitleColor?: ColorToken;
	/** Shown at the far end, such as a price or a count. */
	valueText?: string;
	isSelected: boolean;
	onPress: () => void;
}

/** One option inside a view with the `radiogroup` role. */
export function RadioCard({
	title,
	subtitle,
	subtitleColor = 'textMuted',
	valueText,
	isSelected,
	onPress,
}: RadioCardProps): ReactNode {
	return (
		<Touchable
			role='radio'
			aria-checked={isSelected}
			onPress={onPress}
			className={clsx(
				'min-h-16 flex-row items-center gap-3 rounded-card bg-surface active:opacity-70',
				isSelected
					? 'border-2 border-primary px-[15px] py-[11px]'
					: 'border border-border px-4 py-3',
			)}>
			<Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} size={24} color='primary' />
			<SpreadRow className='flex-1'>
				<View className='shrink'>
					<AppText variant='label'>{title}</AppText>
					{!!subtitle && (
						<AppText variant='footnote' color={subtitleColor}>
							{subtitle}
						</AppText>
					)}
				</View>
				{!!valueText && <AppText variant='label'>{valueText}</AppText>}
			</SpreadRow>
		</Touchable>
	);
}
