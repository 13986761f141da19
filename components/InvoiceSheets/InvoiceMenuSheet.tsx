import type { ReactNode } from 'react';

import { describeArchiveEffects } from '@/components/InvoiceSheets/archiveEffects';
import type {
	InvoiceSheetProps,
	InvoiceSheetRequest,
} from '@/components/InvoiceSheets/invoiceSheet';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useActions } from '@/context/AppContext';
import { useShowDialog } from '@/context/DialogContext';
import { findActivePause } from '@/domain/followUp/pauseState';
import { getOutstandingMinor } from '@/domain/invoices/balance';
import { findLatestPromise } from '@/domain/promises/promiseState';
import { openClient } from '@/hooks/navigation';
import { useQueryContext } from '@/hooks/useAppState';
import { useCloseRecordScreens } from '@/hooks/useCloseRecordScreens';
import { useSavedToast } from '@/hooks/useSavedToast';
import { useTask } from '@/hooks/useTask';

interface InvoiceMenuSheetProps extends InvoiceSheetProps {
	onOpenSheet: (request: InvoiceSheetRequest) => void;
}

export function InvoiceMenuSheet({
	invoiceRecords,
	onOpenSheet,
	onClose,
}: InvoiceMenuSheetProps): ReactNode {
	const { archiveInvoice, deleteInvoice } = useActions();
	const { invoice, promises } = invoiceRecords;
	const context = useQueryContext();
	const { runTask } = useTask();
	const showDialog = useShowDialog();
	const showSavedToast = useSavedToast();
	const closeRecordScreens = useCloseRecordScreens();

	function handleViewClient(): void {
		onClose();
		openClient(invoice.clientId);
	}

	async function handleArchive(): Promise<void> {
		showSavedToast('Invoice archived', await archiveInvoice(invoice.id));
		onClose();
	}

	function confirmArchive(): void {
		const message = describeArchiveEffects(invoiceRecords, context);
		const onPress = (): void => runTask(handleArchive);
		if (message)
			showDialog({
				title: `Archive ${invoice.number}?`,
				message,
				choices: [{ label: 'Archive', onPress }],
			});
		else onPress();
	}

	async function handleDelete(): Promise<void> {
		await deleteInvoice(invoice.id);
		showSavedToast('Invoice deleted');
		closeRecordScreens(invoice.id);
	}

	function confirmDelete(): void {
		showDialog({
			title: `Delete ${invoice.number}?`,
			message: "Its payments, promises and history go with it. This can't be undone.",
			choices: [{ label: 'Delete', variant: 'danger', onPress: () => runTask(handleDelete) }],
		});
	}

	return (
		<Sheet title={invoice.number} onClose={onClose}>
			<RowGroup>
				{invoice.status === 'active' && (
					<ListRow
						icon='pause-circle-outline'
						title={findActivePause(invoice, context.today) ? 'Edit pause' : 'Pause'}
						subtitle='Snooze it, or mark it as disputed'
						onPress={() => onOpenSheet({ name: 'pause' })}
					/>
				)}
				{findLatestPromise(promises)?.state === 'broken' && (
					<ListRow
						icon='calendar-edit'
						title='Edit broken promise'
						subtitle='Correct its date, or clear it'
						onPress={() => onOpenSheet({ name: 'promise', isCorrection: true })}
					/>
				)}
				{getOutstandingMinor(invoiceRecords) > 0 && (
					<ListRow
						icon='cash-minus'
						title='Write off'
						subtitle='A fee, a discount or a bad debt'
						onPress={() => onOpenSheet({ name: 'writeOff' })}
					/>
				)}
				<ListRow
					icon='account-outline'
					title='View client'
					subtitle='Contact details and other invoices'
					onPress={handleViewClient}
				/>
				{invoice.status !== 'archived' && (
					<ListRow
						icon='archive-arrow-down-outline'
						title='Archive'
						subtitle='Keep it, outside the queue and totals'
						trailing={null}
						onPress={confirmArchive}
					/>
				)}
				<ListRow
					icon='trash-can-outline'
					tone='danger'
					title='Delete'
					trailing={null}
					onPress={confirmDelete}
				/>
			</RowGroup>
		</Sheet>
	);
}
