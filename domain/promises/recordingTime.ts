import { findOpenPromise } from '@/domain/promises/promiseState';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import type { IsoDate, IsoDateTime } from '@/types/records';
import { toIsoDate } from '@/utils/calendar';
import { findLatest, replaceItem } from '@/utils/collections';

// A promise's `createdAt` separates the payments that count toward it from earlier ones, so it has to
// keep that order under a wrong device date.

/** Returns `now`, or the time just after the last payment logged between it and `promisedDate`. */
export function getRecordingTime(
	{ payments }: InvoiceRecords,
	promisedDate: IsoDate,
	now: IsoDateTime,
): IsoDateTime {
	const payment = findLatest(
		payments.filter(({ createdAt }) => createdAt > now && toIsoDate(createdAt) <= promisedDate),
		({ createdAt }) => createdAt,
	);
	return payment ? new Date(Date.parse(payment.createdAt) + 1).toISOString() : now;
}

/** Moves back the `createdAt` of an open promise if it is after `now`. Call it before adding a payment. */
export function correctRecordingTime(
	invoiceRecords: InvoiceRecords,
	now: IsoDateTime,
): InvoiceRecords {
	const { promises } = invoiceRecords;
	const promise = findOpenPromise(promises);
	if (!promise) return invoiceRecords;

	const createdAt = getRecordingTime(invoiceRecords, promise.promisedDate, now);
	if (createdAt >= promise.createdAt) return invoiceRecords;
	return { ...invoiceRecords, promises: replaceItem(promises, { ...promise, createdAt }) };
}
