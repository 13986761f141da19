const FLETCHER_MODULUS = 65_535;

/** Returns the Fletcher-32 checksum of the UTF-8 bytes of `text`, as eight hexadecimal digits. */
export function computeChecksum(text: string): string {
	const bytes = new TextEncoder().encode(text);
	const words = new Uint16Array(Math.ceil(bytes.length / 2));
	new Uint8Array(words.buffer).set(bytes);

	let lowSum = 0;
	let highSum = 0;
	// An indexed loop is several times faster than an iterator without a JIT compiler.
	for (let index = 0, wordCount = words.length; index < wordCount; index += 1) {
		lowSum = (lowSum + (words[index] ?? 0)) % FLETCHER_MODULUS;
		highSum = (highSum + lowSum) % FLETCHER_MODULUS;
	}
	return (highSum * 0x10000 + lowSum).toString(16).padStart(8, '0');
}
