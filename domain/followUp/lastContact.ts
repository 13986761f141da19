import { hasOccurred } from '@/domain/clock';
import { type ContactEvent, getContacts, isFollowUp } from '@/domain/history/events';
import { getClientInvoices, joinInvoiceRecords } from '@/domain/records/recordIndex';
import type { Channel, IsoDate, RecordCollections } from '@/types/records';
import { findLatest } from '@/utils/collections';

/** Within an invoice, the order of recording decides, which a wrong device date cannot change. */
function findLastClientContact(
	records: RecordCollections,
	clientId: string,
	isMatch: (contact: ContactEvent) => boolean,
): ContactEvent | undefined {
	const contacts = getClientInvoices(records, clientId).flatMap(
		(invoice) => getContacts(joinInvoiceRecords(records, invoice).events).findLast(isMatch) ?? [],
	);
	return findLatest(contacts, ({ at }) => at);
}

function findChannel(contact: ContactEvent): Channel | undefined {
	return contact.kind === 'call_logged' ? 'call' : contact.channel;
}

/** Returns the latest reminder or call about any of the client's invoices. */
export function findLastContact(
	records: RecordCollections,
	clientId: string,
	today: IsoDate,
): ContactEvent | undefined {
	return findLastClientContact(records, clientId, ({ at }) => hasOccurred(at, today));
}

/** Returns the channel by which the client was last reached. */
export function findLastChannel(
	records: RecordCollections,
	clientId: string,
	today: IsoDate,
): Channel | undefined {
	const lastContact = findLastClientContact(
		records,
		clientId,
		(contact) =>
			hasOccurred(contact.at, today) && isFollowUp(contact) && findChannel(contact) !== undefined,
	);
	return lastContact && findChannel(lastContact);
}
