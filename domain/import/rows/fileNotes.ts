import type { FileInvoice } from '@/domain/import/rows/invoiceReader';
import { quoteCell, type ReadContext } from '@/domain/import/rows/readContext';
import { type FieldValues, getAmountField } from '@/domain/import/vocabulary/fields';
import { getCurrencyExponent } from '@/utils/currencies';
import { parseDigits, roundToMinor } from '@/utils/parseAmount';

/** An invoice with the cells that it was read from. */
export interface InvoiceEntry {
	invoice: FileInvoice;
	values: FieldValues;
}

function describeSubject(invoiceCount: number): string {
	return invoiceCount === 1 ? '1 invoice has' : `${invoiceCount} invoices have`;
}

function findRoundingNote(
	entries: readonly InvoiceEntry[],
	{ format, options, formatter }: ReadContext,
): string | undefined {
	const amountField = getAmountField(options.columns);
	for (const { invoice, values } of entries) {
		const { currency } = invoice.fields;
		const numberText = format.splitAmount(values[amountField] ?? '')?.numberText ?? '';
		if (/\D/.test(numberText.slice(-1 - getCurrencyExponent(currency)))) continue;

		const digits = parseDigits(numberText, format.decimalSeparator);
		const result = digits && roundToMinor(digits, currency);
		if (!result?.isRounded) continue;
		return `Amounts with extra decimals are rounded, such as ${quoteCell(numberText)} to ${formatter.formatMoney(result.amountMinor, currency)}.`;
	}
	return undefined;
}

function findYearNote(
	entries: readonly InvoiceEntry[],
	{ format, formatter }: ReadContext,
): string | undefined {
	const dates = (['issueDate', 'dueDate'] as const).flatMap((field) =>
		entries
			.filter(({ values }) => format.parseDate(values[field] ?? '').isYearMissing)
			.map(({ invoice }) => invoice.fields[field]),
	);
	const [firstDate, ...laterDates] = [...new Set(dates)].sort();
	if (!firstDate) return undefined;

	const range = [firstDate, ...laterDates.slice(-1)].map((date) =>
		formatter.formatMediumDate(date),
	);
	return `Dates without a year are read as ${range.join(' to ')}.`;
}

function findIssueDateNote(entries: readonly InvoiceEntry[]): string | undefined {
	const invoiceCount = entries.filter(({ invoice }) => !invoice.isIssueDateStated).length;
	if (invoiceCount === 0) return undefined;
	return `${describeSubject(invoiceCount)} no issue date. Dueward uses the due date, or today if that is earlier.`;
}

function findDueDateNote(
	entries: readonly InvoiceEntry[],
	{ options }: ReadContext,
): string | undefined {
	const invoiceCount = entries.filter(({ invoice }) => !invoice.isDueDateStated).length;
	if (invoiceCount === 0) return undefined;

	const term = options.paymentTermDays === 0 ? '' : `${options.paymentTermDays} days after `;
	return `${describeSubject(invoiceCount)} no due date. Dueward uses ${term}the issue date.`;
}

/** Describes, once for the whole file, each kind of value that the file does not state as imported. */
export function findFileNotes(entries: readonly InvoiceEntry[], context: ReadContext): string[] {
	return [findRoundingNote, findYearNote, findIssueDateNote, findDueDateNote].flatMap(
		(findNote) => findNote(entries, context) ?? [],
	);
}
