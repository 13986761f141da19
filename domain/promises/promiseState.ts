import type { QueryContext } from '@/domain/context';
import { getOutstandingMinor } from '@/domain/invoices/balance';
import { getPromisedAmounts } from '@/domain/promises/instalments';
import { getPromiseProgress } from '@/domain/promises/promiseProgress';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import type { IsoDate, PaymentPromise } from '@/types/records';
import { addCalendarDays } from '@/utils/calendar';
import type { Formatter } from '@/utils/formatter';

export function findOpenPromise(promises: readonly PaymentPromise[]): PaymentPromise | undefined {
	return promises.find((promise) => promise.state === 'open');
}

/** `promises` are in the order in which they were recorded, which a wrong clock cannot change. */
export function findLatestPromise(promises: readonly PaymentPromise[]): PaymentPromise | undefined {
	return promises.at(-1);
}

/** Returns the date of the latest promise that was not cleared, if the client kept it. */
export function findKeptPromiseDate(promises: readonly PaymentPromise[]): IsoDate | undefined {
	const promise = promises.findLast(({ state }) => state !== 'cleared');
	return promise?.state === 'kept' ? promise.promisedDate : undefined;
}

/** Returns the first date on which an unpaid promise is broken. */
export function getPromiseExpiryDate(promise: PaymentPromise): IsoDate {
	return addCalendarDays(promise.promisedDate, 1);
}

/** Returns the latest promise if it is broken and its amount has not arrived since. */
export function findUnpaidBrokenPromise(
	invoiceRecords: InvoiceRecords,
): PaymentPromise | undefined {
	const promise = findLatestPromise(invoiceRecords.promises);
	if (promise?.state !== 'broken') return undefined;

	const { paidMinor, totalMinor } = getPromiseProgress(invoiceRecords, promise);
	return paidMinor < totalMinor ? promise : undefined;
}

/** Returns the promise that the client still has to pay, whether it is open or broken. */
export function findUnpaidPromise(invoiceRecords: InvoiceRecords): PaymentPromise | undefined {
	return findOpenPromise(invoiceRecords.promises) ?? findUnpaidBrokenPromise(invoiceRecords);
}

/** Returns what is overdue of a promise, else its next instalment, else the whole balance. */
export function getExpectedPaymentMinor(invoiceRecords: InvoiceRecords, today: IsoDate): number {
	const promise = findUnpaidPromise(invoiceRecords);
	if (!promise) return getOutstandingMinor(invoiceRecords);

	const { overdueMinor, remainingMinor } = getPromisedAmounts(invoiceRecords, promise, today);
	return Math.max(overdueMinor, remainingMinor);
}

/** Returns what is left of the open promise's current instalment, unless it is the whole balance. */
export function findPromisedPartMinor(
	invoiceRecords: InvoiceRecords,
	today: IsoDate,
): number | undefined {
	const promise = findOpenPromise(invoiceRecords.promises);
	if (!promise) return undefined;

	const { remainingMinor } = getPromisedAmounts(invoiceRecords, promise, today);
	return remainingMinor < getOutstandingMinor(invoiceRecords) ? remainingMinor : undefined;
}

export function describePromise(
	{ promisedDate, amountMinor }: Pick<PaymentPromise, 'promisedDate' | 'amountMinor'>,
	currency: string,
	formatter: Formatter,
): string {
	const subject =
		amountMinor === undefined ? 'Payment' : formatter.formatMoney(amountMinor, currency);
	return `${subject} promised for ${formatter.formatShortDate(promisedDate)}`;
}

/** As `describePromise`. Once a part is paid, it names what is left of the current instalment. */
export function describeRemainingPromise(
	invoiceRecords: InvoiceRecords,
	promise: PaymentPromise,
	{ today, formatter }: QueryContext,
): string {
	const isPartlyPaid = getPromiseProgress(invoiceRecords, promise).paidMinor > 0;
	const hasAmount = isPartlyPaid || promise.amountMinor !== undefined;
	const amountMinor = hasAmount
		? getPromisedAmounts(invoiceRecords, promise, today).remainingMinor
		: undefined;
	return describePromise({ ...promise, amountMinor }, invoiceRecords.invoice.currency, formatter);
}
