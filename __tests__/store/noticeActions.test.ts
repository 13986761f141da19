import { uniqBy } from 'es-toolkit/array';

import { buildPromise } from '@/__tests__/support/builders';
import { buildInvoices } from '@/__tests__/support/scenario';
import {
	createTestStore,
	flushPromises,
	launchStore,
	type TestStore,
} from '@/__tests__/support/testStore';
import type { RecordChange } from '@/domain/records/undo';
import type { AppActions } from '@/store/appStore';

type ActionCase = [description: string, runAction: (actions: AppActions) => Promise<RecordChange>];

const invoiceId = 'invoice-1';
const FULL_PAYMENT = { invoiceId, date: '2027-03-02', amountMinor: 100_000 };

/** Starts one hour before the default reminder time. */
async function createNotifyingStore(options: Parameters<typeof createTestStore>[0] = {}) {
	const store = await createTestStore({
		now: '2027-03-02T08:00',
		settings: { notificationsOn: true },
		...options,
	});
	await flushPromises();
	return store;
}

/** Omits the repeats of a notice. */
async function getNotices({ services }: TestStore) {
	await flushPromises();
	return uniqBy(services.notifier.getScheduledNotices(), ({ text }) => text);
}

describe('notice actions', () => {
	describe('synchronization', () => {
		it('should schedule at launch', async () => {
			expect(await getNotices(await createNotifyingStore())).toMatchObject([
				{ invoiceId, kind: 'follow_up', fireAt: '2027-03-02T09:00:00.000Z' },
			]);
		});

		it('should reschedule after a reminder', async () => {
			const store = await createNotifyingStore();
			await store.actions.markMessageSent({ invoiceId, stage: 'friendly' });
			expect(await getNotices(store)).toMatchObject([{ fireAt: '2027-03-09T09:00:00.000Z' }]);
		});

		it('should reschedule at a new reminder time', async () => {
			const store = await createNotifyingStore();
			await store.actions.updateSettings({ reminderTime: '18:30' });
			expect(await getNotices(store)).toMatchObject([{ fireAt: '2027-03-02T18:30:00.000Z' }]);
		});

		it('should update the text for a new invoice number', async () => {
			const store = await createNotifyingStore();
			await store.actions.restoreRecords({
				...store.getRecords(),
				invoices: buildInvoices({ number: 'B-2' }),
			});
			expect(await getNotices(store)).toMatchObject([{ text: 'B-2: Follow-up due' }]);
		});

		it('should reschedule an elapsed notice on foreground', async () => {
			const store = await createNotifyingStore();
			store.services.setNow('2027-03-02T10:00');
			await store.actions.refreshApp();
			expect(await getNotices(store)).toMatchObject([{ fireAt: '2027-03-03T09:00:00.000Z' }]);
		});

		it('should not reschedule an unchanged notice', async () => {
			const store = await createNotifyingStore();
			const scheduleSpy = jest.spyOn(store.services.notifier, 'schedule');
			await store.actions.addNote({ invoiceId, text: 'Called' });
			await flushPromises();
			expect(scheduleSpy).not.toHaveBeenCalled();
		});

		it('should keep the notices when the records cannot be read', async () => {
			const { services } = await createNotifyingStore();
			services.storage.failNextRead();
			const store = await launchStore(services);
			await store.actions.refreshApp();
			expect(await getNotices(store)).toHaveLength(1);
		});
	});

	describe.each<ActionCase>([
		['a full payment', (actions) => actions.logPayment(FULL_PAYMENT)],
		['archiving', (actions) => actions.archiveInvoice(invoiceId)],
		['deleting', (actions) => actions.deleteInvoice(invoiceId)],
		['erasing everything', (actions) => actions.eraseRecords()],
	])('after %s', (_description, runAction) => {
		it('should leave no pending notice', async () => {
			const store = await createNotifyingStore({ promises: [buildPromise()] });
			await runAction(store.actions);
			expect(await getNotices(store)).toEqual([]);
		});

		it('should cancel the notices even when they cannot be listed', async () => {
			const store = await createNotifyingStore();
			jest
				.spyOn(store.services.notifier, 'getScheduled')
				.mockRejectedValue(new Error('listing failed'));
			await runAction(store.actions);
			expect(await getNotices(store)).toEqual([]);
		});
	});

	describe('a notice that cannot be scheduled', () => {
		async function savePromiseWithFailingNotice() {
			const store = await createNotifyingStore();
			jest
				.spyOn(store.services.notifier, 'schedule')
				.mockRejectedValueOnce(new Error('scheduling failed'));
			await store.actions.savePromise({ invoiceId, promisedDate: '2027-03-10' });
			return store;
		}

		it('should not stop the other notices', async () => {
			expect(await getNotices(await savePromiseWithFailingNotice())).toMatchObject([
				{ kind: 'follow_up' },
			]);
		});

		it('should be logged with its cause', async () => {
			const { services } = await savePromiseWithFailingNotice();
			await flushPromises();
			expect(services.logger.getEntries()).toEqual([
				{ operation: 'scheduleNotice', error: new Error('scheduling failed') },
			]);
		});

		it('should be retried on foreground', async () => {
			const store = await savePromiseWithFailingNotice();
			await store.actions.refreshApp();
			expect(await getNotices(store)).toMatchObject([{ kind: 'promise' }, { kind: 'follow_up' }]);
		});
	});

	describe('permission', () => {
		it('should not be requested before notifications are switched on', async () => {
			const { actions, services } = await createTestStore();
			await actions.refreshApp();
			await actions.setNotificationsOn(false);
			expect(services.notifier.getPermissionRequestCount()).toBe(0);
		});

		it('should schedule the notices when granted', async () => {
			const store = await createTestStore();
			await store.actions.setNotificationsOn(true);
			expect(await getNotices(store)).toHaveLength(1);
		});

		it('should leave notifications off when denied', async () => {
			const store = await createTestStore();
			store.services.notifier.setPermission('denied');
			await store.actions.setNotificationsOn(true);
			expect(store.getState()).toMatchObject({
				isNotificationPermissionDenied: true,
				records: { settings: { notificationsOn: false } },
			});
		});

		it('should turn notifications off on foreground when revoked', async () => {
			const store = await createNotifyingStore();
			store.services.notifier.setPermission('denied');
			await store.actions.refreshApp();
			expect(store.getState()).toMatchObject({
				isNotificationPermissionDenied: true,
				records: { settings: { notificationsOn: false } },
			});
		});

		it('should clear the denial on foreground once granted', async () => {
			const store = await createTestStore();
			store.services.notifier.setPermission('denied');
			await store.actions.setNotificationsOn(true);
			store.services.notifier.setPermission('granted');
			await store.actions.refreshApp();
			expect(store.getState().isNotificationPermissionDenied).toBe(false);
		});
	});

	describe('undo', () => {
		it.each<ActionCase>([
			[
				'a reminder',
				(actions) => actions.markMessageSent({ invoiceId: 'invoice-2', stage: 'friendly' }),
			],
			['a payment', (actions) => actions.logPayment(FULL_PAYMENT)],
			['a promise', (actions) => actions.savePromise({ invoiceId, promisedDate: '2027-03-20' })],
			[
				'a pause',
				(actions) =>
					actions.pauseInvoice({ invoiceId, reason: 'disputed', resumeDate: '2027-03-20' }),
			],
			['archiving', (actions) => actions.archiveInvoice(invoiceId)],
		])(
			'should restore the records with their notices after %s',
			async (_description, runAction) => {
				const store = await createNotifyingStore({
					invoices: buildInvoices({}, {}),
					promises: [buildPromise()],
				});
				const expectedRecords = store.getRecords();
				const expectedNotices = await getNotices(store);
				const change = await runAction(store.actions);
				expect(await getNotices(store)).not.toEqual(expectedNotices);
				await store.actions.undoChange(change);
				expect(store.getRecords()).toEqual(expectedRecords);
				expect(await getNotices(store)).toEqual(expectedNotices);
			},
		);
	});
});
