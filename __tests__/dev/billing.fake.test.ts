import { createFakeBilling } from '@/dev/billing.fake';
import { PRODUCT_IDS } from '@/services/billing';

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

	it('should hide a restorable purchase until it is restored', async () => {
		const billing = createBilling();

		billing.setRestorablePurchase();

		expect(await billing.getEntitlement()).toEqual({ isPro: false });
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
