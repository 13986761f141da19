import type { CommandContext } from '@/domain/context';
import { findNextFollowUpDate } from '@/domain/followUp/nextAction';
import { appendEvent } from '@/domain/history/events';
import { getBalanceStatus } from '@/domain/invoices/balance';
import { evaluatePromiseState, getPromiseExpiryDate } from '@/domain/promises/promiseState';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import type { FollowUpEvent, Invoice, PaymentPromise } from '@/types/records';
import { getStartOfDay } from '@/utils/calendar';
import { replaceItem } from '@/utils/collections';

function isOutcomeEvent(event: FollowUpEvent, promise: PaymentPromise): boolean {
	return event.kind !== 'reminder_sent' && 'promiseId' in event && event.promiseId === promise.id;
}

/** Sets a promise's state, and removes the history event of the outcome that no longer holds. */
export function setPromiseState(
	invoiceRecords: InvoiceRecords,
	promise: PaymentPromise,
	state: PaymentPromise['state'],
	context: CommandContext,
): InvoiceRecords {
	if (state === promise.state) return invoiceRecords;

	const updatedRecords: InvoiceRecords = {
		...invoiceRecords,
		promises: replaceItem(invoiceRecords.promises, { ...promise, state }),
		events: invoiceRecords.events.filter((event) => !isOutcomeEvent(event, promise)),
	};
	if (state !== 'broken') return updatedRecords;

	const at = getStartOfDay(getPromiseExpiryDate(promise));
	return appendEvent(
		updatedRecords,
		{ kind: 'promise_broken', promiseId: promise.id, at },
		context,
	);
}

function reconcilePromises(
	invoiceRecords: InvoiceRecords,
	context: CommandContext,
): InvoiceRecords {
	let updatedRecords = invoiceRecords;
	for (const promise of invoiceRecords.promises) {
		const state = evaluatePromiseState(promise, invoiceRecords, context.today);
		updatedRecords = setPromiseState(updatedRecords, promise, state, context);
	}
	return updatedRecords;
}

function getStatusFields(
	invoiceRecords: InvoiceRecords,
): Pick<Invoice, 'status' | 'archivedFromStatus'> {
	const balanceStatus = getBalanceStatus(invoiceRecords);
	if (invoiceRecords.invoice.status !== 'archived') return { status: balanceStatus };
	return { status: 'archived', archivedFromStatus: balanceStatus };
}

/**
 * Recomputes the derived fields: promise states, `status` and `nextFollowUpDate`.
 * A record that is already correct keeps its reference.
 */
export function reconcileInvoice(
	invoiceRecords: InvoiceRecords,
	context: CommandContext,
): InvoiceRecords {
	const updatedRecords = reconcilePromises(invoiceRecords, context);
	const { invoice } = updatedRecords;
	const { status, archivedFromStatus } = getStatusFields(updatedRecords);
	const nextFollowUpDate =
		status === 'active' ? (findNextFollowUpDate(updatedRecords, context) ?? null) : null;

	const isCurrent =
		invoice.status === status &&
		invoice.archivedFromStatus === archivedFromStatus &&
		invoice.nextFollowUpDate === nextFollowUpDate;
	if (isCurrent) return updatedRecords;
	return {
		...updatedRecords,
		invoice: { ...invoice, status, archivedFromStatus, nextFollowUpDate },
	};
}
