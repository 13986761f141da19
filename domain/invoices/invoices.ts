import { buildClientRecord, findClientByName } from '@/domain/clients/clients';
import type { CommandContext } from '@/domain/context';
import { ConflictError } from '@/domain/errors';
import { correctClient, correctDueDate } from '@/domain/followUp/corrections';
import { endPause } from '@/domain/followUp/pauses';
import { excludeStoredInvoice } from '@/domain/import/plan/importMemory';
import { isBadDebt } from '@/domain/invoices/balance';
import {
	type ClientChoice,
	type InvoiceFields,
	type InvoiceInput,
	validateInvoice,
} from '@/domain/invoices/invoiceValidation';
import { clearOpenPromise, limitKeptPromises } from '@/domain/promises/promiseEndings';
import { findInvoice, getInvoiceRecords, type InvoiceRecords } from '@/domain/records/recordIndex';
import {
	applyInvoiceUpdates,
	replaceInvoiceRecords,
	setInvoiceFields,
} from '@/domain/records/recordUpdates';
import { assertValid } from '@/domain/validation';
import type { Client, Invoice, RecordCollections } from '@/types/records';
import { trimToUndefined } from '@/utils/text';

type EditableFields = InvoiceFields & Pick<Invoice, 'id' | 'clientId'>;

function normalizeFields(fields: EditableFields): EditableFields {
	return {
		id: fields.id,
		clientId: fields.clientId,
		number: fields.number.trim(),
		reference: trimToUndefined(fields.reference),
		issueDate: fields.issueDate,
		dueDate: fields.dueDate,
		amountMinor: fields.amountMinor,
		currency: fields.currency,
		notes: trimToUndefined(fields.notes),
	};
}

/** Returns a new invoice for `applyInvoiceUpdates`. `fields` must be valid. */
export function buildNewInvoice(fields: EditableFields, { now }: CommandContext): InvoiceRecords {
	// An import calls this for every row, and a spread would copy each invoice again.
	const invoice: Invoice = Object.assign(normalizeFields(fields), {
		status: 'active',
		sequenceStep: 0,
		createdAt: now,
		updatedAt: now,
	} as const);
	return { invoice, payments: [], writeOffs: [], promises: [], events: [] };
}

/** Returns the edited invoice for `applyInvoiceUpdates`. `fields` must be valid. */
export function editInvoice(
	invoiceRecords: InvoiceRecords,
	fields: EditableFields,
	context: CommandContext,
): InvoiceRecords {
	const isAmountRaised = fields.amountMinor > invoiceRecords.invoice.amountMinor;
	const limitedRecords = isAmountRaised ? limitKeptPromises(invoiceRecords) : invoiceRecords;
	const datedRecords = correctDueDate(limitedRecords, fields.dueDate, context);
	const correctedRecords = correctClient(datedRecords, fields.clientId, context);
	return setInvoiceFields(correctedRecords, normalizeFields(fields));
}

function resolveClientChoice(
	{ clients }: RecordCollections,
	choice: ClientChoice,
	context: CommandContext,
): { clients: Client[]; clientId: string } {
	if ('id' in choice) return { clients, clientId: choice.id };

	const matchingClient = findClientByName(clients, choice.name);
	if (matchingClient) return { clients, clientId: matchingClient.id };

	const newClient = buildClientRecord({ id: context.createId(), name: choice.name }, context);
	return { clients: [...clients, newClient], clientId: newClient.id };
}

/** Adds the invoice, or edits the one with `input.id`. A new client is saved with it. */
export function saveInvoice(
	records: RecordCollections,
	input: InvoiceInput,
	context: CommandContext,
): RecordCollections {
	assertValid(validateInvoice(records, input, context));

	const { clients, clientId } = resolveClientChoice(records, input.client, context);
	const fields = { ...input, clientId };
	const storedInvoice = findInvoice(records, input.id);
	const updatedInvoice = storedInvoice
		? editInvoice(getInvoiceRecords(records, input.id), fields, context)
		: buildNewInvoice(fields, context);

	const isCurrencyChosen = input.currency !== storedInvoice?.currency;
	const settings = isCurrencyChosen
		? { ...records.settings, lastCurrency: input.currency }
		: records.settings;
	return applyInvoiceUpdates({ ...records, clients, settings }, [updatedInvoice], context);
}

/** Returns the archived invoice for `applyInvoiceUpdates`, without an open promise or a pause. */
export function setArchived(
	invoiceRecords: InvoiceRecords,
	context: CommandContext,
): InvoiceRecords {
	const unpausedRecords = endPause(invoiceRecords, 'archive', context);
	const clearedRecords = clearOpenPromise(unpausedRecords, 'archive', context);
	return setInvoiceFields(clearedRecords, { status: 'archived' });
}

export function archiveInvoice(
	records: RecordCollections,
	invoiceId: string,
	context: CommandContext,
): RecordCollections {
	const updatedInvoice = setArchived(getInvoiceRecords(records, invoiceId), context);
	return applyInvoiceUpdates(records, [updatedInvoice], context);
}

export function unarchiveInvoice(
	records: RecordCollections,
	invoiceId: string,
	context: CommandContext,
): RecordCollections {
	const invoiceRecords = getInvoiceRecords(records, invoiceId);
	if (isBadDebt(invoiceRecords)) {
		throw new ConflictError(
			`invoice ${invoiceId} has a bad_debt write-off, which keeps it archived`,
		);
	}

	const status = invoiceRecords.invoice.archivedFromStatus ?? 'active';
	return applyInvoiceUpdates(records, [setInvoiceFields(invoiceRecords, { status })], context);
}

/** Also deletes the invoice's other records, and keeps a later import from adding it again. */
export function deleteInvoice(records: RecordCollections, invoiceId: string): RecordCollections {
	return replaceInvoiceRecords(excludeStoredInvoice(records, invoiceId), new Set([invoiceId]), []);
}
