import { takeWhile } from 'es-toolkit/array';

import type { CommandContext } from '@/domain/context';
import { appendEvent, getEventDate } from '@/domain/history/events';
import { findCurrentInstalment, getInstalments } from '@/domain/promises/instalments';
import { getPromiseProgress } from '@/domain/promises/promiseProgress';
import { findOpenPromise } from '@/domain/promises/promiseState';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import type { FollowUpEvent, PaymentPromise } from '@/types/records';
import { replaceItem } from '@/utils/collections';
import { sumAmounts } from '@/utils/money';

type ClearingCause = 'pause' | 'archive';

function isCurrentBrokenEvent(event: FollowUpEvent, promise: PaymentPromise): boolean {
	return (
		event.kind === 'promise_broken' &&
		event.promiseId === promise.id &&
		getEventDate(event) > promise.promisedDate
	);
}

/**
 * Returns `promise` limited to the instalments before its current one, so that they keep their
 * outcomes when the rest is replaced or cleared. Returns undefined when there are none.
 */
export function endBeforeCurrentInstalment(
	invoiceRecords: InvoiceRecords,
	promise: PaymentPromise,
): PaymentPromise | undefined {
	const instalments = getInstalments(getPromiseProgress(invoiceRecords, promise));
	const currentInstalment = findCurrentInstalment(instalments);
	const earlierMinor = sumAmounts(takeWhile(instalments, (item) => item !== currentInstalment));
	return earlierMinor > 0 ? { ...promise, maxTotalMinor: earlierMinor } : undefined;
}

function getClearedPromises(
	invoiceRecords: InvoiceRecords,
	promise: PaymentPromise,
	{ now, createId }: CommandContext,
): PaymentPromise[] {
	const { promises } = invoiceRecords;
	const endedPlan = endBeforeCurrentInstalment(invoiceRecords, promise);
	if (!endedPlan) return replaceItem<PaymentPromise>(promises, { ...promise, state: 'cleared' });

	const { invoiceId, promisedDate } = promise;
	return [
		...replaceItem(promises, endedPlan),
		{ id: createId(), invoiceId, promisedDate, state: 'cleared', createdAt: now },
	];
}

/**
 * Clears `promise` permanently, from its current instalment on. The history then says that it was
 * cleared, not that it broke.
 */
export function setPromiseCleared(
	invoiceRecords: InvoiceRecords,
	promise: PaymentPromise,
	cause: ClearingCause | undefined,
	context: CommandContext,
): InvoiceRecords {
	const promises = getClearedPromises(invoiceRecords, promise, context);
	const events = invoiceRecords.events.filter((event) => !isCurrentBrokenEvent(event, promise));
	return appendEvent(
		{ ...invoiceRecords, promises, events },
		{ kind: 'promise_cleared', promiseId: promise.id, cause },
		context,
	);
}

export function clearOpenPromise(
	invoiceRecords: InvoiceRecords,
	cause: ClearingCause,
	context: CommandContext,
): InvoiceRecords {
	const promise = findOpenPromise(invoiceRecords.promises);
	return promise ? setPromiseCleared(invoiceRecords, promise, cause, context) : invoiceRecords;
}

/** Limits each kept promise to what it asks for now. Call it before the invoice's amount rises. */
export function limitKeptPromises(invoiceRecords: InvoiceRecords): InvoiceRecords {
	const promises = invoiceRecords.promises.map((promise) => {
		if (promise.state !== 'kept') return promise;
		return { ...promise, maxTotalMinor: getPromiseProgress(invoiceRecords, promise).totalMinor };
	});
	return { ...invoiceRecords, promises };
}
