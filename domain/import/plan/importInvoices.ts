import { buildClientRecord, findClientByName } from '@/domain/clients/clients';
import type { CommandContext } from '@/domain/context';
import { appendEvent } from '@/domain/history/events';
import {
	type ImportInput,
	isActiveFileInvoice,
	type PaymentDifference,
	planImport,
} from '@/domain/import/plan/plan';
import type { FileInvoice } from '@/domain/import/rows/invoiceReader';
import { buildNewInvoice } from '@/domain/invoices/invoices';
import { appendPayment } from '@/domain/payments/payments';
import { type InvoiceRecords, joinInvoiceRecords } from '@/domain/records/recordIndex';
import { applyInvoiceUpdates, setInvoiceFields } from '@/domain/records/recordUpdates';
import type { Client, IsoDate, PaymentPromise, RecordCollections } from '@/types/records';
import { getEarlierDate } from '@/utils/calendar';
import { getComparisonKey } from '@/utils/text';

const IMPORTED_PAYMENT_NOTE = 'Imported';

function appendImportedPayment(
	invoiceRecords: InvoiceRecords,
	{
		amountMinor,
		paidDate,
		estimatedDate,
	}: { amountMinor: number; paidDate?: IsoDate; estimatedDate: IsoDate },
	context: CommandContext,
): InvoiceRecords {
	const date = paidDate ?? estimatedDate;
	const isDateEstimated = paidDate ? undefined : true;
	const fields = { amountMinor, date, isDateEstimated, note: IMPORTED_PAYMENT_NOTE };
	return appendPayment(invoiceRecords, fields, context);
}

/** A `promisedDate` in the past is allowed: reconciliation then marks the promise as broken. */
function appendImportedPromise(
	invoiceRecords: InvoiceRecords,
	promisedDate: IsoDate,
	context: CommandContext,
): InvoiceRecords {
	const invoiceId = invoiceRecords.invoice.id;
	const promise: PaymentPromise = {
		id: context.createId(),
		invoiceId,
		promisedDate,
		state: 'open',
		createdAt: context.now,
	};
	return appendEvent(
		{ ...invoiceRecords, promises: [promise] },
		{ kind: 'promise_recorded', promisedDate },
		context,
	);
}

function buildImportedInvoice(
	fileInvoice: FileInvoice,
	clientId: string,
	context: CommandContext,
): InvoiceRecords {
	const { fields, paidMinor, paidDate, promisedDate, isArchived } = fileInvoice;
	let invoiceRecords = buildNewInvoice({ ...fields, id: context.createId(), clientId }, context);
	if (paidMinor > 0) {
		const estimatedDate = getEarlierDate(fields.dueDate, context.today);
		const payment = { amountMinor: paidMinor, paidDate, estimatedDate };
		invoiceRecords = appendImportedPayment(invoiceRecords, payment, context);
	}
	if (promisedDate && isActiveFileInvoice(fileInvoice)) {
		invoiceRecords = appendImportedPromise(invoiceRecords, promisedDate, context);
	}
	return isArchived ? setInvoiceFields(invoiceRecords, { status: 'archived' }) : invoiceRecords;
}

function applyPaymentDifference(
	records: RecordCollections,
	{ fileInvoice, storedInvoice, amountMinor }: PaymentDifference,
	context: CommandContext,
): InvoiceRecords {
	// An earlier estimate could turn a broken promise into a kept one.
	const payment = { amountMinor, paidDate: fileInvoice.paidDate, estimatedDate: context.today };
	return appendImportedPayment(joinInvoiceRecords(records, storedInvoice), payment, context);
}

/**
 * Plans again against the latest records, so a repeated call adds nothing.
 * Existing clients are never edited, because `undoChange` does not revert them.
 */
export function importInvoices(
	records: RecordCollections,
	input: ImportInput,
	context: CommandContext,
): RecordCollections {
	const { newInvoices, differences } = planImport(records, input, context);
	const newClientsByName = new Map<string, Client>();

	function resolveClientId({ clientName: name, email }: FileInvoice): string {
		const storedClient = findClientByName(records.clients, name);
		if (storedClient) return storedClient.id;

		const nameKey = getComparisonKey(name);
		const client =
			newClientsByName.get(nameKey) ?? buildClientRecord({ id: context.createId(), name }, context);
		client.email ??= email;
		newClientsByName.set(nameKey, client);
		return client.id;
	}

	const loggedDifferences = input.shouldLogDifferences ? differences : [];
	const updatedInvoices = [
		...newInvoices.map((invoice) =>
			buildImportedInvoice(invoice, resolveClientId(invoice), context),
		),
		...loggedDifferences.map((difference) => applyPaymentDifference(records, difference, context)),
	];
	const clients = [...records.clients, ...newClientsByName.values()];
	return applyInvoiceUpdates({ ...records, clients }, updatedInvoices, context);
}
