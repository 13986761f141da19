import { isWeekend } from 'date-fns/isWeekend';
import { nextMonday } from 'date-fns/nextMonday';
import { memoize } from 'es-toolkit/function';

import type { IsoDate, Settings } from '@/types/records';
import { toIsoDate, toLocalInstant } from '@/utils/calendar';

export type Schedule = NonNullable<Settings['schedule']>;

export const DEFAULT_SCHEDULE: Schedule = {
	stepDays: { 1: 1, 2: 8, 3: 15, 4: 31 },
	skipWeekends: false,
};

export function getEffectiveSchedule({ schedule }: Settings, isPro: boolean): Schedule {
	return isPro && schedule ? schedule : DEFAULT_SCHEDULE;
}

// Thousands of invoices share a few hundred dates, and date-fns is slow without a JIT compiler.
const moveToWeekday = memoize((date: IsoDate): IsoDate => {
	const instant = toLocalInstant(date);
	return isWeekend(instant) ? toIsoDate(nextMonday(instant)) : date;
});

/** Returns the first date from `date` on which `schedule` allows a follow-up. */
export function applyWeekendRule(date: IsoDate, schedule: Schedule): IsoDate {
	return schedule.skipWeekends ? moveToWeekday(date) : date;
}
