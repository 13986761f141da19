import { type CellObject, utils, type WorkSheet, write } from '@e965/xlsx';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { readTable } from '@/__tests__/support/readCsv';
import { readFileTables } from '@/domain/import/reader';

const HEADER = ['Client', 'Invoice', 'Due date', 'Amount'];
const DUE_DATE: CellObject = { t: 'n', v: 46_419, z: 'd/m/yy' };
const INVOICES = utils.aoa_to_sheet([HEADER, ['Alder Studio', 101, DUE_DATE, 1250.5]]);
const RATES = utils.aoa_to_sheet([
	['Service', 'Unit', 'Rate'],
	['Design', 'hour', 60],
]);
const SHEET_PATH = 'xl/worksheets/sheet1.xml';

function buildWorkbook(sheets: Record<string, WorkSheet>, date1904 = false): Uint8Array {
	const workbook = {
		SheetNames: Object.keys(sheets),
		Sheets: sheets,
		Workbook: { WBProps: { date1904 } },
	};
	return Uint8Array.from(Buffer.from(String(write(workbook, { type: 'base64' })), 'base64'));
}

async function readRow(cells: (string | number | CellObject)[]) {
	const [table] = await readFileTables(
		buildWorkbook({ Invoices: utils.aoa_to_sheet([HEADER, cells]) }),
	);
	return readTable(table);
}

describe('a workbook', () => {
	it('should give the sheet that has invoices', async () => {
		expect(
			await readFileTables(buildWorkbook({ Rates: RATES, Invoices: INVOICES, Empty: {} })),
		).toMatchObject([{ sheetName: 'Invoices' }]);
	});

	it('should give each of several sheets that have invoices', async () => {
		expect(
			await readFileTables(buildWorkbook({ Spring: INVOICES, Autumn: INVOICES })),
		).toMatchObject([{ sheetName: 'Spring' }, { sheetName: 'Autumn' }]);
	});

	it('should read a date whatever its format', async () => {
		expect((await readRow(['Alder', 1, DUE_DATE, 5])).invoices).toMatchObject([
			{ dueDate: '2027-02-01' },
		]);
	});

	it('should read the 1904 date system', async () => {
		const [table] = await readFileTables(buildWorkbook({ Invoices: INVOICES }, true));

		expect((await readTable(table)).invoices).toMatchObject([{ dueDate: '2031-02-02' }]);
	});

	it.each([
		[1250.5, '"£"#,##0', 125_050, 'GBP'],
		[1250.5, '#,##0.00\\ [$CHF-807]', 125_050, 'CHF'],
		[1250, '_("$"* #,##0.00_);_("$"* \\(#,##0.00\\);_("$"* "-"??_)', 125_000, 'USD'],
		[49.005, 'General', 4901, 'EUR'],
		[0.1 + 0.2, 'General', 30, 'EUR'],
	])('should read %d in the format %s', async (value, format, amountMinor, currency) => {
		const { invoices } = await readRow(['Alder', 1, DUE_DATE, { t: 'n', v: value, z: format }]);

		expect(invoices).toMatchObject([{ amountMinor, currency }]);
	});

	it('should read a percentage as it is shown', async () => {
		const cells = ['Alder', 1, DUE_DATE, 1000, { t: 'n', v: 0.5, z: '0%' }];
		const sheet = utils.aoa_to_sheet([[...HEADER, 'Paid'], cells]);

		const [table] = await readFileTables(buildWorkbook({ Invoices: sheet }));

		expect((await readTable(table)).invoices).toMatchObject([{ paidMinor: 50_000 }]);
	});

	it('should ask about an ambiguous number that is stored as text', async () => {
		expect((await readRow(['Alder', 1, DUE_DATE, '1.250'])).questions.decimalSeparator).toEqual({
			exampleNumber: '1.250',
		});
	});

	it.each([
		[42, '"INV-"0000', 'INV-0042'],
		[202_701_140_001, 'General', '202701140001'],
	])('should read the invoice number %d in the format %s', async (value, format, number) => {
		expect(
			(await readRow(['Alder', { t: 'n', v: value, z: format }, DUE_DATE, 5])).invoices,
		).toMatchObject([{ number }]);
	});

	it('should ignore a lone cell in the last row and column', async () => {
		const files = unzipSync(buildWorkbook({ Invoices: INVOICES }));
		const xml = strFromU8(files[SHEET_PATH] ?? new Uint8Array())
			.replace('A1:D2', 'A1:XFD1048576')
			.replace('</sheetData>', '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>');

		const [table] = await readFileTables(zipSync({ ...files, [SHEET_PATH]: strToU8(xml) }));

		expect(table).toMatchObject({ columnNames: HEADER, rows: [{ lineNumber: 2 }] });
	});

	it('should be rejected when it declares more than 50 MB', async () => {
		const bytes = Buffer.from(buildWorkbook({ Invoices: INVOICES }));
		// A central directory entry holds the expanded size at offset 24.
		bytes.writeUInt32LE(60_000_000, bytes.indexOf('PK\x01\x02') + 24);

		await expect(readFileTables(Uint8Array.from(bytes))).rejects.toThrow('more than 50 MB');
	});
});

describe('a file that is not a spreadsheet', () => {
	it.each([
		['a PDF', strToU8('%PDF-1.7'), 'This is a PDF'],
		['a JPEG', Uint8Array.from([0xff, 0xd8, 0xff, 0xe0]), 'This is a photo'],
		['a HEIC', strToU8('\0\0\0\x18ftypheic'), 'This is a photo'],
		['another archive', zipSync({ 'letter.txt': strToU8('Hello') }), 'save it as .xlsx'],
		[
			'a truncated workbook',
			buildWorkbook({ Invoices: INVOICES }).slice(0, 500),
			'save it as .xlsx',
		],
	])('should be rejected as %s', async (_name, bytes, expectedMessage) => {
		await expect(readFileTables(bytes)).rejects.toThrow(expectedMessage);
	});
});
