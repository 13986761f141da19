import type { QueryContext } from '@/domain/context';
import { getInvoiceBalance } from '@/domain/invoices/balance';
import { findOpenPromise } from '@/domain/promises/promiseState';
import {
	getActiveInvoices,
	getClient,
	getInvoiceRecords,
	joinInvoiceRecords,
} from '@/domain/records/recordIndex';
import type { TextFile } from '@/types/files';
import type { Invoice, IsoDate, Payment, RecordCollections } from '@/types/records';
import { compareDates } from '@/utils/calendar';
import { addFormulaGuard, formatCsv } from '@/utils/csv';
import { toDecimalText } from '@/utils/money';

export type ExportScope = 'active-invoices' | 'all-invoices' | 'payments';

export const EXPORT_WATERMARK = 'Exported with the free version of the app';

export const INVOICE_EXPORT_COLUMNS = [
	'number',
	'client',
	'issue_date',
	'due_date',
	'currency',
	'amount',
	'paid',
	'outstanding',
	'status',
	'days_overdue',
	'promised_date',
];

export const PAYMENT_EXPORT_COLUMNS = ['number', 'client', 'date', 'currency', 'amount', 'note'];

function buildInvoiceRow(records: RecordCollections, invoice: Invoice, today: IsoDate): string[] {
	const { amountMinor, currency } = invoice;
	const invoiceRecords = joinInvoiceRecords(records, invoice);
	const { receivedMinor, outstandingMinor, daysOverdue } = getInvoiceBalance(invoiceRecords, today);
	return [
		addFormulaGuard(invoice.number),
		addFormulaGuard(getClient(records, invoice.clientId).name),
		invoice.issueDate,
		invoice.dueDate,
		currency,
		toDecimalText(amountMinor, currency),
		toDecimalText(receivedMinor, currency),
		toDecimalText(outstandingMinor, currency),
		invoice.status,
		String(daysOverdue),
		findOpenPromise(invoiceRecords.promises)?.promisedDate ?? '',
	];
}

function buildPaymentRow(records: RecordCollections, payment: Payment): string[] {
	const { invoice } = getInvoiceRecords(records, payment.invoiceId);
	return [
		addFormulaGuard(invoice.number),
		addFormulaGuard(getClient(records, invoice.clientId).name),
		payment.isDateEstimated ? '' : payment.date,
		invoice.currency,
		toDecimalText(payment.amountMinor, invoice.currency),
		addFormulaGuard(payment.note ?? ''),
	];
}

function getScopeInvoices({ invoices }: RecordCollections, scope: ExportScope): Invoice[] {
	return scope === 'active-invoices' ? getActiveInvoices(invoices) : invoices;
}

function buildRows(records: RecordCollections, scope: ExportScope, today: IsoDate): string[][] {
	if (scope === 'payments') {
		const paymentRows = [...records.payments]
			.sort((first, second) => compareDates(first.date, second.date))
			.map((payment) => buildPaymentRow(records, payment));
		return [PAYMENT_EXPORT_COLUMNS, ...paymentRows];
	}

	const invoiceRows = [...getScopeInvoices(records, scope)]
		.sort((first, second) => compareDates(first.issueDate, second.issueDate))
		.map((invoice) => buildInvoiceRow(records, invoice, today));
	return [INVOICE_EXPORT_COLUMNS, ...invoiceRows];
}

/** Excludes the header and the watermark. */
export function countExportRows(records: RecordCollections, scope: ExportScope): number {
	return scope === 'payments' ? records.payments.length : getScopeInvoices(records, scope).length;
}

export function createExport(
	records: RecordCollections,
	scope: ExportScope,
	{ today, isPro }: QueryContext,
): TextFile {
	const rows = buildRows(records, scope, today);
	return {
		fileName: `dueward-${scope}-${today}.csv`,
		mimeType: 'text/csv',
		text: formatCsv(isPro ? rows : [...rows, [EXPORT_WATERMARK]]),
	};
}
