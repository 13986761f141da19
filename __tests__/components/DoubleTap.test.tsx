import { fireEvent, screen } from '@testing-library/react-native';

import { buildInvoice } from '@/__tests__/support/builders';
import { advanceTime } from '@/__tests__/support/deviceEvents';
import {
	pressButton,
	pressMenuItem,
	runAction,
	submitPayment,
} from '@/__tests__/support/interactions';
import { renderApp } from '@/__tests__/support/renderApp';
import { getButton, queryButton } from '@/__tests__/support/screenQueries';

const invoices = [buildInvoice()];

/** Unlike `pressButton`, does not wait until the button takes touches. */
async function pressButtonAfter(delayMs: number, name: string) {
	await advanceTime(delayMs);
	await runAction(() => fireEvent.press(getButton(name)));
}

describe('a second tap', () => {
	describe('after 300 ms', () => {
		it('should not confirm the dialog that the first tap opened', async () => {
			const { store } = await renderApp({ invoices, route: '/settings' });
			await pressButton('Erase all data');

			await pressButtonAfter(300, 'Erase everything');

			expect(store.state.getState().records.invoices).toHaveLength(1);
		});

		it('should not reach the screen behind the dialog that the first tap closed', async () => {
			await renderApp({ invoices, route: '/settings' });
			await pressButton('Erase all data');
			await pressButton('Cancel');

			await pressButtonAfter(300, 'Erase all data');

			expect(queryButton('Erase everything')).toBeNull();
		});

		it.each([
			['sheet', '/invoices/invoice-1'],
			['form', '/clients/client-1'],
		])('should not save the payment %s that the first tap opened', async (_name, route) => {
			const { store } = await renderApp({ invoices, route });
			await pressButton('Log payment');

			await pressButtonAfter(300, 'Save payment');

			expect(store.state.getState().records.payments).toEqual([]);
		});

		it('should not mark the message that the first tap opened as sent', async () => {
			const { store } = await renderApp({ invoices, route: '/invoices/invoice-1' });
			await pressButton('Prepare follow-up');

			await pressButtonAfter(300, 'Mark as sent');

			expect(store.state.getState().records.events).toEqual([]);
		});

		it('should not buy on the Paywall that the first tap opened', async () => {
			const { services } = await renderApp({ isPro: false, route: '/reports' });
			await pressButton('Unlock with Pro');

			await pressButtonAfter(300, 'Start free trial');

			expect(services.billing.getPurchaseCount()).toBe(0);
		});

		it('should not reopen the sheet that the first tap saved', async () => {
			await renderApp({ invoices, route: '/invoices/invoice-1' });
			await submitPayment('100');

			await pressButtonAfter(300, 'Log payment');

			expect(queryButton('Save payment')).toBeNull();
		});

		it('should not undo the change that the first tap made', async () => {
			const { store } = await renderApp({ invoices, route: '/invoices/invoice-1' });
			await pressMenuItem('Archive');

			await pressButtonAfter(300, 'Undo');

			expect(store.state.getState().records.invoices).toMatchObject([{ status: 'archived' }]);
		});
	});

	it('should confirm a dialog after 400 ms', async () => {
		const { store } = await renderApp({ invoices, route: '/settings' });
		await pressButton('Erase all data');

		await pressButtonAfter(400, 'Erase everything');

		expect(store.state.getState().records.invoices).toEqual([]);
	});

	it('should reach the footer of Invoice Detail without a delay', async () => {
		await renderApp({ invoices });
		await pressButton(/, INV-/);

		await pressButtonAfter(0, 'Log payment');

		expect(screen.getByText('Save payment')).toBeOnTheScreen();
	});
});
