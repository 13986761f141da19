import { difference, partition } from 'es-toolkit/array';

import type { CommandContext } from '@/domain/context';
import { appendEvent, getEventDate } from '@/domain/history/events';
import { getOutstandingMinor } from '@/domain/invoices/balance';
import {
	findCurrentInstalment,
	getInstalments,
	type Instalment,
	isPaidOnTime,
	isUnpaid,
} from '@/domain/promises/instalments';
import { allocatePayments } from '@/domain/promises/promiseProgress';
import { findLatestPromise } from '@/domain/promises/promiseState';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import type { FollowUpEvent, IsoDate, PaymentPromise } from '@/types/records';
import { addCalendarDays, getStartOfDay } from '@/utils/calendar';
import { replaceItem } from '@/utils/collections';

export interface PromiseCounts {
	keptCount: number;
	brokenCount: number;
}

type Outcome = Pick<PaymentPromise, 'state' | 'isSuspended' | 'promisedDate'>;

function canBeOpen(invoiceRecords: InvoiceRecords, promise: PaymentPromise): boolean {
	const { invoice, promises } = invoiceRecords;
	const isActive = invoice.status !== 'archived' && getOutstandingMinor(invoiceRecords) > 0;
	return isActive && promise === findLatestPromise(promises);
}

function getOutcome(
	invoiceRecords: InvoiceRecords,
	promise: PaymentPromise,
	instalments: readonly Instalment[],
	today: IsoDate,
): Outcome {
	const instalment = findCurrentInstalment(instalments);
	const promisedDate = instalment?.date ?? promise.promisedDate;
	if (!instalment || isPaidOnTime(instalment)) return { state: 'kept', promisedDate };
	if (today > promisedDate || !isUnpaid(instalment)) return { state: 'broken', promisedDate };

	return canBeOpen(invoiceRecords, promise)
		? { state: 'open', promisedDate }
		: { state: 'cleared', isSuspended: true, promisedDate };
}

/** Returns `promise` itself when it has `outcome`. */
function setOutcome(
	promise: PaymentPromise,
	{ state, isSuspended, promisedDate }: Outcome,
): PaymentPromise {
	const isCurrent =
		promise.state === state &&
		promise.isSuspended === isSuspended &&
		promise.promisedDate === promisedDate;
	return isCurrent ? promise : { ...promise, state, isSuspended, promisedDate };
}

/** Returns the dates that the client missed after having paid every earlier instalment. */
function getMissedDates(instalments: readonly Instalment[], today: IsoDate): IsoDate[] {
	return instalments
		.filter(({ date, paidDate }, index) => {
			if ((paidDate ?? today) <= date) return false;
			const previousPaidDate = instalments[index - 1]?.paidDate;
			return index === 0 || (previousPaidDate !== undefined && previousPaidDate <= date);
		})
		.map(({ date }) => date);
}

/** Leaves one `promise_broken` event on the day after each of `missedDates`, and no false outcome. */
function reconcileOutcomeEvents(
	invoiceRecords: InvoiceRecords,
	{ id: promiseId, state, plan }: PaymentPromise,
	missedDates: readonly IsoDate[],
	context: CommandContext,
): InvoiceRecords {
	const isBrokenEvent = (event: FollowUpEvent): boolean =>
		event.kind === 'promise_broken' && event.promiseId === promiseId;
	const getMissedDate = (event: FollowUpEvent): IsoDate => addCalendarDays(getEventDate(event), -1);

	const events = invoiceRecords.events.filter((event) => {
		if (event.kind === 'promise_kept' && event.promiseId === promiseId) return state === 'kept';
		return !isBrokenEvent(event) || missedDates.includes(getMissedDate(event));
	});
	const recordedDates = events.filter(isBrokenEvent).map(getMissedDate);

	let updatedRecords = { ...invoiceRecords, events };
	for (const date of difference(missedDates, recordedDates)) {
		const at = getStartOfDay(addCalendarDays(date, 1));
		const instalmentDate = plan && date;
		updatedRecords = appendEvent(
			updatedRecords,
			{ kind: 'promise_broken', promiseId, instalmentDate, at },
			context,
		);
	}
	return updatedRecords;
}

/** Recomputes each promise's outcome, and its history, from the payments and `context.today`. */
export function reconcilePromises(
	invoiceRecords: InvoiceRecords,
	context: CommandContext,
): InvoiceRecords {
	let updatedRecords = invoiceRecords;
	for (const progress of allocatePayments(invoiceRecords)) {
		const instalments = getInstalments(progress);
		const outcome = getOutcome(invoiceRecords, progress.promise, instalments, context.today);
		const promise = setOutcome(progress.promise, outcome);
		updatedRecords = reconcileOutcomeEvents(
			{ ...updatedRecords, promises: replaceItem(updatedRecords.promises, promise) },
			promise,
			getMissedDates(instalments, context.today),
			context,
		);
	}
	return updatedRecords;
}

/** Returns true when the stored state was computed on the other side of the promised date. */
export function isStateStale(
	{ state, isSuspended, promisedDate }: PaymentPromise,
	today: IsoDate,
): boolean {
	if (today <= promisedDate) return state === 'broken';
	return state === 'open' || isSuspended === true;
}

/** Counts each instalment once. Those after the first unpaid one do not count. */
export function countPromiseOutcomes(invoices: readonly InvoiceRecords[]): PromiseCounts {
	let keptCount = 0;
	let brokenCount = 0;
	for (const progress of invoices.flatMap(allocatePayments)) {
		const [unpaidInstalments, paidInstalments] = partition(getInstalments(progress), isUnpaid);
		const onTimeCount = paidInstalments.filter(isPaidOnTime).length;
		keptCount += onTimeCount;
		brokenCount += paidInstalments.length - onTimeCount;
		if (unpaidInstalments.length > 0 && progress.promise.state === 'broken') brokenCount += 1;
		if (progress.totalMinor === 0) keptCount += 1;
	}
	return { keptCount, brokenCount };
}
