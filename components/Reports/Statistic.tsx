import type { ReactNode } from 'react';
import { View } from 'react-native';

import { clsx } from 'clsx';

import { AppText } from '@/components/ui/AppText';
import type { ColorToken } from '@/utils/theme';

export interface StatisticProps {
	label: string;
	value: string;
	color?: ColorToken;
	className?: string;
}

export function Statistic({ label, value, color, className }: StatisticProps): ReactNode {
	return (
		<View
			accessible
			role='group'
			aria-label={`${label}: ${value}`}
			className={clsx('max-w-full', className)}>
			<AppText variant='footnote' color='textMuted'>
				{label}
			</AppText>
			<AppText variant='heading' color={color}>
				{value}
			</AppText>
		</View>
	);
}
