import {
	type Appearance,
	PAUSE_ICONS,
	STAGE_APPEARANCES,
} from '@/components/Invoice/invoiceAppearance';
import type { QueryContext } from '@/domain/context';
import type { NextAction } from '@/domain/followUp/nextAction';
import { describePause } from '@/domain/followUp/pauseState';
import { describeStep, type ReminderStage, STEP_STAGES } from '@/domain/followUp/sequence';
import { STAGE_LABELS } from '@/domain/followUp/stages';
import { describeRemainingPromise } from '@/domain/promises/promiseState';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import type { IsoDate, PaymentPromise, PlanInterval, ReminderStep } from '@/types/records';
import { joinDetails } from '@/utils/text';

interface NextStepSummary extends Appearance {
	title: string;
	subtitle: string;
}

const PLAN_NAMES: Record<PlanInterval, string> = {
	weekly: 'Weekly plan',
	biweekly: 'Every 2 weeks',
	monthly: 'Monthly plan',
};

function getStepSummary(
	step: ReminderStep,
	stage: ReminderStage,
	dateText: string,
): NextStepSummary {
	return {
		...STAGE_APPEARANCES[stage],
		title: `Next: ${STAGE_LABELS[stage].toLowerCase()}`,
		subtitle: joinDetails(describeStep(step), `due ${dateText}`),
	};
}

function describePromiseTerms({ plan, note }: PaymentPromise): string {
	if (!plan) return note ?? 'Follow-ups wait until then';
	return joinDetails(PLAN_NAMES[plan.interval], note ?? 'follow-ups wait while it is kept');
}

export function getNextStepSummary(
	action: NextAction,
	invoiceRecords: InvoiceRecords,
	context: QueryContext,
): NextStepSummary {
	const { today, formatter } = context;
	const describeDate = (date: IsoDate): string =>
		date <= today ? 'today' : formatter.formatShortDate(date);

	switch (action.kind) {
		case 'send_reminder':
			return getStepSummary(action.effectiveStep, action.stage, 'today');
		case 'wait_for_step':
			return getStepSummary(
				action.step,
				STEP_STAGES[action.step],
				formatter.formatShortDate(action.date),
			);
		case 'send_pre_due_note':
			return {
				...STAGE_APPEARANCES.pre_due,
				title: 'Next: heads-up',
				subtitle: "An optional note before it's overdue",
			};
		case 'check_promise':
			return {
				icon: 'handshake-outline',
				tone: 'success',
				title: describeRemainingPromise(invoiceRecords, action.promise, context),
				subtitle: describePromiseTerms(action.promise),
			};
		case 'follow_up_promise':
			return {
				...STAGE_APPEARANCES.promise_follow_up,
				title: 'Promise broken',
				subtitle: `${describeRemainingPromise(invoiceRecords, action.promise, context)}\nFollow-up due ${describeDate(action.date)}`,
			};
		case 'paused':
			return {
				icon: PAUSE_ICONS[action.pause.reason],
				tone: 'neutral',
				title: describePause(action.pause, formatter),
				subtitle: action.pause.note ?? 'Follow-ups wait until then',
			};
		case 'upgrade':
			return {
				icon: 'lock-outline',
				tone: 'neutral',
				title: 'Log payment or upgrade',
				subtitle: `Step ${action.step}, due ${describeDate(action.date)}, is part of Pro`,
			};
		case 'log_payment':
			return {
				icon: 'flag-checkered',
				tone: 'neutral',
				title: 'All steps done',
				subtitle: `Log the payment when it arrives, or decide what's next on ${formatter.formatShortDate(action.date)}`,
			};
		case 'decide':
			return {
				icon: 'flag-checkered',
				tone: 'warning',
				title: 'Still unpaid after the final step',
				subtitle: 'Call, wait a little longer or write it off',
			};
	}
}
