import { createMockDevice } from '@/__tests__/support/device/mockDevice';
import type { FakeBilling } from '@/dev/billing.fake';
import { createFakeServices } from '@/dev/services.fake';
import { type Billing, PRODUCT_IDS, StoreUnavailable } from '@/services/billing';

interface StoreControls extends Pick<
	FakeBilling,
	'setNextPurchaseResult' | 'approvePendingPurchase' | 'setRestorablePurchase' | 'cancelNextRestore'
> {
	disconnectNetwork: () => void;
	expireSubscription: () => void;
}

interface Fixture {
	billing: Billing;
	store: StoreControls;
}

function createFakeFixture(): Fixture {
	const { billing } = createFakeServices({ isPro: false });
	const disconnectNetwork = () => billing.setConnection('unreachable');
	const expireSubscription = () => billing.setProEntitlement(false);
	return { billing, store: { ...billing, disconnectNetwork, expireSubscription } };
}

function createDeviceFixture(): Fixture {
	const { store, createServices } = createMockDevice();
	return { billing: createServices().billing, store };
}

describe.each([
	['fake', createFakeFixture],
	['device', createDeviceFixture],
])('the %s Billing', (_name, createFixture) => {
	let billing: Billing;
	let store: StoreControls;

	beforeEach(() => {
		({ billing, store } = createFixture());
	});

	describe('getProducts', () => {
		it('should list the monthly product first', async () => {
			expect(await billing.getProducts()).toMatchObject([
				{ id: 'dueward.pro.monthly', period: 'month', priceMicros: 4_990_000 },
				{ id: 'dueward.pro.annual', period: 'year', priceMicros: 39_990_000 },
			]);
		});

		it('should offer a new account a trial of the monthly product only', async () => {
			const products = await billing.getProducts();
			expect(products.filter(({ trial }) => trial)).toMatchObject([{ period: 'month' }]);
		});

		it('should offer a former subscriber no trial', async () => {
			await billing.purchase(PRODUCT_IDS.monthly);
			store.expireSubscription();
			const products = await billing.getProducts();
			expect(products.map(({ trial }) => trial)).toEqual([undefined, undefined]);
		});
	});

	describe('purchase', () => {
		it.each(['purchased', 'pending', 'cancelled', 'failed'] as const)(
			'should report the result %s',
			async (result) => {
				store.setNextPurchaseResult(result);
				expect(await billing.purchase(PRODUCT_IDS.monthly)).toBe(result);
			},
		);

		it.each(Object.values(PRODUCT_IDS))('should grant Pro for %s', async (productId) => {
			await billing.purchase(productId);
			expect(await billing.getEntitlement()).toMatchObject({ isPro: true, productId });
		});

		it.each(['pending', 'cancelled', 'failed'] as const)(
			'should not grant Pro when %s',
			async (result) => {
				store.setNextPurchaseResult(result);
				await billing.purchase(PRODUCT_IDS.monthly);
				expect(await billing.getEntitlement()).toMatchObject({ isPro: false });
			},
		);

		it('should succeed for a product that the account owns', async () => {
			await billing.purchase(PRODUCT_IDS.monthly);
			expect(await billing.purchase(PRODUCT_IDS.monthly)).toBe('purchased');
		});

		it('should reject a product that the store does not know', async () => {
			await expect(billing.purchase('dueward.other')).rejects.toThrow(StoreUnavailable);
		});
	});

	describe('the approval of a pending purchase', () => {
		const listener = jest.fn();

		beforeEach(async () => {
			listener.mockClear();
			store.setNextPurchaseResult('pending');
			await billing.purchase(PRODUCT_IDS.annual);
		});

		it('should grant Pro', async () => {
			store.approvePendingPurchase();
			expect(await billing.getEntitlement()).toMatchObject({ isPro: true });
		});

		it('should call a listener', () => {
			billing.onChange(listener);
			store.approvePendingPurchase();
			expect(listener).toHaveBeenCalledTimes(1);
		});

		it('should not call a listener after unsubscribe', () => {
			const unsubscribe = billing.onChange(listener);
			unsubscribe();
			store.approvePendingPurchase();
			expect(listener).not.toHaveBeenCalled();
		});
	});

	describe('restore', () => {
		it('should return the Pro that the account holds', async () => {
			store.setRestorablePurchase();
			expect(await billing.restore()).toMatchObject({
				isPro: true,
				productId: 'dueward.pro.annual',
			});
		});

		it('should apply to later queries', async () => {
			store.setRestorablePurchase();
			await billing.restore();
			expect(await billing.getEntitlement()).toMatchObject({ isPro: true });
		});

		it('should report a cancelled sign-in', async () => {
			store.cancelNextRestore();
			expect(await billing.restore()).toBe('cancelled');
		});
	});

	it.each(['getEntitlement', 'restore'] as const)(
		'should report Free from %s after a lapse',
		async (method) => {
			await billing.purchase(PRODUCT_IDS.monthly);
			store.expireSubscription();
			expect(await billing[method]()).toMatchObject({ isPro: false });
		},
	);

	it.each(['getProducts', 'purchase'] as const)('should reject %s offline', async (method) => {
		store.disconnectNetwork();
		await expect(billing[method](PRODUCT_IDS.monthly)).rejects.toThrow(StoreUnavailable);
	});
});
