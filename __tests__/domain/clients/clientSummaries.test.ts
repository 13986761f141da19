import {
	buildClient,
	buildPayment,
	buildRecords,
	type RecordOverrides,
} from '@/__tests__/support/builders';
import { buildInvoices, createScenario } from '@/__tests__/support/scenario';
import { buildClientSummaries, getActiveBalances } from '@/domain/clients/clientSummaries';
import { type Invoice } from '@/types/records';

const TODAY = '2027-03-21';

describe('getActiveBalances', () => {
	function getOpenNumbers(invoices: Invoice[]) {
		const balances = getActiveBalances(buildRecords({ invoices }), 'client-1', TODAY);
		return balances.map(({ invoice }) => invoice.number);
	}

	it("should return only the client's active invoices", () => {
		const invoices = buildInvoices(
			{},
			{ status: 'paid' },
			{ status: 'archived' },
			{ clientId: 'client-2' },
		);

		expect(getOpenNumbers(invoices)).toEqual(['INV-1']);
	});

	it('should order by due date, then by number', () => {
		const invoices = buildInvoices({ number: 'INV-10' }, {}, { dueDate: '2027-02-15' });

		expect(getOpenNumbers(invoices)).toEqual(['INV-3', 'INV-2', 'INV-10']);
	});
});

describe('buildClientSummaries', () => {
	function getSummaries(overrides: RecordOverrides) {
		return buildClientSummaries(createScenario(overrides).getRecords(), TODAY);
	}

	it('should order clients by name, ignoring case and accents', () => {
		const clients = ['Zinc', 'école', 'Fjord', 'acme'].map((name) =>
			buildClient({ id: name, name }),
		);

		const summaries = getSummaries({ clients, invoices: [] });

		expect(summaries.map(({ client }) => client.name)).toEqual(['acme', 'école', 'Fjord', 'Zinc']);
	});

	it('should include a client without invoices', () => {
		const summaries = getSummaries({ clients: [buildClient()], invoices: [] });

		expect(summaries).toMatchObject([{ invoiceCount: 0, overdueCount: 0, totals: [] }]);
	});

	it('should not count a paid amount as outstanding', () => {
		const invoices = buildInvoices({ amountMinor: 17_360 }, { amountMinor: 8000 });

		const [summary] = getSummaries({ invoices, payments: [buildPayment({ amountMinor: 17_360 })] });

		expect(summary?.totals).toMatchObject([{ outstandingMinor: 8000 }]);
	});

	it('should total each currency separately', () => {
		const invoices = buildInvoices(
			{ currency: 'USD', amountMinor: 2_453_036 },
			{ amountMinor: 10_000 },
		);

		expect(getSummaries({ invoices })[0]?.totals).toMatchObject([
			{ currency: 'EUR', outstandingMinor: 10_000 },
			{ currency: 'USD', outstandingMinor: 2_453_036 },
		]);
	});

	it('should count only active invoices past their due date as overdue', () => {
		const invoices = buildInvoices({}, { dueDate: TODAY }, { status: 'archived' });

		expect(getSummaries({ invoices })).toMatchObject([{ invoiceCount: 3, overdueCount: 1 }]);
	});
});
