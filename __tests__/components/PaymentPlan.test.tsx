import { screen } from '@testing-library/react-native';

import { buildPromise } from '@/__tests__/support/builders';
import { enterText, pressButton, pressRadio } from '@/__tests__/support/interactions';
import { renderInvoiceDetail } from '@/__tests__/support/renderApp';

const MONTHLY_PLAN = buildPromise({
	promisedDate: '2027-03-31',
	amountMinor: 40_000,
	plan: { interval: 'monthly', startDate: '2027-03-31' },
});

function getInstalmentLabels() {
	return screen
		.getAllByRole('group', { name: /€/ })
		.map(({ props }) => String(props['aria-label']));
}

describe('a payment plan', () => {
	it.each(['', '1000'])('should not be offered for the amount %j', async (amount) => {
		await renderInvoiceDetail();
		await pressButton('Record promise');

		await enterText('Amount (optional)', amount);

		expect(screen.queryByRole('radio', { name: 'Monthly' })).toBeNull();
	});

	describe('in the Promise Sheet', () => {
		async function enterMonthlyPlan() {
			await renderInvoiceDetail({ isPro: false });
			await pressButton('Record promise');
			await pressRadio('End of month');
			await enterText('Amount (optional)', '400');
			await pressRadio('Monthly');
		}

		it('should show its dates before it is saved', async () => {
			await enterMonthlyPlan();

			expect(getInstalmentLabels()).toEqual([
				'Mar 31, €400.00, In 29 days',
				'Apr 30, €400.00',
				'May 31, €200.00',
			]);
		});

		it('should be saved on Free', async () => {
			await enterMonthlyPlan();

			await pressButton('Save promise');

			expect(screen.getByText('Monthly plan · follow-ups wait while it is kept')).toBeOnTheScreen();
		});
	});

	it('should move to the next instalment when the suggested payment is saved', async () => {
		await renderInvoiceDetail({ promises: [MONTHLY_PLAN], now: '2027-03-30' });

		await pressButton('Log payment');
		await pressButton('Save payment');

		expect(getInstalmentLabels()).toEqual([
			'Mar 31, €400.00, Paid Mar 30',
			'Apr 30, €400.00, In 31 days',
			'May 31, €200.00',
		]);
	});

	it('should ask for the missed instalment in the follow-up', async () => {
		await renderInvoiceDetail({ promises: [MONTHLY_PLAN], now: '2027-04-02' });

		await pressButton('Prepare follow-up');

		expect(screen.getByDisplayValue(/€400\.00/)).toBeOnTheScreen();
	});

	describe('of 500 instalments', () => {
		const promises = [
			buildPromise({ amountMinor: 200, plan: { interval: 'weekly', startDate: '2027-03-10' } }),
		];

		it('should show the next three and the last', async () => {
			await renderInvoiceDetail({ promises });

			expect(getInstalmentLabels()).toEqual([
				'Mar 10, €2.00, In 8 days',
				'Mar 17, €2.00',
				'Mar 24, €2.00',
				'Oct 1, 2036, €2.00',
			]);
		});

		it('should expand by one page', async () => {
			await renderInvoiceDetail({ promises });

			await pressButton('496 more payments');

			expect(getInstalmentLabels()).toHaveLength(28);
		});
	});
});
