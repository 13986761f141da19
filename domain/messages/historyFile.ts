import type { QueryContext } from '@/domain/context';
import { getBalance } from '@/domain/invoices/balance';
import { buildDocumentHeader, omitBadDebt } from '@/domain/messages/documents';
import { getHistoryEntries } from '@/domain/messages/historyEntries';
import { getInvoiceLabel } from '@/domain/messages/invoiceList';
import { getClientLanguage } from '@/domain/messages/languages';
import { createLocalizer } from '@/domain/messages/localizer';
import { getClient, getInvoiceRecords } from '@/domain/records/recordIndex';
import { type DocumentTable, renderDocumentHtml } from '@/templates/documentHtml';
import type { PdfFile } from '@/types/files';
import type { RecordCollections } from '@/types/records';

/** Returns one invoice's dated reminders, calls, promises and payments, in the client's language. */
export function buildHistoryFile(
	records: RecordCollections,
	invoiceId: string,
	context: QueryContext,
): PdfFile {
	const { today } = context;
	const invoiceRecords = omitBadDebt(getInvoiceRecords(records, invoiceId));
	const { invoice } = invoiceRecords;
	const client = getClient(records, invoice.clientId);
	const localizer = createLocalizer(records, getClientLanguage(client, context.locale), context);
	const { labels, history } = localizer.texts;
	const { receivedMinor, writtenOffMinor, outstandingMinor } = getBalance(invoiceRecords);
	const formatAmount = (amountMinor: number): string =>
		localizer.formatMoney(amountMinor, invoice.currency);

	const table: DocumentTable = {
		title: `${labels.invoice} ${getInvoiceLabel(invoice)}`,
		columns: [
			{ heading: labels.date, kind: 'text' },
			{ heading: labels.description, kind: 'text' },
			{ heading: labels.amount, kind: 'amount' },
		],
		rows: getHistoryEntries(invoiceRecords, today, localizer).map((entry) => [
			entry.dateText ?? localizer.formatDate(entry.date, 'medium'),
			entry.description,
			entry.amountMinor === undefined ? '' : formatAmount(entry.amountMinor),
		]),
		total: { label: labels.balanceDue, amount: formatAmount(outstandingMinor) },
	};
	const html = renderDocumentHtml({
		...buildDocumentHeader(client, records.settings, today, localizer),
		title: history.title,
		panels: [
			{ label: labels.amount, value: formatAmount(invoice.amountMinor) },
			{ label: labels.paid, value: formatAmount(receivedMinor) },
			{
				label: labels.credited,
				value: writtenOffMinor > 0 ? formatAmount(writtenOffMinor) : undefined,
			},
			{ label: labels.balanceDue, value: formatAmount(outstandingMinor) },
		],
		tables: [table],
	});
	return { fileName: `${history.title} ${invoice.number} ${today}.pdf`, html };
}
