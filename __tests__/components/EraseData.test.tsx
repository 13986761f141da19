import { buildInvoice } from '@/__tests__/support/builders';
import { pressButton } from '@/__tests__/support/interactions';
import { renderApp } from '@/__tests__/support/renderApp';
import { getHeading } from '@/__tests__/support/screenQueries';

const invoices = [buildInvoice()];

describe('Erase all data', () => {
	it('should show the empty state after a relaunch', async () => {
		const { relaunchApp } = await renderApp({ invoices, route: '/settings' });
		await pressButton('Erase all data');

		await pressButton('Erase everything');
		await relaunchApp();

		expect(getHeading('No invoices yet')).toBeOnTheScreen();
	});

	it('should cancel the pending notices', async () => {
		const settings = { notificationsOn: true };
		const { services } = await renderApp({ invoices, settings, route: '/settings' });
		expect(services.notifier.getScheduledNotices()).toHaveLength(3);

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
