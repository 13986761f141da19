import type { ProgressHandler } from '@/utils/batches';

/** Resolves to the SHA-256 digest of `bytes`, as 64 hexadecimal digits. */
export type ComputeSha256 = (bytes: Uint8Array<ArrayBuffer>) => Promise<string>;

const BATCH_WORD_COUNT = 65_536;

function mixWords(words: Int32Array, initialHash: number): number {
	// Without a JIT compiler, a global lookup or a multiplier outside int32 costs at every word.
	const { imul } = Math;
	const multiplier = 0x9e3779b9 | 0;
	return words.reduce(
		(hash, word) => imul(((hash << 5) | (hash >>> 27)) ^ word, multiplier),
		initialHash,
	);
}

function toWords(bytes: Uint8Array): Int32Array {
	const words = new Int32Array(Math.ceil(bytes.length / 4));
	new Uint8Array(words.buffer).set(bytes);
	return words;
}

function formatHash(hash: number): string {
	return (hash >>> 0).toString(16).padStart(8, '0');
}

/**
 * Returns the 32-bit FxHash of the UTF-8 bytes of `text`, as eight hexadecimal digits. It takes four
 * bytes a step, which matters without a JIT compiler. It is not a cryptographic hash.
 */
export function computeFxHash(text: string): string {
	const bytes = new TextEncoder().encode(text);
	return formatHash(mixWords(toWords(bytes), bytes.length));
}

/** As `computeFxHash`, for the UTF-8 bytes of a text of many megabytes. */
export async function computeFxHashInBatches(
	bytes: Uint8Array,
	onProgress: ProgressHandler,
): Promise<string> {
	const words = toWords(bytes);
	let hash = bytes.length;
	for (let startIndex = 0; startIndex < words.length; startIndex += BATCH_WORD_COUNT) {
		await onProgress(startIndex / words.length);
		hash = mixWords(words.subarray(startIndex, startIndex + BATCH_WORD_COUNT), hash);
	}
	return formatHash(hash);
}
