import { readSnapshot } from '@/db/readSnapshot';
import { type Repository, SaveError } from '@/db/repository';
import { EMPTY_SNAPSHOT, getSnapshotKeys, planCommit, type Snapshot } from '@/db/snapshot';
import {
	EMPTY_REVISION,
	getHighestRevision,
	isDataKey,
	isRepositoryKey,
	REVISION_KEY,
} from '@/db/storageKeys';
import type { Logger } from '@/types/logger';
import type { RecordCollections } from '@/types/records';
import type { KeyValueStorage } from '@/types/storage';
import { createProgressHandler } from '@/utils/batches';

function throwSaveError(cause: unknown): never {
	throw new SaveError(cause);
}

/**
 * A commit writes the changed chunks and a manifest under new keys, then switches the revision key
 * in a separate call, because `multiSet` is not atomic on iOS.
 */
export function createChunkedRepository(storage: KeyValueStorage, logger: Logger): Repository {
	/** The last loaded or committed revision. Undefined while the stored data is unknown. */
	let currentSnapshot: Snapshot | undefined;
	/**
	 * The keys of every revision that the revision key may name on disk. That can be several, because
	 * a rejected write may have taken effect and reading it back proves nothing on iOS.
	 */
	let protectedKeys: readonly string[] | undefined;

	function protectSnapshot(snapshot: Snapshot): void {
		protectedKeys = [...(protectedKeys ?? []), ...getSnapshotKeys(snapshot)];
	}

	/** Never rejects: the next commit removes what is left. */
	async function removeUnprotectedKeys(keys: readonly string[]): Promise<void> {
		const retainedKeys = new Set(protectedKeys);
		const obsoleteKeys = keys.filter((key) => !retainedKeys.has(key) && isDataKey(key));
		if (obsoleteKeys.length === 0) return;
		await storage
			.multiRemove(obsoleteKeys)
			.catch((error: unknown) => logger.logError('removeObsoleteKeys', error));
	}

	async function activateSnapshot(snapshot: Snapshot): Promise<void> {
		protectSnapshot(snapshot);
		await storage.setItem(REVISION_KEY, String(snapshot.revision));
		currentSnapshot = snapshot;
		protectedKeys = getSnapshotKeys(snapshot);
	}

	/** The rollback keeps a commit that was reported as failed from appearing at the next launch. */
	async function activateSnapshotOrRollBack(snapshot: Snapshot): Promise<void> {
		try {
			await activateSnapshot(snapshot);
		} catch (error) {
			if (currentSnapshot) {
				await activateSnapshot(currentSnapshot).catch((rollbackError: unknown) =>
					logger.logError('rollBackCommit', rollbackError),
				);
			}
			throw new SaveError(error);
		}
	}

	async function loadRecords(): Promise<RecordCollections | undefined> {
		try {
			currentSnapshot = await readSnapshot(storage);
		} catch (error) {
			currentSnapshot = undefined;
			protectedKeys = undefined;
			throw error;
		}
		protectSnapshot(currentSnapshot);
		return currentSnapshot.records;
	}

	async function commitRecords(
		records: RecordCollections,
		onProgress = createProgressHandler(),
	): Promise<void> {
		const storedKeys = await storage.getAllKeys().catch(throwSaveError);
		// Without a successful load, any stored key may belong to the live revision.
		protectedKeys ??= storedKeys;
		const revision = getHighestRevision([...storedKeys, ...protectedKeys]) + 1;
		const { snapshot, entries } = await planCommit(
			currentSnapshot ?? EMPTY_SNAPSHOT,
			records,
			revision,
			onProgress,
		);

		// The keys of an interrupted commit may occupy the space that this one needs.
		await removeUnprotectedKeys(storedKeys);

		// Data keys without a revision key mean corruption, so the first commit writes that key first.
		if (currentSnapshot === EMPTY_SNAPSHOT || !storedKeys.some(isRepositoryKey)) {
			await storage.setItem(REVISION_KEY, String(EMPTY_REVISION)).catch(throwSaveError);
		}

		try {
			await storage.multiSet(entries).catch(throwSaveError);
			await activateSnapshotOrRollBack(snapshot);
		} finally {
			await removeUnprotectedKeys([...storedKeys, ...entries.map(([key]) => key)]);
		}
	}

	return {
		loadRecords,
		hasPendingMigration: () => currentSnapshot?.isMigrated === true,
		commitRecords,
	};
}
