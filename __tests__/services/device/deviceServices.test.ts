import { notificationAsync } from 'expo-haptics';

import { createMockDevice } from '@/__tests__/support/device/mockDevice';

jest.mock('expo-constants', () => ({
	expoConfig: {
		version: '2.3.4',
		extra: { developerName: 'Example Ltd', developerContact: 'privacy@example.com' },
	},
}));
jest.mock('expo-haptics', () => ({
	NotificationFeedbackType: { Success: 'success', Error: 'error' },
	notificationAsync: jest.fn().mockResolvedValue(undefined),
}));

const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

describe('createDeviceServices', () => {
	it('should write a SHA-256 digest with two digits per byte', async () => {
		const { computeSha256 } = createMockDevice().createServices();

		expect(await computeSha256(new TextEncoder().encode('abc'))).toBe(
			'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
		);
	});

	describe('entitlementStorage', () => {
		it('should restrict the cache to this device', async () => {
			const { createServices, secureStore } = createMockDevice();

			await createServices().entitlementStorage.writeEntitlement({
				isPro: true,
				checkedAt: '2027-01-01T09:00:00.000Z',
			});

			expect(secureStore.setItemAsync).toHaveBeenCalledWith(
				'dueward.entitlement',
				expect.any(String),
				{ keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
			);
		});

		it.each(['{"isPro":', '{"isPro":"yes"}'])(
			'should ignore the invalid cache %s',
			async (json) => {
				const { createServices, secureStore } = createMockDevice();
				secureStore.getItemAsync.mockResolvedValue(json);

				expect(await createServices().entitlementStorage.readEntitlement()).toBeUndefined();
			},
		);

		it('should log a cache that cannot be decrypted', async () => {
			const { createServices, secureStore, logger } = createMockDevice();
			const error = new Error('decryption failed');
			secureStore.getItemAsync.mockRejectedValue(error);

			await createServices().entitlementStorage.readEntitlement();

			expect(logger.getEntries()).toEqual([{ operation: 'readEntitlement', error }]);
		});
	});

	describe('getLocale', () => {
		it('should prefer the region settings to the language defaults', () => {
			const locale = {
				languageTag: 'en-US',
				regionCode: 'DE',
				decimalSeparator: ',',
				currencyCode: 'EUR',
			};

			expect(createMockDevice({ locale }).createServices().getLocale()).toEqual({
				languageTag: 'en-US',
				regionCode: 'DE',
				decimalSeparator: ',',
				currency: 'EUR',
			});
		});

		it('should replace the Arabic decimal separator with a period', () => {
			const { createServices } = createMockDevice({ locale: { decimalSeparator: '٫' } });

			expect(createServices().getLocale().decimalSeparator).toBe('.');
		});

		it.each([null, '', 'XXX', 'DEM'])('should replace currencyCode %p with USD', (currencyCode) => {
			const { createServices } = createMockDevice({ locale: { currencyCode } });

			expect(createServices().getLocale().currency).toBe('USD');
		});
	});

	it.each([
		['success', 'notifySuccess'],
		['error', 'notifyError'],
	] as const)('should play the %s haptic for %s', (expectedType, method) => {
		createMockDevice().createServices().haptics[method]();

		expect(notificationAsync).toHaveBeenLastCalledWith(expectedType);
	});

	it('should log only the scheme of a URL that no app opens', async () => {
		const { createServices, apps, logger } = createMockDevice();
		apps.uninstallApp('mailto');

		await createServices().appLauncher.openUrl('mailto:a@example.com');

		expect(logger.getEntries()).toEqual([
			{ operation: 'openUrl', error: new Error('no app opened scheme mailto') },
		]);
	});

	it('should create version 4 UUIDs', () => {
		expect(createMockDevice().createServices().createId()).toMatch(
			/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[\da-f]{4}-[\da-f]{12}$/,
		);
	});

	it('should report the details in the app configuration', () => {
		expect(createMockDevice().createServices()).toMatchObject({
			appVersion: '2.3.4',
			developerName: 'Example Ltd',
			developerContact: 'privacy@example.com',
		});
	});
});
