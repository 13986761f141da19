import { uniq } from 'es-toolkit/array';

import type { CommandContext } from '@/domain/context';
import { getNextFollowUpDate } from '@/domain/followUp/nextAction';
import { assertWithinFreeLimit } from '@/domain/invoices/limits';
import { isStateStale } from '@/domain/promises/promiseOutcomes';
import { reconcileInvoice } from '@/domain/records/reconcile';
import {
	getActiveInvoices,
	getInvoiceRecords,
	type InvoiceRecords,
	joinInvoiceRecords,
} from '@/domain/records/recordIndex';
import {
	type ChildCollections,
	type ChildRecord,
	type Invoice,
	type RecordCollections,
} from '@/types/records';
import { replaceItems } from '@/utils/collections';

export function setInvoiceFields(
	invoiceRecords: InvoiceRecords,
	fields: Partial<Invoice>,
): InvoiceRecords {
	return { ...invoiceRecords, invoice: { ...invoiceRecords.invoice, ...fields } };
}

/** Replaces all records of the invoices in `invoiceIds`. One without a replacement is removed. */
export function replaceInvoiceRecords(
	records: RecordCollections,
	invoiceIds: ReadonlySet<string>,
	replacements: readonly InvoiceRecords[],
): RecordCollections {
	function replaceChildren<Item extends ChildRecord>(
		selectItems: (source: ChildCollections) => Item[],
	): Item[] {
		const isReplaced = ({ invoiceId }: Item): boolean => invoiceIds.has(invoiceId);
		return replaceItems(selectItems(records), isReplaced, replacements.flatMap(selectItems));
	}

	const children: ChildCollections = {
		payments: replaceChildren(({ payments }) => payments),
		writeOffs: replaceChildren(({ writeOffs }) => writeOffs),
		promises: replaceChildren(({ promises }) => promises),
		events: replaceChildren(({ events }) => events),
	};
	const invoices = replaceItems(
		records.invoices,
		({ id }) => invoiceIds.has(id),
		replacements.map(({ invoice }) => invoice),
	);
	return { ...records, invoices, ...children };
}

/** Reconciles each of `updatedInvoices` and writes it into `records`. */
function reconcileInvoices(
	records: RecordCollections,
	updatedInvoices: readonly InvoiceRecords[],
	context: CommandContext,
): RecordCollections {
	if (updatedInvoices.length === 0) return records;

	const invoiceIds = new Set(updatedInvoices.map(({ invoice }) => invoice.id));
	const reconciledInvoices = updatedInvoices.map((updatedInvoice) =>
		reconcileInvoice(updatedInvoice, context),
	);
	return replaceInvoiceRecords(records, invoiceIds, reconciledInvoices);
}

/** For a change that can affect the derived fields of any invoice, such as a new schedule. */
export function reconcileAllInvoices(
	records: RecordCollections,
	context: CommandContext,
): RecordCollections {
	const updatedInvoices = records.invoices.map((invoice) => joinInvoiceRecords(records, invoice));
	return reconcileInvoices(records, updatedInvoices, context);
}

/**
 * Reconciles the invoices with a promise whose date `context.today` has crossed, in either direction.
 * The queue needs nothing else to be current. Returns `records` itself when there is none.
 */
export function refreshPromiseStates(
	records: RecordCollections,
	context: CommandContext,
): RecordCollections {
	const stalePromises = records.promises.filter((promise) => isStateStale(promise, context.today));
	const invoiceIds = uniq(stalePromises.map(({ invoiceId }) => invoiceId));
	const staleInvoices = invoiceIds.map((invoiceId) => getInvoiceRecords(records, invoiceId));
	return reconcileInvoices(records, staleInvoices, context);
}

/** As `refreshPromiseStates`, and also checks the `nextFollowUpDate` of every active invoice. */
export function refreshDerivedFields(
	records: RecordCollections,
	context: CommandContext,
): RecordCollections {
	const refreshedRecords = refreshPromiseStates(records, context);
	const staleInvoices = getActiveInvoices(refreshedRecords.invoices)
		.map((invoice) => joinInvoiceRecords(refreshedRecords, invoice))
		.filter(
			(invoiceRecords) =>
				invoiceRecords.invoice.nextFollowUpDate !== getNextFollowUpDate(invoiceRecords, context),
		);
	return reconcileInvoices(refreshedRecords, staleInvoices, context);
}

/**
 * The last step of every command that adds or changes invoices: sets `updatedAt`, reconciles, and
 * enforces the Free limit.
 */
export function applyInvoiceUpdates(
	records: RecordCollections,
	updatedInvoices: readonly InvoiceRecords[],
	context: CommandContext,
): RecordCollections {
	const datedInvoices = updatedInvoices.map((updatedInvoice) =>
		setInvoiceFields(updatedInvoice, { updatedAt: context.now }),
	);
	const nextRecords = reconcileInvoices(records, datedInvoices, context);
	assertWithinFreeLimit(records.invoices, nextRecords.invoices, context.isPro);
	return nextRecords;
}
