const FX_HASH_MULTIPLIER = 0x9e3779b9;

function mixWord(hash: number, word: number): number {
	return Math.imul(((hash << 5) | (hash >>> 27)) ^ word, FX_HASH_MULTIPLIER);
}

/**
 * Returns the 32-bit FxHash of the UTF-8 bytes of `text`, as eight hexadecimal digits. It takes four
 * bytes a step, which matters without a JIT compiler. It is not a cryptographic hash.
 */
export function computeChecksum(text: string): string {
	const bytes = new TextEncoder().encode(text);
	const words = new Int32Array(Math.ceil(bytes.length / 4));
	new Uint8Array(words.buffer).set(bytes);

	const hash = words.reduce(mixWord, bytes.length);
	return (hash >>> 0).toString(16).padStart(8, '0');
}
