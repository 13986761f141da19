import { delay } from 'es-toolkit/promise';

/** Receives the completed fraction, from 0 to 1. Work resumes when the promise resolves. */
export type ProgressHandler = (fraction: number) => Promise<void>;

const DEFAULT_BATCH_SIZE = 250;
const TIME_SLICE_MS = 12;

/** Calls `processItem` for each item, and awaits `onProgress` between batches. */
export async function processInBatches<Item>(
	items: readonly Item[],
	processItem: (item: Item) => void,
	onProgress: ProgressHandler,
	batchSize = DEFAULT_BATCH_SIZE,
): Promise<void> {
	await mapBatches(
		items,
		(batch) => batch.forEach((item) => processItem(item)),
		onProgress,
		batchSize,
	);
}

/** Resolves to the result of `mapItem` for each item, and awaits `onProgress` between batches. */
export async function mapInBatches<Item, Result>(
	items: readonly Item[],
	mapItem: (item: Item) => Result,
	onProgress: ProgressHandler,
): Promise<Result[]> {
	const results: Result[] = [];
	await processInBatches(items, (item) => results.push(mapItem(item)), onProgress);
	return results;
}

/** Resolves to the result of `mapBatch` for each batch, and awaits `onProgress` between batches. */
export async function mapBatches<Item, Result>(
	items: readonly Item[],
	mapBatch: (batch: Item[]) => Result,
	onProgress: ProgressHandler,
	batchSize = DEFAULT_BATCH_SIZE,
): Promise<Result[]> {
	const results: Result[] = [];
	for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
		if (startIndex > 0) await onProgress(startIndex / items.length);
		results.push(mapBatch(items.slice(startIndex, startIndex + batchSize)));
	}
	return results;
}

/** Resolves in a later task, after pending renders and touches have been handled. */
export function yieldToEventLoop(): Promise<void> {
	return delay(0);
}

/**
 * Returns a handler that calls `showProgress` and yields once per TIME_SLICE_MS of work, so a short
 * task starts no timer and shows no progress.
 */
export function createProgressHandler(showProgress?: (fraction: number) => void): ProgressHandler {
	let sliceStartMs = performance.now();
	return async (fraction) => {
		if (performance.now() - sliceStartMs < TIME_SLICE_MS) return;

		showProgress?.(fraction);
		await yieldToEventLoop();
		sliceStartMs = performance.now();
	};
}

/** Returns the handler of one phase, which covers `startFraction` to `endFraction` of the task. */
export function scaleProgress(
	onProgress: ProgressHandler,
	startFraction: number,
	endFraction: number,
): ProgressHandler {
	return (fraction) => onProgress(startFraction + fraction * (endFraction - startFraction));
}

/** Returns the handler of one of `stepCount` equal phases. */
export function getStepProgress(
	onProgress: ProgressHandler,
	stepIndex: number,
	stepCount: number,
): ProgressHandler {
	return scaleProgress(onProgress, stepIndex / stepCount, (stepIndex + 1) / stepCount);
}
