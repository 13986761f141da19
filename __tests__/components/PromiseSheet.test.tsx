import { screen } from '@testing-library/react-native';

import { buildInvoice, buildPause, buildPromise } from '@/__tests__/support/builders';
import { enterText, navigateBack, pressButton, pressRadio } from '@/__tests__/support/interactions';
import { renderInvoiceDetail } from '@/__tests__/support/renderApp';
import { getFieldMessage, getFieldValue, getQueueRows } from '@/__tests__/support/screenQueries';

describe('Promise Sheet', () => {
	it('should edit the open promise instead of adding one', async () => {
		const { store } = await renderInvoiceDetail({ promises: [buildPromise()] });
		await pressButton('Edit promise');

		await pressRadio('End of month');
		await pressButton('Save promise');

		expect(store.state.getState().records.promises).toMatchObject([{ promisedDate: '2027-03-31' }]);
	});

	it('should offer the coming Friday', async () => {
		await renderInvoiceDetail({ now: '2027-03-02' });
		await pressButton('Record promise');

		await pressRadio('Friday');

		expect(screen.getByLabelText('Promised date, Mar 5, 2027')).toBeOnTheScreen();
	});

	it('should warn that it ends a pause', async () => {
		await renderInvoiceDetail({ invoices: [buildInvoice({ pause: buildPause() })] });

		await pressButton('Record promise');

		expect(screen.getByText(/Saving a promise ends this pause/)).toBeOnTheScreen();
	});

	it('should reject an amount above the outstanding amount', async () => {
		await renderInvoiceDetail();
		await pressButton('Record promise');

		await enterText('Amount (optional)', '1000.01');
		await pressButton('Save promise');

		expect(getFieldMessage('Amount (optional)')).toBe('Amount exceeds the outstanding €1,000.00');
	});

	it('should keep the note after a failed write', async () => {
		const { services } = await renderInvoiceDetail();
		await pressButton('Record promise');
		await enterText('Note (optional)', 'By phone');
		services.storage.failNextWrite();

		await pressButton('Save promise');

		expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
		expect(getFieldValue('Note (optional)')).toBe('By phone');
	});

	it('should resume the sequence when the promise is cleared', async () => {
		await renderInvoiceDetail({ promises: [buildPromise()] });
		await pressButton('Edit promise');

		await pressButton('Clear promise');
		await navigateBack();

		expect(getQueueRows()).toEqual(['Needs action today', 'INV-1']);
	});
});
