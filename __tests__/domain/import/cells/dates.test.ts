import fc from 'fast-check';

import { buildCsv } from '@/__tests__/support/importCsv';
import { readCsv } from '@/__tests__/support/readCsv';
import { parseDateCell } from '@/domain/import/cells/dateCells';
import { isIsoDate } from '@/utils/calendar';

function buildDatesCsv(...dueDates: string[]) {
	return buildCsv(...dueDates.map((dueDate) => ({ 'Due date': dueDate })));
}

describe('import dates', () => {
	it.each([
		'2026-03-24',
		'2026/3/24',
		'20260324',
		'24.03.2026',
		'3/24/2026',
		'24/03/26',
		'24-Mar-26',
		'March 24th, 2026',
		'Tue, 24th of March 2026',
		'24. März 2026',
		'mar. 24 mars 2026',
		'24 de marzo de 2026',
		'24 mrt 2026',
		'24 de março de 2026',
		'2026-03-24 23:59',
		'2026-03-24T23:59:00-08:00',
		'3/24/2026 9:30 PM',
		'46105',
	])('should read %s', async (cell) => {
		expect((await readCsv(buildDatesCsv(cell))).invoices).toMatchObject([
			{ dueDate: '2026-03-24' },
		]);
	});

	it.each(['31/02/2026', 'March 2026', '24/03/206', 'Net 30', '30'])(
		'should skip %s as invalid',
		async (cell) => {
			expect((await readCsv(buildDatesCsv(cell))).skippedRows).toMatchObject([
				{
					reason: 'invalid',
					message: `Due date is “${cell}”. Use a real date with a day, month and year`,
				},
			]);
		},
	);

	it.each([
		['14 Tage', '2027-01-15'],
		['Net 30', '2027-01-31'],
		['7 jours', '2027-01-08'],
		['Due on receipt', '2027-01-01'],
	])('should count the term %s from the issue date', async (cell, dueDate) => {
		const text = buildCsv({ 'Issue date': '2027-01-01', 'Due date': cell });

		expect((await readCsv(text)).invoices).toMatchObject([{ dueDate }]);
	});

	it('should return only valid dates for arbitrary text', () => {
		const textArbitrary = fc.oneof(
			fc.string({ unit: 'binary' }),
			fc.stringMatching(/^\d{1,4}[/. -]\d{1,2}[/. -]\d{1,4}$/),
		);
		const property = fc.property(textArbitrary, (text) =>
			Object.values(parseDateCell(text)).filter(Boolean).every(isIsoDate),
		);

		fc.assert(property, { seed: 1, numRuns: 500 });
	});

	describe('order', () => {
		it.each([
			['24/01/2026', '2026-01-09'],
			['01/24/2026', '2026-09-01'],
		])('should be inferred from %s in the same file', async (otherCell, expectedDate) => {
			const { invoices } = await readCsv(buildDatesCsv('09/01/2026', otherCell));

			expect(invoices[0]?.dueDate).toBe(expectedDate);
		});

		it('should be the one in which no invoice is due before it is issued', async () => {
			const { invoices } = await readCsv(
				buildCsv({ Date: '10/01/2026', 'Due date': '09/02/2026' }),
			);

			expect(invoices).toMatchObject([{ dueDate: '2026-02-09' }]);
		});

		it('should ask when every date is ambiguous', async () => {
			const { questions } = await readCsv(buildDatesCsv('01/01/2026', '09/01/2026'));

			expect(questions.dateOrder).toEqual({
				exampleCell: '09/01/2026',
				choices: [
					{ order: 'dayFirst', date: '2026-01-09' },
					{ order: 'monthFirst', date: '2026-09-01' },
				],
			});
		});

		it.each([
			['is ambiguous', ['09/01/2026']],
			['has both orders', ['24/01/2026', '01/25/2026']],
			['may start with a two-digit year', ['27-01-15', '26-12-20']],
		])('should require an answer for a file that %s', async (_name, cells) => {
			expect(await readCsv(buildDatesCsv(...cells))).toMatchObject({
				isComplete: false,
				invoices: [],
			});
		});

		it('should not ask when both orders give the same dates', async () => {
			expect((await readCsv(buildDatesCsv('01/01/2026'))).isComplete).toBe(true);
		});

		it('should apply the answer', async () => {
			const { invoices } = await readCsv(buildDatesCsv('09/01/2026'), {
				dateOrder: 'monthFirst',
			});

			expect(invoices).toMatchObject([{ dueDate: '2026-09-01' }]);
		});

		it('should skip a date that contradicts the answer', async () => {
			const { skippedRows } = await readCsv(buildDatesCsv('24/01/2026', '01/25/2026'), {
				dateOrder: 'dayFirst',
			});

			expect(skippedRows[0]?.message).toContain('in the other order');
		});
	});

	describe('missing dates', () => {
		it.each([
			['2027-02-10', '2027-02-10'],
			['2027-04-10', '2027-03-02'],
		])('should issue an invoice due %s on %s', async (dueDate, issueDate) => {
			expect((await readCsv(buildDatesCsv(dueDate))).invoices).toMatchObject([{ issueDate }]);
		});

		it('should add the payment term to the issue date', async () => {
			const text = buildCsv({ 'Issue date': '2027-01-01', 'Due date': '' });

			expect((await readCsv(text, { paymentTermDays: 14 })).invoices).toMatchObject([
				{ dueDate: '2027-01-15' },
			]);
		});
	});
});
