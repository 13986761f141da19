import { screen } from '@testing-library/react-native';

import { buildPromise } from '@/__tests__/support/builders';
import {
	enterText,
	navigateBack,
	pressButton,
	pressMenuItem,
	pressRadio,
	selectDate,
} from '@/__tests__/support/interactions';
import { renderInvoiceDetail } from '@/__tests__/support/renderApp';
import { getButton, getQueueRows } from '@/__tests__/support/screenQueries';

describe('Pause Sheet', () => {
	async function saveDispute() {
		const settings = { notificationsOn: true };
		const { services } = await renderInvoiceDetail({ settings, isPro: false, now: '2027-03-21' });
		await pressMenuItem('Pause');
		await pressRadio('Disputed');
		await selectDate('Until', '2027-04-05');
		await enterText('Note (optional)', 'Hours queried');
		await pressButton('Save pause');
		return services;
	}

	it('should move the invoice to Upcoming with its reason', async () => {
		await saveDispute();

		await navigateBack();

		expect(getQueueRows()).toEqual(['Upcoming', 'INV-1']);
		expect(getButton('Disputed until Apr 5')).toBeOnTheScreen();
	});

	it('should schedule no notice before the date', async () => {
		const { notifier } = await saveDispute();

		expect(notifier.getScheduledNotices()[0]).toMatchObject({ fireAt: '2027-04-05T09:00:00.000Z' });
	});

	it('should keep an ended pause in the history', async () => {
		await saveDispute();

		await pressButton('Resume');

		expect(screen.getByText('Disputed until Apr 5')).toBeOnTheScreen();
		expect(screen.getByText('Hours queried')).toBeOnTheScreen();
	});

	it('should warn that it clears a promise', async () => {
		await renderInvoiceDetail({ promises: [buildPromise()] });

		await pressMenuItem('Pause');

		expect(screen.getByText(/Pausing clears this promise/)).toBeOnTheScreen();
	});

	it('should make the step due again on Resume', async () => {
		await saveDispute();

		await pressButton('Resume');

		expect(screen.getByLabelText('Step 1, Friendly, Today')).toBeOnTheScreen();
	});
});
