import type { EntitlementStorage } from '@/services/services';
import type { EntitlementCache } from '@/types/entitlement';

export function createFakeEntitlementStorage(initialCache?: EntitlementCache): EntitlementStorage {
	let storedCache = initialCache;

	return {
		readEntitlement: async () => storedCache,
		async writeEntitlement(cache) {
			storedCache = cache;
		},
	};
}
