import { uniq } from 'es-toolkit/array';

import { ConflictError, RecordNotFoundError } from '@/domain/errors';
import {
	type WriteOff,
	type ChildRecord,
	type ChildCollections,
	type Client,
	type FollowUpEvent,
	type Invoice,
	type Payment,
	type PaymentPromise,
	type RecordCollections,
} from '@/types/records';
import { groupByKey, indexById } from '@/utils/collections';
import { memoizeByReference } from '@/utils/memoize';

/** An invoice with every record that belongs to it. */
export interface InvoiceRecords extends ChildCollections {
	invoice: Invoice;
}

function groupByInvoiceId<Item extends { invoiceId: string }>(items: Item[]): Map<string, Item[]> {
	return groupByKey(items, (item) => item.invoiceId);
}

// Each index is built once per version of its collection.
const getClientsById = memoizeByReference(indexById<Client>);
const getInvoicesById = memoizeByReference(indexById<Invoice>);
const getPaymentsByInvoiceId = memoizeByReference(groupByInvoiceId<Payment>);
const getWriteOffsByInvoiceId = memoizeByReference(groupByInvoiceId<WriteOff>);
const getPromisesByInvoiceId = memoizeByReference(groupByInvoiceId<PaymentPromise>);
const getEventsByInvoiceId = memoizeByReference(groupByInvoiceId<FollowUpEvent>);
const getInvoicesByClientId = memoizeByReference((invoices: Invoice[]) =>
	groupByKey(invoices, (invoice) => invoice.clientId),
);

export const getActiveInvoices = memoizeByReference((invoices: Invoice[]): Invoice[] =>
	invoices.filter((invoice) => invoice.status === 'active'),
);

/** Returns the distinct currencies of `invoices`, ordered by code. */
export const getUsedCurrencies = memoizeByReference((invoices: Invoice[]): string[] =>
	uniq(invoices.map((invoice) => invoice.currency)).sort(),
);

export function findClient(records: RecordCollections, clientId: string): Client | undefined {
	return getClientsById(records.clients).get(clientId);
}

export function getClient(records: RecordCollections, clientId: string): Client {
	const client = findClient(records, clientId);
	if (!client) throw new RecordNotFoundError('clients', clientId);
	return client;
}

export function getClientInvoices(
	records: RecordCollections,
	clientId: string,
): readonly Invoice[] {
	return getInvoicesByClientId(records.invoices).get(clientId) ?? [];
}

export function findInvoice(records: RecordCollections, invoiceId: string): Invoice | undefined {
	return getInvoicesById(records.invoices).get(invoiceId);
}

export function joinInvoiceRecords(records: RecordCollections, invoice: Invoice): InvoiceRecords {
	return {
		invoice,
		payments: getPaymentsByInvoiceId(records.payments).get(invoice.id) ?? [],
		writeOffs: getWriteOffsByInvoiceId(records.writeOffs).get(invoice.id) ?? [],
		promises: getPromisesByInvoiceId(records.promises).get(invoice.id) ?? [],
		events: getEventsByInvoiceId(records.events).get(invoice.id) ?? [],
	};
}

export function getInvoiceRecords(records: RecordCollections, invoiceId: string): InvoiceRecords {
	const invoice = findInvoice(records, invoiceId);
	if (!invoice) throw new RecordNotFoundError('invoices', invoiceId);
	return joinInvoiceRecords(records, invoice);
}

export function getActiveInvoiceRecords(
	records: RecordCollections,
	invoiceId: string,
): InvoiceRecords {
	const invoiceRecords = getInvoiceRecords(records, invoiceId);
	const { status } = invoiceRecords.invoice;
	if (status !== 'active') {
		throw new ConflictError(`invoice ${invoiceId} has status ${status}, expected active`);
	}
	return invoiceRecords;
}

/** Returns the record with `id` from one collection of an `InvoiceRecords`. */
export function getChildRecord<Item extends ChildRecord>(items: readonly Item[], id: string): Item {
	const item = items.find((candidate) => candidate.id === id);
	if (!item) throw new RecordNotFoundError('invoice', id);
	return item;
}
