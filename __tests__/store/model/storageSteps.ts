import type { RunStep } from '@/__tests__/store/model/stepContext';
import type { StorageActions } from '@/store/storageActions';

export const STORAGE_STEPS: Record<keyof StorageActions, RunStep> = {
	restoreRecords: ({ actions, changes, pickItem }) =>
		actions.restoreRecords(pickItem(changes).before),
	eraseRecords: ({ actions }) => actions.eraseRecords(),
};
