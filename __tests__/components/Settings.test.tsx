import { screen } from '@testing-library/react-native';

import { buildInvoice, buildPayment } from '@/__tests__/support/builders';
import { pressButton, pressRadio, setSwitch } from '@/__tests__/support/interactions';
import { renderApp } from '@/__tests__/support/renderApp';
import { buildInvoices } from '@/__tests__/support/scenario';
import { getButton, getHeading, getRadio, getSwitchValue } from '@/__tests__/support/screenQueries';

const invoices = [buildInvoice()];

describe('Settings', () => {
	it('should keep the appearance after a relaunch', async () => {
		const { relaunchApp } = await renderApp({ route: '/settings' });

		await pressRadio('Dark');
		await relaunchApp({ route: '/settings' });

		expect(getRadio('Dark')).toBeChecked();
	});

	it('should keep a switch unchanged after a failed write', async () => {
		const { services } = await renderApp({ route: '/settings' });
		services.storage.failNextWrite();

		await setSwitch('Promise reminders', false);

		expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
		expect(getSwitchValue('Promise reminders')).toBe(true);
	});

	it('should hide the error after a successful retry', async () => {
		const { services } = await renderApp({ route: '/settings' });
		services.storage.failNextWrite();
		await setSwitch('Promise reminders', false);

		await setSwitch('Promise reminders', false);

		expect(screen.queryByText("Couldn't save, try again")).toBeNull();
	});

	it("should link to the store's subscription page", async () => {
		const { services } = await renderApp({ isPro: true, route: '/settings' });
		const openManagement = jest.spyOn(services.billing, 'openSubscriptionManagement');

		await pressButton('Manage subscription');

		expect(openManagement).toHaveBeenCalledTimes(1);
	});

	it('should open the disclaimer', async () => {
		await renderApp({ route: '/settings' });

		await pressButton('Disclaimer');

		expect(screen.getByText(/accounting, legal, collection or financial advice/)).toBeOnTheScreen();
	});
});

describe('Erase all data', () => {
	it('should show the empty state after a relaunch', async () => {
		const { relaunchApp } = await renderApp({ invoices, route: '/settings' });
		await pressButton('Erase all data');

		await pressButton('Erase everything');
		await relaunchApp();

		expect(getHeading('No invoices yet')).toBeOnTheScreen();
	});

	it('should cancel the pending notices', async () => {
		const settings = { notificationsOn: true };
		const { services } = await renderApp({ invoices, settings, route: '/settings' });
		expect(services.notifier.getScheduledNotices()).toHaveLength(3);

		await pressButton('Erase all data');
		await pressButton('Erase everything');

		expect(services.notifier.getScheduledNotices()).toEqual([]);
	});

	it('should keep the records on Cancel', async () => {
		const { store } = await renderApp({ invoices, route: '/settings' });

		await pressButton('Erase all data');
		await pressButton('Cancel');

		expect(store.state.getState().records.invoices).toHaveLength(1);
	});
});

describe('Export', () => {
	const route = '/settings/export';

	it('should show an empty state without invoices', async () => {
		await renderApp({ route });

		expect(getHeading('Nothing to export yet')).toBeOnTheScreen();
	});

	it('should count the rows of a scope', async () => {
		await renderApp({ route, invoices: buildInvoices({}, { status: 'archived' }) });

		expect(getRadio(/All invoices/)).toHaveTextContent(/2 rows/);
	});

	it('should share the chosen scope', async () => {
		const { services } = await renderApp({ route, invoices, payments: [buildPayment()] });

		await pressRadio(/Payments/);
		await pressButton('Export CSV');

		expect(services.sharing.getSharedItems()).toMatchObject([
			{ fileName: 'dueward-payments-2027-03-02.csv' },
		]);
	});

	it('should not export a scope without rows', async () => {
		await renderApp({ route, invoices });

		await pressRadio(/Payments/);

		expect(getButton('No rows to export')).toBeDisabled();
	});

	it('should report a failed share', async () => {
		const { services } = await renderApp({ route, invoices });
		services.sharing.setNextShareResult('failed');

		await pressButton('Export CSV');

		expect(screen.getByText("Couldn't export, try again")).toBeOnTheScreen();
	});

	it('should navigate from the watermark note to the Paywall', async () => {
		const { getPathname } = await renderApp({ route, invoices, isPro: false });

		await pressButton('Remove it with Pro');

		expect(getPathname()).toBe('/paywall');
	});
});
