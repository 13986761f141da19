import { buildCsv } from '@/__tests__/support/importCsv';
import { readCsv, readFixture } from '@/__tests__/support/readCsv';

describe('readFileContents', () => {
	it.each<[string, object[]]>([
		[
			'payment-and-balance',
			[
				{ outstandingMinor: 0 },
				{ paidMinor: 100_000, outstandingMinor: 140_000 },
				{ outstandingMinor: 65_000 },
			],
		],
		[
			'deposit',
			[
				{ issueDate: '2026-10-14', outstandingMinor: 0 },
				{ outstandingMinor: 140_000 },
				{ outstandingMinor: 65_000 },
			],
		],
		[
			'joined-headers',
			[
				{ currency: 'USD', outstandingMinor: 30_000, email: 'ap@alder.example' },
				{ outstandingMinor: 0 },
			],
		],
		['bracketed-column', [{ outstandingMinor: 40_000 }, { number: 'SI-2', outstandingMinor: 0 }]],
		[
			'billed-and-paid',
			[
				{ amountMinor: 50_000, outstandingMinor: 0 },
				{ amountMinor: 30_000, outstandingMinor: 20_000 },
			],
		],
		['credited', [{ outstandingMinor: 60_000, paidMinor: 10_000, creditedMinor: 30_000 }]],
		[
			'terms-column',
			[{ dueDate: '2027-02-15' }, { dueDate: '2027-03-01' }, { dueDate: '2027-03-21' }],
		],
		['unrounded-totals', [{ outstandingMinor: 12_145 }, { paidMinor: 4901 }]],
		['reused-number', [{ number: 'A100', amountMinor: 150_000 }]],
		[
			'client-with-project',
			[
				{ clientName: 'Alder Studio', reference: 'Lobby' },
				{ clientName: 'Alder Studio', reference: 'Roof' },
			],
		],
		['unknown-headers', [{ number: '1', issueDate: '2027-01-04', email: 'ap@alder.example' }]],
		['dates-without-year', [{ dueDate: '2027-01-13' }, { dueDate: '2027-03-22' }]],
		[
			'windows-1252',
			[
				{
					clientName: 'Café Aulne',
					amountMinor: 12_000,
					isCurrencyStated: true,
					dueDate: '2027-02-24',
				},
			],
		],
		[
			'utf-16',
			[
				{
					clientName: 'Café Aulne',
					amountMinor: 12_000,
					isCurrencyStated: true,
					dueDate: '2027-02-24',
				},
			],
		],
		['update-void', [{ isVoid: true, paidMinor: 0 }]],
	])('should read the invoices of %s.csv', async (name, expectedInvoices) => {
		expect((await readFixture(`import/${name}.csv`)).invoices).toMatchObject(expectedInvoices);
	});

	// These files are modelled on each kind of export. They are not real exports.
	it.each([
		'aged-without-total',
		'brazilian',
		'dashes-sheet',
		'dutch',
		'freeagent',
		'french-sheet',
		'french',
		'german-sheet',
		'harvest',
		'hours-sheet',
		'italian-withholding',
		'italian',
		'lexoffice',
		'odoo',
		'paypal',
		'portuguese',
		'quickbooks-aging-detail',
		'quickbooks-sales',
		'sage',
		'sevdesk',
		'spanish',
		'stripe',
		'wave',
		'xero-aged-detail',
		'xero-receivable-summary',
	])('should read 1,240.00 outstanding from %s.csv without a question', async (name) => {
		expect(await readFixture(`import/layouts/${name}.csv`)).toMatchObject({
			outstandingMinor: 124_000,
			warnings: [],
		});
	});

	it('should read the paid date from Last payment date', async () => {
		const { invoices } = await readCsv(
			buildCsv({ Paid: '400', 'Last payment date': '2027-02-20' }),
		);

		expect(invoices).toMatchObject([{ paidDate: '2027-02-20' }]);
	});

	it('should ignore the filler rows of a template', async () => {
		expect((await readFixture('import/unrounded-totals.csv')).skippedRows).toEqual([]);
	});

	it('should reject a ledger with what to export instead', async () => {
		await expect(readFixture('import/ledger-rows.csv')).rejects.toThrow(
			/a ledger.*Export a list of invoices/,
		);
	});

	it('should name the columns that it does not read', async () => {
		expect((await readFixture('import/sheet-first-month.csv')).unusedColumnNames).toEqual([
			'Project',
		]);
	});

	it.each([
		['unrounded-totals', 'Amounts with extra decimals are rounded, such as “121,4477” to €121.45.'],
		['dates-without-year', 'Dates without a year are read as Dec 14, 2026 to Mar 22, 2027.'],
		['billed-and-paid', '2 invoices have no due date. Dueward uses 30 days after the issue date.'],
		[
			'utf-16',
			'1 invoice has no issue date. Dueward uses the due date, or today if that is earlier.',
		],
	])('should note what %s.csv does not state', async (name, expectedNote) => {
		expect((await readFixture(`import/${name}.csv`)).notes).toEqual([expectedNote]);
	});

	it('should flag a paid status that the figures contradict', async () => {
		const { warnings } = await readFixture('import/sheet-second-month.csv');

		expect(warnings).toMatchObject([
			{
				invoice: {
					fields: { number: '2026-032' },
					outstandingMinor: 140_000,
					hasPaidStatusConflict: true,
				},
			},
		]);
	});
});
