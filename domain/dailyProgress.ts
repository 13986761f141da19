import { findLastSentDate } from '@/domain/events';
import { getDueMessageItems, getQueueItems, type Queue, type QueueItem } from '@/domain/queue';
import { joinInvoiceRecords } from '@/domain/recordIndex';
import type { IsoDate, RecordCollections } from '@/types/records';
import type { Formatter } from '@/utils/formatter';

export interface DailyProgress {
	/** The first invoice that still needs a message. */
	nextItem: QueueItem;
	/** Active invoices that have had a message today. */
	sentCount: number;
	/** `sentCount` plus the invoices that still need a message. */
	totalCount: number;
}

/** Returns the position of the next message, such as `2 of 5`. */
export function describePosition(
	{ sentCount, totalCount }: DailyProgress,
	{ formatNumber }: Formatter,
): string {
	return `${formatNumber(sentCount + 1)} of ${formatNumber(totalCount)}`;
}

/** Returns undefined when no invoice needs a message today. `queue` is built from `records`. */
export function findDailyProgress(
	records: RecordCollections,
	queue: Queue,
	today: IsoDate,
): DailyProgress | undefined {
	const dueItems = getDueMessageItems(queue);
	const [nextItem] = dueItems;
	if (!nextItem) return undefined;

	const sentItems = getQueueItems(queue).filter(
		({ invoice }) => findLastSentDate(joinInvoiceRecords(records, invoice).events) === today,
	);
	const sentCount = sentItems.length;
	return { nextItem, sentCount, totalCount: sentCount + dueItems.length };
}
