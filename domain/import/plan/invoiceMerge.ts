import {
	type BalanceChanges,
	mergeBalance,
	NO_BALANCE_CHANGES,
} from '@/domain/import/plan/balanceMerge';
import type { FileInvoice } from '@/domain/import/rows/invoiceReader';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import type { FileValues, Invoice, IsoDate } from '@/types/records';
import { getEarlierDate } from '@/utils/calendar';

/** An optional field is absent when it stays as it is. */
export interface InvoiceChanges extends BalanceChanges {
	issueDate?: IsoDate;
	dueDate?: IsoDate;
	reference?: string;
	status?: 'voided' | 'unvoided';
}

/** Returns the file's value if it has changed since the last file, and else the stored one. */
function mergeField<Field extends 'issueDate' | 'dueDate' | 'reference'>(
	invoice: Invoice,
	values: FileValues,
	field: Field,
): Invoice[Field] | string {
	const fileValue = values[field];
	if (fileValue === undefined || fileValue === invoice.importedValues?.[field])
		return invoice[field];
	return fileValue;
}

/**
 * Merges three ways: the last file, this file and the stored records.
 * Returns undefined when there is nothing to change.
 */
export function mergeInvoice(
	stored: InvoiceRecords,
	values: FileValues,
	fileInvoice: FileInvoice,
): InvoiceChanges | undefined {
	const { invoice } = stored;
	const isArchived = invoice.status === 'archived';
	const wasVoid = invoice.importedValues?.isVoid ?? false;
	if (values.isVoid) {
		return isArchived || wasVoid ? undefined : { ...NO_BALANCE_CHANGES, status: 'voided' };
	}

	const dueDate = mergeField(invoice, values, 'dueDate');
	const issueDate = getEarlierDate(mergeField(invoice, values, 'issueDate'), dueDate);
	const reference = mergeField(invoice, values, 'reference');
	const changes: InvoiceChanges = {
		...mergeBalance(stored, values, fileInvoice),
		issueDate: issueDate === invoice.issueDate ? undefined : issueDate,
		dueDate: dueDate === invoice.dueDate ? undefined : dueDate,
		reference: reference === invoice.reference ? undefined : reference,
		status: isArchived && wasVoid ? 'unvoided' : undefined,
	};
	return Object.values(changes).some(Boolean) ? changes : undefined;
}
