import {
	SHORT_STAGE_LABELS,
	PAUSE_ICONS,
	STAGE_APPEARANCES,
} from '@/components/Invoice/invoiceAppearance';
import type { BadgeProps } from '@/components/ui/Badge';
import type { QueryContext } from '@/domain/context';
import type { NextAction } from '@/domain/followUp/nextAction';
import { describePause } from '@/domain/followUp/pauseState';
import { STEP_STAGES } from '@/domain/followUp/sequence';
import { STAGE_LABELS } from '@/domain/followUp/stages';
import { joinDetails } from '@/utils/text';

export interface QueueSheet {
	name: 'payment' | 'whatsNext';
	invoiceId: string;
}

interface ActionChip extends BadgeProps {
	destination: 'message' | 'detail' | QueueSheet['name'];
}

/** `promisedAmount` is set when an open promise covers only a part of the balance. */
export function getActionChip(
	action: NextAction,
	{ formatter }: QueryContext,
	promisedAmount?: string,
): ActionChip {
	const { formatShortDate } = formatter;
	switch (action.kind) {
		case 'send_reminder': {
			const stage = STEP_STAGES[action.step];
			const label = `Send ${STAGE_LABELS[stage].toLowerCase()}`;
			return { label, ...STAGE_APPEARANCES[stage], destination: 'message' };
		}
		case 'send_pre_due_note':
			return { label: 'Send heads-up', ...STAGE_APPEARANCES.pre_due, destination: 'message' };
		case 'follow_up_promise': {
			const label = 'Follow up on promise';
			return { label, ...STAGE_APPEARANCES.promise_follow_up, destination: 'message' };
		}
		case 'check_promise': {
			const date = formatShortDate(action.promise.promisedDate);
			const label = joinDetails(
				'Check promise',
				promisedAmount ? `${promisedAmount} by ${date}` : date,
			);
			return { label, tone: 'success', destination: 'detail' };
		}
		case 'wait_for_step': {
			const stageLabel = SHORT_STAGE_LABELS[STEP_STAGES[action.step]];
			const label = joinDetails(stageLabel, formatShortDate(action.date));
			return { label, icon: 'clock-outline', tone: 'neutral', destination: 'detail' };
		}
		case 'paused': {
			const label = describePause(action.pause, formatter);
			const icon = PAUSE_ICONS[action.pause.reason];
			return { label, icon, tone: 'neutral', destination: 'detail' };
		}
		case 'upgrade': {
			const label = 'Log payment or upgrade';
			return { label, icon: 'lock-outline', tone: 'neutral', destination: 'detail' };
		}
		case 'log_payment':
			return { label: 'Log payment', icon: 'cash-plus', tone: 'neutral', destination: 'payment' };
		case 'decide':
			return {
				label: "Decide what's next",
				icon: 'sign-direction',
				tone: 'warning',
				destination: 'whatsNext',
			};
	}
}
