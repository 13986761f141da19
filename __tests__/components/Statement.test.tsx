import { screen } from '@testing-library/react-native';

import { buildInvoice } from '@/__tests__/support/builders';
import { pressButton } from '@/__tests__/support/interactions';
import { renderApp } from '@/__tests__/support/renderApp';

const route = '/clients/client-1';
const invoices = [buildInvoice()];

describe('Statement', () => {
	it('should be shared as a PDF on Pro', async () => {
		const { services } = await renderApp({ route, invoices, isPro: true });

		await pressButton('Share statement');

		expect(services.sharing.getSharedItems()).toMatchObject([
			{ fileName: 'Statement Acme Studio 2027-03-02.pdf' },
		]);
	});

	it('should report a failure', async () => {
		const { services } = await renderApp({ route, invoices, isPro: true });
		services.sharing.setNextShareResult('failed');

		await pressButton('Share statement');

		expect(screen.getByText("Couldn't create the statement, try again")).toBeOnTheScreen();
	});

	it('should open the Paywall on Free', async () => {
		const { getPathname } = await renderApp({ route, invoices, isPro: false });

		await pressButton('Share statement');

		expect(getPathname()).toBe('/paywall');
	});
});
