import { isSmallRemainder } from '@/domain/invoices/balance';
import { countInstalmentsBefore, getInstalmentDate } from '@/domain/promises/instalmentDates';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import type { Payment, PaymentPromise, WriteOff } from '@/types/records';
import { compareDates, toIsoDate } from '@/utils/calendar';
import { replaceItem } from '@/utils/collections';
import { memoizeByReference } from '@/utils/memoize';
import { sumAmounts } from '@/utils/money';

export interface PromiseProgress {
	promise: PaymentPromise;
	/** What the promise asks for, over all its instalments. */
	totalMinor: number;
	/** The sum of `payments`. At most `totalMinor`. */
	paidMinor: number;
	/** Oldest first, each reduced to the amount that counts toward this promise. Includes late ones. */
	payments: Payment[];
}

/** What has lowered an invoice's balance, as a promise counts it. A bad debt does not count. */
interface Reductions {
	/** Oldest first, each with the fees that were deducted from it added back. */
	grossPayments: Payment[];
	discounts: WriteOff[];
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

/** A small write-off that follows a payment is taken as a fee on that payment. */
function getReductions({ invoice, payments, writeOffs }: InvoiceRecords): Reductions {
	let grossPayments = [...payments].sort(
		(first, second) =>
			compareDates(first.date, second.date) || compareDates(first.createdAt, second.createdAt),
	);
	const discounts: WriteOff[] = [];
	for (const writeOff of writeOffs.filter(({ reason }) => reason !== 'bad_debt')) {
		const payment = grossPayments.findLast(({ date }) => date <= writeOff.date);
		if (payment && isSmallRemainder(writeOff.amountMinor, invoice)) {
			const amountMinor = payment.amountMinor + writeOff.amountMinor;
			grossPayments = replaceItem(grossPayments, { ...payment, amountMinor });
		} else {
			discounts.push(writeOff);
		}
	}
	return { grossPayments, discounts };
}

/** A discount shortens `promise` from its end, but cannot remove what was already overdue. */
function getTotalMinor(
	promise: PaymentPromise,
	balanceMinor: number,
	discounts: readonly WriteOff[],
): number {
	const instalmentMinor = promise.amountMinor ?? balanceMinor;
	let totalMinor = balanceMinor;
	for (const { date, amountMinor } of discounts) {
		const dueMinor = Math.min(countInstalmentsBefore(promise, date) * instalmentMinor, totalMinor);
		totalMinor = Math.max(totalMinor - amountMinor, dueMinor);
	}
	return promise.plan ? totalMinor : Math.min(totalMinor, instalmentMinor);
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
	const { invoice, promises } = invoiceRecords;
	if (promises.length === 0) return [];

	const { grossPayments, discounts } = getReductions(invoiceRecords);
	let allocatedMinor = 0;
	return promises.flatMap((promise, index) => {
		if (isClearedByUser(promise)) return [];

		const earlierPayments = grossPayments.filter((payment) => !isAfterRecording(payment, promise));
		const startMinor = Math.max(allocatedMinor, sumAmounts(earlierPayments));
		const totalMinor = Math.min(
			getTotalMinor(promise, invoice.amountMinor - startMinor, discounts),
			promise.maxTotalMinor ?? Infinity,
		);

		// A late payment belongs to this promise only until the next one is recorded.
		const nextPromise = promises[index + 1];
		const firstDate = getInstalmentDate(promise, 0);
		const eligiblePayments = grossPayments.filter(
			(payment) =>
				payment.date <= firstDate || !nextPromise || !isAfterRecording(payment, nextPromise),
		);
		const payments = slicePayments(eligiblePayments, startMinor, startMinor + totalMinor);
		const paidMinor = sumAmounts(payments);
		if (paidMinor > 0) allocatedMinor = startMinor + paidMinor;
		return { promise, totalMinor, paidMinor, payments };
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
	return progress ?? { promise, totalMinor: 0, paidMinor: 0, payments: [] };
}
