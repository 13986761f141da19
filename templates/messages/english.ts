import { format } from 'date-fns/format';

import type { LanguageTexts } from '@/templates/messages/languageTexts';

const MONTH_FIRST_PATTERNS = { long: 'MMMM d, y', dayAndMonth: 'MMMM d', medium: 'MMM d, y' };
const DAY_FIRST_PATTERNS = { long: 'd MMMM y', dayAndMonth: 'd MMMM', medium: 'd MMM y' };

/** The regions whose English puts the month first in Unicode CLDR. */
const MONTH_FIRST_REGIONS = new Set('AS BI CA GU MH MP PH PR UM US VI'.split(' '));

export const ENGLISH_TEXTS: LanguageTexts = {
	formatDate: (date, style, region = 'US') =>
		format(
			date,
			(MONTH_FIRST_REGIONS.has(region) ? MONTH_FIRST_PATTERNS : DAY_FIRST_PATTERNS)[style],
		),
	formatOnDate: (dateText) => `on ${dateText}`,
	formatByDate: (dateText) => `by ${dateText}`,
	phrases: {
		greeting: 'Hello {client},',
		today: 'today',
		tomorrow: 'tomorrow',
		yesterday: 'yesterday',
		oneDay: '1 day',
		days: '{count} days',
		nearDate: '{day}, {date}',
		pastDate: '{on_date}, {days} ago',
		paymentThanks: 'Thank you for the {amount} received so far.',
		lastReminder: 'I sent you a reminder {when}.',
		paymentInstructions: 'Payment instructions:\n{instructions}',
		signOff: 'Thank you',
		signOffWithName: 'Thank you,\n{name}',
		conjunction: 'and',
	},
	variants: {
		pre_due: {
			subject: 'Invoice {invoice} is due on {due_date}',
			opening:
				'A quick note that invoice {invoice} is due {when_due}. {payment_thanks} The open balance is {amount}.',
			request: 'If you need anything from me to process it, just let me know.',
			short:
				'a quick note that invoice {invoice} is due {when_due}. {payment_thanks} The open balance is {amount}.',
		},
		friendly: {
			subject: 'Reminder: invoice {invoice}',
			opening:
				'A friendly reminder that invoice {invoice} was due {when_due}. {payment_thanks} The open balance is {amount}. {last_reminder}',
			request:
				"Could you arrange payment {pay_by}? If it's already on its way, please disregard this note.",
			short:
				'a friendly reminder that invoice {invoice} was due {when_due}. {payment_thanks} {last_reminder} Could you pay the {amount} balance {pay_by}?',
		},
		firm: {
			subject: 'Overdue: invoice {invoice}',
			opening:
				'Invoice {invoice} was due on {due_date} and is now {days_overdue} overdue. {payment_thanks} The open balance is {amount}. {last_reminder}',
			request:
				"Please arrange payment {pay_by}, or tell me the date I can expect it. If something is holding it up, I'd like to know.",
			short:
				'invoice {invoice} was due {when_due}. {payment_thanks} {last_reminder} Please pay the {amount} balance {pay_by}, or tell me when to expect it.',
		},
		second_firm: {
			subject: 'Still overdue: invoice {invoice}',
			opening:
				'Invoice {invoice} has still not been settled. It was due on {due_date} and is now {days_overdue} overdue. {payment_thanks} The open balance is {amount}. {last_reminder}',
			request:
				'I now need to get this resolved. Please pay {pay_by} and reply to confirm that the payment is scheduled. If someone else handles your payments, please tell me who to contact.',
			short:
				'invoice {invoice} is still open. It was due {when_due}. {payment_thanks} {last_reminder} Please confirm that you will pay {amount} {pay_by}.',
		},
		final: {
			subject: 'Final reminder: invoice {invoice}',
			opening:
				'This is a final reminder that invoice {invoice}, due on {due_date}, is now {days_overdue} overdue. {payment_thanks} The open balance is {amount}. {last_reminder}',
			request:
				"Please pay in full {pay_by}. If you can't, contact me today so that we can agree on how to settle it.",
			short:
				'a final reminder that invoice {invoice} was due {when_due}. {payment_thanks} {last_reminder} Please pay the {amount} balance {pay_by}, or call me today.',
		},
		promise_follow_up: {
			subject: 'Payment for invoice {invoice}',
			opening:
				'I had noted {promised_date} as the payment date for invoice {invoice}. {payment_thanks} My records still show an open balance of {amount}. {last_reminder}',
			request:
				'Could you check on it and send {promised_amount} {pay_by}? If it has been sent, or if you need a new date, please let me know.',
			short:
				'I had noted {promised_date} as the payment date for invoice {invoice}. {payment_thanks} {last_reminder} Could you send {promised_amount} {pay_by}?',
		},
		missed_instalment: {
			subject: 'Payment plan for invoice {invoice}',
			opening:
				"I'm writing about our payment plan for invoice {invoice}. {payment_thanks} The payment planned for {promised_date} is still open, and the plan is now {promised_amount} behind. {last_reminder}",
			request:
				'Could you send {promised_amount} {pay_by} to catch up? If the plan no longer works for you, please let me know.',
			short:
				'our payment plan for invoice {invoice} is {promised_amount} behind. {last_reminder} Could you catch up {pay_by}? {payment_thanks}',
		},
	},
	combined: {
		subject: 'Reminder: {count} unpaid invoices',
		finalSubject: 'Final reminder: {count} unpaid invoices',
		headingForOne: 'This invoice is also unpaid:',
		headingForSeveral: 'These invoices are also unpaid:',
		line: '• {invoice}: {amount}, due {date}',
		shortList: 'Also open: {numbers}.',
		total: 'Total of these {count} invoices, including {number}: {total}',
		shortTotal: 'Total of these {count} invoices: {total}.',
	},
	labels: {
		client: 'For',
		sender: 'From',
		invoice: 'Invoice',
		issueDate: 'Issued',
		dueDate: 'Due',
		date: 'Date',
		description: 'Description',
		amount: 'Amount',
		paid: 'Paid',
		credited: 'Credited',
		balanceDue: 'Balance due',
		discount: 'Discount',
		credit: 'Credit',
	},
	statement: {
		title: 'Statement',
		overdueAmount: '{amount} overdue',
		paymentInstructions: 'Payment instructions',
		openInvoices: 'Open invoices',
		payments: 'Payments received',
		credits: 'Discounts and credits',
		overdue: 'Overdue',
		balance: 'Balance',
		total: 'Total',
		footnote: 'Payments since {date} are listed, and any earlier ones on open invoices.',
	},
	history: {
		title: 'Invoice history',
		issued: 'Invoice issued',
		due: 'Payment due',
		reminders: {
			pre_due: 'Note about the due date sent',
			friendly: 'Friendly reminder sent',
			firm: 'Reminder sent',
			final: 'Final reminder sent',
			promise_follow_up: 'Reminder of the promised payment sent',
		},
		channels: { email: 'by email', text: 'by text message', whatsapp: 'by WhatsApp' },
		call: 'Phone call',
		unansweredCall: 'Phone call, no answer',
		promise: 'Payment promised {by_date}',
		promiseWithAmount: '{amount} promised {by_date}',
		plan: 'Payment plan agreed: {amount} {interval}, first payment {by_date}',
		planIntervals: { weekly: 'every week', biweekly: 'every 2 weeks', monthly: 'every month' },
		promiseBroken: 'Promised payment not received in full',
		promiseCleared: 'Promised date no longer applies',
		payment: 'Payment received',
	},
};
