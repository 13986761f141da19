import type { Localizer } from '@/domain/messages/localizer';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import type { PrintedDocument } from '@/templates/documentHtml';
import type { Client, IsoDate, Payment, Settings, WriteOff } from '@/types/records';

// What the statement and the invoice history share. Notes are private, so neither contains one.

export const EMPTY_CELL = '–';

export function buildDocumentHeader(
	client: Client,
	{ senderName }: Settings,
	today: IsoDate,
	{ language, texts, formatDate }: Localizer,
): Pick<PrintedDocument, 'language' | 'date' | 'parties'> {
	return {
		language,
		date: formatDate(today, 'long'),
		parties: [
			{ label: texts.labels.client, value: client.name },
			{ label: texts.labels.sender, value: senderName },
		],
	};
}

/** A bad debt is the user's own bookkeeping: the client still owes it. */
export function omitBadDebt(invoiceRecords: InvoiceRecords): InvoiceRecords {
	const writeOffs = invoiceRecords.writeOffs.filter(({ reason }) => reason !== 'bad_debt');
	return { ...invoiceRecords, writeOffs };
}

/** An imported payment's date is stated only if the file gave it. */
export function formatPaymentDate(payment: Payment, { formatDate }: Localizer): string {
	const isDateKnown = !payment.isDateEstimated && !payment.isDateApproximate;
	return isDateKnown ? formatDate(payment.date, 'medium') : EMPTY_CELL;
}

export function getWriteOffLabel({ reason }: WriteOff, { texts }: Localizer): string {
	return reason === 'credit' ? texts.labels.credit : texts.labels.discount;
}
