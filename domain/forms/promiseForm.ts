import * as z from 'zod';

import type { QueryContext } from '@/domain/context';
import { addFieldErrors, type FormSchema, parseAmountField } from '@/domain/forms/formSchema';
import { type PromiseInput, validatePromise } from '@/domain/promises/promises';
import type { InvoiceRecords } from '@/domain/records/recordIndex';

const valuesSchema = z.object({ promisedDate: z.string(), amount: z.string(), note: z.string() });

export function createPromiseFormSchema(
	invoiceRecords: InvoiceRecords,
	context: QueryContext,
): FormSchema<z.infer<typeof valuesSchema>, PromiseInput> {
	const { id: invoiceId, currency } = invoiceRecords.invoice;
	return valuesSchema.transform(({ promisedDate, amount, note }, refinement) => {
		const parsedAmount = amount.trim() ? parseAmountField(amount, currency, context) : undefined;
		const amountMinor = parsedAmount?.amountMinor;
		const input: PromiseInput = { invoiceId, promisedDate, amountMinor, note };
		addFieldErrors(refinement, { amount: parsedAmount?.error });
		addFieldErrors(refinement, validatePromise(invoiceRecords, input, context));
		return input;
	});
}
