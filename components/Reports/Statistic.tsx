import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { ColorToken } from '@/utils/theme';

export interface StatisticProps {
	label: string;
	value: string;
	color?: ColorToken;
}

export function Statistic({ label, value, color }: StatisticProps): ReactNode {
	return (
		<View accessible role='group' aria-label={`${label}: ${value}`} className='min-w-[45%] grow'>
			<AppText variant='caption' color='textMuted'>
				{label}
			</AppText>
			<AppText variant='heading' color={color}>
				{value}
			</AppText>
		</View>
	);
}
