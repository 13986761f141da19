import { fireEventAsync, screen } from '@testing-library/react-native';

import { buildPayment, buildPromise } from '@/__tests__/support/builders';
import { pressButton, pressRadio } from '@/__tests__/support/interactions';
import { renderApp, type RenderAppOptions } from '@/__tests__/support/renderApp';
import { buildInvoices } from '@/__tests__/support/scenario';
import { getHeading, getListedNumbers } from '@/__tests__/support/screenQueries';

/** Outstanding: EUR 200.00 that is 10 days overdue, EUR 300.00 due in 10 days, and JPY 8,765. */
function renderReports(options: RenderAppOptions = {}) {
	return renderApp({
		invoices: buildInvoices(
			{ dueDate: '2027-03-11', amountMinor: 29_000 },
			{ dueDate: '2027-03-31', amountMinor: 30_000 },
			{ currency: 'JPY', amountMinor: 8765 },
		),
		payments: [
			buildPayment({ id: 'payment-1', date: '2027-02-28', amountMinor: 3500 }),
			buildPayment({ id: 'payment-2', date: '2027-03-01', amountMinor: 5500 }),
		],
		now: '2027-03-21',
		route: '/reports',
		...options,
	});
}

describe('Reports', () => {
	describe('on Pro', () => {
		it('should show the outstanding and overdue totals', async () => {
			await renderReports();

			expect(screen.getByLabelText('Outstanding: €500.00')).toBeOnTheScreen();
			expect(screen.getByLabelText('Overdue: €200.00')).toBeOnTheScreen();
		});

		it('should report another currency separately', async () => {
			await renderReports();

			await pressRadio('JPY');

			expect(screen.getByLabelText('Outstanding: ¥8,765')).toBeOnTheScreen();
		});

		it('should list the invoices of an aging bucket', async () => {
			await renderReports();

			await pressButton('8–30 days: €200.00');

			expect(getListedNumbers()).toEqual(['INV-1']);
		});

		it('should show an empty state for a bucket without invoices', async () => {
			await renderReports({ route: '/reports/aging?currency=EUR&bucket=61-plus' });

			expect(getHeading('Nothing here')).toBeOnTheScreen();
		});

		it('should show the collected amounts by month', async () => {
			await renderReports();

			expect(screen.getByLabelText('This month: €55.00')).toBeOnTheScreen();
			expect(screen.getByLabelText('Last month: €35.00')).toBeOnTheScreen();
		});

		it('should describe the six-month chart for screen readers', async () => {
			await renderReports();
			const layoutEvent = { nativeEvent: { layout: { width: 326, height: 140 } } };

			await fireEventAsync(screen.getByRole('img'), 'layout', layoutEvent);

			expect(screen.getByRole('img')).toHaveAccessibleName(
				'Collected by month: Oct €0.00, Nov €0.00, Dec €0.00, Jan €0.00, Feb €35.00, Mar €55.00',
			);
		});

		it('should count promises by outcome', async () => {
			await renderReports({ promises: [buildPromise({ state: 'broken' })] });

			expect(screen.getByLabelText('Promises kept: 0')).toBeOnTheScreen();
			expect(screen.getByLabelText('Promises broken: 1')).toBeOnTheScreen();
		});

		it('should show the forecast as an estimate', async () => {
			await renderReports();

			expect(screen.getByText('Estimate')).toBeOnTheScreen();
			expect(screen.getByLabelText('Mar 28 – Apr 3: €300.00')).toBeOnTheScreen();
			expect(screen.getByLabelText('Past its expected date: €200.00')).toBeOnTheScreen();
		});
	});

	describe('on Free', () => {
		it("should expose none of the user's amounts", async () => {
			await renderReports({ isPro: false });

			expect(getHeading('Reports are part of Pro')).toBeOnTheScreen();
			expect(screen.queryByText(/[€¥]/)).toBeNull();
			expect(screen.queryByLabelText(/[€¥]/)).toBeNull();
		});

		it("should not render the user's amounts in a view that screen readers skip", async () => {
			await renderReports({ isPro: false });

			// The hidden Queue below shows the other amounts, but not the collected ones.
			expect(screen.queryByText(/€(35|55)\.00/, { includeHiddenElements: true })).toBeNull();
		});

		it('should unlock after a purchase from its Paywall', async () => {
			await renderReports({ isPro: false });

			await pressButton('Unlock with Pro');
			await pressButton('Start free trial');

			expect(screen.getByLabelText('Outstanding: €500.00')).toBeOnTheScreen();
		});
	});
});
