import { isDateCell } from '@/domain/import/cells/dateCells';
import { parseStatusCell, type RowStatus } from '@/domain/import/cells/statusCells';
import type { ImportTable } from '@/domain/import/columns/table';
import {
	type ColumnMapping,
	type FieldValues,
	IMPORT_FIELDS,
	type ImportField,
} from '@/domain/import/vocabulary/fields';
import type { CsvRow } from '@/utils/csv';

export interface MappedRow {
	lineNumber: number;
	/** A date in the paid column is in `paidDate`. A status word in either column is in `status`. */
	values: FieldValues;
	status?: RowStatus;
	/** True when one column says paid and another has an unpaid or unknown status. */
	hasStatusConflict: boolean;
	/** True when an unquoted separator may have shifted the cells. */
	hasExtraCells: boolean;
}

const DOCUMENT_TYPES: RowStatus[] = ['credit_note', 'not_invoice', 'draft', 'void'];
/** When a row's columns give several statuses, the earliest one is used. */
const STATUS_PRECEDENCE: RowStatus[] = [
	...DOCUMENT_TYPES,
	'archived',
	'partial',
	'paid',
	'unpaid',
	'unknown',
	'sent',
];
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

/** Removes the status words from `values.paid` and `values.paidDate`, and returns their statuses. */
function extractPaidFlags(values: FieldValues, isPaidBinary: boolean): RowStatus[] {
	const paidDateFlag = parsePaidFlag(values.paidDate, false);
	if (paidDateFlag) delete values.paidDate;

	let paidFlag = parsePaidFlag(values.paid, isPaidBinary);
	if (values.paid && isDateCell(values.paid)) {
		values.paidDate ??= values.paid;
		paidFlag = values.balance ? undefined : 'paid';
		delete values.paid;
	}
	if (paidFlag) delete values.paid;
	return [paidFlag, paidDateFlag].filter((flag) => flag !== undefined);
}

function parseStatusColumn(cell: string | undefined): RowStatus | undefined {
	if (cell === undefined) return undefined;
	// Beside "Amount paid", a column named "Paid" is the status column, and it can hold dates.
	return parseStatusCell(cell) ?? (isDateCell(cell) ? undefined : 'unknown');
}

function hasConflict(statuses: readonly (RowStatus | undefined)[]): boolean {
	return statuses.includes('paid') && (statuses.includes('unpaid') || statuses.includes('unknown'));
}

function getRowStatus(
	values: FieldValues,
	statuses: readonly (RowStatus | undefined)[],
): RowStatus | undefined {
	const documentType = parseStatusCell(values.type);
	if (documentType && DOCUMENT_TYPES.includes(documentType)) return documentType;

	return STATUS_PRECEDENCE.find((status) => statuses.includes(status));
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
	const isBalanceBinary =
		columns.balance !== undefined &&
		columns.paid === undefined &&
		hasOnlyBinaryDigits(rows, columns.balance);

	return ({ lineNumber, cells }) => {
		const values: FieldValues = {};
		for (const { field, index } of mappedColumns) {
			const cell = cells[index];
			if (cell && !isPlaceholder(field, cell)) values[field] = cell;
		}

		const statuses = [parseStatusColumn(values.status), ...extractPaidFlags(values, isPaidBinary)];
		if (isBalanceBinary && values.balance === '1') {
			statuses.push('unpaid');
			delete values.balance;
		}
		return {
			lineNumber,
			values,
			status: getRowStatus(values, statuses),
			hasStatusConflict: hasConflict(statuses),
			hasExtraCells: cells.length > columnNames.length,
		};
	};
}
