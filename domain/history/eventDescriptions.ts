import { describePause } from '@/domain/followUp/pauseState';
import { STAGE_LABELS } from '@/domain/followUp/stages';
import { describePromise } from '@/domain/promises/promiseState';
import { getChildRecord, type InvoiceRecords } from '@/domain/records/recordIndex';
import type { CallEvent, FollowUpEvent, ImportEvent, ReminderEvent } from '@/types/records';
import type { Formatter } from '@/utils/formatter';

type EventOfKind<Kind> = Extract<FollowUpEvent, { kind: Kind }>;

export const CHANNEL_NAMES = { email: 'email', text: 'text', whatsapp: 'WhatsApp' };
const INTERVAL_TEXTS = { weekly: 'a week', biweekly: 'every 2 weeks', monthly: 'a month' };
const CAUSE_TEXTS = { pause: 'by the pause', promise: 'by the promise', archive: 'by archiving' };
const CALL_DESCRIPTIONS: Record<CallEvent['outcome'], string> = {
	promised: 'Called and got a date',
	spoke: 'Called and spoke',
	no_answer: 'Called, no answer',
};

function describeReminder({ mainInvoiceNumber, stage, channel }: ReminderEvent): string {
	if (mainInvoiceNumber) return `Included in the message for ${mainInvoiceNumber}`;
	return `${STAGE_LABELS[stage]} ${channel ? `by ${CHANNEL_NAMES[channel]}` : 'sent'}`;
}

function describeRecordedPromise(
	event: EventOfKind<'promise_recorded'>,
	currency: string,
	formatter: Formatter,
): string {
	const { promisedDate, amountMinor, interval } = event;
	if (!interval || amountMinor === undefined) return describePromise(event, currency, formatter);

	const amount = formatter.formatMoney(amountMinor, currency);
	return `Promised ${amount} ${INTERVAL_TEXTS[interval]} from ${formatter.formatShortDate(promisedDate)}`;
}

function describeImportEvent(
	event: ImportEvent,
	currency: string,
	{ formatMoney, formatShortDate }: Formatter,
): string {
	switch (event.kind) {
		case 'amount_changed':
			return `Import changed the amount from ${formatMoney(event.previousAmountMinor, currency)} to ${formatMoney(event.amountMinor, currency)}`;
		case 'due_date_changed':
			return `Import changed the due date from ${formatShortDate(event.previousDate)} to ${formatShortDate(event.date)}`;
		case 'issue_date_changed':
			return `Import changed the issue date from ${formatShortDate(event.previousDate)} to ${formatShortDate(event.date)}`;
		case 'reference_changed':
			return event.reference
				? `Import set the reference to ${event.reference}`
				: 'Import removed the reference';
		case 'voided':
			return 'Void in the imported file, so archived';
		case 'unvoided':
			return 'No longer void in the imported file';
		case 'payment_reversed':
			return `Import took back ${formatMoney(event.amountMinor, currency)} that the file no longer shows as paid or credited`;
	}
}

/** Describes `event` for the user. Only for a note does the result contain `event.summary`. */
export function describeEvent(
	event: FollowUpEvent,
	invoiceRecords: InvoiceRecords,
	formatter: Formatter,
): string {
	const { invoice, payments, writeOffs, promises } = invoiceRecords;
	switch (event.kind) {
		case 'reminder_sent':
			return describeReminder(event);
		case 'call_logged':
			return CALL_DESCRIPTIONS[event.outcome];
		case 'promise_recorded':
			return describeRecordedPromise(event, invoice.currency, formatter);
		case 'promise_broken': {
			if (event.instalmentDate)
				return `Payment for ${formatter.formatShortDate(event.instalmentDate)} missed`;
			const { promisedDate } = getChildRecord(promises, event.promiseId);
			return `Promise for ${formatter.formatShortDate(promisedDate)} broken`;
		}
		case 'promise_kept':
			return 'Promise kept';
		case 'promise_cleared':
			return event.cause ? `Promise cleared ${CAUSE_TEXTS[event.cause]}` : 'Promise cleared';
		case 'payment_logged': {
			const { amountMinor } = getChildRecord(payments, event.paymentId);
			return `Payment of ${formatter.formatMoney(amountMinor, invoice.currency)} logged`;
		}
		case 'written_off': {
			const { amountMinor, reason } = getChildRecord(writeOffs, event.writeOffId);
			const amount = formatter.formatMoney(amountMinor, invoice.currency);
			return `${amount} ${reason === 'credit' ? 'credited' : 'written off'}`;
		}
		case 'paused':
			return describePause(event, formatter);
		case 'resumed':
			return event.cause ? `Pause ended ${CAUSE_TEXTS[event.cause]}` : 'Follow-ups resumed';
		case 'client_changed':
			return 'Client changed, follow-ups restarted';
		case 'note':
			return event.summary;
		case 'untyped':
			return event.description;
		default:
			return describeImportEvent(event, invoice.currency, formatter);
	}
}
