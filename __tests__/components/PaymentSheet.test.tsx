import { screen } from '@testing-library/react-native';

import { buildPromise } from '@/__tests__/support/builders';
import {
	doublePressButton,
	enterText,
	pressButton,
	pressRadio,
	selectDate,
	submitPayment,
} from '@/__tests__/support/interactions';
import { renderInvoiceDetail } from '@/__tests__/support/renderApp';
import { getFieldValue } from '@/__tests__/support/screenQueries';

describe('Payment Sheet', () => {
	it('should list a backdated payment with its method', async () => {
		await renderInvoiceDetail();
		await pressButton('Log payment');

		await selectDate('Date', '2027-02-27');
		await enterText('Method (optional)', 'Bank transfer');
		await pressButton('Save payment');

		expect(screen.getByText('Feb 27 · Bank transfer')).toBeOnTheScreen();
	});

	it('should keep the amount after a failed write', async () => {
		const { services } = await renderInvoiceDetail();
		services.storage.failNextWrite();

		await submitPayment('400');

		expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
		expect(getFieldValue('Amount')).toBe('400');
	});

	it('should log one payment on a double tap', async () => {
		const { store } = await renderInvoiceDetail();
		await pressButton('Log payment');
		await enterText('Amount', '500');

		await doublePressButton('Save payment');

		expect(store.state.getState().records.payments).toMatchObject([{ amountMinor: 50_000 }]);
	});

	it('should have no shortcut or switch for a payment in full', async () => {
		await renderInvoiceDetail({ promises: [buildPromise()] });

		await pressButton('Log payment');

		expect(screen.queryByLabelText(/^(Shortcuts|Write off)/)).toBeNull();
	});

	it('should offer the whole balance beside a promised part', async () => {
		await renderInvoiceDetail({ promises: [buildPromise({ amountMinor: 50_000 })] });
		await pressButton('Log payment');

		await pressRadio('Full · €1,000.00');

		expect(getFieldValue('Amount')).toBe('1000.00');
	});

	it('should confirm that a promised part is kept', async () => {
		await renderInvoiceDetail({ promises: [buildPromise({ amountMinor: 50_000 })] });

		await submitPayment('500');

		expect(screen.getByText(/^Promise kept/)).toBeOnTheScreen();
	});

	it('should leave Undo reachable after a promised part is paid', async () => {
		const { store } = await renderInvoiceDetail({
			promises: [buildPromise({ amountMinor: 50_000 })],
		});
		await submitPayment('500');

		await pressButton('Undo');

		expect(store.state.getState().records).toMatchObject({
			payments: [],
			promises: [{ state: 'open' }],
		});
	});

	describe('with a date before the issue date', () => {
		async function submitEarlyPayment() {
			const app = await renderInvoiceDetail();
			await pressButton('Log payment');
			await selectDate('Date', '2027-01-20');
			await pressButton('Save payment');
			return app;
		}

		it('should save after one confirmation', async () => {
			await submitEarlyPayment();

			await pressButton('Yes, save');

			expect(screen.getByText('Paid in full')).toBeOnTheScreen();
		});

		it('should save the changed date without asking again', async () => {
			const { store } = await submitEarlyPayment();

			await pressButton('Change date');
			await selectDate('Date', '2027-02-20');
			await pressButton('Save payment');

			expect(store.state.getState().records.payments).toMatchObject([{ date: '2027-02-20' }]);
		});
	});
});
