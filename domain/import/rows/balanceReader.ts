import { ValidationError } from '@/domain/errors';
import { readAmount } from '@/domain/import/rows/amountReader';
import { readOptionalDate } from '@/domain/import/rows/dateReader';
import type { ReadContext } from '@/domain/import/rows/readContext';
import type { RowGroup } from '@/domain/import/rows/rowGroups';
import { getAmountField } from '@/domain/import/vocabulary/fields';
import type { IsoDate } from '@/types/records';

/** The money in a row, in minor units. A figure that the row lacks is undefined. */
interface Figures {
	currency: string;
	amountMinor: number;
	paidMinor?: number;
	creditedMinor?: number;
	balanceMinor?: number;
}

/** The invoice's amount is `paidMinor` + `creditedMinor` + `outstandingMinor`. */
export interface FileBalance {
	/** Money received. */
	paidMinor: number;
	/** Credited or written off. */
	creditedMinor: number;
	outstandingMinor: number;
	paidDate?: IsoDate;
	/** True when the file shows more received than the amount, to which `paidMinor` is limited. */
	isOverpaid?: boolean;
}

/** Statements write what lowers the balance as a negative number. */
function toUnsigned(amountMinor: number | undefined): number | undefined {
	return amountMinor && Math.abs(amountMinor);
}

/** Returns undefined for a row without an amount. Without an amount column, the other figures add up to it. */
export function readFigures(
	{ rows }: RowGroup,
	currency: string,
	context: ReadContext,
): Figures | undefined {
	const amountField = getAmountField(context.options.columns);
	const baseMinor = readAmount(rows, amountField, currency, context);
	const paidMinor = toUnsigned(readAmount(rows, 'paid', currency, context, baseMinor));
	const creditedMinor = toUnsigned(readAmount(rows, 'credited', currency, context, baseMinor));
	if (amountField === 'balance' && (baseMinor ?? paidMinor) !== undefined) {
		const amountMinor = (baseMinor ?? 0) + (paidMinor ?? 0) + (creditedMinor ?? 0);
		return { currency, amountMinor, paidMinor, creditedMinor };
	}
	if (baseMinor === undefined) return undefined;

	// A negative balance is an overpayment or a debt with its sign reversed. The paid amount tells which.
	const statedMinor = readAmount(rows, 'balance', currency, context, baseMinor);
	const balanceMinor = (statedMinor ?? 0) < 0 && context.layout.paid ? undefined : statedMinor;
	return { currency, amountMinor: baseMinor, paidMinor, creditedMinor, balanceMinor };
}

/** Returns true when the row states that it is paid, and has no figure that could say otherwise. */
function isPaidWithoutFigures(
	{ values, status }: RowGroup,
	figures: Figures,
	paidDate: IsoDate | undefined,
): boolean {
	if ((figures.paidMinor ?? figures.balanceMinor) !== undefined) return false;
	if (status === 'paid') return true;

	const isStatusNeutral = status === undefined || status === 'sent' || status === 'archived';
	return paidDate !== undefined && isStatusNeutral && !values.paid && !values.balance;
}

function assertConsistentBalance(
	{ status, rows }: RowGroup,
	{ amountMinor, balanceMinor = 0, currency }: Figures,
	outstandingMinor: number,
	{ formatter }: ReadContext,
): void {
	if (rows.some((row) => row.hasStatusConflict)) {
		throw new ValidationError('status', "Its columns disagree on whether it's paid");
	}
	if (outstandingMinor === 0 && (status === 'unpaid' || status === 'partial')) {
		throw new ValidationError('status', "It isn't marked as paid, but nothing is outstanding");
	}
	if (balanceMinor >= 0 && balanceMinor <= amountMinor) return;

	const limit =
		balanceMinor < 0
			? 'less than 0'
			: `more than the amount of ${formatter.formatMoney(amountMinor, currency)}`;
	throw new ValidationError(
		'balance',
		`Balance is ${formatter.formatMoney(balanceMinor, currency)}, ${limit}`,
	);
}

/** Splits the amount by the row's figures or, where it has none, by its status or paid date. */
export function readBalance(group: RowGroup, figures: Figures, context: ReadContext): FileBalance {
	const { amountMinor } = figures;
	const paidDate = readOptionalDate(group.values, 'paidDate', context);
	const payableMinor = Math.max(amountMinor - (figures.creditedMinor ?? 0), 0);
	const unpaidMinor = isPaidWithoutFigures(group, figures, paidDate)
		? 0
		: payableMinor - (figures.paidMinor ?? 0);
	// Some tools leave the amount due unchanged after a payment, and a credit lowers only the balance.
	const outstandingMinor = Math.max(Math.min(unpaidMinor, figures.balanceMinor ?? unpaidMinor), 0);
	assertConsistentBalance(group, figures, outstandingMinor, context);

	// The balance of a void invoice is 0 without any payment.
	const impliedPaidMinor = group.status === 'void' ? 0 : payableMinor - outstandingMinor;
	const paidMinor = Math.min(figures.paidMinor ?? impliedPaidMinor, amountMinor);
	const hasPayment = paidMinor > 0 || group.status === 'paid';
	if (paidDate && hasPayment && paidDate > context.today) {
		throw new ValidationError('paidDate', "Payment date can't be in the future");
	}
	return {
		paidMinor,
		creditedMinor: amountMinor - paidMinor - outstandingMinor,
		outstandingMinor,
		paidDate: hasPayment ? paidDate : undefined,
		isOverpaid: (figures.paidMinor ?? 0) > amountMinor,
	};
}
