import { screen } from '@testing-library/react-native';

import { buildReminderEvent, buildInvoice, buildTimestamp } from '@/__tests__/support/builders';
import { returnToForeground } from '@/__tests__/support/deviceEvents';
import { pressButton } from '@/__tests__/support/interactions';
import { renderApp } from '@/__tests__/support/renderApp';
import { getButton, getHeading, getQueueRows, getRadio } from '@/__tests__/support/screenQueries';

/** The final reminder for EUR 1,000.00 was sent on 1 April, 5 days ago. */
async function openWhatsNext(route?: string) {
	const app = await renderApp({
		now: '2027-04-06',
		invoices: [buildInvoice({ sequenceStep: 4 })],
		events: [buildReminderEvent({ stage: 'final', step: 4, at: buildTimestamp('2027-04-01') })],
		route,
	});
	await pressButton("Decide what's next");
	return app;
}

describe("What's next", () => {
	it('should name the date of the final reminder', async () => {
		await openWhatsNext();

		expect(screen.getByText('INV-1 · final reminder sent Apr 1')).toBeOnTheScreen();
	});

	it('should open from Invoice Detail', async () => {
		await openWhatsNext('/invoices/invoice-1');

		expect(getHeading("What's next?")).toBeOnTheScreen();
	});

	it('should log a payment', async () => {
		await openWhatsNext();

		await pressButton('Log payment');
		await pressButton('Save payment');

		expect(getHeading('All paid')).toBeOnTheScreen();
	});

	it('should open Message Preview on Call', async () => {
		await openWhatsNext();

		await pressButton('Call the client');

		expect(getRadio('Call')).toBeChecked();
	});

	it('should share the history as a PDF', async () => {
		const { services } = await openWhatsNext();

		await pressButton('Share the history');

		expect(services.sharing.getSharedItems()).toMatchObject([
			{ fileName: 'Invoice history INV-1 2027-04-06.pdf' },
		]);
	});

	it('should snooze the invoice for two weeks', async () => {
		await openWhatsNext();

		await pressButton('Check again in two weeks');

		expect(getButton('Snoozed until Apr 20')).toBeOnTheScreen();
	});

	it('should ask again when the two weeks end', async () => {
		const { services } = await openWhatsNext();
		await pressButton('Check again in two weeks');

		services.setNow('2027-04-20');
		await returnToForeground();

		expect(getButton("Decide what's next")).toBeOnTheScreen();
	});

	it('should write off the balance after a confirmation', async () => {
		const { store } = await openWhatsNext();

		await pressButton('Write off €1,000.00');
		await pressButton('Write off');

		expect(store.state.getState().records).toMatchObject({
			invoices: [{ status: 'archived' }],
			writeOffs: [{ amountMinor: 100_000, reason: 'bad_debt' }],
		});
	});

	it('should undo a write-off', async () => {
		await openWhatsNext();
		await pressButton('Write off €1,000.00');
		await pressButton('Write off');

		await pressButton('Undo');

		expect(getQueueRows()).toEqual(['Needs action today', 'INV-1']);
	});
});
