import type { Invoice, IsoDate, Pause } from '@/types/records';
import { addCalendarDays, countDaysBetween, getEarlierDate, getLaterDate } from '@/utils/calendar';
import type { Formatter } from '@/utils/formatter';

export const PAUSE_REASON_LABELS: Record<Pause['reason'], string> = {
	snoozed: 'Snoozed',
	disputed: 'Disputed',
};

export function describePause({ reason, resumeDate }: Pause, formatter: Formatter): string {
	return `${PAUSE_REASON_LABELS[reason]} until ${formatter.formatShortDate(resumeDate)}`;
}

export function findActivePause(invoice: Invoice, today: IsoDate): Pause | undefined {
	return invoice.pause && today < invoice.pause.resumeDate ? invoice.pause : undefined;
}

/** Returns `date` minus the overdue days spent paused, which do not escalate a first reminder. */
export function getAgeDate({ dueDate, pause }: Invoice, date: IsoDate): IsoDate {
	if (!pause) return date;

	const startDate = getLaterDate(pause.startDate, dueDate);
	const pausedDayCount = countDaysBetween(startDate, getEarlierDate(pause.resumeDate, date));
	return pausedDayCount > 0 ? addCalendarDays(date, -pausedDayCount) : date;
}
