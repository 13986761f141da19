import * as z from 'zod';

import type { QueryContext } from '@/domain/context';
import { addFieldErrors, type FormSchema, parseAmountField } from '@/domain/forms/formSchema';
import { type PromiseInput, validatePromise } from '@/domain/promises/promises';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import { planIntervalSchema } from '@/types/records';

const valuesSchema = z.object({
	promisedDate: z.string(),
	amount: z.string(),
	/** Ignored without `amount`. */
	interval: planIntervalSchema.nullish(),
	note: z.string(),
	isCorrection: z.boolean().optional(),
});

export type PromiseValues = z.infer<typeof valuesSchema>;

export function createPromiseFormSchema(
	invoiceRecords: InvoiceRecords,
	context: QueryContext,
): FormSchema<PromiseValues, PromiseInput> {
	const { id: invoiceId, currency } = invoiceRecords.invoice;
	return valuesSchema.transform(({ amount, interval, ...fields }, refinement) => {
		const parsedAmount = amount.trim() ? parseAmountField(amount, currency, context) : undefined;
		const input: PromiseInput = {
			...fields,
			invoiceId,
			amountMinor: parsedAmount?.amountMinor,
			interval: parsedAmount && interval ? interval : undefined,
		};
		addFieldErrors(refinement, { amount: parsedAmount?.error });
		addFieldErrors(refinement, validatePromise(invoiceRecords, input, context));
		return input;
	});
}
