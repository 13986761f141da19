import { type ReactElement, type ReactNode, useRef } from 'react';

import type { FlashListRef } from '@shopify/flash-list';

import type { QueueSheet } from '@/components/Queue/actionChip';
import { QueueRow } from '@/components/Queue/QueueRow';
import { useQueueTransition } from '@/components/Queue/useQueueTransition';
import { Badge } from '@/components/ui/Badge';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { VirtualList } from '@/components/ui/VirtualList';
import {
	getDueMessageItems,
	type Queue,
	type QueueItem,
	type QueueSection,
} from '@/domain/followUp/queue';
import { useFormatter } from '@/hooks/useAppState';

interface QueueListProps {
	queue: Queue;
	sections: QueueSection[];
	header?: ReactElement;
	footer?: ReactElement;
	emptyState?: ReactElement;
	onOpenSheet: (sheet: QueueSheet) => void;
}

/** A section name represents that section's header. */
type QueueListRow = QueueSection | QueueItem;

const SECTION_TITLES: Record<QueueSection, string> = {
	needsAction: 'Needs action today',
	promised: 'Promised',
	upcoming: 'Upcoming',
};

export function QueueList({
	queue: latestQueue,
	sections,
	onOpenSheet,
	...listProps
}: QueueListProps): ReactNode {
	const { formatNumber } = useFormatter();
	const listRef = useRef<FlashListRef<QueueListRow>>(null);
	const { displayedQueue: queue, isTransitioning } = useQueueTransition(latestQueue, listRef);
	const rows = sections
		.filter((section) => queue[section].length > 0)
		.flatMap((section): QueueListRow[] => [section, ...queue[section]]);

	function renderItem(item: QueueItem): ReactElement {
		return (
			<GroupedRow
				isFirst={sections.some((section) => queue[section][0] === item)}
				isLast={sections.some((section) => queue[section].at(-1) === item)}>
				<QueueRow
					item={item}
					isProminent={queue.needsAction.includes(item)}
					onOpenSheet={onOpenSheet}
				/>
			</GroupedRow>
		);
	}

	function renderRow(row: QueueListRow): ReactElement {
		if (typeof row !== 'string') return renderItem(row);

		const tone = row === 'needsAction' ? 'primary' : 'neutral';
		const badge = <Badge label={formatNumber(queue[row].length)} tone={tone} />;
		return <SectionHeader title={SECTION_TITLES[row]} badge={badge} />;
	}

	return (
		<VirtualList
			ref={listRef}
			items={rows}
			isTransitioning={isTransitioning}
			// After the day's last message, the top of the list says that nothing is due.
			scrollResetKey={getDueMessageItems(queue).length > 0 ? 'messagesDue' : 'messagesSent'}
			getKey={(row) => (typeof row === 'string' ? row : row.invoice.id)}
			getType={(row) => (typeof row === 'string' ? 'header' : 'invoice')}
			renderRow={renderRow}
			{...listProps}
		/>
	);
}
