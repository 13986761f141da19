import { median } from 'es-toolkit/math';

import { isBackupText } from '@/domain/backup/backup';
import { PAYMENT_EXPORT_COLUMNS } from '@/domain/export/exports';
import { isDateCell } from '@/domain/import/cells/dateCells';
import { inferColumns } from '@/domain/import/columns/columnInference';
import { suggestColumns } from '@/domain/import/columns/columnSuggestions';
import { matchColumns } from '@/domain/import/columns/headerMatching';
import {
	assertImportSize,
	decodeImportFile,
	NOT_CSV_MESSAGE,
	rejectFile,
} from '@/domain/import/sources/file';
import { type ColumnMapping, findMissingFields } from '@/domain/import/vocabulary/fields';
import type { ImportAnswers } from '@/types/records/importAnswers';
import type { ProgressHandler } from '@/utils/batches';
import { type CsvRow, parseCsv } from '@/utils/csv';

export interface ImportTable {
	/** Set for a sheet of a workbook. */
	sheetName?: string;
	/** Equal for files with the same columns, whatever their rows. */
	layoutKey: string;
	suggestedAddedColumns: ImportAnswers['addedColumns'];
	/** One name per column; '' where the file gives none. */
	columnNames: string[];
	/** The non-empty rows below the header. */
	rows: CsvRow[];
	suggestedColumns: ColumnMapping;
	/** True when `suggestedColumns` comes from the cells, because no header was recognized. */
	isMappingInferred: boolean;
}

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 20_000;
const SAMPLE_ROW_COUNT = 30;
/** A row with fewer non-empty cells is a title, not a header or an invoice. */
const MIN_CELL_COUNT = 3;
const MIN_HEADER_FIELD_COUNT = 2;
const DITTO_MARKS = ['"', '“', '”', '〃'];

function hasMinCellCount({ cells }: CsvRow): boolean {
	return cells.filter(Boolean).length >= MIN_CELL_COUNT;
}

function canBeHeader(row: CsvRow): boolean {
	return hasMinCellCount(row) && !row.cells.some(isDateCell);
}

/** Returns the first row that names every required field, or else the one that names the most. */
function findRecognizedHeader(sampleRows: readonly CsvRow[]): CsvRow | undefined {
	let header: CsvRow | undefined;
	let maxFieldCount = MIN_HEADER_FIELD_COUNT - 1;
	for (const row of sampleRows.filter(canBeHeader)) {
		const columns = matchColumns(row.cells);
		if (findMissingFields(columns).length === 0) return row;

		const fieldCount = Object.keys(columns).length;
		if (fieldCount <= maxFieldCount) continue;
		header = row;
		maxFieldCount = fieldCount;
	}
	return header;
}

/** Finds a header in another language: a first full row without a digit. */
function findUnrecognizedHeader(sampleRows: readonly CsvRow[]): CsvRow | undefined {
	const firstRow = sampleRows.find(hasMinCellCount);
	return firstRow?.cells.some((cell) => /\d/.test(cell)) ? undefined : firstRow;
}

/** Papa Parse's own detection fails on title rows and decimal commas. */
function detectDelimiter(text: string): string {
	const sampleText = text.slice(0, SAMPLE_LENGTH);
	const samples = DELIMITERS.map((delimiter) => ({
		delimiter,
		rows: parseCsv(sampleText, delimiter).slice(0, SAMPLE_ROW_COUNT).filter(hasMinCellCount),
	}));
	const maxRowCount = Math.max(...samples.map(({ rows }) => rows.length));
	const sample =
		samples.find(({ rows }) => findRecognizedHeader(rows)) ??
		samples.find(({ rows }) => rows.length > maxRowCount / 2);
	return (
		sample?.delimiter ??
		rejectFile(
			'No invoices found. Each row needs a client, an invoice number, an amount and a date, in separate columns.',
		)
	);
}

function getMedianCellCount(rows: readonly CsvRow[]): number {
	return rows.length === 0 ? 0 : Math.floor(median(rows.map(({ cells }) => cells.length)));
}

/** Includes unnamed columns that are empty in every row, as a trailing delimiter makes them. */
function getColumnNames(header: CsvRow | undefined, sampleRows: readonly CsvRow[]): string[] {
	const names = header?.cells ?? [];
	const hasUnnamedValues = sampleRows.some(({ cells }) => cells.slice(names.length).some(Boolean));
	if (header && hasUnnamedValues) return names;

	const columnCount = Math.max(names.length, getMedianCellCount(sampleRows));
	return Array.from({ length: columnCount }, (_, index) => names[index] ?? '');
}

function isDittoMark(cell: string): boolean {
	return cell.length === 1 && DITTO_MARKS.includes(cell);
}

/** Replaces each ditto mark with the cell above it. */
function resolveDittoMarks(rows: readonly CsvRow[]): CsvRow[] {
	const resolvedRows: CsvRow[] = [];
	for (const row of rows) {
		const previousCells = resolvedRows.at(-1)?.cells ?? [];
		const resolveCell = (cell: string, index: number): string =>
			isDittoMark(cell) ? (previousCells[index] ?? '') : cell;
		resolvedRows.push(
			row.cells.some(isDittoMark) ? { ...row, cells: row.cells.map(resolveCell) } : row,
		);
	}
	return resolvedRows;
}

function parseTableRows(text: string): CsvRow[] {
	assertImportSize(text.length);
	if (isBackupText(text)) {
		rejectFile('This is a Dueward backup. To use it, open Settings, then Back up and restore.');
	}
	if (text.includes('\0')) rejectFile(NOT_CSV_MESSAGE);

	const rows = parseCsv(text, detectDelimiter(text));
	const malformedRow = rows.find((row) => row.hasQuoteError);
	if (malformedRow) {
		rejectFile(
			`Line ${malformedRow.lineNumber} has a quotation mark that isn't closed at the end of its cell. Correct it, then try again.`,
		);
	}
	return rows;
}

/** Splits `text` into a header and rows. Throws a `ValidationError` when it holds no invoices. */
export function parseImportTable(text: string): ImportTable {
	const allRows = parseTableRows(text);
	const firstRows = allRows.slice(0, SAMPLE_ROW_COUNT);
	const recognizedHeader = findRecognizedHeader(firstRows);
	const header = recognizedHeader ?? findUnrecognizedHeader(firstRows);
	if (header?.cells.join() === PAYMENT_EXPORT_COLUMNS.join()) {
		rejectFile("This is Dueward's export of payments. Choose an export of invoices instead.");
	}

	const rows = resolveDittoMarks(header ? allRows.slice(allRows.indexOf(header) + 1) : allRows);
	if (rows.length === 0) rejectFile('No invoices found below the column names.');

	const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT).filter(hasMinCellCount);
	const columnNames = getColumnNames(header, sampleRows);
	const suggestedColumns = recognizedHeader
		? suggestColumns(columnNames, rows.slice(0, SAMPLE_ROW_COUNT))
		: inferColumns(sampleRows, columnNames.length);
	return {
		layoutKey: columnNames.join(),
		suggestedAddedColumns: [],
		columnNames,
		rows,
		suggestedColumns,
		isMappingInferred: !recognizedHeader,
	};
}

export async function readTextTable(
	text: string,
	onProgress?: ProgressHandler,
): Promise<ImportTable> {
	await onProgress?.(0);
	return parseImportTable(text);
}

export async function readFileTables(
	bytes: Uint8Array,
	onProgress?: ProgressHandler,
): Promise<[ImportTable, ...ImportTable[]]> {
	return [await readTextTable(decodeImportFile(bytes), onProgress)];
}
