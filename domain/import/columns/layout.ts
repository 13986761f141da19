import { uniqBy } from 'es-toolkit/array';

import { hasConcept } from '@/domain/import/columns/headers';
import { type ColumnProfile, isNumeric } from '@/domain/import/columns/profiles';
import { assignColumn, IMPORT_FIELDS, type ImportField } from '@/domain/import/vocabulary/fields';
import type { ImportAnswers } from '@/types/records/importAnswers';

export type ColumnAnswers = Pick<ImportAnswers, 'columns' | 'addedColumns'>;

/** The column of each mapped field. */
export interface Layout extends Partial<Record<ImportField, ColumnProfile>> {
	/** A column such as `Deposit paid?`, when `paid` is a deposit. */
	depositFlag?: ColumnProfile;
	/** Every column that a field reads: the field's own, followed by those that add to it. */
	usedColumns: { field: ImportField; column: ColumnProfile }[];
	unusedColumns: ColumnProfile[];
}

/** Makes `field` the sum of `column` and `addends`. */
export interface Assignment {
	field: ImportField;
	column: ColumnProfile;
	addends?: ColumnProfile[];
}

export type ColumnRule = (layout: Layout) => Assignment | undefined;

function isDepositFlag(column: ColumnProfile, { paid }: Layout): boolean {
	if (!paid || !hasConcept(paid, 'deposit')) return false;
	return hasConcept(column, 'deposit') && hasConcept(column, 'paid') && !isNumeric(column);
}

export function getLayout(
	profiles: readonly ColumnProfile[],
	{ columns, addedColumns }: ColumnAnswers,
): Layout {
	const layout: Layout = { usedColumns: [], unusedColumns: [] };
	const findField = (index?: number): ImportField | undefined =>
		IMPORT_FIELDS.find((field) => index !== undefined && columns[field] === index);
	for (const field of IMPORT_FIELDS) {
		const column = profiles.find(({ index }) => index === columns[field]);
		if (column) layout.usedColumns.push({ field, column });
		layout[field] = column;
	}
	for (const column of profiles.filter(({ index }) => !findField(index))) {
		const { targetIndex, isPercent } =
			addedColumns.find(({ index }) => index === column.index) ?? {};
		const field = findField(targetIndex);
		if (field) layout.usedColumns.push({ field, column: { ...column, isPercent } });
		else if (isDepositFlag(column, layout)) layout.depositFlag = column;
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
	const newColumns = addends.map(({ index, isPercent }) => ({ index, targetIndex, isPercent }));
	return {
		columns: assignColumn(columns, field, targetIndex),
		addedColumns: uniqBy([...newColumns, ...addedColumns], ({ index }) => index),
	};
}
