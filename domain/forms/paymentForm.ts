import * as z from 'zod';

import type { QueryContext } from '@/domain/context';
import { addFieldErrors, type FormSchema, parseAmountField } from '@/domain/forms/formSchema';
import { getOutstandingMinor } from '@/domain/invoices/balance';
import { type PaymentInput, validatePayment } from '@/domain/payments/payments';
import { getPromisedAmounts } from '@/domain/promises/instalments';
import { findUnpaidPromise } from '@/domain/promises/promiseState';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import type { IsoDate } from '@/types/records';

const valuesSchema = z.object({
	amount: z.string(),
	date: z.string(),
	note: z.string(),
	shouldWriteOffRemainder: z.boolean().optional(),
});

/** Returns what is overdue of a promise, else its next instalment, else the whole balance. */
export function getExpectedPaymentMinor(invoiceRecords: InvoiceRecords, today: IsoDate): number {
	const promise = findUnpaidPromise(invoiceRecords);
	if (!promise) return getOutstandingMinor(invoiceRecords);

	const { overdueMinor, remainingMinor } = getPromisedAmounts(invoiceRecords, promise, today);
	return Math.max(overdueMinor, remainingMinor);
}

export function createPaymentFormSchema(
	invoiceRecords: InvoiceRecords,
	context: QueryContext,
): FormSchema<z.infer<typeof valuesSchema>, PaymentInput> {
	const { id: invoiceId, currency } = invoiceRecords.invoice;
	return valuesSchema.transform(({ amount, ...fields }, refinement) => {
		const { amountMinor, error } = parseAmountField(amount, currency, context);
		const input: PaymentInput = { invoiceId, amountMinor, ...fields };
		addFieldErrors(refinement, { amount: error });
		addFieldErrors(refinement, validatePayment(invoiceRecords, input, context));
		return input;
	});
}
