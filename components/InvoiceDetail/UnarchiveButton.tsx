import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useActions } from '@/context/AppContext';
import { useSavedToast } from '@/hooks/useSavedToast';
import { useTask } from '@/hooks/useTask';

interface UnarchiveButtonProps {
	invoiceId: string;
}

export function UnarchiveButton({ invoiceId }: UnarchiveButtonProps): ReactNode {
	const { unarchiveInvoice } = useActions();
	const showSavedToast = useSavedToast();
	const { isBusy, runTask } = useTask();

	async function handleUnarchive(): Promise<void> {
		await unarchiveInvoice(invoiceId);
		showSavedToast('Invoice unarchived');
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
