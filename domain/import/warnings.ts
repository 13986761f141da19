import { quoteCell } from '@/domain/import/cellReaders';
import type { FileInvoice } from '@/domain/import/invoiceReader';
import type { RowGroup } from '@/domain/import/rowGroups';

/** Describes each cell of `group` that `invoice` does not reflect as written. */
export function findWarnings({ values, status }: RowGroup, invoice: FileInvoice): string[] {
	const warnings: string[] = [];
	const isUnpaid = invoice.paidMinor === 0;
	if (isUnpaid && values.status && !status) {
		warnings.push(`Status ${quoteCell(values.status)} is read as unpaid`);
	}
	if (isUnpaid && values.paidDate) warnings.push('It has a paid date, but is listed as unpaid');
	if (values.email && !invoice.email) {
		warnings.push(`Email ${quoteCell(values.email)} isn't one address and won't be saved`);
	}
	if (values.notes !== invoice.fields.notes)
		warnings.push('Its notes are too long and will be shortened');
	return warnings;
}
