import { getActiveBalances } from '@/domain/clients/clientSummaries';
import type { QueryContext } from '@/domain/context';
import { findActivePause } from '@/domain/followUp/pauseState';
import { findPendingPromise } from '@/domain/followUp/pendingPromise';
import { isMessageDue, type Queue } from '@/domain/followUp/queue';
import { getRecordedStep, STEP_STAGES } from '@/domain/followUp/sequence';
import { getCurrentStep, getStageSteps } from '@/domain/followUp/stages';
import { findLastFollowUp } from '@/domain/history/events';
import { type InvoiceBalance } from '@/domain/invoices/balance';
import {
	getInvoiceRecords,
	type InvoiceRecords,
	joinInvoiceRecords,
} from '@/domain/records/recordIndex';
import type { Invoice, IsoDate, Pause, RecordCollections, ReminderStep } from '@/types/records';

/** The invoices that a message or call is about. */
export interface ContactScope {
	invoiceId: string;
	/** Other invoices of the same client. */
	includedInvoiceIds?: readonly string[];
}

export type OmissionReason = Pause['reason'] | 'promised' | 'payment_plan' | 'later_stage';

export interface OmittedInvoice extends InvoiceBalance {
	reason: OmissionReason;
}

/** The client's other overdue invoices, oldest first. */
export interface OtherInvoiceGroups {
	includable: InvoiceBalance[];
	omitted: OmittedInvoice[];
}

/** Returns the client's other overdue invoices, oldest first. */
function getOtherOverdueInvoices(
	records: RecordCollections,
	invoice: Invoice,
	today: IsoDate,
): InvoiceBalance[] {
	return getActiveBalances(records, invoice.clientId, today).filter(
		(other) => other.invoice.id !== invoice.id && other.daysOverdue > 0,
	);
}

/** Returns those of `includedInvoiceIds` that are other overdue invoices of the client. */
export function getIncludedInvoices(
	records: RecordCollections,
	{ invoiceId, includedInvoiceIds }: ContactScope,
	today: IsoDate,
): InvoiceBalance[] {
	const includedIds = new Set(includedInvoiceIds);
	const mainInvoice = getInvoiceRecords(records, invoiceId).invoice;
	const balances = getOtherOverdueInvoices(records, mainInvoice, today);
	return balances.filter(({ invoice }) => includedIds.has(invoice.id));
}

function findOmissionReason(
	invoiceRecords: InvoiceRecords,
	mainStep: ReminderStep,
	today: IsoDate,
): OmissionReason | undefined {
	const pause = findActivePause(invoiceRecords.invoice, today);
	if (pause) return pause.reason;

	// The list states whole balances, but a missed instalment's follow-up asks only for what is overdue.
	const promise = findPendingPromise(invoiceRecords, today);
	if (promise?.plan) return 'payment_plan';
	if (promise?.state === 'open') return 'promised';

	// No invoice gets a softer tone than it has already had.
	const lastStepOfMainStage = Math.max(...getStageSteps(STEP_STAGES[mainStep]));
	if (getRecordedStep(invoiceRecords, today) > lastStepOfMainStage) return 'later_stage';
	return undefined;
}

/** Separates the invoices that a message about `invoice` can list from those that it cannot. */
export function groupOtherInvoices(
	records: RecordCollections,
	invoice: Invoice,
	context: QueryContext,
): OtherInvoiceGroups {
	const { today } = context;
	const mainStep = getCurrentStep(joinInvoiceRecords(records, invoice), context);
	const groups: OtherInvoiceGroups = { includable: [], omitted: [] };
	for (const balance of getOtherOverdueInvoices(records, invoice, today)) {
		const otherRecords = joinInvoiceRecords(records, balance.invoice);
		const reason = findOmissionReason(otherRecords, mainStep, today);
		if (reason) groups.omitted.push({ ...balance, reason });
		else groups.includable.push(balance);
	}
	return groups;
}

/** Returns true if the invoice was last listed in a combined message and is not ahead of `step`. */
function isInCombinedSequence(
	invoiceRecords: InvoiceRecords,
	step: ReminderStep,
	context: QueryContext,
): boolean {
	const followUp = findLastFollowUp(invoiceRecords.events, context.today);
	if (followUp?.kind !== 'reminder_sent' || followUp.mainInvoiceNumber === undefined) return false;
	return getCurrentStep(invoiceRecords, context) <= step;
}

/**
 * Returns true for the client's first message of the day, if an includable invoice needs one too.
 * A reminder also keeps the invoices that were listed before, which would get a softer one after it.
 */
export function areOthersIncludedByDefault(
	records: RecordCollections,
	queue: Queue,
	invoice: Invoice,
	context: QueryContext,
): boolean {
	const [firstItem, ...laterItems] = queue.needsAction
		.filter(({ client }) => client.id === invoice.clientId)
		.filter((item) => item.invoice.id === invoice.id || isMessageDue(item));
	if (firstItem?.invoice.id !== invoice.id) return false;

	const { includable } = groupOtherInvoices(records, invoice, context);
	const dueInvoiceIds = new Set(laterItems.map((item) => item.invoice.id));
	if (includable.some((balance) => dueInvoiceIds.has(balance.invoice.id))) return true;

	const { action } = firstItem;
	if (action.kind !== 'send_reminder') return false;
	return includable.some((balance) =>
		isInCombinedSequence(joinInvoiceRecords(records, balance.invoice), action.step, context),
	);
}
