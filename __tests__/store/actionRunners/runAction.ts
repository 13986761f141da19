import type { RecordChange } from '@/domain/records/undo';
import type { RecordActions } from '@/store/recordActions';

/** Runs one action on the records of `storageFaults.test.ts`. */
export type RunAction = (actions: RecordActions, lastChange: RecordChange) => Promise<unknown>;
