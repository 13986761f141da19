import { findClientByName, validateClientName } from '@/domain/clients/clients';
import type { QueryContext } from '@/domain/context';
import type { FieldErrors } from '@/domain/errors';
import { getBalance } from '@/domain/invoices/balance';
import {
	findClient,
	findInvoice,
	getClientInvoices,
	type InvoiceRecords,
	joinInvoiceRecords,
} from '@/domain/records/recordIndex';
import {
	validateAmount,
	validateDate,
	validateLength,
	validateRequiredText,
} from '@/domain/validation';
import { type Client, type Invoice, MAX_LENGTH, type RecordCollections } from '@/types/records';
import { isCurrencyCode } from '@/utils/currencies';
import type { Formatter } from '@/utils/formatter';
import { getComparisonKey } from '@/utils/text';

export type InvoiceFields = Pick<
	Invoice,
	'number' | 'reference' | 'issueDate' | 'dueDate' | 'amountMinor' | 'currency' | 'notes'
>;

/** An existing client, or a name: it selects the client with that name, or adds one. */
export type ClientChoice = { id: string } | { name: string };

export interface InvoiceInput extends InvoiceFields {
	id: string;
	client: ClientChoice;
}

function findChosenClient(records: RecordCollections, choice: ClientChoice): Client | undefined {
	if ('id' in choice) return findClient(records, choice.id);
	return findClientByName(records.clients, choice.name);
}

export function isCurrencyLocked({ payments, writeOffs, promises }: InvoiceRecords): boolean {
	const hasPromisedAmount = promises.some(
		(promise) => promise.amountMinor !== undefined && promise.state !== 'cleared',
	);
	return payments.length > 0 || writeOffs.length > 0 || hasPromisedAmount;
}

function validateDueDate({ issueDate, dueDate }: InvoiceFields): string | undefined {
	if (dueDate < issueDate) return 'Due date must be on or after the issue date';
	return validateDate(dueDate);
}

/** Applies the rules that do not depend on other records. */
export function validateInvoiceFields(fields: InvoiceFields, formatter: Formatter): FieldErrors {
	const { amountMinor, currency } = fields;
	const isCurrencyValid = isCurrencyCode(currency);
	return {
		number: validateRequiredText(
			fields.number,
			MAX_LENGTH.invoiceNumber,
			'Enter the invoice number',
		),
		reference: validateLength(fields.reference, MAX_LENGTH.reference),
		amount: isCurrencyValid ? validateAmount(amountMinor, currency, formatter) : undefined,
		currency: isCurrencyValid ? undefined : 'Choose a currency from the list',
		issueDate: validateDate(fields.issueDate),
		dueDate: validateDueDate(fields),
		notes: validateLength(fields.notes, MAX_LENGTH.longNote),
	};
}

function validateClientChoice(records: RecordCollections, choice: ClientChoice): FieldErrors {
	if ('name' in choice) return { clientName: validateClientName(choice.name) };
	return findClient(records, choice.id) ? {} : { clientId: 'Choose a client' };
}

function validateUniqueNumber(records: RecordCollections, input: InvoiceInput): FieldErrors {
	const client = findChosenClient(records, input.client);
	if (!client) return {};

	const numberKey = getComparisonKey(input.number);
	const isDuplicate = getClientInvoices(records, client.id).some(
		(invoice) => invoice.id !== input.id && getComparisonKey(invoice.number) === numberKey,
	);
	return isDuplicate ? { number: 'This client already has an invoice with this number' } : {};
}

function validateBalanceChange(
	records: RecordCollections,
	input: InvoiceInput,
	formatter: Formatter,
): FieldErrors {
	const invoice = findInvoice(records, input.id);
	if (!invoice) return {};

	const invoiceRecords = joinInvoiceRecords(records, invoice);
	if (input.currency !== invoice.currency && isCurrencyLocked(invoiceRecords)) {
		return { currency: "Currency can't change after a payment, a write-off or a promised amount" };
	}

	const { receivedMinor, writtenOffMinor } = getBalance(invoiceRecords);
	const minimumMinor = receivedMinor + writtenOffMinor;
	if (input.amountMinor >= minimumMinor) return {};

	const minimumAmount = formatter.formatMoney(minimumMinor, invoice.currency);
	const reason = writtenOffMinor > 0 ? 'already paid or written off' : 'already paid';
	return { amount: `Amount can't be less than the ${minimumAmount} ${reason}` };
}

export function validateInvoice(
	records: RecordCollections,
	input: InvoiceInput,
	{ formatter }: QueryContext,
): FieldErrors {
	return {
		...validateClientChoice(records, input.client),
		...validateInvoiceFields(input, formatter),
		...validateUniqueNumber(records, input),
		...validateBalanceChange(records, input, formatter),
	};
}
