import { addMonths } from 'date-fns/addMonths';
import { memoize } from 'es-toolkit/function';

import type { IsoDate, PaymentPromise } from '@/types/records';
import { addCalendarDays, toIsoDate, toLocalInstant } from '@/utils/calendar';

/** Ten years of weekly payments. */
export const MAX_INSTALMENT_COUNT = 520;

/**
 * Counts from `startDate`, so the 31st returns after a shorter month. Cached, because date-fns is
 * slow without a JIT compiler.
 */
const getMonthlySeries = memoize((startDate: IsoDate) => {
	const startInstant = toLocalInstant(startDate);
	return memoize((index: number): IsoDate => toIsoDate(addMonths(startInstant, index)));
});

export function getInstalmentDate({ plan, promisedDate }: PaymentPromise, index: number): IsoDate {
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

/** Counts as if the balance had no limit. */
export function countInstalmentsBefore(promise: PaymentPromise, date: IsoDate): number {
	const maxCount = promise.plan ? MAX_INSTALMENT_COUNT : 1;
	let count = 0;
	while (count < maxCount && getInstalmentDate(promise, count) < date) count += 1;
	return count;
}
