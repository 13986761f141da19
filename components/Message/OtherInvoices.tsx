import type { ReactNode } from 'react';

import { Footnote } from '@/components/Message/Footnote';
import type { MessageDraft } from '@/components/Message/useMessageDraft';
import { Card } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { OmissionReason, OmittedInvoice } from '@/domain/followUp/combinedMessages';
import { describeOutstanding } from '@/domain/invoices/balance';
import { useFormatter } from '@/hooks/useAppState';

interface OtherInvoicesProps {
	draft: MessageDraft;
	onIncludeChange: (areIncluded: boolean) => void;
}

const OMISSION_TEXTS: Record<OmissionReason, string> = {
	snoozed: 'snoozed',
	disputed: 'disputed',
	promised: 'promised',
	payment_plan: 'on a payment plan',
	later_stage: 'at a later step',
};

/** The client's other overdue invoices: those that the message can list, and those it omits. */
export function OtherInvoices({ draft, onIncludeChange }: OtherInvoicesProps): ReactNode {
	const formatter = useFormatter();
	const { includable, omitted } = draft.otherInvoices;

	function describeOmittedInvoice({ invoice, outstandingMinor, reason }: OmittedInvoice): string {
		const amount = formatter.formatMoney(outstandingMinor, invoice.currency);
		return `${invoice.number} (${amount}, ${OMISSION_TEXTS[reason]})`;
	}

	return (
		<>
			{includable.length > 0 && (
				<Card className='px-4'>
					<SwitchRow
						title={`Include ${formatter.formatCount(includable.length, 'other overdue invoice')}`}
						subtitle={`${describeOutstanding(includable, formatter)} more, in this one ${draft.channel === 'call' ? 'call' : 'message'}`}
						value={draft.areOthersIncluded}
						onChange={onIncludeChange}
					/>
				</Card>
			)}
			{omitted.length > 0 && (
				<Footnote
					icon='information-outline'
					text={`Also overdue, but left out: ${omitted.map(describeOmittedInvoice).join(', ')}.`}
				/>
			)}
		</>
	);
}
