import { STORAGE_FULL_MESSAGE } from '@/dev/storage.fake';
import type { KeyValueStorage } from '@/types/storage';

export interface FaultableStorage extends KeyValueStorage {
	failNextRead: () => void;
	failNextWrite: () => void;
}

/** Gives a browser's full storage the error that a phone reports. */
function translateQuotaError(error: unknown): never {
	const isStorageFull = String(error).includes('QuotaExceededError');
	throw isStorageFull ? new Error(STORAGE_FULL_MESSAGE, { cause: error }) : error;
}

/** Wraps persistent storage so that one read or write can be made to reject. */
export function addStorageFaults(storage: KeyValueStorage): FaultableStorage {
	const pendingFaults = new Set<'read' | 'write'>();

	function runOperation<Result>(
		operation: 'read' | 'write',
		callStorage: () => Promise<Result>,
	): Promise<Result> {
		if (!pendingFaults.delete(operation)) return callStorage().catch(translateQuotaError);
		return Promise.reject(new Error(`simulated storage ${operation} failure`));
	}

	return {
		getItem: (key) => runOperation('read', () => storage.getItem(key)),
		multiGet: (keys) => runOperation('read', () => storage.multiGet(keys)),
		setItem: (key, value) => runOperation('write', () => storage.setItem(key, value)),
		multiSet: (entries) => runOperation('write', () => storage.multiSet(entries)),
		getAllKeys: () => storage.getAllKeys(),
		multiRemove: (keys) => storage.multiRemove(keys),
		clear: () => storage.clear(),
		failNextRead: () => void pendingFaults.add('read'),
		failNextWrite: () => void pendingFaults.add('write'),
	};
}
