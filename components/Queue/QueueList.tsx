import { type ReactElement, type ReactNode, useCallback, useMemo, useRef } from 'react';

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

	// Memoized, so that the start and the end of a transition render no row.
	const rows = useMemo(
		() =>
			sections
				.filter((section) => queue[section].length > 0)
				.flatMap((section): QueueListRow[] => [section, ...queue[section]]),
		[queue, sections],
	);
	const renderRow = useCallback(
		(row: QueueListRow): ReactElement => {
			if (typeof row === 'string') {
				const tone = row === 'needsAction' ? 'primary' : 'neutral';
				const badge = <Badge label={formatNumber(queue[row].length)} tone={tone} />;
				return <SectionHeader title={SECTION_TITLES[row]} badge={badge} />;
			}
			return (
				<GroupedRow
					isFirst={sections.some((section) => queue[section][0] === row)}
					isLast={sections.some((section) => queue[section].at(-1) === row)}>
					<QueueRow
						item={row}
						isProminent={queue.needsAction.includes(row)}
						onOpenSheet={onOpenSheet}
					/>
				</GroupedRow>
			);
		},
		[queue, sections, formatNumber, onOpenSheet],
	);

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
