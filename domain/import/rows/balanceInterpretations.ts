import { union } from 'es-toolkit/array';

import { parseStatusCell } from '@/domain/import/cells/statusCells';
import {
	getCommonTermShare,
	getRatios,
	hasAmounts,
	isSum,
} from '@/domain/import/columns/arithmetic';
import { canNameField, isUnknownHeader } from '@/domain/import/columns/headers';
import { isAmountDueColumn } from '@/domain/import/columns/moneyColumns';
import {
	type ColumnProfile,
	getShare,
	hasKind,
	isBinary,
	isNumeric,
} from '@/domain/import/columns/profiles';
import {
	findCandidates,
	findColumn,
	findUnreadColumns,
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

function findFigureInterpretations(
	amount: ColumnProfile,
	context: LayoutContext,
): Interpretation[] {
	const canBePart = (column: ColumnProfile): boolean =>
		isNumeric(column) &&
		getShare(getRatios(column, amount), (ratio) => ratio > MAX_GROSS_RATIO) <= 0.5 &&
		(hasAmounts(column) || !hasPaymentColumn(context.options.columns)) &&
		!isKnownPart(column, amount, context);

	const paid = findColumn('paid', context);
	const payments = findCandidates('paid', context)
		.filter(canBePart)
		.map((column) =>
			paid ? interpretAsAddition(column, paid, context) : interpretAsField('paid', column, context),
		);
	const balances = findCandidates('balance', context)
		.filter(canBePart)
		// An answer about a half-paid invoice does not tell a paid amount from a balance.
		.concat(paid && isUnknownHeader(paid.header) ? paid : [])
		.flatMap((column) => [
			interpretAsField('balance', column, context),
			interpretBlankAsZero(column, context),
		]);
	// Beside a paid amount, a lone `Amount due` can be what was due before or after that payment.
	if (paid && hasAmounts(paid) && isAmountDueColumn(amount))
		balances.push(interpretAsField('balance', amount, context));
	return [...payments, ...balances];
}

/** Returns true when the column's name or one of its values says paid, whatever else the name says. */
function hasPaidWord({ header, cells, kinds }: ColumnProfile): boolean {
	if (header.concepts.includes('paid')) return true;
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
	const blanks = balance && !hasPaidInvoice ? [interpretBlankAsZero(balance, context)] : [];
	// Some tools repeat the amount under `Amount due`, whatever has been paid.
	const isBalanceKnown =
		balance && isNumeric(balance) && !(isAmountDueColumn(balance) && isSum(amount, [balance]));
	if (isBalanceKnown) return blanks;

	const status = findColumn('status', context);
	const hasUnknownStatuses = !hasPaidInvoice || context.options.paidKeywords.length > 0;
	return [
		...blanks,
		...findFigureInterpretations(amount, context),
		...(status && hasUnknownStatuses ? interpretWordsAsPaid(status, context) : []),
		...(hasPaidInvoice ? [] : findMarkerInterpretations(context)),
	];
}
