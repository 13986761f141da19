import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { usePalette } from '@/context/ThemeContext';
import { type Tone, TONE_COLORS } from '@/utils/theme';

interface BannerProps {
	message: string;
	icon: IconName;
	tone?: Tone;
	/** `TextButton` elements, shown below the message. */
	children?: ReactNode;
}

export function Banner({ message, icon, tone = 'info', children }: BannerProps): ReactNode {
	const palette = usePalette();
	const { foreground, background } = TONE_COLORS[tone];
	return (
		<View
			className='flex-row gap-2.5 rounded-button px-4 py-3'
			style={{ backgroundColor: palette[background] }}>
			<Icon name={icon} color={foreground} />
			<View className='flex-1'>
				<AppText variant='caption' color={children ? 'text' : foreground}>
					{message}
				</AppText>
				{!!children && <View className='-mb-3 -mt-1 flex-row flex-wrap gap-x-6'>{children}</View>}
			</View>
		</View>
	);
}
