import type { QueryContext } from '@/domain/context';
import { getNextAction, type NextAction } from '@/domain/followUp/nextAction';
import {
	type CurrencyTotal,
	getCurrencyTotals,
	getInvoiceBalance,
	type InvoiceBalance,
} from '@/domain/invoices/balance';
import { getActiveInvoices, getClient, joinInvoiceRecords } from '@/domain/records/recordIndex';
import type { Client, Invoice, IsoDate, RecordCollections } from '@/types/records';
import { compareDates } from '@/utils/calendar';
import { groupByKey } from '@/utils/collections';
import { toMajorUnits } from '@/utils/money';
import { compareNatural } from '@/utils/text';

export interface QueueItem extends InvoiceBalance {
	client: Client;
	action: NextAction;
}

export type QueueSection = 'needsAction' | 'promised' | 'upcoming';

export interface Queue extends Record<QueueSection, QueueItem[]> {
	totals: CurrencyTotal[];
}

function buildQueueItem(
	records: RecordCollections,
	invoice: Invoice,
	context: QueryContext,
): QueueItem {
	const invoiceRecords = joinInvoiceRecords(records, invoice);
	const balance = getInvoiceBalance(invoiceRecords, context.today);
	const client = getClient(records, invoice.clientId);
	const action = getNextAction(invoiceRecords, context);
	return Object.assign(balance, { client, action });
}

function getQueueSection(action: NextAction, today: IsoDate): QueueSection {
	switch (action.kind) {
		case 'send_reminder':
		case 'decide':
			return 'needsAction';
		case 'follow_up_promise':
		case 'upgrade':
			return action.date <= today ? 'needsAction' : 'upcoming';
		case 'check_promise':
			return 'promised';
		case 'paused':
		case 'send_pre_due_note':
		case 'wait_for_step':
		case 'log_payment':
			return 'upcoming';
	}
}

function getOutstandingMajor({ outstandingMinor, invoice }: QueueItem): number {
	return toMajorUnits(outstandingMinor, invoice.currency);
}

function hasBrokenPromise({ action }: QueueItem): boolean {
	return action.kind === 'follow_up_promise';
}

function getSortDate({ action, invoice }: QueueItem): IsoDate {
	return action.kind === 'check_promise' ? action.promise.promisedDate : invoice.dueDate;
}

function compareByOutstanding(first: QueueItem, second: QueueItem): number {
	return (
		getOutstandingMajor(second) - getOutstandingMajor(first) ||
		compareNatural(first.invoice.number, second.invoice.number)
	);
}

function compareByUrgency(first: QueueItem, second: QueueItem): number {
	return (
		Number(hasBrokenPromise(second)) - Number(hasBrokenPromise(first)) ||
		second.daysOverdue - first.daysOverdue ||
		compareByOutstanding(first, second)
	);
}

function compareByDate(first: QueueItem, second: QueueItem): number {
	return (
		compareDates(getSortDate(first), getSortDate(second)) || compareByOutstanding(first, second)
	);
}

export function buildQueue(records: RecordCollections, context: QueryContext): Queue {
	const items = getActiveInvoices(records.invoices).map((invoice) =>
		buildQueueItem(records, invoice, context),
	);
	const itemsBySection = groupByKey(items, ({ action }) => getQueueSection(action, context.today));
	return {
		needsAction: (itemsBySection.get('needsAction') ?? []).sort(compareByUrgency),
		promised: (itemsBySection.get('promised') ?? []).sort(compareByDate),
		upcoming: (itemsBySection.get('upcoming') ?? []).sort(compareByDate),
		totals: getCurrencyTotals(items),
	};
}

export function getQueueItems(queue: Queue): QueueItem[] {
	return [...queue.needsAction, ...queue.promised, ...queue.upcoming];
}

export function isMessageDue({ action }: QueueItem): boolean {
	return action.kind === 'send_reminder' || action.kind === 'follow_up_promise';
}

/** Returns the items that need a message today, in queue order. */
export function getDueMessageItems(queue: Queue): QueueItem[] {
	return queue.needsAction.filter(isMessageDue);
}

/** Returns the items whose optional heads-up can be sent today, in queue order. */
export function getPreDueItems(queue: Queue): QueueItem[] {
	return queue.upcoming.filter(({ action }) => action.kind === 'send_pre_due_note');
}

/** Returns the first date on which an item that is waiting today needs action. */
export function findNextActionDate(queue: Queue): IsoDate | undefined {
	return [...queue.promised, ...queue.upcoming]
		.flatMap(({ invoice }) => invoice.nextFollowUpDate ?? [])
		.sort()[0];
}
