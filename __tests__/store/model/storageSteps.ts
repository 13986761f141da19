import type { RunStep } from '@/__tests__/store/model/stepContext';
import { createBackupText, parseBackupText } from '@/__tests__/support/backupFile';
import type { StorageActions } from '@/store/storageActions';

export const STORAGE_STEPS: Record<keyof StorageActions, RunStep> = {
	// Going through a file proves that every state which the actions reach passes the backup's checks.
	async restoreRecords({ actions, changes, pickItem }) {
		const { records } = await parseBackupText(await createBackupText(pickItem(changes).before));
		return actions.restoreRecords(records);
	},
	eraseRecords: ({ actions }) => actions.eraseRecords(),
};
