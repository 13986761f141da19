import type { QueryContext } from '@/domain/context';
import { findActivePause } from '@/domain/followUp/pauseState';
import {
	applyReminderInterval,
	findNextStep,
	getEffectiveStep,
	isPreDueNoteSuggested,
	isStepLocked,
	type ReminderStage,
	STEP_STAGES,
} from '@/domain/followUp/sequence';
import { findLastSentDate } from '@/domain/history/events';
import {
	findOpenPromise,
	findPendingBrokenPromise,
	getPromiseExpiryDate,
} from '@/domain/promises/promiseState';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import type { IsoDate, Pause, PaymentPromise, ReminderStep } from '@/types/records';
import { getLaterDate } from '@/utils/calendar';

export type NextAction =
	| { kind: 'paused'; pause: Pause }
	| { kind: 'check_promise'; promise: PaymentPromise }
	| { kind: 'follow_up_promise'; promise: PaymentPromise }
	| { kind: 'send_pre_due_note' }
	/** `step` follows the invoice's age. `stage` is the text that this tier sends for it. */
	| { kind: 'send_reminder'; step: ReminderStep; stage: ReminderStage }
	| { kind: 'wait_for_step'; step: ReminderStep; date: IsoDate }
	/** On Free, the next step needs Pro. */
	| { kind: 'upgrade'; step: ReminderStep; date: IsoDate }
	/** The final step is sent. */
	| { kind: 'log_payment'; date: IsoDate };

function getSequenceAction(invoiceRecords: InvoiceRecords, context: QueryContext): NextAction {
	const { today, isPro } = context;
	const { invoice, events } = invoiceRecords;
	const nextStep = findNextStep(invoiceRecords, context);
	if (!nextStep) {
		const date = applyReminderInterval(invoice.dueDate, findLastSentDate(events));
		return { kind: 'log_payment', date };
	}

	const { step, date } = nextStep;
	if (isStepLocked(step, isPro) && invoice.sequenceStep > 0) {
		return { kind: 'upgrade', step, date };
	}
	if (date <= today) {
		return { kind: 'send_reminder', step, stage: STEP_STAGES[getEffectiveStep(step, isPro)] };
	}
	if (isPreDueNoteSuggested(invoiceRecords, today)) return { kind: 'send_pre_due_note' };
	return { kind: 'wait_for_step', step, date };
}

/** Returns the most useful next action for an active invoice. */
export function getNextAction(invoiceRecords: InvoiceRecords, context: QueryContext): NextAction {
	const pause = findActivePause(invoiceRecords.invoice, context.today);
	if (pause) return { kind: 'paused', pause };

	const openPromise = findOpenPromise(invoiceRecords.promises);
	if (openPromise) return { kind: 'check_promise', promise: openPromise };

	const brokenPromise = findPendingBrokenPromise(invoiceRecords);
	if (brokenPromise) return { kind: 'follow_up_promise', promise: brokenPromise };

	return getSequenceAction(invoiceRecords, context);
}

/** Returns the date from which an active invoice needs its next message, on either tier. */
export function findNextFollowUpDate(
	invoiceRecords: InvoiceRecords,
	context: QueryContext,
): IsoDate | undefined {
	const { invoice, promises } = invoiceRecords;
	const promise = findOpenPromise(promises) ?? findPendingBrokenPromise(invoiceRecords);
	const date = promise
		? getPromiseExpiryDate(promise)
		: findNextStep(invoiceRecords, context)?.date;
	return date && invoice.pause ? getLaterDate(date, invoice.pause.resumeDate) : date;
}
