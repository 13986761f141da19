import { hasConcept } from '@/domain/import/columns/headers';
import { type ColumnProfile, isNumeric } from '@/domain/import/columns/profiles';
import { assignColumn, IMPORT_FIELDS, type ImportField } from '@/domain/import/vocabulary/fields';
import type { ImportAnswers } from '@/types/records/importAnswers';

export type ColumnAnswers = Pick<ImportAnswers, 'columns' | 'addedColumns'>;

/** The column of each mapped field. */
export interface Layout extends Partial<Record<ImportField, ColumnProfile>> {
	/** A column such as `Deposit paid?`, when `paid` is a deposit. */
	depositFlag?: ColumnProfile;
	unusedColumns: ColumnProfile[];
}

/** Makes `field` the sum of `column` and `addends`. */
export interface Assignment {
	field: ImportField;
	column: ColumnProfile;
	addends?: ColumnProfile[];
}

export type ColumnRule = (layout: Layout) => Assignment | undefined;

export function getLayout(
	profiles: readonly ColumnProfile[],
	{ columns, addedColumns }: ColumnAnswers,
): Layout {
	const usedIndexes = Object.values(columns);
	for (const { index, targetIndex } of addedColumns) {
		if (usedIndexes.includes(targetIndex)) usedIndexes.push(index);
	}

	const layout: Layout = { unusedColumns: [] };
	for (const field of IMPORT_FIELDS) layout[field] = profiles[columns[field] ?? -1];

	const hasDeposit = layout.paid && hasConcept(layout.paid, 'deposit');
	for (const column of profiles.filter(({ index }) => !usedIndexes.includes(index))) {
		const isFlag =
			hasConcept(column, 'deposit') && hasConcept(column, 'paid') && !isNumeric(column);
		if (hasDeposit && isFlag) layout.depositFlag = column;
		else layout.unusedColumns.push(column);
	}
	return layout;
}

export function hasPaymentColumn({ paid, balance, paidDate, status }: Layout): boolean {
	return (paid ?? balance ?? paidDate ?? status) !== undefined;
}

export function applyAssignment(
	{ columns, addedColumns }: ColumnAnswers,
	{ field, column, addends = [] }: Assignment,
): ColumnAnswers {
	const targetIndex = column.index;
	return {
		columns: assignColumn(columns, field, targetIndex),
		addedColumns: addedColumns.concat(
			addends.map(({ index, isPercent }) => ({ index, targetIndex, isPercent })),
		),
	};
}
