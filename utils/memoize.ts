/** Caches a result for as long as its immutable `key` is reachable. */
export function memoizeByReference<Key extends object, Value>(
	computeValue: (key: Key) => Value,
): (key: Key) => Value {
	// es-toolkit's `memoize` does not accept a WeakMap as its cache.
	const cache = new WeakMap<Key, Value>();
	return (key) => {
		const cachedValue = cache.get(key);
		if (cachedValue !== undefined) return cachedValue;

		const value = computeValue(key);
		cache.set(key, value);
		return value;
	};
}
