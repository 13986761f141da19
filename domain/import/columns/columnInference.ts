import { splitAmountCell } from '@/domain/import/cells/amountCells';
import { parseCurrencyToken } from '@/domain/import/cells/currencyTokens';
import { isDateCell, parseDateCell } from '@/domain/import/cells/dateCells';
import { parseStatusCell } from '@/domain/import/cells/statusCells';
import type { ColumnMapping, ImportField } from '@/domain/import/vocabulary/fields';
import type { CsvRow } from '@/utils/csv';

type CellPredicate = (cell: string) => boolean;

/** Each rule maps the first unused column that matches, so the most specific rules come first. */
const INFERENCE_RULES: [ImportField, CellPredicate][] = [
	['email', (cell) => /^\S+@\S+$/.test(cell)],
	['currency', (cell) => parseCurrencyToken(cell) !== undefined],
	['status', (cell) => parseStatusCell(cell) !== undefined],
	['amount', (cell) => isPositiveAmount(cell) && /[^\w-]/.test(cell)],
	['number', (cell) => /\d/.test(cell) && !/\s/.test(cell)],
	['amount', isPositiveAmount],
	['client', (cell) => splitAmountCell(cell) === undefined],
];

function isPositiveAmount(cell: string): boolean {
	return splitAmountCell(cell)?.isNegative === false;
}

function isMajority<Item>(items: readonly Item[], isMatch: (item: Item) => boolean): boolean {
	return items.filter(isMatch).length > items.length / 2;
}

function isLaterInEveryOrder(firstCell = '', secondCell = ''): boolean {
	const first = parseDateCell(firstCell);
	const second = parseDateCell(secondCell);
	const comparisons = (['dayFirst', 'monthFirst'] as const).flatMap((order) =>
		first[order] && second[order] ? [first[order] > second[order]] : [],
	);
	return comparisons.length > 0 && comparisons.every(Boolean);
}

/** A single date column can be either date, so it remains unmapped. */
function inferDateColumns(rows: readonly CsvRow[], [first, second]: number[]): ColumnMapping {
	if (first === undefined || second === undefined) return {};

	const isDueDateFirst = isMajority(rows, ({ cells }) =>
		isLaterInEveryOrder(cells[first], cells[second]),
	);
	return isDueDateFirst
		? { issueDate: second, dueDate: first }
		: { issueDate: first, dueDate: second };
}

/** Suggests a mapping from the cells alone, for rows that have no recognized header. */
export function inferColumns(rows: readonly CsvRow[], columnCount: number): ColumnMapping {
	const columnIndexes = Array.from({ length: columnCount }, (_, index) => index);
	const getColumnCells = (index: number): string[] =>
		rows.map(({ cells }) => cells[index] ?? '').filter(Boolean);

	const dateIndexes = columnIndexes.filter((index) =>
		isMajority(getColumnCells(index), isDateCell),
	);
	const columns = inferDateColumns(rows, dateIndexes);
	for (const [field, isMatch] of INFERENCE_RULES) {
		const usedIndexes = [...dateIndexes, ...Object.values(columns)];
		columns[field] ??= columnIndexes.find(
			(index) => !usedIndexes.includes(index) && isMajority(getColumnCells(index), isMatch),
		);
	}
	return columns;
}
