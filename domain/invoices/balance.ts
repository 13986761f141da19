import { sumBy } from 'es-toolkit/math';

import type { InvoiceRecords } from '@/domain/records/recordIndex';
import type { Invoice, IsoDate } from '@/types/records';
import { compareDates, countDaysBetween } from '@/utils/calendar';
import { groupByKey } from '@/utils/collections';
import type { Formatter } from '@/utils/formatter';
import { sumAmounts } from '@/utils/money';
import { compareNatural } from '@/utils/text';

/** `amountMinor` is the sum of the other amounts. */
interface Balance {
	amountMinor: number;
	receivedMinor: number;
	writtenOffMinor: number;
	outstandingMinor: number;
}

export interface InvoiceBalance extends Balance {
	invoice: Invoice;
	daysOverdue: number;
	isBadDebt: boolean;
}

type BalanceRecords = Pick<InvoiceRecords, 'invoice' | 'payments' | 'writeOffs'>;

export interface CurrencyTotal {
	currency: string;
	invoiceCount: number;
	outstandingMinor: number;
	overdueMinor: number;
}

const SMALL_REMAINDER_PERCENT = 5;

/** A remainder this small is usually a bank fee or rounding, not a debt. */
export function isSmallRemainder(remainderMinor: number, invoice: Invoice): boolean {
	return (
		remainderMinor > 0 && remainderMinor * 100 <= invoice.amountMinor * SMALL_REMAINDER_PERCENT
	);
}

export function getBalance({ invoice, payments, writeOffs }: BalanceRecords): Balance {
	const { amountMinor } = invoice;
	const receivedMinor = sumAmounts(payments);
	const writtenOffMinor = sumAmounts(writeOffs);
	const outstandingMinor = amountMinor - receivedMinor - writtenOffMinor;
	return { amountMinor, receivedMinor, writtenOffMinor, outstandingMinor };
}

export function getOutstandingMinor(records: BalanceRecords): number {
	return getBalance(records).outstandingMinor;
}

export function isBadDebt({ writeOffs }: BalanceRecords): boolean {
	return writeOffs.some(({ reason }) => reason === 'bad_debt');
}

export function getBalanceStatus(invoiceRecords: InvoiceRecords): 'active' | 'paid' {
	return getOutstandingMinor(invoiceRecords) === 0 ? 'paid' : 'active';
}

/** `daysOverdue` is 0 for an invoice that is paid in full. */
export function getInvoiceBalance(invoiceRecords: InvoiceRecords, today: IsoDate): InvoiceBalance {
	const { invoice } = invoiceRecords;
	const balance = getBalance(invoiceRecords);
	const isOverdue = balance.outstandingMinor > 0 && today > invoice.dueDate;
	const daysOverdue = isOverdue ? countDaysBetween(invoice.dueDate, today) : 0;
	return Object.assign(balance, { invoice, daysOverdue, isBadDebt: isBadDebt(invoiceRecords) });
}

/** All `balances` must be in one currency. */
export function sumOutstanding(balances: readonly InvoiceBalance[]): number {
	return sumBy(balances, (balance) => balance.outstandingMinor);
}

/** All `balances` must be in `currency`. */
export function getCurrencyTotal(
	currency: string,
	balances: readonly InvoiceBalance[],
): CurrencyTotal {
	return {
		currency,
		invoiceCount: balances.length,
		outstandingMinor: sumOutstanding(balances),
		overdueMinor: sumOutstanding(balances.filter(({ daysOverdue }) => daysOverdue > 0)),
	};
}

/** Orders the currency with the most invoices first. */
export function compareCurrencyTotals(first: CurrencyTotal, second: CurrencyTotal): number {
	return (
		second.invoiceCount - first.invoiceCount || compareNatural(first.currency, second.currency)
	);
}

export function getCurrencyTotals(balances: readonly InvoiceBalance[]): CurrencyTotal[] {
	return [...groupByKey(balances, ({ invoice }) => invoice.currency)]
		.map(([currency, currencyBalances]) => getCurrencyTotal(currency, currencyBalances))
		.sort(compareCurrencyTotals);
}

/** Returns the total of each currency, such as `€300.00 and $7.00`. */
export function describeOutstanding(
	balances: readonly InvoiceBalance[],
	{ formatMoney }: Formatter,
): string {
	return getCurrencyTotals(balances)
		.map(({ outstandingMinor, currency }) => formatMoney(outstandingMinor, currency))
		.join(' and ');
}

/** Orders balances by due date, oldest first, then by invoice number. */
export function compareByDueDate(first: InvoiceBalance, second: InvoiceBalance): number {
	return (
		compareDates(first.invoice.dueDate, second.invoice.dueDate) ||
		compareNatural(first.invoice.number, second.invoice.number)
	);
}
