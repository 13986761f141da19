import type { QueryContext } from '@/domain/context';
import type { FileInvoice } from '@/domain/import/rows/invoiceReader';
import { getInvoiceKey } from '@/domain/import/rows/rowGroups';
import type { LeftOutReason, LeftOutRow } from '@/domain/import/rows/skippedRows';
import type { InvoiceFields } from '@/domain/invoices/invoiceValidation';
import { FREE_ACTIVE_INVOICE_LIMIT, getRemainingActiveCount } from '@/domain/invoices/limits';
import { getClient, joinInvoiceRecords } from '@/domain/records/recordIndex';
import type { Invoice, RecordCollections } from '@/types/records';
import type { Formatter } from '@/utils/formatter';
import { sumAmounts } from '@/utils/money';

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
	leftOutRows: LeftOutRow[];
}

export function isActiveFileInvoice({ fields, paidMinor, isArchived }: FileInvoice): boolean {
	return !isArchived && paidMinor < fields.amountMinor;
}

function toLeftOutRow(
	{ lineNumbers, clientName, fields }: FileInvoice,
	reason: LeftOutReason,
	message: string,
): LeftOutRow {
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
	return fileInvoice.paidMinor - sumAmounts(joinInvoiceRecords(records, storedInvoice).payments);
}

/**
 * Spreadsheets strip leading zeros. For invoices that differ only in those, the returned function
 * gives the number of the first one that it was called with.
 */
function createNumberResolver(): (clientName: string, fields: InvoiceFields) => string {
	const numbersByKey = new Map<string, string>();
	return (clientName, { number, amountMinor, currency, dueDate }) => {
		if (!/^\d+$/.test(number)) return number;

		const unpaddedKey = getInvoiceKey(clientName, number.replace(/^0+/, ''));
		const key = `${unpaddedKey}\n${amountMinor} ${currency} ${dueDate}`;
		const firstNumber = numbersByKey.get(key) ?? number;
		numbersByKey.set(key, firstNumber);
		return firstNumber;
	};
}

function compareWithRecords(
	records: RecordCollections,
	fileInvoices: readonly FileInvoice[],
	formatter: Formatter,
): ImportPlan {
	const resolveNumber = createNumberResolver();
	const storedInvoicesByKey = new Map<string, Invoice>();
	for (const invoice of records.invoices) {
		const clientName = getClient(records, invoice.clientId).name;
		storedInvoicesByKey.set(getInvoiceKey(clientName, invoice.number), invoice);
		resolveNumber(clientName, invoice);
	}

	function resolveKey({ clientName, fields }: FileInvoice): string {
		const exactKey = getInvoiceKey(clientName, fields.number);
		if (storedInvoicesByKey.has(exactKey)) return exactKey;

		const number = resolveNumber(clientName, fields);
		return number === fields.number ? exactKey : getInvoiceKey(clientName, number);
	}

	const plan: ImportPlan = { newInvoices: [], differences: [], leftOutRows: [] };
	const visitedKeys = new Set<string>();
	for (const fileInvoice of fileInvoices) {
		const key = resolveKey(fileInvoice);
		if (visitedKeys.has(key)) {
			const message = 'The file has another invoice with this number';
			plan.leftOutRows.push(toLeftOutRow(fileInvoice, 'duplicate', message));
			continue;
		}
		visitedKeys.add(key);

		const storedInvoice = storedInvoicesByKey.get(key);
		if (!storedInvoice) {
			plan.newInvoices.push(fileInvoice);
			continue;
		}

		const amountMinor = getDifferenceMinor(records, fileInvoice, storedInvoice);
		if (amountMinor > 0) {
			plan.differences.push({ fileInvoice, storedInvoice, amountMinor });
		} else {
			const message = describeDuplicate(fileInvoice, storedInvoice, formatter);
			plan.leftOutRows.push(toLeftOutRow(fileInvoice, 'duplicate', message));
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

/** Decides what importing does to `records`. On Free, the first active invoices in the file fit. */
export function planImport(
	records: RecordCollections,
	{ invoices, shouldLogDifferences }: ImportInput,
	{ isPro, formatter }: QueryContext,
): ImportPlan {
	const { newInvoices, differences, leftOutRows } = compareWithRecords(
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
		toLeftOutRow(invoice, 'free_limit', limitMessage),
	);
	return {
		newInvoices: newInvoices.filter((invoice) => !excessInvoices.has(invoice)),
		differences,
		leftOutRows: [...leftOutRows, ...excessRows],
	};
}
