import { buildCsv } from '@/__tests__/support/importCsv';
import { readCsv } from '@/__tests__/support/readCsv';
import { describeLines } from '@/domain/import/rows/skippedRows';

describe('import rows', () => {
	it.each<[Record<string, string>, string]>([
		[{ Status: 'Draft' }, 'draft'],
		[{ Status: 'Storniert', 'Due date': '' }, 'void'],
		[{ Type: 'Credit Memo', Status: 'Paid' }, 'credit_note'],
		[{ Type: 'Bill' }, 'not_invoice'],
		[{ 'Issue date': '2027-03-02' }, 'invalid'],
		[{ 'Due date': '' }, 'invalid'],
		[{ Client: 'x'.repeat(81) }, 'invalid'],
		[{ Number: '1'.repeat(41) }, 'invalid'],
		[{ Number: '2.02701E+11' }, 'invalid'],
	])('should skip %j as %s', async (cells, reason) => {
		expect((await readCsv(buildCsv(cells))).skippedRows).toMatchObject([
			{ lineNumbers: [2], reason },
		]);
	});

	it('should include drafts when shouldIncludeDrafts is set', async () => {
		const { invoices } = await readCsv(buildCsv({ Status: 'Draft' }), {
			shouldIncludeDrafts: true,
		});

		expect(invoices).toHaveLength(1);
	});

	it.each<[string, Record<string, string>]>([
		['Status “ask Sam about it” is read as unpaid', { Status: 'ask Sam about it' }],
		["It's marked as partly paid, but not by how much", { Status: 'Partial' }],
		[
			"It's marked as paid, but its figures leave €600.00 outstanding",
			{ Status: 'Paid', Paid: '400' },
		],
		['Amount is “1.8E+03”, which the spreadsheet may have rounded', { Amount: '1.8E+03' }],
		[
			'It has a paid date, but only its deposit is listed as paid',
			{ Deposit: '400', 'Paid date': '2027-03-01' },
		],
		['It shows more paid than its amount', { Paid: '1000.01' }],
		["Its notes say “paid in cash”, but it's listed as unpaid", { Notes: 'paid in cash' }],
		['It has a paid date, but is listed as unpaid', { Status: 'Open', 'Paid date': '2027-03-01' }],
		["Email “ask” can't be read and won't be saved", { Email: 'ask' }],
		['Its notes are too long and will be shortened', { Notes: 'x'.repeat(1001) }],
		["Status is “Sent”, but it's paid in full", { Status: 'Sent', Paid: '1000' }],
		["Promised date “next week” can't be read and won't be saved", { Promised: 'next week' }],
		["Paid date “chasing” can't be read and won't be saved", { 'Paid date': 'chasing' }],
		["Paid “half” can't be read and won't be saved", { Paid: 'half' }],
		["Balance “some” can't be read and won't be saved", { Balance: 'some' }],
		['Its due date is a number, which is read as Nov 21, 2036', { 'Due date': '50000' }],
	])('should warn: %s', async (message, cells) => {
		expect((await readCsv(buildCsv(cells))).warnings).toMatchObject([{ message }]);
	});

	describe('with one number', () => {
		it('should not merge the invoices of two clients', async () => {
			expect(
				(await readCsv(buildCsv({}, { Number: 'INV-1', Client: 'Birch' }))).invoices,
			).toHaveLength(2);
		});

		it('should not merge an invoice with its voided version', async () => {
			const text = buildCsv({ Status: 'Void' }, { Number: 'INV-1', Amount: '900' });

			expect((await readCsv(text)).invoices).toMatchObject([{ amountMinor: 90_000 }]);
		});

		it('should skip an included draft of a sent invoice', async () => {
			const text = buildCsv({ Status: 'Draft' }, { Number: 'INV-1', Status: 'Sent' });

			const { skippedRows } = await readCsv(text, { shouldIncludeDrafts: true });

			expect(skippedRows).toMatchObject([{ lineNumbers: [2], reason: 'duplicate' }]);
		});

		it('should count a total once when line items repeat it', async () => {
			const text = buildCsv({ 'Item total': '400' }, { Number: 'INV-1', 'Item total': '600' });

			expect(await readCsv(text)).toMatchObject({
				invoices: [{ amountMinor: 100_000 }],
				skippedRows: [],
			});
		});

		it('should sum line items without a total', async () => {
			const { invoices } = await readCsv([
				'Client Name,Invoice #,Date Issued,Line Total',
				'Birch,001,2027-01-24,650.00',
				'Birch,001,2027-01-24,650.00',
				',001,,-100.00',
			]);

			expect(invoices).toMatchObject([{ number: '001', amountMinor: 120_000 }]);
		});

		it('should skip a repeated row as a duplicate', async () => {
			const { skippedRows } = await readCsv(buildCsv({}, { Number: 'inv-1' }));

			expect(skippedRows).toMatchObject([{ lineNumbers: [3], reason: 'duplicate' }]);
		});

		it.each<[string, Record<string, string>]>([
			['amounts', { Amount: '900' }],
			['dates', { 'Due date': '2026-03-01' }],
			['currencies', { Currency: 'USD' }],
			['statuses', { Status: 'Paid' }],
		])('should skip rows with different %s', async (name, cells) => {
			const text = buildCsv({ Currency: 'EUR', Status: 'Open' }, { Number: 'INV-1', ...cells });

			expect((await readCsv(text)).skippedRows).toMatchObject([
				{ lineNumbers: [2, 3], message: `These rows have the same number but different ${name}` },
			]);
		});

		it('should sum different amounts when shouldSumRows is set', async () => {
			const text = buildCsv({}, { Number: 'INV-1', Amount: '900' });

			expect((await readCsv(text, { shouldSumRows: true })).invoices).toMatchObject([
				{ amountMinor: 190_000 },
			]);
		});
	});

	describe('without a number', () => {
		const firstLines = [
			'Client,Invoice,Due date,Description,Line total',
			'A,1,2027-02-01,Design,500',
		];

		it('should add a line item to the invoice above it', async () => {
			const { invoices } = await readCsv([
				...firstLines,
				',,,Hosting,200',
				'B,2,2027-02-01,Design,300',
				',,,Hosting,100',
			]);

			expect(invoices).toMatchObject([{ amountMinor: 70_000 }, { amountMinor: 40_000 }]);
		});

		it('should warn about the added line item', async () => {
			expect((await readCsv([...firstLines, ',,,Hosting,200'])).warnings).toMatchObject([
				{ message: 'Its amount includes the rows below it that have no invoice number' },
			]);
		});

		it.each([
			['a bare amount', ',,,,200'],
			['an amount with only a currency', ',,,EUR,200'],
			['a row below a total', ',,,Total,500\n,,,Outstanding,500'],
		])('should skip %s without adding it', async (_name, text) => {
			expect(await readCsv([...firstLines, text])).toMatchObject({
				invoices: [{ amountMinor: 50_000 }],
				skippedRows: [{ message: 'Client is missing' }],
			});
		});

		it('should skip a last row with a description under Amount', async () => {
			const text = buildCsv({}, { Client: '', Number: '', 'Due date': '', Description: 'Hosting' });

			expect((await readCsv(text)).skippedRows).toMatchObject([{ lineNumbers: [3] }]);
		});
	});

	describe('under client headings', () => {
		const firstLines = [
			',Date,Transaction Type,Num,Due Date,Open Balance',
			'Acme,,,,,',
			',01/15/2027,Invoice,1001,02/14/2027,239.00',
			'Total for Acme,,,,,$239.00',
		];
		const secondInvoiceLine = ',01/16/2027,Invoice,1002,02/15/2027,80.00';

		it('should read each client from its heading', async () => {
			const { invoices } = await readCsv([...firstLines, 'Total Fitness,,,,,', secondInvoiceLine]);

			expect(invoices).toMatchObject([{ clientName: 'Acme' }, { clientName: 'Total Fitness' }]);
		});

		it('should not apply a heading below its total', async () => {
			expect((await readCsv([...firstLines, secondInvoiceLine])).skippedRows).toMatchObject([
				{ number: '1002', message: 'Client is missing' },
			]);
		});
	});

	describe('in the layouts of invoicing tools', () => {
		it.each([
			[
				'starred headers and four decimals',
				[
					'*ContactName,*InvoiceNumber,Reference,*InvoiceDate,*DueDate,Total,InvoiceAmountPaid,InvoiceAmountDue,LineAmount,Currency,Type,Sent,Status',
					'Birch,A-1,PO 7,24/01/2027,03/02/2027,1200.5000,200.0000,1000.5000,1000.0000,USD,Sales invoice,Sent,Awaiting Payment',
				],
			],
			[
				'a grouped report',
				[
					'Open Invoices Report',
					'Elm Design',
					'"As of March 2, 2027"',
					'',
					',Date,Transaction type,Num,Customer full name,Due date,Amount,Open balance',
					'1 - 30 days past due,,,,,,,',
					',01/24/2027,Invoice,A-1,Birch,02/03/2027,"1,200.50","1,000.50"',
					',01/25/2027,Payment,A-1,Birch,01/25/2027,-200.00,-200.00',
					'TOTAL,,,,,,"$1,000.50",$800.50',
					'"Tuesday, March 2, 2027 09:30 AM GMT",,,,,,,',
				],
			],
			[
				'customer ids and a paid flag',
				[
					'id,Amount Due,Currency,Customer,Date (UTC),Due Date (UTC),Number,Paid,Paid At (UTC),Total,Amount Paid,Status,Customer Name',
					'in_1,1200.50,usd,cus_1,2027-01-24 09:30,2027-02-03 23:59,A-1,false,,1200.50,200.00,open,Birch',
				],
			],
		])('should read %s', async (_name, lines) => {
			expect((await readCsv(lines, { lastCurrency: 'USD' })).invoices).toMatchObject([
				{
					clientName: 'Birch',
					number: 'A-1',
					issueDate: '2027-01-24',
					dueDate: '2027-02-03',
					amountMinor: 120_050,
					currency: 'USD',
					paidMinor: 20_000,
				},
			]);
		});
	});
});

describe('describeLines', () => {
	it.each([
		[[4], 'Line 4'],
		[[4, 5, 6, 7], 'Lines 4–7'],
		[[4, 9], 'Lines 4, 9'],
		[[4, 9, 12, 13, 20], 'Lines 4, 9, 12 and 2 more'],
	])('should describe %j as %s', (lineNumbers, expected) => {
		expect(describeLines(lineNumbers)).toBe(expected);
	});
});
