import type { QueryContext } from '@/domain/context';
import { getEventDate, getSentReminders } from '@/domain/history/events';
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

export function findKeepablePromise(_: InvoiceRecords): PaymentPromise | undefined {
	return undefined;
}

/** Returns the latest promise if it is broken, unpaid and no message has been sent since. */
export function findPendingBrokenPromise(
	invoiceRecords: InvoiceRecords,
): PaymentPromise | undefined {
	const promise = findUnpaidBrokenPromise(invoiceRecords);
	if (!promise) return undefined;

	const isFollowedUp = getSentReminders(invoiceRecords.events).some(
		(event) => getEventDate(event) > promise.promisedDate,
	);
	return isFollowedUp ? undefined : promise;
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

/** As `describePromise`, with the amount that is left of the current instalment. */
export function describeRemainingPromise(
	invoiceRecords: InvoiceRecords,
	promise: PaymentPromise,
	{ today, formatter }: QueryContext,
): string {
	const { remainingMinor } = getPromisedAmounts(invoiceRecords, promise, today);
	const remainingPromise = { promisedDate: promise.promisedDate, amountMinor: remainingMinor };
	return describePromise(remainingPromise, invoiceRecords.invoice.currency, formatter);
}
