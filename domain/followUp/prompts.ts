import { isBackupHintDue } from '@/domain/backup/backupHint';
import { hasOccurred } from '@/domain/clock';
import { getActiveInvoices } from '@/domain/records/recordIndex';
import type { IsoDate, RecordCollections, Settings } from '@/types/records';
import { countDaysBetween, toIsoDate } from '@/utils/calendar';

type Prompt =
	| { kind: 'permission_denied' }
	| { kind: 'notifications' }
	| { kind: 'import'; daysSinceImport: number }
	| { kind: 'backup' };

const MIN_IMPORT_HINT_DAYS = 7;

function isNotificationOfferDue({ invoices, settings }: RecordCollections): boolean {
	if (settings.notificationsOn || settings.isNotificationOfferAnswered) return false;
	return getActiveInvoices(invoices).length > 0;
}

/** A dismissal lasts until the next import, so that someone who imported once is asked once. */
function findImportPrompt(settings: Settings, today: IsoDate): Prompt | undefined {
	const importDate = settings.importMemory?.layouts[0]?.importDate;
	if (!importDate) return undefined;

	const dismissedAt = settings.importHintDismissedAt;
	if (dismissedAt && hasOccurred(dismissedAt, today) && toIsoDate(dismissedAt) > importDate) {
		return undefined;
	}

	const daysSinceImport = countDaysBetween(importDate, today);
	return daysSinceImport >= MIN_IMPORT_HINT_DAYS ? { kind: 'import', daysSinceImport } : undefined;
}

/** Returns the one request that the Queue shows: the first that applies, in order of importance. */
export function findPrompt(
	records: RecordCollections,
	today: IsoDate,
	isPermissionDenied: boolean,
): Prompt | undefined {
	if (isPermissionDenied) return { kind: 'permission_denied' };
	if (isNotificationOfferDue(records)) return { kind: 'notifications' };

	const importPrompt = findImportPrompt(records.settings, today);
	if (importPrompt) return importPrompt;
	return isBackupHintDue(records, today) ? { kind: 'backup' } : undefined;
}
