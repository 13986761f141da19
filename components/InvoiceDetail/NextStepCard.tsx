import type { ReactNode } from 'react';

import { getNextStepSummary } from '@/components/InvoiceDetail/nextStepSummary';
import { StepTimeline } from '@/components/InvoiceDetail/StepTimeline';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { TextButton } from '@/components/ui/TextButton';
import { useActions } from '@/context/AppContext';
import { getNextAction } from '@/domain/followUp/nextAction';
import { buildTimeline } from '@/domain/followUp/timeline';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import { openPaywall } from '@/hooks/navigation';
import { useQueryContext } from '@/hooks/useAppState';
import { useSavedToast } from '@/hooks/useSavedToast';
import { useTask } from '@/hooks/useTask';

interface NextStepCardProps {
	/** The records of an active invoice. */
	invoiceRecords: InvoiceRecords;
}

export function NextStepCard({ invoiceRecords }: NextStepCardProps): ReactNode {
	const { resumeInvoice } = useActions();
	const showSavedToast = useSavedToast();
	const { runTask } = useTask();
	const context = useQueryContext();
	const { invoice } = invoiceRecords;
	const action = getNextAction(invoiceRecords, context);

	function handleResume(): void {
		runTask(async () => showSavedToast('Pause ended', await resumeInvoice(invoice.id)));
	}

	return (
		<>
			<Card className='px-4 pb-3.5'>
				<ListRow
					{...getNextStepSummary(action, invoice.currency, context)}
					trailing={
						<>
							{action.kind === 'paused' && <TextButton label='Resume' onPress={handleResume} />}
							{action.kind === 'upgrade' && (
								<TextButton label='Upgrade' onPress={() => openPaywall('sequence')} />
							)}
						</>
					}
				/>
				<StepTimeline steps={buildTimeline(invoiceRecords, context)} />
			</Card>
		</>
	);
}
