import { createEmptyRecords } from '@/domain/records/emptyRecords';
import { migrateRecords } from '@/domain/records/migrations/migrations';
import {
	type CollectionName,
	type RecordCollections,
	recordCollectionsSchema,
	type Settings,
} from '@/types/records';
import type { ProgressHandler } from '@/utils/batches';

export type RecordInput = Partial<Record<CollectionName, object[]>> & {
	settings?: Partial<Settings>;
};

/** Starts no timer, so that records also load while a browser test has paused the clock. */
export const ignoreProgress: ProgressHandler = () => Promise.resolve();

const TIMESTAMP_KEYS = new Set(['at', 'createdAt', 'updatedAt']);

/** A `JSON.stringify` replacer that omits null fields and converts timestamps to UTC. */
function normalizeField(key: string, value: unknown): unknown {
	if (TIMESTAMP_KEYS.has(key) && typeof value === 'string') return new Date(value).toISOString();
	return value ?? undefined;
}

/** Absent collections are empty. Absent settings keep their values. Rejects for an invalid record. */
export async function parseRecordInput(
	input: RecordInput,
	currentSettings: Settings,
): Promise<RecordCollections> {
	const records = {
		...createEmptyRecords(currentSettings.lastCurrency),
		...input,
		settings: { ...currentSettings, ...input.settings },
	};
	const normalizedRecords: unknown = JSON.parse(JSON.stringify(records, normalizeField));
	// Records with only the specification's fields are a subset of format 1.
	return (
		recordCollectionsSchema.safeParse(normalizedRecords).data ??
		recordCollectionsSchema.parse(
			await migrateRecords(normalizedRecords, 1, { onProgress: ignoreProgress }),
		)
	);
}
