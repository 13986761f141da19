import { type CellObject, read, type WorkBook } from '@e965/xlsx';
import { dropRightWhile } from 'es-toolkit/array';
import { isUndefined } from 'es-toolkit/predicate';
import { attempt } from 'es-toolkit/util';
import { unzipSync } from 'fflate';

import { NOT_SPREADSHEET_MESSAGE, rejectFile, type Sheet } from '@/domain/import/sources/file';
import { processInBatches, type ProgressHandler } from '@/utils/batches';
import type { CsvRow } from '@/utils/csv';
import { isAmbiguousNumber } from '@/utils/parseAmount';

const MAX_EXPANDED_BYTE_COUNT = 50 * 1024 * 1024;
/** A stray cell in the last of 16,384 columns must not widen the table. */
const MAX_COLUMN_COUNT = 256;
/** Spreadsheets calculate with this many digits. Further ones are floating-point error. */
const SIGNIFICANT_DIGIT_COUNT = 15;
const DISPLAYED_NUMBER = /\d(?:[\d.,]*\d)?(?:E[+-]\d+)?/;

/** Adds up the sizes that the archive declares, without expanding any entry. */
export function assertExpandedSize(bytes: Uint8Array): void {
	let byteCount = 0;
	const [error] = attempt(() =>
		unzipSync(bytes, {
			filter: ({ originalSize }) => {
				byteCount += originalSize;
				return false;
			},
		}),
	);
	if (error) rejectFile(NOT_SPREADSHEET_MESSAGE);
	if (byteCount <= MAX_EXPANDED_BYTE_COUNT) return;
	rejectFile(
		'This workbook holds more than 50 MB of data, the limit for one import. Save the sheet with your invoices as CSV.',
	);
}

/** Keeps what the number format adds, such as `£` or leading zeros, but not its rounding. */
function formatNumber(value: number, displayedText: string): string {
	const digits = String(Math.abs(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT))));
	const displayedDigits = DISPLAYED_NUMBER.exec(displayedText)?.[0];
	if (displayedDigits === undefined) return String(value);
	if (displayedText.endsWith('%')) return displayedText;

	const isPadded = /^\d+$/.test(displayedDigits) && Number.isInteger(value);
	const text = isPadded ? displayedText : displayedText.replace(displayedDigits, digits);
	// A format can mark a negative number by color alone.
	return value < 0 && !/[-(]/.test(text) ? `-${text}` : text;
}

function formatCell(cell: CellObject | undefined): string {
	if (cell?.v === undefined) return '';

	const { v: value, w: displayedText = '', t: type } = cell;
	if (type === 'e') return displayedText;
	// SheetJS returns the date that the cell shows as a UTC instant.
	if (value instanceof Date)
		return Number.isNaN(value.getTime()) ? displayedText : value.toISOString().slice(0, 10);
	return (typeof value === 'number' ? formatNumber(value, displayedText) : String(value)).trim();
}

function isAmbiguousTextCell(cell: CellObject | undefined): boolean {
	return typeof cell?.v === 'string' && isAmbiguousNumber(DISPLAYED_NUMBER.exec(cell.v)?.[0] ?? '');
}

async function readSheet(
	workbook: WorkBook,
	name: string,
	onProgress: ProgressHandler,
): Promise<Sheet> {
	const rows: CsvRow[] = [];
	const sheet: Sheet = { name, rows, decimalSeparator: '.' };
	// The array is sparse, and `Object.entries` omits the rows that have no cells.
	const rowEntries = Object.entries(workbook.Sheets[name]?.['!data'] ?? []);
	await processInBatches(
		rowEntries,
		([rowIndex, rowCells]) => {
			const sourceCells = dropRightWhile(rowCells.slice(0, MAX_COLUMN_COUNT), isUndefined);
			const cells = Array.from(sourceCells, formatCell);
			if (cells.some(Boolean))
				rows.push({ lineNumber: Number(rowIndex) + 1, cells, hasQuoteError: false });
			if (sourceCells.some(isAmbiguousTextCell)) sheet.decimalSeparator = undefined;
		},
		onProgress,
	);
	return sheet;
}

/** Returns the sheets that are not hidden. */
export async function readWorkbook(
	bytes: Uint8Array,
	onProgress: ProgressHandler,
): Promise<Sheet[]> {
	// `read` blocks, so the screen gets a chance to show its progress first.
	await onProgress(0);
	const [, workbook] = attempt(() =>
		read(bytes, { dense: true, cellDates: true, cellFormula: false, cellHTML: false }),
	);
	if (!workbook) rejectFile(NOT_SPREADSHEET_MESSAGE);

	const sheets: Sheet[] = [];
	for (const [index, name] of workbook.SheetNames.entries()) {
		if (workbook.Workbook?.Sheets?.[index]?.Hidden) continue;
		sheets.push(await readSheet(workbook, name, onProgress));
	}
	return sheets;
}
