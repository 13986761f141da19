import { sumBy } from 'es-toolkit/math';

import type { Localizer } from '@/domain/messages/localizer';
import type { InvoiceFacts, MessageFacts } from '@/domain/messages/messageFacts';
import { fillPlaceholders } from '@/domain/messages/placeholders';
import type { Invoice } from '@/types/records';
import { groupByKey } from '@/utils/collections';

/** `INV-0142`, or `INV-0142 (PO 7731)` with a reference. */
export function getInvoiceLabel({
	number,
	reference,
}: Pick<Invoice, 'number' | 'reference'>): string {
	return reference ? `${number} (${reference})` : number;
}

/** Returns the total of each currency, such as `€300.00 and $7.00`. */
function formatTotals(invoices: InvoiceFacts[], { texts, formatMoney }: Localizer): string {
	return [...groupByKey(invoices, ({ invoice }) => invoice.currency)]
		.map(([currency, group]) =>
			formatMoney(
				sumBy(group, (facts) => facts.outstandingMinor),
				currency,
			),
		)
		.join(` ${texts.phrases.conjunction} `);
}

/** A plan's follow-up has no total, because it does not ask for the main invoice's balance. */
function describeTotal(totalText: string, facts: MessageFacts, localizer: Localizer): string {
	if (facts.promise?.isPlan) return '';

	const listedInvoices = [facts, ...facts.includedInvoices];
	return fillPlaceholders(totalText, {
		count: localizer.formatNumber(listedInvoices.length),
		number: facts.invoice.number,
		total: formatTotals(listedInvoices, localizer),
	});
}

function describeInvoice(
	{ invoice, outstandingMinor }: InvoiceFacts,
	localizer: Localizer,
): string {
	const { texts, formatDate, formatMoney } = localizer;
	const date = formatDate(invoice.dueDate, 'long');
	return fillPlaceholders(texts.combined.line, {
		invoice: getInvoiceLabel(invoice),
		amount: formatMoney(outstandingMinor, invoice.currency),
		date,
		on_date: texts.formatOnDate(date),
	});
}

/** Returns a line for each included invoice and the total of all listed ones, or ''. */
export function buildInvoiceList(facts: MessageFacts, localizer: Localizer): string {
	const { includedInvoices } = facts;
	if (includedInvoices.length === 0) return '';

	const { headingForOne, headingForSeveral, total } = localizer.texts.combined;
	const heading = includedInvoices.length === 1 ? headingForOne : headingForSeveral;
	const lines = includedInvoices.map((invoiceFacts) => describeInvoice(invoiceFacts, localizer));
	return [heading, ...lines, '', describeTotal(total, facts, localizer)].join('\n').trimEnd();
}

/** Returns the included invoices' numbers and the total on one line, or ''. */
export function buildShortInvoiceList(facts: MessageFacts, localizer: Localizer): string {
	if (facts.includedInvoices.length === 0) return '';

	const { shortList, shortTotal } = localizer.texts.combined;
	const numbers = facts.includedInvoices.map(({ invoice }) => invoice.number).join(', ');
	const list = fillPlaceholders(shortList, { numbers });
	return `${list} ${describeTotal(shortTotal, facts, localizer)}`.trimEnd();
}
