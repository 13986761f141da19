import { buildCsv } from '@/__tests__/support/importCsv';
import { readCsv } from '@/__tests__/support/readCsv';

describe('import amounts', () => {
	it.each([
		['1,234.50', 123_450, 'EUR'],
		['1.234,50 €', 123_450, 'EUR'],
		['1\u202f234,5', 123_450, 'EUR'],
		['862.5000', 86_250, 'EUR'],
		['１２３４', 123_400, 'EUR'],
		['£.50', 50, 'GBP'],
		["CHF 1'234.–", 123_400, 'CHF'],
		['$1,234.50 CAD', 123_450, 'CAD'],
		['R$ 1.234,50', 123_450, 'BRL'],
		['Rs.1,20,000', 12_000_000, 'INR'],
		['Rs. 5,000.00/-', 500_000, 'INR'],
		['5000/-', 500_000, 'EUR'],
		['KES 5000 /=', 500_000, 'KES'],
		['1.8E+03', 180_000, 'EUR'],
		['1,23456E+03', 123_456, 'EUR'],
		['8 jpy', 8, 'JPY'],
	])('should read %s', async (cell, amountMinor, currency) => {
		expect((await readCsv(buildCsv({ Amount: cell }))).invoices).toMatchObject([
			{ amountMinor, currency },
		]);
	});

	it.each(['-50.00', '($50.00)', '$-50', '50,00-', '−50', '50.00 CR'])(
		'should skip %s as a credit note',
		async (cell) => {
			expect((await readCsv(buildCsv({ Amount: cell }))).skippedRows).toMatchObject([
				{ reason: 'credit_note' },
			]);
		},
	);

	it.each([
		['1.2k', 'Amount is “1.2k”. Enter a number, like 1250.50'],
		['10-20', 'Amount is “10-20”. Enter a number, like 1250.50'],
		['20%', 'Amount is “20%”. Enter a number, like 1250.50'],
		['0', 'Amount must be greater than 0'],
	])('should skip %s as invalid', async (cell, message) => {
		expect((await readCsv(buildCsv({ Amount: cell }))).skippedRows).toMatchObject([{ message }]);
	});

	describe('decimal separator', () => {
		it.each([
			['80,50', 125_000],
			['1.000.000', 125_000],
			['80.50', 125],
		])('should be inferred from %s in the same file', async (otherCell, expectedMinor) => {
			const { invoices } = await readCsv(buildCsv({ Amount: '1.250' }, { Amount: otherCell }));

			expect(invoices[0]?.amountMinor).toBe(expectedMinor);
		});

		it('should ask when no amount determines it', async () => {
			expect(await readCsv(buildCsv({ Amount: '1.250' }, { Amount: '80' }))).toMatchObject({
				isComplete: false,
				questions: { decimalSeparator: { exampleNumber: '1.250' } },
			});
		});

		it('should apply the answer', async () => {
			const { invoices } = await readCsv(buildCsv({ Amount: '1.250' }), {
				decimalSeparator: ',',
			});

			expect(invoices).toMatchObject([{ amountMinor: 125_000 }]);
		});
	});

	describe('currency', () => {
		it.each(['gbp', '£', 'Pound Sterling', 'GBP - British Pound', 'Britisches Pfund (GBP)'])(
			'should read the currency %s',
			async (cell) => {
				expect((await readCsv(buildCsv({ Currency: cell }))).invoices).toMatchObject([
					{ currency: 'GBP' },
				]);
			},
		);

		it.each(['Amount (GBP)', 'amount_gbp', 'Total £'])(
			'should read the header %s',
			async (name) => {
				const { invoices } = await readCsv([`Client,No,Date,${name}`, 'Birch,1,2027-01-24,100']);

				expect(invoices).toMatchObject([{ currency: 'GBP' }]);
			},
		);

		it.each([
			['100', 'CAD', { '': 'CAD' }],
			['$100', 'CAD', { $: 'CAD' }],
			['$100', 'EUR', { $: 'USD' }],
			['Rs 100', 'PKR', { Rs: 'PKR' }],
			['€100', 'CAD', {}],
			['£100', 'EGP', {}],
		])(
			'should ask about %s after %s with the defaults %j',
			async (cell, lastCurrency, expected) => {
				const { questions } = await readCsv(buildCsv({ Amount: cell }), { lastCurrency });

				expect(questions.currenciesBySymbol).toEqual(expected);
			},
		);

		it('should apply the answer for an ambiguous symbol', async () => {
			const { invoices } = await readCsv(buildCsv({ Amount: '$5' }), {
				currenciesBySymbol: { $: 'AUD' },
			});

			expect(invoices).toMatchObject([{ currency: 'AUD' }]);
		});

		it.each([
			['Rs 500', 'PKR'],
			['£500', 'EGP'],
		])('should accept %s in a row with the currency %s', async (cell, currency) => {
			const { invoices } = await readCsv(buildCsv({ Amount: cell, Currency: currency }));

			expect(invoices).toMatchObject([{ amountMinor: 50_000, currency }]);
		});

		it('should prefer a currency code to a symbol in an earlier column', async () => {
			const { invoices } = await readCsv(buildCsv({ Amount: '£500', Paid: 'EGP 100' }));

			expect(invoices).toMatchObject([{ currency: 'EGP' }]);
		});

		it('should read £ without a code as GBP when lastCurrency is EGP', async () => {
			const { invoices } = await readCsv(buildCsv({ Amount: '£500' }), { lastCurrency: 'EGP' });

			expect(invoices).toMatchObject([{ currency: 'GBP' }]);
		});

		it('should skip a row whose symbol contradicts its code', async () => {
			const { skippedRows } = await readCsv(buildCsv({ Amount: '$5', Currency: 'EUR' }));

			expect(skippedRows).toMatchObject([{ message: 'It has two currencies, EUR and $' }]);
		});
	});

	describe('paid amount', () => {
		it.each(['Paid 1/15/2027', '15-Jan', 'paid on 15 Jan by bank transfer'])(
			'should read the date of %s',
			async (cell) => {
				expect((await readCsv(buildCsv({ 'Paid?': cell }))).invoices).toMatchObject([
					{ outstandingMinor: 0, paidDate: '2027-01-15' },
				]);
			},
		);

		it.each<[Record<string, string>, number]>([
			[{ Paid: '400' }, 40_000],
			[{ Balance: '600' }, 40_000],
			[{ Balance: '€ -' }, 100_000],
			[{ 'Amount paid': '400', 'Amount due': '1000' }, 40_000],
			[{ 'Paid?': 'Yes' }, 100_000],
			[{ Paid: 'FALSE' }, 0],
			[{ Paid: '1' }, 100_000],
			[{ Paid: '✔️', Status: 'Sent' }, 100_000],
			[{ Paid: '24.02.2027' }, 100_000],
			[{ 'Paid date': '2027-02-24' }, 100_000],
			[{ 'Paid date': 'n/a' }, 0],
			[{ 'Date paid': 'unpaid' }, 0],
			[{ 'Date paid': 'OVERDUE' }, 0],
			[{ 'Date paid': 'not yet', Paid: '400' }, 40_000],
			[{ 'Date paid': 'yes' }, 100_000],
			[{ 'Date paid': '2027-02-24', Status: 'Deposit received' }, 0],
			[{ 'Date paid': '2027-02-24', Status: 'Part-paid 50%' }, 0],
			[{ 'Date paid': '2027-02-24', Paid: 'half' }, 0],
			[{ 'Amount paid': '1000', Paid: '2027-02-24' }, 100_000],
			[{ 'Outstanding?': '1' }, 0],
			[{ 'Paid?': 'Yes - cash' }, 100_000],
			[{ 'Paid?': 'Paid by check' }, 100_000],
			[{ 'Paid?': 'Paid 50%' }, 0],
			[{ 'Paid?': 'Paid, then it bounced' }, 0],
			[{ 'Paid?': 'No - chased twice' }, 0],
			[{ 'Outstanding?': 'No' }, 100_000],
			[{ Payments: '-400' }, 40_000],
			[{ Paid: '400', Balance: '-600' }, 40_000],
			[{ Paid: '1000', Balance: '1.1E-13' }, 100_000],
			[{ Paid: '400', 'Date paid': '2027-02-24' }, 40_000],
			[{ Balance: '1000', 'Date paid': '2027-02-24' }, 0],
			[{ Status: 'Partial' }, 0],
			[{ Status: '✅ Paid' }, 100_000],
			[{ Status: '🟢 Paid' }, 100_000],
			[{ Status: 'Paid (chq 1043)' }, 100_000],
			[{ Status: 'PAID' }, 100_000],
			[{ Status: 'Not paid' }, 0],
			[{ Status: 'bezahlt' }, 100_000],
			[{ Status: 'Payée' }, 100_000],
			[{ Status: 'Impayée' }, 0],
			[{ Status: 'Cobrada' }, 100_000],
		])('should read %j as %d', async (cells, paidMinor) => {
			expect((await readCsv(buildCsv(cells))).invoices).toMatchObject([{ paidMinor }]);
		});

		it.each<Record<string, string>>([
			{ Status: 'Overdue', Balance: '-' },
			{ Status: 'Unpaid', Balance: '0' },
			{ Status: 'Partial', Balance: '0' },
			{ Status: 'Chased', Paid: '1000' },
			{ Paid: 'No', Balance: '-' },
		])('should not read %j as paid', async (cells) => {
			expect((await readCsv(buildCsv(cells))).skippedRows).toMatchObject([
				{ message: "It isn't marked as paid, but nothing is outstanding" },
			]);
		});

		it.each<Record<string, string>>([
			{ Status: 'Overdue', Paid: 'Yes' },
			{ Status: 'Closed', Paid: 'No' },
			{ Status: 'Paid', 'Date paid': 'not yet' },
		])('should skip %j as a conflict', async (cells) => {
			expect((await readCsv(buildCsv(cells))).skippedRows).toMatchObject([
				{ message: "Its columns disagree on whether it's paid" },
			]);
		});

		it.each<[Record<string, string>, string]>([
			[{ Balance: '-5' }, 'Balance is -€5.00, less than 0'],
			[{ 'Paid date': '2027-03-03' }, "Payment date can't be in the future"],
		])('should skip %j as invalid', async (cells, message) => {
			expect((await readCsv(buildCsv(cells))).skippedRows).toMatchObject([{ message }]);
		});
	});
});
