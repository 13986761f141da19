import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Statistic, type StatisticProps } from '@/components/Reports/Statistic';
import { Card } from '@/components/ui/Card';

interface StatisticCardsProps {
	statistics: StatisticProps[];
}

/** Side by side, or stacked when a value is too long for half the width. */
export function StatisticCards({ statistics }: StatisticCardsProps): ReactNode {
	return (
		<View className='flex-row flex-wrap gap-2.5'>
			{statistics.map((statistic) => (
				<Card key={statistic.label} className='min-w-[47%] max-w-full grow px-4 py-3'>
					<Statistic {...statistic} />
				</Card>
			))}
		</View>
	);
}
