import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { TextButton } from '@/components/ui/TextButton';
import type { QueryContext } from '@/domain/context';
import { getNextAction, type NextAction } from '@/domain/followUp/nextAction';
import { describePause } from '@/domain/followUp/pauseState';
import { isStepLocked } from '@/domain/followUp/sequence';
import { getCurrentStep } from '@/domain/followUp/stages';
import { describePromise } from '@/domain/promises/promiseState';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import { openPaywall } from '@/hooks/navigation';
import { useQueryContext } from '@/hooks/useAppState';
import type { Invoice } from '@/types/records';

interface MessageBannerProps {
	invoiceRecords: InvoiceRecords;
}

/** Returns why no message is due today, or undefined when one is. */
function describeEarlySend(
	action: NextAction,
	invoice: Invoice,
	{ today, formatter }: QueryContext,
): string | undefined {
	switch (action.kind) {
		case 'check_promise':
			return describePromise(action.promise, invoice.currency, formatter);
		case 'paused':
			return describePause(action.pause, formatter);
		case 'wait_for_step':
		case 'upgrade':
		case 'log_payment':
			if (action.date <= today) return undefined;
			return `No reminder is due until ${formatter.formatShortDate(action.date)}`;
		case 'send_reminder':
		case 'send_pre_due_note':
		case 'follow_up_promise':
			return undefined;
	}
}

export function MessageBanner({ invoiceRecords }: MessageBannerProps): ReactNode {
	const context = useQueryContext();
	const action = getNextAction(invoiceRecords, context);
	const earlyReason = describeEarlySend(action, invoiceRecords.invoice, context);
	const isToneLimited = isStepLocked(getCurrentStep(invoiceRecords, context), context.isPro);

	if (earlyReason) {
		return (
			<Banner icon='clock-outline' message={`${earlyReason}, so this message would be early.`} />
		);
	}
	if (!isToneLimited) return null;
	return (
		<Banner
			icon='lock-outline'
			message='This message is ready to use. A firmer tone is part of Pro.'>
			<TextButton label='See Pro' onPress={() => openPaywall('sequence')} />
		</Banner>
	);
}
