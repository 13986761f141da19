import { memoize } from 'es-toolkit/function';

import { isPlaceholderCell } from '@/domain/import/cells/cellKinds';
import { isDateCell } from '@/domain/import/cells/dateCells';
import { isFlagCell, parseStatusCell, type StatusCell } from '@/domain/import/cells/statusCells';
import { findProfile, isBinary } from '@/domain/import/columns/profiles';
import type { ImportTable } from '@/domain/import/columns/table';
import {
	type FieldValues,
	IMPORT_FIELDS,
	type ImportField,
} from '@/domain/import/vocabulary/fields';
import { ANY_KEYWORD, toKeyword } from '@/domain/import/vocabulary/keywords';
import { type RowStatus, TYPE_CODES } from '@/domain/import/vocabulary/statusWords';
import type { ImportAnswers } from '@/types/records/importAnswers';
import type { CsvRow } from '@/utils/csv';

export interface MappedRow {
	source: CsvRow;
	/** A date in any payment column is in `paidDate`. A status word in one is in `status` alone. */
	values: FieldValues;
	status?: RowStatus;
	/** True when one column says paid and another says unpaid or partly paid. */
	hasStatusConflict: boolean;
}

/** Returns undefined for a cell that is a value of its own field. */
type PaymentCellParser = (cell: string) => Partial<StatusCell> | undefined;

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
/** In these fields a dash is text, or the accounting format's zero. */
const LITERAL_FIELDS: ImportField[] = ['client', 'number', 'amount', 'balance'];
const FIGURE = /^[$€£]?[\d,]+(\.[\d,]+)?( ?€)?$/;
const BINARY_FLAGS: Partial<Record<string, string>> = { '0': 'no', '1': 'yes' };

function parseDocumentType(cell: string): StatusCell | undefined {
	const status = TYPE_CODES.get(cell) ?? parseStatusCell(cell)?.status;
	return status && DOCUMENT_TYPES.includes(status) ? { status } : undefined;
}

/** Under `Cancelled`, a yes or a date means void. */
function parseVoidCell(cell: string): StatusCell | undefined {
	const status = parseStatusCell(cell)?.status;
	const isYes = status === 'paid' && isFlagCell(cell);
	return isYes || status === 'void' || isDateCell(cell) ? { status: 'void' } : undefined;
}

function isPaidWord(cell: string, paidKeywords: readonly string[]): boolean {
	return paidKeywords.includes(ANY_KEYWORD) || paidKeywords.includes(toKeyword(cell));
}

function parsePaidCell(cell: string): Partial<StatusCell> | undefined {
	return isDateCell(cell) ? { dateText: cell } : parseStatusCell(cell);
}

/** Under `Outstanding?`, a yes means unpaid. */
function parseBalanceCell(cell: string): StatusCell | undefined {
	const statusCell = parseStatusCell(cell);
	if (!isFlagCell(cell)) return statusCell;
	return { status: statusCell?.status === 'paid' ? 'unpaid' : 'paid' };
}

function createCellParser(
	field: ImportField,
	table: ImportTable,
	{ columns, paidKeywords }: ImportAnswers,
): PaymentCellParser | undefined {
	const profile = findProfile(table.profiles, columns[field]);
	const parsers: Partial<Record<ImportField, PaymentCellParser>> = {
		type: profile?.header.concepts.includes('void') ? parseVoidCell : parseDocumentType,
		paid: parsePaidCell,
		balance: parseBalanceCell,
		paidDate: parseStatusCell,
		status: (cell) =>
			parsePaidCell(cell) ?? {
				status: isPaidWord(cell, paidKeywords) ? 'paid' : 'unknown',
			},
	};
	const parser = parsers[field];
	if (!parser) return undefined;

	const parseCell = memoize(parser);
	if (profile && isBinary(profile) && !table.isOwnExport) {
		return (cell) => parseCell(FIGURE.test(cell) ? (BINARY_FLAGS[cell] ?? cell) : cell);
	}
	// Most cells of a money column are distinct figures, which are not worth parsing as words.
	return field === 'status'
		? parseCell
		: (cell) => (FIGURE.test(cell) ? undefined : parseCell(cell));
}

/** Returns a function that maps a row's cells to the fields in `answers.columns`. */
export function createRowMapper(
	table: ImportTable,
	answers: ImportAnswers,
): (row: CsvRow) => MappedRow {
	const mappedColumns = IMPORT_FIELDS.flatMap((field) => {
		const index = answers.columns[field];
		if (index === undefined) return [];
		return {
			field,
			index,
			isLiteral: LITERAL_FIELDS.includes(field),
			parseCell: createCellParser(field, table, answers),
		};
	});

	return (source) => {
		const values: FieldValues = {};
		const statuses: RowStatus[] = [];
		for (const { field, index, isLiteral, parseCell } of mappedColumns) {
			const cell = source.cells[index];
			if (!cell && field === 'balance' && answers.isBlankBalanceZero) values.balance = '0';
			if (!cell || (!isLiteral && isPlaceholderCell(cell))) continue;

			const statusCell = parseCell?.(cell);
			if (!statusCell || field === 'status' || field === 'type') values[field] = cell;
			if (statusCell?.status) statuses.push(statusCell.status);
			if (statusCell?.dateText) values.paidDate ??= statusCell.dateText;
		}
		return {
			source,
			values,
			status:
				statuses.length > 1
					? STATUS_PRECEDENCE.find((status) => statuses.includes(status))
					: statuses[0],
			hasStatusConflict:
				statuses.includes('paid') && (statuses.includes('unpaid') || statuses.includes('partial')),
		};
	};
}
