import { getActiveBalances } from '@/domain/clients/clientSummaries';
import type { QueryContext } from '@/domain/context';
import { getCurrencyTotal, type InvoiceBalance } from '@/domain/invoices/balance';
import { getClient, getClientInvoices, joinInvoiceRecords } from '@/domain/records/recordIndex';
import { renderStatementHtml, type StatementAccount } from '@/templates/statementHtml';
import type { Invoice, IsoDate, Payment, RecordCollections } from '@/types/records';
import { addCalendarDays, compareDates } from '@/utils/calendar';
import type { Formatter } from '@/utils/formatter';
import { sumAmounts } from '@/utils/money';

const PAYMENT_PERIOD_DAYS = 365;
const EMPTY_CELL = '–';

interface InvoicePayment {
	invoice: Invoice;
	payment: Payment;
}

/** Returns, oldest first, the payments on open invoices and all others since `startDate`. */
function getListedPayments(
	records: RecordCollections,
	clientId: string,
	startDate: IsoDate,
): InvoicePayment[] {
	return getClientInvoices(records, clientId)
		.flatMap((invoice) =>
			joinInvoiceRecords(records, invoice).payments.map((payment) => ({ invoice, payment })),
		)
		.filter(({ invoice, payment }) => invoice.status === 'active' || payment.date >= startDate)
		.sort((first, second) => compareDates(first.payment.date, second.payment.date));
}

// Notes are private to the user, so no row contains one.
function buildAccount(
	currency: string,
	balances: InvoiceBalance[],
	payments: InvoicePayment[],
	{ formatMoney, formatMediumDate, formatCount }: Formatter,
): StatementAccount {
	const formatAmount = (amountMinor: number): string => formatMoney(amountMinor, currency);
	const total = getCurrencyTotal(currency, balances);
	return {
		currency,
		balance: formatAmount(total.outstandingMinor),
		overdueBalance: total.overdueMinor > 0 ? formatAmount(total.overdueMinor) : undefined,
		invoiceRows: balances.map(({ invoice, receivedMinor, outstandingMinor, daysOverdue }) => [
			invoice.number,
			formatMediumDate(invoice.issueDate),
			formatMediumDate(invoice.dueDate),
			daysOverdue > 0 ? formatCount(daysOverdue, 'day') : EMPTY_CELL,
			formatAmount(invoice.amountMinor),
			formatAmount(receivedMinor),
			formatAmount(outstandingMinor),
		]),
		paymentRows: payments.map(({ invoice, payment }) => [
			invoice.number,
			payment.isDateEstimated ? EMPTY_CELL : formatMediumDate(payment.date),
			formatAmount(payment.amountMinor),
		]),
		paymentTotal: formatAmount(sumAmounts(payments.map(({ payment }) => payment))),
	};
}

export function buildStatementFile(
	records: RecordCollections,
	clientId: string,
	{ today, formatter }: QueryContext,
): { fileName: string; html: string } {
	const { name: clientName } = getClient(records, clientId);
	const { senderName, paymentInstructions } = records.settings;
	const startDate = addCalendarDays(today, -PAYMENT_PERIOD_DAYS);
	const balances = getActiveBalances(records, clientId, today);
	const payments = getListedPayments(records, clientId, startDate);

	const listedInvoices = [...balances, ...payments].map(({ invoice }) => invoice);
	// With nothing to list, the statement shows a zero balance instead of an empty page.
	const invoices =
		listedInvoices.length > 0 ? listedInvoices : getClientInvoices(records, clientId);
	const currencies = new Set(invoices.map(({ currency }) => currency));
	const accounts = [...currencies].map((currency) => {
		const isInCurrency = (item: { invoice: Invoice }): boolean =>
			item.invoice.currency === currency;
		const currencyPayments = payments.filter(isInCurrency);
		return buildAccount(currency, balances.filter(isInCurrency), currencyPayments, formatter);
	});

	const paymentScope = `Payments since ${formatter.formatLongDate(startDate)} are listed, and any earlier ones on open invoices.`;
	const html = renderStatementHtml({
		clientName,
		senderName,
		paymentInstructions,
		date: formatter.formatLongDate(today),
		accounts,
		footnote: payments.length > 0 ? paymentScope : undefined,
	});
	return { fileName: `Statement ${clientName} ${today}.pdf`, html };
}
