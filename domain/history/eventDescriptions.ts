import { describePause } from '@/domain/followUp/pauseState';
import { STAGE_LABELS } from '@/domain/followUp/stages';
import { describePromise } from '@/domain/promises/promiseState';
import { getChildRecord, type InvoiceRecords } from '@/domain/records/recordIndex';
import type { FollowUpEvent } from '@/types/records';
import type { Formatter } from '@/utils/formatter';

/** Words `event` for the user. Only for a note does the result contain `event.summary`. */
export function describeEvent(
	event: FollowUpEvent,
	invoiceRecords: InvoiceRecords,
	formatter: Formatter,
): string {
	const { invoice, payments, writeOffs, promises } = invoiceRecords;
	switch (event.kind) {
		case 'reminder_sent':
			if (event.mainInvoiceNumber) return `Included in the message for ${event.mainInvoiceNumber}`;
			return `${STAGE_LABELS[event.stage]} sent`;
		case 'promise_recorded':
			return describePromise(event, invoice.currency, formatter);
		case 'promise_broken': {
			const { promisedDate } = getChildRecord(promises, event.promiseId);
			return `Promise for ${formatter.formatShortDate(promisedDate)} broken`;
		}
		case 'promise_kept':
			return 'Promise kept';
		case 'promise_cleared':
			return 'Promise cleared';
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
			return 'Follow-ups resumed';
		case 'note':
			return event.summary;
		case 'untyped':
			return event.description;
	}
}
