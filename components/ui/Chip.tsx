import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { usePalette } from '@/context/ThemeContext';
import { type Tone, TONE_COLORS } from '@/utils/theme';

interface ChipProps {
	label: string;
	onPress: () => void;
	tone?: Tone;
	icon?: IconName;
	/** When defined, the chip is one option of a `ChoiceChips` group. */
	isSelected?: boolean;
	/** What a screen reader adds after the label. */
	hint?: string;
}

/** The visible pill is 32 points high, inside a 44-point touch target. */
export function Chip({
	label,
	onPress,
	tone = 'neutral',
	icon,
	isSelected,
	hint,
}: ChipProps): ReactNode {
	const palette = usePalette();
	const { foreground, background } = TONE_COLORS[isSelected ? 'primary' : tone];
	return (
		<Touchable
			role={isSelected === undefined ? 'button' : 'radio'}
			aria-checked={isSelected}
			aria-label={label}
			accessibilityHint={hint}
			onPress={onPress}
			className='min-w-11 max-w-full self-start py-1.5 active:opacity-60'>
			<View
				className='min-h-8 flex-row items-center justify-center gap-1.5 rounded-card px-3 py-1'
				style={{ backgroundColor: palette[background] }}>
				{icon && <Icon name={icon} size={17} color={foreground} />}
				<AppText variant='smallLabel' color={foreground} className='shrink'>
					{label}
				</AppText>
			</View>
		</Touchable>
	);
}
