import { compact, uniq } from 'es-toolkit/array';

import { parseStatusCell } from '@/domain/import/cells/statusCells';
import {
	getCommonTermShare,
	getRatios,
	hasAmounts,
	isSum,
} from '@/domain/import/columns/arithmetic';
import {
	canNameField,
	hasConcept,
	hasFieldPattern,
	isUnknownHeader,
} from '@/domain/import/columns/headers';
import { hasPaymentColumn, type Layout } from '@/domain/import/columns/layout';
import {
	findFigures,
	isAmountDueColumn,
	MAX_GROSS_RATIO,
} from '@/domain/import/columns/moneyColumns';
import {
	type ColumnProfile,
	getShare,
	hasKind,
	isBinary,
	isFilled,
	isNumeric,
} from '@/domain/import/columns/profiles';
import type { Interpretation } from '@/domain/import/rows/interpretations';
import type { TableContext } from '@/domain/import/rows/readContext';
import { ANY_KEYWORD } from '@/domain/import/rows/rowMapping';
import type { Concept } from '@/domain/import/vocabulary/headerWords';

type PaymentField = 'paid' | 'balance' | 'paidDate' | 'status';

/** A name with one of these can mean the field although it matches no pattern: `Client paid`. */
const KEY_CONCEPTS: Record<PaymentField, Concept[]> = {
	paid: ['paid', 'payment', 'deposit'],
	balance: ['balance', 'overdue'],
	paidDate: ['paid'],
	status: [],
};
/** Beside a key concept, these name one of its attributes: `Payment terms`, `Days overdue`. */
const ATTRIBUTE_CONCEPTS: Concept[] = [
	'other',
	'tax',
	'surcharge',
	'terms',
	'period',
	'number',
	'id',
	'reference',
];
/** A column with more distinct values, or with longer ones, holds descriptions rather than statuses. */
const MAX_STATUS_COUNT = 4;
const STATUS_PHRASE = /^\S{1,17}( \S{1,17})?$/;

function canMeanField(column: ColumnProfile, field: PaymentField): boolean {
	return (
		hasFieldPattern(column, field) ||
		(hasConcept(column, ...KEY_CONCEPTS[field]) && !hasConcept(column, ...ATTRIBUTE_CONCEPTS)) ||
		(isUnknownHeader(column) && canNameField(column, field))
	);
}

/** Returns true when `column` repeats the paid amount, or adds up to `amount` with a known column. */
function isExplained(
	column: ColumnProfile,
	amount: ColumnProfile,
	{ paid, unusedColumns }: Layout,
): boolean {
	const knownParts = unusedColumns.filter((part) => part !== column && !isUnknownHeader(part));
	if (paid && isSum(paid, [column])) return true;
	return knownParts.some((part) => hasAmounts(part) && isSum(amount, [column, part]));
}

function interpretFigures(
	column: ColumnProfile,
	amount: ColumnProfile,
	layout: Layout,
): Interpretation[] {
	const isTooLarge = getShare(getRatios(column, amount), (ratio) => ratio > MAX_GROSS_RATIO) > 0.5;
	// A column of zeros can be the balance of a file in which everything is paid.
	const isRedundant = hasAmounts(column)
		? isExplained(column, amount, layout)
		: hasPaymentColumn(layout);
	if (isTooLarge || isRedundant) return [];

	const payment = layout.paid ? { column: layout.paid, addends: [column] } : { column };
	return compact([
		canMeanField(column, 'paid') && { field: 'paid', ...payment },
		canMeanField(column, 'balance') && interpretAsBalance(column),
	]);
}

function interpretAsBalance(column: ColumnProfile): Interpretation {
	return { field: 'balance', column, isBlankZero: column.cells.includes('') };
}

/** Returns one interpretation for each word that the vocabulary lacks. */
function interpretWords(column: ColumnProfile): Interpretation[] {
	const words = uniq(column.cells.filter((_cell, index) => column.kinds[index] === 'text'));
	const hasRepeats = words.length < column.cells.length;
	if (words.length > (hasRepeats ? MAX_STATUS_COUNT : MAX_STATUS_COUNT - 1)) return [];
	if (!words.every((word) => STATUS_PHRASE.test(word))) return [];
	return words.map((paidWord) => ({ field: 'status', column, paidWord }));
}

/** Returns the ways in which a column of dates, flags or words can mark an invoice as paid. */
function interpretMarkers(column: ColumnProfile): Interpretation[] {
	if (hasKind(column, 'date'))
		return canMeanField(column, 'paidDate') ? [{ field: 'paidDate', column }] : [];

	const hasPaidWord = column.cells.some(
		(cell, index) => column.kinds[index] === 'status' && parseStatusCell(cell)?.status === 'paid',
	);
	if (!hasPaidWord && !canMeanField(column, 'status')) return [];

	const hasFlags = hasKind(column, 'flag') || isBinary(column);
	return compact([
		(hasFlags || hasPaidWord) && { field: 'status', column },
		hasFlags && { field: 'balance', column },
		...interpretWords(column),
	]);
}

/** Returns the second meanings of mapped columns. */
function interpretMappedColumns(layout: Layout, hasPaidInvoice: boolean): Interpretation[] {
	const { amount, lineAmount, paid, balance, dueDate, paidDate } = layout;
	return compact([
		// Beside a payment, a lone `Amount due` or `Owed` can be what was due before it or after it.
		balance && !amount && !lineAmount && { field: 'amount', column: balance },
		amount && paid && !balance && isAmountDueColumn(amount) && { field: 'balance', column: amount },
		// A `Payment date` in every row can be the due date.
		paidDate &&
			!dueDate &&
			isFilled(paidDate) &&
			!hasConcept(paidDate, 'paid') && { field: 'dueDate', column: paidDate },
		balance && !hasPaidInvoice && interpretAsBalance(balance),
	]);
}

function interpretFigureColumns(amount: ColumnProfile, layout: Layout): Interpretation[] {
	const { paid, credited, unusedColumns } = layout;
	// A discount or withholding in a column before the amount is already part of it.
	const deductions = findFigures(layout, 'deduction').filter(({ index }) => index > amount.index);
	const [column, ...addends] = compact([credited, ...deductions]);
	return compact([
		...unusedColumns
			.filter((figure) => hasKind(figure, 'money', 'integer', 'percent'))
			.flatMap((figure) => interpretFigures(figure, amount, layout)),
		// An answer about a half-paid invoice does not tell a paid amount from a balance.
		paid && isUnknownHeader(paid) && interpretAsBalance(paid),
		column && { field: 'credited', column, addends },
	]);
}

/** Returns every way in which a file that shows no paid invoice so far can mark one. */
function interpretMarkerColumns(layout: Layout): Interpretation[] {
	const { status, issueDate, dueDate, unusedColumns } = layout;
	// An unnamed date that is not always a common term away from the other can be the paid date.
	const hasIrregularTerms = issueDate && dueDate && getCommonTermShare(issueDate, dueDate) < 1;
	const unnamedDates = hasIrregularTerms ? [dueDate, issueDate].filter(isUnknownHeader) : [];
	// A sheet can show a payment only by its `Payment method` or `Check no`.
	const details = (hasPaymentColumn(layout) ? [] : unusedColumns).filter(
		(column) =>
			hasConcept(column, 'paid') || (hasConcept(column, 'payment') && column.cells.includes('')),
	);
	return [
		...(status ? interpretWords(status) : []),
		...[...unusedColumns, ...unnamedDates].flatMap(interpretMarkers),
		...details.map((column): Interpretation => ({
			field: 'status',
			column,
			paidWord: ANY_KEYWORD,
		})),
	];
}

/** Returns the other ways to read what is still owed. */
export function findBalanceInterpretations(
	{ layout, options }: TableContext,
	hasPaidInvoice: boolean,
): Interpretation[] {
	const { balance, status, unusedColumns } = layout;
	const amount = layout.amount ?? layout.lineAmount ?? balance;
	if (!amount) return [];

	const interpretations = interpretMappedColumns(layout, hasPaidInvoice);
	// Some tools repeat the amount under `Amount due`, whatever has been paid.
	const isBalanceKnown =
		balance && isNumeric(balance) && !(isAmountDueColumn(balance) && isSum(amount, [balance]));
	if (isBalanceKnown) return interpretations;

	interpretations.push(...interpretFigureColumns(amount, layout));
	if (!hasPaidInvoice) return [...interpretations, ...interpretMarkerColumns(layout)];

	// The file's way of marking a payment is known, so only a plain mark or a second word can add to it.
	const markers = unusedColumns.filter((column) => hasKind(column, 'flag', 'status'));
	const otherWords = status && options.paidKeywords.length > 0 ? interpretWords(status) : [];
	return [...interpretations, ...markers.flatMap(interpretMarkers), ...otherWords];
}
