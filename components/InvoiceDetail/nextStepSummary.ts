import {
	type Appearance,
	PAUSE_ICONS,
	STAGE_APPEARANCES,
} from '@/components/Invoice/invoiceAppearance';
import type { QueryContext } from '@/domain/context';
import type { NextAction } from '@/domain/followUp/nextAction';
import { describePause } from '@/domain/followUp/pauseState';
import { getEffectiveStep, FINAL_STEP, STEP_STAGES } from '@/domain/followUp/sequence';
import { STAGE_LABELS } from '@/domain/followUp/stages';
import { describePromise } from '@/domain/promises/promiseState';
import type { ReminderStep } from '@/types/records';
import { joinDetails } from '@/utils/text';

interface NextStepSummary extends Appearance {
	title: string;
	subtitle: string;
}

function getStepSummary(step: ReminderStep, dateText: string): NextStepSummary {
	const stage = STEP_STAGES[step];
	return {
		...STAGE_APPEARANCES[stage],
		title: `Next: ${STAGE_LABELS[stage].toLowerCase()}`,
		subtitle: joinDetails(`Step ${step} of ${FINAL_STEP}`, `due ${dateText}`),
	};
}

export function getNextStepSummary(
	action: NextAction,
	currency: string,
	{ today, isPro, formatter }: QueryContext,
): NextStepSummary {
	switch (action.kind) {
		case 'send_reminder':
			return getStepSummary(getEffectiveStep(action.step, isPro), 'today');
		case 'wait_for_step':
			return getStepSummary(action.step, formatter.formatShortDate(action.date));
		case 'send_pre_due_note':
			return {
				...STAGE_APPEARANCES.pre_due,
				title: 'Next: heads-up',
				subtitle: 'An optional note before the due date',
			};
		case 'check_promise':
			return {
				icon: 'handshake-outline',
				tone: 'success',
				title: describePromise(action.promise, currency, formatter),
				subtitle: action.promise.note ?? 'Follow-ups wait until then',
			};
		case 'follow_up_promise':
			return {
				...STAGE_APPEARANCES.promise_follow_up,
				title: 'Promise broken',
				subtitle: joinDetails(
					describePromise(action.promise, currency, formatter),
					'follow-up due today',
				),
			};
		case 'paused':
			return {
				icon: PAUSE_ICONS[action.pause.reason],
				tone: 'neutral',
				title: describePause(action.pause, formatter),
				subtitle: action.pause.note ?? 'Follow-ups wait until then',
			};
		case 'upgrade': {
			const dateText = action.date <= today ? 'today' : formatter.formatShortDate(action.date);
			return {
				icon: 'lock-outline',
				tone: 'neutral',
				title: 'Log payment or upgrade',
				subtitle: `Step ${action.step}, due ${dateText}, is part of Pro`,
			};
		}
		default:
			return {
				icon: 'flag-checkered',
				tone: 'neutral',
				title: 'All reminders sent',
				subtitle: 'Log the payment when it arrives, or send the final reminder again',
			};
	}
}
