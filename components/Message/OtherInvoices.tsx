import type { ReactNode } from 'react';

import { Footnote } from '@/components/Message/Footnote';
import type { MessageDraft } from '@/components/Message/useMessageDraft';
import { Card } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { getOmittedInvoices } from '@/domain/followUp/combinedMessages';
import { findActivePause } from '@/domain/followUp/pauseState';
import { getIncludableInvoices } from '@/domain/followUp/reminders';
import { describeOutstanding, type InvoiceBalance } from '@/domain/invoices/balance';
import { useFormatter, useRecords } from '@/hooks/useAppState';
import type { Invoice } from '@/types/records';

interface OtherInvoicesProps {
	invoice: Invoice;
	draft: MessageDraft;
	onIncludeChange: (areIncluded: boolean) => void;
}

/** The client's other overdue invoices: those that the message can list, and those it leaves out. */
export function OtherInvoices({ invoice, draft, onIncludeChange }: OtherInvoicesProps): ReactNode {
	const records = useRecords();
	const formatter = useFormatter();
	const includableBalances = getIncludableInvoices(records, invoice, draft.date);
	const omittedBalances = getOmittedInvoices(records, invoice, draft.date);

	function describeOmittedInvoice(balance: InvoiceBalance): string {
		const { number, currency } = balance.invoice;
		const reason = findActivePause(balance.invoice, draft.date)?.reason ?? 'promised';
		return `${number} (${formatter.formatMoney(balance.outstandingMinor, currency)}, ${reason})`;
	}

	return (
		<>
			{includableBalances.length > 0 && (
				<Card className='px-4'>
					<SwitchRow
						title={`Include ${formatter.formatCount(includableBalances.length, 'other overdue invoice')}`}
						subtitle={`${describeOutstanding(includableBalances, formatter)} more, in this one message`}
						value={draft.areOthersIncluded}
						onChange={onIncludeChange}
					/>
				</Card>
			)}
			{omittedBalances.length > 0 && (
				<Footnote
					icon='information-outline'
					text={`Also overdue, but left out: ${omittedBalances.map(describeOmittedInvoice).join(', ')}.`}
				/>
			)}
		</>
	);
}
