import {
	normalizeEmailList,
	validateEmailList,
	validatePhone,
} from '@/domain/clients/contactDetails';
import type { CommandContext } from '@/domain/context';
import { ConflictError, type FieldErrors } from '@/domain/errors';
import { findClient, getClientInvoices } from '@/domain/records/recordIndex';
import { assertValid, validateLength, validateRequiredText } from '@/domain/validation';
import { type Client, MAX_LENGTH, type RecordCollections } from '@/types/records';
import { replaceItems } from '@/utils/collections';
import { memoizeByReference } from '@/utils/memoize';
import { getComparisonKey, trimToUndefined } from '@/utils/text';

export type ClientInput = Omit<Client, 'createdAt' | 'updatedAt'>;

const getClientsByName = memoizeByReference(
	(clients: Client[]) => new Map(clients.map((client) => [getComparisonKey(client.name), client])),
);

/** Ignores case and spacing. */
export function findClientByName(clients: Client[], name: string): Client | undefined {
	return getClientsByName(clients).get(getComparisonKey(name));
}

export function validateClientName(name: string): string | undefined {
	return validateRequiredText(name, MAX_LENGTH.name, "Enter the client's name");
}

/** Checks a new or changed name only, because restored records can already repeat one. */
function validateUniqueName(
	records: RecordCollections,
	{ id, name }: ClientInput,
): string | undefined {
	const storedClient = findClient(records, id);
	if (storedClient && getComparisonKey(storedClient.name) === getComparisonKey(name))
		return undefined;

	const isDuplicate = findClientByName(records.clients, name) !== undefined;
	return isDuplicate ? 'You already have a client with this name' : undefined;
}

export function validateClient(records: RecordCollections, input: ClientInput): FieldErrors {
	return {
		name: validateClientName(input.name) ?? validateUniqueName(records, input),
		greetingName: validateLength(input.greetingName, MAX_LENGTH.name),
		email: validateEmailList(input.email),
		phone: validatePhone(input.phone),
		contactNote: validateLength(input.contactNote, MAX_LENGTH.longNote),
	};
}

export function buildClientRecord(input: ClientInput, { now }: CommandContext): Client {
	return {
		id: input.id,
		name: input.name.trim(),
		greetingName: trimToUndefined(input.greetingName),
		email: normalizeEmailList(input.email),
		phone: trimToUndefined(input.phone),
		contactNote: trimToUndefined(input.contactNote),
		language: input.language,
		createdAt: now,
		updatedAt: now,
	};
}

/** Adds the client, or edits the one with `input.id`. */
export function saveClient(
	records: RecordCollections,
	input: ClientInput,
	context: CommandContext,
): RecordCollections {
	assertValid(validateClient(records, input));

	const createdAt = findClient(records, input.id)?.createdAt ?? context.now;
	const client = { ...buildClientRecord(input, context), createdAt };
	const clients = replaceItems(records.clients, ({ id }) => id === client.id, [client]);
	return { ...records, clients };
}

export function deleteClient(records: RecordCollections, clientId: string): RecordCollections {
	const invoiceCount = getClientInvoices(records, clientId).length;
	if (invoiceCount > 0) {
		throw new ConflictError(`client ${clientId} has invoiceCount ${invoiceCount}, expected 0`);
	}
	return { ...records, clients: records.clients.filter(({ id }) => id !== clientId) };
}
