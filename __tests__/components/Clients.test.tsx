import { screen } from '@testing-library/react-native';

import { buildClient, buildPayment, buildPromise } from '@/__tests__/support/builders';
import {
	enterText,
	pressButton,
	pressMenuItem,
	selectOption,
} from '@/__tests__/support/interactions';
import { buildPaidInvoices } from '@/__tests__/support/paidInvoices';
import { renderApp, type RenderAppOptions } from '@/__tests__/support/renderApp';
import { buildInvoices, createScenario } from '@/__tests__/support/scenario';
import {
	getButton,
	getFieldMessage,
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

	it('should offer its actions on a tablet', async () => {
		await renderClient({ invoices: buildInvoices({}), window: { width: 820, height: 1180 } });

		await pressButton('Log payment');

		expect(screen.getByLabelText('Amount received')).toBeOnTheScreen();
	});

	describe('invoice rows', () => {
		const now = '2027-03-21';

		it.each([
			['2027-03-25', 'Promised · Mar 25'],
			['2027-03-20', 'Promise broken'],
		])('should show a promise for %s as %j', async (promisedDate, expectedText) => {
			const promises = [buildPromise({ promisedDate })];

			await renderClient({ invoices: buildInvoices({}), promises, now });

			expect(screen.getByText(expectedText)).toBeOnTheScreen();
		});

		it('should show a dispute', async () => {
			const { invoices } = createScenario().pauseInvoice('2027-03-25', {
				reason: 'disputed',
			}).after;

			await renderClient({ invoices, now });

			expect(screen.getByText('Disputed')).toBeOnTheScreen();
		});

		it('should not show the broken promise of an archived invoice', async () => {
			const promises = [buildPromise({ promisedDate: '2027-03-20', state: 'broken' })];

			await renderClient({ invoices: buildInvoices({ status: 'archived' }), promises, now });

			expect(screen.queryByText('Promise broken')).toBeNull();
		});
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

			expect(getFieldMessage('Email (optional)')).toBe(
				'Enter addresses like name@example.com, separated by commas',
			);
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

		it('should explain why a client with an invoice cannot be deleted', async () => {
			await renderClient({ invoices: buildInvoices({ status: 'archived' }) });

			await pressMenuItem('Delete client');

			expect(screen.getByText(/They have 1 invoice,/)).toBeOnTheScreen();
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
});

function renderClientWithContacts() {
	const client = buildClient({ email: 'a@example.com', phone: '+1 202 555 0143', language: 'fr' });
	return renderApp({ clients: [client], route: '/clients/client-1' });
}

describe("a client's contacts", () => {
	it.each([
		['Email a@example.com', 'mailto:a@example.com'],
		['Call +1 202 555 0143', 'tel:+12025550143'],
	])('should open "%s" as %s', async (button, expectedUrl) => {
		const { services } = await renderClientWithContacts();

		await pressButton(button);

		expect(services.appLauncher.getOpenedUrls()).toEqual([expectedUrl]);
	});

	it('should offer Copy when no app opens the address', async () => {
		const { services } = await renderClientWithContacts();
		services.appLauncher.setCanOpenUrls(false);
		await pressButton('Email a@example.com');

		await pressButton('Copy');

		expect(services.sharing.getClipboardText()).toBe('a@example.com');
	});
});

describe("a client's message language", () => {
	it.each([
		['de', 'de'],
		['', undefined],
	])('should store the option %j as %s', async (value, expectedLanguage) => {
		const { store } = await renderClientWithContacts();
		await pressButton('Edit');

		await selectOption('Message language', value);
		await pressButton('Save client');

		expect(store.state.getState().records.clients[0]?.language).toBe(expectedLanguage);
	});

	it('should be kept when another field changes', async () => {
		const { store } = await renderClientWithContacts();
		await pressButton('Edit');

		await enterText('Name', 'Birch');
		await pressButton('Save client');

		expect(store.state.getState().records.clients).toMatchObject([
			{ name: 'Birch', language: 'fr' },
		]);
	});
});
