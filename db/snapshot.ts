import { type Chunk, CHUNK_BATCH_SIZE, planChunks } from '@/db/chunks';
import type { Manifest } from '@/db/manifest';
import { EMPTY_REVISION, getManifestKey } from '@/db/storageKeys';
import { FORMAT_VERSION } from '@/domain/records/migrations/migrations';
import { COLLECTION_NAMES, type RecordCollections } from '@/types/records';
import { processInBatches, type ProgressHandler } from '@/utils/batches';

/** The contents of one revision. */
export interface Snapshot {
	revision: number;
	chunks: readonly Chunk[];
	/** Absent only in `EMPTY_SNAPSHOT`. */
	records?: RecordCollections;
	/** True when `chunks` are in an older format than `records`. */
	isMigrated?: boolean;
}

interface CommitPlan {
	snapshot: Snapshot;
	/** The keys and values of the changed chunks and of the manifest. */
	entries: [string, string][];
}

export const EMPTY_SNAPSHOT: Snapshot = { revision: EMPTY_REVISION, chunks: [] };

export function getSnapshotKeys({ revision, chunks }: Snapshot): string[] {
	if (revision === EMPTY_REVISION) return [];
	return [getManifestKey(revision), ...chunks.map(({ key }) => key)];
}

export async function planCommit(
	storedSnapshot: Snapshot,
	records: RecordCollections,
	revision: number,
	onProgress: ProgressHandler,
): Promise<CommitPlan> {
	const chunks = COLLECTION_NAMES.flatMap((collectionName) =>
		planChunks(collectionName, records[collectionName], storedSnapshot.chunks, revision),
	);
	const manifest: Manifest = {
		formatVersion: FORMAT_VERSION,
		settings: records.settings,
		chunks: chunks.map((chunk) => ({
			key: chunk.key,
			collectionName: chunk.collectionName,
			recordCount: chunk.records.length,
		})),
	};

	const storedKeys = new Set(getSnapshotKeys(storedSnapshot));
	const entries: CommitPlan['entries'] = [];
	await processInBatches(
		chunks.filter(({ key }) => !storedKeys.has(key)),
		(chunk) => entries.push([chunk.key, JSON.stringify(chunk.records)]),
		onProgress,
		CHUNK_BATCH_SIZE,
	);
	entries.push([getManifestKey(revision), JSON.stringify(manifest)]);
	return { snapshot: { revision, chunks, records }, entries };
}
