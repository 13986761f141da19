import type { QueryContext } from '@/domain/context';
import type { FileInvoice } from '@/domain/import/rows/invoiceReader';
import { getInvoiceKey } from '@/domain/import/rows/rowGroups';
import type { SkippedReason, SkippedRow } from '@/domain/import/rows/skippedRows';
import { getOutstandingMinor } from '@/domain/invoices/balance';
import type { InvoiceFields } from '@/domain/invoices/invoiceValidation';
import { FREE_ACTIVE_INVOICE_LIMIT, getRemainingActiveCount } from '@/domain/invoices/limits';
import { getClient, joinInvoiceRecords } from '@/domain/records/recordIndex';
import type { Invoice, RecordCollections } from '@/types/records';
import type { Formatter } from '@/utils/formatter';

export interface ImportInput {
	invoices: readonly FileInvoice[];
	shouldLogDifferences: boolean;
}

/** The file shows `amountMinor` more as paid than the stored invoice does. */
export interface PaymentDifference {
	fileInvoice: FileInvoice;
	storedInvoice: Invoice;
	amountMinor: number;
}

export interface ImportPlan {
	newInvoices: FileInvoice[];
	/** Listed whether or not `shouldLogDifferences` is set. */
	differences: PaymentDifference[];
	skippedRows: SkippedRow[];
}

interface InvoiceKeys {
	exactKey: string;
	/** Equal for invoices that differ only in the number's leading zeros, which spreadsheets strip. */
	unpaddedKey: string;
}

export function isActiveFileInvoice({ fields, paidMinor, isArchived }: FileInvoice): boolean {
	return !isArchived && paidMinor < fields.amountMinor;
}

function toSkippedRow(
	{ lineNumbers, clientName, fields }: FileInvoice,
	reason: SkippedReason,
	message: string,
): SkippedRow {
	return { lineNumbers, clientName, number: fields.number, reason, message };
}

function hasSameAmount({ fields }: FileInvoice, { amountMinor, currency }: Invoice): boolean {
	return fields.amountMinor === amountMinor && fields.currency === currency;
}

function describeDuplicate(
	fileInvoice: FileInvoice,
	storedInvoice: Invoice,
	formatter: Formatter,
): string {
	const { amountMinor, currency, status } = storedInvoice;
	if (!hasSameAmount(fileInvoice, storedInvoice)) {
		return `Already in Dueward with another amount, ${formatter.formatMoney(amountMinor, currency)}`;
	}
	return status === 'archived' ? 'Already in Dueward, archived' : 'Already in Dueward';
}

function getDifferenceMinor(
	records: RecordCollections,
	fileInvoice: FileInvoice,
	storedInvoice: Invoice,
): number {
	if (storedInvoice.status !== 'active' || !hasSameAmount(fileInvoice, storedInvoice)) return 0;

	const fileOutstandingMinor = fileInvoice.fields.amountMinor - fileInvoice.paidMinor;
	return getOutstandingMinor(joinInvoiceRecords(records, storedInvoice)) - fileOutstandingMinor;
}

function getInvoiceKeys(
	clientName: string,
	{ number, amountMinor, currency, dueDate }: InvoiceFields,
): InvoiceKeys {
	const exactKey = getInvoiceKey(clientName, number);
	if (!/^\d+$/.test(number)) return { exactKey, unpaddedKey: exactKey };

	const numberKey = getInvoiceKey(clientName, number.replace(/^0+/, ''));
	return { exactKey, unpaddedKey: `${numberKey}\n${amountMinor} ${currency} ${dueDate}` };
}

/** Maps each `unpaddedKey` to the `exactKey` of the first entry that has it. */
function indexExactKeys(entries: readonly { keys: InvoiceKeys }[]): Map<string, string> {
	const exactKeys = new Map<string, string>();
	for (const { keys } of entries) {
		if (!exactKeys.has(keys.unpaddedKey)) exactKeys.set(keys.unpaddedKey, keys.exactKey);
	}
	return exactKeys;
}

/** Pairs each file invoice with its stored invoice, if any. Duplicates have the same `key`. */
function matchInvoices(
	records: RecordCollections,
	fileInvoices: readonly FileInvoice[],
): { key: string; fileInvoice: FileInvoice; storedInvoice?: Invoice }[] {
	const storedEntries = records.invoices.map((invoice) => ({
		invoice,
		keys: getInvoiceKeys(getClient(records, invoice.clientId).name, invoice),
	}));
	const fileEntries = fileInvoices.map((fileInvoice) => ({
		fileInvoice,
		keys: getInvoiceKeys(fileInvoice.clientName, fileInvoice.fields),
	}));
	const storedInvoicesByKey = new Map(
		storedEntries.map(({ invoice, keys }) => [keys.exactKey, invoice]),
	);
	const unmatchedEntries = fileEntries.filter(
		({ keys }) => !storedInvoicesByKey.has(keys.exactKey),
	);
	const exactKeysByUnpaddedKey = indexExactKeys([...storedEntries, ...unmatchedEntries]);

	return fileEntries.map(({ fileInvoice, keys: { exactKey, unpaddedKey } }) => {
		const firstEquivalentKey = exactKeysByUnpaddedKey.get(unpaddedKey) ?? exactKey;
		const key = storedInvoicesByKey.has(exactKey) ? exactKey : firstEquivalentKey;
		return { key, fileInvoice, storedInvoice: storedInvoicesByKey.get(key) };
	});
}

function compareWithRecords(
	records: RecordCollections,
	fileInvoices: readonly FileInvoice[],
	formatter: Formatter,
): ImportPlan {
	const plan: ImportPlan = { newInvoices: [], differences: [], skippedRows: [] };
	const visitedKeys = new Set<string>();
	for (const { key, fileInvoice, storedInvoice } of matchInvoices(records, fileInvoices)) {
		if (visitedKeys.has(key)) {
			const message = 'The file has another invoice with this number';
			plan.skippedRows.push(toSkippedRow(fileInvoice, 'duplicate', message));
			continue;
		}
		visitedKeys.add(key);

		if (!storedInvoice) {
			plan.newInvoices.push(fileInvoice);
			continue;
		}

		const amountMinor = getDifferenceMinor(records, fileInvoice, storedInvoice);
		if (amountMinor > 0) {
			plan.differences.push({ fileInvoice, storedInvoice, amountMinor });
		} else {
			const message = describeDuplicate(fileInvoice, storedInvoice, formatter);
			plan.skippedRows.push(toSkippedRow(fileInvoice, 'duplicate', message));
		}
	}
	return plan;
}

function excludeSettledInvoices(
	invoices: Invoice[],
	differences: readonly PaymentDifference[],
): Invoice[] {
	const settledInvoices = new Set(
		differences
			.filter(({ fileInvoice }) => fileInvoice.paidMinor === fileInvoice.fields.amountMinor)
			.map(({ storedInvoice }) => storedInvoice),
	);
	return invoices.filter((invoice) => !settledInvoices.has(invoice));
}

/** Plans the changes to `records`. On Free, active invoices past the limit are skipped. */
export function planImport(
	records: RecordCollections,
	{ invoices, shouldLogDifferences }: ImportInput,
	{ isPro, formatter }: QueryContext,
): ImportPlan {
	const { newInvoices, differences, skippedRows } = compareWithRecords(
		records,
		invoices,
		formatter,
	);
	const unsettledInvoices = excludeSettledInvoices(
		records.invoices,
		shouldLogDifferences ? differences : [],
	);
	const remainingActiveCount = getRemainingActiveCount(unsettledInvoices, isPro);
	const excessInvoices = new Set(
		newInvoices.filter(isActiveFileInvoice).slice(remainingActiveCount),
	);

	const limitMessage = `Free allows ${FREE_ACTIVE_INVOICE_LIMIT} active invoices`;
	const excessRows = [...excessInvoices].map((invoice) =>
		toSkippedRow(invoice, 'free_limit', limitMessage),
	);
	return {
		newInvoices: newInvoices.filter((invoice) => !excessInvoices.has(invoice)),
		differences,
		skippedRows: [...skippedRows, ...excessRows],
	};
}
