import { Platform } from 'react-native';

import { createMockDevice, type MockDevice } from '@/__tests__/support/device/mockDevice';
import {
	buildIntroductoryOffer,
	buildProducts,
	buildPurchase,
	buildStoreError,
} from '@/__tests__/support/device/storeBuilders';
import type { StoreBillingModule } from '@/modules/store-billing/src/storeBillingModule';
import { type Billing, PRODUCT_IDS, StoreUnavailable } from '@/services/billing';

// Covers the replies of the native module that the contract suite cannot produce.
describe('createDeviceBilling', () => {
	let device: MockDevice;
	let nativeModule: StoreBillingModule;
	let billing: Billing;

	beforeEach(() => {
		device = createMockDevice();
		({ nativeModule } = device.store);
		({ billing } = device.createServices());
	});

	afterEach(() => jest.restoreAllMocks());

	describe('getProducts', () => {
		it.each([
			['P7D', 1, { count: 7, unit: 'day' }],
			['P2W', 1, { count: 2, unit: 'week' }],
			['P1M', 3, { count: 3, unit: 'month' }],
			['P4W2D', 1, { count: 30, unit: 'day' }],
		])('should read a free phase of %s times %i as a trial', async (period, cycleCount, trial) => {
			const offer = buildIntroductoryOffer({ period, cycleCount });
			jest.spyOn(nativeModule, 'getProducts').mockResolvedValue(buildProducts(offer));

			const [monthlyProduct] = await billing.getProducts();

			expect(monthlyProduct).toMatchObject({ displayPrice: '4,99 €', trial });
		});

		it.each([
			['a discounted phase', buildIntroductoryOffer({ priceMicros: 990_000 })],
			['an unknown period', buildIntroductoryOffer({ period: '' })],
		])('should report no trial for %s', async (_, offer) => {
			jest.spyOn(nativeModule, 'getProducts').mockResolvedValue(buildProducts(offer));

			const [monthlyProduct] = await billing.getProducts();

			expect(monthlyProduct).toMatchObject({ displayPrice: '4,99 €', trial: undefined });
		});

		it('should reject when the store returns no products', async () => {
			jest.spyOn(nativeModule, 'getProducts').mockResolvedValue([]);

			await expect(billing.getProducts()).rejects.toThrow(StoreUnavailable);
		});
	});

	describe('purchase', () => {
		it('should fail when the transaction is unverified', async () => {
			jest
				.spyOn(nativeModule, 'purchaseProduct')
				.mockResolvedValue([buildPurchase({ state: 'unverified' })]);

			expect(await billing.purchase(PRODUCT_IDS.monthly)).toBe('failed');
		});

		it.each([
			['failed', [{ operation: 'purchaseProduct', error: { code: 'ERR_STORE_FAILED' } }]],
			['cancelled', []],
		] as const)('should log a %s purchase as %j', async (result, expectedEntries) => {
			device.store.setNextPurchaseResult(result);

			await billing.purchase(PRODUCT_IDS.annual);

			expect(device.logger.getEntries()).toMatchObject(expectedEntries);
		});
	});

	describe('getEntitlement', () => {
		it.each([
			[undefined, '2027-03-01T00:00:00.000Z'],
			[Date.parse('2027-03-17'), '2027-03-17T00:00:00.000Z'],
		])('should report the later of the expiry and grace period %s', async (graceMs, expiresAt) => {
			jest
				.spyOn(nativeModule, 'getPurchases')
				.mockResolvedValue([
					buildPurchase({ expiresAtMs: Date.parse('2027-03-01'), gracePeriodExpiresAtMs: graceMs }),
				]);

			expect(await billing.getEntitlement()).toMatchObject({ isPro: true, expiresAt });
		});

		it.each([
			['an unverified purchase', buildPurchase({ state: 'unverified' })],
			['another product', buildPurchase({ productId: 'dueward.other' })],
		])('should not grant Pro for %s', async (_, purchase) => {
			jest.spyOn(nativeModule, 'getPurchases').mockResolvedValue([purchase]);

			expect(await billing.getEntitlement()).toMatchObject({ isPro: false });
		});

		it('should not mistake a failed query for Free', async () => {
			jest
				.spyOn(nativeModule, 'getPurchases')
				.mockRejectedValue(buildStoreError('ERR_STORE_FAILED'));

			await expect(billing.getEntitlement()).rejects.toThrow(StoreUnavailable);
		});
	});

	describe('on Google Play', () => {
		beforeEach(() => {
			jest.replaceProperty(Platform, 'OS', 'android');
			device = createMockDevice();
			({ billing } = device.createServices());
		});

		it('should buy the trial offer that it displays', async () => {
			const purchaseProduct = jest.spyOn(device.store.nativeModule, 'purchaseProduct');

			await billing.purchase(PRODUCT_IDS.monthly);

			expect(purchaseProduct).toHaveBeenCalledWith('dueward.pro.monthly', 'introductory-token');
		});

		it('should acknowledge a new purchase', async () => {
			await billing.purchase(PRODUCT_IDS.monthly);

			expect(device.store.getSubscription()).toMatchObject({ isAcknowledged: true });
		});

		it('should complete a purchase whose acknowledgement fails', async () => {
			jest
				.spyOn(device.store.nativeModule, 'acknowledgePurchase')
				.mockRejectedValue(buildStoreError('ERR_STORE_UNAVAILABLE'));

			expect(await billing.purchase(PRODUCT_IDS.monthly)).toBe('purchased');
		});

		it.each([
			['purchased', 1],
			['pending', 0],
		] as const)('should acknowledge a %s purchase %i times', async (result, expectedCount) => {
			const acknowledgePurchase = jest.spyOn(device.store.nativeModule, 'acknowledgePurchase');
			device.store.setNextPurchaseResult(result);
			await billing.purchase(PRODUCT_IDS.monthly);

			await billing.getEntitlement();

			expect(acknowledgePurchase).toHaveBeenCalledTimes(expectedCount);
		});

		describe('with a pending purchase', () => {
			beforeEach(async () => {
				device.store.setNextPurchaseResult('pending');
				await billing.purchase(PRODUCT_IDS.monthly);
			});

			it('should report it in the entitlement', async () => {
				expect(await billing.getEntitlement()).toEqual({ isPro: false, isPending: true });
			});

			it('should report a second attempt as pending', async () => {
				expect(await billing.purchase(PRODUCT_IDS.monthly)).toBe('pending');
			});
		});
	});

	describe('without the native module', () => {
		beforeEach(() => {
			({ billing } = createMockDevice({ isBillingLinked: false }).createServices());
		});

		it.each([
			'getProducts',
			'purchase',
			'restore',
			'getEntitlement',
			'openSubscriptionManagement',
		] as const)('should reject %s with StoreUnavailable', async (method) => {
			await expect(billing[method](PRODUCT_IDS.monthly)).rejects.toThrow(StoreUnavailable);
		});

		it('should allow unsubscribing', () => {
			const unsubscribe = billing.onChange(jest.fn());

			expect(unsubscribe).not.toThrow();
		});
	});
});
