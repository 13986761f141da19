import { compact, maxBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { parseRateCell } from '@/domain/import/cells/amountCells';
import { isDateCell } from '@/domain/import/cells/dateCells';
import { getRatios, hasAmounts, isSum, isSumInSomeRow } from '@/domain/import/columns/arithmetic';
import {
	canNameField,
	hasConcept,
	hasFieldPattern,
	hasOnlyConcepts,
} from '@/domain/import/columns/headers';
import type { Assignment, ColumnRule, Layout } from '@/domain/import/columns/layout';
import {
	type ColumnProfile,
	getShare,
	hasKind,
	isEmpty,
	isFilled,
	isNumeric,
} from '@/domain/import/columns/profiles';
import type { Concept } from '@/domain/import/vocabulary/headerWords';

const MAX_TAX_PERCENT = 30;
export const MAX_GROSS_RATIO = 1 + MAX_TAX_PERCENT / 100;

/** Returns true for `Current`, `Overdue`, `31 - 60` or `Jan` in an aged debtors report. */
function hasAgingName(column: ColumnProfile): boolean {
	if (isDateCell(`1 ${column.name}`)) return true;
	if (!hasOnlyConcepts(column, 'current', 'overdue', 'period', 'due', 'to', 'amount')) return false;
	if (/\d/.test(column.name) || hasConcept(column, 'current')) return true;
	return hasConcept(column, 'overdue') && !hasConcept(column, 'period');
}

/** Returns true for a name such as `Amount due`, which means the amount or the balance. */
export function isAmountDueColumn(column: ColumnProfile): boolean {
	return hasFieldPattern(column, 'balance') && !hasConcept(column, 'balance');
}

function canHoldFigures(column: ColumnProfile): boolean {
	return isNumeric(column) || isEmpty(column);
}

function findUnusedFigures({ unusedColumns }: Layout): ColumnProfile[] {
	return unusedColumns.filter((column) => isNumeric(column) && hasAmounts(column));
}

/** Returns the unused columns that hold the invoice's tax, net amount or the like. */
export function findFigures({ unusedColumns }: Layout, concept: Concept): ColumnProfile[] {
	return unusedColumns.filter(
		(column) =>
			hasAmounts(column) &&
			hasConcept(column, concept) &&
			hasOnlyConcepts(
				column,
				concept,
				'tax',
				'rate',
				'type',
				'invoice',
				'amount',
				'total',
				'price',
			),
	);
}

function toPercentColumn(column: ColumnProfile, net: ColumnProfile): ColumnProfile {
	const amounts = column.cells.map(
		(cell, index) => parseRateCell(cell) * (net.amounts[index] ?? 0),
	);
	return { ...column, amounts, isPercent: true };
}

/** Returns each set of taxes and surcharges that can add to `net`. A `VAT` of 20 gives two. */
export function findAddendSets(layout: Layout, net: ColumnProfile): ColumnProfile[][] {
	const taxes = findFigures(layout, 'tax');
	const canBeRates = taxes.every(({ amounts }) => Math.max(...amounts) <= MAX_TAX_PERCENT);
	const taxSets = [
		taxes.filter((tax) => !hasConcept(tax, 'rate', 'type') && !hasKind(tax, 'percent')),
		canBeRates ? taxes.map((tax) => toPercentColumn(tax, net)) : [],
	].filter(({ length }) => length > 0);
	const surcharges = findFigures(layout, 'surcharge').filter(isNumeric);
	if (taxSets.length === 0) return surcharges.length > 0 ? [surcharges] : [];
	return taxSets.map((taxSet) => [...taxSet, ...surcharges]);
}

/** Each debt is in one of the aging columns, so they add up to the balance, whatever their total's name. */
function inferAgedBalance({ amount, balance, unusedColumns }: Layout): Assignment | undefined {
	const agingColumns = unusedColumns.filter(canHoldFigures).filter(hasAgingName);
	const [column, ...addends] = agingColumns;
	const isAgedReport = agingColumns.some(
		(aging) => hasConcept(aging, 'current') || aging.name.includes('60'),
	);
	if (balance || !isAgedReport || !column || addends.length === 0) return undefined;

	const hasSplitRow = column.amounts.some(
		(_amount, rowIndex) => agingColumns.filter(({ amounts }) => amounts[rowIndex]).length > 1,
	);
	if (hasSplitRow || !agingColumns.some(hasAmounts)) return undefined;
	if (amount && isSum(amount, agingColumns)) return { field: 'balance', column: amount };
	return { field: 'balance', column, addends };
}

/** `Payment 1`, `Payment 2` and so on add up to the paid amount. */
function inferInstalments({ paid, unusedColumns }: Layout): Assignment | undefined {
	const isInstalment = (column: ColumnProfile): boolean =>
		/\d/.test(column.name) && hasFieldPattern(column, 'paid') && canHoldFigures(column);
	if (!paid || !isInstalment(paid)) return undefined;
	return { field: 'paid', column: paid, addends: unusedColumns.filter(isInstalment) };
}

/** `Amount due` is the amount if it never reaches 0 and another column says what has been paid. */
function inferAmountDue(layout: Layout): Assignment | undefined {
	const { amount, lineAmount, paid, paidDate, balance } = layout;
	if (amount || lineAmount || !balance) return undefined;

	const column = [...findUnusedFigures(layout), ...(paid || paidDate ? [balance] : [])]
		.filter((figure) => isAmountDueColumn(figure) && !figure.amounts.includes(0))
		.find((figure) => !paid || getRatios(paid, figure).every((ratio) => ratio <= 1));
	return column && { field: 'amount', column };
}

/** Without a named amount, it is the largest figure, provided that it covers its known parts. */
function inferLargestAmount(layout: Layout): Assignment | undefined {
	if (layout.amount || layout.lineAmount) return undefined;

	const [net] = findFigures(layout, 'net');
	const parts = compact([layout.paid, layout.balance, net]);
	const candidates = findUnusedFigures(layout)
		.filter((figure) => isFilled(figure) && canNameField(figure, 'amount'))
		.filter((figure) =>
			parts.every((part) => getShare(getRatios(part, figure), (ratio) => ratio > 1) < 0.2),
		);
	const taxedNet = findFigures(layout, 'tax').length > 0 ? net : undefined;
	const column = maxBy(candidates, ({ amounts }) => sumBy(amounts, Math.abs)) ?? taxedNet;
	return column && { field: 'amount', column };
}

/** net + tax = gross, and balance + paid = amount: a column that holds such a sum is the amount. */
function inferTotal(layout: Layout): Assignment | undefined {
	const { amount, paid } = layout;
	if (!amount) return undefined;

	const addendSets = [
		...findAddendSets(layout, amount),
		...(paid && hasAmounts(paid) ? [[paid]] : []),
	];
	const column = findUnusedFigures(layout)
		.filter((figure) => canNameField(figure, 'amount'))
		.find((figure) => addendSets.some((addends) => isSum(figure, [amount, ...addends])));
	return column && { field: 'amount', column };
}

/** Tax adds to an amount that a payment or balance shows to be net, or that is named as net. */
function inferAddends(layout: Layout): Assignment | undefined {
	const { amount, paid, balance } = layout;
	if (!amount) return undefined;

	const addendSets = findAddendSets(layout, amount);
	const isNamedNet = hasConcept(amount, 'net') && addendSets.length === 1;
	const addends = addendSets.find(
		(columns) =>
			isNamedNet ||
			compact([paid, balance]).some((gross) => isSumInSomeRow(gross, columns, amount)),
	);
	return addends && { field: 'amount', column: amount, addends };
}

/** total − withholding = `Net payable`: the difference is no payment, so the smaller figure is the amount. */
function inferPayableAmount(layout: Layout): Assignment | undefined {
	const { amount, balance } = layout;
	if (!amount || !balance || balance.amounts.includes(0)) return undefined;

	const isDeducted = findFigures(layout, 'deduction').some((part) =>
		isSum(amount, [balance, part]),
	);
	return isDeducted ? { field: 'amount', column: balance } : undefined;
}

/** Numbers under `Due` can pass for serial dates, unless they equal the amount less the paid amount. */
function inferNumericDue({ amount, dueDate, paid, balance }: Layout): Assignment | undefined {
	const isBalance = amount && dueDate && !balance && isSumInSomeRow(amount, [dueDate], paid);
	return isBalance ? { field: 'balance', column: dueDate } : undefined;
}

/** amount − paid = balance: either of the two identifies the other. */
function inferComplement(layout: Layout): Assignment | undefined {
	const { amount, paid, balance } = layout;
	const knownPart = paid ?? balance;
	if (!amount || !knownPart || !hasAmounts(knownPart) || (paid && balance)) return undefined;

	const field = paid ? 'balance' : 'paid';
	const column = findUnusedFigures(layout).find(
		(figure) => canNameField(figure, field) && isSum(amount, [knownPart, figure]),
	);
	return column && { field, column };
}

/** Rules that complete and correct the money fields by arithmetic across the sample rows. */
export const MONEY_RULES: ColumnRule[] = [
	inferAgedBalance,
	inferInstalments,
	inferAmountDue,
	inferLargestAmount,
	inferTotal,
	inferAddends,
	inferPayableAmount,
	inferNumericDue,
	inferComplement,
];
