import { compact, uniq, uniqBy } from 'es-toolkit/array';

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
	/** What earlier files stated about each of the client's invoices. */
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
		key: `${field} ${client.id} ${value}`,
		warnings: [],
		isSuggested,
		client,
		field,
		value,
	};
}

/** True when one name extends the other, as "Acme Ltd" extends "Acme". */
function isNameVariant(firstName: string, secondName: string): boolean {
	const firstKey = getComparisonKey(firstName);
	const secondKey = getComparisonKey(secondName);
	return firstKey.startsWith(secondKey) || secondKey.startsWith(firstKey);
}

/**
 * Offers the names that are new for the client. One replaces a name from an earlier file, if all of
 * the client's rows have it. One that is no variant of a known name can be another client's.
 */
function buildNameItems(
	{ client, matches, previousValues }: ClientRows,
	clients: Client[],
): ClientItem[] {
	const names = uniq(matches.map(({ fileInvoice }) => fileInvoice.clientName));
	const previousNames = uniq(previousValues.map(({ clientName }) => clientName));
	const canRename = names.length === 1 && previousNames.includes(client.name);
	return names.flatMap((name) => {
		if (previousNames.includes(name) || findClientByName(clients, name)) return [];
		if ([client.name, ...previousNames].some((knownName) => isNameVariant(name, knownName))) {
			return names.length === 1 ? buildClientItem(client, 'name', name, canRename) : [];
		}
		return {
			...buildClientItem(client, canRename ? 'name' : 'alias', name, true),
			warnings: ['Deselect it if these are two different clients'],
			isIdentityAssumed: true,
		};
	});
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
	const nameItems: ClientItem[] = [];
	const emailItems: (ClientItem | undefined)[] = [];
	for (const [clientId, matches] of groupByKey(allMatches, (match) => match.clientId)) {
		if (!clientId) continue;

		const invoices = getClientInvoices(records, clientId);
		const previousValues = compact(invoices.map(({ importedValues }) => importedValues));
		const rows = { client: getClient(records, clientId), matches, previousValues };
		nameItems.push(...buildNameItems(rows, records.clients));
		emailItems.push(findEmailItem(rows));
	}
	// A file can merge two clients under one name, which only one of them can take.
	const uniqueNameItems = uniqBy(nameItems, ({ value }) => getComparisonKey(value));
	return [...uniqueNameItems, ...compact(emailItems)];
}
