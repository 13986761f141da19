/** Returns a function whose ids are `uniquePrefix` with an increasing number. */
export function createIdSequence(uniquePrefix: string): () => string {
	let idCount = 0;
	return () => {
		idCount += 1;
		return `${uniquePrefix}-${idCount}`;
	};
}
