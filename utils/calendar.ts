import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { memoize } from 'es-toolkit/function';
import * as z from 'zod';

import type { IsoDate, IsoDateTime } from '@/types/records';

const EPOCH_DATE = '2000-01-01';

/**
 * Returns the instant of `time` (`HH:mm`) on `date` in the device's time zone.
 * The default is noon because a daylight-saving change can skip midnight.
 */
export function toLocalInstant(date: IsoDate, time = '12:00'): Date {
	return parseISO(`${date}T${time}`);
}

export function getStartOfDay(date: IsoDate): IsoDateTime {
	return toLocalInstant(date, '00:00').toISOString();
}

/** Returns the calendar date of `instant` in the device's time zone. */
export function toIsoDate(instant: Date | IsoDateTime): IsoDate {
	return formatISO(instant, { representation: 'date' });
}

// Thousands of invoices share a few hundred dates, and date-fns is slow without a JIT compiler.
const getDayIndex = memoize((date: IsoDate): number =>
	differenceInCalendarDays(toLocalInstant(date), toLocalInstant(EPOCH_DATE)),
);

const getDateAtDayIndex = memoize((dayIndex: number): IsoDate =>
	toIsoDate(addDays(toLocalInstant(EPOCH_DATE), dayIndex)),
);

export function isIsoDate(text: string): boolean {
	return z.regexes.date.test(text);
}

export function addCalendarDays(date: IsoDate, dayCount: number): IsoDate {
	return getDateAtDayIndex(getDayIndex(date) + dayCount);
}

/** Returns a negative count when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
	return getDayIndex(endDate) - getDayIndex(startDate);
}

/** Orders two `IsoDate` or two `IsoDateTime` values, earliest first. */
export function compareDates(first: string, second: string): number {
	if (first === second) return 0;
	return first < second ? -1 : 1;
}

export function getLaterDate(first: IsoDate, second: IsoDate): IsoDate {
	return first > second ? first : second;
}

export function getEarlierDate(first: IsoDate, second: IsoDate): IsoDate {
	return first < second ? first : second;
}

export function getMonthEndDate(date: IsoDate): IsoDate {
	return toIsoDate(endOfMonth(toLocalInstant(date)));
}
