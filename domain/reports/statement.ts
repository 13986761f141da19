import { sortBy, uniq } from 'es-toolkit/array';

import { getActiveBalances } from '@/domain/clients/clientSummaries';
import type { QueryContext } from '@/domain/context';
import {
	getCurrencyTotal,
	getOutstandingMinor,
	type InvoiceBalance,
	sumOutstanding,
} from '@/domain/invoices/balance';
import {
	buildDocumentHeader,
	EMPTY_CELL,
	formatPaymentDate,
	getWriteOffLabel,
	omitBadDebt,
} from '@/domain/messages/documents';
import { getInvoiceLabel } from '@/domain/messages/invoiceList';
import { getClientLanguage } from '@/domain/messages/languages';
import { createLocalizer, formatDayCount, type Localizer } from '@/domain/messages/localizer';
import { fillPlaceholders } from '@/domain/messages/placeholders';
import { getClient, getClientInvoices, joinInvoiceRecords } from '@/domain/records/recordIndex';
import {
	type DocumentColumn,
	type DocumentPanel,
	type DocumentTable,
	renderDocumentHtml,
} from '@/templates/documentHtml';
import type { PdfFile } from '@/types/files';
import type { Invoice, IsoDate, Payment, RecordCollections, WriteOff } from '@/types/records';
import { addCalendarDays } from '@/utils/calendar';
import { sumAmounts } from '@/utils/money';
import { joinDetails } from '@/utils/text';

/** The part of a statement that is in one currency. */
interface Account {
	currency: string;
	balances: InvoiceBalance[];
	payments: (Payment & { invoice: Invoice })[];
	writeOffs: (WriteOff & { invoice: Invoice })[];
}

const PAYMENT_PERIOD_DAYS = 365;

/** Lists the payments and write-offs of open invoices, and those of paid ones since `startDate`. */
function getAccounts(
	records: RecordCollections,
	clientId: string,
	startDate: IsoDate,
	today: IsoDate,
): Account[] {
	const invoices = getClientInvoices(records, clientId);
	const unarchivedRecords = invoices
		.filter(({ status }) => status !== 'archived')
		.map((invoice) => omitBadDebt(joinInvoiceRecords(records, invoice)));
	const isListed = ({ invoice, date }: { invoice: Invoice; date: IsoDate }): boolean =>
		invoice.status === 'active' || date >= startDate;

	const balances = getActiveBalances(records, clientId, today);
	const payments = unarchivedRecords
		.flatMap((item) => item.payments.map((payment) => ({ ...payment, invoice: item.invoice })))
		.filter(isListed);
	const writeOffs = unarchivedRecords
		.flatMap((item) => item.writeOffs.map((writeOff) => ({ ...writeOff, invoice: item.invoice })))
		.filter(isListed);

	const listedInvoices = [...balances, ...payments, ...writeOffs].map(({ invoice }) => invoice);
	// With nothing to list, the statement shows a zero balance instead of an empty page.
	const currencies = (listedInvoices.length > 0 ? listedInvoices : invoices).map(
		({ currency }) => currency,
	);
	return uniq(currencies).map((currency) => {
		const isInCurrency = (item: { invoice: Invoice }): boolean =>
			item.invoice.currency === currency;
		return {
			currency,
			balances: balances.filter(isInCurrency),
			payments: sortBy(payments.filter(isInCurrency), ['date']),
			writeOffs: sortBy(writeOffs.filter(isInCurrency), ['date']),
		};
	});
}

function buildPanel(
	{ currency, balances }: Account,
	{ texts, formatMoney }: Localizer,
): DocumentPanel {
	const { outstandingMinor, overdueMinor } = getCurrencyTotal(currency, balances);
	const amount = formatMoney(overdueMinor, currency);
	return {
		label: joinDetails(texts.labels.balanceDue, currency),
		value: formatMoney(outstandingMinor, currency),
		warning:
			overdueMinor > 0 ? fillPlaceholders(texts.statement.overdueAmount, { amount }) : undefined,
	};
}

function buildInvoiceTable({ currency, balances }: Account, localizer: Localizer): DocumentTable {
	const { texts, formatDate, formatMoney } = localizer;
	const { labels, statement } = texts;
	const hasWriteOffs = balances.some(({ writtenOffMinor }) => writtenOffMinor > 0);
	const amountColumns = (
		[
			{ heading: labels.amount, field: 'amountMinor' },
			{ heading: labels.paid, field: 'receivedMinor' },
			{ heading: labels.credited, field: 'writtenOffMinor' },
			{ heading: statement.balance, field: 'outstandingMinor' },
		] as const
	).filter(({ field }) => hasWriteOffs || field !== 'writtenOffMinor');
	return {
		title: joinDetails(statement.openInvoices, currency),
		columns: [
			{ heading: labels.invoice, kind: 'invoice' },
			{ heading: labels.issueDate, kind: 'text' },
			{ heading: labels.dueDate, kind: 'text' },
			{ heading: statement.overdue, kind: 'text' },
			...amountColumns.map(({ heading }): DocumentColumn => ({ heading, kind: 'amount' })),
		],
		rows: balances.map((balance) => [
			getInvoiceLabel(balance.invoice),
			formatDate(balance.invoice.issueDate, 'medium'),
			formatDate(balance.invoice.dueDate, 'medium'),
			balance.daysOverdue > 0 ? formatDayCount(balance.daysOverdue, localizer) : EMPTY_CELL,
			...amountColumns.map(({ field }) => formatMoney(balance[field], currency)),
		]),
		total: { label: statement.total, amount: formatMoney(sumOutstanding(balances), currency) },
	};
}

function buildPaymentTable({ currency, payments }: Account, localizer: Localizer): DocumentTable {
	const { labels, statement } = localizer.texts;
	return {
		title: joinDetails(statement.payments, currency),
		columns: [
			{ heading: labels.invoice, kind: 'invoice' },
			{ heading: labels.date, kind: 'text' },
			{ heading: labels.amount, kind: 'amount' },
		],
		rows: payments.map((payment) => [
			payment.invoice.number,
			formatPaymentDate(payment, localizer),
			localizer.formatMoney(payment.amountMinor, currency),
		]),
		total: {
			label: statement.total,
			amount: localizer.formatMoney(sumAmounts(payments), currency),
		},
	};
}

function buildWriteOffTable({ currency, writeOffs }: Account, localizer: Localizer): DocumentTable {
	const { labels, statement } = localizer.texts;
	return {
		title: joinDetails(statement.credits, currency),
		columns: [
			{ heading: labels.invoice, kind: 'invoice' },
			{ heading: labels.date, kind: 'text' },
			{ heading: labels.description, kind: 'text' },
			{ heading: labels.amount, kind: 'amount' },
		],
		rows: writeOffs.map((writeOff) => [
			writeOff.invoice.number,
			localizer.formatDate(writeOff.date, 'medium'),
			getWriteOffLabel(writeOff, localizer),
			localizer.formatMoney(writeOff.amountMinor, currency),
		]),
		total: {
			label: statement.total,
			amount: localizer.formatMoney(sumAmounts(writeOffs), currency),
		},
	};
}

/** Returns the debts that a statement omits, including those written off as "Won't be paid". */
export function getUnpaidArchivedInvoices(records: RecordCollections, clientId: string): Invoice[] {
	return getClientInvoices(records, clientId)
		.filter(({ status }) => status === 'archived')
		.filter(
			(invoice) => getOutstandingMinor(omitBadDebt(joinInvoiceRecords(records, invoice))) > 0,
		);
}

export function buildStatementFile(
	records: RecordCollections,
	clientId: string,
	context: QueryContext,
): PdfFile {
	const { today } = context;
	const client = getClient(records, clientId);
	const localizer = createLocalizer(records, getClientLanguage(client, context.locale), context);
	const { statement } = localizer.texts;
	const startDate = addCalendarDays(today, -PAYMENT_PERIOD_DAYS);
	const accounts = getAccounts(records, clientId, startDate, today);
	const footnote = fillPlaceholders(statement.footnote, {
		date: localizer.formatDate(startDate, 'long'),
	});

	const html = renderDocumentHtml({
		...buildDocumentHeader(client, records.settings, today, localizer),
		title: statement.title,
		panels: accounts.map((account) => buildPanel(account, localizer)),
		instructions: {
			label: statement.paymentInstructions,
			value: records.settings.paymentInstructions,
		},
		tables: accounts.flatMap((account) => [
			buildInvoiceTable(account, localizer),
			buildPaymentTable(account, localizer),
			buildWriteOffTable(account, localizer),
		]),
		footnote: accounts.some(({ payments }) => payments.length > 0) ? footnote : undefined,
	});
	return { fileName: `${statement.title} ${client.name} ${today}.pdf`, html };
}
