import { getEffectiveSchedule } from '@/domain/followUp/schedule';
import { createEmptyRecords } from '@/domain/records/emptyRecords';
import { reconcileAllInvoices } from '@/domain/records/recordUpdates';
import { type RecordChange } from '@/domain/records/undo';
import { type RecordAction } from '@/store/bindCommand';
import type { RecordWriter } from '@/store/recordWriter';
import type { RecordCollections } from '@/types/records';

export interface StorageActions {
	/** Replaces everything with valid records, whatever the Free limit. Works after a failed load. */
	restoreRecords: RecordAction<RecordCollections>;
	eraseRecords: () => Promise<RecordChange>;
}

export function createStorageActions(writer: RecordWriter): StorageActions {
	return {
		restoreRecords: (restoredRecords) =>
			writer.replaceRecords((_records, context) =>
				reconcileAllInvoices(restoredRecords, {
					...context,
					schedule: getEffectiveSchedule(restoredRecords.settings, context.isPro),
				}),
			),
		eraseRecords: () =>
			writer.commitRecords((_records, { locale }) => createEmptyRecords(locale.currency)),
	};
}
