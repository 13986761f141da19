import { getClientInvoices } from '@/domain/records/recordIndex';
import type { Invoice, IsoDate, RecordCollections } from '@/types/records';
import { addCalendarDays, countDaysBetween } from '@/utils/calendar';
import { findLatest } from '@/utils/collections';

export const PAYMENT_TERM_DAYS = [0, 7, 14, 30];

export const DEFAULT_PAYMENT_TERM_DAYS = 30;

type InvoiceTerms = Pick<Invoice, 'issueDate' | 'dueDate' | 'currency'>;

/** The values that the user has picked or saved. The others follow from these and the client. */
export interface TermChoices extends Partial<InvoiceTerms> {
	termDays?: number;
}

export function describePaymentTerm(dayCount: number): string {
	return dayCount === 0 ? 'On receipt' : `${dayCount} days`;
}

/** The invoices of one import share `createdAt`, so `issueDate` breaks the tie. */
function findLastInvoice(invoices: readonly Invoice[]): Invoice | undefined {
	return findLatest(invoices, ({ createdAt, issueDate }) => `${createdAt} ${issueDate}`);
}

function getTermDays(invoice: Invoice | undefined): number {
	return invoice ? countDaysBetween(invoice.issueDate, invoice.dueDate) : DEFAULT_PAYMENT_TERM_DAYS;
}

/** Returns a picked due date that precedes the default issue date, which is `today`. */
function findBackdatedDueDate(
	{ issueDate, dueDate }: TermChoices,
	today: IsoDate,
): IsoDate | undefined {
	return !issueDate && dueDate && dueDate < today ? dueDate : undefined;
}

/** A term moves the due date, unless the issue date is the one that was derived. */
export function choosePaymentTerm(
	choices: TermChoices,
	termDays: number,
	today: IsoDate,
): TermChoices {
	return { ...choices, termDays, dueDate: findBackdatedDueDate(choices, today) };
}

/** The term and the currency default to the client's last, else to the last used. */
export function resolveInvoiceTerms(
	records: RecordCollections,
	clientId: string | undefined,
	choices: TermChoices,
	today: IsoDate,
): InvoiceTerms {
	const clientInvoice = findLastInvoice(clientId ? getClientInvoices(records, clientId) : []);
	const termDays =
		choices.termDays ?? getTermDays(clientInvoice ?? findLastInvoice(records.invoices));
	const backdatedDueDate = findBackdatedDueDate(choices, today);
	const issueDate = backdatedDueDate
		? addCalendarDays(backdatedDueDate, -termDays)
		: (choices.issueDate ?? today);
	return {
		issueDate,
		dueDate: choices.dueDate ?? addCalendarDays(issueDate, termDays),
		currency: choices.currency ?? clientInvoice?.currency ?? records.settings.lastCurrency,
	};
}
