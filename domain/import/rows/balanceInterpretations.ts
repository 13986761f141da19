import { union } from 'es-toolkit/array';

import { parseStatusCell } from '@/domain/import/cells/statusCells';
import {
	getCommonTermShare,
	getRatios,
	hasAmounts,
	isSum,
	isSumInSomeRow,
} from '@/domain/import/columns/arithmetic';
import { canNameField, isUnknownHeader } from '@/domain/import/columns/headers';
import { isAgingColumn, isAmountDueColumn } from '@/domain/import/columns/moneyColumns';
import {
	type ColumnProfile,
	getShare,
	hasKind,
	isBinary,
	isFilled,
	isNumeric,
} from '@/domain/import/columns/profiles';
import {
	findCandidates,
	findColumn,
	findUnreadColumns,
	interpretAnyValueAsPaid,
	interpretAsField,
	interpretAsAddition,
	interpretBlankAsZero,
	interpretWordsAsPaid,
	type Interpretation,
	type LayoutContext,
	MAX_GROSS_RATIO,
} from '@/domain/import/rows/interpretations';
import { getAmountField, hasPaymentColumn } from '@/domain/import/vocabulary/fields';

/** Returns true when `column` and a column of known meaning add up to the amount, as tax and net do. */
function isKnownPart(
	column: ColumnProfile,
	amount: ColumnProfile,
	context: LayoutContext,
): boolean {
	const paid = findColumn('paid', context);
	if (paid && (isSum(amount, [column, paid]) || isSum(paid, [column])) && hasAmounts(paid))
		return true;
	return findUnreadColumns(context).some(
		(part) =>
			part !== column &&
			!isUnknownHeader(part.header) &&
			hasAmounts(part) &&
			isSum(amount, [column, part]),
	);
}

/** `Overdue` holds a number of days, unless it is written as money or equals an invoice's amount. */
function isOverdueAmount(column: ColumnProfile, amount: ColumnProfile): boolean {
	return (
		column.header.concepts.includes('period') &&
		!isAgingColumn(column) &&
		(hasKind(column, 'money') || isSumInSomeRow(amount, [column], column))
	);
}

/** Returns the other meanings of mapped columns whose names have two. */
function findNameInterpretations(amount: ColumnProfile, context: LayoutContext): Interpretation[] {
	const { columns } = context.options;
	const interpretations: Interpretation[] = [];
	// Beside a payment, a lone `Amount due` or `Owed` can be what was due before it or after it.
	if (amount.index === columns.balance)
		interpretations.push(interpretAsField('amount', amount, context));
	else if (
		columns.balance === undefined &&
		columns.paid !== undefined &&
		isAmountDueColumn(amount)
	) {
		interpretations.push(interpretAsField('balance', amount, context));
	}

	// A `Payment date` that always follows the issue date by a common term can be the due date.
	const issueDate = findColumn('issueDate', context);
	const paidDate = findColumn('paidDate', context);
	const canBeDueDate =
		issueDate &&
		paidDate &&
		columns.dueDate === undefined &&
		isFilled(paidDate) &&
		getCommonTermShare(issueDate, paidDate) > 0.5;
	if (canBeDueDate) interpretations.push(interpretAsField('dueDate', paidDate, context));
	return interpretations;
}

/** A sheet can show a payment only by its `Payment method` or `Check no`. */
function findDetailInterpretations(context: LayoutContext): Interpretation[] {
	if (hasPaymentColumn(context.options.columns)) return [];
	return findUnreadColumns(context)
		.filter(
			({ header: { concepts }, cells }) =>
				concepts.includes('paid') || (concepts.includes('payment') && cells.includes('')),
		)
		.map((column) => interpretAnyValueAsPaid(column, context));
}

function findFigureInterpretations(
	amount: ColumnProfile,
	context: LayoutContext,
): Interpretation[] {
	const canBePart = (column: ColumnProfile): boolean =>
		isNumeric(column) &&
		getShare(getRatios(column, amount), (ratio) => ratio > MAX_GROSS_RATIO) <= 0.5 &&
		// A column of zeros can be the balance of a file in which everything is paid.
		(hasAmounts(column)
			? !isKnownPart(column, amount, context)
			: !hasPaymentColumn(context.options.columns));

	const paid = findColumn('paid', context);
	const payments = findCandidates('paid', context)
		.filter(canBePart)
		.map((column) =>
			paid ? interpretAsAddition(column, paid, context) : interpretAsField('paid', column, context),
		);
	const balances = findCandidates('balance', context)
		.concat(findUnreadColumns(context).filter((column) => isOverdueAmount(column, amount)))
		.filter(canBePart)
		// An answer about a half-paid invoice does not tell a paid amount from a balance.
		.concat(paid && isUnknownHeader(paid.header) ? paid : [])
		.flatMap((column) => [
			interpretAsField('balance', column, context),
			interpretBlankAsZero(column, context),
		]);
	return [...payments, ...balances];
}

/** Returns true when one of the column's values says paid, whatever its name says. */
function hasPaidWord({ cells, kinds }: ColumnProfile): boolean {
	return cells.some(
		(cell, index) => kinds[index] === 'status' && parseStatusCell(cell)?.status === 'paid',
	);
}

function findMarkerInterpretations(context: LayoutContext): Interpretation[] {
	const paidDates = findCandidates('paidDate', context).filter((column) => hasKind(column, 'date'));
	const issueDate = findColumn('issueDate', context);
	const dueDate = findColumn('dueDate', context);
	if (issueDate && dueDate && getCommonTermShare(issueDate, dueDate) < 1) {
		paidDates.push(
			...[dueDate, issueDate].filter(
				({ header }) => isUnknownHeader(header) && canNameField(header, 'paidDate'),
			),
		);
	}

	const statuses = union(
		findCandidates('status', context),
		findUnreadColumns(context).filter(hasPaidWord),
	).flatMap((column) => {
		if (hasKind(column, 'flag') || isBinary(column)) {
			return [
				interpretAsField('status', column, context),
				interpretAsField('balance', column, context),
			];
		}
		const words = interpretWordsAsPaid(column, context);
		return hasKind(column, 'status')
			? [interpretAsField('status', column, context), ...words]
			: words;
	});
	return [...paidDates.map((column) => interpretAsField('paidDate', column, context)), ...statuses];
}

/**
 * Returns the other ways to read what is still owed. With `hasPaidInvoice`, the file's way of marking
 * an invoice as paid is known, and only figures can add to it.
 */
export function findBalanceInterpretations(
	context: LayoutContext,
	hasPaidInvoice: boolean,
): Interpretation[] {
	const amount = findColumn(getAmountField(context.options.columns), context);
	if (!amount) return [];

	const balance = findColumn('balance', context);
	const mappedInterpretations = findNameInterpretations(amount, context);
	if (balance && !hasPaidInvoice)
		mappedInterpretations.push(interpretBlankAsZero(balance, context));
	// Some tools repeat the amount under `Amount due`, whatever has been paid.
	const isBalanceKnown =
		balance && isNumeric(balance) && !(isAmountDueColumn(balance) && isSum(amount, [balance]));
	if (isBalanceKnown) return mappedInterpretations;

	const status = findColumn('status', context);
	const hasUnknownStatuses = !hasPaidInvoice || context.options.paidKeywords.length > 0;
	return [
		...mappedInterpretations,
		...findFigureInterpretations(amount, context),
		...(status && hasUnknownStatuses ? interpretWordsAsPaid(status, context) : []),
		...(hasPaidInvoice ? [] : findMarkerInterpretations(context)),
		...findDetailInterpretations(context),
	];
}
