import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { QueueSheet } from '@/components/Queue/actionChip';
import { QueueList } from '@/components/Queue/QueueList';
import { QueuePrompt } from '@/components/Queue/QueuePrompt';
import { QueueSummary } from '@/components/Queue/QueueSummary';
import { usePrompt } from '@/components/Queue/usePrompt';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Queue, QueueSection } from '@/domain/followUp/queue';
import { useLayout } from '@/hooks/useLayout';

interface ActiveQueueProps {
	queue: Queue;
	onOpenSheet: (sheet: QueueSheet) => void;
}

const DUE_SECTIONS: QueueSection[] = ['needsAction'];
const LATER_SECTIONS: QueueSection[] = ['promised', 'upcoming'];
const ALL_SECTIONS = [...DUE_SECTIONS, ...LATER_SECTIONS];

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
		return <QueueList {...props} sections={ALL_SECTIONS} header={header} footer={footer} />;
	}

	return (
		<View className='flex-1 flex-row'>
			<QueueList {...props} sections={DUE_SECTIONS} header={header} footer={footer} />
			<QueueList
				{...props}
				sections={LATER_SECTIONS}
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
