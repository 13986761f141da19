import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { clsx } from 'clsx';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { usePalette } from '@/context/ThemeContext';
import { useLayout } from '@/hooks/useLayout';

export interface QuietAction {
	label: string;
	icon: IconName;
	onPress: () => void;
	isBusy?: boolean;
	isDisabled?: boolean;
}

interface QuietActionsProps {
	actions: readonly QuietAction[];
	/** Set it to false when the labels alone fill the row. */
	hasIcons?: boolean;
}

/** A footer must leave room for the content. */
const MAX_LABEL_FONT_SCALE = 1.5;

/** The row of secondary actions below a footer's primary button. It wraps when they do not fit. */
export function QuietActions({ actions, hasIcons = true }: QuietActionsProps): ReactNode {
	const palette = usePalette();
	const { isTextLarge } = useLayout();
	return (
		<View className='-mb-2 -mt-1 flex-row flex-wrap'>
			{actions.map(({ label, icon, onPress, isBusy = false, isDisabled = false }) => (
				<Touchable
					key={label}
					role='button'
					aria-label={label}
					aria-busy={isBusy}
					disabled={isDisabled || isBusy}
					onPress={onPress}
					className={clsx(
						'min-h-11 max-w-full grow flex-row items-center justify-center gap-1.5 px-1 active:opacity-50',
						isDisabled && 'opacity-50',
					)}>
					{isBusy && <ActivityIndicator color={palette.primary} aria-hidden />}
					{!isBusy && hasIcons && !isTextLarge && <Icon name={icon} color='primary' />}
					<AppText
						variant='smallLabel'
						className='shrink'
						maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
						{label}
					</AppText>
				</Touchable>
			))}
		</View>
	);
}
