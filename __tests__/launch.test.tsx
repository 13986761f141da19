import { screen } from '@testing-library/react-native';

import { buildInvoice } from '@/__tests__/support/builders';
import { renderApp } from '@/__tests__/support/renderApp';

describe('launch', () => {
	it('should show the stored invoices after a relaunch', async () => {
		const { relaunchApp } = await renderApp({ invoices: [buildInvoice({ number: 'INV-7' })] });

		await relaunchApp();

		expect(screen.getByText('INV-7')).toBeOnTheScreen();
	});
});
