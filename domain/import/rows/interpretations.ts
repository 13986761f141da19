import {
	canNameField,
	getHeaderRank,
	hasFieldWord,
	isUnknownHeader,
} from '@/domain/import/columns/headers';
import { isAgingColumn, MAX_TAX_PERCENT } from '@/domain/import/columns/moneyColumns';
import {
	type ColumnProfile,
	findProfile,
	findUnusedColumns,
	getColumnLabel,
	isEmpty,
} from '@/domain/import/columns/profiles';
import { quoteCell, type ReadContext } from '@/domain/import/rows/readContext';
import { assignColumn, type ImportField } from '@/domain/import/vocabulary/fields';
import { ANY_KEYWORD, toKeyword } from '@/domain/import/vocabulary/keywords';
import { type ImportAnswers, MAX_ANSWER_KEY_LENGTH } from '@/types/records/importAnswers';

/** Another way to read the file, which its names and values do not rule out. */
export interface Interpretation {
	/** The same in every file of one layout. */
	key: string;
	/** In the user's words. */
	detail: string;
	answers: Partial<ImportAnswers>;
}

export type LayoutContext = Pick<ReadContext, 'table' | 'options'>;

const FIELD_DETAILS = {
	amount: 'is the invoice total',
	paid: 'shows what has been paid',
	balance: 'shows what is still owed',
	paidDate: 'is the day it was paid',
	dueDate: 'is the day it is due',
	status: "says whether it's paid",
};
/** A column with more distinct values, or with longer ones, holds descriptions rather than statuses. */
const MAX_STATUS_COUNT = 4;
const STATUS_PHRASE = /^\S{1,17}( \S{1,17})?$/;
export const MAX_GROSS_RATIO = 1 + MAX_TAX_PERCENT / 100;

export function getPaidWordKey(cell: string): string {
	return `word:${toKeyword(cell)}`.slice(0, MAX_ANSWER_KEY_LENGTH);
}

/** Returns the columns that have values and that no field reads. */
export function findUnreadColumns({ table, options }: LayoutContext): ColumnProfile[] {
	const mappedIndexes = Object.values(options.columns);
	const addedIndexes = options.addedColumns
		.filter(({ targetIndex }) => mappedIndexes.includes(targetIndex))
		.map(({ index }) => index);
	return findUnusedColumns(table.profiles, options.columns).filter(
		(column) => !isEmpty(column) && !addedIndexes.includes(column.index),
	);
}

/** Returns the unread columns whose name means `field`, or is not understood and may mean it. */
export function findCandidates(field: ImportField, context: LayoutContext): ColumnProfile[] {
	return findUnreadColumns(context).filter((column) => {
		const { header } = column;
		if (getHeaderRank(header, field) !== undefined) return true;
		if (hasFieldWord(header, field)) return true;
		return isUnknownHeader(header) && canNameField(header, field) && !isAgingColumn(column);
	});
}

export function findColumn(
	field: ImportField,
	{ table, options }: LayoutContext,
): ColumnProfile | undefined {
	return findProfile(table.profiles, options.columns[field]);
}

export function interpretAsField(
	field: keyof typeof FIELD_DETAILS,
	column: ColumnProfile,
	{ options }: LayoutContext,
): Interpretation {
	return {
		key: `${field}:${column.index}`,
		detail: `${quoteCell(getColumnLabel(column))} ${FIELD_DETAILS[field]}`,
		answers: { columns: assignColumn(options.columns, field, column.index) },
	};
}

export function interpretAsAddition(
	column: ColumnProfile,
	target: ColumnProfile,
	{ options }: LayoutContext,
): Interpretation {
	return {
		key: `add:${column.index}:${target.index}`,
		detail: `${quoteCell(getColumnLabel(column))} adds to ${quoteCell(getColumnLabel(target))}`,
		answers: {
			addedColumns: [...options.addedColumns, { index: column.index, targetIndex: target.index }],
		},
	};
}

export function interpretBlankAsZero(
	column: ColumnProfile,
	{ options }: LayoutContext,
): Interpretation {
	return {
		key: `blank:${column.index}`,
		detail: `${quoteCell(getColumnLabel(column))} shows what is still owed, and is empty once it's paid`,
		answers: {
			columns: assignColumn(options.columns, 'balance', column.index),
			isBlankBalanceZero: true,
		},
	};
}

/** Returns one interpretation for each word that the vocabulary lacks, in a column that could hold statuses. */
export function interpretWordsAsPaid(
	column: ColumnProfile,
	{ options }: LayoutContext,
): Interpretation[] {
	const words = [...new Set(column.cells.filter((_cell, index) => column.kinds[index] === 'text'))];
	if (words.length > MAX_STATUS_COUNT || !words.every((word) => STATUS_PHRASE.test(word)))
		return [];
	if (words.length === MAX_STATUS_COUNT && words.length === column.cells.length) return [];

	const columns = assignColumn(options.columns, 'status', column.index);
	return words.map((word) => ({
		key: getPaidWordKey(word),
		detail: `${quoteCell(word)} means paid`,
		answers: { columns, paidKeywords: [...options.paidKeywords, toKeyword(word)] },
	}));
}

export function interpretAnyValueAsPaid(
	column: ColumnProfile,
	{ options }: LayoutContext,
): Interpretation {
	return {
		key: `any:${column.index}`,
		detail: `${quoteCell(getColumnLabel(column))} is filled in once it's paid`,
		answers: {
			columns: assignColumn(options.columns, 'status', column.index),
			paidKeywords: [ANY_KEYWORD],
		},
	};
}
