import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useActions } from '@/context/AppContext';
import { useShowDialog } from '@/context/DialogContext';
import { getClientInvoices } from '@/domain/records/recordIndex';
import { useFormatter, useRecords } from '@/hooks/useAppState';
import { useCloseRecordScreens } from '@/hooks/useCloseRecordScreens';
import { useSavedToast } from '@/hooks/useSavedToast';
import { useTask } from '@/hooks/useTask';
import type { Client } from '@/types/records';

interface ClientMenuSheetProps {
	client: Client;
	onClose: () => void;
}

export function ClientMenuSheet({ client, onClose }: ClientMenuSheetProps): ReactNode {
	const { deleteClient } = useActions();
	const { formatCount } = useFormatter();
	const showDialog = useShowDialog();
	const showSavedToast = useSavedToast();
	const closeRecordScreens = useCloseRecordScreens();
	const { runTask } = useTask();
	const invoiceCount = getClientInvoices(useRecords(), client.id).length;

	async function handleDelete(): Promise<void> {
		await deleteClient(client.id);
		showSavedToast('Client deleted');
		closeRecordScreens(client.id);
	}

	function confirmDelete(): void {
		if (invoiceCount > 0) {
			showDialog({
				title: "Can't delete this client",
				message: `They have ${formatCount(invoiceCount, 'invoice')}, counting paid and archived ones. Only a client with no invoices can be deleted.`,
				choices: [],
				cancelLabel: 'Close',
			});
			return;
		}
		showDialog({
			title: `Delete ${client.name}?`,
			message: "This can't be undone.",
			choices: [{ label: 'Delete', variant: 'danger', onPress: () => runTask(handleDelete) }],
		});
	}

	return (
		<Sheet title={client.name} onClose={onClose}>
			<RowGroup>
				<ListRow
					icon='trash-can-outline'
					tone='danger'
					title='Delete client'
					trailing={null}
					onPress={confirmDelete}
				/>
			</RowGroup>
		</Sheet>
	);
}
