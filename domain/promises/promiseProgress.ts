import { clamp } from 'es-toolkit/math';

import { isSmallRemainder } from '@/domain/invoices/balance';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import type { Payment, PaymentPromise } from '@/types/records';
import { compareDates, toIsoDate } from '@/utils/calendar';
import { memoizeByReference } from '@/utils/memoize';
import { sumAmounts } from '@/utils/money';

export interface PromiseProgress {
	promise: PaymentPromise;
	/** The sum of the invoice's payments that precede `payments`. */
	startMinor: number;
	/** What the promise asks for, over all its instalments. */
	totalMinor: number;
	/** The sum of `payments`. At most `totalMinor`. */
	paidMinor: number;
	/** Oldest first, each reduced to the amount that counts toward this promise. Includes late ones. */
	payments: Payment[];
}

export const getRecordedDate = memoizeByReference((promise: PaymentPromise) =>
	toIsoDate(promise.createdAt),
);

function isClearedByUser({ state, isSuspended }: PaymentPromise): boolean {
	return state === 'cleared' && !isSuspended;
}

/** On the day that `promise` was recorded, only a payment logged after it is later. */
export function isAfterRecording(payment: Payment, promise: PaymentPromise): boolean {
	const recordedDate = getRecordedDate(promise);
	if (payment.date === recordedDate) return payment.createdAt >= promise.createdAt;
	return payment.date > recordedDate;
}

/** Returns the sum of payments at which the invoice has nothing left for `promise` to cover. */
function getReceivableMinor(
	{ invoice, writeOffs }: InvoiceRecords,
	promise: PaymentPromise,
): number {
	// Giving up on an amount after a promise broke does not keep that promise. Absorbing a fee does.
	const reductions = writeOffs.filter(
		({ reason, date, amountMinor }) =>
			reason !== 'bad_debt' &&
			(promise.plan !== undefined ||
				date <= promise.promisedDate ||
				isSmallRemainder(amountMinor, invoice)),
	);
	return Math.min(
		invoice.amountMinor - sumAmounts(reductions),
		promise.receivedLimitMinor ?? Infinity,
	);
}

/** Returns the parts of `payments` between two offsets in their running total. */
function slicePayments(
	payments: readonly Payment[],
	startMinor: number,
	endMinor: number,
): Payment[] {
	const parts: Payment[] = [];
	let offsetMinor = 0;
	for (const payment of payments) {
		const nextOffsetMinor = offsetMinor + payment.amountMinor;
		const amountMinor = Math.min(nextOffsetMinor, endMinor) - Math.max(offsetMinor, startMinor);
		if (amountMinor > 0) parts.push({ ...payment, amountMinor });
		offsetMinor = nextOffsetMinor;
	}
	return parts;
}

/**
 * Assigns the invoice's payments to the promises that the user has not cleared. Each promise takes
 * one range of the payments' running total, so each minor unit counts toward one promise, the earliest.
 */
export function allocatePayments(invoiceRecords: InvoiceRecords): PromiseProgress[] {
	const promises = invoiceRecords.promises.filter((promise) => !isClearedByUser(promise));
	if (promises.length === 0) return [];

	const sortedPayments = [...invoiceRecords.payments].sort(
		(first, second) =>
			compareDates(first.date, second.date) || compareDates(first.createdAt, second.createdAt),
	);
	let allocatedMinor = 0;
	return promises.map((promise, index) => {
		const earlierPayments = sortedPayments.filter((payment) => !isAfterRecording(payment, promise));
		const startMinor = Math.max(allocatedMinor, sumAmounts(earlierPayments));
		const limitMinor = promise.plan ? Infinity : (promise.amountMinor ?? Infinity);
		const totalMinor = clamp(
			getReceivableMinor(invoiceRecords, promise) - startMinor,
			0,
			limitMinor,
		);

		// A late payment belongs to this promise only until the next one is recorded.
		const nextPromise = promises[index + 1];
		const firstDate = promise.plan?.startDate ?? promise.promisedDate;
		const eligiblePayments = sortedPayments.filter(
			(payment) =>
				payment.date <= firstDate || !nextPromise || !isAfterRecording(payment, nextPromise),
		);
		const payments = slicePayments(eligiblePayments, startMinor, startMinor + totalMinor);
		const paidMinor = sumAmounts(payments);
		if (paidMinor > 0) allocatedMinor = startMinor + paidMinor;
		return { promise, startMinor, totalMinor, paidMinor, payments };
	});
}

/** A cleared `promise` asks for nothing. */
export function getPromiseProgress(
	invoiceRecords: InvoiceRecords,
	promise: PaymentPromise,
): PromiseProgress {
	const progress = allocatePayments(invoiceRecords).find(
		(entry) => entry.promise.id === promise.id,
	);
	return progress ?? { promise, startMinor: 0, totalMinor: 0, paidMinor: 0, payments: [] };
}
