import { readCsv } from '@/__tests__/support/readCsv';
import { parseHeader } from '@/domain/import/columns/headers';

function importColumns(columnNames: string, cells: string) {
	return readCsv([`Client,Invoice,Date,${columnNames}`, `Birch,1,2027-01-01,${cells}`]);
}

describe('import amount columns', () => {
	describe('with tax', () => {
		it.each([
			'Total (ex GST),GST,Total (inc GST)',
			'Total (excl. VAT),VAT,Total (incl. VAT)',
			'Amount,VAT,Total with VAT',
			'Amount,VAT 20%,Total due',
			'Total,Tax,Amount including tax',
			'Total,Tax,GrossAmount',
			'Net,VAT,Gross',
			'Total (ex GST),GST,Charged',
			'Amount,VAT,Yhteensä',
			'Amount,VAT,Balance',
			'Net,VAT,Hours',
			'Betrag (netto),MwSt,Betrag inkl. MwSt',
			'Nettobetrag,USt,Bruttobetrag',
			'Total (HT),TVA,Total TTC',
			'Importe,IVA,Total IVA incluido',
		])('should read the gross amount of %s', async (columnNames) => {
			const { invoices } = await importColumns(columnNames, '1000,200,1200');

			expect(invoices).toMatchObject([{ amountMinor: 120_000, paidMinor: 0 }]);
		});

		it.each([
			['Net,VAT', '1000,20%'],
			['Net,VAT rate', '1000,20'],
			['Net,VAT rate', '1000,0.2'],
			['Net,VAT %,VAT', '1000,20,200'],
			['Subtotal,GST,PST', '1000,80,120'],
			['Amount,VAT,Balance', '1000,20%,1200'],
			['Amount,Late fee,Total due', '1000,200,1200'],
		])('should add up %s = %s', async (columnNames, cells) => {
			const { invoices } = await importColumns(columnNames, cells);

			expect(invoices).toMatchObject([{ amountMinor: 120_000, paidMinor: 0 }]);
		});

		it('should not classify a VAT number as a tax column', async () => {
			const { invoices } = await importColumns('Amount,VAT number', '1000,GB123');

			expect(invoices).toMatchObject([{ amountMinor: 100_000 }]);
		});
	});

	it.each([
		['Total,Payment 1,Payment 2,Payment 3', '1000,200,300,100', 40_000],
		['Total,1st payment,2nd payment', '1000,200,400', 40_000],
		['Total,Paid', '1000,60%', 40_000],
		['Total,Deposit,Deposit paid?', '1000,600,yes', 40_000],
		['Total,Deposit,Deposit paid?', '1000,600,no', 100_000],
		['Amount,Current,Overdue', '1000,0,400', 40_000],
		['Amount,Feb,Jan,Older', '1000,,400,', 40_000],
		['Week 1,Week 2,Week 3,Total', '10,,,1000', 100_000],
		['Amount,Outstanding', '1000,none', 0],
		['Paid,Unpaid', '1000,', 0],
	])('should read what is owed from %s = %s', async (columnNames, cells, outstandingMinor) => {
		const { invoices } = await importColumns(columnNames, cells);

		expect(invoices).toMatchObject([{ outstandingMinor }]);
	});

	it('should ask about an ambiguous number in an added column', async () => {
		const { questions } = await importColumns('Total,Payment 1,Payment 2', '2000,500,1.250');

		expect(questions.decimalSeparator).toEqual({ exampleNumber: '1.250' });
	});

	it('should not suggest a column of cents as the amount', async () => {
		expect((await importColumns('amount_cents', '100000')).isComplete).toBe(false);
	});

	it('should skip a row whose payment is in a column of another currency', async () => {
		const { skippedRows } = await importColumns('Amount (USD),Received (EUR)', '1000,912.40');

		expect(skippedRows).toMatchObject([{ message: 'It has two currencies, USD and EUR' }]);
	});

	describe('with an amount due', () => {
		it.each([
			['Amount Due,Balance', '1000,400'],
			['Outstanding,Total due', '400,1000'],
			['Montant dû,Solde', '1000,400'],
			['Total,Due', '1000.00,400.00'],
		])('should read the payment from %s', async (columnNames, cells) => {
			const { invoices } = await importColumns(columnNames, cells);

			expect(invoices).toMatchObject([{ amountMinor: 100_000, paidMinor: 60_000 }]);
		});

		it.each([
			['Total,Paid,Due', '50000,0,50000'],
			['Total,Paid,Due', '60000,10000,50000'],
			['Total,Payment due', '€1000,€600'],
			['Total,Due (EUR)', '60000,50000'],
		])('should read no due date from %s = %s', async (columnNames, cells) => {
			const { invoices } = await importColumns(columnNames, cells);

			expect(invoices).toMatchObject([{ dueDate: '2027-01-31' }]);
		});

		it('should read a serial date under Due', async () => {
			const { invoices } = await importColumns('Total,Due', '500000,46419');

			expect(invoices).toMatchObject([{ dueDate: '2027-02-01', paidMinor: 0 }]);
		});
	});
});

describe('a currency in a column name', () => {
	it.each([
		['Total all', undefined],
		['TOTAL ALL', undefined],
		['Total (ALL)', 'ALL'],
	])('should read the currency of %j as %j', (columnName, expectedCurrency) => {
		expect(parseHeader(columnName).currencyToken?.currency).toBe(expectedCurrency);
	});
});
