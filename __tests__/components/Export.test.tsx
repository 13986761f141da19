import { screen } from '@testing-library/react-native';

import { buildInvoice, buildPayment } from '@/__tests__/support/builders';
import { pressButton, pressRadio } from '@/__tests__/support/interactions';
import { renderApp } from '@/__tests__/support/renderApp';
import { buildInvoices } from '@/__tests__/support/scenario';
import { getButton, getHeading, getRadio } from '@/__tests__/support/screenQueries';

const invoices = [buildInvoice()];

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
