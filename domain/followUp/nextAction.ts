import type { QueryContext } from '@/domain/context';
import { findActivePause } from '@/domain/followUp/pauseState';
import { findPendingBrokenPromise, findPendingPromise } from '@/domain/followUp/pendingPromise';
import { applyWeekendRule } from '@/domain/followUp/schedule';
import {
	getDecisionDate,
	findNextStep,
	getEffectiveStep,
	isPreDueNoteSuggested,
	isStepLocked,
	type ReminderStage,
	STEP_STAGES,
} from '@/domain/followUp/sequence';
import { findOpenPromise, getPromiseExpiryDate } from '@/domain/promises/promiseState';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import type { IsoDate, Pause, PaymentPromise, ReminderStep } from '@/types/records';
import { getLaterDate } from '@/utils/calendar';

export type NextAction =
	| { kind: 'paused'; pause: Pause }
	| { kind: 'check_promise'; promise: PaymentPromise }
	/** `date` is ahead only on a weekend that the schedule skips. */
	| { kind: 'follow_up_promise'; promise: PaymentPromise; date: IsoDate }
	| { kind: 'send_pre_due_note' }
	/** `step` follows the invoice's age. This tier sends `effectiveStep`, whose text is `stage`. */
	| { kind: 'send_reminder'; step: ReminderStep; effectiveStep: ReminderStep; stage: ReminderStage }
	| { kind: 'wait_for_step'; step: ReminderStep; date: IsoDate }
	/** On Free, the next step needs Pro. */
	| { kind: 'upgrade'; step: ReminderStep; date: IsoDate }
	/** The final step is sent, and the client has until `date` to pay. */
	| { kind: 'log_payment'; date: IsoDate }
	/** The final step brought no payment. */
	| { kind: 'decide'; date: IsoDate };

function getPromiseFollowUpDate(promise: PaymentPromise, { schedule }: QueryContext): IsoDate {
	return applyWeekendRule(getPromiseExpiryDate(promise), schedule);
}

function getSequenceAction(invoiceRecords: InvoiceRecords, context: QueryContext): NextAction {
	const { today, isPro } = context;
	const nextStep = findNextStep(invoiceRecords, context);
	if (!nextStep) {
		const date = getDecisionDate(invoiceRecords, context);
		return { kind: date <= today ? 'decide' : 'log_payment', date };
	}

	const { step, date, isFirst } = nextStep;
	if (isStepLocked(step, isPro) && !isFirst) return { kind: 'upgrade', step, date };
	if (date <= today) {
		const effectiveStep = getEffectiveStep(step, isPro);
		return { kind: 'send_reminder', step, effectiveStep, stage: STEP_STAGES[effectiveStep] };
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

	const brokenPromise = findPendingBrokenPromise(invoiceRecords, context.today);
	if (brokenPromise) {
		const date = getPromiseFollowUpDate(brokenPromise, context);
		return { kind: 'follow_up_promise', promise: brokenPromise, date };
	}

	return getSequenceAction(invoiceRecords, context);
}

function getUnpausedFollowUpDate(invoiceRecords: InvoiceRecords, context: QueryContext): IsoDate {
	const promise = findPendingPromise(invoiceRecords, context.today);
	if (promise) return getPromiseFollowUpDate(promise, context);
	return findNextStep(invoiceRecords, context)?.date ?? getDecisionDate(invoiceRecords, context);
}

/** Returns the date from which an active invoice needs a message or a decision, on either tier. */
export function getNextFollowUpDate(
	invoiceRecords: InvoiceRecords,
	context: QueryContext,
): IsoDate {
	const date = getUnpausedFollowUpDate(invoiceRecords, context);
	const { pause } = invoiceRecords.invoice;
	return pause && pause.startDate <= context.today ? getLaterDate(date, pause.resumeDate) : date;
}
