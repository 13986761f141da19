import { hasOccurred } from '@/domain/clock';
import { type ContactEvent, getContacts, isFollowUp } from '@/domain/history/events';
import { getClientInvoices, joinInvoiceRecords } from '@/domain/records/recordIndex';
import type { Channel, IsoDate, RecordCollections } from '@/types/records';
import { findLatest } from '@/utils/collections';

function getClientContacts(records: RecordCollections, clientId: string): ContactEvent[] {
	return getClientInvoices(records, clientId).flatMap((invoice) =>
		getContacts(joinInvoiceRecords(records, invoice).events),
	);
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
	const contacts = getClientContacts(records, clientId).filter(({ at }) => hasOccurred(at, today));
	return findLatest(contacts, ({ at }) => at);
}

/** Returns the channel by which the client was last reached. */
export function findLastChannel(records: RecordCollections, clientId: string): Channel | undefined {
	const contacts = getClientContacts(records, clientId).filter(isFollowUp).filter(findChannel);
	const contact = findLatest(contacts, ({ at }) => at);
	return contact && findChannel(contact);
}
