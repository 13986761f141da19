import { differenceBy } from 'es-toolkit/array';

import { isMessageDue, type Queue } from '@/domain/followUp/queue';
import { getIncludableInvoices, getOtherOverdueInvoices } from '@/domain/followUp/reminders';
import { findLastFollowUp } from '@/domain/history/events';
import { type InvoiceBalance } from '@/domain/invoices/balance';
import { joinInvoiceRecords } from '@/domain/records/recordIndex';
import type { Invoice, IsoDate, RecordCollections } from '@/types/records';

function isListedInLastFollowUp(
	records: RecordCollections,
	invoice: Invoice,
	today: IsoDate,
): boolean {
	const followUp = findLastFollowUp(joinInvoiceRecords(records, invoice).events, today);
	return followUp?.kind === 'reminder_sent' && followUp.mainInvoiceNumber !== undefined;
}

/**
 * Returns true for the client's first item that needs action, if another invoice needs a message or
 * was last listed in a combined one. Left out, that one would get a softer message after this one.
 */
export function isIncludeOnByDefault(
	records: RecordCollections,
	queue: Queue,
	invoice: Invoice,
	today: IsoDate,
): boolean {
	const [firstItem, ...otherItems] = queue.needsAction.filter(
		({ client }) => client.id === invoice.clientId,
	);
	if (firstItem?.invoice.id !== invoice.id) return false;
	if (otherItems.some(isMessageDue)) return true;

	return getIncludableInvoices(records, invoice, today).some((balance) =>
		isListedInLastFollowUp(records, balance.invoice, today),
	);
}

/** Returns the client's other overdue invoices that a message cannot list, oldest first. */
export function getOmittedInvoices(
	records: RecordCollections,
	invoice: Invoice,
	today: IsoDate,
): InvoiceBalance[] {
	return differenceBy(
		getOtherOverdueInvoices(records, invoice, today),
		getIncludableInvoices(records, invoice, today),
		(balance) => balance.invoice.id,
	);
}
