import { screen } from '@testing-library/react-native';

import { buildWriteOff } from '@/__tests__/support/builders';
import {
	enterText,
	pressButton,
	pressMenuItem,
	pressRadio,
	setSwitch,
} from '@/__tests__/support/interactions';
import { renderInvoiceDetail } from '@/__tests__/support/renderApp';
import { getButton, getFieldMessage, getSwitchValue } from '@/__tests__/support/screenQueries';

describe('writing off', () => {
	describe('a small remainder', () => {
		async function enterPaymentAmount(amount: string) {
			await renderInvoiceDetail();
			await pressButton('Log payment');
			await enterText('Amount', amount);
		}

		it.each(['1000', '949.99'])('should not be offered for a payment of %s', async (amount) => {
			await enterPaymentAmount(amount);

			expect(screen.queryByText(/^Write off/)).toBeNull();
		});

		it('should be off by default', async () => {
			await enterPaymentAmount('985');

			expect(getSwitchValue('Write off the last €15.00')).toBe(false);
		});

		it('should close the invoice', async () => {
			await enterPaymentAmount('985');

			await setSwitch('Write off the last €15.00', true);
			await pressButton('Save payment');

			expect(screen.getByText('Paid · €15.00 written off')).toBeOnTheScreen();
		});
	});

	describe('a discount', () => {
		async function submitDiscount(amount: string) {
			await renderInvoiceDetail();
			await pressMenuItem('Write off');
			await enterText('Amount', amount);
			await pressButton('Save write-off');
		}

		it('should lower the outstanding amount', async () => {
			await submitDiscount('200');

			expect(screen.getByText('€800.00')).toBeOnTheScreen();
		});

		it('should reject more than the outstanding amount', async () => {
			await submitDiscount('1200');

			expect(getFieldMessage('Amount')).toBe('Amount exceeds the outstanding €1,000.00');
		});

		it('should restore the balance when its entry is deleted', async () => {
			await renderInvoiceDetail({ writeOffs: [buildWriteOff({ amountMinor: 1500 })] });

			await pressButton('Delete write-off of €15.00');
			await pressButton('Delete');

			expect(screen.getByText('€1,000.00')).toBeOnTheScreen();
		});
	});

	describe('a bad debt', () => {
		async function submitBadDebt() {
			await renderInvoiceDetail();
			await pressMenuItem('Write off');
			await pressRadio("Won't be paid");
			await pressButton('Save write-off');
		}

		it('should show the invoice as written off', async () => {
			await submitBadDebt();

			expect(screen.getByText('Written off')).toBeOnTheScreen();
		});

		it('should be reversible from the footer', async () => {
			await submitBadDebt();

			await pressButton('Reopen invoice');
			await pressButton('Delete');

			expect(getButton('Prepare follow-up')).toBeOnTheScreen();
		});
	});
});
