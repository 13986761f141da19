import * as z from 'zod';

import type { Chunk } from '@/db/chunks';
import { type Manifest, parseManifest } from '@/db/manifest';
import { LoadError, throwReadError } from '@/db/repository';
import { EMPTY_SNAPSHOT, type Snapshot } from '@/db/snapshot';
import {
	EMPTY_REVISION,
	EMPTY_MARKER,
	getManifestKey,
	isDataKey,
	listManifestRevisions,
	REVISION_KEY,
} from '@/db/storageKeys';
import { FORMAT_VERSION, migrateRecords } from '@/domain/records/migrations/migrations';
import { InvalidRecordsError } from '@/domain/records/recordProblems';
import { COLLECTION_NAMES, type RecordCollections, settingsRecordSchema } from '@/types/records';
import type { KeyValueStorage } from '@/types/storage';
import type { ProgressHandler } from '@/utils/batches';
import { getJsonFields } from '@/utils/json';

function parseStoredJson(key: string, json: string | null | undefined): unknown {
	if (!json) throw new LoadError('corrupt', `key ${key} has no value`);
	try {
		return JSON.parse(json);
	} catch (cause) {
		throw new LoadError('corrupt', `key ${key} does not hold JSON`, { cause });
	}
}

/**
 * The records were valid when written, and their schemas are too slow at launch. The settings are
 * checked, because the theme reads them outside the error boundary.
 */
const storedRecordsSchema = z.custom<RecordCollections>((records) =>
	z.validate(settingsRecordSchema, getJsonFields(records).settings),
);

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

async function joinChunks(
	chunks: readonly Chunk[],
	{ formatVersion, settings }: Manifest,
	onProgress: ProgressHandler,
): Promise<RecordCollections> {
	const storedRecords: Record<string, unknown> = {};
	for (const name of COLLECTION_NAMES) {
		const items: unknown[] = [];
		for (const chunk of chunks) if (chunk.collectionName === name) items.push(...chunk.records);
		storedRecords[name] = items;
	}

	try {
		return storedRecordsSchema.parse(
			await migrateRecords({ ...storedRecords, settings }, formatVersion, { onProgress }),
		);
	} catch (cause) {
		if (!(cause instanceof z.ZodError || cause instanceof InvalidRecordsError)) throw cause;
		throw new LoadError('corrupt', `records are not in format ${formatVersion}`, { cause });
	}
}

async function readManifest(storage: KeyValueStorage, revision: number): Promise<Manifest> {
	const key = getManifestKey(revision);
	return parseManifest(parseStoredJson(key, await storage.getItem(key).catch(throwReadError)));
}

/** Skips a revision that lacks a chunk, which is what an interrupted commit leaves. */
async function findCompleteRevision(
	storage: KeyValueStorage,
	storedKeys: readonly string[],
): Promise<number | undefined> {
	const keySet = new Set(storedKeys);
	for (const revision of listManifestRevisions(storedKeys)) {
		const { chunks } = await readManifest(storage, revision);
		if (chunks.every(({ key }) => keySet.has(key))) return revision;
	}
	return undefined;
}

async function findLiveRevision(storage: KeyValueStorage): Promise<number> {
	const value = await storage.getItem(REVISION_KEY).catch(throwReadError);
	if (value === EMPTY_MARKER) return EMPTY_REVISION;
	if (value !== null && /^[1-9]\d*$/.test(value)) return Number(value);

	const storedKeys = await storage.getAllKeys().catch(throwReadError);
	const completeRevision = await findCompleteRevision(storage, storedKeys);
	if (completeRevision !== undefined) return completeRevision;

	// Format 1 wrote EMPTY_REVISION before a first commit, which may have been interrupted.
	if (value === String(EMPTY_REVISION) || !storedKeys.some(isDataKey)) return EMPTY_REVISION;
	throw new LoadError('corrupt', `key ${REVISION_KEY} has value ${JSON.stringify(value)}`);
}

/** Reads the live revision. `onProgress` covers its migration. Rejects with a `LoadError`. */
export async function readSnapshot(
	storage: KeyValueStorage,
	onProgress: ProgressHandler,
): Promise<Snapshot> {
	const revision = await findLiveRevision(storage);
	if (revision === EMPTY_REVISION) return EMPTY_SNAPSHOT;

	const manifest = await readManifest(storage, revision);
	const chunkKeys = manifest.chunks.map(({ key }) => key);
	const entries =
		chunkKeys.length > 0 ? await storage.multiGet(chunkKeys).catch(throwReadError) : [];
	const valuesByKey = new Map(entries);
	const chunks = manifest.chunks.map((chunk) => parseChunk(chunk, valuesByKey.get(chunk.key)));
	const records = await joinChunks(chunks, manifest, onProgress);
	return { revision, chunks, records, isMigrated: manifest.formatVersion < FORMAT_VERSION };
}
