import fc from 'fast-check';

import { createBackupText } from '@/__tests__/support/backupFile';
import { buildCsv, buildLongCsv, importCsv } from '@/__tests__/support/importCsv';
import { readCsv } from '@/__tests__/support/readCsv';
import { ValidationError } from '@/domain/errors';
import { readTextTable } from '@/domain/import/reader';
import { assertImportSize } from '@/domain/import/sources/file';
import { assignColumn } from '@/domain/import/vocabulary/fields';

const HEADER = 'Client,Invoice number,Issue date,Due date,Amount';
const FIRST_ROW = 'Müller & Söhne,0042,2027-01-24,2027-02-23,1250.50';
const SECOND_ROW = 'Total Energy,0043,2027-02-03,2027-03-05,80.00';
const ROWS = [FIRST_ROW, SECOND_ROW];
const CLEAN_TEXT = [HEADER, ...ROWS].join('\n');
const UNPAID_EUR = { currency: 'EUR', paidMinor: 0 };
const EXPECTED_INVOICES = [
	{
		clientName: 'Müller & Söhne',
		number: '0042',
		issueDate: '2027-01-24',
		dueDate: '2027-02-23',
		amountMinor: 125_050,
		...UNPAID_EUR,
	},
	{
		clientName: 'Total Energy',
		number: '0043',
		issueDate: '2027-02-03',
		dueDate: '2027-03-05',
		amountMinor: 8000,
		...UNPAID_EUR,
	},
];

describe('import layouts', () => {
	it.each<[string, string | string[]]>([
		['no irregularity', CLEAN_TEXT],
		['semicolons and decimal commas', CLEAN_TEXT.replaceAll(',', ';').replaceAll('.', ',')],
		['tabs', CLEAN_TEXT.replaceAll(',', '\t')],
		['pipes', CLEAN_TEXT.replaceAll(',', ' | ')],
		['a separator line', ['sep=;', CLEAN_TEXT.replaceAll(',', ';')]],
		['a byte order mark', `\ufeff${CLEAN_TEXT}`],
		['mixed line endings', `${HEADER}\r\n${FIRST_ROW}\r${SECOND_ROW}\n`],
		['title rows', ['Invoices, by client, 2027', 'Client,All,Status,Open', ',,,,', CLEAN_TEXT]],
		['empty rows', [HEADER, '', FIRST_ROW, ',,,,', SECOND_ROW, '']],
		['section titles', [HEADER, 'January', FIRST_ROW, 'February,,,,', SECOND_ROW]],
		[
			'total rows',
			[HEADER, FIRST_ROW, 'Total for January,,,,1250.50', SECOND_ROW, 'TOTAL,2,,,1330.50'],
		],
		['an unlabeled sum', [CLEAN_TEXT, ',,,,1330.50']],
		['a repeated header', [HEADER, FIRST_ROW, HEADER, SECOND_ROW]],
		['trailing separators', [HEADER, `${FIRST_ROW},`, `${SECOND_ROW},`]],
		[
			'a header on two rows',
			[',Invoice,Invoice,Due,Total', 'Client,number,date,date,amount', ...ROWS],
		],
		['upper-case headers', [HEADER.toUpperCase(), ...ROWS]],
		['German headers', ['Kunde,Rechnungs-Nr.,Rechnungsdatum,Fällig am,Betrag in €', ...ROWS]],
		['French headers', ['Client,N° de facture,Date d’émission,Échéance,Montant TTC', ...ROWS]],
		['Spanish headers', ['Cliente,Nº factura,Fecha,Vencimiento,Importe', ...ROWS]],
		['headers in another language', ['Asiakas,Lasku,Päivä,Eräpäivä,Yhteensä', ...ROWS]],
		['no header', ROWS.join('\n').replaceAll(',', '\t')],
	])('should read a file with %s', async (_name, lines) => {
		expect(await readCsv(lines)).toMatchObject({ invoices: EXPECTED_INVOICES, skippedRows: [] });
	});

	it.each([
		['an unquoted separator', 'Birch,7,2027-01-24,2027-02-23,1,250.50', 'more cells than'],
		['another separator', 'Birch;7;2027-01-24;2027-02-23;80', 'Invoice number is missing'],
		['only a number', ',0044,,,', 'Client is missing'],
	])('should skip a row with %s', async (_name, row, expectedMessage) => {
		const { skippedRows } = await readCsv([CLEAN_TEXT, row]);

		expect(skippedRows[0]?.message).toContain(expectedMessage);
	});

	it('should read a ditto mark as the cell above it', async () => {
		const { invoices } = await readCsv([
			'Client\tInvoice\tDue date\tAmount',
			'Birch\t1\t2027-02-01\t100',
			'"\t2\t"\t200',
			'"\t3\t2027-02-02\t300',
		]);

		expect(invoices.map(({ clientName }) => clientName)).toEqual(['Birch', 'Birch', 'Birch']);
	});

	it('should count the lines of a multi-line cell in line numbers', async () => {
		const { skippedRows } = await readCsv(buildCsv({ Notes: 'One\nTwo\nThree' }, { Amount: '' }));

		expect(skippedRows).toMatchObject([{ lineNumbers: [5], message: 'Amount is missing' }]);
	});
});

describe('import columns', () => {
	it('should mark a mapping from cells as inferred', async () => {
		expect((await readTextTable(FIRST_ROW)).isMappingInferred).toBe(true);
	});

	it('should infer the later date column as the due date', async () => {
		const { suggestedColumns } = await readTextTable('A-1\t2027-02-23\t2027-01-24\t500\tBirch');

		expect(suggestedColumns).toEqual({ number: 0, dueDate: 1, issueDate: 2, amount: 3, client: 4 });
	});

	it('should infer the sum of the other figures as the amount', async () => {
		const { suggestedColumns } = await readTextTable(
			'F-101,2027-01-14,1000,50,160,1210,Aceros Aliso\nF-102,2027-01-21,2000,50,320,2370,Aceros Aliso',
		);

		expect(suggestedColumns).toEqual({ number: 0, amount: 5, client: 6 });
	});

	it.each([
		['a title', `March\n${CLEAN_TEXT}`],
		['upper-case names', CLEAN_TEXT.toUpperCase()],
		['another delimiter', CLEAN_TEXT.replaceAll(',', ';')],
		['a trailing delimiter', `${HEADER},\n${FIRST_ROW},\n${SECOND_ROW},`],
		['other rows', `${HEADER}\n${FIRST_ROW}`],
	])('should keep the layout key of a file with %s', async (_name, text) => {
		const { layoutKey } = await readTextTable(text);

		expect(layoutKey).toBe('client,invoicenumber,issuedate,duedate,amount');
	});

	it('should not infer the field of a single unnamed date column', async () => {
		expect((await readCsv('Birch\tA-1\t2027-02-23\t500')).isComplete).toBe(false);
	});

	it('should read a bracketed word that changes the field', async () => {
		const { suggestedColumns } = await readTextTable(
			'Client,No,Date (due),Amount (paid),Amount\nA,1',
		);

		expect(suggestedColumns).toEqual({ client: 0, number: 1, dueDate: 2, paid: 3, amount: 4 });
	});

	it('should keep the rows above a later header with more columns', async () => {
		const { invoices } = await readCsv([HEADER, FIRST_ROW, `${HEADER},Notes`, SECOND_ROW]);

		expect(invoices).toMatchObject(EXPECTED_INVOICES);
	});

	it('should use the amount due when there is no other amount', async () => {
		const { invoices } = await readCsv(['Client,No,Date,Amount due', 'Birch,1,2027-01-24,100']);

		expect(invoices).toMatchObject([{ amountMinor: 10_000, paidMinor: 0 }]);
	});

	it('should unmap a reassigned column from its previous field', () => {
		expect(assignColumn({ client: 0, issueDate: 1 }, 'dueDate', 1)).toEqual({
			client: 0,
			dueDate: 1,
		});
	});
});

describe('import rejections', () => {
	it.each([
		['empty text', '', 'No invoices found'],
		['only a header', HEADER, 'below the column names'],
		['an unclosed quote', `${HEADER}\n"${ROWS.join('\n')}`, 'Line 2 has a quotation mark'],
		['a backup', '{"format":"dueward-backup"}', 'This is a Dueward backup'],
		[
			'the payments export',
			'number,client,date,currency,amount,note\nA,B,,EUR,1,',
			'export of payments',
		],
		['UTF-16 without a byte order mark', 'a\0,\0b\0,\0c\0', 'CSV UTF-8'],
	])('should reject %s', async (_name, text, expectedMessage) => {
		await expect(readTextTable(text)).rejects.toThrow(expectedMessage);
	});

	it('should accept 20 MB', () => {
		expect(() => assertImportSize(20_971_520)).not.toThrow();
	});

	it('should reject a file above 20 MB', () => {
		expect(() => assertImportSize(20_971_521)).toThrow('20 MB');
	});

	it('should reject a file above 20,000 invoices', async () => {
		await expect(readCsv(buildLongCsv(20_001))).rejects.toThrow('20,000 invoices');
	});
});

describe('import of arbitrary text', () => {
	const cellArbitrary = fc.oneof(
		fc.string({ unit: 'binary' }),
		fc.constantFrom(
			'',
			'"',
			'1',
			'-5',
			'$1,200',
			'24/01/27',
			'2027-01-24',
			'paid',
			'EUR',
			'constructor',
		),
	);

	/** Returns `imported`, `rejected` for a `ValidationError`, or any other error unchanged. */
	async function getImportOutcome(lines: string[]): Promise<unknown> {
		try {
			await readCsv(lines);
			return 'imported';
		} catch (error) {
			return error instanceof ValidationError ? 'rejected' : error;
		}
	}

	it('should throw no error other than a ValidationError', async () => {
		const rowsArbitrary = fc.array(fc.array(cellArbitrary).map((cells) => cells.join()));
		const property = fc.asyncProperty(
			fc.constantFrom('', HEADER),
			rowsArbitrary,
			async (header, rows) => {
				const outcome = await getImportOutcome([header, ...rows]);

				expect(['imported', 'rejected']).toContain(outcome);
			},
		);

		await fc.assert(property, { seed: 1, numRuns: 200 });
	});

	it('should import the valid rows that precede an arbitrary row', async () => {
		const rowArbitrary = fc.array(cellArbitrary).map((cells) => cells.join().replace(/["\0]/g, ''));
		const property = fc.asyncProperty(rowArbitrary, async (row) => {
			const { invoices } = await readCsv([CLEAN_TEXT, row]);

			expect(invoices.slice(0, 2)).toMatchObject([
				{ number: '0042', amountMinor: 125_050 },
				{ number: '0043', amountMinor: 8000 },
			]);
		});

		await fc.assert(property, { seed: 1, numRuns: 200 });
	});

	it('should keep the records consistent for any cell value', async () => {
		const columnArbitrary = fc.constantFrom(
			'Client',
			'Number',
			'Amount',
			'Date',
			'Due date',
			'Currency',
			'Paid',
			'Balance',
			'Paid date',
			'Status',
			'Promised',
		);
		const property = fc.asyncProperty(columnArbitrary, cellArbitrary, async (columnName, cell) => {
			const { records } = await importCsv(buildCsv({ [columnName]: cell.replace(/["\0]/g, '') }));

			await expect(createBackupText(records)).resolves.toBeDefined();
		});

		await fc.assert(property, { seed: 1, numRuns: 300 });
	});
});
