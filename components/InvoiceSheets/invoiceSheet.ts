import { getOutstandingMinor } from '@/domain/invoices/balance';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import type { Formatter } from '@/utils/formatter';
import { joinDetails } from '@/utils/text';

/** A sheet of Invoice Detail, with the record that it edits. */
export type InvoiceSheetRequest =
	| { name: 'menu' | 'pause' | 'writeOff' | 'whatsNext' }
	| { name: 'payment'; paymentId?: string }
	| { name: 'promise'; isCorrection?: boolean }
	| { name: 'note'; eventId?: string };

export interface InvoiceSheetProps {
	invoiceRecords: InvoiceRecords;
	onClose: () => void;
}

export function getSheetSubtitle(invoiceRecords: InvoiceRecords, formatter: Formatter): string {
	const { number, currency } = invoiceRecords.invoice;
	const amount = formatter.formatMoney(getOutstandingMinor(invoiceRecords), currency);
	return joinDetails(number, `${amount} outstanding`);
}
