const KEY_PREFIX = 'dueward:';
const DATA_KEY_PATTERN = /^dueward:(\d+):/;

/** Holds the number of the live revision. It is the only key that is ever overwritten. */
export const REVISION_KEY = `${KEY_PREFIX}revision`;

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

/** Returns the highest revision that wrote one of `keys`. */
export function getHighestRevision(keys: readonly string[]): number {
	let highestRevision = EMPTY_REVISION;
	for (const key of keys) {
		const match = DATA_KEY_PATTERN.exec(key);
		if (match) highestRevision = Math.max(highestRevision, Number(match[1]));
	}
	return highestRevision;
}
