import type { ReactNode } from 'react';
import { View } from 'react-native';

import { InstalmentList } from '@/components/Invoice/InstalmentList';
import { getNextStepSummary } from '@/components/InvoiceDetail/nextStepSummary';
import { StepTimeline } from '@/components/InvoiceDetail/StepTimeline';
import type { InvoiceSheetRequest } from '@/components/InvoiceSheets/invoiceSheet';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { TextButton } from '@/components/ui/TextButton';
import { useActions } from '@/context/AppContext';
import { getNextAction } from '@/domain/followUp/nextAction';
import { buildTimeline } from '@/domain/followUp/timeline';
import { getPayableInstalments } from '@/domain/promises/instalments';
import { findUnpaidPromise } from '@/domain/promises/promiseState';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import { openPaywall } from '@/hooks/navigation';
import { useQueryContext } from '@/hooks/useAppState';
import { useLayout } from '@/hooks/useLayout';
import { useSavedToast } from '@/hooks/useSavedToast';
import { useTask } from '@/hooks/useTask';

interface NextStepCardProps {
	/** The records of an active invoice. */
	invoiceRecords: InvoiceRecords;
	onOpenSheet: (request: InvoiceSheetRequest) => void;
}

export function NextStepCard({ invoiceRecords, onOpenSheet }: NextStepCardProps): ReactNode {
	const { resumeInvoice } = useActions();
	const showSavedToast = useSavedToast();
	const { runTask } = useTask();
	const { isCompact } = useLayout();
	const context = useQueryContext();
	const { invoice } = invoiceRecords;
	const action = getNextAction(invoiceRecords, context);
	const summary = getNextStepSummary(action, invoiceRecords, context);
	const promise = findUnpaidPromise(invoiceRecords);

	function handleResume(): void {
		runTask(async () => showSavedToast('Pause ended', await resumeInvoice(invoice.id)));
	}

	function renderButton(): ReactNode {
		switch (action.kind) {
			case 'paused':
				return <TextButton label='Resume' onPress={handleResume} />;
			case 'upgrade':
				return <TextButton label='Upgrade' onPress={() => openPaywall('sequence')} />;
			case 'follow_up_promise':
				return (
					<IconButton
						icon='pencil-outline'
						label='Edit promise'
						onPress={() => onOpenSheet({ name: 'promise', isCorrection: true })}
					/>
				);
			default:
				return null;
		}
	}

	return (
		<Card className='px-4 pb-3 pt-0.5'>
			<ListRow {...summary} icon={isCompact ? undefined : summary.icon} trailing={renderButton()} />
			{promise?.plan && (
				<View className='mb-3.5 border-y border-border py-2'>
					<InstalmentList
						instalments={getPayableInstalments(invoiceRecords, promise)}
						currency={invoice.currency}
					/>
				</View>
			)}
			<StepTimeline steps={buildTimeline(invoiceRecords, context)} />
		</Card>
	);
}
