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

/** Storage rejected a commit. `cause` is its error. */
export class SaveError extends Error {
	override name = 'SaveError';

	constructor(cause: unknown) {
		super(`storage rejected a commit: ${String(cause)}`, { cause });
	}
}

/** The caller runs one operation at a time. */
export interface Repository {
	/** Migrates in memory. Resolves to undefined only on a fresh install. Rejects with a `LoadError`. */
	loadRecords(): Promise<RecordCollections | undefined>;
	/** True from a load of an older format until the next commit, which stores the migration. */
	hasPendingMigration(): boolean;
	/**
	 * Makes `records` the stored data, atomically: after a rejection or an interruption, storage holds
	 * either the previous records or these. Only what differs by reference from the last loaded or
	 * committed records is written. After a failed load, it replaces whatever is stored.
	 * Rejects with a `SaveError`.
	 */
	commitRecords(records: RecordCollections, onProgress?: ProgressHandler): Promise<void>;
}
