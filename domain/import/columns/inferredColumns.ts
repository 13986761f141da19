import { maxBy } from 'es-toolkit/array';

import { getCommonTermShare, isInDateOrder } from '@/domain/import/columns/arithmetic';
import { canNameField } from '@/domain/import/columns/headers';
import {
	type ColumnProfile,
	findProfile,
	findUnusedColumns,
	getShare,
	hasKind,
	isFilled,
} from '@/domain/import/columns/profiles';
import type { ColumnMapping, ImportField } from '@/domain/import/vocabulary/fields';

/** Returns undefined when the values leave a doubt, so that the user chooses the column. */
type ColumnFinder = (candidates: ColumnProfile[]) => ColumnProfile | undefined;

/** The largest step between neighboring numbers of a sequence. */
const MAX_SEQUENCE_STEP = 3;

function findOnly(columns: readonly ColumnProfile[]): ColumnProfile | undefined {
	return columns.length === 1 ? columns[0] : undefined;
}

function isSequence({ amounts }: ColumnProfile): boolean {
	const numbers = [...new Set(amounts)].sort((first, second) => first - second);
	return (
		getShare(
			numbers.slice(1),
			(number, index) => number - (numbers[index] ?? 0) <= MAX_SEQUENCE_STEP,
		) > 0.5
	);
}

function isMostlyDistinct({ cells }: ColumnProfile): boolean {
	return new Set(cells).size > cells.length * 0.8;
}

function hasCapitalizedWords({ cells }: ColumnProfile): boolean {
	return getShare(cells, (cell) => /^\p{Lu}.* \p{Lu}/u.test(cell)) >= 0.5;
}

function findNumberColumn(candidates: ColumnProfile[]): ColumnProfile | undefined {
	const columns = candidates.filter(isFilled).filter(isMostlyDistinct);
	const integers = columns.filter(
		(column) => hasKind(column, 'integer') && !column.cells.includes('0'),
	);
	return (
		columns.find((column) => hasKind(column, 'code')) ??
		findOnly(integers) ??
		findOnly(integers.filter(isSequence))
	);
}

function findClientColumn(candidates: ColumnProfile[]): ColumnProfile | undefined {
	const columns = candidates.filter((column) => isFilled(column) && hasKind(column, 'text'));
	return findOnly(columns) ?? findOnly(columns.filter(hasCapitalizedWords));
}

const FINDERS: [ImportField, ColumnFinder][] = [
	['email', (candidates) => findOnly(candidates.filter((column) => hasKind(column, 'email')))],
	['currency', (candidates) => candidates.find((column) => hasKind(column, 'currency'))],
	['status', (candidates) => findOnly(candidates.filter((column) => hasKind(column, 'status')))],
	['number', findNumberColumn],
	['client', findClientColumn],
];

/** Pairs an issue date with a later due date. A single date column can be either, so it stays unmapped. */
function inferDateColumns(
	profiles: readonly ColumnProfile[],
	columns: ColumnMapping,
): ColumnMapping {
	function findCandidates(field: 'issueDate' | 'dueDate'): ColumnProfile[] {
		const mappedColumn = findProfile(profiles, columns[field]);
		if (mappedColumn) return [mappedColumn];
		return findUnusedColumns(profiles, columns).filter(
			(column) => hasKind(column, 'date') && isFilled(column) && canNameField(column.header, field),
		);
	}
	if (columns.issueDate !== undefined && columns.dueDate !== undefined) return {};

	const pairs = findCandidates('issueDate')
		.flatMap((issue) => findCandidates('dueDate').map((due) => ({ issue, due })))
		.filter(({ issue, due }) => issue !== due && isInDateOrder(issue, due));
	const pair = maxBy(pairs, ({ issue, due }) => getCommonTermShare(issue, due));
	return pair ? { issueDate: pair.issue.index, dueDate: pair.due.index } : {};
}

/** Adds the fields, other than money, that the kind of a column's values identifies. */
export function inferColumns(
	profiles: readonly ColumnProfile[],
	namedColumns: ColumnMapping,
): ColumnMapping {
	const columns = { ...namedColumns };
	for (const [field, findColumn] of FINDERS) {
		if (columns[field] !== undefined) continue;

		const column = findColumn(
			findUnusedColumns(profiles, columns).filter(({ header }) => canNameField(header, field)),
		);
		if (column) columns[field] = column.index;
	}
	return { ...columns, ...inferDateColumns(profiles, columns) };
}
