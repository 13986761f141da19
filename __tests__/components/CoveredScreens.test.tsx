import { fireEvent, screen } from '@testing-library/react-native';

import { buildInvoice } from '@/__tests__/support/builders';
import { pressButton, submitPayment } from '@/__tests__/support/interactions';
import { renderApp } from '@/__tests__/support/renderApp';

function getQueueRow() {
	return screen.getByLabelText(/, INV-1, /, { includeHiddenElements: true });
}

async function logPaymentAboveQueue() {
	await renderApp({ invoices: [buildInvoice({ amountMinor: 100_000 })] });
	await pressButton(/, INV-1, /);
	await submitPayment('400');
}

describe('a covered screen', () => {
	it('should not render a save', async () => {
		await logPaymentAboveQueue();

		expect(getQueueRow().props.accessibilityLabel).toContain('€1,000.00');
	});

	it('should show the save when it has the focus again', async () => {
		await logPaymentAboveQueue();

		await pressButton('Back');

		expect(getQueueRow().props.accessibilityLabel).toContain('€600.00');
	});

	it('should show the save when a back swipe starts to uncover it', async () => {
		await renderApp({ invoices: [buildInvoice({ amountMinor: 100_000 })], route: '/clients' });
		const clientRow = screen.getByRole('button', { name: /1 invoice/ });
		await pressButton(/1 invoice/);
		await pressButton(/INV-1/);
		await submitPayment('400');

		fireEvent(clientRow, 'willAppear');

		expect(clientRow).toHaveTextContent(/€600\.00/);
	});
});
