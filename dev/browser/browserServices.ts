import AsyncStorage from '@react-native-async-storage/async-storage';
import uuid from 'react-native-uuid';
import * as z from 'zod';

import appConfig from '@/app.json';
import type { FakeAppLauncher } from '@/dev/appLauncher.fake';
import { createFakeBilling, storeAccountSchema } from '@/dev/billing.fake';
import { createBrowserAppLauncher } from '@/dev/browser/browserAppLauncher';
import { BrowserDateTimeDialog } from '@/dev/browser/BrowserDateTimeDialog';
import { browserFilePicker } from '@/dev/browser/browserFilePicker';
import { getBrowserLocale } from '@/dev/browser/browserLocale';
import { createBrowserSharing } from '@/dev/browser/browserSharing';
import { createPersistedValue } from '@/dev/browser/persistedValue';
import { createDevClock } from '@/dev/devClock';
import type { DevServices } from '@/dev/devControls';
import { createFakeFilePicker, type FakeFilePicker } from '@/dev/filePicker.fake';
import { createFakeHaptics } from '@/dev/haptics.fake';
import {
	createFakeNotifier,
	type FakeNotifier,
	notificationPermissionSchema,
} from '@/dev/notifier.fake';
import type { FakeSharing } from '@/dev/sharing.fake';
import { addStorageFaults } from '@/dev/storageFaults';
import { deviceLogger } from '@/services/device/logger';
import { computeDeviceSha256 } from '@/services/device/sha256';
import { entitlementCacheSchema } from '@/types/entitlement';

export interface BrowserServices extends DevServices {
	notifier: FakeNotifier;
	sharing: FakeSharing;
	filePicker: FakeFilePicker;
	appLauncher: FakeAppLauncher;
}

/** Keeps the device's storage and ids, which work in a browser, and replaces the rest. */
export function createBrowserServices(): BrowserServices {
	const offsetDays = createPersistedValue('offsetDays', z.int());
	const clock = createDevClock(offsetDays.readValue(), offsetDays.writeValue);
	const storeAccount = createPersistedValue('storeAccount', storeAccountSchema);
	const permission = createPersistedValue('notificationPermission', notificationPermissionSchema);
	const entitlementCache = createPersistedValue('entitlementCache', entitlementCacheSchema);

	return {
		...clock,
		storage: addStorageFaults(AsyncStorage),
		entitlementStorage: {
			readEntitlement: async () => entitlementCache.readValue(),
			writeEntitlement: async (cache) => entitlementCache.writeValue(cache),
		},
		billing: createFakeBilling({
			getNow: clock.getNow,
			initialAccount: storeAccount.readValue(),
			onAccountChange: storeAccount.writeValue,
		}),
		notifier: createFakeNotifier({
			getNow: clock.getNow,
			initialPermission: permission.readValue(),
			onPermissionChange: permission.writeValue,
		}),
		sharing: createBrowserSharing(),
		filePicker: createFakeFilePicker(browserFilePicker),
		appLauncher: createBrowserAppLauncher(),
		haptics: createFakeHaptics(),
		logger: deviceLogger,
		DateTimeDialog: BrowserDateTimeDialog,
		appVersion: appConfig.expo.version,
		...appConfig.expo.extra,
		getLocale: getBrowserLocale,
		computeSha256: computeDeviceSha256,
		createId: () => uuid.v4(),
	};
}
