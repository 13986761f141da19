import { readCsv, readFixture } from '@/__tests__/support/readCsv';

const HEADER = 'Client,Invoice,Date,Amount';

describe("the file's total", () => {
	it.each([
		['payment-and-balance', { field: 'balance', fileTotalMinor: 205_000, excludedMinor: 0 }],
		['sheet-second-month', { field: 'amount', fileTotalMinor: 1_122_000, excludedMinor: 18_000 }],
		['layouts/quickbooks-aging-detail', { field: 'balance', fileTotalMinor: 124_000 }],
	])('should match in %s.csv', async (name, expectedCheck) => {
		expect((await readFixture(`import/${name}.csv`)).totalChecks).toMatchObject([
			{ ...expectedCheck, differenceMinor: 0 },
		]);
	});

	it('should differ by the amount of an invalid row', async () => {
		const { totalChecks } = await readCsv([
			HEADER,
			'Alder,1,2027-01-14,100',
			'Birch,2,soon,40',
			'Total,,,140',
		]);

		expect(totalChecks).toMatchObject([{ differenceMinor: 4000 }]);
	});

	it('should be the sum of the subtotals when there is no grand total', async () => {
		const { totalChecks } = await readCsv([
			HEADER,
			'Alder,1,2027-01-14,100',
			'January total,,,100',
			'Birch,2,2027-02-14,40',
			'February total,,,40',
		]);

		expect(totalChecks).toMatchObject([{ fileTotalMinor: 14_000, differenceMinor: 0 }]);
	});

	it('should not be compared when it adds two currencies', async () => {
		const { totalChecks } = await readCsv([
			HEADER,
			'Alder,1,2027-01-14,€100',
			'Birch,2,2027-02-14,£40',
			'Total,,,140',
		]);

		expect(totalChecks).toEqual([]);
	});
});
