import * as z from 'zod';

import type { QueryContext } from '@/domain/context';
import { addFieldErrors, type FormSchema, parseAmountField } from '@/domain/forms/formSchema';
import { validateWriteOff, type WriteOffInput } from '@/domain/payments/writeOffs';
import type { InvoiceRecords } from '@/domain/records/recordIndex';

const valuesSchema = z.object({
	reason: z.enum(['discount', 'bad_debt']),
	amount: z.string(),
	note: z.string(),
});

export function createWriteOffFormSchema(
	invoiceRecords: InvoiceRecords,
	context: QueryContext,
): FormSchema<z.infer<typeof valuesSchema>, WriteOffInput> {
	const { id: invoiceId, currency } = invoiceRecords.invoice;
	return valuesSchema.transform(({ reason, amount, note }, refinement) => {
		const parsedAmount =
			reason === 'discount' ? parseAmountField(amount, currency, context) : undefined;
		const input: WriteOffInput = {
			invoiceId,
			reason,
			amountMinor: parsedAmount?.amountMinor,
			note,
		};
		addFieldErrors(refinement, { amount: parsedAmount?.error });
		addFieldErrors(refinement, validateWriteOff(invoiceRecords, input, context));
		return input;
	});
}
