import { fireEventAsync } from '@testing-library/react-native';

import { buildInvoice } from '@/__tests__/support/builders';
import { pressButton } from '@/__tests__/support/interactions';
import { buildPressEvent } from '@/__tests__/support/pressEvent';
import { renderApp } from '@/__tests__/support/renderApp';
import { getButton, getHeading } from '@/__tests__/support/screenQueries';

const invoices = [buildInvoice()];

describe('Erase all data', () => {
	it('should leave a fresh install', async () => {
		const { relaunchApp } = await renderApp({ invoices, route: '/settings' });
		await pressButton('Erase all data');

		await pressButton('Erase everything');
		await relaunchApp();

		expect(getHeading('No invoices yet')).toBeOnTheScreen();
	});

	it('should cancel the pending notices', async () => {
		const settings = { notificationsOn: true };
		const { services } = await renderApp({ invoices, settings, route: '/settings' });
		expect(services.notifier.getScheduledNotices()).toHaveLength(1);

		await pressButton('Erase all data');
		await pressButton('Erase everything');

		expect(services.notifier.getScheduledNotices()).toEqual([]);
	});

	it('should keep the records on Cancel', async () => {
		const { store } = await renderApp({ invoices, route: '/settings' });

		await pressButton('Erase all data');
		await pressButton('Cancel');

		expect(store.state.getState().records.invoices).toHaveLength(1);
	});
});

describe('a second tap that lands on the dialog of Erase all data', () => {
	async function tapButton(name: string, pageY: number, timestamp: number) {
		await fireEventAsync.press(getButton(name), buildPressEvent({ pageX: 190, pageY, timestamp }));
	}

	it.each([
		['be ignored', 200, 5, 1],
		['erase', 600, 5, 0],
		['erase', 200, 60, 0],
	])(
		'should %s after %i ms at a distance of %i points',
		async (_outcome, intervalMs, distance, expectedCount) => {
			const { store } = await renderApp({ invoices: [buildInvoice()] });
			await pressButton('Settings');

			await tapButton('Erase all data', 430, 10_000);
			await tapButton('Erase everything', 430 + distance, 10_000 + intervalMs);

			expect(store.state.getState().records.invoices).toHaveLength(expectedCount);
		},
	);
});
