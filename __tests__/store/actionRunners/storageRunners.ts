import type { RunAction } from '@/__tests__/store/actionRunners/runAction';
import { buildRecords } from '@/__tests__/support/builders';
import { buildInvoices } from '@/__tests__/support/scenario';
import type { StorageActions } from '@/store/storageActions';

export const STORAGE_RUNNERS: Record<keyof StorageActions, RunAction> = {
	restoreRecords: (actions) =>
		actions.restoreRecords(buildRecords({ invoices: buildInvoices({ number: 'R-1' }) })),
	eraseRecords: (actions) => actions.eraseRecords(),
};
