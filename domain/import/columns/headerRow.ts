import { maxBy, uniq, zip } from 'es-toolkit/array';
import { median } from 'es-toolkit/math';

import { getCellKind } from '@/domain/import/cells/cellKinds';
import { isDateCell } from '@/domain/import/cells/dateCells';
import { hasFieldPattern, isUnknownHeader, parseHeader } from '@/domain/import/columns/headers';
import { getShare, hasMinCellCount } from '@/domain/import/columns/profiles';
import type { ImportField } from '@/domain/import/vocabulary/fields';
import type { CsvRow } from '@/utils/csv';

const SEARCHED_ROW_COUNT = 30;
/** A header names at least one field in all but one of these groups. */
const REQUIRED_FIELD_GROUPS: ImportField[][] = [
	['client'],
	['number'],
	['amount', 'lineAmount', 'balance'],
	['issueDate', 'dueDate'],
];

function countCells({ cells }: CsvRow): number {
	return cells.filter(Boolean).length;
}

function hasRequiredNames(row: CsvRow): boolean {
	const headers = row.cells.map(parseHeader);
	const unnamedGroups = REQUIRED_FIELD_GROUPS.filter(
		(fields) => !fields.some((field) => headers.some((header) => hasFieldPattern(header, field))),
	);
	// A row with a date is rarely a header, but a spreadsheet turns the name `1-30` into one.
	return unnamedGroups.length <= (row.cells.some(isDateCell) ? 0 : 1);
}

function hasFigures({ cells }: CsvRow): boolean {
	return cells
		.filter(Boolean)
		.some((cell) => ['integer', 'money', 'date'].includes(getCellKind(cell)));
}

/** Finds the header by its words, or else as the widest row of text above the first invoice. */
function findHeaderRow(rows: readonly CsvRow[]): CsvRow | undefined {
	const candidates = rows.slice(0, SEARCHED_ROW_COUNT).filter(hasMinCellCount);
	const namedRow = candidates.find(hasRequiredNames);
	if (namedRow) return namedRow;

	const invoiceIndex = candidates.findIndex(
		(row) => countCells(row) >= REQUIRED_FIELD_GROUPS.length && hasFigures(row),
	);
	const rowsAbove =
		invoiceIndex === -1 ? candidates.slice(0, 1) : candidates.slice(0, invoiceIndex);
	return maxBy(rowsAbove.filter((row) => !hasFigures(row)).reverse(), countCells);
}

function isHeaderContinuation(row: CsvRow): boolean {
	const names = row.cells.filter(Boolean);
	return (
		names.length > 1 &&
		!hasFigures(row) &&
		getShare(names, (name) => isUnknownHeader(parseHeader(name))) < 0.5
	);
}

/** Separates the header, which can span two rows, from the rows below it. */
export function splitHeader(allRows: CsvRow[]): { header?: CsvRow; rows: CsvRow[] } {
	const header = findHeaderRow(allRows);
	if (!header) return { rows: allRows };

	const rows = allRows.slice(allRows.indexOf(header) + 1);
	const [nextRow] = rows;
	if (!nextRow || !isHeaderContinuation(nextRow)) return { header, rows };

	const cells = zip(header.cells, nextRow.cells).map((names) => uniq(names).join(' ').trim());
	return { header: { ...header, cells }, rows: rows.slice(1) };
}

/**
 * Includes the unnamed columns that a trailing delimiter makes. Other cells past the header have no
 * column in delimited text, where they show that an unquoted delimiter has shifted the row.
 */
export function getColumnNames(
	header: CsvRow | undefined,
	rows: readonly CsvRow[],
	isDelimited: boolean,
): string[] {
	const names = header?.cells ?? [];
	const firstRows = rows.slice(0, SEARCHED_ROW_COUNT).filter(hasMinCellCount);
	const hasUnnamedValues = firstRows.some(({ cells }) => cells.slice(names.length).some(Boolean));
	if (firstRows.length === 0 || (isDelimited && header && hasUnnamedValues)) return names;

	const cellCount = isDelimited
		? Math.floor(median(firstRows.map(({ cells }) => cells.length)))
		: (maxBy(rows, ({ cells }) => cells.length)?.cells.length ?? 0);
	return Array.from(
		{ length: Math.max(names.length, cellCount) },
		(_, index) => names[index] ?? '',
	);
}
