import * as z from 'zod';

import type { QueryContext } from '@/domain/context';
import { addFieldErrors, type FormSchema, parseAmountField } from '@/domain/forms/formSchema';
import { getCurrencyTotal, type InvoiceBalance, sumOutstanding } from '@/domain/invoices/balance';
import { validatePaymentDetails } from '@/domain/payments/payments';
import {
	allocatePayment,
	type PayableInvoices,
	type PaymentShare,
	type SplitPaymentInput,
} from '@/domain/payments/splitPayments';
import { validateAmountWithinBalance } from '@/domain/validation';
import { sumAmounts, toDecimalText } from '@/utils/money';

const valuesSchema = z.object({
	amount: z.string(),
	/** One per balance, in the same order. An empty share pays nothing. */
	shares: z.array(z.string()),
	date: z.string(),
	note: z.string(),
});

export type SplitPaymentValues = z.infer<typeof valuesSchema>;

/** Returns the share fields for a typed total. */
export function getShareTexts(
	amountText: string,
	{ currency, balances }: PayableInvoices,
	context: QueryContext,
): string[] {
	const totalMinor = parseAmountField(amountText, currency, context).amountMinor;
	return allocatePayment(balances, totalMinor).map(({ amountMinor }) =>
		amountMinor > 0 ? toDecimalText(amountMinor, currency, context.locale.decimalSeparator) : '',
	);
}

export function getFullPaymentValues(
	payable: PayableInvoices,
	context: QueryContext,
): Pick<SplitPaymentValues, 'amount' | 'shares'> {
	const totalMinor = sumOutstanding(payable.balances);
	const amount = toDecimalText(totalMinor, payable.currency, context.locale.decimalSeparator);
	return { amount, shares: getShareTexts(amount, payable, context) };
}

function parseShare(
	text: string,
	{ invoice, outstandingMinor }: InvoiceBalance,
	context: QueryContext,
): PaymentShare & { error?: string } {
	const { id: invoiceId, currency } = invoice;
	const { amountMinor, error } = parseAmountField(text.trim() || '0', currency, context);
	if (amountMinor === 0) return { invoiceId, amountMinor, error };

	const balance = { outstandingMinor, currency };
	const balanceError = validateAmountWithinBalance(amountMinor, balance, context.formatter);
	return { invoiceId, amountMinor, error: balanceError };
}

function validateTotal(
	amountText: string,
	shares: PaymentShare[],
	{ currency, balances }: PayableInvoices,
	context: QueryContext,
): string | undefined {
	const { formatter } = context;
	const { amountMinor, error } = parseAmountField(amountText, currency, context);
	const amountError =
		error ??
		validateAmountWithinBalance(amountMinor, getCurrencyTotal(currency, balances), formatter);
	const sharesMinor = sumAmounts(shares);
	if (amountError !== undefined || sharesMinor === amountMinor) return amountError;
	return `The amounts below add up to ${formatter.formatMoney(sharesMinor, currency)}`;
}

export function createSplitPaymentFormSchema(
	payable: PayableInvoices,
	context: QueryContext,
): FormSchema<SplitPaymentValues, SplitPaymentInput> {
	return valuesSchema.transform((values, refinement) => {
		const parsedShares = payable.balances.map((balance, index) =>
			parseShare(values.shares[index] ?? '', balance, context),
		);
		parsedShares.forEach(({ error }, index) =>
			addFieldErrors(refinement, { [`shares.${index}`]: error }),
		);
		addFieldErrors(refinement, {
			amount: validateTotal(values.amount, parsedShares, payable, context),
			...validatePaymentDetails(values, context.today),
		});

		const shares = parsedShares
			.filter(({ amountMinor }) => amountMinor > 0)
			.map(({ invoiceId, amountMinor }) => ({ invoiceId, amountMinor }));
		return { shares, date: values.date, note: values.note };
	});
}
