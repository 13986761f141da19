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

		it('should not classify a VAT number as a tax column', async () => {
			const { invoices } = await importColumns('Amount,VAT number', '1000,GB123');

			expect(invoices).toMatchObject([{ amountMinor: 100_000 }]);
		});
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
