import { compact } from 'es-toolkit/array';
import * as z from 'zod';

import type { QueryContext } from '@/domain/context';
import {
	addFieldErrors,
	formatAmountField,
	type FormSchema,
	parseAmountField,
} from '@/domain/forms/formSchema';
import { getCurrencyTotal, type InvoiceBalance } from '@/domain/invoices/balance';
import { validatePaymentDetails } from '@/domain/payments/payments';
import { type PayableInvoices, type SplitPaymentInput } from '@/domain/payments/splitPayments';
import { validateAmountWithinBalance } from '@/domain/validation';
import { sumAmounts } from '@/utils/money';

/** Only what the user typed. `resolveSplit` derives the rest from the current balances. */
const valuesSchema = z.object({
	amount: z.string().nullable(),
	/** An empty `text` pays nothing. */
	allocations: z.array(z.object({ invoiceId: z.string(), text: z.string() })),
	date: z.string(),
	note: z.string(),
});

type SplitPaymentValues = z.infer<typeof valuesSchema>;

interface AmountField {
	text: string;
	amountMinor: number;
	error?: string;
}

interface AllocationField extends AmountField {
	balance: InvoiceBalance;
}

/** What the form shows, and what it saves. */
interface Split {
	total: AmountField;
	/** One per balance, in the same order. */
	allocations: AllocationField[];
	/** Negative when the allocations exceed the total. */
	unassignedMinor: number;
}

function parseAllocation(
	text: string,
	balance: InvoiceBalance,
	context: QueryContext,
): AllocationField {
	const { currency } = balance.invoice;
	const { amountMinor, error } = parseAmountField(text.trim() || '0', currency, context);
	if (amountMinor === 0) return { balance, text, amountMinor, error };

	const balanceError = validateAmountWithinBalance(
		amountMinor,
		{ ...balance, currency },
		context.formatter,
	);
	return { balance, text, amountMinor, error: balanceError };
}

/** Keeps each typed allocation, and spreads the rest of `totalMinor` over the other balances. */
function resolveAllocations(
	typedTexts: SplitPaymentValues['allocations'],
	totalMinor: number,
	{ currency, balances }: PayableInvoices,
	context: QueryContext,
): AllocationField[] {
	const typedFields = balances.map((balance) => {
		const typedText = typedTexts.find(({ invoiceId }) => invoiceId === balance.invoice.id);
		return typedText && parseAllocation(typedText.text, balance, context);
	});

	let remainingMinor = Math.max(0, totalMinor - sumAmounts(compact(typedFields)));
	return balances.map((balance, index) => {
		const typedField = typedFields[index];
		if (typedField) return typedField;

		const amountMinor = Math.min(balance.outstandingMinor, remainingMinor);
		remainingMinor -= amountMinor;
		const text = amountMinor > 0 ? formatAmountField(amountMinor, currency, context) : '';
		return { balance, text, amountMinor };
	});
}

function validateTotal(
	totalMinor: number,
	assignedMinor: number,
	{ currency, balances }: PayableInvoices,
	{ formatter }: QueryContext,
): string | undefined {
	const error = validateAmountWithinBalance(
		totalMinor,
		getCurrencyTotal(currency, balances),
		formatter,
	);
	if (error !== undefined || assignedMinor === totalMinor) return error;
	return `The amounts below add up to ${formatter.formatMoney(assignedMinor, currency)}`;
}

/** Until `amount` is typed, an untyped allocation is its whole balance and the total is their sum. */
export function resolveSplit(
	{ amount, allocations: typedTexts }: Pick<SplitPaymentValues, 'amount' | 'allocations'>,
	payable: PayableInvoices,
	context: QueryContext,
): Split {
	const { currency } = payable;
	const typedTotal = amount === null ? undefined : parseAmountField(amount, currency, context);
	const allocations = resolveAllocations(
		typedTexts,
		typedTotal?.amountMinor ?? Infinity,
		payable,
		context,
	);
	const assignedMinor = sumAmounts(allocations);
	const totalMinor = typedTotal?.amountMinor ?? assignedMinor;
	const total = {
		text: amount ?? formatAmountField(totalMinor, currency, context),
		amountMinor: totalMinor,
		error: typedTotal?.error ?? validateTotal(totalMinor, assignedMinor, payable, context),
	};
	return { total, allocations, unassignedMinor: totalMinor - assignedMinor };
}

export function createSplitPaymentFormSchema(
	payable: PayableInvoices,
	context: QueryContext,
): FormSchema<SplitPaymentValues, SplitPaymentInput> {
	return valuesSchema.transform((values, refinement) => {
		const split = resolveSplit(values, payable, context);
		addFieldErrors(refinement, {
			amount: split.total.error,
			allocations: split.allocations.find(({ error }) => error)?.error,
			...validatePaymentDetails(values, context.today),
		});

		const allocations = split.allocations
			.filter(({ amountMinor }) => amountMinor > 0)
			.map(({ balance, amountMinor }) => ({ invoiceId: balance.invoice.id, amountMinor }));
		return { allocations, date: values.date, note: values.note };
	});
}
