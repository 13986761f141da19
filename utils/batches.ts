import { delay } from 'es-toolkit/promise';

/** Receives the completed fraction, from 0 to 1. Work resumes when the promise resolves. */
export type ProgressHandler = (fraction: number) => Promise<void>;

const BATCH_SIZE = 500;

/** Calls `processItem` for each item, and awaits `onProgress` between batches. */
export async function processInBatches<Item>(
	items: readonly Item[],
	processItem: (item: Item) => void,
	onProgress: ProgressHandler,
): Promise<void> {
	for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
		if (startIndex > 0) await onProgress(startIndex / items.length);
		for (const item of items.slice(startIndex, startIndex + BATCH_SIZE)) processItem(item);
	}
}

/** Resolves in a later task, after pending renders and touches have been handled. */
export function yieldToEventLoop(): Promise<void> {
	return delay(0);
}
