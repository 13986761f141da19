import { screen } from '@testing-library/react-native';

import { buildPayment } from '@/__tests__/support/builders';
import {
	navigateBack,
	pressButton,
	pressRadio,
	runAction,
	setSwitch,
	submitPayment,
} from '@/__tests__/support/interactions';
import { renderApp, type RenderAppOptions } from '@/__tests__/support/renderApp';
import { buildInvoices } from '@/__tests__/support/scenario';
import { getButton, getHeading, queryButton } from '@/__tests__/support/screenQueries';
import { createFakeServices } from '@/dev/services.fake';

const DETAIL_ROUTE = '/invoices/invoice-1';
const settings = { notificationsOn: true };

function renderCheck(options: RenderAppOptions = {}) {
	return renderApp({ isPro: false, now: '2027-03-21', ...options });
}

describe('Check 8: payments', () => {
	const invoices = buildInvoices({ amountMinor: 100_000 });

	it('should show 600 outstanding after a payment of 400', async () => {
		await renderCheck({ invoices, route: DETAIL_ROUTE });

		await submitPayment('400');

		expect(screen.getByText('€600.00')).toBeOnTheScreen();
	});

	it('should become Paid after the remaining 600', async () => {
		await renderCheck({ invoices, route: DETAIL_ROUTE });
		await submitPayment('400');

		await submitPayment('600');

		expect(screen.getByText(/^Paid · Issued/)).toBeOnTheScreen();
	});

	it('should cancel the pending notices once paid', async () => {
		const { services } = await renderCheck({ invoices, settings, route: DETAIL_ROUTE });
		await submitPayment('400');
		expect(services.notifier.getScheduledNotices()).toHaveLength(3);

		await submitPayment('600');

		expect(services.notifier.getScheduledNotices()).toEqual([]);
	});
});

describe('Check 9: overpayment', () => {
	it('should block a payment of 700 with 600 outstanding', async () => {
		const invoices = buildInvoices({ amountMinor: 100_000 });
		const payments = [buildPayment({ amountMinor: 40_000 })];
		const { store } = await renderCheck({ invoices, payments, route: DETAIL_ROUTE });

		await submitPayment('700');

		expect(screen.getByText('Amount exceeds the outstanding €600.00')).toBeOnTheScreen();
		expect(store.state.getState().records.payments).toEqual(payments);
	});
});

describe('Check 10: notification tap', () => {
	it('should open Invoice Detail for the invoice of the notice', async () => {
		const invoices = buildInvoices({ dueDate: '2027-04-30' }, { dueDate: '2027-03-21' });
		const { services, getPathname } = await renderCheck({ invoices });
		await pressButton('Settings');
		await setSwitch('Allow notifications', true);
		const [firstNotice] = services.notifier.getScheduledNotices();

		await runAction(() => services.notifier.fireNotice(firstNotice?.localId ?? ''));

		expect(getPathname()).toBe('/invoices/invoice-2');
		expect(getHeading('INV-2')).toBeOnTheScreen();
	});
});

describe('Check 11: watermark', () => {
	const expectedRows = [
		'\uFEFFnumber,client,issue_date,due_date,currency,amount,paid,outstanding,status,days_overdue,promised_date',
		'INV-1,Acme Studio,2027-02-01,2027-03-01,EUR,1000.00,400.00,600.00,active,20,',
		'INV-2,Acme Studio,2027-02-01,2027-04-01,EUR,1000.00,0.00,1000.00,active,0,',
	];

	async function exportActiveInvoices({ isPro }: { isPro: boolean }) {
		const invoices = buildInvoices({}, { dueDate: '2027-04-01' }, { status: 'archived' });
		const { services } = await renderCheck({ invoices, payments: [buildPayment()], isPro });
		await pressButton('Settings');
		await pressButton('Export');
		await pressRadio('Active invoices');
		await pressButton('Export CSV');
		return services.sharing.getSharedItems()[0]?.text.trimEnd().split('\r\n');
	}

	it('should end the rows with the watermark on Free', async () => {
		const lines = await exportActiveInvoices({ isPro: false });

		expect(lines).toEqual([...expectedRows, 'Exported with the free version of the app']);
	});

	it('should have only the rows on Pro', async () => {
		expect(await exportActiveInvoices({ isPro: true })).toEqual(expectedRows);
	});
});

describe('Check 12: restore', () => {
	async function restoreAfterReinstall() {
		const services = createFakeServices({ isPro: false });
		services.billing.setRestorablePurchase();
		expect(await services.entitlementStorage.readEntitlement()).toBeUndefined();
		await renderApp({ services });
		await pressButton('Settings');
		expect(getButton('Free plan')).toBeOnTheScreen();
		await pressButton('Restore Purchases');
		return services;
	}

	it('should make Pro active', async () => {
		const { entitlementStorage } = await restoreAfterReinstall();

		expect(getButton('Dueward Pro')).toHaveTextContent(/Active/);
		expect(await entitlementStorage.readEntitlement()).toMatchObject({ isPro: true });
	});

	it('should unlock Reports', async () => {
		await restoreAfterReinstall();

		await navigateBack();
		await pressButton('Reports');

		expect(getHeading('Nothing to report yet')).toBeOnTheScreen();
		expect(queryButton('Unlock with Pro')).toBeNull();
	});
});
