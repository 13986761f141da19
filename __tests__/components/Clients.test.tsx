import { screen } from '@testing-library/react-native';

import {
	buildClient,
	buildInvoice,
	buildPayment,
	buildPromise,
} from '@/__tests__/support/builders';
import {
	enterText,
	pressButton,
	pressMenuItem,
	pressRadio,
} from '@/__tests__/support/interactions';
import { buildPaidInvoices } from '@/__tests__/support/paidInvoices';
import { renderApp, type RenderAppOptions } from '@/__tests__/support/renderApp';
import { buildInvoices } from '@/__tests__/support/scenario';
import {
	getButton,
	getFieldMessage,
	getFieldValue,
	getHeading,
	getListedNumbers,
	queryButton,
} from '@/__tests__/support/screenQueries';

function renderClient(options: RenderAppOptions = {}) {
	return renderApp({ clients: [buildClient()], route: '/clients/client-1', ...options });
}

describe('Clients', () => {
	it('should add the first client from the empty state', async () => {
		await renderApp();
		await pressButton('Clients');
		expect(getHeading('No clients yet')).toBeOnTheScreen();

		await pressButton('Add client');
		await enterText('Name', 'Harbor Press');
		await pressButton('Save client');

		expect(getButton('Harbor Press')).toHaveTextContent(/No invoices/);
	});

	it('should show the outstanding total per currency', async () => {
		await renderApp({
			invoices: buildInvoices({ amountMinor: 17_360 }, { amountMinor: 8000 }, { currency: 'GBP' }),
			payments: [buildPayment({ amountMinor: 17_360 })],
			route: '/clients',
		});

		expect(getButton('Acme Studio')).toHaveTextContent(/€80\.00.*£1,000\.00/);
	});
});

describe('Client Detail', () => {
	it("should list all of the client's own invoices", async () => {
		await renderApp({
			clients: [buildClient(), buildClient({ id: 'client-2', name: 'Harbor Press' })],
			invoices: buildInvoices({}, { clientId: 'client-2' }, { status: 'archived' }),
			route: '/clients',
		});

		await pressButton('Acme Studio');

		expect(getListedNumbers()).toEqual(['INV-1', 'INV-3']);
	});

	describe('editing', () => {
		it('should show the saved contact note', async () => {
			await renderClient();
			await pressButton('Edit');

			await enterText('Contact note (optional)', 'Pays on Fridays');
			await pressButton('Save client');

			expect(screen.getByText('Pays on Fridays')).toBeOnTheScreen();
		});

		it('should reject a malformed email address', async () => {
			await renderClient();
			await pressButton('Edit');

			await enterText('Email (optional)', 'billing.example.com');
			await pressButton('Save client');

			expect(getFieldMessage('Email (optional)')).toBe('Enter one address, like name@example.com');
		});
	});

	describe('deleting', () => {
		it('should remove a client without invoices', async () => {
			await renderClient({ route: '/clients' });
			await pressButton('Acme Studio');

			await pressMenuItem('Delete client');
			await pressButton('Delete');

			expect(getHeading('No clients yet')).toBeOnTheScreen();
		});

		it('should explain why a client with an invoice stays', async () => {
			await renderClient({ invoices: buildInvoices({ status: 'archived' }) });

			await pressMenuItem('Delete client');

			expect(screen.getByText(/They have 1 invoice\./)).toBeOnTheScreen();
			expect(queryButton('Delete')).toBeNull();
		});
	});

	describe('payment history', () => {
		it('should show the median delay on Pro', async () => {
			await renderClient({ ...buildPaidInvoices([3, 12, 40]), isPro: true });

			expect(screen.getByText('Usually pays 12 days late')).toBeOnTheScreen();
		});

		it('should be locked on Free', async () => {
			await renderClient({ ...buildPaidInvoices([3, 12, 40]), isPro: false });

			expect(getButton('Payment history')).toHaveTextContent(/Pro/);
			expect(screen.queryByText(/12 days/)).toBeNull();
		});
	});

	describe('statement', () => {
		const invoices = [buildInvoice()];

		it('should reach the share sheet as a PDF on Pro', async () => {
			const { services } = await renderClient({ invoices, isPro: true });

			await pressButton('Share statement');

			expect(services.sharing.getSharedItems()).toMatchObject([
				{ fileName: 'Statement Acme Studio 2027-03-02.pdf' },
			]);
		});

		it('should report a failure', async () => {
			const { services } = await renderClient({ invoices, isPro: true });
			services.sharing.setNextShareResult('failed');

			await pressButton('Share statement');

			expect(screen.getByText("Couldn't create the statement, try again")).toBeOnTheScreen();
		});

		it('should open the Paywall on Free', async () => {
			const { getPathname } = await renderClient({ invoices, isPro: false });

			await pressButton('Share statement');

			expect(getPathname()).toBe('/paywall');
		});
	});

	describe('split payment', () => {
		/** INV-2 is the older of the two invoices of EUR 1,000.00. INV-3 is JPY 5,000. */
		async function enterReceivedAmount(amount: string) {
			const yenInvoice = { currency: 'JPY', amountMinor: 5000 };
			const invoices = buildInvoices({}, { dueDate: '2027-02-15' }, yenInvoice);
			const app = await renderClient({ invoices, isPro: false });
			await pressButton('Log payment');
			await enterText('Amount received', amount);
			return app;
		}

		it('should offer to mark a promise that it covers as kept', async () => {
			const promises = [buildPromise({ amountMinor: 40_000, promisedDate: '2027-03-25' })];
			const { store } = await renderClient({ invoices: [buildInvoice()], promises });
			await pressButton('Log payment');
			await enterText('Amount received', '400');
			await pressButton('Save payment');

			await pressButton('Mark promise kept');

			expect(store.state.getState().records.promises).toMatchObject([{ state: 'kept' }]);
		});

		it('should keep a typed amount when the currency changes', async () => {
			await enterReceivedAmount('1200');

			await pressRadio('JPY');

			expect(getFieldValue('Amount for INV-3')).toBe('1200');
		});

		it('should allocate to the oldest due date first', async () => {
			await enterReceivedAmount('1200');

			expect(getFieldValue('Amount for INV-2')).toBe('1000.00');
			expect(getFieldValue('Amount for INV-1')).toBe('200.00');
		});

		it('should save edited shares', async () => {
			await enterReceivedAmount('1200');

			await enterText('Amount for INV-2', '700');
			await enterText('Amount for INV-1', '500');
			await pressButton('Save payment');

			expect(getButton('INV-2')).toHaveTextContent(/€300\.00/);
			expect(getButton('INV-1')).toHaveTextContent(/€500\.00/);
		});

		it('should reject shares that differ from the amount', async () => {
			await enterReceivedAmount('1200');

			await enterText('Amount for INV-1', '100');
			await pressButton('Save payment');

			expect(getFieldMessage('Amount received')).toBe('The amounts below add up to €1,100.00');
		});

		it('should clear that error once the shares match the amount', async () => {
			await enterReceivedAmount('1200');
			await enterText('Amount for INV-1', '100');
			await pressButton('Save payment');

			await enterText('Amount for INV-1', '200');

			expect(getFieldMessage('Amount received')).toBe('From Acme Studio');
		});

		it('should pay only the invoices of the chosen currency', async () => {
			const { store } = await enterReceivedAmount('1200');

			await pressRadio('JPY');
			await pressButton('Save payment');

			expect(store.state.getState().records.payments).toMatchObject([
				{ invoiceId: 'invoice-3', amountMinor: 1200 },
			]);
		});

		it('should keep the shares after a failed write', async () => {
			const { services } = await enterReceivedAmount('1200');
			services.storage.failNextWrite();

			await pressButton('Save payment');

			expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
			expect(getFieldValue('Amount for INV-1')).toBe('200.00');
		});
	});
});
