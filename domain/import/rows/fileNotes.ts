import { compact } from 'es-toolkit/array';

import type { InvoiceEntry } from '@/domain/import/rows/invoiceReader';
import { quoteCell, type ReadContext } from '@/domain/import/rows/readContext';
import { getCurrencyExponent } from '@/utils/currencies';
import { parseDigits, roundToMinor } from '@/utils/parseAmount';

function findRoundingNote(
	entries: readonly InvoiceEntry[],
	{ format, formatter }: ReadContext,
): string | undefined {
	for (const { invoice, group } of entries) {
		const { currency } = invoice.fields;
		const numberText = group.rows[0]?.figures[0]?.amount?.numberText ?? '';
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
			.filter(
				({ group: { values } }) => values[field] && format.parseDate(values[field]).isYearMissing,
			)
			.map(({ invoice }) => invoice.fields[field]),
	);
	const [firstDate, ...laterDates] = [...new Set(dates)].sort();
	if (!firstDate) return undefined;

	const range = [firstDate, ...laterDates.slice(-1)].map((date) =>
		formatter.formatMediumDate(date),
	);
	return `Dates without a year are read as ${range.join(' to ')}.`;
}

function describeInvoices({ length }: readonly InvoiceEntry[], text: string): string | undefined {
	if (length === 0) return undefined;
	return length === 1 ? `1 invoice has ${text}` : `${length} invoices have ${text}`;
}

/** Describes, once for the whole file, each kind of value that the file does not state as imported. */
export function findFileNotes(entries: readonly InvoiceEntry[], context: ReadContext): string[] {
	const { paymentTermDays } = context.options;
	const term = paymentTermDays === 0 ? '' : `${paymentTermDays} days after `;
	return compact([
		findRoundingNote(entries, context),
		findYearNote(entries, context),
		describeInvoices(
			entries.filter(({ invoice }) => !invoice.isIssueDateStated),
			'no issue date. Dueward uses the due date, or today if that is earlier.',
		),
		describeInvoices(
			entries.filter(({ invoice }) => !invoice.isDueDateStated),
			`no due date. Dueward uses ${term}the issue date.`,
		),
	]);
}
