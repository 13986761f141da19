import { buildPayment, buildPromise, type RecordOverrides } from '@/__tests__/support/builders';
import { buildInvoices, createScenario } from '@/__tests__/support/scenario';
import { buildForecast } from '@/domain/reports/forecast';

const TODAY = '2027-03-21';

function getForecast(overrides: RecordOverrides, medianDaysLate = 0) {
	const invoiceRecords = createScenario({ today: TODAY, ...overrides }).getInvoiceRecords();
	return buildForecast([invoiceRecords], () => medianDaysLate, TODAY);
}

/** Returns the non-zero amounts of the forecast, by the start date or the name of their period. */
function getAmountsByPeriod(overrides: RecordOverrides, medianDaysLate = 0) {
	const forecast = getForecast(overrides, medianDaysLate);
	const entries = [
		...forecast.weeks.map(({ startDate, amountMinor }) => [startDate, amountMinor] as const),
		['later', forecast.laterMinor] as const,
		['past', forecast.pastExpectedMinor] as const,
		['disputed', forecast.disputedMinor] as const,
	];
	return Object.fromEntries(entries.filter(([, amountMinor]) => amountMinor !== 0));
}

describe('buildForecast', () => {
	it('should cover four consecutive weeks from today', () => {
		expect(getForecast({}).weeks).toMatchObject([
			{ startDate: '2027-03-21', endDate: '2027-03-27' },
			{ startDate: '2027-03-28', endDate: '2027-04-03' },
			{ startDate: '2027-04-04', endDate: '2027-04-10' },
			{ startDate: '2027-04-11', endDate: '2027-04-17' },
		]);
	});

	describe('without a promise', () => {
		it.each([
			['2027-03-20', 0, 'past'],
			['2027-03-21', 0, '2027-03-21'],
			['2027-03-27', 0, '2027-03-21'],
			['2027-03-28', 0, '2027-03-28'],
			['2027-04-17', 0, '2027-04-11'],
			['2027-04-18', 0, 'later'],
			['2027-03-16', 12, '2027-03-28'],
			['2027-04-01', -5, '2027-03-21'],
			['2027-03-25', -5, '2027-03-21'],
			['2027-03-30', -20, '2027-03-28'],
		])(
			'should assign due date %s with median %i to period %s',
			(dueDate, medianDaysLate, expectedPeriod) => {
				const amounts = getAmountsByPeriod(
					{ invoices: buildInvoices({ dueDate }) },
					medianDaysLate,
				);

				expect(amounts).toEqual({ [expectedPeriod]: 100_000 });
			},
		);

		it('should expect only the balance of a partly paid invoice', () => {
			const payments = [buildPayment({ amountMinor: 40_000 })];

			expect(getAmountsByPeriod({ payments })).toEqual({ past: 60_000 });
		});
	});

	describe('with a promise', () => {
		const partialPromise = buildPromise({ promisedDate: '2027-04-04', amountMinor: 30_000 });

		it("should prefer the promised date to the client's median", () => {
			const promises = [buildPromise({ promisedDate: '2027-04-04' })];

			expect(getAmountsByPeriod({ promises }, 60)).toEqual({ '2027-04-04': 100_000 });
		});

		it('should expect only the promised amount on that date', () => {
			const amounts = getAmountsByPeriod({ promises: [partialPromise] });

			expect(amounts).toEqual({ '2027-04-04': 30_000, past: 70_000 });
		});

		it.each([
			[10_000, { '2027-04-04': 20_000, past: 70_000 }],
			[40_000, { past: 60_000 }],
		])(
			'should subtract a payment of %i from the promised amount',
			(amountMinor, expectedAmounts) => {
				const payments = [buildPayment({ date: '2027-03-15', amountMinor })];

				expect(getAmountsByPeriod({ promises: [partialPromise], payments })).toEqual(
					expectedAmounts,
				);
			},
		);

		it("should return to the client's median after the promise breaks", () => {
			const promises = [buildPromise({ promisedDate: '2027-03-10' })];

			expect(getAmountsByPeriod({ promises }, 60)).toEqual({ later: 100_000 });
		});
	});

	describe('with a plan', () => {
		it.each([
			['2027-03-22', { '2027-03-21': 40_000, '2027-04-04': 40_000, later: 20_000 }],
			['2027-03-15', { past: 40_000, '2027-03-28': 40_000, '2027-04-11': 20_000 }],
		])('should expect each instalment from %s on its date', (startDate, expectedAmounts) => {
			const promises = [
				buildPromise({ amountMinor: 40_000, plan: { interval: 'biweekly', startDate } }),
			];

			expect(getAmountsByPeriod({ promises })).toEqual(expectedAmounts);
		});
	});

	describe('with a pause', () => {
		it.each([
			['disputed', '2027-03-22', 'disputed'],
			['disputed', '2027-03-21', 'past'],
			['snoozed', '2027-03-22', 'past'],
		] as const)('should count "%s until %s" as %s', (reason, resumeDate, expectedPeriod) => {
			const invoices = buildInvoices({
				pause: { reason, startDate: '2027-03-10', earlierDayCount: 0, resumeDate },
			});

			expect(getAmountsByPeriod({ invoices })).toEqual({ [expectedPeriod]: 100_000 });
		});
	});
});
