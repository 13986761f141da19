import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { QueueSheet } from '@/components/Queue/actionChip';
import { QueueList } from '@/components/Queue/QueueList';
import { QueueSummary } from '@/components/Queue/QueueSummary';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Queue } from '@/domain/followUp/queue';
import { useLayout } from '@/hooks/useLayout';

interface ActiveQueueProps {
	queue: Queue;
	onOpenSheet: (sheet: QueueSheet) => void;
}

export function ActiveQueue(props: ActiveQueueProps): ReactNode {
	const { isTablet } = useLayout();
	const summary = <QueueSummary queue={props.queue} />;
	if (!isTablet) {
		return (
			<QueueList {...props} sections={['needsAction', 'promised', 'upcoming']} header={summary} />
		);
	}

	return (
		<View className='flex-1 flex-row'>
			<QueueList {...props} sections={['needsAction']} header={summary} />
			<QueueList
				{...props}
				sections={['promised', 'upcoming']}
				emptyState={
					<EmptyState
						icon='calendar-blank-outline'
						title='Nothing upcoming'
						message='Invoices wait here after a reminder or a promise.'
					/>
				}
			/>
		</View>
	);
}
