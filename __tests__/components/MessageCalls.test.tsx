import { screen } from '@testing-library/react-native';

import { buildClient } from '@/__tests__/support/builders';
import { doublePressButton, enterText, pressButton } from '@/__tests__/support/interactions';
import { renderMessagePreview } from '@/__tests__/support/renderMessagePreview';
import { getFieldValue, getHeading, getQueueRows } from '@/__tests__/support/screenQueries';

function renderCall() {
	const clients = [buildClient({ phone: '+1 202 555 0143' })];
	return renderMessagePreview({ clients, route: '/invoices/invoice-1/message?channel=call' });
}

describe('a call from Message Preview', () => {
	it("should dial the client's number", async () => {
		const { services } = await renderCall();

		await pressButton('Call now');

		expect(services.appLauncher.getOpenedUrls()).toEqual(['tel:+12025550143']);
	});

	it('should store the outcome with its note', async () => {
		const { store } = await renderCall();
		await pressButton('Call now');
		await enterText('Note (optional)', 'Dana is checking');

		await doublePressButton(/^We spoke/);

		expect(store.state.getState().records.events).toMatchObject([
			{ outcome: 'spoke', summary: 'Dana is checking' },
		]);
	});

	it('should count "We spoke" as the due step', async () => {
		await renderCall();

		await pressButton('Already called?');
		await pressButton(/^We spoke/);

		expect(getQueueRows()).toEqual(['Upcoming', 'INV-1']);
	});

	it('should record a promise after "Promised a date"', async () => {
		await renderCall();
		await pressButton('Call now');

		await pressButton(/^Promised a date/);
		await pressButton('Save promise');

		expect(getQueueRows()).toEqual(['Promised', 'INV-1']);
	});

	it('should stay on the due step after "No answer"', async () => {
		await renderCall();
		await pressButton('Call now');

		await pressButton(/^No answer/);

		expect(
			screen.getByText('Step 3 of 4 · Last contact: unanswered call, Mar 21'),
		).toBeOnTheScreen();
	});

	it('should record nothing when the outcome sheet is closed', async () => {
		const { store } = await renderCall();
		await pressButton('Call now');

		await pressButton('Close');

		expect(store.state.getState().records.events).toEqual([]);
	});

	it('should keep the note after a failed write', async () => {
		const { services } = await renderCall();
		await pressButton('Call now');
		await enterText('Note (optional)', 'Dana is checking');
		services.storage.failNextWrite();

		await pressButton(/^We spoke/);

		expect(getFieldValue('Note (optional)')).toBe('Dana is checking');
	});

	it('should offer to log the call on a device that cannot dial', async () => {
		const { services } = await renderCall();
		services.appLauncher.setCanOpenUrls(false);
		await pressButton('Call now');

		await pressButton('Log the call');

		expect(getHeading('How did the call go?')).toBeOnTheScreen();
	});
});
