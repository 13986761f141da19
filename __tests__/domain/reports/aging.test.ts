import { buildInvoice } from '@/__tests__/support/builders';
import { buildAgingBuckets } from '@/domain/reports/aging';

function buildBalance(daysOverdue: number) {
	return {
		invoice: buildInvoice(),
		amountMinor: 100,
		receivedMinor: 0,
		writtenOffMinor: 0,
		outstandingMinor: 100,
		daysOverdue,
		isBadDebt: false,
	};
}

describe('buildAgingBuckets', () => {
	it.each([
		[0, 'Not due'],
		[1, '1–7 days'],
		[7, '1–7 days'],
		[8, '8–30 days'],
		[30, '8–30 days'],
		[31, '31–60 days'],
		[60, '31–60 days'],
		[61, '61+ days'],
		[4000, '61+ days'],
	])('should assign %i days overdue to "%s" only', (daysOverdue, expectedLabel) => {
		const buckets = buildAgingBuckets([buildBalance(daysOverdue)]);

		expect(buckets.filter(({ balances }) => balances.length > 0)).toMatchObject([
			{ label: expectedLabel },
		]);
	});

	it('should sum the balances of each bucket', () => {
		const buckets = buildAgingBuckets([0, 1, 7, 8, 30, 31, 60, 61].map(buildBalance));

		expect(buckets.map(({ outstandingMinor }) => outstandingMinor)).toEqual([
			100, 200, 200, 200, 100,
		]);
	});

	it('should return five empty buckets without balances', () => {
		expect(buildAgingBuckets([]).map(({ outstandingMinor }) => outstandingMinor)).toEqual([
			0, 0, 0, 0, 0,
		]);
	});
});
