import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TotalsCard } from '@/components/Invoice/TotalsCard';
import { QueuePrompt } from '@/components/Queue/QueuePrompt';
import { describeNextFollowUp } from '@/components/Queue/queueTexts';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { findNextActionDate, type Queue } from '@/domain/followUp/queue';
import { useFormatter } from '@/hooks/useAppState';

interface QueueSummaryProps {
	queue: Queue;
	hasPrompt: boolean;
}

export function QueueSummary({ queue, hasPrompt }: QueueSummaryProps): ReactNode {
	const formatter = useFormatter();
	const nextDate = queue.needsAction.length === 0 ? findNextActionDate(queue) : undefined;
	return (
		<View className='gap-2.5'>
			<TotalsCard totals={queue.totals} />
			{nextDate !== undefined && (
				<Card className='px-3.5'>
					<ListRow
						icon='check-all'
						tone='success'
						title='Nothing due today'
						subtitle={describeNextFollowUp(queue, nextDate, formatter)}
					/>
				</Card>
			)}
			{hasPrompt && <QueuePrompt nextDate={nextDate} />}
		</View>
	);
}
