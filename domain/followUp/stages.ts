import type { QueryContext } from '@/domain/context';
import { findPendingBrokenPromise } from '@/domain/followUp/pendingPromise';
import {
	FINAL_STEP,
	findNextStep,
	getEffectiveStep,
	isStepLocked,
	REMINDER_STEPS,
	STEP_STAGES,
} from '@/domain/followUp/sequence';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import type { IsoDate, MessageStage, ReminderStep } from '@/types/records';

export const STAGE_LABELS: Record<MessageStage, string> = {
	pre_due: 'Heads-up',
	friendly: 'Friendly reminder',
	firm: 'Firm reminder',
	final: 'Final reminder',
	promise_follow_up: 'Promise follow-up',
};

/** Returns the steps that use the text of `stage`, in order. Two stages have none. */
export function getStageSteps(stage: MessageStage): ReminderStep[] {
	return REMINDER_STEPS.filter((step) => STEP_STAGES[step] === stage);
}

export function isStageLocked(stage: MessageStage, isPro: boolean): boolean {
	return getStageSteps(stage).some((step) => isStepLocked(step, isPro));
}

/** After the sequence ends, the final step can be sent again. */
export function getCurrentStep(
	invoiceRecords: InvoiceRecords,
	context: QueryContext,
): ReminderStep {
	return findNextStep(invoiceRecords, context)?.step ?? FINAL_STEP;
}

/** Returns the step of `stage` that is nearest to the invoice's current step. */
export function findStageStep(
	invoiceRecords: InvoiceRecords,
	stage: MessageStage,
	context: QueryContext,
): ReminderStep | undefined {
	const currentStep = getCurrentStep(invoiceRecords, context);
	const stageSteps = getStageSteps(stage);
	return stageSteps.findLast((step) => step <= currentStep) ?? stageSteps[0];
}

/** Returns the stages whose text is true for the invoice today, including those locked on Free. */
export function getAvailableStages(invoiceRecords: InvoiceRecords, today: IsoDate): MessageStage[] {
	const isOverdue = today > invoiceRecords.invoice.dueDate;
	const stages: MessageStage[] = isOverdue ? ['friendly', 'firm', 'final'] : ['pre_due'];
	return findPendingBrokenPromise(invoiceRecords, today)
		? ['promise_follow_up', ...stages]
		: stages;
}

/** Returns the stage that Message Preview opens on. It is never locked. */
export function getDefaultStage(
	invoiceRecords: InvoiceRecords,
	context: QueryContext,
): MessageStage {
	if (findPendingBrokenPromise(invoiceRecords, context.today)) return 'promise_follow_up';
	if (context.today <= invoiceRecords.invoice.dueDate) return 'pre_due';

	const step = getCurrentStep(invoiceRecords, context);
	return STEP_STAGES[getEffectiveStep(step, context.isPro)];
}
