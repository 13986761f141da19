import { compact } from 'es-toolkit/array';

import { getRatios, isSum, isSumInSomeRow } from '@/domain/import/columns/arithmetic';
import { canNameField, hasConcept, isUnknownHeader } from '@/domain/import/columns/headers';
import type { Layout } from '@/domain/import/columns/layout';
import {
	findAddendSets,
	findFigures,
	isAmountDueColumn,
	MAX_GROSS_RATIO,
} from '@/domain/import/columns/moneyColumns';
import { type ColumnProfile, isFilled, isNumeric } from '@/domain/import/columns/profiles';
import type { Interpretation } from '@/domain/import/rows/interpretations';

function canReplaceAmount(column: ColumnProfile, amount: ColumnProfile): boolean {
	if (!canNameField(column, 'amount') || !isFilled(column) || column.cells.includes('0'))
		return false;
	// Whole numbers without a known name can be identifiers.
	if (isUnknownHeader(amount)) return !amount.kinds.includes('money');

	// A figure a little above `amount` can be gross. If one is far below, `amount` can be a running total.
	const ratios = getRatios(column, amount);
	if (isUnknownHeader(column))
		return ratios.every((ratio) => ratio >= 1 && ratio <= MAX_GROSS_RATIO);
	return hasConcept(column, 'amount') && ratios.some((ratio) => ratio < 1 / MAX_GROSS_RATIO);
}

function isGrossColumn(amount: ColumnProfile, layout: Layout): boolean {
	const hasAddends = layout.usedColumns.filter(({ field }) => field === 'amount').length > 1;
	if (hasAddends || hasConcept(amount, 'payable', 'due')) return true;
	if (hasConcept(amount, 'net')) return false;
	return hasConcept(amount, 'total', 'gross', 'grand') || findFigures(layout, 'net').length > 0;
}

/** Returns the other ways to read each invoice's amount. */
export function findAmountInterpretations(layout: Layout): Interpretation[] {
	const { amount, paid, balance, unusedColumns } = layout;
	if (!amount) return [];

	// An amount without a clear name can be a part of a larger figure, even of a mapped one.
	const parts = compact([paid, balance]);
	const figures = unusedColumns.filter(isNumeric);
	const largerColumns = [...parts, ...figures].filter(
		(column) =>
			isUnknownHeader(column) &&
			(isUnknownHeader(amount) || isAmountDueColumn(amount)) &&
			!isSum(amount, [column]) &&
			column.amounts.every((value, index) => value >= (amount.amounts[index] ?? 0)),
	);
	const isConfirmed = parts.some((part) => isSumInSomeRow(amount, [part]));
	if (isConfirmed || largerColumns.length > 0)
		return largerColumns.map((column) => ({ field: 'amount', column }));

	const isPart = (column: ColumnProfile): boolean =>
		isSum(amount, figures) ||
		[...parts, ...figures].some((part) => part !== column && isSum(amount, [column, part]));
	return [
		...figures
			.filter((column) => !isPart(column) && canReplaceAmount(column, amount))
			.map((column): Interpretation => ({ field: 'amount', column })),
		...findAddendSets(layout, amount)
			.filter((addends) => !isGrossColumn(amount, layout) && !addends.some(isPart))
			.map((addends): Interpretation => ({ field: 'amount', column: amount, addends })),
	];
}
