import { differenceBy } from 'es-toolkit/array';

import { isMessageDue, type Queue } from '@/domain/followUp/queue';
import { getIncludableInvoices, getOtherOverdueInvoices } from '@/domain/followUp/reminders';
import { type InvoiceBalance } from '@/domain/invoices/balance';
import type { Invoice, IsoDate, RecordCollections } from '@/types/records';

/** Returns true for the client's first item that needs action, if another needs a message. */
export function isIncludeSuggested(queue: Queue, invoice: Invoice): boolean {
	const [firstItem, ...otherItems] = queue.needsAction.filter(
		({ client }) => client.id === invoice.clientId,
	);
	return firstItem?.invoice.id === invoice.id && otherItems.some(isMessageDue);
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
