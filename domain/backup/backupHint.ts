import { isRecent } from '@/domain/clock';
import type { IsoDate, RecordCollections } from '@/types/records';
import { addCalendarDays, getStartOfDay } from '@/utils/calendar';

export const BACKUP_HINT_INTERVAL_DAYS = 30;

/** Returns true when an invoice predates the interval, and no backup or dismissal falls within it. */
export function isBackupHintDue(
	{ invoices, settings }: RecordCollections,
	today: IsoDate,
): boolean {
	const isPostponed = [settings.lastBackupAt, settings.backupHintDismissedAt].some((timestamp) =>
		isRecent(timestamp, BACKUP_HINT_INTERVAL_DAYS, today),
	);
	const intervalStart = getStartOfDay(addCalendarDays(today, 1 - BACKUP_HINT_INTERVAL_DAYS));
	return !isPostponed && invoices.some(({ createdAt }) => createdAt < intervalStart);
}
