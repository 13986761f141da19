import type { RecordCollections } from '@/types/records';
import type { ProgressHandler } from '@/utils/batches';

export type LoadFailure = 'read_failed' | 'corrupt' | 'newer_format' | 'unexpected';

export class LoadError extends Error {
	override name = 'LoadError';

	constructor(
		readonly failure: LoadFailure,
		message: string,
		options?: ErrorOptions,
	) {
		super(message, options);
	}
}

export function throwReadError(cause: unknown): never {
	throw new LoadError('read_failed', 'storage rejected a read', { cause });
}

/**
 * AsyncStorage passes on only the text of a native error: SQLite's SQLITE_FULL on Android, and
 * NSFileWriteOutOfSpaceError or ENOSPC on iOS.
 */
const STORAGE_FULL_PATTERN =
	/database or disk is full|NSCocoaErrorDomain Code=640\b|NSPOSIXErrorDomain Code=28\b/;

/** Storage rejected a commit. `cause` is its error, or an array of errors from `multiSet`. */
export class SaveError extends Error {
	override name = 'SaveError';
	readonly isStorageFull = STORAGE_FULL_PATTERN.test(this.message);

	constructor(cause: unknown) {
		super(`storage rejected a commit: ${String(cause)}`, { cause });
	}
}

/** The caller runs one operation at a time. */
export interface Repository {
	/**
	 * Migrates in memory, and removes what an earlier commit or erase left behind. Resolves to
	 * undefined on a fresh install and after an erase. Rejects with a `LoadError`, changing nothing.
	 */
	loadRecords(onProgress?: ProgressHandler): Promise<RecordCollections | undefined>;
	/** True from a load of an older format until the next commit, which stores the migration. */
	hasPendingMigration(): boolean;
	/**
	 * Makes `records` the stored data, atomically: after a rejection or an interruption, storage holds
	 * either the previous records or these. Only what differs by reference from the last loaded or
	 * committed records is written. After a failed load, it replaces whatever is stored.
	 * Rejects with a `SaveError`.
	 */
	commitRecords(records: RecordCollections, onProgress?: ProgressHandler): Promise<void>;
	/** Removes all records, even when storage accepts no read or write. Rejects with a `SaveError`. */
	eraseRecords(emptyRecords: RecordCollections): Promise<void>;
}
