import { takeRightWhile } from 'es-toolkit/array';

import { hasOccurred } from '@/domain/clock';
import type { QueryContext } from '@/domain/context';
import { countPausedDays } from '@/domain/followUp/pauseState';
import { applyWeekendRule, type Schedule } from '@/domain/followUp/schedule';
import { findLastFollowUpDate, getContacts } from '@/domain/history/events';
import { findKeptPromiseDate } from '@/domain/promises/promiseState';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import type { Invoice, IsoDate, MessageStage, ReminderStep, SequenceStep } from '@/types/records';
import { addCalendarDays, countDaysBetween, getLaterDate } from '@/utils/calendar';

export type ReminderStage = Extract<MessageStage, 'friendly' | 'firm' | 'final'>;

export interface ScheduledStep {
	step: ReminderStep;
	date: IsoDate;
	/** No step is recorded yet. */
	isFirst: boolean;
}

export const REMINDER_STEPS: readonly ReminderStep[] = [1, 2, 3, 4];
export const FINAL_STEP: ReminderStep = 4;
export const STEP_STAGES: Record<ReminderStep, ReminderStage> = {
	1: 'friendly',
	2: 'firm',
	3: 'firm',
	4: 'final',
};

export const PRE_DUE_OFFSET_DAYS = -3;
export const MIN_REMINDER_INTERVAL_DAYS = 5;
const LAST_FREE_STEP: ReminderStep = 1;

export function describeStep(step: ReminderStep): string {
	return `Step ${step} of ${FINAL_STEP}`;
}

export function isStepLocked(step: ReminderStep, isPro: boolean): boolean {
	return !isPro && step > LAST_FREE_STEP;
}

/** Returns the step whose text is sent when `step` is due. On Free that is always step 1. */
export function getEffectiveStep(step: ReminderStep, isPro: boolean): ReminderStep {
	return isStepLocked(step, isPro) ? LAST_FREE_STEP : step;
}

/** Returns the later of `date` and `intervalStartDate` + MIN_REMINDER_INTERVAL_DAYS. */
function applyReminderInterval(date: IsoDate, intervalStartDate?: IsoDate): IsoDate {
	if (!intervalStartDate) return date;
	return getLaterDate(date, addCalendarDays(intervalStartDate, MIN_REMINDER_INTERVAL_DAYS));
}

/** The reminder interval starts with the last follow-up or kept promise, whichever is later. */
function findIntervalStartDate(
	{ events, promises }: InvoiceRecords,
	today: IsoDate,
): IsoDate | undefined {
	const followUpDate = findLastFollowUpDate(events, today);
	const promiseDate = findKeptPromiseDate(promises);
	if (followUpDate && promiseDate) return getLaterDate(followUpDate, promiseDate);
	return followUpDate ?? promiseDate;
}

export function getStepDate(
	dueDate: IsoDate,
	step: ReminderStep,
	schedule: Schedule,
	intervalStartDate?: IsoDate,
): IsoDate {
	const scheduledDate = addCalendarDays(dueDate, schedule.stepDays[step]);
	return applyWeekendRule(applyReminderInterval(scheduledDate, intervalStartDate), schedule);
}

/** Returns the date from which an invoice that has had its final step needs a decision. */
export function getDecisionDate(
	invoiceRecords: InvoiceRecords,
	{ today, schedule }: QueryContext,
): IsoDate {
	const intervalStartDate = findIntervalStartDate(invoiceRecords, today);
	const date = applyReminderInterval(invoiceRecords.invoice.dueDate, intervalStartDate);
	return applyWeekendRule(date, schedule);
}

export function isPreDueNoteSuggested(invoiceRecords: InvoiceRecords, today: IsoDate): boolean {
	const { dueDate } = invoiceRecords.invoice;
	if (today > dueDate) return false;

	const scheduledDate = addCalendarDays(dueDate, PRE_DUE_OFFSET_DAYS);
	return (
		today >= applyReminderInterval(scheduledDate, findIntervalStartDate(invoiceRecords, today))
	);
}

export function getLowerStep(first: SequenceStep, second: SequenceStep): SequenceStep {
	return first < second ? first : second;
}

/** Returns `sequenceStep` as it was before any contacts that are dated after `today`. */
export function getRecordedStep({ invoice, events }: InvoiceRecords, today: IsoDate): SequenceStep {
	const [futureContact] = takeRightWhile(getContacts(events), ({ at }) => !hasOccurred(at, today));
	return getLowerStep(invoice.sequenceStep, futureContact?.previousStep ?? FINAL_STEP);
}

/** Returns the latest step that is scheduled by `ageDays` after the due date, or 0. */
export function getReachedStep(ageDays: number, schedule: Schedule): SequenceStep {
	return REMINDER_STEPS.findLast((step) => schedule.stepDays[step] <= ageDays) ?? 0;
}

/** A first reminder fits the invoice's unpaused age on `date`, but is never the final one. */
function getFirstStep(invoice: Invoice, date: IsoDate, schedule: Schedule): ReminderStep {
	const ageDays = countDaysBetween(invoice.dueDate, date) - countPausedDays(invoice, date);
	const reachedStep = REMINDER_STEPS.findLast(
		(step) => step !== FINAL_STEP && schedule.stepDays[step] <= ageDays,
	);
	return reachedStep ?? 1;
}

/**
 * Returns the next step and the date from which it is due, or undefined after the final step.
 * The date ignores open promises, broken promises and pauses.
 */
export function findNextStep(
	invoiceRecords: InvoiceRecords,
	{ today, schedule }: QueryContext,
): ScheduledStep | undefined {
	const { invoice } = invoiceRecords;
	const recordedStep = getRecordedStep(invoiceRecords, today);
	const followingStep = REMINDER_STEPS.find((step) => step > recordedStep);
	if (followingStep === undefined) return undefined;

	const intervalStartDate = findIntervalStartDate(invoiceRecords, today);
	const date = getStepDate(invoice.dueDate, followingStep, schedule, intervalStartDate);
	if (recordedStep > 0) return { step: followingStep, date, isFirst: false };
	return { step: getFirstStep(invoice, getLaterDate(date, today), schedule), date, isFirst: true };
}
