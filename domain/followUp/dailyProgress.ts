import { getDueMessageItems, type Queue, type QueueItem } from '@/domain/followUp/queue';
import { isFollowUp } from '@/domain/history/events';
import { findInvoice } from '@/domain/records/recordIndex';
import type { IsoDate, RecordCollections } from '@/types/records';
import { addCalendarDays, getStartOfDay } from '@/utils/calendar';
import type { Formatter } from '@/utils/formatter';

export interface DailyProgress {
	/** The first invoice that still needs a message. */
	nextItem: QueueItem;
	/** Active invoices that have had a message or call today. */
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

function countFollowedUpInvoices(records: RecordCollections, date: IsoDate): number {
	const startTime = getStartOfDay(date);
	const endTime = getStartOfDay(addCalendarDays(date, 1));
	const dayEvents = records.events.filter(({ at }) => at >= startTime && at < endTime);
	const invoiceIds = dayEvents
		.filter(isFollowUp)
		.map(({ invoiceId }) => invoiceId)
		.filter((invoiceId) => findInvoice(records, invoiceId)?.status === 'active');
	return new Set(invoiceIds).size;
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

	const sentCount = countFollowedUpInvoices(records, today);
	return { nextItem, sentCount, totalCount: sentCount + dueItems.length };
}
