import type { Chunk } from '@/db/chunks';
import { type CollectionName, type Manifest, parseManifest } from '@/db/manifest';
import { LoadError } from '@/db/repository';
import { EMPTY_SNAPSHOT, type Snapshot } from '@/db/snapshot';
import { EMPTY_REVISION, getManifestKey, isRepositoryKey, REVISION_KEY } from '@/db/storageKeys';
import type { RecordCollections } from '@/types/records';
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

/** Checks the count only: the records were valid when written, and a schema is too slow at launch. */
function hasRecordCount<Item>(value: unknown, recordCount: number): value is Item[] {
	return Array.isArray(value) && value.length === recordCount;
}

function parseSnapshot(
	revision: number,
	manifest: Manifest,
	valuesByKey: ReadonlyMap<string, string | null>,
): Snapshot {
	const chunks: Chunk[] = [];

	function parseCollection<Item>(name: CollectionName): Item[] {
		const items: Item[] = [];
		for (const { key, collectionName, recordCount } of manifest.chunks) {
			if (collectionName !== name) continue;

			const chunkRecords = parseStoredJson(key, valuesByKey.get(key));
			if (!hasRecordCount<Item>(chunkRecords, recordCount)) {
				throw new LoadError('corrupt', `chunk ${key} does not hold ${recordCount} records`);
			}
			chunks.push({ key, collectionName, records: chunkRecords });
			items.push(...chunkRecords);
		}
		return items;
	}

	const records: RecordCollections = {
		clients: parseCollection('clients'),
		invoices: parseCollection('invoices'),
		payments: parseCollection('payments'),
		promises: parseCollection('promises'),
		events: parseCollection('events'),
		templates: parseCollection('templates'),
		settings: manifest.settings,
	};
	return { revision, chunks, records };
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
	return parseSnapshot(revision, manifest, new Map(entries));
}
