import type { CommandContext } from '@/domain/context';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import { type FollowUpEvent, type IsoDate, MAX_LENGTH } from '@/types/records';
import { compareDates, toIsoDate } from '@/utils/calendar';
import { findLatest } from '@/utils/collections';
import { memoizeByReference } from '@/utils/memoize';
import { truncateText } from '@/utils/text';

type EventFields = Omit<FollowUpEvent, 'id' | 'invoiceId' | 'at'>;

/** Adds a history event dated `context.now`. */
export function appendEvent(
	invoiceRecords: InvoiceRecords,
	fields: EventFields,
	context: Pick<CommandContext, 'now' | 'createId'>,
): InvoiceRecords {
	const event: FollowUpEvent = {
		id: context.createId(),
		invoiceId: invoiceRecords.invoice.id,
		at: context.now,
		...fields,
		summary: truncateText(fields.summary, MAX_LENGTH.shortNote),
	};
	return { ...invoiceRecords, events: [...invoiceRecords.events, event] };
}

export function getSentReminders(events: readonly FollowUpEvent[]): FollowUpEvent[] {
	return events.filter((event) => event.kind === 'reminder_sent');
}

export function findLastSentReminder(events: readonly FollowUpEvent[]): FollowUpEvent | undefined {
	return findLatest(getSentReminders(events), (event) => event.at);
}

// Every save rebuilds the queue, and converting to the local date is slow.
export const getEventDate = memoizeByReference((event: FollowUpEvent) => toIsoDate(event.at));

export function findLastSentDate(events: readonly FollowUpEvent[]): IsoDate | undefined {
	const reminder = findLastSentReminder(events);
	return reminder && getEventDate(reminder);
}

/** Of events with one timestamp, the one added last comes first. */
export function sortEventsNewestFirst(events: readonly FollowUpEvent[]): FollowUpEvent[] {
	return [...events].sort((first, second) => compareDates(first.at, second.at)).reverse();
}
