import type { CommandContext } from '@/domain/context';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import {
	type IsoDateTime,
	type ReminderEvent,
	type FollowUpEvent,
	type IsoDate,
} from '@/types/records';
import { compareDates, toIsoDate } from '@/utils/calendar';
import { findLatest } from '@/utils/collections';
import { memoizeByReference } from '@/utils/memoize';

/** Distributes over the kinds of `Event`, which a plain `Omit` would merge. */
type EventFields<Event = FollowUpEvent> = Event extends FollowUpEvent
	? Omit<Event, 'id' | 'invoiceId' | 'at' | 'summary'> & { at?: IsoDateTime; summary?: string }
	: never;

/** Adds a history event. `fields.at` defaults to `context.now`. */
export function appendEvent(
	invoiceRecords: InvoiceRecords,
	fields: EventFields,
	context: CommandContext,
): InvoiceRecords {
	const event: FollowUpEvent = {
		id: context.createId(),
		invoiceId: invoiceRecords.invoice.id,
		...fields,
		at: fields.at ?? context.now,
		summary: fields.summary ?? '',
	};
	return { ...invoiceRecords, events: [...invoiceRecords.events, event] };
}

export function getSentReminders(events: readonly FollowUpEvent[]): ReminderEvent[] {
	return events.filter((event) => event.kind === 'reminder_sent');
}

export function findLastSentReminder(events: readonly FollowUpEvent[]): ReminderEvent | undefined {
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
