import { sumBy } from 'es-toolkit/math';
import * as z from 'zod';

import { CHUNK_BATCH_SIZE } from '@/db/chunks';
import { type Manifest, manifestSchema } from '@/db/manifest';
import { throwReadError } from '@/db/repository';
import {
	EMPTY_REVISION,
	EMPTY_MARKER,
	getHighestRevision,
	getKeyRevision,
	getManifestKey,
	isRepositoryKey,
	listChunkKeys,
	REVISION_KEY,
} from '@/db/storageKeys';
import { FORMAT_VERSION } from '@/domain/records/migrations/migrations';
import { createUnreadableProblem } from '@/domain/records/recordProblems';
import type { UncheckedRecords } from '@/domain/recovery/recoverRecords';
import type { StoredValues } from '@/domain/recovery/storageDump';
import type { Logger } from '@/types/logger';
import { COLLECTION_NAMES, type CollectionName } from '@/types/records';
import type { KeyValueStorage } from '@/types/storage';
import { processInBatches, type ProgressHandler, getStepProgress } from '@/utils/batches';
import { getJsonFields, parseIntactField, parseIntactObjects, parseJson } from '@/utils/json';

const formatVersionSchema = z.int().min(1).max(FORMAT_VERSION);

/** Reads each key by itself, because one unreadable value makes `multiGet` reject for all. */
export async function readStoredValues(
	storage: KeyValueStorage,
	logger: Logger,
): Promise<StoredValues> {
	async function readEntry(key: string): Promise<[string, string | null]> {
		try {
			return [key, await storage.getItem(key)];
		} catch (error) {
			logger.logError('readStoredValue', error);
			return [key, null];
		}
	}

	const keys = await storage.getAllKeys().catch(throwReadError);
	return new Map(await Promise.all(keys.filter(isRepositoryKey).map(readEntry)));
}

/** Omits the keys of erased records, and those of a commit that never became live. */
function listCandidateKeys(storedValues: StoredValues): string[] {
	const revisionText = storedValues.get(REVISION_KEY);
	if (revisionText === EMPTY_MARKER) return [];

	const keys = [...storedValues.keys()];
	const liveRevision = Number(revisionText ?? EMPTY_REVISION);
	if (!storedValues.has(getManifestKey(liveRevision))) return keys;
	return keys.filter((key) => getKeyRevision(key) <= liveRevision);
}

/** Uses every stored chunk of the collection when the manifest is lost or names a missing one. */
function selectChunkKeys(
	collectionName: CollectionName,
	candidateKeys: readonly string[],
	listedChunks: Manifest['chunks'] | undefined,
): string[] {
	const storedKeys = new Set(listChunkKeys(candidateKeys, collectionName));
	const listedKeys = listedChunks?.map(({ key }) => key);
	const foundKeys = new Set(listedKeys?.filter((key) => storedKeys.has(key)));
	return foundKeys.size === listedKeys?.length ? listedKeys : [...storedKeys];
}

/** Collects every record of the live revision whose JSON is intact, whatever else is corrupt. */
export async function salvageRecords(
	storedValues: StoredValues,
	onProgress: ProgressHandler,
): Promise<UncheckedRecords> {
	const candidateKeys = listCandidateKeys(storedValues);
	const manifestText = storedValues.get(getManifestKey(getHighestRevision(candidateKeys))) ?? '';
	const manifest = getJsonFields(parseJson(manifestText));
	const chunks = manifestSchema.shape.chunks.safeParse(manifest.chunks).data;
	const salvage: UncheckedRecords = {
		records: { settings: parseIntactField(manifestText, 'settings') },
		formatVersion: formatVersionSchema.safeParse(manifest.formatVersion).data,
		problems: [],
	};

	for (const [index, name] of COLLECTION_NAMES.entries()) {
		const listedChunks = chunks?.filter(({ collectionName }) => collectionName === name);
		const chunkTexts = selectChunkKeys(name, candidateKeys, listedChunks).map(
			(key) => storedValues.get(key) ?? '',
		);
		const items: unknown[] = [];
		await processInBatches(
			chunkTexts,
			(text) => items.push(...parseIntactObjects(text)),
			getStepProgress(onProgress, index, COLLECTION_NAMES.length),
			CHUNK_BATCH_SIZE,
		);
		salvage.records[name] = items;

		// Without the manifest's counts, each corrupt chunk is taken to have lost one record.
		const lostCount = listedChunks
			? sumBy(listedChunks, ({ recordCount }) => recordCount) - items.length
			: chunkTexts.filter((text) => parseJson(text) === undefined).length;
		for (let count = 0; count < lostCount; count += 1) {
			salvage.problems.push(createUnreadableProblem(name));
		}
	}
	return salvage;
}
