import { compact } from 'es-toolkit/array';

import { getMergedOutstandingMinor, NO_BALANCE_CHANGES } from '@/domain/import/plan/balanceMerge';
import {
	findAmountWarning,
	findBalanceDifference,
	findDeselectionReason,
	findOverwriteWarning,
} from '@/domain/import/plan/conflicts';
import {
	deriveFigures,
	getFileOutstandingMinor,
	getFileValues,
	hasSameFigures,
	hasSameValues,
} from '@/domain/import/plan/fileValues';
import { getExclusionKeys } from '@/domain/import/plan/importMemory';
import { type InvoiceChanges, mergeInvoice } from '@/domain/import/plan/invoiceMerge';
import type { InvoiceMatch } from '@/domain/import/plan/matching';
import type {
	NewItem,
	QueueEffect,
	UnchangedItem,
	UpdateItem,
} from '@/domain/import/plan/planItems';
import type { FileInvoice } from '@/domain/import/rows/invoiceReader';
import { getOutstandingMinor } from '@/domain/invoices/balance';
import { getClient, type InvoiceRecords, joinInvoiceRecords } from '@/domain/records/recordIndex';
import type { Invoice, RecordCollections } from '@/types/records';
import type { Formatter } from '@/utils/formatter';

export interface ItemContext {
	records: RecordCollections;
	sourceId: number;
	excludedKeys: ReadonlySet<string>;
	getRowWarnings: (fileInvoice: FileInvoice) => string[];
	formatter: Formatter;
}

export function buildNewItem(
	{ fileInvoice, clientId, similarInvoice }: InvoiceMatch,
	{ records, sourceId, excludedKeys, getRowWarnings }: ItemContext,
): NewItem {
	const values = getFileValues(fileInvoice, undefined, sourceId);
	const isExcluded =
		excludedKeys.size > 0 &&
		getExclusionKeys(values, clientId).some((key) => excludedKeys.has(key));
	const warnings = getRowWarnings(fileInvoice);
	if (similarInvoice && !isExcluded) {
		const { name } = getClient(records, similarInvoice.clientId);
		warnings.push(`Deselect it if it's the same as ${similarInvoice.number} of ${name}`);
	}
	return {
		kind: 'new',
		key: `line ${fileInvoice.lineNumbers[0]}`,
		warnings,
		knownDifference: isExcluded ? 'You deleted this invoice or left it out before' : undefined,
		isSuggested: !isExcluded,
		currency: values.currency,
		previousOutstandingMinor: 0,
		outstandingMinor: fileInvoice.isArchived ? 0 : getFileOutstandingMinor(values),
		dueDate: fileInvoice.fields.dueDate,
		fileInvoice,
		values,
		clientId,
	};
}

function getQueueEffect(stored: InvoiceRecords, changes: InvoiceChanges): QueueEffect {
	const { currency, status, dueDate } = stored.invoice;
	const isArchived = changes.status ? changes.status === 'voided' : status === 'archived';
	return {
		currency,
		previousOutstandingMinor: status === 'active' ? getOutstandingMinor(stored) : 0,
		outstandingMinor: isArchived ? 0 : getMergedOutstandingMinor(stored, changes),
		dueDate: changes.dueDate ?? dueDate,
	};
}

/** False for a currency that the user corrected in Dueward while the file still has the old one. */
function hasCurrencyConflict({ fields, isCurrencyStated }: FileInvoice, invoice: Invoice): boolean {
	return (
		isCurrencyStated &&
		fields.currency !== invoice.currency &&
		fields.currency !== invoice.importedValues?.currency
	);
}

export function buildStoredItem(
	fileInvoice: FileInvoice,
	invoice: Invoice,
	{ records, sourceId, getRowWarnings, formatter }: ItemContext,
): UpdateItem | UnchangedItem {
	const key = invoice.id;
	if (hasCurrencyConflict(fileInvoice, invoice)) {
		const warning = `Not updated: it's in ${fileInvoice.fields.currency} in the file and in ${invoice.currency} here`;
		return { kind: 'unchanged', key, warnings: [warning], invoice };
	}

	const values = getFileValues(fileInvoice, invoice, sourceId);
	const rowWarnings = invoice.status === 'active' ? getRowWarnings(fileInvoice) : [];
	if (fileInvoice.isArchived && invoice.status === 'active')
		rowWarnings.push('The file lists it as archived, but it stays active here');

	const isRowUnchanged = hasSameValues(values, invoice.importedValues);
	// Most rows of a full export are paid on both sides, and joining their records is slow.
	if (isRowUnchanged && invoice.status === 'paid' && getFileOutstandingMinor(values) === 0) {
		return { kind: 'unchanged', key, warnings: [], invoice };
	}

	const stored = joinInvoiceRecords(records, invoice);
	const changes = isRowUnchanged ? undefined : mergeInvoice(stored, values, fileInvoice);
	const difference = fileInvoice.isBalanceStated
		? findBalanceDifference(stored, values, changes, formatter)
		: undefined;
	if (isRowUnchanged) {
		return { kind: 'unchanged', key, warnings: rowWarnings, knownDifference: difference, invoice };
	}

	const deselectionReason = changes && findDeselectionReason(stored, values, changes);
	const hasNewFigures = !hasSameFigures(values, invoice.importedValues);
	const knownDifference = hasNewFigures ? undefined : difference;
	const warnings = compact([
		...rowWarnings,
		deselectionReason ?? (changes && findOverwriteWarning(stored, changes)),
		findAmountWarning(stored, values, changes, formatter),
		hasNewFigures && difference,
	]);
	if (!changes) return { kind: 'unchanged', key, warnings, knownDifference, invoice, values };

	return {
		kind: 'changed',
		key,
		warnings,
		knownDifference,
		isSuggested: !deselectionReason,
		...getQueueEffect(stored, changes),
		stored,
		values,
		changes,
		paidDate: fileInvoice.paidDate,
	};
}

/** Its `values` say paid, so that an older file that still lists the invoice is a change. */
export function buildMissingItem(stored: InvoiceRecords): UpdateItem {
	const { importedValues } = stored.invoice;
	const changes = { ...NO_BALANCE_CHANGES, paymentMinor: getOutstandingMinor(stored) };
	return {
		kind: 'missing',
		key: `missing ${stored.invoice.id}`,
		warnings: [],
		isSuggested: false,
		...getQueueEffect(stored, changes),
		stored,
		values: importedValues && { ...importedValues, ...deriveFigures(stored.invoice, 0) },
		changes,
	};
}
