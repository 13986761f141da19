import { asyncNoop } from 'es-toolkit/function';

import { INVOICE_EXPORT_COLUMNS, PAYMENT_EXPORT_COLUMNS } from '@/domain/export/exports';
import { findHeadingColumn } from '@/domain/import/columns/clientHeadings';
import { resolveDittoMarks } from '@/domain/import/columns/dittoMarks';
import { getColumnNames, splitHeader } from '@/domain/import/columns/headerRow';
import { inferColumns } from '@/domain/import/columns/inferredColumns';
import { type ColumnLayout, resolveMoneyColumns } from '@/domain/import/columns/moneyColumns';
import { mapNamedColumns } from '@/domain/import/columns/namedColumns';
import {
	buildColumnProfiles,
	type ColumnProfile,
	hasKind,
	isNumeric,
	selectSampleRows,
} from '@/domain/import/columns/profiles';
import { readDelimitedText } from '@/domain/import/sources/delimitedText';
import { NO_INVOICES_MESSAGE, rejectFile, type Sheet } from '@/domain/import/sources/file';
import { readSheets } from '@/domain/import/sources/sheets';
import { type ColumnMapping, findMissingFields } from '@/domain/import/vocabulary/fields';
import { toKeyword } from '@/domain/import/vocabulary/keywords';
import type { DecimalSeparator } from '@/types/locale';
import type { ProgressHandler } from '@/utils/batches';
import type { CsvRow } from '@/utils/csv';

export interface ImportTable {
	/** Set for a sheet of a workbook. */
	sheetName?: string;
	/** Equal for files with the same columns, whatever their rows. */
	layoutKey: string;
	/** One name per column; '' where the file gives none. */
	columnNames: string[];
	/** The non-empty rows below the header. */
	rows: CsvRow[];
	/** The rows that `profiles` describes. */
	sampleRows: CsvRow[];
	profiles: ColumnProfile[];
	suggestedColumns: ColumnMapping;
	suggestedAddedColumns: ColumnLayout['addedColumns'];
	/** True when the names alone do not identify the required columns. */
	isMappingInferred: boolean;
	/** Dueward's own export holds each text as it was stored. */
	isOwnExport: boolean;
	/** Set when the source determines how its numbers are written. */
	decimalSeparator?: DecimalSeparator;
}

/** A file without a header has only the kinds of its values to tell it from other layouts. */
function getColumnKind(column: ColumnProfile): string {
	if (isNumeric(column)) return '(number)';
	return hasKind(column, 'date') ? '(date)' : '(text)';
}

function buildTable(sheet: Sheet): ImportTable {
	const { header, rows: sourceRows } = splitHeader(sheet.rows);
	const columnNames = getColumnNames(header, sourceRows, sheet.name === undefined);
	const isOwnExport =
		columnNames.includes('days_overdue') &&
		columnNames.every((name) => INVOICE_EXPORT_COLUMNS.includes(name));
	const rows = isOwnExport ? sourceRows : resolveDittoMarks(sourceRows);
	const sampleRows = selectSampleRows(rows, columnNames);
	const profiles = buildColumnProfiles(columnNames, sampleRows);

	const namedColumns = mapNamedColumns(profiles);
	const headingIndex = header && findHeadingColumn(rows, columnNames);
	if (headingIndex !== undefined) namedColumns.client ??= headingIndex;
	const { columns, addedColumns } = resolveMoneyColumns(
		profiles,
		inferColumns(profiles, namedColumns),
	);
	return {
		sheetName: sheet.name,
		layoutKey: (header ? header.cells.map(toKeyword) : profiles.map(getColumnKind))
			.join()
			.replace(/,+$/, ''),
		columnNames,
		rows,
		sampleRows,
		profiles,
		suggestedColumns: columns,
		suggestedAddedColumns: addedColumns,
		isMappingInferred: findMissingFields(namedColumns).length > 0,
		isOwnExport,
		decimalSeparator: isOwnExport ? '.' : sheet.decimalSeparator,
	};
}

function assertInvoiceTable({ columnNames, rows }: ImportTable): void {
	if (columnNames.join() === PAYMENT_EXPORT_COLUMNS.join()) {
		rejectFile("This is Dueward's export of payments. Choose an export of invoices instead.");
	}
	if (columnNames.length === 0) rejectFile(NO_INVOICES_MESSAGE);
	if (rows.length === 0) rejectFile('No invoices found below the column names.');
}

/** Reads pasted rows. Rejects with a `ValidationError` when they hold no invoices. */
export async function readTextTable(
	text: string,
	onProgress: ProgressHandler = asyncNoop,
): Promise<ImportTable> {
	const table = buildTable(await readDelimitedText(text, onProgress));
	assertInvoiceTable(table);
	return table;
}

/**
 * Returns a table for each sheet that has the required columns or, if none has, for each sheet with
 * rows. Rejects with a `ValidationError` when the file holds no invoices.
 */
export async function readFileTables(
	bytes: Uint8Array,
	onProgress: ProgressHandler = asyncNoop,
): Promise<[ImportTable, ...ImportTable[]]> {
	const tables = (await readSheets(bytes, onProgress)).map(buildTable);
	const filledTables = tables.filter(({ sampleRows }) => sampleRows.length > 0);
	const invoiceTables = filledTables.filter(
		({ suggestedColumns }) => findMissingFields(suggestedColumns).length === 0,
	);
	const [firstTable = tables[0], ...otherTables] =
		invoiceTables.length > 0 ? invoiceTables : filledTables;
	if (!firstTable) rejectFile(NO_INVOICES_MESSAGE);
	if (otherTables.length === 0) assertInvoiceTable(firstTable);
	return [firstTable, ...otherTables];
}
