import { readSnapshot } from '@/db/readSnapshot';
import { type Repository, SaveError } from '@/db/repository';
import { EMPTY_SNAPSHOT, getSnapshotKeys, planCommit, type Snapshot } from '@/db/snapshot';
import {
	EMPTY_MARKER,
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

	function forgetSnapshot(): void {
		currentSnapshot = undefined;
		protectedKeys = undefined;
	}

	/** Never rejects: the next load or commit removes what is left. */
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
		const revisionText = snapshot === EMPTY_SNAPSHOT ? EMPTY_MARKER : String(snapshot.revision);
		await storage.setItem(REVISION_KEY, revisionText);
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

	async function loadRecords(
		onProgress = createProgressHandler(),
	): Promise<RecordCollections | undefined> {
		try {
			currentSnapshot = await readSnapshot(storage, onProgress);
		} catch (error) {
			forgetSnapshot();
			throw error;
		}
		protectSnapshot(currentSnapshot);
		await storage
			.getAllKeys()
			.then(removeUnprotectedKeys, (error: unknown) => logger.logError('listStoredKeys', error));
		return currentSnapshot.records;
	}

	/** Returns the number of the new revision. */
	function beginRevision(storedKeys: readonly string[]): number {
		// Without a successful load, any stored key may belong to the live revision.
		protectedKeys ??= storedKeys;
		return getHighestRevision([...storedKeys, ...protectedKeys]) + 1;
	}

	async function commitRecords(
		records: RecordCollections,
		onProgress = createProgressHandler(),
	): Promise<void> {
		const storedKeys = await storage.getAllKeys().catch(throwSaveError);
		const revision = beginRevision(storedKeys);
		const { snapshot, entries } = await planCommit(
			currentSnapshot ?? EMPTY_SNAPSHOT,
			records,
			revision,
			onProgress,
		);

		// The keys of an interrupted commit may occupy the space that this one needs.
		await removeUnprotectedKeys(storedKeys);

		// Incomplete data without a revision key means corruption, so the first commit writes that first.
		if (currentSnapshot === EMPTY_SNAPSHOT || !storedKeys.some(isRepositoryKey)) {
			await storage.setItem(REVISION_KEY, EMPTY_MARKER).catch(throwSaveError);
		}

		try {
			await storage.multiSet(entries).catch(throwSaveError);
			await activateSnapshotOrRollBack(snapshot);
		} finally {
			await removeUnprotectedKeys([...storedKeys, ...entries.map(([key]) => key)]);
		}
	}

	async function eraseKeys(
		storedKeys: readonly string[],
		emptyRecords: RecordCollections,
	): Promise<void> {
		const revision = beginRevision(storedKeys);
		// Until the old keys are removed, this empty revision keeps theirs from being the newest complete one.
		const { entries } = await planCommit(
			EMPTY_SNAPSHOT,
			emptyRecords,
			revision,
			createProgressHandler(),
		);
		try {
			await storage.multiSet(entries);
			await activateSnapshotOrRollBack(EMPTY_SNAPSHOT);
			await removeUnprotectedKeys(storedKeys);
		} catch (error) {
			logger.logError('markErased', error);
			// Full storage still accepts a removal. If it fails halfway, the next commit writes everything.
			forgetSnapshot();
			await storage
				.multiRemove([REVISION_KEY, ...storedKeys.filter(isDataKey)])
				.catch(throwSaveError);
		}
	}

	/**
	 * When its key list is unreadable, iOS rejects every call but `clear`. That is no general erase:
	 * in a storage that has opened, it ends the exclusion from iCloud until the next launch.
	 */
	async function clearUnreadableStorage(listError: unknown): Promise<void> {
		logger.logError('listStoredKeys', listError);
		forgetSnapshot();
		await storage.clear().catch(throwSaveError);
	}

	function eraseRecords(emptyRecords: RecordCollections): Promise<void> {
		return storage
			.getAllKeys()
			.then((storedKeys) => eraseKeys(storedKeys, emptyRecords), clearUnreadableStorage);
	}

	return {
		loadRecords,
		hasPendingMigration: () => currentSnapshot?.isMigrated === true,
		commitRecords,
		eraseRecords,
	};
}
