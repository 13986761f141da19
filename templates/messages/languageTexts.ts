import type { MessageStage } from '@/types/records';

/** `second_firm` is step 3. `missed_instalment` is the promise follow-up of a payment plan. */
export type MessageVariant = MessageStage | 'second_firm' | 'missed_instalment';

/** In English: `March 5, 2027`, `March 5` and `Mar 5, 2027`. */
export type DateStyle = 'long' | 'dayAndMonth' | 'medium';

/**
 * Uses the placeholders of a template. Any variant can be the first message about an invoice, so
 * only `{last_reminder}` may refer to an earlier one.
 */
interface VariantTexts {
	subject: string;
	/** The paragraph between the greeting and the invoice list. */
	opening: string;
	/** The paragraph between the invoice list and the payment instructions. */
	request: string;
	/** For Text and WhatsApp. It continues the greeting's line. */
	short: string;
}

interface Phrases {
	/** Holds at any time of day. */
	greeting: string;
	today: string;
	tomorrow: string;
	yesterday: string;
	oneDay: string;
	days: string;
	/** `{day}` is today, tomorrow or yesterday. */
	nearDate: string;
	pastDate: string;
	paymentThanks: string;
	lastReminder: string;
	paymentInstructions: string;
	signOff: string;
	signOffWithName: string;
	/** Joins the totals of several currencies. */
	conjunction: string;
}

/** For a message that lists further invoices. */
interface CombinedTexts {
	subject: string;
	finalSubject: string;
	headingForOne: string;
	headingForSeveral: string;
	line: string;
	shortList: string;
	total: string;
	shortTotal: string;
}

/** Shared by the statement and the history. */
interface DocumentLabels {
	client: string;
	sender: string;
	invoice: string;
	issueDate: string;
	dueDate: string;
	date: string;
	description: string;
	amount: string;
	paid: string;
	credited: string;
	balanceDue: string;
	discount: string;
	credit: string;
}

interface StatementTexts {
	title: string;
	overdueAmount: string;
	paymentInstructions: string;
	openInvoices: string;
	payments: string;
	credits: string;
	overdue: string;
	balance: string;
	total: string;
	footnote: string;
}

interface HistoryTexts {
	title: string;
	issued: string;
	due: string;
	/** `firm` names no tone. */
	reminders: Record<MessageStage, string>;
	channels: Record<'email' | 'text' | 'whatsapp', string>;
	call: string;
	unansweredCall: string;
	promise: string;
	promiseWithAmount: string;
	plan: string;
	planIntervals: Record<'weekly' | 'biweekly' | 'monthly', string>;
	promiseBroken: string;
	promiseCleared: string;
	payment: string;
}

/** Everything that a client reads, in one language and in the formal address. */
export interface LanguageTexts {
	/** `region` is the device's, if the device is in this language. */
	formatDate: (date: Date, style: DateStyle, region?: string) => string;
	/** Turns `March 5` into `on March 5`. */
	formatOnDate: (dateText: string) => string;
	/** Turns `March 5` into `by March 5`. */
	formatByDate: (dateText: string) => string;
	phrases: Phrases;
	variants: Record<MessageVariant, VariantTexts>;
	combined: CombinedTexts;
	labels: DocumentLabels;
	statement: StatementTexts;
	history: HistoryTexts;
}
