import { requireOptionalNativeModule } from 'expo';

import {
	buildIntroductoryOffer,
	buildPurchase,
	buildStoreError,
	createStoreMock,
} from '@/__tests__/services/device/storeBillingMock';
import { createFakeLogger } from '@/dev/logger.fake';
import type {
	StoreBillingModule,
	StoreOffer,
} from '@/modules/store-billing/src/storeBillingModule';
import { PRODUCT_IDS, StoreUnavailable } from '@/services/billing';
import { createDeviceBilling } from '@/services/device/billing';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

const { monthly: MONTHLY_ID, annual: ANNUAL_ID } = PRODUCT_IDS;
const billing = createDeviceBilling(createFakeLogger());

function linkStore(...introductoryOffers: StoreOffer[]): jest.Mocked<StoreBillingModule> {
	const store = createStoreMock(introductoryOffers);
	jest.mocked(requireOptionalNativeModule).mockReturnValue(store);
	return store;
}

describe('createDeviceBilling', () => {
	describe('getProducts', () => {
		it('should return the store prices with the monthly product first', async () => {
			linkStore();

			expect(await billing.getProducts()).toEqual([
				{ id: MONTHLY_ID, period: 'month', displayPrice: '4,99 €', priceMicros: 4_990_000 },
				{ id: ANNUAL_ID, period: 'year', displayPrice: '39,99 €', priceMicros: 39_990_000 },
			]);
		});

		it.each([
			['P7D', 1, { count: 7, unit: 'day' }],
			['P2W', 1, { count: 2, unit: 'week' }],
			['P1M', 3, { count: 3, unit: 'month' }],
			['P4W2D', 1, { count: 30, unit: 'day' }],
		])('should read a free phase of %s times %i as a trial', async (period, cycleCount, trial) => {
			linkStore(buildIntroductoryOffer({ period, cycleCount }));

			const [monthlyProduct] = await billing.getProducts();

			expect(monthlyProduct).toMatchObject({ displayPrice: '4,99 €', trial });
		});

		it.each([
			['an ineligible account', { ...buildIntroductoryOffer(), isEligible: false }],
			['a discounted phase', buildIntroductoryOffer({ priceMicros: 990_000 })],
			['an unknown period', buildIntroductoryOffer({ period: '' })],
		])('should report no trial for %s', async (_, offer) => {
			linkStore(offer);

			const [monthlyProduct] = await billing.getProducts();

			expect(monthlyProduct).toMatchObject({ displayPrice: '4,99 €', trial: undefined });
		});

		it('should reject when the store returns no products', async () => {
			linkStore().getProducts.mockResolvedValue([]);

			await expect(billing.getProducts()).rejects.toThrow(StoreUnavailable);
		});
	});

	describe('purchase', () => {
		it.each([
			['introductory-token', true],
			['monthly-token', false],
		])('should buy with %s when isEligible is %s', async (expectedToken, isEligible) => {
			const store = linkStore({ ...buildIntroductoryOffer(), isEligible });

			await billing.purchase(MONTHLY_ID);

			expect(store.purchaseProduct).toHaveBeenCalledWith(MONTHLY_ID, expectedToken);
		});

		it.each([
			['purchased', 'purchased'],
			['pending', 'pending'],
			['unverified', 'failed'],
		] as const)('should report state %s as %s', async (state, expectedResult) => {
			linkStore().purchaseProduct.mockResolvedValue([buildPurchase({ state })]);

			expect(await billing.purchase(MONTHLY_ID)).toBe(expectedResult);
		});

		it.each([
			['ERR_CANCELLED', 'cancelled'],
			['ERR_STORE_FAILED', 'failed'],
		] as const)('should report %s as %s', async (code, expectedResult) => {
			linkStore().purchaseProduct.mockRejectedValue(buildStoreError(code));

			expect(await billing.purchase(MONTHLY_ID)).toBe(expectedResult);
		});

		it('should reject when the store cannot be reached', async () => {
			linkStore().purchaseProduct.mockRejectedValue(buildStoreError('ERR_STORE_UNAVAILABLE'));

			await expect(billing.purchase(MONTHLY_ID)).rejects.toThrow(StoreUnavailable);
		});

		it.each(['purchased', 'pending'] as const)(
			'should report an already owned subscription by its state %s',
			async (state) => {
				const store = linkStore();
				store.purchaseProduct.mockRejectedValue(buildStoreError('ERR_ALREADY_OWNED'));
				store.getPurchases.mockResolvedValue([buildPurchase({ state })]);

				expect(await billing.purchase(MONTHLY_ID)).toBe(state);
			},
		);
	});

	describe('acknowledgement', () => {
		it('should acknowledge a new purchase', async () => {
			const store = linkStore();

			await billing.purchase(MONTHLY_ID);

			expect(store.acknowledgePurchase.mock.calls).toEqual([['purchase-token']]);
		});

		it('should acknowledge a purchase that completed while the app was closed', async () => {
			const store = linkStore();
			store.getPurchases.mockResolvedValue([buildPurchase()]);

			await billing.getEntitlement();

			expect(store.acknowledgePurchase.mock.calls).toEqual([['purchase-token']]);
		});

		it.each([
			['a pending', buildPurchase({ state: 'pending' })],
			['an App Store', buildPurchase({ acknowledgement: undefined })],
			['an acknowledged', buildPurchase({ acknowledgement: { token: 't', isAcknowledged: true } })],
		])('should not acknowledge %s purchase', async (_, purchase) => {
			const store = linkStore();
			store.getPurchases.mockResolvedValue([purchase]);

			await billing.getEntitlement();

			expect(store.acknowledgePurchase).not.toHaveBeenCalled();
		});

		it('should complete a purchase whose acknowledgement fails', async () => {
			linkStore().acknowledgePurchase.mockRejectedValue(buildStoreError('ERR_STORE_UNAVAILABLE'));

			expect(await billing.purchase(MONTHLY_ID)).toBe('purchased');
		});
	});

	describe('getEntitlement', () => {
		it('should grant Pro for a purchase without an expiry date', async () => {
			linkStore().getPurchases.mockResolvedValue([buildPurchase()]);

			expect(await billing.getEntitlement()).toEqual({ isPro: true, productId: MONTHLY_ID });
		});

		it.each([
			[undefined, '2027-03-01T00:00:00.000Z'],
			[Date.parse('2027-03-17'), '2027-03-17T00:00:00.000Z'],
		])('should report the later of the expiry and grace period %s', async (graceMs, expiresAt) => {
			linkStore().getPurchases.mockResolvedValue([
				buildPurchase({ expiresAtMs: Date.parse('2027-03-01'), gracePeriodExpiresAtMs: graceMs }),
			]);

			expect(await billing.getEntitlement()).toMatchObject({ isPro: true, expiresAt });
		});

		it.each([
			['no purchase', []],
			['a pending purchase', [buildPurchase({ state: 'pending' })]],
			['an unverified purchase', [buildPurchase({ state: 'unverified' })]],
			['another product', [buildPurchase({ productId: 'dueward.other' })]],
		])('should not grant Pro for %s', async (_, purchases) => {
			linkStore().getPurchases.mockResolvedValue(purchases);

			expect(await billing.getEntitlement()).toMatchObject({ isPro: false });
		});
	});

	describe('restore', () => {
		it('should return the entitlement of the store account', async () => {
			linkStore().restorePurchases.mockResolvedValue([buildPurchase({ productId: ANNUAL_ID })]);

			expect(await billing.restore()).toEqual({ isPro: true, productId: ANNUAL_ID });
		});

		it('should report a cancelled sign-in prompt', async () => {
			linkStore().restorePurchases.mockRejectedValue(buildStoreError('ERR_CANCELLED'));

			expect(await billing.restore()).toBe('cancelled');
		});
	});

	describe('onChange', () => {
		it('should subscribe to the native event', () => {
			const store = linkStore();
			const listener = jest.fn();

			billing.onChange(listener);

			expect(store.addListener).toHaveBeenCalledWith('onPurchasesChanged', listener);
		});

		it('should not call the listener after unsubscribe', () => {
			const nativeListeners = new Set<() => void>();
			linkStore().addListener.mockImplementation((_eventName, nativeListener) => {
				nativeListeners.add(nativeListener);
				return { remove: () => nativeListeners.delete(nativeListener) };
			});
			const listener = jest.fn();
			const unsubscribe = billing.onChange(listener);

			unsubscribe();
			nativeListeners.forEach((nativeListener) => nativeListener());

			expect(listener).not.toHaveBeenCalled();
		});
	});

	describe('without the native module', () => {
		beforeEach(() => {
			jest.mocked(requireOptionalNativeModule).mockReturnValue(null);
		});

		it.each([
			'getProducts',
			'purchase',
			'restore',
			'getEntitlement',
			'openSubscriptionManagement',
		] as const)('should reject %s with StoreUnavailable', async (method) => {
			await expect(billing[method](MONTHLY_ID)).rejects.toThrow(StoreUnavailable);
		});

		it('should unsubscribe without calling the listener', () => {
			const listener = jest.fn();
			billing.onChange(listener)();
			expect(listener).not.toHaveBeenCalled();
		});
	});
});
