import type { IsoDate, IsoDateTime, RecordCollections } from '@/types/records';
import { countDaysBetween, toIsoDate } from '@/utils/calendar';

const BACKUP_HINT_INTERVAL_DAYS = 30;

function findFirstInvoiceTimestamp({ invoices }: RecordCollections): IsoDateTime | undefined {
	let firstTimestamp: IsoDateTime | undefined;
	for (const { createdAt } of invoices) {
		if (firstTimestamp === undefined || createdAt < firstTimestamp) firstTimestamp = createdAt;
	}
	return firstTimestamp;
}

/** Returns true when the first invoice, the last backup and the last dismissal are all 30 days old. */
export function isBackupHintDue(records: RecordCollections, today: IsoDate): boolean {
	const firstInvoiceAt = findFirstInvoiceTimestamp(records);
	if (firstInvoiceAt === undefined) return false;

	const { lastBackupAt, backupHintDismissedAt } = records.settings;
	return [firstInvoiceAt, lastBackupAt, backupHintDismissedAt].every(
		(timestamp) =>
			timestamp === undefined ||
			countDaysBetween(toIsoDate(timestamp), today) >= BACKUP_HINT_INTERVAL_DAYS,
	);
}
