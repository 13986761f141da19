import * as z from 'zod';

import type { QueryContext } from '@/domain/context';
import {
	addFieldErrors,
	formatAmountField,
	type FormSchema,
	parseAmountField,
} from '@/domain/forms/formSchema';
import { resolveInvoiceTerms } from '@/domain/forms/invoiceTerms';
import { suggestInvoiceNumber } from '@/domain/invoices/invoiceNumber';
import { type InvoiceInput, validateInvoice } from '@/domain/invoices/invoiceValidation';
import type { Invoice, RecordCollections } from '@/types/records';
import { isCurrencyCode } from '@/utils/currencies';

const valuesSchema = z.object({
	isNewClient: z.boolean(),
	clientId: z.string(),
	clientName: z.string(),
	number: z.string(),
	amount: z.string(),
	currency: z.string(),
	issueDate: z.string(),
	dueDate: z.string(),
	reference: z.string(),
	notes: z.string(),
});

export type InvoiceFormValues = z.infer<typeof valuesSchema>;

export function getNewInvoiceValues(
	records: RecordCollections,
	clientId: string | undefined,
	{ today }: QueryContext,
): InvoiceFormValues {
	return {
		isNewClient: records.clients.length === 0,
		clientId: clientId ?? '',
		clientName: '',
		number: suggestInvoiceNumber(records.invoices),
		amount: '',
		...resolveInvoiceTerms(records, clientId, {}, today),
		reference: '',
		notes: '',
	};
}

export function getInvoiceValues(invoice: Invoice, context: QueryContext): InvoiceFormValues {
	return {
		isNewClient: false,
		clientId: invoice.clientId,
		clientName: '',
		number: invoice.number,
		amount: formatAmountField(invoice.amountMinor, invoice.currency, context),
		currency: invoice.currency,
		issueDate: invoice.issueDate,
		dueDate: invoice.dueDate,
		reference: invoice.reference ?? '',
		notes: invoice.notes ?? '',
	};
}

export function createInvoiceFormSchema(
	records: RecordCollections,
	invoiceId: string,
	context: QueryContext,
): FormSchema<InvoiceFormValues, InvoiceInput> {
	return valuesSchema.transform((values, refinement) => {
		const { isNewClient, clientId, clientName, amount, ...fields } = values;
		const parsedAmount = isCurrencyCode(values.currency)
			? parseAmountField(amount, values.currency, context)
			: undefined;
		const amountMinor = parsedAmount?.amountMinor ?? 0;
		const client = isNewClient ? { name: clientName } : { id: clientId };
		const input: InvoiceInput = { ...fields, id: invoiceId, client, amountMinor };
		addFieldErrors(refinement, { amount: parsedAmount?.error });
		addFieldErrors(refinement, validateInvoice(records, input, context));
		return input;
	});
}
