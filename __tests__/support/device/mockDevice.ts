import { createHash } from 'node:crypto';

import { Linking, Share } from 'react-native';

import type { Locale } from 'expo-localization';

import { createExternalAppsMock } from '@/__tests__/support/device/externalAppsMock';
import { writeHtmlAsPdf, resetFiles } from '@/__tests__/support/device/filesMock';
import { createNotificationsMock } from '@/__tests__/support/device/notificationsMock';
import { createStoreMock } from '@/__tests__/support/device/storeMock';
import { createFakeLogger } from '@/dev/logger.fake';
import { createFakeStorage } from '@/dev/storage.fake';
import { DEFAULT_TODAY } from '@/dev/testDefaults';
import { createDeviceServices } from '@/services/device/deviceServices';
import { toLocalInstant } from '@/utils/calendar';

// `createMockDevice` fills these modules with new state for each test.
jest.mock('@react-native-async-storage/async-storage', () => ({ __esModule: true }));
jest.mock('expo', () => ({ ...jest.requireActual<object>('expo'), __esModule: true }));
jest.mock('expo-clipboard', () => ({ __esModule: true }));
jest.mock('expo-crypto', () => ({
	__esModule: true,
	CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
}));
jest.mock('expo-localization', () => ({ __esModule: true }));
jest.mock('expo-notifications', () => ({ __esModule: true }));
jest.mock('expo-print', () => ({ __esModule: true }));
jest.mock('expo-secure-store', () => ({
	__esModule: true,
	AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
}));
jest.mock('expo-sharing', () => ({ __esModule: true }));
jest.mock('expo-sms', () => ({ __esModule: true }));

export type MockDevice = ReturnType<typeof createMockDevice>;

interface MockDeviceOptions {
	locale?: Partial<Locale>;
	/** False in Expo Go. */
	isBillingLinked?: boolean;
}

const DEFAULT_LOCALE = {
	languageTag: 'en-US',
	regionCode: 'US',
	decimalSeparator: '.',
	currencyCode: 'USD',
};

function createSecureStoreMock() {
	const items = new Map<string, string>();
	return {
		getItemAsync: jest.fn(async (key: string) => items.get(key) ?? null),
		setItemAsync: jest.fn(async (key: string, value: string) => items.set(key, value)),
	};
}

function setExports(packageName: string, packageExports: object): void {
	Object.assign(jest.requireMock<object>(packageName), packageExports);
}

/** Mocks the native side of a phone with a fresh install, and sets the clock to the default date. */
export function createMockDevice({ locale, isBillingLinked = true }: MockDeviceOptions = {}) {
	const store = createStoreMock();
	const notifications = createNotificationsMock();
	const apps = createExternalAppsMock();
	const secureStore = createSecureStoreMock();
	const copiedTexts: string[] = [];
	const printToFile = jest.fn(writeHtmlAsPdf);
	const logger = createFakeLogger();

	jest.useFakeTimers({ now: toLocalInstant(DEFAULT_TODAY) });
	jest.spyOn(Linking, 'openURL').mockImplementation(apps.openUrl);
	jest.spyOn(Share, 'share').mockImplementation(apps.shareText);
	resetFiles();
	setExports('@react-native-async-storage/async-storage', { default: createFakeStorage() });
	setExports('expo', {
		requireOptionalNativeModule: (name: string) =>
			isBillingLinked && name === 'StoreBilling' ? store.nativeModule : null,
	});
	setExports('expo-clipboard', { setStringAsync: async (text: string) => copiedTexts.push(text) });
	setExports('expo-crypto', {
		digest: async (algorithm: string, bytes: Uint8Array) =>
			Uint8Array.from(createHash(algorithm).update(bytes).digest()).buffer,
	});
	setExports('expo-localization', { getLocales: () => [{ ...DEFAULT_LOCALE, ...locale }] });
	setExports('expo-notifications', notifications.packageExports);
	setExports('expo-print', { printToFileAsync: printToFile });
	setExports('expo-secure-store', secureStore);
	setExports('expo-sharing', { shareAsync: apps.shareFile });
	setExports('expo-sms', { isAvailableAsync: apps.isSmsAvailable, sendSMSAsync: apps.sendSms });

	return {
		store,
		notifications,
		apps,
		secureStore,
		printToFile,
		copiedTexts,
		logger,
		/** Creates the production services, as each launch does. */
		createServices: () => createDeviceServices(logger),
	};
}
