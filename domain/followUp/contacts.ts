import type { CommandContext } from '@/domain/context';
import { ConflictError } from '@/domain/errors';
import { getLowerStep, getRecordedStep } from '@/domain/followUp/sequence';
import { appendEvent, getContacts } from '@/domain/history/events';
import { getInvoiceRecords, type InvoiceRecords } from '@/domain/records/recordIndex';
import { applyInvoiceUpdates, setInvoiceFields } from '@/domain/records/recordUpdates';
import type { CallEvent, RecordCollections, ReminderEvent } from '@/types/records';

type ContactFields =
	| Pick<ReminderEvent, 'kind' | 'step' | 'stage' | 'channel' | 'mainInvoiceNumber'>
	| Pick<CallEvent, 'kind' | 'step' | 'outcome' | 'summary'>;

export interface ContactRemoval {
	invoiceId: string;
	eventId: string;
}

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

/** Removes the latest reminder or call from the history and restores the step before it. */
export function removeLastContact(
	records: RecordCollections,
	{ invoiceId, eventId }: ContactRemoval,
	context: CommandContext,
): RecordCollections {
	const invoiceRecords = getInvoiceRecords(records, invoiceId);
	const contact = getContacts(invoiceRecords.events).at(-1);
	if (contact?.id !== eventId) {
		throw new ConflictError(`event ${eventId} is not the latest contact of invoice ${invoiceId}`);
	}

	const events = invoiceRecords.events.filter(({ id }) => id !== eventId);
	// A corrected due date can have lowered the step since the contact.
	const sequenceStep = getLowerStep(contact.previousStep, invoiceRecords.invoice.sequenceStep);
	const updatedInvoice = setInvoiceFields({ ...invoiceRecords, events }, { sequenceStep });
	return applyInvoiceUpdates(records, [updatedInvoice], context);
}
