import { addMonths } from 'date-fns/addMonths';
import { memoize } from 'es-toolkit/function';
import { clamp, range, sumBy } from 'es-toolkit/math';

import { getOutstandingMinor } from '@/domain/invoices/balance';
import { getPromiseProgress, type PromiseProgress } from '@/domain/promises/promiseProgress';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import type { IsoDate, Payment, PaymentPromise, PlanInterval } from '@/types/records';
import { addCalendarDays, toIsoDate, toLocalInstant } from '@/utils/calendar';

/** Ten years of weekly payments. */
export const MAX_INSTALMENT_COUNT = 520;

export const PLAN_INTERVAL_LABELS: Record<PlanInterval, string> = {
	weekly: 'Weekly',
	biweekly: 'Every 2 weeks',
	monthly: 'Monthly',
};

export interface Instalment {
	date: IsoDate;
	amountMinor: number;
	remainingMinor: number;
	/** The date of the payment that completed it. */
	paidDate?: IsoDate;
}

interface PromisedAmounts {
	/** What is left of the current instalment. */
	remainingMinor: number;
	/** What is left of the instalments dated before today. */
	overdueMinor: number;
}

/**
 * Counts from `startDate`, so the 31st returns after a shorter month. Cached, because date-fns is
 * slow without a JIT compiler.
 */
const getMonthlySeries = memoize((startDate: IsoDate) => {
	const startInstant = toLocalInstant(startDate);
	return memoize((index: number): IsoDate => toIsoDate(addMonths(startInstant, index)));
});

function getInstalmentDate({ plan, promisedDate }: PaymentPromise, index: number): IsoDate {
	switch (plan?.interval) {
		case undefined:
			return promisedDate;
		case 'weekly':
			return addCalendarDays(plan.startDate, index * 7);
		case 'biweekly':
			return addCalendarDays(plan.startDate, index * 14);
		case 'monthly':
			return getMonthlySeries(plan.startDate)(index);
	}
}

/** Returns the date on which the running total of `payments` reaches `totalMinor`. */
function findCompletionDate(payments: readonly Payment[], totalMinor: number): IsoDate | undefined {
	let paidMinor = 0;
	for (const { date, amountMinor } of payments) {
		paidMinor += amountMinor;
		if (paidMinor >= totalMinor) return date;
	}
	return undefined;
}

/** A promise without a plan has one instalment. The last instalment takes what is left. */
export function getInstalments({
	promise,
	totalMinor,
	paidMinor,
	payments,
}: PromiseProgress): Instalment[] {
	if (totalMinor === 0) return [];

	const regularMinor = promise.amountMinor ?? totalMinor;
	const count = Math.min(Math.ceil(totalMinor / regularMinor), MAX_INSTALMENT_COUNT);
	return range(count).map((index) => {
		const startMinor = index * regularMinor;
		const endMinor = index === count - 1 ? totalMinor : startMinor + regularMinor;
		return {
			date: getInstalmentDate(promise, index),
			amountMinor: endMinor - startMinor,
			remainingMinor: endMinor - clamp(paidMinor, startMinor, endMinor),
			paidDate: findCompletionDate(payments, endMinor),
		};
	});
}

export function isUnpaid({ remainingMinor }: Instalment): boolean {
	return remainingMinor > 0;
}

export function isPaidOnTime({ date, paidDate }: Instalment): boolean {
	return paidDate !== undefined && paidDate <= date;
}

export function getPromisedAmounts(
	invoiceRecords: InvoiceRecords,
	promise: PaymentPromise,
	today: IsoDate,
): PromisedAmounts {
	const unpaidInstalments = getInstalments(getPromiseProgress(invoiceRecords, promise)).filter(
		isUnpaid,
	);
	const overdueInstalments = unpaidInstalments.filter(({ date }) => date < today);
	const overdueMinor = sumBy(overdueInstalments, ({ remainingMinor }) => remainingMinor);
	// A write-off after the promised date can leave less outstanding than was promised.
	const outstandingMinor = getOutstandingMinor(invoiceRecords);
	return {
		remainingMinor: Math.min(unpaidInstalments[0]?.remainingMinor ?? 0, outstandingMinor),
		overdueMinor: Math.min(overdueMinor, outstandingMinor),
	};
}
