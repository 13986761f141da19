import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SpreadRow } from '@/components/ui/SpreadRow';
import { Touchable } from '@/components/ui/Touchable';

interface DisclosureRowProps {
	title: string;
	subtitle?: string;
	valueText?: string;
	/** Defined when the row expands in place. */
	isExpanded?: boolean;
	onPress: () => void;
}

export function DisclosureRow({
	title,
	subtitle,
	valueText,
	isExpanded,
	onPress,
}: DisclosureRowProps): ReactNode {
	return (
		<Touchable
			role='button'
			aria-expanded={isExpanded}
			onPress={onPress}
			className='min-h-12 flex-row items-center gap-2 py-2.5 active:opacity-60'>
			<View className='flex-1'>
				<SpreadRow>
					<AppText variant='smallLabel'>{title}</AppText>
					{!!valueText && (
						<AppText variant='caption' color='textMuted'>
							{valueText}
						</AppText>
					)}
				</SpreadRow>
				{!!subtitle && (
					<AppText variant='footnote' color='textMuted'>
						{subtitle}
					</AppText>
				)}
			</View>
			<Icon name={isExpanded ? 'chevron-down' : 'chevron-right'} color='textMuted' />
		</Touchable>
	);
}
