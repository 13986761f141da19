import { ValidationError } from '@/domain/errors';
import {
	isUnreadableCell,
	readAmount,
	type ReadContext,
	readOptionalDate,
} from '@/domain/import/rows/cellReaders';
import type { RowGroup } from '@/domain/import/rows/rowGroups';
import { FIELD_LABELS } from '@/domain/import/vocabulary/fields';
import type { InvoiceFields } from '@/domain/invoices/invoiceValidation';
import { validatePaymentDetails } from '@/domain/payments/payments';
import { assertValid } from '@/domain/validation';
import type { IsoDate } from '@/types/records';

function readPartialAmount(
	group: RowGroup,
	field: 'paid' | 'balance',
	{ amountMinor, currency }: InvoiceFields,
	context: ReadContext,
): number | undefined {
	if (isUnreadableCell(group.values, field, context)) return undefined;

	const partMinor = readAmount(group, field, currency, context);
	if (partMinor === undefined || (partMinor >= 0 && partMinor <= amountMinor)) return partMinor;

	const { formatMoney } = context.formatter;
	const limit =
		partMinor < 0 ? 'less than 0' : `more than the amount of ${formatMoney(amountMinor, currency)}`;
	throw new ValidationError(
		field,
		`${FIELD_LABELS[field]} is ${formatMoney(partMinor, currency)}, ${limit}`,
	);
}

/** Returns true when a paid date or a zero balance may settle the invoice. */
function canInferFullPayment({ status }: RowGroup): boolean {
	return status === undefined || status === 'paid' || status === 'archived';
}

function readStatedPaidMinor(
	group: RowGroup,
	fields: InvoiceFields,
	context: ReadContext,
): number | undefined {
	const paidMinor = readPartialAmount(group, 'paid', fields, context);
	const balanceMinor = readPartialAmount(group, 'balance', fields, context);
	const isPaidInFull = paidMinor === fields.amountMinor;
	// A status such as "Sent" is often not updated when the payment is entered.
	if (isPaidInFull && group.status === 'sent') return paidMinor;
	if ((isPaidInFull || balanceMinor === 0) && !canInferFullPayment(group)) {
		throw new ValidationError('status', "It isn't marked as paid, but nothing is outstanding");
	}
	if (balanceMinor === undefined) return paidMinor;

	// Some tools leave the amount due unchanged after a payment, and a credit lowers only the balance.
	return Math.max(paidMinor ?? 0, fields.amountMinor - balanceMinor);
}

function isSettledByPaidDate(group: RowGroup, context: ReadContext): boolean {
	const { values } = group;
	if (values.paid || values.balance || !canInferFullPayment(group)) return false;
	return readOptionalDate(values, 'paidDate', context) !== undefined;
}

function readPaidMinor(group: RowGroup, fields: InvoiceFields, context: ReadContext): number {
	const { status, rows } = group;
	if (rows.some((row) => row.hasStatusConflict)) {
		throw new ValidationError('status', "Its columns disagree on whether it's paid");
	}

	const { amountMinor, currency } = fields;
	const paidMinor = readStatedPaidMinor(group, fields, context);
	if (status === 'partial' && !paidMinor) {
		throw new ValidationError('paid', "It's marked as partly paid, but not by how much");
	}
	if (paidMinor === undefined) {
		return status === 'paid' || isSettledByPaidDate(group, context) ? amountMinor : 0;
	}
	if (status === 'paid' && paidMinor < amountMinor) {
		const outstanding = context.formatter.formatMoney(amountMinor - paidMinor, currency);
		throw new ValidationError('status', `It's marked as paid, but ${outstanding} is outstanding`);
	}
	return paidMinor;
}

/** Reads what has been paid from the paid amount, the balance, the status or the paid date. */
export function readPayment(
	group: RowGroup,
	fields: InvoiceFields,
	context: ReadContext,
): { paidMinor: number; paidDate?: IsoDate } {
	const paidMinor = readPaidMinor(group, fields, context);
	const paidDate = paidMinor > 0 ? readOptionalDate(group.values, 'paidDate', context) : undefined;
	if (paidDate) assertValid(validatePaymentDetails({ date: paidDate }, context.today));
	return { paidMinor, paidDate };
}
