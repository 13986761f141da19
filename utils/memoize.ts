interface Cache<Key, Value> {
	get(key: Key): Value | undefined;
	set(key: Key, value: Value): unknown;
}

function memoizeInCache<Key, Value>(
	cache: Cache<Key, Value>,
	computeValue: (key: Key) => Value,
): (key: Key) => Value {
	return (key) => {
		const cachedValue = cache.get(key);
		if (cachedValue !== undefined) return cachedValue;

		const value = computeValue(key);
		cache.set(key, value);
		return value;
	};
}

/** Caches every result for the life of the process. Use it only with a bounded set of keys. */
export function memoizeByValue<Key extends string | number, Value>(
	computeValue: (key: Key) => Value,
): (key: Key) => Value {
	return memoizeInCache(new Map<Key, Value>(), computeValue);
}

/** Caches a result for as long as its immutable `key` is reachable. */
export function memoizeByReference<Key extends object, Value>(
	computeValue: (key: Key) => Value,
): (key: Key) => Value {
	return memoizeInCache(new WeakMap<Key, Value>(), computeValue);
}
