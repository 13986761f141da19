import { type Invoice, MAX_LENGTH } from '@/types/records';
import { findLatest } from '@/utils/collections';
import { getComparisonKey } from '@/utils/text';

const LAST_DIGIT_RUN = /\d{1,12}(?=\D*$)/;
/** The counter of a number that ends with a year, such as `14/2027`. */
const COUNTER_BEFORE_YEAR = /\d{1,3}(?=[/.-]20\d{2}$)/;
const YEAR_BEFORE_COUNTER = /\d{4}[/.-]\d+$/;

function incrementNumber(invoiceNumber: string): string {
	const endsWithYear =
		COUNTER_BEFORE_YEAR.test(invoiceNumber) && !YEAR_BEFORE_COUNTER.test(invoiceNumber);
	return invoiceNumber.replace(endsWithYear ? COUNTER_BEFORE_YEAR : LAST_DIGIT_RUN, (digits) =>
		String(Number(digits) + 1).padStart(digits.length, '0'),
	);
}

/** Returns the first unused number after the one entered last, or '' when that has no counter. */
export function suggestInvoiceNumber(invoices: readonly Invoice[]): string {
	const lastInvoice = findLatest(invoices, (invoice) => invoice.createdAt);
	if (!lastInvoice || !LAST_DIGIT_RUN.test(lastInvoice.number)) return '';

	const usedNumbers = new Set(invoices.map((invoice) => getComparisonKey(invoice.number)));
	let suggestion = incrementNumber(lastInvoice.number);
	while (usedNumbers.has(getComparisonKey(suggestion))) suggestion = incrementNumber(suggestion);
	return suggestion.length <= MAX_LENGTH.invoiceNumber ? suggestion : '';
}
