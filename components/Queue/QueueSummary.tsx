import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TotalsCard } from '@/components/Invoice/TotalsCard';
import { QueueBanners } from '@/components/Queue/QueueBanners';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { findNextActionDate, type Queue } from '@/domain/followUp/queue';
import { useFormatter } from '@/hooks/useAppState';

interface QueueSummaryProps {
	queue: Queue;
}

export function QueueSummary({ queue }: QueueSummaryProps): ReactNode {
	const { formatWeekdayDate } = useFormatter();
	const nextDate = queue.needsAction.length === 0 ? findNextActionDate(queue) : undefined;
	return (
		<View className='mb-1.5 gap-3'>
			<TotalsCard totals={queue.totals} />
			<QueueBanners />
			{nextDate !== undefined && (
				<Card className='px-4'>
					<ListRow
						icon='check-all'
						tone='success'
						title='Nothing due today'
						subtitle={`Next follow-up: ${formatWeekdayDate(nextDate)}`}
					/>
				</Card>
			)}
		</View>
	);
}
