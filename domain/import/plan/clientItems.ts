import { compact, uniqBy } from 'es-toolkit/array';

import { findClientByName } from '@/domain/clients/clients';
import type { InvoiceMatch } from '@/domain/import/plan/matching';
import type { ClientItem } from '@/domain/import/plan/planItems';
import { getClient, getClientInvoices } from '@/domain/records/recordIndex';
import type { Client, FileValues, RecordCollections } from '@/types/records';
import { groupByKey } from '@/utils/collections';
import { getComparisonKey } from '@/utils/text';

interface ClientRows {
	client: Client;
	matches: readonly InvoiceMatch[];
	/** What earlier files said about each of the client's invoices. */
	previousValues: readonly FileValues[];
}

function buildClientItem(
	client: Client,
	field: ClientItem['field'],
	value: string,
	isSuggested: boolean,
): ClientItem {
	return {
		kind: 'client',
		key: `${field} ${client.id}`,
		warnings: [],
		isSuggested,
		client,
		field,
		value,
	};
}

/** Offers a new name that all of the client's rows share. It starts unticked over a typed name. */
function findRenameItem(
	{ client, matches, previousValues }: ClientRows,
	clients: Client[],
): ClientItem | undefined {
	const name = matches[0]?.fileInvoice.clientName;
	if (!name || findClientByName(clients, name)) return undefined;
	if (matches.some(({ fileInvoice }) => fileInvoice.clientName !== name)) return undefined;

	const previousNames = previousValues.map(({ clientName }) => clientName);
	if (previousNames.includes(name)) return undefined;
	return buildClientItem(client, 'name', name, previousNames.includes(client.name));
}

/** Offers an address that no earlier file had, unless the user typed the current one. */
function findEmailItem({ client, matches, previousValues }: ClientRows): ClientItem | undefined {
	const previousEmails = new Set(previousValues.map(({ email }) => email));
	if (client.email && !previousEmails.has(client.email)) return undefined;

	const newEmail = matches
		.map(({ fileInvoice }) => fileInvoice.email)
		.find((email) => email && !previousEmails.has(email));
	return newEmail ? buildClientItem(client, 'email', newEmail, true) : undefined;
}

export function buildClientItems(
	records: RecordCollections,
	allMatches: readonly InvoiceMatch[],
): ClientItem[] {
	const renameItems: (ClientItem | undefined)[] = [];
	const emailItems: (ClientItem | undefined)[] = [];
	for (const [clientId, matches] of groupByKey(allMatches, (match) => match.clientId)) {
		if (!clientId) continue;

		const invoices = getClientInvoices(records, clientId);
		const previousValues = compact(invoices.map(({ importedValues }) => importedValues));
		const rows = { client: getClient(records, clientId), matches, previousValues };
		renameItems.push(findRenameItem(rows, records.clients));
		emailItems.push(findEmailItem(rows));
	}
	// A file can merge two clients under one name, which only one of them can take.
	const uniqueRenameItems = uniqBy(compact(renameItems), ({ value }) => getComparisonKey(value));
	return [...uniqueRenameItems, ...compact(emailItems)];
}
