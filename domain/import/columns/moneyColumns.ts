import { maxBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { getRatios, hasAmounts, isSum, isSumInSomeRow } from '@/domain/import/columns/arithmetic';
import { canNameField, getHeaderRank } from '@/domain/import/columns/headers';
import {
	type ColumnProfile,
	findProfile,
	findUnusedColumns,
	getShare,
	isFilled,
	isNumeric,
} from '@/domain/import/columns/profiles';
import { assignColumn, type ColumnMapping } from '@/domain/import/vocabulary/fields';
import type { Concept } from '@/domain/import/vocabulary/headerWords';
import type { ImportAnswers } from '@/types/records/importAnswers';

export type ColumnLayout = Pick<ImportAnswers, 'columns' | 'addedColumns'>;

/** Returns the part of `layout` that arithmetic across the rows corrects, if any. */
type MoneyRule = (
	profiles: readonly ColumnProfile[],
	layout: ColumnLayout,
) => Partial<ColumnLayout> | undefined;

export const MAX_TAX_PERCENT = 30;

function findUnusedFigures(
	profiles: readonly ColumnProfile[],
	columns: ColumnMapping,
): ColumnProfile[] {
	return findUnusedColumns(profiles, columns).filter(
		(column) => isNumeric(column) && hasAmounts(column) && !isAgingColumn(column),
	);
}

function hasOnlyConcepts({ header }: ColumnProfile, ...concepts: Concept[]): boolean {
	return header.concepts.every((concept) => concepts.includes(concept));
}

/** Finds the unused column of the invoice's tax or net amount. */
export function findFigure(
	profiles: readonly ColumnProfile[],
	columns: ColumnMapping,
	concept: 'tax' | 'net',
): ColumnProfile | undefined {
	return findUnusedFigures(profiles, columns).find(
		(column) =>
			column.header.concepts.includes(concept) &&
			hasOnlyConcepts(column, concept, 'invoice', 'amount', 'total', 'price'),
	);
}

/** Returns true for `Current`, `31 - 60` or `Over 90 days` in an aged debtors report. */
export function isAgingColumn(column: ColumnProfile): boolean {
	const hasRange = /\d/.test(column.name) || column.header.concepts.includes('current');
	return hasRange && hasOnlyConcepts(column, 'current', 'period', 'due', 'to', 'amount');
}

/** Returns true for a name such as `Amount due`, which means the amount or the balance. */
export function isAmountDueColumn({ header }: ColumnProfile): boolean {
	return getHeaderRank(header, 'balance') !== undefined && !header.concepts.includes('balance');
}

/** A `VAT` column that holds 20 for different amounts is a percentage. */
function canBeRate(tax: ColumnProfile, amount: ColumnProfile): boolean {
	return (
		new Set(tax.amounts).size < new Set(amount.amounts).size &&
		tax.amounts.every((value) => value <= MAX_TAX_PERCENT)
	);
}

/** The aging columns add up to the balance, whatever the name of their total. */
const applyAgingColumns: MoneyRule = (profiles, { columns }) => {
	const agingColumns = findUnusedColumns(profiles, columns).filter(isAgingColumn);
	const [firstColumn, ...otherColumns] = agingColumns;
	if (!firstColumn || otherColumns.length < 2 || columns.balance !== undefined) return undefined;

	const total = findProfile(profiles, columns.amount);
	if (total && isSum(total, agingColumns))
		return { columns: assignColumn(columns, 'balance', total.index) };
	return {
		columns: { ...columns, balance: firstColumn.index },
		addedColumns: otherColumns.map(({ index }) => ({ index, targetIndex: firstColumn.index })),
	};
};

/** Without a named amount, it is the largest figure, provided that it covers the paid amount and the balance. */
const inferAmount: MoneyRule = (profiles, { columns }) => {
	if ((columns.amount ?? columns.lineAmount) !== undefined) return undefined;

	const parts = [columns.paid, columns.balance].flatMap(
		(index) => findProfile(profiles, index) ?? [],
	);
	const net = findFigure(profiles, columns, 'net');
	if (net) parts.push(net);
	const candidates = findUnusedFigures(profiles, columns)
		.filter((column) => isFilled(column) && canNameField(column.header, 'amount'))
		.filter((column) =>
			parts.every((part) => getShare(getRatios(part, column), (ratio) => ratio > 1) < 0.2),
		);
	const amount = maxBy(candidates, ({ amounts }) => sumBy(amounts, (value) => Math.abs(value)));
	return amount && { columns: { ...columns, amount: amount.index } };
};

/** `Amount due` is the amount if it never reaches 0 and another column says what has been paid. */
const applyAmountDue: MoneyRule = (profiles, { columns }) => {
	const balance = findProfile(profiles, columns.balance);
	if (!balance || (columns.amount ?? columns.lineAmount) !== undefined) return undefined;

	const hasPaymentColumn = (columns.paid ?? columns.paidDate) !== undefined;
	const paid = findProfile(profiles, columns.paid);
	const amountDue = [
		...findUnusedFigures(profiles, columns),
		...(hasPaymentColumn ? [balance] : []),
	]
		.filter((column) => isAmountDueColumn(column) && !column.amounts.includes(0))
		.find((column) => !paid || getRatios(paid, column).every((ratio) => ratio <= 1));
	return amountDue && { columns: assignColumn(columns, 'amount', amountDue.index) };
};

/** total − withholding = `Net payable`: the difference is not a payment, so the smaller figure is the amount. */
const applyDeduction: MoneyRule = (profiles, { columns }) => {
	const amount = findProfile(profiles, columns.amount);
	const balance = findProfile(profiles, columns.balance);
	if (!amount || !balance) return undefined;

	const hasDeduction = findUnusedFigures(profiles, columns).some(
		(column) => column.header.concepts.includes('other') && isSum(amount, [balance, column]),
	);
	return hasDeduction && !balance.amounts.includes(0)
		? { columns: assignColumn(columns, 'amount', balance.index) }
		: undefined;
};

/** net + tax = gross, and balance + paid = amount: a column that holds such a sum is the amount. */
const applyLargerAmount: MoneyRule = (profiles, { columns }) => {
	const amount = findProfile(profiles, columns.amount);
	if (!amount) return undefined;

	const parts = [findFigure(profiles, columns, 'tax'), findProfile(profiles, columns.paid)];
	const total = findUnusedFigures(profiles, columns)
		.filter(({ header }) => canNameField(header, 'amount'))
		.find((column) =>
			parts.some((part) => part && hasAmounts(part) && isSum(column, [amount, part])),
		);
	return total && { columns: { ...columns, amount: total.index } };
};

/** Tax adds to an amount that is named as net, or that a payment or balance shows to be net. */
const applyTax: MoneyRule = (profiles, { columns, addedColumns }) => {
	const tax = findFigure(profiles, columns, 'tax');
	const amount = findProfile(profiles, columns.amount) ?? findFigure(profiles, columns, 'net');
	if (!tax || !amount || columns.lineAmount !== undefined) return undefined;

	const isNet =
		columns.amount === undefined ||
		[columns.paid, columns.balance]
			.flatMap((index) => findProfile(profiles, index) ?? [])
			.some((column) => isSumInSomeRow(column, [amount, tax], tax));
	if (!isNet || canBeRate(tax, amount)) return undefined;
	return {
		columns: { ...columns, amount: amount.index },
		addedColumns: [...addedColumns, { index: tax.index, targetIndex: amount.index }],
	};
};

/** amount − paid = balance: either of the two identifies the other. */
const inferComplement: MoneyRule = (profiles, { columns }) => {
	const amount = findProfile(profiles, columns.amount);
	const missingField = columns.paid === undefined ? 'paid' : 'balance';
	const knownPart = findProfile(profiles, columns.paid ?? columns.balance);
	if (!amount || !knownPart || !hasAmounts(knownPart) || columns[missingField] !== undefined)
		return undefined;

	const complement = findUnusedFigures(profiles, columns).find(
		(column) => canNameField(column.header, missingField) && isSum(amount, [knownPart, column]),
	);
	return complement && { columns: { ...columns, [missingField]: complement.index } };
};

/** Numbers under `Due` can pass for serial dates, unless they equal the amount less the paid amount. */
const applyNumericDue: MoneyRule = (profiles, { columns }) => {
	const amount = findProfile(profiles, columns.amount);
	const due = findProfile(profiles, columns.dueDate);
	const paid = findProfile(profiles, columns.paid);
	if (!amount || !due || !isSumInSomeRow(amount, paid ? [due, paid] : [due], due)) return undefined;
	return { columns: assignColumn(columns, 'balance', columns.balance ?? due.index) };
};

const MONEY_RULES = [
	applyAgingColumns,
	applyAmountDue,
	inferAmount,
	applyLargerAmount,
	applyTax,
	applyDeduction,
	applyNumericDue,
	inferComplement,
];

/** Completes and corrects the money fields of `columns` by arithmetic across the sample rows. */
export function resolveMoneyColumns(
	profiles: readonly ColumnProfile[],
	columns: ColumnMapping,
): ColumnLayout {
	let layout: ColumnLayout = { columns, addedColumns: [] };
	for (const applyRule of MONEY_RULES) layout = { ...layout, ...applyRule(profiles, layout) };
	return layout;
}
