import type { KeyValueStorage } from '@/types/storage';

/** Android accepts a larger value on write and then cannot read it. */
const MAX_READABLE_BYTES = 2 * 1024 * 1024;
/** The size of the Android database, as set in the app config. */
const DEFAULT_CAPACITY_BYTES = 128 * 1024 * 1024;
/** The error text of AsyncStorage on Android. */
export const STORAGE_FULL_MESSAGE = 'database or disk is full (code 13 SQLITE_FULL)';

export interface StorageFault {
	/** The number of calls that succeed before the one that rejects. */
	callIndex: number;
	/** Selects the entries that a rejected write still applies. By default it applies none. */
	isEntryApplied?: (entryIndex: number) => boolean;
	/** The applied entries reach only the memory cache, as on iOS, so `restartProcess` drops them. */
	isCacheOnly?: boolean;
	/** Every later call also rejects until `restartProcess`, as if the app had been killed. */
	isFatal?: boolean;
}

export interface FakeStorage extends KeyValueStorage {
	/** Rejects the next `setItem` or `multiSet`, which applies nothing. */
	failNextWrite(): void;
	/** Rejects the next `getItem` or `multiGet`. */
	failNextRead(): void;
	/** Rejects the next read of `key`, which is then missing until `restartProcess`, as on iOS. */
	failFileRead(key: string): void;
	/** Adds a fault whose `callIndex` counts from the next call of any method. */
	scheduleFault(fault: StorageFault): void;
	/** Drops the memory cache and every pending fault. */
	restartProcess(): void;
	/** A write applies the entries that fit and rejects if one does not. */
	setCapacityBytes(byteCount: number): void;
	/** Returns what is on disk. */
	getEntries(): Record<string, string>;
	getStoredByteCount(): number;
	/** Returns the total written since creation. */
	getWrittenByteCount(): number;
	getCallCount(): number;
}

/** A null value removes the key. */
type Entry = readonly [key: string, value: string | null];

export function getUtf8ByteCount(text: string): number {
	return new TextEncoder().encode(text).length;
}

/** An in-memory AsyncStorage with the limits and faults of both platforms. */
export function createFakeStorage(initialEntries: Record<string, string> = {}): FakeStorage {
	const disk = new Map<string, { value: string; byteCount: number }>();
	const memoryCache = new Map<string, string | null>();
	const faultsByCallIndex = new Map<number, StorageFault>();
	const failingOperations = new Set<string>();
	const failingKeys = new Set<string>();
	let capacityBytes = DEFAULT_CAPACITY_BYTES;
	let storedByteCount = 0;
	let writtenByteCount = 0;
	let callCount = 0;
	let isKilled = false;

	/** Returns false when the entry exceeds the capacity. */
	function writeToDisk([key, value]: Entry): boolean {
		const byteCount = value === null ? 0 : getUtf8ByteCount(value);
		const addedByteCount = byteCount - (disk.get(key)?.byteCount ?? 0);
		if (addedByteCount > 0 && storedByteCount + addedByteCount > capacityBytes) return false;

		if (value === null) disk.delete(key);
		else disk.set(key, { value, byteCount });
		memoryCache.delete(key);
		storedByteCount += addedByteCount;
		writtenByteCount += byteCount;
		return true;
	}

	function applyFault(fault: StorageFault, entries: readonly Entry[]): void {
		isKilled = fault.isFatal ?? false;
		for (const entry of entries.filter((_, entryIndex) => fault.isEntryApplied?.(entryIndex))) {
			if (fault.isCacheOnly) memoryCache.set(...entry);
			else writeToDisk(entry);
		}
	}

	/** Counts a call, and rejects if it is to fail. */
	async function beginCall(
		operation: 'read' | 'list' | 'write' | 'remove',
		entries: readonly Entry[] = [],
	): Promise<void> {
		await Promise.resolve();
		const fault = faultsByCallIndex.get(callCount);
		callCount += 1;
		if (isKilled) throw new Error(`storage ${operation} after the process was killed`);
		if (fault) applyFault(fault, entries);
		if (fault || failingOperations.delete(operation)) {
			throw new Error(`simulated storage ${operation} failure`);
		}
	}

	function readValue(key: string): string | null {
		if (failingKeys.delete(key)) {
			memoryCache.set(key, null);
			throw new Error(`simulated read failure of key ${key}`);
		}
		if (memoryCache.has(key)) return memoryCache.get(key) ?? null;

		const storedEntry = disk.get(key);
		if (storedEntry && storedEntry.byteCount > MAX_READABLE_BYTES) {
			throw new Error(
				`key ${key} holds ${storedEntry.byteCount} bytes, above ${MAX_READABLE_BYTES}`,
			);
		}
		return storedEntry?.value ?? null;
	}

	async function writeEntries(
		operation: 'write' | 'remove',
		entries: readonly Entry[],
	): Promise<void> {
		await beginCall(operation, entries);
		const results = entries.map(writeToDisk);
		if (results.includes(false)) throw new Error(STORAGE_FULL_MESSAGE);
	}

	function removeKeys(keys: readonly string[]): Promise<void> {
		const entries = keys.map((key): Entry => [key, null]);
		return writeEntries('remove', entries);
	}

	Object.entries(initialEntries).forEach(writeToDisk);

	return {
		async getItem(key) {
			await beginCall('read');
			return readValue(key);
		},
		async multiGet(keys) {
			await beginCall('read');
			return keys.map((key) => [key, readValue(key)]);
		},
		async getAllKeys() {
			await beginCall('list');
			const keys = new Set([...disk.keys(), ...memoryCache.keys()]);
			return [...keys].filter((key) => memoryCache.get(key) !== null);
		},
		setItem: (key, value) => writeEntries('write', [[key, value]]),
		multiSet: (entries) => writeEntries('write', entries),
		multiRemove: removeKeys,
		clear: () => removeKeys([...disk.keys(), ...memoryCache.keys()]),
		failNextWrite() {
			failingOperations.add('write');
		},
		failNextRead() {
			failingOperations.add('read');
		},
		failFileRead(key) {
			failingKeys.add(key);
		},
		scheduleFault(fault) {
			faultsByCallIndex.set(callCount + fault.callIndex, fault);
		},
		restartProcess() {
			memoryCache.clear();
			faultsByCallIndex.clear();
			failingOperations.clear();
			failingKeys.clear();
			isKilled = false;
		},
		setCapacityBytes(byteCount) {
			capacityBytes = byteCount;
		},
		getEntries: () => Object.fromEntries([...disk].map(([key, { value }]) => [key, value])),
		getStoredByteCount: () => storedByteCount,
		getWrittenByteCount: () => writtenByteCount,
		getCallCount: () => callCount,
	};
}
