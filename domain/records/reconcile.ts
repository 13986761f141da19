import type { CommandContext } from '@/domain/context';
import { getNextFollowUpDate } from '@/domain/followUp/nextAction';
import { getBalanceStatus } from '@/domain/invoices/balance';
import { reconcilePromises } from '@/domain/promises/promiseOutcomes';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import type { Invoice } from '@/types/records';

function getStatusFields(
	invoiceRecords: InvoiceRecords,
): Pick<Invoice, 'status' | 'archivedFromStatus'> {
	const balanceStatus = getBalanceStatus(invoiceRecords);
	if (invoiceRecords.invoice.status !== 'archived') return { status: balanceStatus };
	return { status: 'archived', archivedFromStatus: balanceStatus };
}

/**
 * Recomputes the derived fields: promise states, `status` and `nextFollowUpDate`.
 * A record that is already correct keeps its reference.
 */
export function reconcileInvoice(
	invoiceRecords: InvoiceRecords,
	context: CommandContext,
): InvoiceRecords {
	const updatedRecords = reconcilePromises(invoiceRecords, context);
	const { invoice } = updatedRecords;
	const { status, archivedFromStatus } = getStatusFields(updatedRecords);
	const nextFollowUpDate =
		status === 'active' ? getNextFollowUpDate(updatedRecords, context) : null;

	const isCurrent =
		invoice.status === status &&
		invoice.archivedFromStatus === archivedFromStatus &&
		invoice.nextFollowUpDate === nextFollowUpDate;
	if (isCurrent) return updatedRecords;
	return {
		...updatedRecords,
		invoice: { ...invoice, status, archivedFromStatus, nextFollowUpDate },
	};
}
