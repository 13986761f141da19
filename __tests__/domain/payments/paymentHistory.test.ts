import {
	buildContext,
	buildInvoice,
	buildPayment,
	buildPromise,
	buildRecords,
	type RecordOverrides,
} from '@/__tests__/support/builders';
import { buildPaidInvoices } from '@/__tests__/support/paidInvoices';
import { buildInvoices, createScenario } from '@/__tests__/support/scenario';
import {
	describeDaysLate,
	findPaidDate,
	getPaymentHistory,
} from '@/domain/payments/paymentHistory';
import { type Payment } from '@/types/records';

function getHistory(overrides: RecordOverrides) {
	return getPaymentHistory(buildRecords(overrides), 'client-1');
}

describe('findPaidDate', () => {
	const firstHalf = buildPayment({ id: 'payment-1', date: '2027-02-10', amountMinor: 50_000 });
	const secondHalf = buildPayment({ id: 'payment-2', date: '2027-02-20', amountMinor: 50_000 });

	function findDate(payments: Payment[]) {
		return findPaidDate(createScenario({ payments }).getInvoiceRecords());
	}

	it('should return nothing for a partly paid invoice', () => {
		expect(findDate([firstHalf])).toBeUndefined();
	});

	it('should return the latest payment date whatever the order of entry', () => {
		expect(findDate([secondHalf, firstHalf])).toBe('2027-02-20');
	});

	it('should return nothing when the last payment has an estimated date', () => {
		expect(findDate([firstHalf, { ...secondHalf, isDateEstimated: true }])).toBeUndefined();
	});

	it('should ignore the estimated date of an earlier entry', () => {
		expect(findDate([{ ...secondHalf, isDateEstimated: true }, firstHalf])).toBe('2027-02-10');
	});
});

describe('getPaymentHistory', () => {
	it.each([
		[[], undefined],
		[[12, 12], undefined],
		[[90, 2, 12], 12],
		[[-9, -5, 3], -5],
		[[-1, 0, 1], 0],
		[[2, 4, 10, 30], 7],
		[[2, 4, 5, 30], 5],
	])('should give delays of %j the median %s', (daysLateValues, expectedMedian) => {
		expect(getHistory(buildPaidInvoices(daysLateValues)).medianDaysLate).toBe(expectedMedian);
	});

	it.each([
		['an archived paid invoice', { status: 'archived' }, 1],
		['an unpaid invoice', { amountMinor: 200_000 }, 0],
		["another client's paid invoice", { clientId: 'client-2', status: 'paid' }, 0],
	] as const)('should count %s (%j) as %i', (_description, fields, expectedCount) => {
		const payments = [buildPayment({ amountMinor: 100_000 })];

		const history = getHistory({ invoices: buildInvoices(fields), payments });

		expect(history.paidInvoiceCount).toBe(expectedCount);
	});

	it('should count open and cleared promises as neither kept nor broken', () => {
		const promises = [buildPromise({ state: 'cleared' }), buildPromise({ id: 'promise-2' })];

		const history = getHistory({ invoices: [buildInvoice()], promises });

		expect(history).toMatchObject({ keptCount: 0, brokenCount: 0 });
	});
});

describe('describeDaysLate', () => {
	it.each([
		[12, '12 days late'],
		[1, '1 day late'],
		[0, 'on time'],
		[-0, 'on time'],
		[-5, '5 days early'],
	])('should describe %p as "%s"', (daysLate, expectedText) => {
		expect(describeDaysLate(daysLate, buildContext().formatter)).toBe(expectedText);
	});
});
