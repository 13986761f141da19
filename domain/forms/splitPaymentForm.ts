import * as z from 'zod';

import type { QueryContext } from '@/domain/context';
import { addFieldErrors, type FormSchema, parseAmountField } from '@/domain/forms/formSchema';
import { getCurrencyTotal, type InvoiceBalance, sumOutstanding } from '@/domain/invoices/balance';
import { validatePaymentDetails } from '@/domain/payments/payments';
import {
	allocatePayment,
	type PayableInvoices,
	type PaymentAllocation,
	type SplitPaymentInput,
} from '@/domain/payments/splitPayments';
import { validateAmountWithinBalance } from '@/domain/validation';
import { sumAmounts, toDecimalText } from '@/utils/money';

const valuesSchema = z.object({
	amount: z.string(),
	/** One per balance, in the same order. An empty allocation pays nothing. */
	allocations: z.array(z.string()),
	date: z.string(),
	note: z.string(),
});

export type SplitPaymentValues = z.infer<typeof valuesSchema>;

/** Returns the allocation fields for a typed total. */
export function getAllocationTexts(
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
): Pick<SplitPaymentValues, 'amount' | 'allocations'> {
	const totalMinor = sumOutstanding(payable.balances);
	const amount = toDecimalText(totalMinor, payable.currency, context.locale.decimalSeparator);
	return { amount, allocations: getAllocationTexts(amount, payable, context) };
}

function parseAllocation(
	text: string,
	{ invoice, outstandingMinor }: InvoiceBalance,
	context: QueryContext,
): PaymentAllocation & { error?: string } {
	const { id: invoiceId, currency } = invoice;
	const { amountMinor, error } = parseAmountField(text.trim() || '0', currency, context);
	if (amountMinor === 0) return { invoiceId, amountMinor, error };

	const balance = { outstandingMinor, currency };
	const balanceError = validateAmountWithinBalance(amountMinor, balance, context.formatter);
	return { invoiceId, amountMinor, error: balanceError };
}

function validateTotal(
	amountText: string,
	allocations: PaymentAllocation[],
	{ currency, balances }: PayableInvoices,
	context: QueryContext,
): string | undefined {
	const { formatter } = context;
	const { amountMinor, error } = parseAmountField(amountText, currency, context);
	const amountError =
		error ??
		validateAmountWithinBalance(amountMinor, getCurrencyTotal(currency, balances), formatter);
	const allocationsMinor = sumAmounts(allocations);
	if (amountError !== undefined || allocationsMinor === amountMinor) return amountError;
	return `The amounts below add up to ${formatter.formatMoney(allocationsMinor, currency)}`;
}

export function createSplitPaymentFormSchema(
	payable: PayableInvoices,
	context: QueryContext,
): FormSchema<SplitPaymentValues, SplitPaymentInput> {
	return valuesSchema.transform((values, refinement) => {
		const parsedAllocations = payable.balances.map((balance, index) =>
			parseAllocation(values.allocations[index] ?? '', balance, context),
		);
		parsedAllocations.forEach(({ error }, index) =>
			addFieldErrors(refinement, { [`allocations.${index}`]: error }),
		);
		addFieldErrors(refinement, {
			amount: validateTotal(values.amount, parsedAllocations, payable, context),
			...validatePaymentDetails(values, context.today),
		});

		const allocations = parsedAllocations
			.filter(({ amountMinor }) => amountMinor > 0)
			.map(({ invoiceId, amountMinor }) => ({ invoiceId, amountMinor }));
		return { allocations, date: values.date, note: values.note };
	});
}
