import { findInvoice, type InvoiceRecords, joinInvoiceRecords } from '@/domain/records/recordIndex';
import { useRecords } from '@/hooks/useAppState';

/** Returns undefined for an unknown or deleted invoice. */
export function useInvoiceRecords(invoiceId: string | undefined): InvoiceRecords | undefined {
	const records = useRecords();
	const invoice = invoiceId === undefined ? undefined : findInvoice(records, invoiceId);
	return invoice && joinInvoiceRecords(records, invoice);
}
