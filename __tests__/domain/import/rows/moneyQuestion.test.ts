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
	const choice = questions.money?.choices.find((candidate) => candidate.label === label);
	if (!choice) throw new Error(`questions.money has no choice with label ${label}`);
	return readCsv(lines, choice.answers);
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
		['Deposit,Final payment', '900,900', '1000,', 'Nothing', 140_000],
		['Overdue', '400', '150', '$400.00', 55_000],
		['% paid', '50%', '0%', '$900.00', 330_000],
		['Last payment', '1800', '1000', 'Nothing', 140_000],
		['Status,Avoinna', 'Open,1800', 'Partial,1200', '$1,200.00', 300_000],
		['Paid,Done', '1800,x', ',x', 'Nothing', 0],
		['Skonto,Received', '36,1764', ',', 'Nothing', 240_000],
		['Discount', '10%', '', '$1,620.00', 402_000],
		['Expenses', '120', '', '$1,920.00', 432_000],
		['VAT', '20%', '10%', '$2,160.00', 480_000],
		['VAT', '20', '10', '$2,160.00', 480_000],
		['VAT', '20', '10', '$1,820.00', 423_000],
		['MwSt-Satz', '19', '7', '$2,142.00', 471_000],
		['VAT', '360', '480', '$2,160.00', 504_000],
		['Total', '$1800', '$4200', '$2,400.00', 420_000],
	])(
		'should apply the answer about %s to every row',
		async (columnNames, firstCells, secondCells, label, expectedMinor) => {
			const contents = await answerQuestion(
				buildLines(columnNames, firstCells, secondCells),
				label,
			);

			expect(contents).toMatchObject({ isComplete: true, outstandingMinor: expectedMinor });
		},
	);

	it.each([
		['Hours,Rate', '30,60', '40,60'],
		['Balance,Kulut', '0,50', '1400,70'],
		['Paid,Avoinna', '1800,0', '1000,1400'],
		['VAT,Veroton', '300,1500', '400,2000'],
		['Days overdue', '17', '16'],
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

	it('should not be asked again about a column that the answer rules out', async () => {
		const lines = buildLines('Maksettu,Tunnit', '1800,30', '1000,40');

		expect((await answerQuestion(lines, '$1,400.00')).isComplete).toBe(true);
	});

	it('should be asked again when two columns that were equal differ in a later file', async () => {
		const { questions } = await readCsv(buildLines('Veroton,Maksettu', '1800,1800', '2400,2400'));
		const answers = questions.money?.choices.find(({ label }) => label === 'Nothing')?.answers;

		const later = await readCsv(buildLines('Veroton,Maksettu', '1800,1800', '2400,1000'), answers);

		expect(later.questions.money?.choices).toMatchObject([
			{ label: '$1,400.00' },
			{ label: 'Nothing' },
		]);
	});

	it('should be asked about a larger figure beside an amount due', async () => {
		const { questions } = await readCsv([
			'Client,Invoice,Date,Amount due,Kwota,Date paid',
			'Alder,1,2027-01-14,500,1000,2027-02-01',
		]);

		expect(questions.money?.choices).toMatchObject([
			{ amountMinor: 100_000 },
			{ amountMinor: 50_000 },
		]);
	});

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
