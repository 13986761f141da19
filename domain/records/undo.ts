import { xor } from 'es-toolkit/array';

import { findClientByName } from '@/domain/clients/clients';
import type { CommandContext } from '@/domain/context';
import { ConflictError } from '@/domain/errors';
import { assertWithinFreeLimit } from '@/domain/invoices/limits';
import { reconcileInvoice } from '@/domain/records/reconcile';
import {
	findClient,
	findInvoice,
	getClientInvoices,
	joinInvoiceRecords,
} from '@/domain/records/recordIndex';
import { replaceInvoiceRecords } from '@/domain/records/recordUpdates';
import { updateSettings } from '@/domain/settings/settings';
import {
	CHILD_COLLECTION_NAMES,
	type ChildRecord,
	type Client,
	type Invoice,
	type RecordCollections,
} from '@/types/records';

/** The records on both sides of one commit. */
export interface RecordChange {
	before: RecordCollections;
	after: RecordCollections;
}

function getChangedInvoiceIds({ before, after }: RecordChange): Set<string> {
	const childRecords = CHILD_COLLECTION_NAMES.flatMap((name) =>
		xor<ChildRecord>(before[name], after[name]),
	);
	return new Set([
		...xor(before.invoices, after.invoices).map(({ id }) => id),
		...childRecords.map(({ invoiceId }) => invoiceId),
	]);
}

/**
 * Returns the invoice that a command affected, if it affected exactly one. `applyInvoiceUpdates`
 * replaces each affected invoice, so the larger collections need no comparison.
 */
export function findChangedInvoice({ before, after }: RecordChange): Invoice | undefined {
	const changedInvoices = after.invoices.filter(
		(invoice) => invoice !== findInvoice(before, invoice.id),
	);
	return changedInvoices.length === 1 ? changedInvoices[0] : undefined;
}

/** Removes the clients that `change` added, unless they were edited or given an invoice since. */
function removeAddedClients(records: RecordCollections, change: RecordChange): RecordCollections {
	if (change.before.clients === change.after.clients) return records;

	const isRemovable = (client: Client): boolean =>
		!findClient(change.before, client.id) &&
		findClient(change.after, client.id) === client &&
		getClientInvoices(records, client.id).length === 0;
	return { ...records, clients: records.clients.filter((client) => !isRemovable(client)) };
}

/** Reverts the clients that `change` edited, unless they were edited or their name was taken since. */
function revertClientEdits(records: RecordCollections, change: RecordChange): RecordCollections {
	if (change.before.clients === change.after.clients) return records;

	function revertClient(client: Client): Client {
		const previousClient = findClient(change.before, client.id);
		if (!previousClient || findClient(change.after, client.id) !== client) return client;

		const nameOwner = findClientByName(records.clients, previousClient.name) ?? client;
		return nameOwner === client ? previousClient : client;
	}

	return { ...records, clients: records.clients.map(revertClient) };
}

function revertImportMemory(
	records: RecordCollections,
	{ before, after }: RecordChange,
): RecordCollections {
	const { importMemory } = records.settings;
	if (importMemory === before.settings.importMemory || importMemory !== after.settings.importMemory)
		return records;
	return updateSettings(records, { importMemory: before.settings.importMemory });
}

/**
 * Reverts what `change` did to invoices, clients and the import memory, and keeps every later change.
 * Throws `ConflictError` when one of its invoices has changed or lost its client since.
 */
export function undoChange(
	records: RecordCollections,
	change: RecordChange,
	context: CommandContext,
): RecordCollections {
	const invoiceIds = getChangedInvoiceIds(change);
	for (const invoiceId of getChangedInvoiceIds({ before: change.after, after: records })) {
		if (invoiceIds.has(invoiceId)) {
			throw new ConflictError(`invoice ${invoiceId} was modified after the change to undo`);
		}
	}

	const replacements = change.before.invoices
		.filter(({ id }) => invoiceIds.has(id))
		.map((invoice) => reconcileInvoice(joinInvoiceRecords(change.before, invoice), context));
	for (const { invoice } of replacements) {
		if (!findClient(records, invoice.clientId)) {
			throw new ConflictError(`client ${invoice.clientId} was deleted after the change to undo`);
		}
	}

	const revertedRecords = replaceInvoiceRecords(records, invoiceIds, replacements);
	assertWithinFreeLimit(records.invoices, revertedRecords.invoices, context.isPro);
	const clientRecords = revertClientEdits(removeAddedClients(revertedRecords, change), change);
	return revertImportMemory(clientRecords, change);
}
