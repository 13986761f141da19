import { getGreetingName } from '@/domain/messages/greeting';
import {
	buildInvoiceList,
	buildShortInvoiceList,
	getInvoiceLabel,
} from '@/domain/messages/invoiceList';
import { formatDayCount, type Localizer } from '@/domain/messages/localizer';
import type { MessageFacts } from '@/domain/messages/messageFacts';
import { fillPlaceholders } from '@/domain/messages/placeholders';
import type { Placeholder } from '@/domain/messages/templates';
import type { DateStyle } from '@/templates/messages/languageTexts';
import type { IsoDate } from '@/types/records';
import { addCalendarDays, countDaysBetween } from '@/utils/calendar';
import { isYearImplied } from '@/utils/formatter';

export type PlaceholderValues = Record<Placeholder, string>;

const PAYMENT_REQUEST_DAYS = 5;

function getShortestStyle(date: IsoDate, today: IsoDate): DateStyle {
	return isYearImplied(date, today) ? 'dayAndMonth' : 'long';
}

function formatShortestDate(date: IsoDate, today: IsoDate, { formatDate }: Localizer): string {
	return formatDate(date, getShortestStyle(date, today));
}

/** In English: `yesterday, March 1` within a day of today, else `on March 1`. */
function describeDate(dateText: string, daysAgo: number, { texts }: Localizer): string {
	const { tomorrow, today, yesterday, nearDate } = texts.phrases;
	const dayNames: Record<number, string> = { [-1]: tomorrow, 0: today, 1: yesterday };
	const day = dayNames[daysAgo];
	return day ? fillPlaceholders(nearDate, { day, date: dateText }) : texts.formatOnDate(dateText);
}

/** As `describeDate`, and before yesterday with the age: `on March 1, 4 days ago`. */
function describeDueDate(
	{ invoice, today }: MessageFacts,
	style: DateStyle,
	localizer: Localizer,
): string {
	const daysAgo = countDaysBetween(invoice.dueDate, today);
	const description = describeDate(
		localizer.formatDate(invoice.dueDate, style),
		daysAgo,
		localizer,
	);
	if (daysAgo <= 1) return description;

	const days = formatDayCount(daysAgo, localizer);
	return fillPlaceholders(localizer.texts.phrases.pastDate, { on_date: description, days });
}

function describeLastReminder(
	{ lastReminderDate, today }: MessageFacts,
	localizer: Localizer,
): string {
	if (!lastReminderDate) return '';

	const dateText = formatShortestDate(lastReminderDate, today, localizer);
	const when = describeDate(dateText, countDaysBetween(lastReminderDate, today), localizer);
	return fillPlaceholders(localizer.texts.phrases.lastReminder, { when });
}

function describeReceivedAmount(
	{ invoice, receivedMinor }: MessageFacts,
	{ texts, formatMoney }: Localizer,
): string {
	if (receivedMinor === 0) return '';

	const amount = formatMoney(receivedMinor, invoice.currency);
	return fillPlaceholders(texts.phrases.paymentThanks, { amount });
}

/** The value of a fact that does not apply is ''. */
export function getPlaceholderValues(facts: MessageFacts, localizer: Localizer): PlaceholderValues {
	const { invoice, client, promise, today } = facts;
	const { senderName: name = '', paymentInstructions: instructions = '' } = facts.sender;
	const { texts, formatDate, formatMoney } = localizer;
	const { paymentInstructions, signOff, signOffWithName } = texts.phrases;
	const daysOverdue = Math.max(0, countDaysBetween(invoice.dueDate, today));
	const requestedDate = addCalendarDays(today, PAYMENT_REQUEST_DAYS);
	return {
		client: getGreetingName(client),
		client_full: client.greetingName ?? client.name,
		invoice: getInvoiceLabel(invoice),
		number: invoice.number,
		reference: invoice.reference ?? '',
		amount: formatMoney(facts.outstandingMinor, invoice.currency),
		due_date: formatDate(invoice.dueDate, 'long'),
		when_due: describeDueDate(facts, 'long', localizer),
		days_overdue: formatDayCount(daysOverdue, localizer),
		pay_by: texts.formatByDate(formatDate(requestedDate, 'dayAndMonth')),
		promised_date: promise ? formatDate(promise.promisedDate, 'long') : '',
		promised_amount: promise ? formatMoney(promise.overdueMinor, invoice.currency) : '',
		payment_thanks: describeReceivedAmount(facts, localizer),
		last_reminder: describeLastReminder(facts, localizer),
		invoice_list: buildInvoiceList(facts, localizer),
		payment_instructions: instructions && fillPlaceholders(paymentInstructions, { instructions }),
		sign_off: name ? fillPlaceholders(signOffWithName, { name }) : signOff,
		signature: name,
	};
}

/** For Text and WhatsApp: no year where it is implied, and the invoice list on one line. */
export function getShortPlaceholderValues(
	facts: MessageFacts,
	localizer: Localizer,
): PlaceholderValues {
	const { invoice, promise, today } = facts;
	return {
		...getPlaceholderValues(facts, localizer),
		due_date: formatShortestDate(invoice.dueDate, today, localizer),
		when_due: describeDueDate(facts, getShortestStyle(invoice.dueDate, today), localizer),
		promised_date: promise ? formatShortestDate(promise.promisedDate, today, localizer) : '',
		invoice_list: buildShortInvoiceList(facts, localizer),
	};
}
