import type { CommandContext } from '@/domain/context';
import { appendEvent } from '@/domain/history/events';
import type { InvoiceChanges } from '@/domain/import/plan/invoiceMerge';
import {
	getNewInvoicePaymentDate,
	getUpdatePaymentDate,
	type PaymentDate,
} from '@/domain/import/plan/paymentDates';
import type { NewItem, UpdateItem } from '@/domain/import/plan/planItems';
import { applyReversals } from '@/domain/import/plan/reversals';
import { buildNewInvoice, editInvoice, setArchived } from '@/domain/invoices/invoices';
import { appendPayment } from '@/domain/payments/payments';
import { appendWriteOff } from '@/domain/payments/writeOffs';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import { setInvoiceFields } from '@/domain/records/recordUpdates';
import type { IsoDate, PaymentPromise } from '@/types/records';

export interface ImportContext extends CommandContext {
	/** Absent in the first import of a source. */
	previousImportDate?: IsoDate;
}

const IMPORTED_PAYMENT_NOTE = 'Imported';

function appendSettlements(
	invoiceRecords: InvoiceRecords,
	{ paymentMinor, creditMinor }: Pick<InvoiceChanges, 'paymentMinor' | 'creditMinor'>,
	paymentDate: PaymentDate,
	context: CommandContext,
): InvoiceRecords {
	let updatedRecords = invoiceRecords;
	if (paymentMinor > 0) {
		const payment = {
			amountMinor: paymentMinor,
			note: IMPORTED_PAYMENT_NOTE,
			isImported: true,
			...paymentDate,
		};
		updatedRecords = appendPayment(updatedRecords, payment, context);
	}
	if (creditMinor > 0) {
		const credit = { date: paymentDate.date, amountMinor: creditMinor, reason: 'credit' } as const;
		updatedRecords = appendWriteOff(updatedRecords, credit, context);
	}
	return updatedRecords;
}

/** A `promisedDate` in the past is allowed: reconciliation then marks the promise as broken. */
function appendImportedPromise(
	invoiceRecords: InvoiceRecords,
	promisedDate: IsoDate,
	context: CommandContext,
): InvoiceRecords {
	const promise: PaymentPromise = {
		id: context.createId(),
		invoiceId: invoiceRecords.invoice.id,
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

export function buildAddedInvoice(
	{ fileInvoice, values, outstandingMinor }: NewItem,
	clientId: string,
	context: ImportContext,
): InvoiceRecords {
	const { fields, promisedDate, isArchived } = fileInvoice;
	const newRecords = buildNewInvoice({ id: context.createId(), clientId, ...fields }, context);
	// Nothing else refers to the new invoice yet, so it needs no copy.
	newRecords.invoice.importedValues = values;
	if (isArchived) newRecords.invoice.status = 'archived';

	const settledRecords = appendSettlements(
		newRecords,
		{ paymentMinor: values.paidMinor, creditMinor: values.creditedMinor },
		getNewInvoicePaymentDate(fileInvoice, context),
		context,
	);
	if (!promisedDate || outstandingMinor === 0) return settledRecords;
	return appendImportedPromise(settledRecords, promisedDate, context);
}

function applyFieldChanges(
	invoiceRecords: InvoiceRecords,
	{ amountMinor, issueDate, dueDate, reference }: InvoiceChanges,
	context: CommandContext,
): InvoiceRecords {
	const { invoice } = invoiceRecords;
	const fields = {
		...invoice,
		amountMinor: amountMinor ?? invoice.amountMinor,
		issueDate: issueDate ?? invoice.issueDate,
		dueDate: dueDate ?? invoice.dueDate,
		reference: reference ?? invoice.reference,
	};
	const events: Parameters<typeof appendEvent>[1][] = [];
	if (amountMinor)
		events.push({ kind: 'amount_changed', previousAmountMinor: invoice.amountMinor, amountMinor });
	if (issueDate)
		events.push({ kind: 'issue_date_changed', previousDate: invoice.issueDate, date: issueDate });
	if (dueDate)
		events.push({ kind: 'due_date_changed', previousDate: invoice.dueDate, date: dueDate });
	if (reference) events.push({ kind: 'reference_changed', reference });

	let updatedRecords = editInvoice(invoiceRecords, fields, context);
	for (const event of events) updatedRecords = appendEvent(updatedRecords, event, context);
	return updatedRecords;
}

function applyStatusChange(
	invoiceRecords: InvoiceRecords,
	{ status }: InvoiceChanges,
	context: CommandContext,
): InvoiceRecords {
	if (!status) return invoiceRecords;

	const updatedRecords =
		status === 'voided'
			? setArchived(invoiceRecords, context)
			: setInvoiceFields(invoiceRecords, { status: 'active' });
	return appendEvent(updatedRecords, { kind: status }, context);
}

/** Applies the item's changes, each with its history event. */
export function buildUpdatedInvoice(item: UpdateItem, context: ImportContext): InvoiceRecords {
	const { stored, changes, values } = item;
	const editedRecords = applyFieldChanges(
		applyReversals(stored, changes, context),
		changes,
		context,
	);
	const paymentDate = getUpdatePaymentDate(item, context);
	const settledRecords = appendSettlements(editedRecords, changes, paymentDate, context);
	return setInvoiceFields(applyStatusChange(settledRecords, changes, context), {
		importedValues: values,
		declinedValues: undefined,
		updatedAt: context.now,
	});
}
