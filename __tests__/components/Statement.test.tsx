import { screen } from '@testing-library/react-native';

import { buildInvoice } from '@/__tests__/support/builders';
import { advanceTime } from '@/__tests__/support/deviceEvents';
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

	it('should be shared once after a double tap', async () => {
		const { services } = await renderApp({ route, invoices });

		await pressButton('Share statement');
		await advanceTime(300);
		await pressButton('Share statement');

		expect(services.sharing.getSharedItems()).toHaveLength(1);
	});

	describe('with an unpaid archived invoice', () => {
		const options = {
			route,
			invoices: [
				...invoices,
				buildInvoice({ id: 'invoice-2', number: 'INV-2', status: 'archived' }),
			],
		};

		it('should name that invoice before sharing', async () => {
			const { services } = await renderApp(options);

			await pressButton('Share statement');

			expect(screen.getByText(/^INV-2 is archived and unpaid/)).toBeOnTheScreen();
			expect(services.sharing.getSharedItems()).toEqual([]);
		});

		it('should be shared once the user agrees', async () => {
			const { services } = await renderApp(options);

			await pressButton('Share statement');
			await pressButton('Share anyway');

			expect(services.sharing.getSharedItems()).toHaveLength(1);
		});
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
