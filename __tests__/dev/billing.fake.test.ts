import { createFakeBilling } from '@/dev/billing.fake';
import { PRODUCT_IDS, StoreUnavailable } from '@/services/billing';

const createBilling = () => createFakeBilling({ getNow: () => new Date('2027-03-01T12:00:00Z') });

describe('createFakeBilling', () => {
	afterEach(() => jest.useRealTimers());

	it('should start a 7-day trial with the first monthly purchase', async () => {
		const billing = createBilling();

		await billing.purchase(PRODUCT_IDS.monthly);

		expect(await billing.getEntitlement()).toEqual({
			isPro: true,
			productId: 'dueward.pro.monthly',
			expiresAt: '2027-03-08T12:00:00.000Z',
		});
	});

	it('should offer no trial after a subscription has expired', async () => {
		const billing = createBilling();
		await billing.purchase(PRODUCT_IDS.monthly);

		billing.setProEntitlement(false);

		const [monthlyProduct] = await billing.getProducts();
		expect(monthlyProduct).not.toHaveProperty('trial');
	});

	it.each(['pending', 'cancelled', 'failed'] as const)(
		'should stay on Free after a %s purchase',
		async (result) => {
			const billing = createBilling();
			billing.setNextPurchaseResult(result);

			await billing.purchase(PRODUCT_IDS.annual);

			expect(await billing.getEntitlement()).toEqual({ isPro: false });
		},
	);

	it('should notify listeners when a pending purchase is approved', async () => {
		const billing = createBilling();
		const listener = jest.fn();
		billing.onChange(listener);
		billing.setNextPurchaseResult('pending');
		await billing.purchase(PRODUCT_IDS.annual);

		billing.approvePendingPurchase();

		expect(listener).toHaveBeenCalledTimes(1);
	});

	it.each([
		{ method: 'getEntitlement', isPro: false },
		{ method: 'restore', isPro: true },
	] as const)(
		'should report isPro $isPro from $method after a reinstall',
		async ({ method, isPro }) => {
			const billing = createBilling();

			billing.setRestorablePurchase();

			expect(await billing[method]()).toMatchObject({ isPro });
		},
	);

	it('should reject with StoreUnavailable while the store is unreachable', async () => {
		const billing = createBilling();

		billing.setConnection('unreachable');

		await expect(billing.getProducts()).rejects.toThrow(StoreUnavailable);
	});

	it.each([
		{ elapsedMs: 2999, replyCount: 0 },
		{ elapsedMs: 3000, replyCount: 1 },
	])(
		'should give $replyCount slow replies after $elapsedMs ms',
		async ({ elapsedMs, replyCount }) => {
			jest.useFakeTimers();
			const billing = createBilling();
			const handleReply = jest.fn();
			billing.setConnection('slow');

			void billing.getProducts().then(handleReply);
			await jest.advanceTimersByTimeAsync(elapsedMs);

			expect(handleReply).toHaveBeenCalledTimes(replyCount);
		},
	);
});
