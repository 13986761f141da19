import { getRecordedDate, isAfterRecording } from '@/domain/promises/promiseProgress';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import { MAX_DELETED_PAYMENT_COUNT, type Payment, type PaymentPromise } from '@/types/records';
import { replaceItem } from '@/utils/collections';

// On the day that a promise is recorded, `createdAt` alone separates earlier payments from later ones.
// A payment that is deleted and logged again therefore needs the `createdAt` of the one it replaces.

function findSameDayPromise(
	{ promises }: InvoiceRecords,
	{ date }: Payment,
): PaymentPromise | undefined {
	return promises.findLast((promise) => getRecordedDate(promise) === date);
}

/** Stores the `createdAt` of a deleted `payment` that preceded a promise on the same day. */
export function storeDeletedPaymentTime(
	invoiceRecords: InvoiceRecords,
	payment: Payment,
): InvoiceRecords {
	const promise = findSameDayPromise(invoiceRecords, payment);
	if (!promise || isAfterRecording(payment, promise)) return invoiceRecords;

	const allTimes = [...(promise.deletedPaymentTimes ?? []), payment.createdAt];
	const deletedPaymentTimes = allTimes.slice(-MAX_DELETED_PAYMENT_COUNT);
	const promises = replaceItem(invoiceRecords.promises, { ...promise, deletedPaymentTimes });
	return { ...invoiceRecords, promises };
}

/** Adds `payment`, with the `createdAt` of a deleted payment of its date if one is stored. */
export function insertPayment(invoiceRecords: InvoiceRecords, payment: Payment): InvoiceRecords {
	const { payments, promises } = invoiceRecords;
	const promise = findSameDayPromise(invoiceRecords, payment);
	const [createdAt, ...deletedPaymentTimes] = promise?.deletedPaymentTimes ?? [];
	if (!promise || !createdAt) return { ...invoiceRecords, payments: [...payments, payment] };

	return {
		...invoiceRecords,
		payments: [...payments, { ...payment, createdAt }],
		promises: replaceItem(promises, { ...promise, deletedPaymentTimes }),
	};
}
