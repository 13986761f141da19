import { type RecordChange } from '@/domain/records/undo';
import type { Services } from '@/services/services';
import type { RecordWriter } from '@/store/recordWriter';
import type { RecordCollections } from '@/types/records';
import { createProgressHandler, type ProgressHandler } from '@/utils/batches';
import { settleTasks } from '@/utils/settleTasks';

/** Both also work after a failed load, so a screen calls them only once the user has confirmed. */
export interface StorageActions {
	/** Replaces everything with valid records, whatever the Free limit. */
	restoreRecords: (
		records: RecordCollections,
		onProgress?: ProgressHandler,
	) => Promise<RecordChange>;
	/** Also removes shared files from the cache, and pending and delivered notifications. */
	eraseRecords: () => Promise<RecordChange>;
}

export function createStorageActions(
	writer: RecordWriter,
	{ sharing, notifier, logger }: Services,
): StorageActions {
	async function eraseRecords(): Promise<RecordChange> {
		// Comes first, because it frees space on a full device.
		sharing.removeSharedFiles();
		const change = await writer.eraseRecords();
		await settleTasks(logger, 'cancelAllNotices', [notifier.cancelAll()]);
		return change;
	}

	return {
		restoreRecords: (records, onProgress = createProgressHandler()) =>
			writer.replaceRecords(records, onProgress),
		eraseRecords,
	};
}
