import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { usePalette } from '@/context/ThemeContext';
import { type Tone, TONE_COLORS } from '@/utils/theme';

interface IconCircleProps {
	icon: IconName;
	tone?: Tone;
}

/** Marks a row of a dense list, where an `IconTile` would be too heavy. */
export const IconCircle = memo(function IconCircle({
	icon,
	tone = 'neutral',
}: IconCircleProps): ReactNode {
	const palette = usePalette();
	const { foreground, background } = TONE_COLORS[tone];
	return (
		<View
			className='h-7 w-7 items-center justify-center rounded-full'
			style={{ backgroundColor: palette[background] }}>
			<Icon name={icon} size={16} color={foreground} />
		</View>
	);
});
