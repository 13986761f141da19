import type { CommandContext } from '@/domain/context';
import { reconcileInvoice } from '@/domain/records/reconcile';
import { type InvoiceRecords, joinInvoiceRecords } from '@/domain/records/recordIndex';
import { replaceInvoiceRecords } from '@/domain/records/recordUpdates';
import type { RecordCollections } from '@/types/records';
import { processInBatches, type ProgressHandler } from '@/utils/batches';

/** Applies `updateInvoice` to every invoice. It returns its argument for one that needs no change. */
export async function updateInvoicesInBatches(
	records: RecordCollections,
	updateInvoice: (invoiceRecords: InvoiceRecords) => InvoiceRecords,
	onProgress: ProgressHandler,
): Promise<RecordCollections> {
	const updatedInvoices: InvoiceRecords[] = [];
	// The first batch also builds the indexes.
	await onProgress(0);
	await processInBatches(
		records.invoices,
		(invoice) => {
			const invoiceRecords = joinInvoiceRecords(records, invoice);
			const updatedInvoice = updateInvoice(invoiceRecords);
			if (updatedInvoice !== invoiceRecords) updatedInvoices.push(updatedInvoice);
		},
		onProgress,
	);
	if (updatedInvoices.length === 0) return records;

	await onProgress(1);
	const updatedIds = new Set(updatedInvoices.map(({ invoice }) => invoice.id));
	return replaceInvoiceRecords(records, updatedIds, updatedInvoices);
}

/** For restored or migrated records, whose derived fields can be out of date. */
export function reconcileInBatches(
	records: RecordCollections,
	context: CommandContext,
	onProgress: ProgressHandler,
): Promise<RecordCollections> {
	return updateInvoicesInBatches(
		records,
		(invoiceRecords) => reconcileInvoice(invoiceRecords, context),
		onProgress,
	);
}
