import type { CsvRow } from '@/utils/csv';

const DITTO_MARKS = ['"', '“', '”', '〃'];

function isDittoMark(cell: string): boolean {
	return cell.length === 1 && DITTO_MARKS.includes(cell);
}

/** Replaces each ditto mark with the cell above it. */
export function resolveDittoMarks(rows: readonly CsvRow[]): CsvRow[] {
	const resolvedRows: CsvRow[] = [];
	const resolveCell = (cell: string, index: number): string =>
		isDittoMark(cell) ? (resolvedRows.at(-1)?.cells[index] ?? '') : cell;
	for (const row of rows) {
		resolvedRows.push(
			row.cells.some(isDittoMark) ? { ...row, cells: row.cells.map(resolveCell) } : row,
		);
	}
	return resolvedRows;
}
