import { hasOccurred } from '@/domain/clock';
import type { CommandContext } from '@/domain/context';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import {
	type CallEvent,
	type IsoDateTime,
	type ReminderEvent,
	type FollowUpEvent,
	type IsoDate,
} from '@/types/records';
import { compareDates, toIsoDate } from '@/utils/calendar';
import { memoizeByReference } from '@/utils/memoize';

export type ContactEvent = ReminderEvent | CallEvent;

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

// Every save rebuilds the queue, and converting to the local date is slow.
export const getEventDate = memoizeByReference((event: FollowUpEvent) => toIsoDate(event.at));

/** Returns the reminders and calls to the invoice's current client, in the order of recording. */
export function getContacts(events: readonly FollowUpEvent[]): ContactEvent[] {
	let contacts: ContactEvent[] = [];
	for (const event of events) {
		if (event.kind === 'reminder_sent' || event.kind === 'call_logged') contacts.push(event);
		else if (event.kind === 'client_changed') contacts = [];
	}
	return contacts;
}

/** A follow-up is a reminder, or a call that was answered. */
export function isFollowUp(event: FollowUpEvent): boolean {
	if (event.kind === 'call_logged') return event.outcome !== 'no_answer';
	return event.kind === 'reminder_sent';
}

/** Returns the follow-ups that the invoice's current client has had by `today`. */
export function getFollowUps(events: readonly FollowUpEvent[], today: IsoDate): ContactEvent[] {
	return getContacts(events).filter((event) => isFollowUp(event) && hasOccurred(event.at, today));
}

/** Uses the order of recording, which a wrong device date cannot change. */
export function findLastFollowUp(
	events: readonly FollowUpEvent[],
	today: IsoDate,
): ContactEvent | undefined {
	return getFollowUps(events, today).at(-1);
}

export function findLastFollowUpDate(
	events: readonly FollowUpEvent[],
	today: IsoDate,
): IsoDate | undefined {
	const followUp = findLastFollowUp(events, today);
	return followUp && getEventDate(followUp);
}

/** Of events with one timestamp, the one added last comes first. */
export function sortEventsNewestFirst(events: readonly FollowUpEvent[]): FollowUpEvent[] {
	return [...events].sort((first, second) => compareDates(first.at, second.at)).reverse();
}
