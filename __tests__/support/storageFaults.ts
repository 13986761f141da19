import { range } from 'es-toolkit/math';

import type { StorageFault } from '@/dev/storage.fake';

/**
 * A commit lists the keys, removes obsolete keys, initializes the revision key, writes the chunks,
 * switches the revision key and removes the keys of the previous revision.
 */
export const MAX_COMMIT_CALL_COUNT = 6;

const FAULT_MODES: Record<string, Omit<StorageFault, 'callIndex'>> = {
	killed: { isFatal: true },
	rejected: {},
	'rejected but cached': { isCacheOnly: true },
};

const ENTRY_SUBSETS: Record<string, (entryIndex: number) => boolean> = {
	no: () => false,
	all: () => true,
	even: (entryIndex) => entryIndex % 2 === 0,
	odd: (entryIndex) => entryIndex % 2 === 1,
};

function listFaultsAtCall(callIndex: number): (StorageFault & { description: string })[] {
	return Object.entries(FAULT_MODES).flatMap(([modeName, mode]) =>
		Object.entries(ENTRY_SUBSETS).map(([subsetName, isEntryApplied]) => ({
			...mode,
			callIndex,
			isEntryApplied,
			description: `call ${callIndex} ${modeName} with ${subsetName} entries applied`,
		})),
	);
}

/** Every mode of failure at every storage call of one commit. */
export const COMMIT_FAULTS = range(MAX_COMMIT_CALL_COUNT).flatMap(listFaultsAtCall);
