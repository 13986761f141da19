import { buildRecords } from '@/__tests__/support/builders';
import { createTestStore, launchStore, type TestStore } from '@/__tests__/support/testStore';
import type { NotificationPermission } from '@/dev/notifier.fake';

async function createDeniedStore() {
	const store = await createTestStore();
	store.services.notifier.setPermission('denied');
	await store.actions.setNotificationsOn(true);
	return store;
}

async function changeSystemPermission(store: TestStore, permission: NotificationPermission) {
	store.services.notifier.setPermission(permission);
	await store.actions.refreshApp();
}

async function restoreSettings(notificationsOn: boolean) {
	const store = await createTestStore();
	await store.actions.restoreRecords(buildRecords({ settings: { notificationsOn } }));
	return store;
}

describe('notification permission', () => {
	describe('granted in system settings', () => {
		it('should turn notifications on after a denial', async () => {
			const store = await createDeniedStore();
			await changeSystemPermission(store, 'granted');
			expect(store.getRecords().settings.notificationsOn).toBe(true);
		});

		it('should turn notifications on after a denial in an earlier launch', async () => {
			const store = await launchStore((await createDeniedStore()).services);
			await changeSystemPermission(store, 'granted');
			expect(store.getRecords().settings.notificationsOn).toBe(true);
		});

		it('should turn notifications on again after a revocation', async () => {
			const store = await createTestStore({ settings: { notificationsOn: true } });
			await changeSystemPermission(store, 'denied');
			await changeSystemPermission(store, 'granted');
			expect(store.getRecords().settings.notificationsOn).toBe(true);
		});

		it('should leave notifications off when they were never turned on', async () => {
			const store = await createTestStore();
			await changeSystemPermission(store, 'granted');
			expect(store.getRecords().settings.notificationsOn).toBe(false);
		});

		it('should leave notifications off once the user has turned them off', async () => {
			const store = await createDeniedStore();
			await changeSystemPermission(store, 'granted');
			await store.actions.setNotificationsOn(false);
			await store.actions.refreshApp();
			expect(store.getRecords().settings.notificationsOn).toBe(false);
		});
	});

	describe('after a restore', () => {
		it.each([
			[1, true],
			[0, false],
		])('should be requested %i times with notificationsOn %s', async (expectedCount, isOn) => {
			const { actions, services } = await restoreSettings(isOn);
			await actions.requestPermissionAfterRestore();
			expect(services.notifier.getPermissionRequestCount()).toBe(expectedCount);
		});

		it('should keep notifications on when a foreground event precedes the request', async () => {
			const store = await restoreSettings(true);
			await store.actions.refreshApp();
			await store.actions.requestPermissionAfterRestore();
			expect(store.getRecords().settings.notificationsOn).toBe(true);
		});

		it('should report a denial', async () => {
			const store = await restoreSettings(true);
			store.services.notifier.setPermission('denied');
			await store.actions.requestPermissionAfterRestore();
			expect(store.getState()).toMatchObject({
				isNotificationPermissionDenied: true,
				records: { settings: { notificationsOn: false } },
			});
		});
	});
});
