import { createTestStore, launchStore } from '@/__tests__/support/testStore';
import { PRODUCT_IDS, StoreUnavailable } from '@/services/billing';

describe('entitlement actions', () => {
	describe('refreshEntitlement', () => {
		it('should keep cached Pro past its expiry date while the store is unreachable', async () => {
			const { services, actions } = await createTestStore({ isPro: false });
			await actions.purchasePro(PRODUCT_IDS.monthly);
			services.billing.setConnection('unreachable');
			services.setNow('2029-01-01');
			const store = await launchStore(services);
			await store.actions.refreshEntitlement();
			expect(store.getState().context.isPro).toBe(true);
		});

		it('should end Pro on foreground after a lapse', async () => {
			const store = await createTestStore();
			store.services.billing.setProEntitlement(false);
			await store.actions.refreshApp();
			expect(store.getState().context.isPro).toBe(false);
		});

		it.each([
			[true, '2027-03-11', 'unreachable'],
			[false, '2027-03-13', 'unreachable'],
			[false, '2027-03-11', 'online'],
		] as const)(
			'should set isPro to %s on %s after an expiry on 9 March with an %s store',
			async (expectedIsPro, now, connection) => {
				const store = await createTestStore({ isPro: false, now: '2027-03-02' });
				await store.actions.purchasePro(PRODUCT_IDS.monthly);
				jest.spyOn(store.services.billing, 'getEntitlement').mockResolvedValue({ isPro: false });
				store.services.billing.setConnection(connection);
				store.services.setNow(now);
				await store.actions.refreshEntitlement();
				expect(store.getState().context.isPro).toBe(expectedIsPro);
			},
		);

		it('should cache a lapse', async () => {
			const { services, actions } = await createTestStore({ now: '2027-03-02T08:00' });
			services.billing.setProEntitlement(false);
			await actions.refreshEntitlement();
			expect(await services.entitlementStorage.readEntitlement()).toEqual({
				isPro: false,
				checkedAt: '2027-03-02T08:00:00.000Z',
			});
		});
	});

	describe('a slow reply', () => {
		beforeEach(() => jest.useFakeTimers());
		afterEach(() => jest.useRealTimers());

		async function startSlowRefresh(reply: { isPro: boolean }) {
			const store = await createTestStore({ isPro: false });
			jest
				.spyOn(store.services.billing, 'getEntitlement')
				.mockReturnValueOnce(new Promise((resolve) => setTimeout(() => resolve(reply), 3000)));
			void store.actions.refreshEntitlement();
			return store;
		}

		it('should not delay the launch', async () => {
			const { services } = await createTestStore();
			services.billing.setConnection('slow');
			expect((await launchStore(services)).getState()).toMatchObject({
				loadStatus: 'ready',
				context: { isPro: true },
			});
		});

		it('should not overwrite a later purchase', async () => {
			const store = await startSlowRefresh({ isPro: false });
			await store.actions.purchasePro(PRODUCT_IDS.annual);
			await jest.advanceTimersByTimeAsync(3000);
			expect(store.getState().context.isPro).toBe(true);
		});

		it('should not overwrite the reply to a later request', async () => {
			const store = await startSlowRefresh({ isPro: true });
			await store.actions.refreshEntitlement();
			await jest.advanceTimersByTimeAsync(3000);
			expect(store.getState().context.isPro).toBe(false);
		});

		it('should apply when a later request has failed', async () => {
			const store = await startSlowRefresh({ isPro: true });
			store.services.billing.setConnection('unreachable');
			await store.actions.refreshEntitlement();
			await jest.advanceTimersByTimeAsync(3000);
			expect(store.getState().context.isPro).toBe(true);
		});
	});

	describe('purchasePro', () => {
		it.each([
			[true, 'purchased'],
			[false, 'cancelled'],
			[false, 'failed'],
			[false, 'pending'],
		] as const)('should set isPro to %s after a %s result', async (expectedIsPro, result) => {
			const store = await createTestStore({ isPro: false });
			store.services.billing.setNextPurchaseResult(result);
			await store.actions.purchasePro(PRODUCT_IDS.monthly);
			expect(store.getState().context.isPro).toBe(expectedIsPro);
		});

		it('should reject while the store is unreachable', async () => {
			const { services, actions } = await createTestStore({ isPro: false });
			services.billing.setConnection('unreachable');
			await expect(actions.purchasePro(PRODUCT_IDS.monthly)).rejects.toThrow(StoreUnavailable);
		});

		it('should grant Pro when the query after the purchase fails', async () => {
			const store = await createTestStore({ isPro: false });
			jest
				.spyOn(store.services.billing, 'getEntitlement')
				.mockRejectedValue(new StoreUnavailable('connection lost'));
			await store.actions.purchasePro(PRODUCT_IDS.annual);
			expect(store.getState().entitlement).toMatchObject({
				isPro: true,
				productId: PRODUCT_IDS.annual,
			});
		});

		it('should succeed when the cache cannot be written', async () => {
			const { services, actions } = await createTestStore({ isPro: false });
			jest
				.spyOn(services.entitlementStorage, 'writeEntitlement')
				.mockRejectedValue(new Error('keychain write failed'));
			expect(await actions.purchasePro(PRODUCT_IDS.annual)).toBe('purchased');
		});

		it('should log the cause of a failed cache write', async () => {
			const { services, actions } = await createTestStore({ isPro: false });
			const error = new Error('keychain write failed');
			jest.spyOn(services.entitlementStorage, 'writeEntitlement').mockRejectedValue(error);
			await actions.purchasePro(PRODUCT_IDS.annual);
			expect(services.logger.getEntries()).toEqual([{ operation: 'writeEntitlement', error }]);
		});
	});

	describe('restorePurchases', () => {
		it('should grant the Pro that the store account holds', async () => {
			const store = await createTestStore({ isPro: false });
			store.services.billing.setRestorablePurchase();
			await store.actions.restorePurchases();
			expect(store.getState().context.isPro).toBe(true);
		});

		it('should report an account without a purchase', async () => {
			const { actions } = await createTestStore({ isPro: false });
			expect(await actions.restorePurchases()).toEqual({ isPro: false });
		});

		it('should keep cached Pro while the store is unreachable', async () => {
			const store = await createTestStore();
			store.services.billing.setConnection('unreachable');
			await expect(store.actions.restorePurchases()).rejects.toThrow(StoreUnavailable);
			expect(store.getState().context.isPro).toBe(true);
		});
	});
});
