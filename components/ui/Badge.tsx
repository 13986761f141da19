import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { usePalette } from '@/context/ThemeContext';
import { type Tone, TONE_COLORS } from '@/utils/theme';

export interface BadgeProps {
	label: string;
	tone?: Tone;
	icon?: IconName;
}

export const Badge = memo(function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
	const palette = usePalette();
	const { foreground, background } = TONE_COLORS[tone];
	return (
		<View
			className='max-w-full flex-row items-center gap-1 rounded-card px-2.5 py-[3px]'
			style={{ backgroundColor: palette[background] }}>
			{icon && <Icon name={icon} size={15} color={foreground} />}
			<AppText variant='badge' color={foreground} className='shrink'>
				{label}
			</AppText>
		</View>
	);
});
