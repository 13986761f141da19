import * as z from 'zod';

import type { QueryContext } from '@/domain/context';
import { addFieldErrors, type FormSchema, parseAmountField } from '@/domain/forms/formSchema';
import { type PaymentInput, validatePayment } from '@/domain/payments/payments';
import type { InvoiceRecords } from '@/domain/records/recordIndex';

const valuesSchema = z.object({
	amount: z.string(),
	date: z.string(),
	note: z.string(),
	shouldWriteOffRemainder: z.boolean().optional(),
});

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
