import { buildInvoice } from '@/__tests__/support/builders';
import { createTestStore, launchStore } from '@/__tests__/support/testStore';
import { ignoreProgress } from '@/dev/recordInput';

const invoices = [buildInvoice({ number: 'PRIVATE-1' })];

describe('eraseRecords', () => {
	it('should leave no record in storage', async () => {
		const { services, actions } = await createTestStore({ invoices });
		await actions.eraseRecords();
		expect(JSON.stringify(services.storage.getEntries())).not.toContain('PRIVATE-1');
	});

	it('should remove shared files', async () => {
		const { services, actions } = await createTestStore();
		const removeSharedFiles = jest.spyOn(services.sharing, 'removeSharedFiles');
		await actions.eraseRecords();
		expect(removeSharedFiles).toHaveBeenCalledTimes(1);
	});

	it('should withdraw a notice that was delivered before notifications were turned off', async () => {
		const { services, actions } = await createTestStore({ settings: { notificationsOn: true } });
		const { notifier } = services;
		await actions.syncNotices();
		notifier.deliverNotice(notifier.getScheduledNotices()[0]?.localId ?? '');
		await actions.setNotificationsOn(false);
		expect(notifier.getDeliveredNotices()).toHaveLength(1);

		await actions.eraseRecords();

		expect(notifier.getDeliveredNotices()).toEqual([]);
	});

	it('should remove every key when storage cannot list them', async () => {
		const { services, actions } = await createTestStore({ invoices });
		jest.spyOn(services.storage, 'getAllKeys').mockRejectedValue(new Error('simulated failure'));

		await actions.eraseRecords();

		expect(services.storage.getEntries()).toEqual({});
	});

	describe('when storage is full', () => {
		async function eraseFullStorage() {
			const store = await createTestStore({ invoices });
			store.services.storage.setCapacityBytes(store.services.storage.getStoredByteCount());
			await store.actions.eraseRecords();
			return store;
		}

		it('should remove every key', async () => {
			expect((await eraseFullStorage()).services.storage.getEntries()).toEqual({});
		});

		it('should store the next change', async () => {
			const { services, actions } = await eraseFullStorage();
			await actions.saveClient({ id: 'client-9', name: 'Oak' });
			expect((await launchStore(services)).getRecords().clients).toMatchObject([{ name: 'Oak' }]);
		});
	});

	describe('when the cleanup fails', () => {
		async function eraseWithoutCleanup() {
			const { services, actions } = await createTestStore({ invoices });
			jest
				.spyOn(services.storage, 'multiRemove')
				.mockRejectedValueOnce(new Error('simulated failure'));
			await actions.eraseRecords();
			return services;
		}

		it('should finish at the next launch', async () => {
			const services = await eraseWithoutCleanup();
			expect(JSON.stringify(services.storage.getEntries())).toContain('PRIVATE-1');

			await launchStore(services);

			expect(services.storage.getEntries()).toEqual({ 'dueward:revision': 'empty' });
		});

		describe.each(['dueward:revision', 'dueward:2:manifest'])('and %s is lost', (key) => {
			it('should launch empty', async () => {
				const services = await eraseWithoutCleanup();
				await services.storage.multiRemove([key]);

				expect((await launchStore(services)).getState()).toMatchObject({
					loadStatus: 'ready',
					records: { invoices: [] },
				});
			});

			it('should not offer the erased records for recovery', async () => {
				const services = await eraseWithoutCleanup();
				await services.storage.multiRemove([key]);
				services.storage.failNextRead();
				const { actions } = await launchStore(services);

				expect((await actions.inspectStorage(ignoreProgress)).records.invoices).toEqual([]);
			});
		});
	});
});
