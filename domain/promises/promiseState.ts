import { getEventDate, getSentReminders } from '@/domain/history/events';
import { getOutstandingMinor } from '@/domain/invoices/balance';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import type { IsoDate, Payment, PaymentPromise } from '@/types/records';
import { addCalendarDays } from '@/utils/calendar';
import { findLatest } from '@/utils/collections';
import type { Formatter } from '@/utils/formatter';
import { sumAmounts } from '@/utils/money';

export function findOpenPromise(promises: readonly PaymentPromise[]): PaymentPromise | undefined {
	return promises.find((promise) => promise.state === 'open');
}

export function findLatestPromise(promises: readonly PaymentPromise[]): PaymentPromise | undefined {
	return findOpenPromise(promises) ?? findLatest(promises, (promise) => promise.createdAt);
}

/** Returns the first date on which an unpaid promise is broken. */
export function getPromiseExpiryDate(promise: PaymentPromise): IsoDate {
	return addCalendarDays(promise.promisedDate, 1);
}

export function isPromiseExpired(promise: PaymentPromise, today: IsoDate): boolean {
	return today > promise.promisedDate;
}

export function isPaidByPromisedDate(payment: Payment, promise: PaymentPromise): boolean {
	return payment.date <= promise.promisedDate;
}

/** Sums the payments that were logged since the promise and are dated by its date. */
export function getPaidTowardPromiseMinor(
	promise: PaymentPromise,
	payments: readonly Payment[],
): number {
	return sumAmounts(
		payments.filter(
			(payment) => payment.createdAt >= promise.createdAt && isPaidByPromisedDate(payment, promise),
		),
	);
}

export function isPromisedAmountPaid(
	promise: PaymentPromise,
	payments: readonly Payment[],
): boolean {
	if (promise.amountMinor === undefined) return false;
	return getPaidTowardPromiseMinor(promise, payments) >= promise.amountMinor;
}

/** Returns the promise for part of the balance that the user can now mark as kept. */
export function findKeepablePromise({
	payments,
	promises,
}: InvoiceRecords): PaymentPromise | undefined {
	const promise = findLatestPromise(promises);
	if (promise?.state !== 'open' && promise?.state !== 'broken') return undefined;
	return isPromisedAmountPaid(promise, payments) ? promise : undefined;
}

/** Returns the latest promise if it is broken and no message has been sent since. */
export function findPendingBrokenPromise({
	promises,
	events,
}: InvoiceRecords): PaymentPromise | undefined {
	const promise = findLatestPromise(promises);
	if (promise?.state !== 'broken') return undefined;

	const isFollowedUp = getSentReminders(events).some(
		(event) => event.promiseId === promise.id || getEventDate(event) > promise.promisedDate,
	);
	return isFollowedUp ? undefined : promise;
}

/** Returns the state that `promise` has on `today`, given the invoice's payments. */
export function evaluatePromiseState(
	promise: PaymentPromise,
	{ invoice, payments, writeOffs }: InvoiceRecords,
	today: IsoDate,
): PaymentPromise['state'] {
	if (promise.state === 'broken') {
		const timelyPayments = payments.filter((payment) => isPaidByPromisedDate(payment, promise));
		return getOutstandingMinor({ invoice, payments: timelyPayments, writeOffs }) === 0
			? 'kept'
			: 'broken';
	}
	if (promise.state !== 'open') return promise.state;
	if (getOutstandingMinor({ invoice, payments, writeOffs }) === 0) return 'kept';
	if (isPromiseExpired(promise, today)) return 'broken';
	return invoice.status === 'archived' ? 'cleared' : 'open';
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
