import { buildCsv } from '@/__tests__/support/importCsv';
import { readCsv } from '@/__tests__/support/readCsv';

function buildLines(columnNames: string, firstCells: string, secondCells: string): string[] {
	return [
		`Client,Invoice,Date,Amount,${columnNames}`,
		`Alder,101,2027-01-14,$1800,${firstCells}`,
		`Birch,102,2027-01-15,$2400,${secondCells}`,
	];
}

async function answerQuestion(lines: string[], label: string) {
	const { questions } = await readCsv(lines);
	return readCsv(lines, questions.money?.choices.find((choice) => choice.label === label)?.answers);
}

describe('the money question', () => {
	it('should offer the candidate values of a real row', async () => {
		expect(await readCsv(buildLines('Maksettu', '1800', '1000'))).toMatchObject({
			isComplete: false,
			questions: {
				money: {
					message: 'Invoice 102 is for $2,400.00. How much is still owed?',
					choices: [{ label: '$2,400.00' }, { label: '$1,400.00' }, { label: '$1,000.00' }],
				},
			},
		});
	});

	it.each([
		['Maksettu', '1800', '1000', '$1,400.00', 140_000],
		['Avoinna', '1800', '1000', '$1,000.00', 280_000],
		['Kulut', '1800', '1000', '$2,400.00', 420_000],
		['Tila', 'maksettu', 'avoin', 'Nothing', 240_000],
		['Done', 'x', '', 'Nothing', 240_000],
		['Banked', '2027-02-01', '', 'Nothing', 240_000],
		['Paid by', 'Cash', '', 'Nothing', 240_000],
		['Check no', '5521', '', 'Nothing', 240_000],
		['Date,Amount', '2027-02-01,1800', '2027-02-02,1000', '$1,400.00', 140_000],
		['Payment date', '2027-02-13', '2027-02-14', '$1,800.00', 420_000],
		['Overdue', '0', '2400', 'Nothing', 240_000],
		['Overdue?', 'Paid', 'Overdue', 'Nothing', 240_000],
		['Outstanding', '', '2400', 'Nothing', 240_000],
		['Client paid', '1800', '1000', '$1,400.00', 140_000],
		['Payment 1,Payment 2', '900,900', '1000,', 'Nothing', 140_000],
		['VAT', '360', '480', '$2,160.00', 504_000],
		['Total', '$1800', '$4200', '$2,400.00', 420_000],
	])(
		'should apply the answer about %s to every row',
		async (columnNames, firstCells, secondCells, label, expectedMinor) => {
			const { outstandingMinor } = await answerQuestion(
				buildLines(columnNames, firstCells, secondCells),
				label,
			);

			expect(outstandingMinor).toBe(expectedMinor);
		},
	);

	it.each([
		['Hours,Rate', '30,60', '40,60'],
		['Balance,Kulut', '0,50', '1400,70'],
		['Paid,Avoinna', '1800,0', '1000,1400'],
		['VAT,Veroton', '300,1500', '400,2000'],
		['Reminder sent', 'yes', 'no'],
		['Työ', 'Logo and stationery', 'Titles for a trailer'],
	])('should not be asked about %s', async (columnNames, firstCells, secondCells) => {
		expect((await readCsv(buildLines(columnNames, firstCells, secondCells))).isComplete).toBe(true);
	});

	it.each(['Amount due', 'Amount owed'])(
		'should be asked about a lone %s beside a payment',
		async (name) => {
			const { questions } = await readCsv([
				`Client,Invoice,Date,${name},Paid`,
				'Alder,1,2027-01-14,600,200',
			]);

			expect(questions.money?.choices).toMatchObject([
				{ amountMinor: 60_000 },
				{ amountMinor: 40_000 },
			]);
		},
	);

	it('should be asked about a column of zeros', async () => {
		const { questions } = await readCsv(buildLines('Net,Avoinna', '1800,0', '2400,0'));

		expect(questions.money?.choices).toMatchObject([{ label: '$1,800.00' }, { label: 'Nothing' }]);
	});

	it('should be asked about the only payment of a long file', async () => {
		const unpaidRows = Array.from({ length: 500 }, () => ({ Paid: '0', Maksettu: '0' }));

		const { questions } = await readCsv(buildCsv(...unpaidRows, { Maksettu: '400' }));

		expect(questions.money?.number).toBe('INV-501');
	});
});
