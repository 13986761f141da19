import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { clsx } from 'clsx';

import { Icon, type IconName } from '@/components/ui/Icon';
import { usePalette } from '@/context/ThemeContext';
import { type Tone, TONE_COLORS } from '@/utils/theme';

interface IconTileProps {
	icon: IconName;
	tone?: Tone;
	isLarge?: boolean;
}

export const IconTile = memo(function IconTile({
	icon,
	tone = 'neutral',
	isLarge = false,
}: IconTileProps): ReactNode {
	const palette = usePalette();
	const { foreground, background } = TONE_COLORS[tone];
	return (
		<View
			className={clsx(
				'items-center justify-center',
				isLarge ? 'h-20 w-20 rounded-sheet' : 'h-10 w-10 rounded-input',
			)}
			style={{ backgroundColor: palette[background] }}>
			<Icon name={icon} size={isLarge ? 40 : 21} color={foreground} />
		</View>
	);
});
