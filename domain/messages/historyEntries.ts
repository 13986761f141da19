import { sortBy } from 'es-toolkit/array';

import { getStageSteps } from '@/domain/followUp/stages';
import { getEventDate } from '@/domain/history/events';
import { EMPTY_CELL, formatPaymentDate, getWriteOffLabel } from '@/domain/messages/documents';
import type { Localizer } from '@/domain/messages/localizer';
import { fillPlaceholders } from '@/domain/messages/placeholders';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import type {
	FollowUpEvent,
	IsoDate,
	PaymentPromise,
	PlanInterval,
	ReminderEvent,
} from '@/types/records';
import { toIsoDate } from '@/utils/calendar';

interface HistoryEntry {
	date: IsoDate;
	/** Replaces `date` in the document when that is not known exactly. */
	dateText?: string;
	description: string;
	/** The change to the balance. */
	amountMinor?: number;
}

interface PromiseTerms {
	promisedDate: IsoDate;
	amountMinor?: number;
	interval?: PlanInterval;
}

function describeTerms(terms: PromiseTerms, currency: string, localizer: Localizer): string {
	const { amountMinor, interval } = terms;
	const { history, formatOnDate, formatByDate } = localizer.texts;
	const dateText = localizer.formatDate(terms.promisedDate, 'long');
	const dates = { on_date: formatOnDate(dateText), by_date: formatByDate(dateText) };
	if (amountMinor === undefined) return fillPlaceholders(history.promise, dates);

	const values = { ...dates, amount: localizer.formatMoney(amountMinor, currency) };
	if (!interval) return fillPlaceholders(history.promiseWithAmount, values);
	return fillPlaceholders(history.plan, { ...values, interval: history.planIntervals[interval] });
}

function describeReminder(event: ReminderEvent, { texts }: Localizer): string {
	const { stage, channel, mainInvoiceNumber } = event;
	const { reminders, channels } = texts.history;
	// The due date of a heads-up and the promise of a follow-up were the main invoice's.
	const isPlainReminder = mainInvoiceNumber !== undefined && getStageSteps(stage).length === 0;
	const description = isPlainReminder ? reminders.firm : reminders[stage];
	return channel ? `${description} ${channels[channel]}` : description;
}

/** Returns undefined for what only the user knows of, and for money, which has its own records. */
function describeSharedEvent(
	event: FollowUpEvent,
	currency: string,
	localizer: Localizer,
): string | undefined {
	const { history } = localizer.texts;
	switch (event.kind) {
		case 'reminder_sent':
			return describeReminder(event, localizer);
		case 'call_logged':
			return event.outcome === 'no_answer' ? history.unansweredCall : history.call;
		case 'promise_recorded':
			return describeTerms(event, currency, localizer);
		case 'promise_broken':
			return history.promiseBroken;
		case 'promise_cleared':
			return history.promiseCleared;
		default:
			return undefined;
	}
}

/** The events of a promise that was edited in format 1 are `untyped`: they hold no terms. */
function hasRecordedTerms(promise: PaymentPromise, events: readonly FollowUpEvent[]): boolean {
	const firstDate = promise.plan?.startDate ?? promise.promisedDate;
	return events.some(
		(event) => event.kind === 'promise_recorded' && event.promisedDate === firstDate,
	);
}

/** Omits what happened while the invoice belonged to another client. */
function getContactEntries(invoiceRecords: InvoiceRecords, localizer: Localizer): HistoryEntry[] {
	const { invoice, events, promises } = invoiceRecords;
	const changeIndex = events.findLastIndex(({ kind }) => kind === 'client_changed');
	const changedAt = events[changeIndex]?.at ?? '';
	const eventEntries = events.slice(changeIndex + 1).flatMap((event) => {
		const description = describeSharedEvent(event, invoice.currency, localizer);
		return description ? [{ date: getEventDate(event), description }] : [];
	});
	const undatedEntries = promises
		.filter((promise) => promise.createdAt >= changedAt && !hasRecordedTerms(promise, events))
		.map((promise) => ({
			date: toIsoDate(promise.createdAt),
			dateText: EMPTY_CELL,
			description: describeTerms(promise, invoice.currency, localizer),
		}));
	return [...eventEntries, ...undatedEntries];
}

/** Returns what both sides know about an invoice, oldest first. */
export function getHistoryEntries(
	invoiceRecords: InvoiceRecords,
	today: IsoDate,
	localizer: Localizer,
): HistoryEntry[] {
	const { invoice, payments, writeOffs } = invoiceRecords;
	const { history } = localizer.texts;
	const entries: HistoryEntry[] = [
		{ date: invoice.issueDate, description: history.issued, amountMinor: invoice.amountMinor },
		{ date: invoice.dueDate, description: history.due },
		...getContactEntries(invoiceRecords, localizer).filter(({ date }) => date <= today),
		...payments.map((payment) => ({
			date: payment.date,
			dateText: formatPaymentDate(payment, localizer),
			description: history.payment,
			amountMinor: -payment.amountMinor,
		})),
		...writeOffs.map((writeOff) => ({
			date: writeOff.date,
			description: getWriteOffLabel(writeOff, localizer),
			amountMinor: -writeOff.amountMinor,
		})),
	];
	return sortBy(entries, ['date']);
}
