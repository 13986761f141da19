import { screen } from '@testing-library/react-native';

import { buildClient, buildPause, buildPayment, buildPromise } from '@/__tests__/support/builders';
import { returnToForeground } from '@/__tests__/support/deviceEvents';
import { enterText, pressButton, pressRadio, setSwitch } from '@/__tests__/support/interactions';
import { renderApp, type RenderAppOptions } from '@/__tests__/support/renderApp';
import { renderMessagePreview } from '@/__tests__/support/renderMessagePreview';
import { buildInvoices } from '@/__tests__/support/scenario';
import {
	getButton,
	getFieldValue,
	getHeading,
	getQueueRows,
	getSwitchValue,
} from '@/__tests__/support/screenQueries';

const recentInvoice = { dueDate: '2027-03-18', amountMinor: 25_000 };

const clients = [
	buildClient(),
	buildClient({ id: 'client-2', name: 'Birch' }),
	buildClient({ id: 'client-3', name: 'Cedar' }),
];
const secondInvoice = { ...recentInvoice, clientId: 'client-2' };
const thirdInvoice = { ...recentInvoice, clientId: 'client-3' };

/** Opens INV-1. By default it is the first of three overdue invoices of different clients. */
async function openFirstMessage(options: RenderAppOptions = {}) {
	const invoices = buildInvoices({}, secondInvoice, thirdInvoice);
	const app = await renderApp({ clients, invoices, now: '2027-03-21', ...options });
	await pressButton('Send firm reminder');
	return app;
}

describe('a series that stays open overnight', () => {
	it('should offer to continue in place of a count of 0', async () => {
		const { services } = await openFirstMessage();
		await pressButton('Mark as sent');

		services.setNow('2027-03-22');
		await returnToForeground();

		expect(getHeading('Pick up where you left off')).toBeOnTheScreen();
	});
});

describe('one message per client', () => {
	const invoices = buildInvoices({ amountMinor: 10_000 }, recentInvoice, recentInvoice);

	it('should list the balances of the other invoices without a promise', async () => {
		await openFirstMessage({
			invoices,
			payments: [buildPayment({ invoiceId: 'invoice-2', amountMinor: 5000 })],
			promises: [buildPromise({ invoiceId: 'invoice-3', promisedDate: '2027-03-25' })],
		});

		expect(getFieldValue('Message')).toMatch(/€100\.00.*INV-2.*€200\.00.*€300\.00/s);
	});

	it('should mark every included invoice as sent', async () => {
		await openFirstMessage({ invoices });

		await pressButton('Mark as sent');

		expect(getQueueRows()).toEqual(['Upcoming', 'INV-1', 'INV-2', 'INV-3']);
	});

	it('should count a call for every included invoice', async () => {
		await openFirstMessage({ invoices });
		await pressRadio('Call');

		await pressButton('Log a call');
		await pressButton(/^We spoke/);

		expect(getQueueRows()).toEqual(['Upcoming', 'INV-1', 'INV-2', 'INV-3']);
	});

	it('should list no other invoice with Include off', async () => {
		await openFirstMessage({ invoices });

		await setSwitch('Include 2 other overdue invoices', false);

		expect(getFieldValue('Message')).not.toContain('INV-2');
	});

	it("should start with Include off below the client's first row", async () => {
		await renderMessagePreview({ invoices, route: '/invoices/invoice-2/message' });

		expect(getSwitchValue('Include 2 other overdue invoices')).toBe(false);
	});

	it('should name an overdue invoice that is omitted', async () => {
		const pause = buildPause({ resumeDate: '2027-03-30' });

		await openFirstMessage({
			invoices: buildInvoices({}, recentInvoice, { amountMinor: 500_000, pause }),
		});

		expect(
			screen.getByText('Also overdue, but left out: INV-3 (€5,000.00, snoozed).'),
		).toBeOnTheScreen();
	});
});

describe('consecutive messages', () => {
	it('should offer the next invoice with the progress', async () => {
		await openFirstMessage();

		await pressButton('Mark as sent');

		expect(getButton(/, INV-2, /)).toBeOnTheScreen();
		expect(screen.getByText('2 of 3')).toBeOnTheScreen();
	});

	it('should offer the next invoice after a full payment', async () => {
		await openFirstMessage();

		await pressButton('Already paid?');
		await pressButton('Save payment');

		expect(screen.getByText('Paid in full')).toBeOnTheScreen();
		expect(getButton(/, INV-2, /)).toBeOnTheScreen();
	});

	it('should count a call in the progress', async () => {
		await openFirstMessage();
		await pressRadio('Call');

		await pressButton('Log a call');
		await pressButton(/^We spoke/);

		expect(screen.getByText('2 of 3')).toBeOnTheScreen();
	});

	it('should start the next message from its own text', async () => {
		await openFirstMessage();
		await enterText('Message', 'Any news?');
		await pressButton('Mark as sent');

		await pressButton('Next message');

		expect(getFieldValue('Message')).toContain('INV-2');
	});

	it('should end on the nothing-due state', async () => {
		await openFirstMessage({ invoices: buildInvoices({}, secondInvoice) });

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
