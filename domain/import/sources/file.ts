import { ValidationError } from '@/domain/errors';
import type { DecimalSeparator } from '@/types/locale';
import type { CsvRow } from '@/utils/csv';

/** The non-empty rows of a text file, or of one sheet of a workbook. */
export interface Sheet {
	name?: string;
	rows: CsvRow[];
	/** Set when the source determines how its numbers are written. */
	decimalSeparator?: DecimalSeparator;
}

const MAX_BYTE_COUNT = 20 * 1024 * 1024;
const MAX_INVOICE_COUNT = 20_000;

export const NOT_SPREADSHEET_MESSAGE =
	"Dueward can't read this file. Open it in your spreadsheet app, and save it as .xlsx or CSV UTF-8, without a password.";

/** Rejects the whole file, as opposed to skipping one row. */
export function rejectFile(userMessage: string): never {
	throw new ValidationError('file', userMessage);
}

export function assertImportSize(byteCount: number): void {
	if (byteCount <= MAX_BYTE_COUNT) return;
	rejectFile(
		'This file is larger than 20 MB, the limit for one import. Split it into smaller files.',
	);
}

export function assertInvoiceCount(invoiceCount: number): void {
	if (invoiceCount <= MAX_INVOICE_COUNT) return;
	rejectFile(
		'This file has more than 20,000 invoices, the limit for one import. Split it into smaller files.',
	);
}
