import { getBalanceStatus, getOutstandingMinor } from '@/domain/invoices/balance';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import type { ProblemHandler, RecordProblem } from '@/domain/records/recordProblems';
import { setInvoiceFields } from '@/domain/records/recordUpdates';
import type { Invoice, PaymentPromise } from '@/types/records';

/** Reports each violation, and returns the records without it: the same reference if there is none. */
type InvoiceRule = (invoiceRecords: InvoiceRecords, onProblem: ProblemHandler) => InvoiceRecords;

function createProblem(
	invoice: Invoice,
	predicate: string,
	recordType: RecordProblem['recordType'] = 'invoices',
	repair: RecordProblem['repair'] = 'corrected',
): RecordProblem {
	const description = `invoice ${invoice.number} ${predicate}`;
	return { recordType, repair, description, invoiceId: invoice.id };
}

const correctIssueDate: InvoiceRule = (invoiceRecords, onProblem) => {
	const { invoice } = invoiceRecords;
	if (invoice.issueDate <= invoice.dueDate) return invoiceRecords;

	onProblem(createProblem(invoice, 'is due before its issue date'));
	return setInvoiceFields(invoiceRecords, { issueDate: invoice.dueDate });
};

const removeOverpayments: InvoiceRule = (invoiceRecords, onProblem) => {
	if (getOutstandingMinor(invoiceRecords) >= 0) return invoiceRecords;

	const { invoice } = invoiceRecords;
	let remainingMinor = invoice.amountMinor;
	let validRecords = invoiceRecords;
	for (const name of ['payments', 'writeOffs'] as const) {
		const keptItems = invoiceRecords[name].filter(({ amountMinor }) => {
			const isWithinBalance = amountMinor <= remainingMinor;
			if (isWithinBalance) remainingMinor -= amountMinor;
			else onProblem(createProblem(invoice, 'has payments above its amount', name, 'dropped'));
			return isWithinBalance;
		});
		validRecords = { ...validRecords, [name]: keptItems };
	}
	return validRecords;
};

const correctStatus: InvoiceRule = (invoiceRecords, onProblem) => {
	const { invoice } = invoiceRecords;
	const status = getBalanceStatus(invoiceRecords);
	if (invoice.status === 'archived' || invoice.status === status) return invoiceRecords;

	onProblem(createProblem(invoice, "has a status that doesn't match its payments"));
	return setInvoiceFields(invoiceRecords, { status });
};

const clearEarlierOpenPromises: InvoiceRule = (invoiceRecords, onProblem) => {
	const { invoice, promises } = invoiceRecords;
	const earlierPromises = promises.filter(({ state }) => state === 'open').slice(0, -1);
	if (earlierPromises.length === 0) return invoiceRecords;

	onProblem(createProblem(invoice, 'has more than one open promise', 'promises'));
	const clearPromise = (promise: PaymentPromise): PaymentPromise =>
		earlierPromises.includes(promise) ? { ...promise, state: 'cleared' } : promise;
	return { ...invoiceRecords, promises: promises.map(clearPromise) };
};

function isMissing(items: readonly { id: string }[], id: string): boolean {
	return !items.some((item) => item.id === id);
}

const removeDanglingEvents: InvoiceRule = (invoiceRecords, onProblem) => {
	const { invoice, events, payments, writeOffs, promises } = invoiceRecords;
	const validEvents = events.filter((event) => {
		const isAmountMissing =
			('paymentId' in event && isMissing(payments, event.paymentId)) ||
			('writeOffId' in event && isMissing(writeOffs, event.writeOffId));
		const isPromiseMissing = 'promiseId' in event && isMissing(promises, event.promiseId);
		if (!isAmountMissing && !isPromiseMissing) return true;

		const predicate = 'is missing a payment or a promise';
		onProblem({ ...createProblem(invoice, predicate, 'events', 'dropped'), isAmountMissing });
		return false;
	});
	if (validEvents.length === events.length) return invoiceRecords;
	return { ...invoiceRecords, events: validEvents };
};

/** A rule can rely on those before it. */
const INVOICE_RULES = [
	correctIssueDate,
	removeOverpayments,
	correctStatus,
	clearEarlierOpenPromises,
	removeDanglingEvents,
];

/** The part of `enforceIntegrity` that concerns one invoice. */
export function enforceInvoiceIntegrity(
	invoiceRecords: InvoiceRecords,
	onProblem: ProblemHandler,
): InvoiceRecords {
	let validRecords = invoiceRecords;
	for (const applyRule of INVOICE_RULES) validRecords = applyRule(validRecords, onProblem);
	return validRecords;
}
