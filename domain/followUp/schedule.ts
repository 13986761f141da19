import type { Settings } from '@/types/records';

export type Schedule = NonNullable<Settings['schedule']>;

export const DEFAULT_SCHEDULE: Schedule = {
	stepDays: { 1: 1, 2: 8, 3: 15, 4: 31 },
	skipWeekends: false,
};
