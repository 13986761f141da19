import type { CommandContext } from '@/domain/context';
import { ConflictError } from '@/domain/errors';
import { appendContact } from '@/domain/followUp/contacts';
import { getLowerStep } from '@/domain/followUp/sequence';
import { findStageStep } from '@/domain/followUp/stages';
import { getContacts } from '@/domain/history/events';
import {
	compareByDueDate,
	getInvoiceBalance,
	type InvoiceBalance,
} from '@/domain/invoices/balance';
import {
	getClientInvoices,
	getInvoiceRecords,
	joinInvoiceRecords,
	getActiveInvoiceRecords,
} from '@/domain/records/recordIndex';
import { applyInvoiceUpdates, setInvoiceFields } from '@/domain/records/recordUpdates';
import {
	type ReminderEvent,
	type Invoice,
	type IsoDate,
	type MessageStage,
	type RecordCollections,
	type ReminderStep,
} from '@/types/records';

/** The invoices that a message or call is about. */
export interface ContactScope {
	invoiceId: string;
	/** Other invoices of the same client. */
	includedInvoiceIds?: readonly string[];
}

export interface MessageInput extends ContactScope {
	stage: MessageStage;
	/** The step that the text was written for. The default is `findStageStep`. */
	step?: ReminderStep;
	/** Absent for a message that was copied or shared. */
	channel?: ReminderEvent['channel'];
}

export interface ContactRemoval {
	invoiceId: string;
	eventId: string;
}

/** Returns the client's other overdue invoices, oldest first. */
export function getOtherOverdueInvoices(
	records: RecordCollections,
	invoice: Invoice,
	today: IsoDate,
): InvoiceBalance[] {
	return getClientInvoices(records, invoice.clientId)
		.filter(
			(other) => other.id !== invoice.id && other.status === 'active' && today > other.dueDate,
		)
		.map((other) => getInvoiceBalance(joinInvoiceRecords(records, other), today))
		.sort(compareByDueDate);
}

/** Returns those of `includedInvoiceIds` that are other overdue invoices of the client. */
export function getIncludedInvoices(
	records: RecordCollections,
	{ invoiceId, includedInvoiceIds }: ContactScope,
	today: IsoDate,
): InvoiceBalance[] {
	const includedIds = new Set(includedInvoiceIds);
	const mainInvoice = getInvoiceRecords(records, invoiceId).invoice;
	const balances = getOtherOverdueInvoices(records, mainInvoice, today);
	return balances.filter(({ invoice }) => includedIds.has(invoice.id));
}

/**
 * Records the message as the client received it, on every invoice that it lists. The date and the
 * tier can have changed since it was written, so neither restricts `input.stage`.
 */
export function markMessageSent(
	records: RecordCollections,
	input: MessageInput,
	context: CommandContext,
): RecordCollections {
	const { stage, channel } = input;
	const fields = { kind: 'reminder_sent', stage, channel } as const;
	const mainRecords = getActiveInvoiceRecords(records, input.invoiceId);
	const mainStep = input.step ?? findStageStep(mainRecords, stage, context);
	const mainInvoice = appendContact(mainRecords, { ...fields, step: mainStep }, context);

	const mainInvoiceNumber = mainRecords.invoice.number;
	const includedInvoices = getIncludedInvoices(records, input, context.today).map(({ invoice }) => {
		const includedRecords = joinInvoiceRecords(records, invoice);
		const step = findStageStep(includedRecords, stage, context);
		return appendContact(includedRecords, { ...fields, step, mainInvoiceNumber }, context);
	});
	return applyInvoiceUpdates(records, [mainInvoice, ...includedInvoices], context);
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
