import { buildPayment, buildRecords, type RecordOverrides } from '@/__tests__/support/builders';
import { buildPaidInvoices } from '@/__tests__/support/paidInvoices';
import { buildInvoices } from '@/__tests__/support/scenario';
import { buildReports } from '@/domain/reports/reports';

function getEuroDebtors(overrides: RecordOverrides) {
	const reports = buildReports(buildRecords(overrides), '2027-03-21');
	return reports.find(({ currency }) => currency === 'EUR')?.topDebtors;
}

describe('top debtors', () => {
	it('should list the three clients with the largest totals', () => {
		const invoices = buildInvoices(
			{ clientId: 'a', amountMinor: 100 },
			{ clientId: 'b', amountMinor: 300 },
			{ clientId: 'c', amountMinor: 500 },
			{ clientId: 'b', amountMinor: 300 },
			{ clientId: 'd', amountMinor: 200 },
		);

		expect(getEuroDebtors({ invoices })).toMatchObject([
			{ clientId: 'b', outstandingMinor: 600 },
			{ clientId: 'c', outstandingMinor: 500 },
			{ clientId: 'd', outstandingMinor: 200 },
		]);
	});

	it("should count only active balances in the report's currency", () => {
		const invoices = buildInvoices({}, { status: 'archived' }, { currency: 'USD' });
		const payments = [buildPayment({ amountMinor: 40_000 })];

		expect(getEuroDebtors({ invoices, payments })).toMatchObject([{ outstandingMinor: 60_000 }]);
	});

	it('should put the longer overdue of two equal totals first', () => {
		const invoices = buildInvoices(
			{ clientId: 'a', dueDate: '2027-03-20' },
			{ clientId: 'b', dueDate: '2027-03-01' },
		);

		expect(getEuroDebtors({ invoices })).toMatchObject([{ clientId: 'b' }, { clientId: 'a' }]);
	});

	it("should report the age of a client's oldest invoice", () => {
		const invoices = buildInvoices({ dueDate: '2027-03-20' }, { dueDate: '2027-03-01' });

		expect(getEuroDebtors({ invoices })).toMatchObject([{ maxDaysOverdue: 20 }]);
	});

	it("should take a client's usual delay from every currency", () => {
		const { invoices, payments } = buildPaidInvoices([3, 8, 40]);
		const dollarInvoices = invoices.map((invoice) => ({ ...invoice, currency: 'USD' }));

		const debtors = getEuroDebtors({
			invoices: [...dollarInvoices, ...buildInvoices({})],
			payments,
		});

		expect(debtors).toMatchObject([{ medianDaysLate: 8 }]);
	});
});
