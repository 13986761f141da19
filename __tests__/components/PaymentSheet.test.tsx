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
		await pressRadio(/^Half/);

		await doublePressButton('Save payment');

		expect(store.state.getState().records.payments).toMatchObject([{ amountMinor: 50_000 }]);
	});

	it('should offer to mark a covered partial promise as kept', async () => {
		const { store } = await renderInvoiceDetail({
			promises: [buildPromise({ amountMinor: 50_000 })],
		});
		await submitPayment('500');

		await pressButton('Mark promise kept');

		expect(store.state.getState().records.promises).toMatchObject([{ state: 'kept' }]);
	});
});
