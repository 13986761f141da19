import { buildCsv } from '@/__tests__/support/importCsv';
import { readCsv, readFixture } from '@/__tests__/support/readCsv';

const EXPORT_HEADER =
	'number,client,issue_date,due_date,currency,amount,paid,outstanding,status,days_overdue,promised_date';

describe('a file invoice', () => {
	it('should mark each value that the file does not state', async () => {
		expect((await readCsv(buildCsv({}))).invoices).toMatchObject([
			{
				isAmountStated: true,
				isCurrencyStated: false,
				isIssueDateStated: false,
				isDueDateStated: true,
				isBalanceStated: false,
			},
		]);
	});

	it('should have no stated amount in a file with only a balance', async () => {
		const { invoices } = await readCsv([
			'Client,Invoice,Date,Open balance',
			'Alder,1,2027-01-14,40',
			'Alder,2,2027-01-14,0',
		]);

		expect(invoices).toMatchObject([
			{ isAmountStated: false, outstandingMinor: 4000 },
			{ isAmountStated: false, outstandingMinor: 0 },
		]);
	});

	it('should add the paid amount to the balance in a file without an amount', async () => {
		const { invoices } = await readCsv([
			'Client,Invoice,Date,Paid,Balance',
			'Alder,1,2027-01-14,60,40',
		]);

		expect(invoices).toMatchObject([{ amountMinor: 10_000, outstandingMinor: 4000 }]);
	});

	it("should keep a colon in a client's name", async () => {
		expect((await readCsv(buildCsv({ Client: 'Studio 3:16' }))).invoices).toMatchObject([
			{ clientName: 'Studio 3:16' },
		]);
	});

	it('should be paid under a heading that says so', async () => {
		const { invoices } = await readCsv([
			'Client,Invoice,Date,Amount',
			'Paid invoices',
			'Alder,1,2027-01-14,60',
			'Waiting',
			'Alder,2,2027-01-14,40',
		]);

		expect(invoices).toMatchObject([{ outstandingMinor: 0 }, { outstandingMinor: 4000 }]);
	});

	it('should have a whole number without a decimal point', async () => {
		expect((await readCsv(buildCsv({ Number: '101.0' }))).invoices).toMatchObject([
			{ number: '101' },
		]);
	});

	it('should not come from postings to several accounts', async () => {
		const text = buildCsv({ Account: 'Accounts Receivable' }, { Account: 'Sales' });

		await expect(readCsv(text)).rejects.toThrow('This is a ledger');
	});

	it('should not come from a list whose payments are separate rows', async () => {
		await expect(readCsv(buildCsv({ Type: 'Invoice' }, { Type: 'Payment' }))).rejects.toThrow(
			'This is a ledger',
		);
	});
});

describe("Dueward's own export", () => {
	it('should give a write-off as credited', async () => {
		const { invoices } = await readCsv([
			EXPORT_HEADER,
			'1,Alder,2027-01-04,2027-02-01,USD,1000.00,985.00,0.00,paid,0,',
		]);

		expect(invoices).toMatchObject([
			{ paidMinor: 98_500, creditedMinor: 1500, outstandingMinor: 0 },
		]);
	});

	it('should keep a client whose name is a ditto mark', async () => {
		const { invoices } = await readCsv([
			EXPORT_HEADER,
			'1,Alder,2027-01-04,2027-02-01,USD,5.00,0.00,5.00,active,0,',
			'2,"""",2027-01-04,2027-02-01,USD,5.00,0.00,5.00,active,0,',
		]);

		expect(invoices).toMatchObject([{ clientName: 'Alder' }, { clientName: '"' }]);
	});

	it.each([
		[11, { currency: 'BHD', amountMinor: 12_435, isArchived: true }],
		[15, { paidMinor: 20_000, outstandingMinor: 30_000, promisedDate: '2027-03-22' }],
	])('should give invoice %d of format 1', async (index, expectedInvoice) => {
		expect((await readFixture('format1/all-invoices.csv')).invoices[index]).toMatchObject(
			expectedInvoice,
		);
	});
});
