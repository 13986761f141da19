import { memoize } from 'es-toolkit/function';

import { type AmountCell, splitAmountCell } from '@/domain/import/cells/amountCells';
import { isPlaceholderCell } from '@/domain/import/cells/cellKinds';
import { type CurrencyToken, parseCurrencyCell } from '@/domain/import/cells/currencyTokens';
import { isDateCell } from '@/domain/import/cells/dateCells';
import {
	isAffirmativeCell,
	isFlagCell,
	parseStatusCell,
	type StatusCell,
} from '@/domain/import/cells/statusCells';
import { hasConcept } from '@/domain/import/columns/headers';
import { type ColumnProfile, isBinary } from '@/domain/import/columns/profiles';
import type { TableContext } from '@/domain/import/rows/readContext';
import {
	type FieldValues,
	type ImportField,
	MONEY_FIELDS,
} from '@/domain/import/vocabulary/fields';
import { toKeyword } from '@/domain/import/vocabulary/keywords';
import { type RowStatus, TYPE_CODES } from '@/domain/import/vocabulary/statusWords';
import type { CsvRow } from '@/utils/csv';

/** A cell of a money field. */
export interface Figure {
	field: ImportField;
	cell: string;
	/** Undefined for text. */
	amount?: AmountCell;
	isPercent?: boolean;
}

export interface MappedRow {
	source: CsvRow;
	/** A date in any payment column is in `paidDate`. A status word in one is in `status` alone. */
	values: FieldValues;
	figures: Figure[];
	/** The distinct tokens in the currency cell, the figures and their column names. */
	currencyTokens: CurrencyToken[];
	status?: RowStatus;
	/** True when one column says paid and another says unpaid or partly paid. */
	hasStatusConflict?: boolean;
}

/** In `paidKeywords`, it stands for every text. `toKeyword` never returns it. */
export const ANY_KEYWORD = '*';

const DOCUMENT_TYPES: RowStatus[] = ['credit_note', 'not_invoice', 'draft', 'void'];
const PAYMENT_STATUSES: RowStatus[] = ['archived', 'partial', 'paid', 'unpaid', 'unknown', 'sent'];
/** When a row's columns give several statuses, the earliest one is used. */
const STATUS_PRECEDENCE = [...DOCUMENT_TYPES, ...PAYMENT_STATUSES];
const STATUS_FIELDS: ImportField[] = ['type', 'status', 'paid', 'balance', 'paidDate'];
/** In these fields a dash is text, or the accounting format's zero. */
const LITERAL_FIELDS: ImportField[] = ['client', 'number', 'amount', 'balance'];
const BINARY_FLAGS = new Map(Object.entries({ 0: 'no', 1: 'yes' }));

/** Returns undefined for a cell that is a value of its own field. */
function parseStatus(
	cell: string,
	field: ImportField,
	{ layout, options: { paidKeywords } }: TableContext,
): Partial<StatusCell> | undefined {
	const statusCell = parseStatusCell(cell);
	if (field === 'type') {
		const isVoid = layout.type && hasConcept(layout.type, 'void') && isAffirmativeCell(cell);
		const status = isVoid ? 'void' : (TYPE_CODES.get(cell) ?? statusCell?.status);
		return { status: DOCUMENT_TYPES.find((type) => type === status) };
	}
	// Under `Outstanding?`, a yes means unpaid.
	if (field === 'balance' && isFlagCell(cell))
		return { status: isAffirmativeCell(cell) ? 'unpaid' : 'paid' };
	if ((field === 'paid' || field === 'status') && isDateCell(cell)) return { dateText: cell };
	if (statusCell || field !== 'status') return statusCell;

	const isPaid = paidKeywords.includes(ANY_KEYWORD) || paidKeywords.includes(toKeyword(cell));
	return { status: isPaid ? 'paid' : 'unknown' };
}

function addStatus(row: MappedRow, status: RowStatus): void {
	const statuses = [row.status, status];
	row.status = row.status ? STATUS_PRECEDENCE.find((other) => statuses.includes(other)) : status;
	row.hasStatusConflict ||=
		statuses.includes('paid') && (statuses.includes('unpaid') || statuses.includes('partial'));
}

function addCurrencyToken({ currencyTokens }: MappedRow, token: CurrencyToken | undefined): void {
	if (token && !currencyTokens.includes(token)) currencyTokens.push(token);
}

/** Returns a function that adds the cell of `column` to a row. It parses each distinct word once. */
function createCellMapper(
	field: ImportField,
	column: ColumnProfile,
	context: TableContext,
): (row: MappedRow) => void {
	const { table, layout, options } = context;
	const hasStatuses = STATUS_FIELDS.includes(field);
	const hasFlags = hasStatuses && isBinary(column) && !table.isOwnExport;
	const isMoney = MONEY_FIELDS.includes(field);
	const isLiteral = LITERAL_FIELDS.includes(field);
	const blankValue = field === 'balance' && options.isBlankBalanceZero ? '0' : '';
	const depositFlag = field === 'paid' && layout.depositFlag;
	const parseCurrency = memoize(parseCurrencyCell);
	const parseWord = memoize((cell: string) =>
		parseStatus(hasFlags ? (BINARY_FLAGS.get(cell) ?? cell) : cell, field, context),
	);

	return (row) => {
		const { cells } = row.source;
		const cell = cells[column.index] || blankValue;
		if (!cell || (!isLiteral && isPlaceholderCell(cell))) return;
		if (depositFlag && !isAffirmativeCell(cells[depositFlag.index] ?? '')) return;

		const amount = isMoney && !hasFlags ? splitAmountCell(cell) : undefined;
		const word = hasStatuses && !amount ? parseWord(cell) : undefined;
		if (word?.status) addStatus(row, word.status);
		if (word?.dateText) row.values.paidDate ??= word.dateText;
		if (word && field !== 'status') return;

		row.values[field] = cell;
		if (field === 'currency') addCurrencyToken(row, parseCurrency(cell));
		if (amount) addCurrencyToken(row, amount.currencyToken ?? column.currencyToken);
		if (isMoney)
			row.figures.push({ field, cell, amount, isPercent: column.isPercent ?? amount?.isPercent });
	};
}

/** Returns a function that maps a row's cells to the fields of `context.layout`. */
export function createRowMapper(context: TableContext): (source: CsvRow) => MappedRow {
	const cellMappers = context.layout.usedColumns.map(({ field, column }) =>
		createCellMapper(field, column, context),
	);
	return (source) => {
		const row: MappedRow = { source, values: {}, figures: [], currencyTokens: [] };
		cellMappers.forEach((mapCell) => mapCell(row));
		return row;
	};
}
