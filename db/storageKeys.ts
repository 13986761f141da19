const KEY_PREFIX = 'dueward:';
const DATA_KEY_PATTERN = /^dueward:(\d+):/;

/** Holds the live revision's number, or EMPTY_MARKER. It is the only key that is overwritten. */
export const REVISION_KEY = `${KEY_PREFIX}revision`;

/** Marks every data key as obsolete. One corrupt digit cannot turn a number into it. */
export const EMPTY_MARKER = 'empty';

/** The revision of an install without a completed commit. It has no manifest. */
export const EMPTY_REVISION = 0;

export function getManifestKey(revision: number): string {
	return `${KEY_PREFIX}${revision}:manifest`;
}

export function getChunkKey(revision: number, collectionName: string, chunkIndex: number): string {
	return `${KEY_PREFIX}${revision}:${collectionName}:${chunkIndex}`;
}

/** Returns true for the key of a manifest or a chunk. */
export function isDataKey(key: string): boolean {
	return DATA_KEY_PATTERN.test(key);
}

export function isRepositoryKey(key: string): boolean {
	return key === REVISION_KEY || isDataKey(key);
}

/** Returns the revision that wrote a data key, and EMPTY_REVISION for any other key. */
export function getKeyRevision(key: string): number {
	return Number(DATA_KEY_PATTERN.exec(key)?.[1] ?? EMPTY_REVISION);
}

/** Returns the highest revision that wrote one of `keys`. */
export function getHighestRevision(keys: readonly string[]): number {
	let highestRevision = EMPTY_REVISION;
	for (const key of keys) highestRevision = Math.max(highestRevision, getKeyRevision(key));
	return highestRevision;
}

/** Returns the revisions whose manifest is among `keys`, newest first. */
export function listManifestRevisions(keys: readonly string[]): number[] {
	return keys
		.filter((key) => key === getManifestKey(getKeyRevision(key)))
		.map(getKeyRevision)
		.sort((first, second) => second - first);
}

/** Returns the chunk keys of one collection, ordered by chunk index and then by revision. */
export function listChunkKeys(keys: readonly string[], collectionName: string): string[] {
	const getChunkIndex = (key: string): number => Number(key.split(':').at(-1));
	return keys
		.filter((key) => key === getChunkKey(getKeyRevision(key), collectionName, getChunkIndex(key)))
		.sort(
			(first, second) =>
				getChunkIndex(first) - getChunkIndex(second) ||
				getKeyRevision(first) - getKeyRevision(second),
		);
}
