import type { QueryContext } from '@/domain/context';
import { getNextFollowUpDate } from '@/domain/followUp/nextAction';
import { findPendingPromise } from '@/domain/followUp/pendingPromise';
import {
	getEffectiveStep,
	findNextStep,
	getRecordedStep,
	getStepDate,
	isStepLocked,
	REMINDER_STEPS,
} from '@/domain/followUp/sequence';
import { getEventDate, getFollowUps } from '@/domain/history/events';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import type { IsoDate, ReminderStep } from '@/types/records';
import { getLaterDate } from '@/utils/calendar';

export type TimelineStep = { step: ReminderStep } & (
	| { state: 'sent' | 'called'; date?: IsoDate }
	| { state: 'skipped' }
	| { state: 'due' | 'scheduled' | 'locked'; date: IsoDate }
);

function buildPastStep(
	invoiceRecords: InvoiceRecords,
	step: ReminderStep,
	today: IsoDate,
): TimelineStep {
	const recordedStep = getRecordedStep(invoiceRecords, today);
	const followUp = getFollowUps(invoiceRecords.events, today).findLast(
		(event) => event.step === step,
	);
	if (step > recordedStep || (step < recordedStep && !followUp)) return { step, state: 'skipped' };

	const state = followUp?.kind === 'call_logged' ? 'called' : 'sent';
	return { step, state, date: followUp && getEventDate(followUp) };
}

/** Projects the remaining steps, assuming that each message is sent on its first possible date. */
function buildRemainingSteps(
	invoiceRecords: InvoiceRecords,
	context: QueryContext,
): TimelineStep[] {
	const { today, isPro, schedule } = context;
	const { invoice } = invoiceRecords;
	const nextStep = findNextStep(invoiceRecords, context);
	if (!nextStep) return [];

	const firstStep = nextStep.isFirst ? getEffectiveStep(nextStep.step, isPro) : nextStep.step;
	const nextMessageDate = getLaterDate(getNextFollowUpDate(invoiceRecords, context), today);
	const promise = findPendingPromise(invoiceRecords, today);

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
	return [
		...pastSteps.map((step) => buildPastStep(invoiceRecords, step, context.today)),
		...remainingSteps,
	];
}
