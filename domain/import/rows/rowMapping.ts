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

type BinaryField = 'paid' | 'balance';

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

/** Returns the field whose column holds 1 for yes and 0 for no, instead of amounts. */
function findBinaryField(
	rows: readonly CsvRow[],
	{ paid, balance }: ColumnMapping,
): BinaryField | undefined {
	// With both columns, reading 1 as an amount is correct whether it means yes or one unit.
	if (paid !== undefined && balance !== undefined) return undefined;
	if (paid !== undefined && hasOnlyBinaryDigits(rows, paid)) return 'paid';
	if (balance !== undefined && hasOnlyBinaryDigits(rows, balance)) return 'balance';
	return undefined;
}

/** Separates the flags in the payment columns, such as `yes`, from the amounts and dates. */
function splitPaymentFlags(
	{ paid, paidDate, balance, ...otherValues }: FieldValues,
	binaryField: BinaryField | undefined,
): { values: FieldValues; flags: RowStatus[] } {
	const values: FieldValues = otherValues;
	const flags: RowStatus[] = [];

	const paidDateFlag = parsePaidFlag(paidDate, false);
	if (paidDateFlag) flags.push(paidDateFlag);
	else if (paidDate) values.paidDate = paidDate;

	const paidFlag = parsePaidFlag(paid, binaryField === 'paid');
	if (paidFlag) {
		flags.push(paidFlag);
	} else if (paid && isDateCell(paid)) {
		values.paidDate ??= paid;
		if (!balance) flags.push('paid');
	} else if (paid) {
		values.paid = paid;
	}

	if (binaryField === 'balance' && balance === '1') flags.push('unpaid');
	else if (balance) values.balance = balance;

	return { values, flags };
}

function parseStatusColumn(cell: string | undefined): RowStatus | undefined {
	if (cell === undefined) return undefined;
	// In a file with "Amount paid", a column named "Paid" is the status column and can hold dates.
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

/** Returns a function that maps a row's cells to the fields in `columns`. */
export function createRowMapper(
	{ rows, columnNames }: ImportTable,
	columns: ColumnMapping,
): (row: CsvRow) => MappedRow {
	const mappedColumns = IMPORT_FIELDS.flatMap((field) => {
		const index = columns[field];
		return index === undefined ? [] : [{ field, index }];
	});
	const binaryField = findBinaryField(rows, columns);

	return ({ lineNumber, cells }) => {
		const rawValues: FieldValues = {};
		for (const { field, index } of mappedColumns) {
			const cell = cells[index];
			if (cell && !isPlaceholder(field, cell)) rawValues[field] = cell;
		}

		const { values, flags } = splitPaymentFlags(rawValues, binaryField);
		const statuses = [parseStatusColumn(values.status), ...flags];
		return {
			lineNumber,
			values,
			status: getRowStatus(values, statuses),
			hasStatusConflict: hasConflict(statuses),
			hasExtraCells: cells.length > columnNames.length,
		};
	};
}
