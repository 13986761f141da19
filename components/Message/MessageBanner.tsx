import type { ReactNode } from 'react';

import type { MessageDraft } from '@/components/Message/useMessageDraft';
import { Banner } from '@/components/ui/Banner';
import { TextButton } from '@/components/ui/TextButton';
import type { QueryContext } from '@/domain/context';
import { getNextAction } from '@/domain/followUp/nextAction';
import { describePause } from '@/domain/followUp/pauseState';
import { getDefaultStage } from '@/domain/followUp/stages';
import { describeRemainingPromise } from '@/domain/promises/promiseState';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import { useQueryContext } from '@/hooks/useAppState';

interface MessageBannerProps {
	invoiceRecords: InvoiceRecords;
	draft: MessageDraft;
	onRewrite: MessageDraft['rewriteMessage'];
}

/** Returns why no message is due today, or undefined when one is. */
function describeEarlySend(
	invoiceRecords: InvoiceRecords,
	context: QueryContext,
): string | undefined {
	const { today, formatter } = context;
	const action = getNextAction(invoiceRecords, context);
	switch (action.kind) {
		case 'check_promise':
			return describeRemainingPromise(invoiceRecords, action.promise, context);
		case 'paused':
			return describePause(action.pause, formatter);
		case 'follow_up_promise':
		case 'wait_for_step':
		case 'upgrade':
		case 'log_payment':
			if (action.date <= today) return undefined;
			return `No reminder is due until ${formatter.formatShortDate(action.date)}`;
		case 'send_reminder':
		case 'send_pre_due_note':
		case 'decide':
			return undefined;
	}
}

/** Shows the most important reason to check the message before sending it, if there is one. */
export function MessageBanner({ invoiceRecords, draft, onRewrite }: MessageBannerProps): ReactNode {
	const context = useQueryContext();

	if (draft.hasConflict) {
		return (
			<Banner
				icon='alert-outline'
				tone='warning'
				message='Your wording is kept, so the text may not match what you just saved. Check its amount and details.'>
				<TextButton label='Use a new draft' onPress={onRewrite} />
			</Banner>
		);
	}
	if (draft.date !== context.today) {
		return (
			<Banner
				icon='calendar-outline'
				message={`This draft was written on ${context.formatter.formatShortDate(draft.date)}.`}>
				<TextButton
					label='Update for today'
					onPress={() => onRewrite({ stage: getDefaultStage(invoiceRecords, context) })}
				/>
			</Banner>
		);
	}

	const earlyReason = describeEarlySend(invoiceRecords, context);
	if (!earlyReason || draft.channel === 'call') return null;
	return (
		<Banner icon='clock-outline' message={`${earlyReason}, so this message would be early.`} />
	);
}
