import { requireOptionalNativeModule } from 'expo';
import { notificationAsync } from 'expo-haptics';
import { openSettings, openURL } from 'expo-linking';
import * as SecureStore from 'expo-secure-store';

import { buildStoreError, createStoreMock } from '@/__tests__/services/device/storeBillingMock';
import { createFakeLogger } from '@/dev/logger.fake';
import { createDeviceServices } from '@/services/device/deviceServices';
import { createAppStore } from '@/store/appStore';

const mockSecureItems = new Map<string, string>();
let mockLocale: {
	languageTag: string;
	decimalSeparator: string | null;
	currencyCode: string | null;
};

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('expo-clipboard', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));
jest.mock('expo-file-system', () => ({}));
jest.mock('expo-haptics', () => ({
	NotificationFeedbackType: { Success: 'success', Error: 'error' },
	notificationAsync: jest.fn().mockResolvedValue(undefined),
}));
jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: () => [mockLocale] }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-print', () => ({}));
jest.mock('expo-secure-store', () => ({
	AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
	getItemAsync: jest.fn(async (key: string) => mockSecureItems.get(key) ?? null),
	setItemAsync: jest.fn(async (key: string, value: string) => mockSecureItems.set(key, value)),
}));
jest.mock('expo-sharing', () => ({}));

const PRO_CACHE = {
	isPro: true,
	productId: 'dueward.pro.annual',
	checkedAt: '2027-01-01T09:00:00.000Z',
};

describe('createDeviceServices', () => {
	const services = createDeviceServices(createFakeLogger());

	beforeEach(() => {
		jest.clearAllMocks();
		mockSecureItems.clear();
		mockLocale = { languageTag: 'en-US', decimalSeparator: null, currencyCode: null };
	});

	describe('entitlementStorage', () => {
		const { entitlementStorage } = services;

		it('should read the cache that it wrote', async () => {
			await entitlementStorage.writeEntitlement(PRO_CACHE);

			expect(await entitlementStorage.readEntitlement()).toEqual(PRO_CACHE);
		});

		it('should restrict the cache to this device', async () => {
			await entitlementStorage.writeEntitlement(PRO_CACHE);

			expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
				'dueward.entitlement',
				expect.any(String),
				{
					keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
				},
			);
		});

		it('should return undefined on a fresh install', async () => {
			expect(await entitlementStorage.readEntitlement()).toBeUndefined();
		});

		it.each(['{"isPro":', '{"isPro":"yes"}'])(
			'should ignore the invalid cache %s',
			async (json) => {
				mockSecureItems.set('dueward.entitlement', json);

				expect(await entitlementStorage.readEntitlement()).toBeUndefined();
			},
		);

		it('should return undefined when decryption fails', async () => {
			jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('decryption failed'));

			expect(await entitlementStorage.readEntitlement()).toBeUndefined();
		});
	});

	describe('entitlement refresh', () => {
		const store = createStoreMock([]);

		async function refreshEntitlement(): Promise<void> {
			const { actions } = createAppStore({ ...services, DateTimeDialog: () => null });
			await actions.refreshEntitlement();
		}

		beforeEach(async () => {
			jest.mocked(requireOptionalNativeModule).mockReturnValue(store);
			await services.entitlementStorage.writeEntitlement(PRO_CACHE);
		});

		it.each(['ERR_STORE_UNAVAILABLE', 'ERR_STORE_FAILED'] as const)(
			'should leave the cache unchanged after %s',
			async (code) => {
				store.getPurchases.mockRejectedValueOnce(buildStoreError(code));

				await refreshEntitlement();

				expect(await services.entitlementStorage.readEntitlement()).toEqual(PRO_CACHE);
			},
		);

		it('should cache Free when the store reports no purchase', async () => {
			store.getPurchases.mockResolvedValueOnce([]);

			await refreshEntitlement();

			expect(await services.entitlementStorage.readEntitlement()).toMatchObject({ isPro: false });
		});
	});

	describe('getLocale', () => {
		it('should prefer the region settings to the language defaults', () => {
			mockLocale = { languageTag: 'en-US', decimalSeparator: ',', currencyCode: 'EUR' };

			expect(services.getLocale()).toEqual({
				languageTag: 'en-US',
				decimalSeparator: ',',
				currency: 'EUR',
			});
		});

		it('should replace the Arabic decimal separator with a period', () => {
			mockLocale = { languageTag: 'ar-EG', decimalSeparator: '٫', currencyCode: 'EGP' };

			expect(services.getLocale().decimalSeparator).toBe('.');
		});

		it.each([null, '', 'XXX', 'DEM'])('should replace currencyCode %p with USD', (currencyCode) => {
			mockLocale.currencyCode = currencyCode;

			expect(services.getLocale().currency).toBe('USD');
		});
	});

	describe('appLauncher', () => {
		it('should return true when an app opens the URL', async () => {
			jest.mocked(openURL).mockResolvedValueOnce(true);

			expect(await services.appLauncher.openUrl('mailto:billing@example.com')).toBe(true);
		});

		it('should return false when no app handles the URL', async () => {
			jest.mocked(openURL).mockRejectedValueOnce(new Error('no activity handles the intent'));

			expect(await services.appLauncher.openUrl('mailto:billing@example.com')).toBe(false);
		});

		it('should open the system settings', async () => {
			await services.appLauncher.openSystemSettings();

			expect(openSettings).toHaveBeenCalledTimes(1);
		});
	});

	describe('haptics', () => {
		it.each([
			['success', 'notifySuccess'],
			['error', 'notifyError'],
		] as const)('should play the %s feedback for %s', (expectedType, method) => {
			services.haptics[method]();

			expect(notificationAsync).toHaveBeenCalledWith(expectedType);
		});
	});

	describe('logging', () => {
		const error = new Error('simulated native failure');
		const store = createStoreMock([]);

		function createLoggedServices() {
			jest.mocked(requireOptionalNativeModule).mockReturnValue(store);
			const logger = createFakeLogger();
			return { ...createDeviceServices(logger), logger };
		}

		it('should log an unreadable entitlement cache', async () => {
			const { entitlementStorage, logger } = createLoggedServices();
			jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(error);

			await entitlementStorage.readEntitlement();

			expect(logger.getEntries()).toEqual([{ operation: 'readEntitlement', error }]);
		});

		it('should log only the scheme of a URL that no app opens', async () => {
			const { appLauncher, logger } = createLoggedServices();
			jest.mocked(openURL).mockRejectedValueOnce(new Error('cannot open mailto:a@example.com'));

			await appLauncher.openUrl('mailto:a@example.com');

			expect(logger.getEntries()).toEqual([
				{ operation: 'openUrl', error: new Error('no app opened scheme mailto') },
			]);
		});

		it('should log the cause of a failed purchase', async () => {
			const { billing, logger } = createLoggedServices();
			store.purchaseProduct.mockRejectedValueOnce(error);

			await billing.purchase('dueward.pro.annual');

			expect(logger.getEntries()).toEqual([{ operation: 'purchaseProduct', error }]);
		});

		it('should not log a cancelled purchase', async () => {
			const { billing, logger } = createLoggedServices();
			store.purchaseProduct.mockRejectedValueOnce(buildStoreError('ERR_CANCELLED'));

			await billing.purchase('dueward.pro.annual');

			expect(logger.getEntries()).toEqual([]);
		});
	});

	it('should create version 4 UUIDs', () => {
		expect(services.createId()).toMatch(
			/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[\da-f]{4}-[\da-f]{12}$/,
		);
	});

	it('should report the version from the app configuration', () => {
		expect(services.appVersion).toBe('2.3.4');
	});
});
