import { isSubset } from 'es-toolkit/array';

import { INVOICE_EXPORT_COLUMNS } from '@/domain/export/exports';
import { findHeadingColumn } from '@/domain/import/columns/clientHeadings';
import { getColumnNames, splitHeader } from '@/domain/import/columns/headerRow';
import { KIND_RULES } from '@/domain/import/columns/inferredColumns';
import { applyAssignment, type ColumnAnswers, getLayout } from '@/domain/import/columns/layout';
import { MONEY_RULES } from '@/domain/import/columns/moneyColumns';
import { mapNamedColumns } from '@/domain/import/columns/namedColumns';
import {
	buildColumnProfiles,
	type ColumnProfile,
	hasKind,
	isNumeric,
	selectSampleRows,
} from '@/domain/import/columns/profiles';
import { type Sheet } from '@/domain/import/sources/file';
import { type ColumnMapping, findMissingFields } from '@/domain/import/vocabulary/fields';
import { toKeyword } from '@/domain/import/vocabulary/keywords';
import type { DecimalSeparator } from '@/types/locale';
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
	suggestedAddedColumns: ColumnAnswers['addedColumns'];
	/** True when the names alone do not identify the required columns. */
	isMappingInferred: boolean;
	/** Dueward's own export holds each text as it was stored. */
	isOwnExport: boolean;
	/** Set when the source determines how its numbers are written. */
	decimalSeparator?: DecimalSeparator;
}

const DITTO_MARKS = '"“”〃';

/** A file without a header has only the kinds of its values to tell it from other layouts. */
function getColumnKind(column: ColumnProfile): string {
	if (isNumeric(column)) return '(number)';
	return hasKind(column, 'date') ? '(date)' : '(text)';
}

/** Replaces each ditto mark with the cell above it. */
function resolveDittoMarks(rows: readonly CsvRow[]): CsvRow[] {
	const isDittoMark = (cell: string): boolean => cell.length === 1 && DITTO_MARKS.includes(cell);
	let cellsAbove: string[] = [];
	return rows.map((row) => {
		const cells = row.cells.some(isDittoMark)
			? row.cells.map((cell, index) => (isDittoMark(cell) ? (cellsAbove[index] ?? '') : cell))
			: row.cells;
		cellsAbove = cells;
		return cells === row.cells ? row : { ...row, cells };
	});
}

/** Finds the header, and suggests columns by their names, then by their values, then by arithmetic. */
export function buildTable(sheet: Sheet): ImportTable {
	const { header, rows: sourceRows } = splitHeader(sheet.rows);
	const columnNames = getColumnNames(header, sourceRows, sheet.name === undefined);
	const isOwnExport =
		columnNames.includes('days_overdue') && isSubset(INVOICE_EXPORT_COLUMNS, columnNames);
	const rows = isOwnExport ? sourceRows : resolveDittoMarks(sourceRows);
	const sampleRows = selectSampleRows(rows, columnNames);
	const profiles = buildColumnProfiles(columnNames, sampleRows);

	const namedColumns = mapNamedColumns(profiles);
	if (header) namedColumns.client ??= findHeadingColumn(rows, columnNames);
	let answers: ColumnAnswers = { columns: namedColumns, addedColumns: [] };
	for (const inferAssignment of [...KIND_RULES, ...MONEY_RULES]) {
		const assignment = inferAssignment(getLayout(profiles, answers));
		if (assignment) answers = applyAssignment(answers, assignment);
	}

	const columnKeys = header ? header.cells.map(toKeyword) : profiles.map(getColumnKind);
	return {
		sheetName: sheet.name,
		layoutKey: columnKeys.join().replace(/,+$/, ''),
		columnNames,
		rows,
		sampleRows,
		profiles,
		suggestedColumns: answers.columns,
		suggestedAddedColumns: answers.addedColumns,
		isMappingInferred: findMissingFields(namedColumns).length > 0,
		isOwnExport,
		decimalSeparator: isOwnExport ? '.' : sheet.decimalSeparator,
	};
}
