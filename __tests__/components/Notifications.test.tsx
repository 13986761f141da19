import { screen } from '@testing-library/react-native';

import { buildInvoice, buildPromise } from '@/__tests__/support/builders';
import { confirmDateTime, isDateTimePickerOpen } from '@/__tests__/support/dateTimePicker';
import { returnToForeground } from '@/__tests__/support/deviceEvents';
import {
	enterText,
	navigateBack,
	pressButton,
	pressMenuItem,
	runAction,
	setSwitch,
} from '@/__tests__/support/interactions';
import { renderApp } from '@/__tests__/support/renderApp';
import { buildInvoices } from '@/__tests__/support/scenario';
import {
	getButton,
	getFieldValue,
	getHeading,
	getSwitchValue,
	queryButton,
} from '@/__tests__/support/screenQueries';
import { createFakeServices } from '@/dev/services.fake';

const SWITCH_LABEL = 'Allow notifications';
const invoices = [buildInvoice({ dueDate: '2027-03-25' })];
const settings = { notificationsOn: true };

describe('Notifications', () => {
	describe('permission', () => {
		async function denyPermissionRequest() {
			const { services } = await renderApp({ route: '/settings' });
			services.notifier.setPermission('denied');
			await setSwitch(SWITCH_LABEL, true);
			return services;
		}

		it('should be requested only when the switch is turned on', async () => {
			const { services } = await renderApp({ invoices, route: '/settings' });
			expect(services.notifier.getPermissionRequestCount()).toBe(0);

			await setSwitch(SWITCH_LABEL, true);

			expect(services.notifier.getPermissionRequestCount()).toBe(1);
			expect(getSwitchValue(SWITCH_LABEL)).toBe(true);
		});

		it('should leave the switch off after a denial', async () => {
			await denyPermissionRequest();

			expect(getSwitchValue(SWITCH_LABEL)).toBe(false);
		});

		it('should link to the system settings after a denial', async () => {
			const { appLauncher } = await denyPermissionRequest();

			await pressButton('Open system settings');

			expect(appLauncher.getSystemSettingsOpenCount()).toBe(1);
		});

		it('should treat a revocation as a denial at the next foreground', async () => {
			const { services } = await renderApp({ invoices, settings, route: '/settings' });

			services.notifier.setPermission('denied');
			await returnToForeground();

			expect(getSwitchValue(SWITCH_LABEL)).toBe(false);
			expect(getButton('Open system settings')).toBeOnTheScreen();
		});

		it('should turn the switch on once the system grants it', async () => {
			const { notifier } = await denyPermissionRequest();

			notifier.setPermission('granted');
			await returnToForeground();

			expect(getSwitchValue(SWITCH_LABEL)).toBe(true);
		});

		it('should remove the banner once the system grants it', async () => {
			const { notifier } = await denyPermissionRequest();

			notifier.setPermission('granted');
			await returnToForeground();

			expect(queryButton('Open system settings')).toBeNull();
		});
	});

	describe('schedule', () => {
		it('should use the time from the native picker', async () => {
			const { services } = await renderApp({ invoices, settings, route: '/settings' });

			await pressButton('Reminder time');
			await confirmDateTime('2027-03-02T17:30');

			expect(services.notifier.getScheduledNotices()[0]?.fireAt).toBe('2027-03-26T17:30:00.000Z');
		});

		it.each([
			{ switchLabel: SWITCH_LABEL, expectedKinds: [] },
			{ switchLabel: 'Promise reminders', expectedKinds: ['follow_up', 'follow_up', 'follow_up'] },
		])(
			'should keep $expectedKinds with $switchLabel off',
			async ({ switchLabel, expectedKinds }) => {
				const promises = [buildPromise({ promisedDate: '2027-03-28' })];
				const { services } = await renderApp({ invoices, promises, settings, route: '/settings' });
				expect(services.notifier.getScheduledNotices()).toHaveLength(4);

				await setSwitch(switchLabel, false);

				expect(services.notifier.getScheduledNotices().map(({ kind }) => kind)).toEqual(
					expectedKinds,
				);
			},
		);

		it('should cancel the notices of a deleted invoice', async () => {
			const { services } = await renderApp({ invoices, settings, route: '/invoices/invoice-1' });
			expect(services.notifier.getScheduledNotices()).toHaveLength(3);

			await pressMenuItem('Delete');
			await pressButton('Delete');

			expect(services.notifier.getScheduledNotices()).toEqual([]);
		});
	});

	describe('tap on a cold start', () => {
		function launchFromNotice(invoiceId: string) {
			const services = createFakeServices();
			services.notifier.tapDeliveredNotice(invoiceId);
			return renderApp({ services, invoices, settings });
		}

		it('should open Invoice Detail', async () => {
			await launchFromNotice('invoice-1');

			expect(getHeading('INV-1')).toBeOnTheScreen();
		});

		it('should return to the Queue on the first Back', async () => {
			const { getPathname } = await launchFromNotice('invoice-1');
			expect(getPathname()).toBe('/invoices/invoice-1');

			await navigateBack();

			expect(getPathname()).toBe('/');
		});

		it('should report a deleted invoice on the Queue', async () => {
			const { getPathname } = await launchFromNotice('deleted-invoice');

			expect(getPathname()).toBe('/');
			expect(screen.getByText('Invoice no longer exists')).toBeOnTheScreen();
		});
	});

	describe('tap in the foreground', () => {
		it('should not open a second copy of the visible invoice', async () => {
			const { services, getPathname } = await renderApp({ invoices, route: '/invoices/invoice-1' });

			await runAction(() => services.notifier.tapDeliveredNotice('invoice-1'));
			await navigateBack();

			expect(getPathname()).toBe('/');
		});

		it('should return to the Invoice Detail that another screen covers', async () => {
			const { services, getPathname } = await renderApp({ invoices, route: '/invoices/invoice-1' });
			await pressButton('Edit');

			await runAction(() => services.notifier.tapDeliveredNotice('invoice-1'));
			expect(getPathname()).toBe('/invoices/invoice-1');
			await navigateBack();

			expect(getPathname()).toBe('/');
		});

		it('should ask before it closes a form with edits', async () => {
			const { services } = await renderApp({ invoices, route: '/invoices/invoice-1' });
			await pressButton('Edit');
			await enterText('Amount', '250');

			await runAction(() => services.notifier.tapDeliveredNotice('invoice-1'));
			await pressButton('Keep editing');

			expect(getFieldValue('Amount')).toBe('250');
		});

		it("should replace another invoice's detail", async () => {
			const { services, getPathname } = await renderApp({
				invoices: buildInvoices({}, {}),
				route: '/invoices/invoice-1',
			});

			await runAction(() => services.notifier.tapDeliveredNotice('invoice-2'));
			expect(getHeading('INV-2')).toBeOnTheScreen();
			await navigateBack();

			expect(getPathname()).toBe('/');
		});

		it('should close the dialog of the previous screen', async () => {
			const { services } = await renderApp({
				invoices: buildInvoices({}, {}),
				route: '/invoices/invoice-1',
			});
			await pressMenuItem('Delete');

			await runAction(() => services.notifier.tapDeliveredNotice('invoice-2'));

			expect(queryButton('Delete')).toBeNull();
			expect(getHeading('INV-2')).toBeOnTheScreen();
		});

		it('should close the date picker of the previous screen', async () => {
			const { services } = await renderApp({ invoices, route: '/invoices/new' });
			await pressButton(/^Due date/);
			expect(isDateTimePickerOpen()).toBe(true);

			await runAction(() => services.notifier.tapDeliveredNotice('invoice-1'));

			expect(isDateTimePickerOpen()).toBe(false);
		});

		it('should close the date picker of a screen that it removes', async () => {
			const { services } = await renderApp({ invoices, route: '/invoices/invoice-1' });
			await pressButton('Edit');
			await pressButton(/^Due date/);

			await runAction(() => services.notifier.tapDeliveredNotice('invoice-1'));

			expect(isDateTimePickerOpen()).toBe(false);
		});

		it('should keep the edits of the form that it covers', async () => {
			const { services } = await renderApp({ invoices, route: '/invoices/new' });
			await enterText('Amount', '250');

			await runAction(() => services.notifier.tapDeliveredNotice('invoice-1'));
			await navigateBack();

			expect(getFieldValue('Amount')).toBe('250');
		});

		it('should report a deleted invoice on the Queue', async () => {
			const { services, getPathname } = await renderApp({ invoices, route: '/clients' });

			await runAction(() => services.notifier.tapDeliveredNotice('deleted-invoice'));

			expect(getPathname()).toBe('/');
			expect(screen.getByText('Invoice no longer exists')).toBeOnTheScreen();
		});
	});
});
