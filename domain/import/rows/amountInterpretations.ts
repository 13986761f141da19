import { getRatios, isSum, isSumInSomeRow } from '@/domain/import/columns/arithmetic';
import { isUnknownHeader } from '@/domain/import/columns/headers';
import { findFigure } from '@/domain/import/columns/moneyColumns';
import { type ColumnProfile, isFilled, isNumeric } from '@/domain/import/columns/profiles';
import {
	findCandidates,
	findColumn,
	findUnreadColumns,
	interpretAsField,
	interpretAsAddition,
	type Interpretation,
	type LayoutContext,
	MAX_GROSS_RATIO,
} from '@/domain/import/rows/interpretations';
import { IMPORT_FIELDS } from '@/domain/import/vocabulary/fields';
import type { Concept } from '@/domain/import/vocabulary/headerWords';

/** These say that an amount includes its tax. */
const TOTAL_CONCEPTS: Concept[] = ['total', 'gross', 'grand', 'payable', 'due'];

/** Two unnamed columns that were equal in an earlier file can have been remembered the wrong way round. */
function findSwapInterpretations(amount: ColumnProfile, context: LayoutContext): Interpretation[] {
	const { table, options } = context;
	return table.profiles
		.filter(
			(column) =>
				isUnknownHeader(column.header) &&
				isNumeric(column) &&
				column.index !== options.columns.number,
		)
		.filter((column) =>
			column.amounts.every((value, index) => value >= (amount.amounts[index] ?? 0)),
		)
		.map((column) => {
			const field = IMPORT_FIELDS.find((candidate) => options.columns[candidate] === column.index);
			const columns = {
				...options.columns,
				...(field && { [field]: amount.index }),
				amount: column.index,
			};
			return { ...interpretAsField('amount', column, context), answers: { columns } };
		});
}

/** Returns the unread figures that could be the amount, and that arithmetic does not explain as its parts. */
function findOtherAmounts(amount: ColumnProfile, context: LayoutContext): ColumnProfile[] {
	const figures = findCandidates('amount', context).filter(isNumeric);
	if (isSum(amount, figures)) return [];

	return figures.filter((column) => {
		const isPart = context.table.profiles.some(
			(part) => part !== column && isSum(amount, [column, part]),
		);
		if (isPart || !isFilled(column) || column.cells.includes('0')) return false;
		if (isUnknownHeader(amount.header)) return true;

		// A figure a little above `amount` can be gross. If one is far below, `amount` can be a running total.
		const ratios = getRatios(column, amount);
		if (isUnknownHeader(column.header))
			return ratios.every((ratio) => ratio >= 1 && ratio <= MAX_GROSS_RATIO);
		return (
			column.header.concepts.includes('amount') &&
			ratios.some((ratio) => ratio < 1 / MAX_GROSS_RATIO)
		);
	});
}

/** A plain `Amount` beside `VAT` can be net or gross. */
function findTaxInterpretations(amount: ColumnProfile, context: LayoutContext): Interpretation[] {
	const { table, options } = context;
	const tax = findFigure(table.profiles, options.columns, 'tax');
	if (!tax || !findUnreadColumns(context).includes(tax)) return [];

	const isGross =
		amount.header.concepts.some((concept) => TOTAL_CONCEPTS.includes(concept)) ||
		table.profiles.some((net) => isSum(amount, [net, tax]));
	return isGross ? [] : [interpretAsAddition(tax, amount, context)];
}

/** Returns the other ways to read each invoice's amount. */
export function findAmountInterpretations(context: LayoutContext): Interpretation[] {
	const amount = findColumn('amount', context);
	if (!amount) return [];

	const swaps = isUnknownHeader(amount.header) ? findSwapInterpretations(amount, context) : [];
	const isConfirmed = [findColumn('paid', context), findColumn('balance', context)].some(
		(part) => part && isSumInSomeRow(amount, [part], part),
	);
	if (isConfirmed) return swaps;
	return [
		...findOtherAmounts(amount, context).map((column) =>
			interpretAsField('amount', column, context),
		),
		...findTaxInterpretations(amount, context),
		...swaps,
	];
}
