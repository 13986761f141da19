import type { IconName } from '@/components/ui/Icon';
import type { QueryContext } from '@/domain/context';
import type { InvoiceBalance } from '@/domain/invoices/balance';
import type { InvoiceStatus, MessageStage, Pause } from '@/types/records';
import { countDaysBetween } from '@/utils/calendar';
import { type ColorToken, type Tone, TONE_COLORS } from '@/utils/theme';

export interface Appearance {
	icon: IconName;
	tone: Tone;
}

export const STAGE_APPEARANCES: Record<MessageStage, Appearance> = {
	pre_due: { icon: 'email-fast-outline', tone: 'neutral' },
	friendly: { icon: 'email-outline', tone: 'info' },
	firm: { icon: 'email-alert-outline', tone: 'warning' },
	final: { icon: 'alert-octagon-outline', tone: 'danger' },
	promise_follow_up: { icon: 'calendar-alert-outline', tone: 'danger' },
};

export const SHORT_STAGE_LABELS: Record<MessageStage, string> = {
	pre_due: 'Heads-up',
	friendly: 'Friendly',
	firm: 'Firm',
	final: 'Final',
	promise_follow_up: 'Promise',
};

export const PAUSE_ICONS: Record<Pause['reason'], IconName> = {
	snoozed: 'alarm-snooze',
	disputed: 'comment-question-outline',
};

export const STATUS_LABELS: Record<InvoiceStatus, string> = {
	active: 'Active',
	paid: 'Paid',
	archived: 'Archived',
};

/** An invoice shows as a warning for its first week overdue, and as a danger after that. */
const MAX_WARNING_DAYS_OVERDUE = 7;

/** Returns the due date in words for an active invoice, and otherwise its status. */
export function describeDueStatus(
	{ invoice, daysOverdue, isBadDebt }: InvoiceBalance,
	{ today, formatter }: QueryContext,
): { label: string; tone: Tone } {
	if (isBadDebt) return { label: 'Written off', tone: 'neutral' };
	if (invoice.status === 'paid') return { label: STATUS_LABELS.paid, tone: 'success' };
	if (invoice.status === 'archived') return { label: STATUS_LABELS.archived, tone: 'neutral' };
	if (daysOverdue > 0) {
		const tone = daysOverdue > MAX_WARNING_DAYS_OVERDUE ? 'danger' : 'warning';
		return { label: `${formatter.formatCount(daysOverdue, 'day')} overdue`, tone };
	}

	const daysUntilDue = countDaysBetween(today, invoice.dueDate);
	if (daysUntilDue === 0) return { label: 'Due today', tone: 'neutral' };
	if (daysUntilDue === 1) return { label: 'Due tomorrow', tone: 'neutral' };
	return { label: `Due in ${formatter.formatCount(daysUntilDue, 'day')}`, tone: 'neutral' };
}

/** Returns the color of secondary text in `tone`, directly on a card. */
export function getToneTextColor(tone: Tone): ColorToken {
	return tone === 'neutral' ? 'textMuted' : TONE_COLORS[tone].foreground;
}
