import type { QueryContext } from '@/domain/context';
import { findNextFollowUpDate } from '@/domain/followUp/nextAction';
import {
	getEffectiveStep,
	findNextStep,
	getStepDate,
	isStepLocked,
	REMINDER_STEPS,
} from '@/domain/followUp/sequence';
import { getSentReminders, findLastSentDate } from '@/domain/history/events';
import { findOpenPromise, findPendingBrokenPromise } from '@/domain/promises/promiseState';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import type { IsoDate, ReminderStep } from '@/types/records';
import { getLaterDate } from '@/utils/calendar';

export type TimelineStep = { step: ReminderStep } & (
	| { state: 'sent'; date?: IsoDate }
	| { state: 'skipped' }
	| { state: 'due' | 'scheduled' | 'locked'; date: IsoDate }
);

function buildPastStep({ invoice, events }: InvoiceRecords, step: ReminderStep): TimelineStep {
	const date = findLastSentDate(getSentReminders(events).filter((event) => event.step === step));
	const isSent = step === invoice.sequenceStep || (step < invoice.sequenceStep && !!date);
	return isSent ? { step, state: 'sent', date } : { step, state: 'skipped' };
}

/** Projects the remaining steps, assuming that each message is sent on its first possible date. */
function buildRemainingSteps(
	invoiceRecords: InvoiceRecords,
	context: QueryContext,
): TimelineStep[] {
	const { today, isPro, schedule } = context;
	const { invoice, promises } = invoiceRecords;
	const nextStep = findNextStep(invoiceRecords, context);
	if (!nextStep) return [];

	const firstStep =
		invoice.sequenceStep === 0 ? getEffectiveStep(nextStep.step, isPro) : nextStep.step;
	const nextMessageDate = getLaterDate(
		findNextFollowUpDate(invoiceRecords, context) ?? today,
		today,
	);
	const promise = findOpenPromise(promises) ?? findPendingBrokenPromise(invoiceRecords);

	const steps: TimelineStep[] = [];
	let previousMessageDate = promise && nextMessageDate;
	for (const step of REMINDER_STEPS.filter((candidate) => candidate >= firstStep)) {
		const stepDate = getStepDate(invoice.dueDate, step, schedule, previousMessageDate);
		const date = getLaterDate(stepDate, nextMessageDate);
		const unlockedState = date === today ? 'due' : 'scheduled';
		steps.push({ step, date, state: isStepLocked(step, isPro) ? 'locked' : unlockedState });
		previousMessageDate = date;
	}
	return steps;
}

/** Returns the four steps of an active invoice. */
export function buildTimeline(
	invoiceRecords: InvoiceRecords,
	context: QueryContext,
): TimelineStep[] {
	const remainingSteps = buildRemainingSteps(invoiceRecords, context);
	const pastSteps = REMINDER_STEPS.slice(0, REMINDER_STEPS.length - remainingSteps.length);
	return [...pastSteps.map((step) => buildPastStep(invoiceRecords, step)), ...remainingSteps];
}
