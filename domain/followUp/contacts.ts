import type { CommandContext } from '@/domain/context';
import { getRecordedStep } from '@/domain/followUp/sequence';
import { appendEvent } from '@/domain/history/events';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import { setInvoiceFields } from '@/domain/records/recordUpdates';
import type { CallEvent, ReminderEvent } from '@/types/records';

type ContactFields =
	| Pick<ReminderEvent, 'kind' | 'step' | 'stage' | 'channel' | 'mainInvoiceNumber'>
	| Pick<CallEvent, 'kind' | 'step' | 'outcome' | 'summary'>;

/** Adds a reminder or call to the history, and raises the invoice's step to `fields.step`. */
export function appendContact(
	invoiceRecords: InvoiceRecords,
	fields: ContactFields,
	context: CommandContext,
): InvoiceRecords {
	const previousStep = getRecordedStep(invoiceRecords, context.today);
	const { step = previousStep } = fields;
	return appendEvent(
		setInvoiceFields(invoiceRecords, { sequenceStep: step > previousStep ? step : previousStep }),
		{ ...fields, previousStep },
		context,
	);
}
