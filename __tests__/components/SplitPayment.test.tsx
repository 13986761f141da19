import { screen } from '@testing-library/react-native';

import { buildInvoice, buildPause, buildPromise } from '@/__tests__/support/builders';
import { enterText, pressButton, pressRadio } from '@/__tests__/support/interactions';
import { renderApp } from '@/__tests__/support/renderApp';
import { buildInvoices } from '@/__tests__/support/scenario';
import { getButton, getFieldMessage, getFieldValue } from '@/__tests__/support/screenQueries';

const route = '/clients/client-1';

describe('Split Payment', () => {
	/** INV-2 is the older of the two invoices of EUR 1,000.00. INV-3 is JPY 5,000. */
	async function enterReceivedAmount(amount: string) {
		const yenInvoice = { currency: 'JPY', amountMinor: 5000 };
		const invoices = buildInvoices({}, { dueDate: '2027-02-15' }, yenInvoice);
		const app = await renderApp({ route, invoices, isPro: false });
		await pressButton('Log payment');
		await enterText('Amount received', amount);
		return app;
	}

	it('should keep a promise that it covers', async () => {
		const promises = [buildPromise({ amountMinor: 40_000, promisedDate: '2027-03-25' })];
		const { store } = await renderApp({ route, invoices: [buildInvoice()], promises });
		await pressButton('Log payment');
		await enterText('Amount received', '400');

		await pressButton('Save payment');

		expect(store.state.getState().records.promises).toMatchObject([{ state: 'kept' }]);
	});

	it('should not overwrite typed allocations when the amount is typed', async () => {
		const invoices = buildInvoices(
			{},
			{ amountMinor: 60_000 },
			{ amountMinor: 80_000 },
			{ amountMinor: 45_000 },
		);
		const { store } = await renderApp({ route, invoices });
		await pressButton('Log payment');
		await enterText('Amount for INV-1', '500');
		await enterText('Amount for INV-4', '');

		await enterText('Amount received', '1900');
		await pressButton('Save payment');

		expect(store.state.getState().records.payments).toMatchObject([
			{ invoiceId: 'invoice-1', amountMinor: 50_000 },
			{ invoiceId: 'invoice-2', amountMinor: 60_000 },
			{ invoiceId: 'invoice-3', amountMinor: 80_000 },
		]);
	});

	it('should show what is left to assign', async () => {
		await enterReceivedAmount('1200');

		await enterText('Amount for INV-1', '150');

		expect(screen.getByLabelText('Left to assign, €50.00')).toBeOnTheScreen();
	});

	it('should follow an Undo while it is open', async () => {
		await enterReceivedAmount('1200');
		await pressButton('Save payment');
		await pressButton('Log payment');

		await pressButton('Undo');

		expect(getFieldValue('Amount received')).toBe('2000.00');
	});

	it('should drop an error that the other currency does not have', async () => {
		await enterReceivedAmount('3000');
		await pressButton('Save payment');

		await pressRadio('JPY');

		expect(getFieldMessage('Amount received')).toBe('From Acme Studio');
	});

	it.each([
		[
			'Disputed until Mar 10',
			{ invoices: buildInvoices({ pause: buildPause({ reason: 'disputed' }) }) },
		],
		['Payment promised for Mar 10', { invoices: [buildInvoice()], promises: [buildPromise()] }],
	])('should show "%s" in its row', async (expectedText, records) => {
		await renderApp({ route: `${route}/payment`, ...records });

		expect(screen.getByText(expectedText)).toBeOnTheScreen();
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

	it('should save edited allocations', async () => {
		await enterReceivedAmount('1200');

		await enterText('Amount for INV-2', '700');
		await enterText('Amount for INV-1', '500');
		await pressButton('Save payment');

		expect(getButton(/, INV-2, /)).toHaveAccessibleName(/€300\.00/);
		expect(getButton(/, INV-1, /)).toHaveAccessibleName(/€500\.00/);
	});

	it('should reject allocations that differ from the amount', async () => {
		await enterReceivedAmount('1200');

		await enterText('Amount for INV-1', '100');
		await pressButton('Save payment');

		expect(getFieldMessage('Amount received')).toBe('The amounts below add up to €1,100.00');
	});

	it('should clear the sum error once the allocations match the amount', async () => {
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

	it('should keep the allocations after a failed write', async () => {
		const { services } = await enterReceivedAmount('1200');
		services.storage.failNextWrite();

		await pressButton('Save payment');

		expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
		expect(getFieldValue('Amount for INV-1')).toBe('200.00');
	});
});
