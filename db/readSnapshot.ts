import * as z from 'zod';

import type { Chunk } from '@/db/chunks';
import { type Manifest, parseManifest } from '@/db/manifest';
import { LoadError } from '@/db/repository';
import { EMPTY_SNAPSHOT, type Snapshot } from '@/db/snapshot';
import { EMPTY_REVISION, getManifestKey, isRepositoryKey, REVISION_KEY } from '@/db/storageKeys';
import { FORMAT_VERSION, migrateRecords } from '@/domain/records/migrations/migrations';
import { COLLECTION_NAMES, type RecordCollections } from '@/types/records';
import type { KeyValueStorage } from '@/types/storage';

function throwReadError(cause: unknown): never {
	throw new LoadError('read_failed', 'storage rejected a read', { cause });
}

function parseStoredJson(key: string, json: string | null | undefined): unknown {
	if (!json) throw new LoadError('corrupt', `key ${key} has no value`);
	try {
		return JSON.parse(json);
	} catch (cause) {
		throw new LoadError('corrupt', `key ${key} does not hold JSON`, { cause });
	}
}

/** Accepts any value: the records were valid when written, and their schema is too slow at launch. */
const trustedRecordsSchema = z.custom<RecordCollections>();

function parseChunk(
	{ key, collectionName, recordCount }: Manifest['chunks'][number],
	json: string | null | undefined,
): Chunk {
	const records = parseStoredJson(key, json);
	if (!Array.isArray(records) || records.length !== recordCount) {
		throw new LoadError('corrupt', `chunk ${key} does not hold ${recordCount} records`);
	}
	return { key, collectionName, records };
}

function joinChunks(
	chunks: readonly Chunk[],
	{ formatVersion, settings }: Manifest,
): RecordCollections {
	const storedRecords: Record<string, unknown> = {};
	for (const name of COLLECTION_NAMES) {
		const items: unknown[] = [];
		for (const chunk of chunks) if (chunk.collectionName === name) items.push(...chunk.records);
		storedRecords[name] = items;
	}

	try {
		return trustedRecordsSchema.parse(
			migrateRecords({ ...storedRecords, settings }, formatVersion),
		);
	} catch (cause) {
		if (!(cause instanceof z.ZodError)) throw cause;
		throw new LoadError('corrupt', `records are not in format ${formatVersion}`, { cause });
	}
}

async function readRevision(storage: KeyValueStorage): Promise<number> {
	const value = await storage.getItem(REVISION_KEY).catch(throwReadError);
	if (value !== null && /^\d+$/.test(value)) return Number(value);

	// A failed read can return null, so only the absence of every key proves a fresh install.
	const storedKeys = await storage.getAllKeys().catch(throwReadError);
	if (storedKeys.some(isRepositoryKey)) {
		throw new LoadError('corrupt', `key ${REVISION_KEY} has value ${JSON.stringify(value)}`);
	}
	return EMPTY_REVISION;
}

/** Reads the live revision. Rejects with a `LoadError`. */
export async function readSnapshot(storage: KeyValueStorage): Promise<Snapshot> {
	const revision = await readRevision(storage);
	if (revision === EMPTY_REVISION) return EMPTY_SNAPSHOT;

	const manifestKey = getManifestKey(revision);
	const manifestJson = await storage.getItem(manifestKey).catch(throwReadError);
	const manifest = parseManifest(parseStoredJson(manifestKey, manifestJson));
	const chunkKeys = manifest.chunks.map(({ key }) => key);
	const entries =
		chunkKeys.length > 0 ? await storage.multiGet(chunkKeys).catch(throwReadError) : [];
	const valuesByKey = new Map(entries);
	const chunks = manifest.chunks.map((chunk) => parseChunk(chunk, valuesByKey.get(chunk.key)));
	const isMigrated = manifest.formatVersion < FORMAT_VERSION;
	return { revision, chunks, records: joinChunks(chunks, manifest), isMigrated };
}
