import { buildCsv, importCsv } from '@/__tests__/support/importCsv';
import { describeLines } from '@/domain/import/leftOutRows';

describe('import rows', () => {
	it.each<[Record<string, string>, string]>([
		[{ Status: 'Draft' }, 'draft'],
		[{ Status: 'Storniert' }, 'void'],
		[{ Type: 'Credit Memo', Status: 'Paid' }, 'credit_note'],
		[{ Type: 'Bill' }, 'not_invoice'],
		[{ 'Issue date': '2027-03-02' }, 'invalid'],
		[{ 'Due date': '' }, 'invalid'],
		[{ Client: 'x'.repeat(81) }, 'invalid'],
		[{ Number: '1'.repeat(41) }, 'invalid'],
		[{ Number: '2.02701E+11' }, 'invalid'],
	])('should leave out %j as %s', async (cells, reason) => {
		expect((await importCsv(buildCsv(cells))).leftOutRows).toMatchObject([
			{ lineNumbers: [2], reason },
		]);
	});

	it('should include drafts by choice', async () => {
		const { invoices } = await importCsv(buildCsv({ Status: 'Draft' }), {
			shouldIncludeDrafts: true,
		});

		expect(invoices).toHaveLength(1);
	});

	it.each<[string, Record<string, string>]>([
		['Status “betaald” is read as unpaid', { Status: 'betaald' }],
		['It has a paid date, but is listed as unpaid', { Status: 'Open', 'Paid date': '2027-03-01' }],
		["Email “ask” isn't one address and won't be saved", { Email: 'ask' }],
		['Its notes are too long and will be shortened', { Notes: 'x'.repeat(1001) }],
	])('should warn: %s', async (message, cells) => {
		expect((await importCsv(buildCsv(cells))).warnings).toMatchObject([{ message }]);
	});

	describe('with one number', () => {
		it('should keep the invoices of two clients apart', async () => {
			expect(
				(await importCsv(buildCsv({}, { Number: 'INV-1', Client: 'Birch' }))).invoices,
			).toHaveLength(2);
		});

		it('should keep an invoice apart from its voided version', async () => {
			const text = buildCsv({ Status: 'Void' }, { Number: 'INV-1', Amount: '900' });

			expect((await importCsv(text)).invoices).toMatchObject([{ amountMinor: 90_000 }]);
		});

		it('should leave out an included draft of a sent invoice', async () => {
			const text = buildCsv({ Status: 'Draft' }, { Number: 'INV-1', Status: 'Sent' });

			const { leftOutRows } = await importCsv(text, { shouldIncludeDrafts: true });

			expect(leftOutRows).toMatchObject([{ lineNumbers: [2], reason: 'duplicate' }]);
		});

		it('should take a total once when line items repeat it', async () => {
			const text = buildCsv({ 'Item total': '400' }, { Number: 'INV-1', 'Item total': '600' });

			expect(await importCsv(text)).toMatchObject({
				invoices: [{ amountMinor: 100_000 }],
				leftOutRows: [],
			});
		});

		it('should add up line items without a total', async () => {
			const { invoices } = await importCsv([
				'Client Name,Invoice #,Date Issued,Line Total',
				'Birch,001,2027-01-24,650.00',
				'Birch,001,2027-01-24,650.00',
				',001,,-100.00',
			]);

			expect(invoices).toMatchObject([{ number: '001', amountMinor: 120_000 }]);
		});

		it('should list a repeated row as a duplicate', async () => {
			const { leftOutRows } = await importCsv(buildCsv({}, { Number: 'inv-1' }));

			expect(leftOutRows).toMatchObject([{ lineNumbers: [3], reason: 'duplicate' }]);
		});

		it.each<[string, Record<string, string>]>([
			['amounts', { Amount: '900' }],
			['dates', { 'Due date': '2026-03-01' }],
			['currencies', { Currency: 'USD' }],
			['statuses', { Status: 'Paid' }],
		])('should leave out rows with different %s', async (name, cells) => {
			const text = buildCsv({ Currency: 'EUR', Status: 'Open' }, { Number: 'INV-1', ...cells });

			expect((await importCsv(text)).leftOutRows).toMatchObject([
				{ lineNumbers: [2, 3], message: `These rows have the same number but different ${name}` },
			]);
		});

		it('should add up different amounts by choice', async () => {
			const text = buildCsv({}, { Number: 'INV-1', Amount: '900' });

			expect((await importCsv(text, { shouldSumRows: true })).invoices).toMatchObject([
				{ amountMinor: 190_000 },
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
			expect((await importCsv(lines, { lastCurrency: 'USD' })).invoices).toEqual([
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
