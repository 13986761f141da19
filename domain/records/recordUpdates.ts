import type { CommandContext } from '@/domain/context';
import { assertWithinFreeLimit } from '@/domain/invoices/limits';
import { reconcileInvoice } from '@/domain/records/reconcile';
import { type InvoiceRecords, joinInvoiceRecords } from '@/domain/records/recordIndex';
import type { Invoice, RecordCollections } from '@/types/records';
import { replaceItems } from '@/utils/collections';

export function setInvoiceFields(
	invoiceRecords: InvoiceRecords,
	fields: Partial<Invoice>,
): InvoiceRecords {
	return { ...invoiceRecords, invoice: { ...invoiceRecords.invoice, ...fields } };
}

/** Replaces all records of the invoices in `invoiceIds`. One without a replacement is removed. */
export function replaceInvoiceRecords(
	records: RecordCollections,
	invoiceIds: ReadonlySet<string>,
	replacements: readonly InvoiceRecords[],
): RecordCollections {
	const isReplaced = (record: { invoiceId: string }): boolean => invoiceIds.has(record.invoiceId);
	const invoices = replacements.map((replacement) => replacement.invoice);
	const payments = replacements.flatMap((replacement) => replacement.payments);
	const promises = replacements.flatMap((replacement) => replacement.promises);
	const events = replacements.flatMap((replacement) => replacement.events);
	return {
		...records,
		invoices: replaceItems(records.invoices, ({ id }) => invoiceIds.has(id), invoices),
		payments: replaceItems(records.payments, isReplaced, payments),
		promises: replaceItems(records.promises, isReplaced, promises),
		events: replaceItems(records.events, isReplaced, events),
	};
}

/** Reconciles each of `updatedInvoices` and writes it into `records`. */
export function reconcileInvoices(
	records: RecordCollections,
	updatedInvoices: readonly InvoiceRecords[],
	context: CommandContext,
): RecordCollections {
	if (updatedInvoices.length === 0) return records;

	const invoiceIds = new Set(updatedInvoices.map(({ invoice }) => invoice.id));
	const reconciledInvoices = updatedInvoices.map((updatedInvoice) =>
		reconcileInvoice(updatedInvoice, context),
	);
	return replaceInvoiceRecords(records, invoiceIds, reconciledInvoices);
}

/** For records from outside the app, whose derived fields can be out of date. */
export function reconcileAllInvoices(
	records: RecordCollections,
	context: CommandContext,
): RecordCollections {
	const updatedInvoices = records.invoices.map((invoice) => joinInvoiceRecords(records, invoice));
	return reconcileInvoices(records, updatedInvoices, context);
}

/**
 * The last step of every command that adds or changes invoices: sets `updatedAt`, reconciles, and
 * enforces the Free limit.
 */
export function applyInvoiceUpdates(
	records: RecordCollections,
	updatedInvoices: readonly InvoiceRecords[],
	context: CommandContext,
): RecordCollections {
	const datedInvoices = updatedInvoices.map((updatedInvoice) =>
		setInvoiceFields(updatedInvoice, { updatedAt: context.now }),
	);
	const nextRecords = reconcileInvoices(records, datedInvoices, context);
	assertWithinFreeLimit(records.invoices, nextRecords.invoices, context.isPro);
	return nextRecords;
}
