import * as SecureStore from 'expo-secure-store';

import type { EntitlementStorage } from '@/services/services';
import { entitlementCacheSchema, type EntitlementCache } from '@/types/entitlement';
import type { Logger } from '@/types/logger';

const CACHE_KEY = 'dueward.entitlement';

/** The cache belongs to this device's store account, so a backup must not carry it to another. */
const KEYCHAIN_OPTIONS: SecureStore.SecureStoreOptions = {
	keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

async function readEntitlement(logger: Logger): Promise<EntitlementCache | undefined> {
	try {
		const json = await SecureStore.getItemAsync(CACHE_KEY, KEYCHAIN_OPTIONS);
		return json === null ? undefined : entitlementCacheSchema.parse(JSON.parse(json));
	} catch (error) {
		logger.logError('readEntitlement', error);
		return undefined;
	}
}

async function writeEntitlement(cache: EntitlementCache): Promise<void> {
	await SecureStore.setItemAsync(CACHE_KEY, JSON.stringify(cache), KEYCHAIN_OPTIONS);
}

export function createDeviceEntitlementStorage(logger: Logger): EntitlementStorage {
	return { readEntitlement: () => readEntitlement(logger), writeEntitlement };
}
