import type { QueryContext } from '@/domain/context';
import { getIncludedInvoices, type MessageInput } from '@/domain/followUp/reminders';
import {
	describeOutstanding,
	getInvoiceBalance,
	type InvoiceBalance,
} from '@/domain/invoices/balance';
import {
	fillPlaceholders,
	getTemplateBody,
	type PlaceholderValues,
} from '@/domain/messages/templates';
import { findLatestPromise } from '@/domain/promises/promiseState';
import { getClient, getInvoiceRecords } from '@/domain/records/recordIndex';
import { MESSAGE_SUBJECTS } from '@/templates/messageTexts';
import type { Channel, RecordCollections, Settings } from '@/types/records';
import type { Formatter } from '@/utils/formatter';

export interface Message {
	subject: string;
	text: string;
}

interface MessageParts {
	body: string;
	values: PlaceholderValues;
	sender: Pick<Settings, 'senderName' | 'paymentInstructions'>;
	invoiceList?: string;
}

/** A last paragraph of at most 60 characters without a placeholder, such as "Thank you". */
const SIGN_OFF_PATTERN = /\n\s*\n([^\s{}](?:[^\n{}]|\n(?!\s*\n)){0,59})$/;
const THROUGH_AMOUNT_PARAGRAPH = /^[\s\S]*?\{amount\}[\s\S]*?(?=\n\s*\n)/;

function splitSignOff(body: string): { content: string; signOff: string } {
	const match = SIGN_OFF_PATTERN.exec(body);
	return { content: body.slice(0, match?.index), signOff: match?.[1] ?? '' };
}

function hasWholeWords(text: string, words: string): boolean {
	const padWords = (value: string): string => ` ${value} `.replace(/[\s,.!()–—-]+/g, ' ');
	return padWords(text).includes(padWords(words));
}

function appendSignature(signOff: string, senderName: string | undefined): string {
	if (!senderName || hasWholeWords(signOff, senderName)) return signOff;
	if (signOff === '') return senderName;

	const needsComma = !signOff.includes('\n') && /[a-z]$/i.test(signOff);
	return `${signOff}${needsComma ? ',' : ''}\n${senderName}`;
}

/** Splits after the paragraph that states the amount, or else at the end. */
function splitAfterAmount(content: string): { opening: string; request: string } {
	const opening = THROUGH_AMOUNT_PARAGRAPH.exec(content)?.[0] ?? content;
	return { opening, request: content.slice(opening.length).trimStart() };
}

/**
 * Fills in a template. The invoice list follows the amount, so that the request covers every invoice.
 * The payment instructions go before the sign-off.
 */
export function composeMessageText({ body, values, sender, invoiceList }: MessageParts): string {
	const { content, signOff } = splitSignOff(body.trim());
	const { opening, request } = splitAfterAmount(content);
	const paragraphs = [
		fillPlaceholders(opening, values),
		invoiceList,
		fillPlaceholders(request, values),
		sender.paymentInstructions && `Payment instructions:\n${sender.paymentInstructions}`,
		appendSignature(signOff, sender.senderName),
	];
	return paragraphs.filter(Boolean).join('\n\n');
}

function buildInvoiceList(
	mainBalance: InvoiceBalance,
	includedBalances: InvoiceBalance[],
	formatter: Formatter,
): string | undefined {
	if (includedBalances.length === 0) return undefined;

	const subject = includedBalances.length === 1 ? 'This invoice is' : 'These invoices are';
	const lines = includedBalances.map(({ invoice, outstandingMinor }) => {
		const amount = formatter.formatMoney(outstandingMinor, invoice.currency);
		return `• ${invoice.number}: ${amount}, due ${formatter.formatLongDate(invoice.dueDate)}`;
	});
	const totalText = describeOutstanding([mainBalance, ...includedBalances], formatter);
	const totalLine = `Total open, including ${mainBalance.invoice.number}: ${totalText}`;
	return [`${subject} also unpaid:`, ...lines, '', totalLine].join('\n');
}

export function buildMessage(
	records: RecordCollections,
	input: MessageInput & { channel?: Channel },
	{ today, isPro, formatter }: QueryContext,
): Message {
	const { invoiceId, stage } = input;
	const invoiceRecords = getInvoiceRecords(records, invoiceId);
	const { invoice } = invoiceRecords;
	const client = getClient(records, invoice.clientId);
	const balance = getInvoiceBalance(invoiceRecords, today);
	const promise = findLatestPromise(invoiceRecords.promises);
	const values: PlaceholderValues = {
		client: client.greetingName ?? client.name,
		number: invoice.number,
		amount: formatter.formatMoney(balance.outstandingMinor, invoice.currency),
		due_date: formatter.formatLongDate(invoice.dueDate),
		days_overdue: formatter.formatCount(balance.daysOverdue, 'day'),
		promised_date: promise ? formatter.formatLongDate(promise.promisedDate) : '',
	};

	const includedBalances = getIncludedInvoices(records, input, today);
	const invoiceList = buildInvoiceList(balance, includedBalances, formatter);
	const body = getTemplateBody(records.templates, stage, isPro);
	return {
		subject: invoiceList
			? `Reminder: ${formatter.formatCount(includedBalances.length + 1, 'unpaid invoice')}`
			: fillPlaceholders(MESSAGE_SUBJECTS[stage], values),
		text: composeMessageText({ body, values, sender: records.settings, invoiceList }),
	};
}
