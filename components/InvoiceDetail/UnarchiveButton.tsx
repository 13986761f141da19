import type { ReactNode } from 'react';

import { useConfirmDeletion } from '@/components/InvoiceDetail/useConfirmDeletion';
import { Button } from '@/components/ui/Button';
import { useActions } from '@/context/AppContext';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import { useSavedToast } from '@/hooks/useSavedToast';
import { useTask } from '@/hooks/useTask';

interface UnarchiveButtonProps {
	invoiceRecords: InvoiceRecords;
}

/** A bad debt leaves the archive when its write-off is deleted. */
export function UnarchiveButton({ invoiceRecords }: UnarchiveButtonProps): ReactNode {
	const { invoice, writeOffs } = invoiceRecords;
	const { confirmWriteOffDeletion } = useConfirmDeletion(invoice);
	const { unarchiveInvoice } = useActions();
	const showSavedToast = useSavedToast();
	const { isBusy, runTask } = useTask();

	async function handleUnarchive(): Promise<void> {
		await unarchiveInvoice(invoice.id);
		showSavedToast('Invoice unarchived');
	}

	const badDebt = writeOffs.find(({ reason }) => reason === 'bad_debt');
	if (badDebt) {
		return (
			<Button
				label='Reopen invoice'
				icon='restore'
				onPress={() => confirmWriteOffDeletion(badDebt)}
			/>
		);
	}
	return (
		<Button
			label='Unarchive'
			icon='archive-arrow-up-outline'
			isBusy={isBusy}
			onPress={() => runTask(handleUnarchive)}
		/>
	);
}
