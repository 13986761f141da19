import type { ReminderStep } from '@/types/records';

export interface Schedule {
	/** Days after the due date. */
	stepDays: Record<ReminderStep, number>;
}

export const DEFAULT_SCHEDULE: Schedule = { stepDays: { 1: 1, 2: 8, 3: 15, 4: 31 } };
