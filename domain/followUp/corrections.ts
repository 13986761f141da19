import type { CommandContext, QueryContext } from '@/domain/context';
import { findActivePause } from '@/domain/followUp/pauseState';
import { getLowerStep, getReachedStep } from '@/domain/followUp/sequence';
import { appendEvent, getContacts } from '@/domain/history/events';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import { setInvoiceFields } from '@/domain/records/recordUpdates';
import type { IsoDate } from '@/types/records';
import { countDaysBetween } from '@/utils/calendar';

/** Sets `dueDate`, and lowers the recorded step to the latest one that the new age has reached. */
export function correctDueDate(
	invoiceRecords: InvoiceRecords,
	dueDate: IsoDate,
	{ today, schedule }: QueryContext,
): InvoiceRecords {
	const { invoice } = invoiceRecords;
	if (dueDate === invoice.dueDate) return invoiceRecords;

	const reachedStep = getReachedStep(countDaysBetween(dueDate, today), schedule);
	return setInvoiceFields(invoiceRecords, {
		dueDate,
		sequenceStep: getLowerStep(invoice.sequenceStep, reachedStep),
		// An ended pause counted days after the old due date.
		pause: findActivePause(invoice, today),
	});
}

/** Sets `clientId`, and restarts the sequence because that client has had no follow-up. */
export function correctClient(
	invoiceRecords: InvoiceRecords,
	clientId: string,
	context: CommandContext,
): InvoiceRecords {
	if (clientId === invoiceRecords.invoice.clientId) return invoiceRecords;

	const updatedInvoice = setInvoiceFields(invoiceRecords, { clientId, sequenceStep: 0 });
	if (getContacts(invoiceRecords.events).length === 0) return updatedInvoice;
	return appendEvent(updatedInvoice, { kind: 'client_changed' }, context);
}
