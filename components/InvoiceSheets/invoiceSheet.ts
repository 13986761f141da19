import { getOutstandingMinor } from '@/domain/invoices/balance';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import type { Formatter } from '@/utils/formatter';
import { joinDetails } from '@/utils/text';

export interface InvoiceSheetProps {
	invoiceRecords: InvoiceRecords;
	onClose: () => void;
}

export function getSheetSubtitle(invoiceRecords: InvoiceRecords, formatter: Formatter): string {
	const { number, currency } = invoiceRecords.invoice;
	const amount = formatter.formatMoney(getOutstandingMinor(invoiceRecords), currency);
	return joinDetails(number, `${amount} outstanding`);
}
