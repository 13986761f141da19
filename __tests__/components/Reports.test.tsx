import { fireEventAsync, screen } from '@testing-library/react-native';
import { Text as SvgText } from 'react-native-svg';

import { buildPayment, buildPromise, buildWriteOff } from '@/__tests__/support/builders';
import { pressButton, pressRadio } from '@/__tests__/support/interactions';
import { buildPaidInvoices } from '@/__tests__/support/paidInvoices';
import { renderApp, type RenderAppOptions } from '@/__tests__/support/renderApp';
import { buildInvoices } from '@/__tests__/support/scenario';
import { getButton, getHeading, getListedNumbers } from '@/__tests__/support/screenQueries';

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

function getChart(title: string) {
	return screen.getByRole('img', { name: new RegExp(`^${title}`) });
}

/** Testing Library's text queries do not find SVG text. */
function getChartTexts(title: string) {
	return getChart(title)
		.findAllByType(SvgText)
		.map(({ props }) => String(props.children));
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

			await pressButton('8–30 days, 1 invoice: €200.00');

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

			expect(getChart('Collected by month')).toHaveAccessibleName(
				'Collected by month: Oct €0.00, Nov €0.00, Dec €0.00, Jan €0.00, Feb €35.00, Mar €55.00',
			);
		});

		it('should draw a value above every bar', async () => {
			await renderReports();
			const layoutEvent = { nativeEvent: { layout: { width: 326, height: 132 } } };

			await fireEventAsync(getChart('Collected by month'), 'layout', layoutEvent);

			expect(getChartTexts('Collected by month').slice(0, 6)).toEqual([
				'0',
				'0',
				'0',
				'0',
				'35',
				'55',
			]);
		});

		it('should list the months in place of the chart with large text', async () => {
			await renderReports({ window: { fontScale: 2 } });

			expect(screen.getByLabelText('Feb: €35.00')).toBeOnTheScreen();
		});

		it('should show how late the client who owes most is', async () => {
			await renderReports();

			expect(getButton('Acme Studio')).toHaveTextContent(/10 days overdue€500\.00/);
		});

		it('should open the client who owes most', async () => {
			await renderReports();

			await pressButton('Acme Studio');

			expect(getHeading('Acme Studio')).toBeOnTheScreen();
		});

		it('should show the typical delay', async () => {
			await renderReports(buildPaidInvoices([2, 6, 30]));

			expect(screen.getByLabelText('Typically: 6 days late')).toBeOnTheScreen();
		});

		it('should show when nothing is outstanding', async () => {
			await renderReports(buildPaidInvoices([2]));

			expect(screen.getByText('Nothing outstanding')).toBeOnTheScreen();
		});

		it('should show what was written off', async () => {
			await renderReports({
				writeOffs: [buildWriteOff({ reason: 'discount', amountMinor: 1500 })],
			});

			expect(screen.getByLabelText('Fees and discounts: €15.00')).toBeOnTheScreen();
		});

		it('should omit what does not apply to a single invoice', async () => {
			await renderReports({ invoices: buildInvoices({}) });

			expect(screen.queryByLabelText('Currency')).toBeNull();
			expect(screen.queryByText('Written off')).toBeNull();
		});

		it('should count promises by outcome', async () => {
			await renderReports({ promises: [buildPromise({ state: 'broken' })] });

			expect(screen.getByLabelText('Promises kept: 0')).toBeOnTheScreen();
			expect(screen.getByLabelText('Promises broken: 1')).toBeOnTheScreen();
		});

		it('should show the forecast as an estimate', async () => {
			await renderReports();

			expect(screen.getByText('Estimate')).toBeOnTheScreen();
			expect(screen.getByLabelText('Next four weeks: €300.00')).toBeOnTheScreen();
			expect(getChart('Expected by week')).toHaveAccessibleName(/Mar 28 – Apr 3 €300\.00/);
			expect(screen.getByLabelText('Overdue, no date to expect: €200.00')).toBeOnTheScreen();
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
