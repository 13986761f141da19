import { isDateCell } from '@/domain/import/dateCells';
import {
	type ColumnMapping,
	type FieldValues,
	IMPORT_FIELDS,
	type ImportField,
} from '@/domain/import/fields';
import { parseStatusCell, type RowStatus } from '@/domain/import/statusCells';
import type { ImportTable } from '@/domain/import/table';
import type { CsvRow } from '@/utils/csv';

export interface MappedRow {
	lineNumber: number;
	/** `paid` is left only with an amount: a date in it is in `paidDate`, a yes or no in `status`. */
	values: FieldValues;
	status?: RowStatus;
	/** True when an unquoted separator may have shifted the cells. */
	hasExtraCells: boolean;
}

const DOCUMENT_TYPES: (RowStatus | undefined)[] = ['credit_note', 'not_invoice', 'draft', 'void'];
const PLACEHOLDER = /^([-–—?]+|n\/?a|null|none|tb[acd]|0000-00-00)$/i;
/** In these fields a dash is text, or the accounting format's zero. */
const LITERAL_FIELDS: ImportField[] = ['client', 'number', 'amount', 'balance'];

function isPlaceholder(field: ImportField, cell: string): boolean {
	return PLACEHOLDER.test(cell) && !LITERAL_FIELDS.includes(field);
}

function hasOnlyBinaryDigits(rows: readonly CsvRow[], columnIndex: number): boolean {
	const digitCells = rows
		.map(({ cells }) => cells[columnIndex] ?? '')
		.filter((cell) => /\d/.test(cell));
	return digitCells.every((cell) => cell === '0' || cell === '1');
}

function parsePaidFlag(cell: string | undefined, isBinaryColumn: boolean): RowStatus | undefined {
	if (cell === undefined || !/\d/.test(cell)) return parseStatusCell(cell);
	if (!isBinaryColumn) return undefined;
	return cell === '1' ? 'paid' : 'unpaid';
}

function getRowStatus(values: FieldValues, paidFlag: RowStatus | undefined): RowStatus | undefined {
	const documentType = parseStatusCell(values.type);
	if (DOCUMENT_TYPES.includes(documentType)) return documentType;

	// A status such as "Sent" often stays as it is when the Paid column is ticked.
	const status = parseStatusCell(values.status);
	return status === undefined || status === 'unpaid' ? (paidFlag ?? status) : status;
}

/** Returns a function that names the cells of a row of `table` by field. */
export function createRowMapper(
	{ rows, columnNames }: ImportTable,
	columns: ColumnMapping,
): (row: CsvRow) => MappedRow {
	const mappedColumns = IMPORT_FIELDS.flatMap((field) => {
		const index = columns[field];
		return index === undefined ? [] : [{ field, index }];
	});
	// Beside a balance, reading 1 as an amount is right whether it means yes or one unit.
	const isPaidBinary =
		columns.paid !== undefined &&
		columns.balance === undefined &&
		hasOnlyBinaryDigits(rows, columns.paid);

	return ({ lineNumber, cells }) => {
		const values: FieldValues = {};
		for (const { field, index } of mappedColumns) {
			const cell = cells[index];
			if (cell && !isPlaceholder(field, cell)) values[field] = cell;
		}

		let paidFlag = parsePaidFlag(values.paid, isPaidBinary);
		if (values.paid && isDateCell(values.paid)) {
			values.paidDate ??= values.paid;
			paidFlag = values.balance ? undefined : 'paid';
			delete values.paid;
		}
		if (paidFlag) delete values.paid;

		const hasExtraCells = cells.length > columnNames.length;
		return { lineNumber, values, status: getRowStatus(values, paidFlag), hasExtraCells };
	};
}
