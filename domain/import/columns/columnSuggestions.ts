import { splitAmountCell } from '@/domain/import/cells/amountCells';
import { isDateCell } from '@/domain/import/cells/dateCells';
import { matchColumns, splitColumnName } from '@/domain/import/columns/headerMatching';
import { hasClientHeadings } from '@/domain/import/columns/layoutRows';
import type { ColumnMapping } from '@/domain/import/vocabulary/fields';
import { parseKeywords, toKeyword } from '@/domain/import/vocabulary/keywords';
import type { CsvRow } from '@/utils/csv';

/** Names of both the due date and the amount due. */
const DUE_KEYWORDS = parseKeywords('due, payment due, fällig');
const MONEY_FORMAT = /^\d{3,}[.,]\d{2}$|^\d{1,3}([., ']\d{3})+([.,]\d{2})?$|^0[.,]00$/;

function isMoneyCell(cell: string): boolean {
	return MONEY_FORMAT.test(cell) || splitAmountCell(cell)?.currencyToken !== undefined;
}

function isRowBalance(
	{ cells }: CsvRow,
	columnIndex: number,
	{ amount, paid }: ColumnMapping,
): boolean {
	if (amount === undefined || !cells[columnIndex]) return false;

	const paidValue = paid === undefined ? 0 : Number(cells[paid]);
	return Number(cells[columnIndex]) === Number(cells[amount]) - paidValue;
}

function isMoneyColumn(
	rows: readonly CsvRow[],
	columnIndex: number,
	columns: ColumnMapping,
): boolean {
	const cells = rows.map((row) => row.cells[columnIndex] ?? '');
	if (cells.some(isDateCell)) return false;
	return cells.some(isMoneyCell) || rows.some((row) => isRowBalance(row, columnIndex, columns));
}

/** Maps fields to columns by name, and by the cells of `rows` where a name is ambiguous. */
export function suggestColumns(
	columnNames: readonly string[],
	rows: readonly CsvRow[],
): ColumnMapping {
	const columnsByName = matchColumns(columnNames);
	const resolvedNames = columnNames.map((columnName, index) => {
		const { name, currencyToken } = splitColumnName(columnName);
		if (!DUE_KEYWORDS.includes(toKeyword(name))) return columnName;
		return currencyToken || isMoneyColumn(rows, index, columnsByName) ? 'Amount due' : columnName;
	});
	const columns = matchColumns(resolvedNames);
	if (columns.client !== undefined || columnNames[0] !== '') return columns;

	// A report that is grouped by client has its headings in an unnamed first column.
	const groupedColumns = { ...columns, client: 0 };
	return hasClientHeadings(rows, groupedColumns) ? groupedColumns : columns;
}
