import { updateInvoicesInBatches } from '@/domain/records/batchUpdates';
import { enforceInvoiceIntegrity } from '@/domain/records/invoiceIntegrity';
import { findClient } from '@/domain/records/recordIndex';
import { type ProblemHandler, RECORD_NOUNS } from '@/domain/records/recordProblems';
import { replaceInvoiceRecords } from '@/domain/records/recordUpdates';
import {
	CHILD_COLLECTION_NAMES,
	type Client,
	COLLECTION_NAMES,
	type CollectionName,
	MAX_LENGTH,
	type RecordCollections,
} from '@/types/records';
import { type ProgressHandler, scaleProgress } from '@/utils/batches';
import { getMaxAmountMinor } from '@/utils/money';
import { getComparisonKey, truncateText } from '@/utils/text';

/** Reports each violation, and returns the records without it. */
type IntegrityRule = (records: RecordCollections, onProblem: ProblemHandler) => RecordCollections;

type StoredRecord = RecordCollections[CollectionName][number];

export const PLACEHOLDER_CLIENT_NAME = 'Unknown client';

/** A template has no id: its fields other than `body` identify it. */
function getRecordKey(record: StoredRecord): string {
	return 'id' in record ? record.id : JSON.stringify({ ...record, body: undefined });
}

const removeDuplicates: IntegrityRule = (records, onProblem) => {
	let uniqueRecords = records;
	for (const name of COLLECTION_NAMES) {
		const items: StoredRecord[] = records[name];
		if (new Set(items.map(getRecordKey)).size === items.length) continue;

		const description = `one of the ${RECORD_NOUNS[name]}s appears twice`;
		onProblem({ recordType: name, repair: 'corrected', description });
		const lastItemsByKey = new Map(items.map((item) => [getRecordKey(item), item]));
		uniqueRecords = { ...uniqueRecords, [name]: [...lastItemsByKey.values()] };
	}
	return uniqueRecords;
};

const removeOversizedInvoices: IntegrityRule = (records, onProblem) => {
	const invoices = records.invoices.filter(({ number, amountMinor, currency }) => {
		if (amountMinor <= getMaxAmountMinor(currency)) return true;

		const description = `invoice ${number} has too large an amount`;
		onProblem({ recordType: 'invoices', repair: 'dropped', description });
		return false;
	});
	return { ...records, invoices };
};

const addPlaceholderClients: IntegrityRule = (records, onProblem) => {
	const placeholdersById = new Map<string, Client>();
	for (const { clientId, number, createdAt } of records.invoices) {
		if (findClient(records, clientId) || placeholdersById.has(clientId)) continue;

		const description = `invoice ${number} has no client`;
		onProblem({ recordType: 'clients', repair: 'replaced', description });
		const name = `${PLACEHOLDER_CLIENT_NAME} (${number})`;
		placeholdersById.set(clientId, { id: clientId, name, createdAt, updatedAt: createdAt });
	}
	return { ...records, clients: [...records.clients, ...placeholdersById.values()] };
};

const renumberDuplicateInvoices: IntegrityRule = (records, onProblem) => {
	const usedKeys = new Set<string>();

	/** Returns false when the client already has an invoice with `number`. */
	function reserveNumber(clientId: string, number: string): boolean {
		const previousCount = usedKeys.size;
		return usedKeys.add(`${clientId} ${getComparisonKey(number)}`).size > previousCount;
	}

	const invoices = records.invoices.map((invoice) => {
		let { number } = invoice;
		for (let copyCount = 2; !reserveNumber(invoice.clientId, number); copyCount += 1) {
			const suffix = ` (${copyCount})`;
			number = truncateText(invoice.number, MAX_LENGTH.invoiceNumber - suffix.length) + suffix;
		}
		if (number === invoice.number) return invoice;

		const description = 'a client has two invoices with the same number';
		onProblem({ recordType: 'invoices', repair: 'corrected', description, invoiceId: invoice.id });
		return { ...invoice, number };
	});
	return { ...records, invoices };
};

const removeOrphans: IntegrityRule = (records, onProblem) => {
	const invoiceIds = new Set(records.invoices.map(({ id }) => id));
	const missingInvoiceIds = new Set<string>();
	for (const name of CHILD_COLLECTION_NAMES) {
		const description = `one of the ${RECORD_NOUNS[name]}s belongs to no invoice`;
		const orphans = records[name].filter(({ invoiceId }) => !invoiceIds.has(invoiceId));
		for (const { invoiceId } of orphans) {
			onProblem({ recordType: name, repair: 'dropped', description });
			missingInvoiceIds.add(invoiceId);
		}
	}
	if (missingInvoiceIds.size === 0) return records;
	return replaceInvoiceRecords(records, missingInvoiceIds, []);
};

/** A rule can rely on those before it. */
const INTEGRITY_RULES = [
	removeDuplicates,
	removeOversizedInvoices,
	addPlaceholderClients,
	renumberDuplicateInvoices,
	removeOrphans,
];

/**
 * Checks what the record schemas cannot: unique keys, references and rules across records.
 * Resolves to `records` with the repair of every problem for which `onProblem` returned.
 */
export async function enforceIntegrity(
	records: RecordCollections,
	onProblem: ProblemHandler,
	onProgress: ProgressHandler,
): Promise<RecordCollections> {
	let validRecords = records;
	for (const [index, applyRule] of INTEGRITY_RULES.entries()) {
		await onProgress((0.5 * index) / INTEGRITY_RULES.length);
		validRecords = applyRule(validRecords, onProblem);
	}

	return updateInvoicesInBatches(
		validRecords,
		(invoiceRecords) => enforceInvoiceIntegrity(invoiceRecords, onProblem),
		scaleProgress(onProgress, 0.5, 1),
	);
}
