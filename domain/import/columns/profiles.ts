import { memoize } from 'es-toolkit/function';

import { splitAmountCell } from '@/domain/import/cells/amountCells';
import { type CellKind, getCellKind, isPlaceholderCell } from '@/domain/import/cells/cellKinds';
import { isDateCell } from '@/domain/import/cells/dateCells';
import { detectDecimalSeparator } from '@/domain/import/cells/decimalSeparator';
import { type Header, parseHeader } from '@/domain/import/columns/headers';
import { TOTAL_PHRASE } from '@/domain/import/vocabulary/totalWords';
import type { CsvRow } from '@/utils/csv';
import { parseDigits } from '@/utils/parseAmount';

/** The evidence about one column. The arrays have one entry per sample row. */
export interface ColumnProfile extends Header {
	index: number;
	name: string;
	/** '' for an empty cell or a placeholder. */
	cells: string[];
	kinds: (CellKind | undefined)[];
	/** In major units, for comparing columns only. A cell without an amount is 0. */
	amounts: number[];
	/** True for a tax column that holds rates. `amounts` is then the tax that they give. */
	isPercent?: boolean;
}

/** A row with fewer non-empty cells is a title, not a header or an invoice. */
const MIN_CELL_COUNT = 3;
const LEADING_ROW_COUNT = 50;
const DISTINCT_CELL_COUNT = 12;
const FIGURE_KINDS = new Set<CellKind | undefined>(['integer', 'money', 'percent', 'code']);

export function hasMinCellCount({ cells }: CsvRow): boolean {
	return cells.filter(Boolean).length >= MIN_CELL_COUNT;
}

function canBeInvoice(row: CsvRow, columnNames: readonly string[]): boolean {
	const { cells } = row;
	if (!hasMinCellCount(row) || cells.every((cell, index) => cell === (columnNames[index] ?? cell)))
		return false;
	return !cells.some((cell) => TOTAL_PHRASE.test(cell)) || cells.some(isDateCell);
}

/**
 * Returns the first rows, and the rows with each column's first distinct values. A column that is
 * empty or 0 for thousands of rows therefore still shows its few payments.
 */
export function selectSampleRows(
	rows: readonly CsvRow[],
	columnNames: readonly string[],
): CsvRow[] {
	const sampleRows = new Set(rows.slice(0, LEADING_ROW_COUNT));
	for (const index of columnNames.keys()) {
		const distinctCells = new Set<string | undefined>();
		for (const row of rows) {
			if (distinctCells.has(row.cells[index])) continue;
			distinctCells.add(row.cells[index]);
			sampleRows.add(row);
			if (distinctCells.size === DISTINCT_CELL_COUNT) break;
		}
	}
	const candidates = [...sampleRows].filter((row) => canBeInvoice(row, columnNames));
	const datedRows = candidates.filter(({ cells }) => cells.some(isDateCell));
	return datedRows.length >= candidates.length / 2 ? datedRows : candidates;
}

function parseAmounts(cells: readonly string[]): number[] {
	const amountCells = cells.map(splitAmountCell);
	const { value, question } = detectDecimalSeparator(
		amountCells.map((cell) => cell?.numberText ?? ''),
	);
	// While the separator is ambiguous, `1.250` compares as a whole number.
	const separator = value ?? (question?.exampleNumber.includes('.') ? ',' : '.');
	return amountCells.map((cell) => {
		const digits = cell && parseDigits(cell.numberText, separator);
		const amount = digits ? Number(`${digits.integerDigits}.${digits.fractionDigits}`) : 0;
		return cell?.isNegative ? -amount : amount;
	});
}

export function buildColumnProfiles(
	columnNames: readonly string[],
	sampleRows: readonly CsvRow[],
): ColumnProfile[] {
	const getKind = memoize(getCellKind);
	return columnNames.map((name, index) => {
		const cells = sampleRows
			.map((row) => row.cells[index] ?? '')
			.map((cell) => (isPlaceholderCell(cell) ? '' : cell));
		const kinds = cells.map((cell) => (cell === '' ? undefined : getKind(cell)));
		// A second `Date` or `Amount` means something that its name does not say.
		const header = parseHeader(columnNames.indexOf(name) === index ? name : '');
		const figures = cells.map((cell, rowIndex) => (FIGURE_KINDS.has(kinds[rowIndex]) ? cell : '0'));
		return { ...header, index, name, cells, kinds, amounts: parseAmounts(figures) };
	});
}

/** Returns the fraction of `items` that match, or 0 when there are none. */
export function getShare<Item>(
	items: readonly Item[],
	isMatch: (item: Item, index: number) => boolean,
): number {
	return items.length === 0 ? 0 : items.filter(isMatch).length / items.length;
}

/** Returns true when at least half of the column's values are of one of the `expectedKinds`. */
export function hasKind({ kinds }: ColumnProfile, ...expectedKinds: CellKind[]): boolean {
	const valueKinds = kinds.filter((kind) => kind !== undefined);
	return getShare(valueKinds, (kind) => expectedKinds.includes(kind)) >= 0.5;
}

export function isNumeric(column: ColumnProfile): boolean {
	return hasKind(column, 'money', 'integer');
}

export function isEmpty({ cells }: ColumnProfile): boolean {
	return !cells.some(Boolean);
}

/** Returns true when nearly every row has a value, as in a required column. */
export function isFilled({ cells }: ColumnProfile): boolean {
	return getShare(cells, Boolean) > 0.8;
}

/** Returns true when the column holds 1 for yes and 0 for no, instead of amounts. */
export function isBinary({ cells }: ColumnProfile): boolean {
	return (
		cells.includes('1') && cells.every((cell) => cell === '0' || cell === '1' || !/\d/.test(cell))
	);
}

export function getColumnLabel({ name, index }: ColumnProfile): string {
	return name || `Column ${index + 1}`;
}
