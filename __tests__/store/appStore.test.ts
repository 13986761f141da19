import {
	buildInvoice,
	buildPayment,
	buildPromise,
	buildRecords,
} from '@/__tests__/support/builders';
import { buildInvoiceInput, buildInvoices } from '@/__tests__/support/scenario';
import { createTestStore, launchStore } from '@/__tests__/support/testStore';
import { createFakeServices } from '@/dev/services.fake';
import { selectQueue } from '@/store/appState';

const PAYMENT = { invoiceId: 'invoice-1', date: '2027-03-02', amountMinor: 60_000 };

describe('createAppStore', () => {
	describe('launch', () => {
		it("should start a fresh install empty, in the device's currency", async () => {
			const store = await launchStore(createFakeServices({ locale: { currency: 'CHF' } }));
			expect(store.getState()).toMatchObject({
				loadStatus: 'ready',
				records: { invoices: [], settings: { lastCurrency: 'CHF' } },
			});
		});

		it('should report a failed read', async () => {
			const { services } = await createTestStore();
			services.storage.failNextRead();
			expect((await launchStore(services)).getState().loadStatus).toBe('read_failed');
		});

		it('should log the cause of a failed read', async () => {
			const services = createFakeServices();
			const cause = new Error('database is locked');
			jest.spyOn(services.storage, 'getItem').mockRejectedValue(cause);
			await launchStore(services);
			expect(services.logger.getEntries()).toMatchObject([
				{ operation: 'loadRecords', error: { failure: 'read_failed', cause } },
			]);
		});

		it('should publish the records when a retry succeeds', async () => {
			const { services, getRecords } = await createTestStore();
			services.storage.failNextRead();
			const store = await launchStore(services);
			await store.actions.loadApp();
			expect(store.getRecords()).toEqual(getRecords());
		});

		it('should keep loadStatus corrupt on foreground while a chunk is missing', async () => {
			const { services } = await createTestStore();
			await services.storage.multiRemove(['dueward:1:invoices:0']);
			const store = await launchStore(services);
			await store.actions.refreshApp();
			expect(store.getState().loadStatus).toBe('corrupt');
		});
	});

	describe('a load exception that is not a LoadError', () => {
		const error = new TypeError('simulated createId failure');

		/** The load breaks the expired promise, and calls `createId` for its event. */
		async function launchWithFailingCreateId() {
			const { services } = await createTestStore({
				promises: [buildPromise({ promisedDate: '2027-03-10' })],
			});
			services.setNow('2027-03-11');
			jest.spyOn(services, 'createId').mockImplementation(() => {
				throw error;
			});
			return launchStore(services);
		}

		it('should set loadStatus to unexpected', async () => {
			const store = await launchWithFailingCreateId();
			expect(store.getState().loadStatus).toBe('unexpected');
		});

		it('should be logged', async () => {
			const { services } = await launchWithFailingCreateId();
			expect(services.logger.getEntries()).toEqual([{ operation: 'loadRecords', error }]);
		});
	});

	describe('date change', () => {
		async function createStoreAfterPromisedDate() {
			const store = await createTestStore({
				promises: [buildPromise({ promisedDate: '2027-03-10' })],
			});
			store.services.setNow('2027-03-11T00:00');
			return store;
		}

		it.each(['loadApp', 'refreshApp'] as const)(
			'should break an expired promise in %s',
			async (actionName) => {
				const store = await createStoreAfterPromisedDate();
				await store.actions[actionName]();
				expect(selectQueue(store.getState()).needsAction).toMatchObject([
					{ daysOverdue: 10, action: { kind: 'follow_up_promise' } },
				]);
			},
		);

		it('should reopen the promise when the clock moves back', async () => {
			const { services, actions } = await createStoreAfterPromisedDate();
			await actions.refreshApp();
			services.setNow('2027-03-05');
			expect((await launchStore(services)).getRecords().promises).toMatchObject([
				{ state: 'open' },
			]);
		});

		it('should break the promise at launch when the disk is full', async () => {
			const { services } = await createStoreAfterPromisedDate();
			services.storage.setCapacityBytes(0);
			expect((await launchStore(services)).getRecords().promises).toMatchObject([
				{ state: 'broken' },
			]);
		});

		it('should store the broken promise with the next save after a failed write', async () => {
			const { services, actions, getRecords } = await createStoreAfterPromisedDate();
			services.storage.failNextWrite();
			await actions.refreshApp();
			await actions.updateSettings({ reminderTime: '10:00' });
			expect((await launchStore(services)).getRecords()).toEqual(getRecords());
		});

		it('should break the promise despite a late payment logged before a refresh', async () => {
			const store = await createStoreAfterPromisedDate();
			await store.actions.logPayment({ ...PAYMENT, date: '2027-03-11', amountMinor: 100_000 });
			expect(store.getRecords().promises).toMatchObject([{ state: 'broken' }]);
		});

		it('should reuse the queue within one day', async () => {
			const store = await createTestStore();
			const queue = selectQueue(store.getState());
			store.services.setNow('2027-03-02T23:59');
			await store.actions.refreshApp();
			expect(selectQueue(store.getState())).toBe(queue);
		});
	});

	describe('overlapping actions', () => {
		it('should validate each against the result of the previous action', async () => {
			const { actions } = await createTestStore();
			const results = await Promise.allSettled([
				actions.logPayment(PAYMENT),
				actions.logPayment(PAYMENT),
			]);
			expect(results).toMatchObject([
				{ status: 'fulfilled' },
				{ reason: { name: 'ValidationError' } },
			]);
		});

		it('should not exceed the Free limit together', async () => {
			const { actions } = await createTestStore({
				isPro: false,
				invoices: buildInvoices({}, {}, { status: 'archived' }),
			});
			const results = await Promise.allSettled([
				actions.saveInvoice(buildInvoiceInput()),
				actions.unarchiveInvoice('invoice-3'),
			]);
			expect(results).toMatchObject([
				{ status: 'fulfilled' },
				{ reason: { name: 'FreeLimitError' } },
			]);
		});

		it('should store only the second when the first write fails', async () => {
			const { actions, services } = await createTestStore();
			services.storage.failNextWrite();
			await Promise.allSettled([
				actions.logPayment(PAYMENT),
				actions.logPayment({ ...PAYMENT, amountMinor: 5 }),
			]);
			expect((await launchStore(services)).getRecords().payments).toMatchObject([
				{ amountMinor: 5 },
			]);
		});
	});

	describe('restoreRecords', () => {
		it('should replace corrupt data', async () => {
			const { services } = await createTestStore();
			await services.storage.multiRemove(['dueward:1:invoices:0']);
			const store = await launchStore(services);
			await store.actions.restoreRecords(
				buildRecords({ invoices: [buildInvoice({ number: 'R-1' })] }),
			);
			expect((await launchStore(services)).getRecords().invoices).toMatchObject([
				{ number: 'R-1' },
			]);
		});

		it('should ignore the Free limit', async () => {
			const store = await createTestStore({ isPro: false });
			await store.actions.restoreRecords(buildRecords({ invoices: buildInvoices({}, {}, {}, {}) }));
			expect(selectQueue(store.getState()).needsAction).toHaveLength(4);
		});

		it('should recompute derived fields', async () => {
			const store = await createTestStore();
			await store.actions.restoreRecords(
				buildRecords({
					invoices: [buildInvoice()],
					payments: [buildPayment({ amountMinor: 100_000 })],
				}),
			);
			expect(store.getRecords().invoices).toMatchObject([{ status: 'paid' }]);
		});
	});
});
