import type { ColumnMapping } from '@/domain/import/vocabulary/fields';
import { TOTAL_PHRASE } from '@/domain/import/vocabulary/totalWords';
import type { CsvRow } from '@/utils/csv';

/** Returns the text of a row that has a single non-empty cell. */
export function findHeading({ cells }: CsvRow): string | undefined {
	const [text, ...otherCells] = cells.filter(Boolean);
	return otherCells.length === 0 ? text : undefined;
}

/**
 * Finds the column of the headings in a report that is grouped by client: a column without a name,
 * or one whose heading recurs in a row such as `Total for Alder Studio`.
 */
export function findHeadingColumn(
	rows: readonly CsvRow[],
	columnNames: readonly string[],
): number | undefined {
	const [firstRow] = rows;
	const heading = firstRow && findHeading(firstRow);
	if (!heading) return undefined;

	const index = firstRow.cells.indexOf(heading);
	const isHeadingTotal = (cell: string): boolean =>
		cell !== heading && cell.endsWith(heading) && TOTAL_PHRASE.test(cell);
	return columnNames[index] === '' || rows.some(({ cells }) => isHeadingTotal(cells[index] ?? ''))
		? index
		: undefined;
}

/** Returns true when the client's column also holds another field, or names no client beside a number. */
export function hasClientHeadings(
	rows: readonly CsvRow[],
	{ client, ...otherColumns }: ColumnMapping,
): boolean {
	const { number } = otherColumns;
	if (client === undefined || number === undefined) return false;
	return (
		Object.values(otherColumns).includes(client) ||
		!rows.some(({ cells }) => cells[client] && cells[number])
	);
}
