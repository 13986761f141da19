import { screen } from '@testing-library/react-native';

import { buildPayment, buildPromise } from '@/__tests__/support/builders';
import { enterText, pressButton, setSwitch } from '@/__tests__/support/interactions';
import { renderApp, type RenderAppOptions } from '@/__tests__/support/renderApp';
import { buildInvoices } from '@/__tests__/support/scenario';
import { getButton, getFieldValue, getQueueRows } from '@/__tests__/support/screenQueries';

const recentInvoice = { dueDate: '2027-03-18', amountMinor: 25_000 };

/** Opens INV-1, the first of three overdue invoices of one client. */
async function openFirstMessage(options: RenderAppOptions = {}) {
	const invoices = buildInvoices({ amountMinor: 10_000 }, recentInvoice, recentInvoice);
	const app = await renderApp({ invoices, now: '2027-03-21', ...options });
	await pressButton('Send firm reminder');
	return app;
}

describe('one message per client', () => {
	it('should list the balances of the other invoices without a promise', async () => {
		await openFirstMessage({
			payments: [buildPayment({ invoiceId: 'invoice-2', amountMinor: 5000 })],
			promises: [buildPromise({ invoiceId: 'invoice-3', promisedDate: '2027-03-25' })],
		});

		await setSwitch('Include 1 other overdue invoice', true);

		expect(getFieldValue('Message')).toMatch(/€100\.00.*INV-2: €200\.00.*Total.*€300\.00/s);
	});

	it('should mark every included invoice as sent', async () => {
		await openFirstMessage();

		await setSwitch('Include 2 other overdue invoices', true);
		await pressButton('Mark as sent');

		expect(getQueueRows()).toEqual(['Upcoming', 'INV-1', 'INV-2', 'INV-3']);
	});
});

describe('consecutive messages', () => {
	it('should offer the next invoice with the progress', async () => {
		await openFirstMessage();

		await pressButton('Mark as sent');

		expect(getButton('INV-2')).toBeOnTheScreen();
		expect(screen.getByText('2 of 3')).toBeOnTheScreen();
	});

	it('should start the next message from its own text', async () => {
		await openFirstMessage();
		await enterText('Message', 'Any news?');
		await pressButton('Mark as sent');

		await pressButton('Next message');

		expect(getFieldValue('Message')).toMatch(/friendly reminder.*INV-2/);
	});

	it('should end on the nothing-due state', async () => {
		await openFirstMessage({ invoices: buildInvoices({}, recentInvoice) });

		await pressButton('Mark as sent');
		await pressButton('Next message');
		await pressButton('Mark as sent');

		expect(screen.getByText('Nothing due today')).toBeOnTheScreen();
	});

	it('should leave the remaining invoices due on Done for now', async () => {
		await openFirstMessage();
		await pressButton('Mark as sent');

		await pressButton('Done for now');

		expect(getQueueRows()).toEqual(['Needs action today', 'INV-2', 'INV-3', 'Upcoming', 'INV-1']);
	});

	it('should return to the edited message on Undo', async () => {
		await openFirstMessage();
		await enterText('Message', 'Any news?');
		await pressButton('Mark as sent');

		await pressButton('Undo');

		expect(getFieldValue('Message')).toBe('Any news?');
	});
});
