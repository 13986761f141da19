import { findLastFollowUpDate } from '@/domain/history/events';
import { findOpenPromise, findUnpaidBrokenPromise } from '@/domain/promises/promiseState';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import type { IsoDate, PaymentPromise } from '@/types/records';

/** Returns the unpaid broken promise, unless a message or call has followed its date. */
export function findPendingBrokenPromise(
	invoiceRecords: InvoiceRecords,
	today: IsoDate,
): PaymentPromise | undefined {
	const promise = findUnpaidBrokenPromise(invoiceRecords);
	if (!promise) return undefined;

	const lastFollowUpDate = findLastFollowUpDate(invoiceRecords.events, today);
	return lastFollowUpDate && lastFollowUpDate > promise.promisedDate ? undefined : promise;
}

/** Returns the open or broken promise whose follow-up comes before the next step. */
export function findPendingPromise(
	invoiceRecords: InvoiceRecords,
	today: IsoDate,
): PaymentPromise | undefined {
	return (
		findOpenPromise(invoiceRecords.promises) ?? findPendingBrokenPromise(invoiceRecords, today)
	);
}
