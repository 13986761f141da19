import {
	buildInvoice,
	buildPayment,
	buildPromise,
	buildWriteOff,
	type RecordOverrides,
} from '@/__tests__/support/builders';
import { buildPaidInvoices } from '@/__tests__/support/paidInvoices';
import { buildInvoices, createScenario } from '@/__tests__/support/scenario';
import { buildReports } from '@/domain/reports/reports';

function getReports(overrides: RecordOverrides, today = '2027-03-21') {
	return buildReports(createScenario({ today, ...overrides }).getRecords(), today);
}

function getCollectedAmounts(overrides: RecordOverrides) {
	return getReports(overrides)[0]?.collectedMonths.map(({ amountMinor }) => amountMinor);
}

describe('buildReports', () => {
	describe('totals', () => {
		it('should return no report without invoices', () => {
			expect(getReports({ invoices: [] })).toEqual([]);
		});

		it('should report each currency separately, most invoices first', () => {
			const invoices = buildInvoices({}, { currency: 'USD' }, { currency: 'USD' });

			expect(getReports({ invoices })).toMatchObject([
				{ currency: 'USD', outstandingMinor: 200_000 },
				{ currency: 'EUR', outstandingMinor: 100_000 },
			]);
		});

		it('should count the balances of active invoices only', () => {
			const invoices = buildInvoices({}, { status: 'archived' });

			const [report] = getReports({ invoices, payments: [buildPayment({ amountMinor: 40_000 })] });

			expect(report).toMatchObject({ outstandingMinor: 60_000, overdueMinor: 60_000 });
		});

		it('should not count an invoice due today as overdue', () => {
			const [report] = getReports({ invoices: buildInvoices({ dueDate: '2027-03-21' }) });

			expect(report?.overdueMinor).toBe(0);
		});

		it('should count an invoice again after its payment is deleted', () => {
			const scenario = createScenario({ invoices: buildInvoices({ amountMinor: 50_000 }) });
			scenario.logPayment(50_000);

			scenario.deleteLastPayment();

			expect(buildReports(scenario.getRecords(), '2027-03-02')[0]?.outstandingMinor).toBe(50_000);
		});

		it('should split the outstanding total into aging buckets by due date', () => {
			const invoices = buildInvoices(
				{ dueDate: '2027-03-31', amountMinor: 30_000 },
				{ dueDate: '2027-03-11', amountMinor: 20_000 },
			);

			const buckets = getReports({ invoices })[0]?.agingBuckets;

			expect(buckets?.map((bucket) => bucket.outstandingMinor)).toEqual([30_000, 0, 20_000, 0, 0]);
		});
	});

	describe('collected amounts', () => {
		it('should cover six calendar months on the 31st', () => {
			const [report] = getReports({}, '2027-03-31');

			expect(report?.collectedMonths.map(({ startDate }) => startDate)).toEqual([
				'2026-10-01',
				'2026-11-01',
				'2026-12-01',
				'2027-01-01',
				'2027-02-01',
				'2027-03-01',
			]);
		});

		it.each([
			['2027-03-01', [0, 0, 0, 0, 0, 500]],
			['2027-02-28', [0, 0, 0, 0, 500, 0]],
			['2026-10-01', [500, 0, 0, 0, 0, 0]],
			['2026-09-30', [0, 0, 0, 0, 0, 0]],
			['2026-03-15', [0, 0, 0, 0, 0, 0]],
		])('should count a payment dated %s as %j', (date, expectedAmounts) => {
			const payments = [buildPayment({ date, amountMinor: 500 })];

			expect(getCollectedAmounts({ payments })).toEqual(expectedAmounts);
		});

		it('should include paid and archived invoices', () => {
			const invoices = buildInvoices({}, { status: 'archived' });
			const payments = [
				buildPayment({ amountMinor: 100_000 }),
				buildPayment({ id: 'payment-2', invoiceId: 'invoice-2', amountMinor: 500 }),
			];

			expect(getCollectedAmounts({ invoices, payments })).toEqual([0, 0, 0, 0, 0, 100_500]);
		});

		it('should count a payment with an approximate date', () => {
			const payments = [buildPayment({ isDateApproximate: true })];

			expect(getCollectedAmounts({ payments })).toEqual([0, 0, 0, 0, 0, 40_000]);
		});

		it('should skip a payment with an estimated date', () => {
			const payments = [buildPayment({ isDateEstimated: true })];

			expect(getCollectedAmounts({ payments })).toEqual([0, 0, 0, 0, 0, 0]);
		});
	});

	describe('typical delay', () => {
		it.each([
			{ daysLateValues: [-2, 6, 90], expectedDays: 6 },
			{ daysLateValues: [6, 90], expectedDays: undefined },
		])('should be $expectedDays after $daysLateValues', ({ daysLateValues, expectedDays }) => {
			const [report] = getReports(buildPaidInvoices(daysLateValues));

			expect(report).toMatchObject({ medianDaysLate: expectedDays });
		});

		it('should combine clients that have paid once each', () => {
			const { invoices, payments } = buildPaidInvoices([2, 6, 9]);
			const separateInvoices = invoices.map((invoice) => ({ ...invoice, clientId: invoice.id }));

			const [report] = getReports({ invoices: separateInvoices, payments });

			expect(report?.medianDaysLate).toBe(6);
		});
	});

	it('should total write-offs by reason, largest first', () => {
		const writeOffs = [
			buildWriteOff({ id: 'a', reason: 'discount', amountMinor: 1500 }),
			buildWriteOff({ id: 'b', reason: 'credit', amountMinor: 9000 }),
			buildWriteOff({ id: 'c', reason: 'discount', amountMinor: 500 }),
		];

		const [report] = getReports({ writeOffs });

		expect(report?.writeOffTotals).toEqual([
			{ reason: 'credit', amountMinor: 9000 },
			{ reason: 'discount', amountMinor: 2000 },
		]);
	});

	it('should count the promises of archived invoices', () => {
		const invoices = buildInvoices({ status: 'archived' });

		const [report] = getReports({ invoices, promises: [buildPromise({ state: 'broken' })] });

		expect(report).toMatchObject({ keptCount: 0, brokenCount: 1 });
	});

	it.each([
		{ daysLateValues: [10, 10, 10], expectedAmounts: [0, 100_000, 0, 0] },
		{ daysLateValues: [10, 10], expectedAmounts: [100_000, 0, 0, 0] },
	])(
		'should forecast $expectedAmounts after delays of $daysLateValues',
		({ daysLateValues, expectedAmounts }) => {
			const { invoices, payments } = buildPaidInvoices(daysLateValues);
			const openInvoice = buildInvoice({ dueDate: '2027-03-21' });

			const [report] = getReports({ invoices: [...invoices, openInvoice], payments });

			expect(report?.forecast.weeks.map(({ amountMinor }) => amountMinor)).toEqual(expectedAmounts);
		},
	);
});
