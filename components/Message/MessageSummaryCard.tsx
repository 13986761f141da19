import type { ReactNode } from 'react';

import { STAGE_APPEARANCES } from '@/components/Invoice/invoiceAppearance';
import type { MessageDraft } from '@/components/Message/useMessageDraft';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { FINAL_STEP } from '@/domain/followUp/sequence';
import { findStageStep, STAGE_LABELS } from '@/domain/followUp/stages';
import { describeOutstanding, getOutstandingMinor } from '@/domain/invoices/balance';
import { getClient, type InvoiceRecords } from '@/domain/records/recordIndex';
import { useQueryContext, useRecords } from '@/hooks/useAppState';
import { joinDetails } from '@/utils/text';

interface MessageSummaryCardProps {
	invoiceRecords: InvoiceRecords;
	draft: MessageDraft;
	onIncludeOthers: (areIncluded: boolean) => void;
}

export function MessageSummaryCard({
	invoiceRecords,
	draft,
	onIncludeOthers,
}: MessageSummaryCardProps): ReactNode {
	const context = useQueryContext();
	const { formatMoney, formatCount } = context.formatter;
	const { invoice } = invoiceRecords;
	const { stage } = draft.input;
	const client = getClient(useRecords(), invoice.clientId);
	const step = findStageStep(invoiceRecords, stage, context) ?? 0;
	const stepText = step > invoice.sequenceStep ? `step ${step} of ${FINAL_STEP}` : undefined;
	const amount = formatMoney(getOutstandingMinor(invoiceRecords), invoice.currency);
	const otherTotalText = describeOutstanding(draft.includableInvoices, context.formatter);

	return (
		<RowGroup>
			<ListRow
				{...STAGE_APPEARANCES[stage]}
				title={joinDetails(STAGE_LABELS[stage], stepText)}
				subtitle={joinDetails(client.name, `${amount} outstanding`)}
			/>
			{draft.includableInvoices.length > 0 && (
				<SwitchRow
					title={`Include ${formatCount(draft.includableInvoices.length, 'other overdue invoice')}`}
					subtitle={`${otherTotalText} more, in this one message`}
					value={draft.areOthersIncluded}
					onChange={onIncludeOthers}
				/>
			)}
		</RowGroup>
	);
}
