import { chunk as splitIntoArrays } from 'es-toolkit/array';

import { getChunkKey } from '@/db/storageKeys';
import type { CollectionName } from '@/types/records';

/** Consecutive records of one collection, stored as one JSON array. */
export interface Chunk {
	key: string;
	collectionName: CollectionName;
	records: readonly unknown[];
}

/** Consecutive records. `key` is set when a stored chunk holds exactly these. */
interface Segment {
	key?: string;
	records: readonly unknown[];
}

/**
 * Android cannot read a value above about 2 MB. With every text at `MAX_LENGTH` and every character
 * escaped to six bytes of JSON, these counts keep a chunk under 1 MB.
 */
const MAX_RECORD_COUNTS: Record<CollectionName, number> = {
	clients: 50,
	invoices: 64,
	payments: 256,
	writeOffs: 256,
	promises: 256,
	events: 256,
	templates: 32,
};

/** Above the chunk count of an edit to one invoice, which is therefore serialized without yielding. */
export const CHUNK_BATCH_SIZE = 16;

/** Divides `records` into the stored chunks that are intact and the runs between them. */
function findSegments(records: readonly unknown[], storedChunks: readonly Chunk[]): Segment[] {
	const chunksByFirstRecord = new Map(storedChunks.map((chunk) => [chunk.records[0], chunk]));
	const segments: Segment[] = [];
	let runStartIndex = 0;
	let index = 0;
	while (index < records.length) {
		const chunk = chunksByFirstRecord.get(records[index]);
		if (!chunk || !hasChunkAtIndex(records, chunk, index)) {
			index += 1;
			continue;
		}
		if (runStartIndex < index) segments.push({ records: records.slice(runStartIndex, index) });
		segments.push(chunk);
		index += chunk.records.length;
		runStartIndex = index;
	}
	if (runStartIndex < index) segments.push({ records: records.slice(runStartIndex) });
	return segments;
}

function hasChunkAtIndex(records: readonly unknown[], chunk: Chunk, startIndex: number): boolean {
	return chunk.records.every((record, offset) => record === records[startIndex + offset]);
}

/** Joins neighbors that fit in one chunk, so that additions and deletions leave no tiny chunks. */
function mergeSegments(segments: readonly Segment[], maxRecordCount: number): Segment[] {
	const mergedSegments: Segment[] = [];
	for (const segment of segments) {
		const lastIndex = mergedSegments.length - 1;
		const previous = mergedSegments[lastIndex];
		if (previous && previous.records.length + segment.records.length <= maxRecordCount) {
			mergedSegments[lastIndex] = { records: [...previous.records, ...segment.records] };
		} else {
			mergedSegments.push(segment);
		}
	}
	return mergedSegments;
}

function splitSegment(segment: Segment, maxRecordCount: number): Segment[] {
	if (segment.records.length <= maxRecordCount) return [segment];
	return splitIntoArrays(segment.records, maxRecordCount).map((records) => ({ records }));
}

/**
 * Returns the chunks that hold `records` in `revision`. A stored chunk whose records are unchanged
 * by reference keeps its key; every other chunk gets a key of `revision`.
 */
export function planChunks(
	collectionName: CollectionName,
	records: readonly unknown[],
	storedChunks: readonly Chunk[],
	revision: number,
): Chunk[] {
	const maxRecordCount = MAX_RECORD_COUNTS[collectionName];
	const collectionChunks = storedChunks.filter((chunk) => chunk.collectionName === collectionName);
	return mergeSegments(findSegments(records, collectionChunks), maxRecordCount)
		.flatMap((segment) => splitSegment(segment, maxRecordCount))
		.map((segment, chunkIndex) => ({
			key: segment.key ?? getChunkKey(revision, collectionName, chunkIndex),
			collectionName,
			records: segment.records,
		}));
}
