import { maxBy, uniq, windowed } from 'es-toolkit/array';

import type { CellKind } from '@/domain/import/cells/cellKinds';
import { getCommonTermShare, isInDateOrder } from '@/domain/import/columns/arithmetic';
import { canNameField } from '@/domain/import/columns/headers';
import type { Assignment, ColumnRule, Layout } from '@/domain/import/columns/layout';
import { type ColumnProfile, getShare, hasKind, isFilled } from '@/domain/import/columns/profiles';
import type { ImportField } from '@/domain/import/vocabulary/fields';

// Each rule returns undefined when the values leave a doubt, so that the user chooses the column.

/** The largest step between neighboring invoice numbers. */
const MAX_SEQUENCE_STEP = 3;

function findCandidates(layout: Layout, field: ImportField, kind: CellKind): ColumnProfile[] {
	if (layout[field]) return [];
	return layout.unusedColumns.filter(
		(column) => canNameField(column, field) && hasKind(column, kind),
	);
}

/** Assigns the column of the first of `candidateLists` that has exactly one. */
function assignOnly(
	field: ImportField,
	...candidateLists: ColumnProfile[][]
): Assignment | undefined {
	const column = candidateLists.find(({ length }) => length === 1)?.[0];
	return column && { field, column };
}

function isSequence({ amounts }: ColumnProfile): boolean {
	const numbers = uniq(amounts).sort((first, second) => first - second);
	const steps = windowed(numbers, 2).map(([first = 0, second = 0]) => second - first);
	return getShare(steps, (step) => step <= MAX_SEQUENCE_STEP) > 0.5;
}

function canHoldNumbers(column: ColumnProfile): boolean {
	const { cells } = column;
	return isFilled(column) && uniq(cells).length > cells.length * 0.8 && !cells.includes('0');
}

function inferNumber(layout: Layout): Assignment | undefined {
	const codes = findCandidates(layout, 'number', 'code').filter(canHoldNumbers);
	const integers = findCandidates(layout, 'number', 'integer').filter(canHoldNumbers);
	return assignOnly('number', codes.slice(0, 1), integers, integers.filter(isSequence));
}

function hasCapitalizedWords({ cells }: ColumnProfile): boolean {
	return getShare(cells, (cell) => /^\p{Lu}.* \p{Lu}/u.test(cell)) >= 0.5;
}

function inferClient(layout: Layout): Assignment | undefined {
	const columns = findCandidates(layout, 'client', 'text').filter(isFilled);
	return assignOnly('client', columns, columns.filter(hasCapitalizedWords));
}

/** Pairs an issue date with a later due date. A single date column can be either. */
function inferDate(layout: Layout, field: 'issueDate' | 'dueDate'): Assignment | undefined {
	if (layout[field]) return undefined;

	const findDates = (dateField: typeof field): ColumnProfile[] =>
		layout[dateField]
			? [layout[dateField]]
			: findCandidates(layout, dateField, 'date').filter(isFilled);
	const pairs = findDates('issueDate')
		.flatMap((issueDate) => findDates('dueDate').map((dueDate) => ({ issueDate, dueDate })))
		.filter(({ issueDate, dueDate }) => issueDate !== dueDate && isInDateOrder(issueDate, dueDate));
	const pair = maxBy(pairs, ({ issueDate, dueDate }) => getCommonTermShare(issueDate, dueDate));
	return pair && { field, column: pair[field] };
}

/** Rules for the fields, other than money, that the kind of a column's values identifies. */
export const KIND_RULES: ColumnRule[] = [
	(layout) => assignOnly('email', findCandidates(layout, 'email', 'email')),
	(layout) => assignOnly('currency', findCandidates(layout, 'currency', 'currency').slice(0, 1)),
	(layout) => assignOnly('status', findCandidates(layout, 'status', 'status')),
	inferNumber,
	inferClient,
	(layout) => inferDate(layout, 'issueDate'),
	(layout) => inferDate(layout, 'dueDate'),
];
