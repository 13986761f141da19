import { getBalanceStatus, getOutstandingMinor } from '@/domain/invoices/balance';
import {
	findClient,
	findInvoice,
	type InvoiceRecords,
	joinInvoiceRecords,
} from '@/domain/records/recordIndex';
import { CHILD_COLLECTION_NAMES, type RecordCollections } from '@/types/records';
import { isCurrencyCode } from '@/utils/currencies';
import { getMaxAmountMinor } from '@/utils/money';
import { getComparisonKey } from '@/utils/text';

/** Returns the user's word for a key of `RecordCollections`. */
export function describeCollection(collectionName: string): string {
	if (collectionName === 'writeOffs') return 'write-offs';
	return collectionName === 'events' ? 'history entries' : collectionName;
}

// Each `find` function returns a clause for the user, or undefined when the records are consistent.

function hasDuplicates(keys: readonly string[]): boolean {
	return new Set(keys).size < keys.length;
}

function findDuplicateError(records: RecordCollections): string | undefined {
	const { invoices, templates } = records;
	for (const name of ['clients', 'invoices', ...CHILD_COLLECTION_NAMES] as const) {
		if (hasDuplicates(records[name].map(({ id }) => id))) {
			return `one of its ${describeCollection(name)} appears twice`;
		}
	}
	if (hasDuplicates(templates.map(({ stage }) => stage))) {
		return 'one of its templates appears twice';
	}

	const numberKeys = invoices.map(
		({ clientId, number }) => `${clientId} ${getComparisonKey(number)}`,
	);
	return hasDuplicates(numberKeys) ? 'a client has two invoices with the same number' : undefined;
}

function findOrphanError(records: RecordCollections): string | undefined {
	for (const name of CHILD_COLLECTION_NAMES) {
		const hasOrphan = records[name].some(({ invoiceId }) => !findInvoice(records, invoiceId));
		if (hasOrphan) return `one of its ${describeCollection(name)} belongs to no invoice`;
	}

	const orphanInvoice = records.invoices.find(({ clientId }) => !findClient(records, clientId));
	return orphanInvoice && `invoice ${orphanInvoice.number} has no client`;
}

function isMissing(items: readonly { id: string }[], id: string | undefined): boolean {
	return id !== undefined && !items.some((item) => item.id === id);
}

function hasDanglingEvent({ payments, writeOffs, promises, events }: InvoiceRecords): boolean {
	return events.some(
		(event) =>
			(event.kind === 'payment_logged' && isMissing(payments, event.paymentId)) ||
			(event.kind === 'written_off' && isMissing(writeOffs, event.writeOffId)) ||
			('promiseId' in event && isMissing(promises, event.promiseId)),
	);
}

function findInvariantError(invoiceRecords: InvoiceRecords): string | undefined {
	const { invoice, promises } = invoiceRecords;
	if (!isCurrencyCode(invoice.currency)) return 'has an unknown currency';
	if (invoice.amountMinor > getMaxAmountMinor(invoice.currency)) return 'has too large an amount';
	if (invoice.dueDate < invoice.issueDate) return 'is due before its issue date';

	if (getOutstandingMinor(invoiceRecords) < 0) return 'has payments above its amount';
	if (invoice.status !== 'archived' && invoice.status !== getBalanceStatus(invoiceRecords)) {
		return "has a status that doesn't match its payments";
	}
	if (promises.filter(({ state }) => state === 'open').length > 1) {
		return 'has more than one open promise';
	}
	return hasDanglingEvent(invoiceRecords) ? 'is missing a payment or a promise' : undefined;
}

function findInvoiceError(records: RecordCollections): string | undefined {
	for (const invoice of records.invoices) {
		const error = findInvariantError(joinInvoiceRecords(records, invoice));
		if (error) return `invoice ${invoice.number} ${error}`;
	}
	return undefined;
}

/** Checks what the record schemas cannot: unique keys, references and rules across records. */
export function findIntegrityError(records: RecordCollections): string | undefined {
	if (!isCurrencyCode(records.settings.lastCurrency)) return 'its default currency is unknown';
	return findDuplicateError(records) ?? findOrphanError(records) ?? findInvoiceError(records);
}
