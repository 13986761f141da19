import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Statistic, type StatisticProps } from '@/components/Reports/Statistic';

interface StatisticGridProps {
	statistics: StatisticProps[];
}

/** Two to a line, or stacked when their values are too long for that. */
export function StatisticGrid({ statistics }: StatisticGridProps): ReactNode {
	return (
		<View className='flex-row flex-wrap gap-x-4 gap-y-2'>
			{statistics.map((statistic) => (
				<Statistic key={statistic.label} {...statistic} className='min-w-[46%]' />
			))}
		</View>
	);
}
