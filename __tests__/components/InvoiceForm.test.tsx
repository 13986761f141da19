import { screen } from '@testing-library/react-native';

import { buildClient, buildInvoice, buildPayment } from '@/__tests__/support/builders';
import {
	doublePressButton,
	enterText,
	navigateBack,
	pressButton,
	pressRadio,
	selectDate,
	selectOption,
} from '@/__tests__/support/interactions';
import { renderApp, type RenderAppOptions } from '@/__tests__/support/renderApp';
import { buildInvoices } from '@/__tests__/support/scenario';
import {
	getButton,
	getFieldMessage,
	getFieldValue,
	getHeading,
	getQueueRows,
} from '@/__tests__/support/screenQueries';

const NEW_ROUTE = '/invoices/new';
const EDIT_ROUTE = '/invoices/invoice-1/edit';
const invoices = [buildInvoice()];

async function fillFirstInvoice(options: RenderAppOptions = {}) {
	const app = await renderApp({ route: NEW_ROUTE, ...options });
	await enterText('Client name', 'Harbor Press');
	await enterText('Invoice number', 'INV-7');
	await enterText('Amount', '250');
	return app;
}

describe('Invoice Form', () => {
	it('should not re-render the Queue while the user types', async () => {
		await renderApp({ invoices, route: NEW_ROUTE });
		const getQueueTitle = () => screen.getByText('Dueward', { includeHiddenElements: true });
		const propsBeforeTyping = getQueueTitle().props;

		await enterText('Amount', '250');

		expect(getQueueTitle().props).toBe(propsBeforeTyping);
	});

	describe('adding', () => {
		it('should open Invoice Detail with the inline client after a save', async () => {
			await fillFirstInvoice();

			await pressButton('Save invoice');

			expect(getHeading('INV-7')).toBeOnTheScreen();
			expect(screen.getByText('Harbor Press')).toBeOnTheScreen();
		});

		it('should show the invoice on the Queue after Back', async () => {
			await fillFirstInvoice();
			await pressButton('Save invoice');

			await navigateBack();

			expect(getQueueRows()).toEqual(['Upcoming', 'INV-7']);
		});

		it('should save the values from the native pickers', async () => {
			const { store } = await renderApp({ invoices, route: NEW_ROUTE, now: '2027-03-21' });

			await selectOption('Client', 'client-1');
			await selectOption('Currency', 'BHD');
			await enterText('Amount', '12.435');
			await selectDate('Issue date', '2027-03-10');
			await selectDate('Due date', '2027-04-02');
			await pressButton('Save invoice');

			expect(store.state.getState().records.invoices[1]).toMatchObject({
				clientId: 'client-1',
				currency: 'BHD',
				amountMinor: 12_435,
				issueDate: '2027-03-10',
				dueDate: '2027-04-02',
			});
		});

		it('should set the due date from a payment term', async () => {
			await renderApp({ route: NEW_ROUTE, now: '2027-03-21' });

			await pressRadio('14 days');

			expect(getButton('Due date, Apr 4, 2027')).toBeOnTheScreen();
		});

		it('should move an untouched issue date back from a past due date', async () => {
			await renderApp({ route: NEW_ROUTE, now: '2027-03-21' });

			await selectDate('Due date', '2027-03-12');

			expect(getButton('Issue date, Feb 10, 2027')).toBeOnTheScreen();
		});

		it("should take the terms of the selected client's last invoice", async () => {
			const { store } = await renderApp({
				clients: [buildClient(), buildClient({ id: 'client-2', name: 'Birch' })],
				invoices: buildInvoices(
					{ clientId: 'client-1', currency: 'CHF', issueDate: '2027-01-01', dueDate: '2027-01-08' },
					{ clientId: 'client-2', currency: 'GBP', issueDate: '2027-02-01', dueDate: '2027-02-15' },
				),
				route: NEW_ROUTE,
				now: '2027-03-21',
			});

			await selectOption('Client', 'client-1');
			await enterText('Amount', '250');
			await pressButton('Save invoice');

			expect(store.state.getState().records.invoices[2]).toMatchObject({
				currency: 'CHF',
				dueDate: '2027-03-28',
			});
		});

		it('should save the reference', async () => {
			const { store } = await fillFirstInvoice();

			await enterText('Reference or job (optional)', 'PO 7731');
			await pressButton('Save invoice');

			expect(store.state.getState().records.invoices[0]?.reference).toBe('PO 7731');
		});

		it('should parse a decimal comma in a German locale', async () => {
			const locale = { languageTag: 'de-DE', decimalSeparator: ',', currency: 'EUR' } as const;
			await fillFirstInvoice({ locale });

			await enterText('Amount', '123,00');
			await pressButton('Save invoice');

			expect(screen.getByText('123,00 €')).toBeOnTheScreen();
		});
	});

	describe('invalid input', () => {
		it('should show an error at each empty required field', async () => {
			await renderApp({ route: NEW_ROUTE });

			await pressButton('Save invoice');

			expect(getFieldMessage('Client name')).toBe("Enter the client's name");
			expect(getFieldMessage('Invoice number')).toBe('Enter the invoice number');
			expect(getFieldMessage('Amount')).toBe('Enter an amount');
		});

		it('should reject a due date before a picked issue date', async () => {
			await fillFirstInvoice({ now: '2027-03-21' });
			await selectDate('Issue date', '2027-03-21');

			await selectDate('Due date', '2027-03-20');
			await pressButton('Save invoice');

			expect(screen.getByText('Due date must be on or after the issue date')).toBeOnTheScreen();
		});

		it('should reject a number that the client already has', async () => {
			await renderApp({ invoices, route: `${NEW_ROUTE}?clientId=client-1` });

			await enterText('Invoice number', ' inv-1 ');
			await pressButton('Save invoice');

			expect(getFieldMessage('Invoice number')).toMatch(/already has an invoice with this number/);
		});

		it('should clear the amount error that another currency resolves', async () => {
			await fillFirstInvoice({ locale: { currency: 'JPY' } });
			await enterText('Amount', '8.5');
			await pressButton('Save invoice');
			expect(getFieldMessage('Amount')).toBe('JPY amounts have no decimals');

			await selectOption('Currency', 'EUR');

			expect(getFieldMessage('Amount')).toBeUndefined();
		});
	});

	describe('saving', () => {
		it('should mark Save as busy during the write', async () => {
			const { services } = await fillFirstInvoice();
			jest.spyOn(services.storage, 'multiSet').mockReturnValue(new Promise(() => undefined));

			await pressButton('Save invoice');

			expect(getButton('Save invoice')).toBeBusy();
		});

		it('should keep the form after a failed write', async () => {
			const { services } = await fillFirstInvoice();
			services.storage.failNextWrite();

			await pressButton('Save invoice');

			expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
			expect(getFieldValue('Client name')).toBe('Harbor Press');
			expect(getFieldValue('Amount')).toBe('250');
		});

		it('should save once on a double tap', async () => {
			const { services, store } = await fillFirstInvoice();

			await doublePressButton('Save invoice');

			expect(store.state.getState().records.invoices).toHaveLength(1);
			expect(services.haptics.getPlayedFeedback()).toEqual(['success']);
		});
	});

	describe('editing', () => {
		const payments = [buildPayment({ amountMinor: 95_000 })];

		it('should return to a paid invoice when the amount is reduced to the paid sum', async () => {
			await renderApp({ invoices, payments, route: '/invoices/invoice-1' });
			await pressButton('Edit');

			await enterText('Amount', '950');
			await pressButton('Save invoice');

			expect(screen.getByText('Paid in full')).toBeOnTheScreen();
		});

		it('should explain that a payment locks the currency', async () => {
			await renderApp({ invoices, payments, route: EDIT_ROUTE });

			expect(screen.getByText(/The currency is fixed/)).toBeOnTheScreen();
		});

		it('should keep the amount in major units when the currency changes', async () => {
			const korunaInvoices = buildInvoices({ currency: 'CZK', amountMinor: 25_000 });
			await renderApp({ invoices: korunaInvoices, route: EDIT_ROUTE });

			await selectOption('Currency', 'JPY');
			await pressButton('Save invoice');

			expect(getButton(/, INV-1, /)).toHaveAccessibleName(/¥250/);
		});
	});

	describe('leaving', () => {
		it('should close without a confirmation when nothing is edited', async () => {
			const { getPathname } = await renderApp({ route: NEW_ROUTE });

			await navigateBack();

			expect(getPathname()).toBe('/');
		});

		it('should keep the edits on Keep editing', async () => {
			await fillFirstInvoice();

			await navigateBack();
			await pressButton('Keep editing');

			expect(getFieldValue('Client name')).toBe('Harbor Press');
		});

		it('should save nothing on Discard', async () => {
			await fillFirstInvoice();

			await navigateBack();
			await pressButton('Discard');

			expect(getHeading('No invoices yet')).toBeOnTheScreen();
		});
	});
});
