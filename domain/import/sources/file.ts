import { ValidationError } from '@/domain/errors';
import { decodeUtf8 } from '@/utils/utf8';

export const MAX_IMPORT_BYTE_COUNT = 20 * 1024 * 1024;
const MAX_INVOICE_COUNT = 20_000;

export const NOT_CSV_MESSAGE =
	"This file isn't CSV UTF-8 text. Open it in your spreadsheet app, choose Save As or Export, and pick CSV UTF-8.";

/** Rejects the whole file, as opposed to skipping one row. */
export function rejectFile(userMessage: string): never {
	throw new ValidationError('file', userMessage);
}

export function assertImportSize(byteCount: number): void {
	if (byteCount <= MAX_IMPORT_BYTE_COUNT) return;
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

export function decodeImportFile(bytes: Uint8Array): string {
	return decodeUtf8(bytes) ?? rejectFile(NOT_CSV_MESSAGE);
}
