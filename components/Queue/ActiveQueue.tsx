import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { QueueSheet } from '@/components/Queue/actionChip';
import { QueueList } from '@/components/Queue/QueueList';
import { QueuePrompt } from '@/components/Queue/QueuePrompt';
import { QueueSummary } from '@/components/Queue/QueueSummary';
import { usePrompt } from '@/components/Queue/usePrompt';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Queue } from '@/domain/followUp/queue';
import { useLayout } from '@/hooks/useLayout';

interface ActiveQueueProps {
	queue: Queue;
	onOpenSheet: (sheet: QueueSheet) => void;
}

export function ActiveQueue(props: ActiveQueueProps): ReactNode {
	const { isTablet } = useLayout();
	// The notification offer concerns a later day, so it yields to the rows that are due today.
	const isPromptLast = usePrompt()?.kind === 'notifications' && props.queue.needsAction.length > 0;
	const header = <QueueSummary queue={props.queue} hasPrompt={!isPromptLast} />;
	const footer = isPromptLast ? (
		<View className='mt-4'>
			<QueuePrompt />
		</View>
	) : undefined;

	if (!isTablet) {
		return (
			<QueueList
				{...props}
				sections={['needsAction', 'promised', 'upcoming']}
				header={header}
				footer={footer}
			/>
		);
	}

	return (
		<View className='flex-1 flex-row'>
			<QueueList {...props} sections={['needsAction']} header={header} footer={footer} />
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
