import type { CommandContext } from '@/domain/context';
import { setArchived } from '@/domain/invoices/invoices';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import { applyInvoiceUpdates } from '@/domain/records/recordUpdates';
import type { RecordCollections } from '@/types/records';

/** A change to a payment or a write-off, which can reopen the invoice. */
export interface BalanceCorrection {
	invoiceId: string;
	/** Archives the invoice in the same change, so that it does not count against the Free limit. */
	shouldArchive?: boolean;
}

export function applyBalanceCorrection(
	records: RecordCollections,
	correctedRecords: InvoiceRecords,
	{ shouldArchive }: BalanceCorrection,
	context: CommandContext,
): RecordCollections {
	const updatedInvoice = shouldArchive ? setArchived(correctedRecords, context) : correctedRecords;
	return applyInvoiceUpdates(records, [updatedInvoice], context);
}
