import { memoize } from 'es-toolkit/function';

import { splitAmountCell } from '@/domain/import/cells/amountCells';
import { isPlaceholderCell } from '@/domain/import/cells/cellKinds';
import { isDateCell } from '@/domain/import/cells/dateCells';
import {
	isAffirmativeCell,
	isFlagCell,
	parseStatusCell,
	type StatusCell,
} from '@/domain/import/cells/statusCells';
import { hasConcept } from '@/domain/import/columns/headers';
import { isBinary } from '@/domain/import/columns/profiles';
import type { RowCells, TableContext } from '@/domain/import/rows/readContext';
import {
	type FieldValues,
	IMPORT_FIELDS,
	type ImportField,
	MONEY_FIELDS,
} from '@/domain/import/vocabulary/fields';
import { toKeyword } from '@/domain/import/vocabulary/keywords';
import { type RowStatus, TYPE_CODES } from '@/domain/import/vocabulary/statusWords';
import type { CsvRow } from '@/utils/csv';

export interface MappedRow extends RowCells {
	source: CsvRow;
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

/** Returns a function that maps a row's cells to the fields of `context.layout`. */
export function createRowMapper(context: TableContext): (row: CsvRow) => MappedRow {
	const { table, layout, options } = context;
	const { depositFlag } = layout;
	const mappedColumns = IMPORT_FIELDS.flatMap((field) => {
		const column = layout[field];
		if (!column) return [];

		const hasStatuses = STATUS_FIELDS.includes(field);
		const hasFlags = hasStatuses && isBinary(column) && !table.isOwnExport;
		const parseCell = memoize((cell: string) =>
			parseStatus(hasFlags ? (BINARY_FLAGS.get(cell) ?? cell) : cell, field, context),
		);
		const isMoney = MONEY_FIELDS.includes(field) && !hasFlags;
		const isLiteral = LITERAL_FIELDS.includes(field);
		return { field, index: column.index, isLiteral, isMoney, hasStatuses, parseCell };
	});

	return (source) => {
		const values: FieldValues = {};
		const amounts: MappedRow['amounts'] = {};
		const statuses: RowStatus[] = [];
		const isDepositUnpaid =
			depositFlag && !isAffirmativeCell(source.cells[depositFlag.index] ?? '');
		for (const { field, index, isLiteral, isMoney, hasStatuses, parseCell } of mappedColumns) {
			const cell =
				source.cells[index] || (field === 'balance' && options.isBlankBalanceZero ? '0' : '');
			if (!cell || (!isLiteral && isPlaceholderCell(cell))) continue;
			if (field === 'paid' && isDepositUnpaid) continue;

			const amountCell = isMoney ? splitAmountCell(cell) : undefined;
			const statusCell = hasStatuses && !amountCell ? parseCell(cell) : undefined;
			if (amountCell) amounts[field] = amountCell;
			if (!statusCell || field === 'status') values[field] = cell;
			if (statusCell?.status) statuses.push(statusCell.status);
			if (statusCell?.dateText) values.paidDate ??= statusCell.dateText;
		}
		if (statuses.length < 2) return { source, values, amounts, status: statuses[0] };

		const status = STATUS_PRECEDENCE.find((candidate) => statuses.includes(candidate));
		const hasStatusConflict =
			statuses.includes('paid') && (statuses.includes('unpaid') || statuses.includes('partial'));
		return { source, values, amounts, status, hasStatusConflict };
	};
}
