import type { Invoice, IsoDate, Pause } from '@/types/records';
import { countDaysBetween, getEarlierDate, getLaterDate } from '@/utils/calendar';
import type { Formatter } from '@/utils/formatter';

export const PAUSE_REASON_LABELS: Record<Pause['reason'], string> = {
	snoozed: 'Snoozed',
	disputed: 'Disputed',
};

export function describePause(
	{ reason, resumeDate }: Pick<Pause, 'reason' | 'resumeDate'>,
	formatter: Formatter,
): string {
	return `${PAUSE_REASON_LABELS[reason]} until ${formatter.formatShortDate(resumeDate)}`;
}

export function findActivePause({ pause }: Invoice, today: IsoDate): Pause | undefined {
	return pause && pause.startDate <= today && today < pause.resumeDate ? pause : undefined;
}

export function findActiveDispute(invoice: Invoice, today: IsoDate): Pause | undefined {
	const pause = findActivePause(invoice, today);
	return pause?.reason === 'disputed' ? pause : undefined;
}

/** Counts the overdue days before `date` that the invoice spent paused. */
export function countPausedDays({ dueDate, pause }: Invoice, date: IsoDate): number {
	if (!pause) return 0;

	const startDate = getLaterDate(pause.startDate, dueDate);
	const endDate = getEarlierDate(pause.resumeDate, date);
	return pause.earlierDayCount + Math.max(0, countDaysBetween(startDate, endDate));
}
