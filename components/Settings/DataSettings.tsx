import type { ReactNode } from 'react';

import { router } from 'expo-router';

import { ListRow } from '@/components/ui/ListRow';
import { RowSection } from '@/components/ui/RowSection';
import { useActions } from '@/context/AppContext';
import { useShowDialog } from '@/context/DialogContext';
import { returnToQueue } from '@/hooks/navigation';
import { useFormatter, useRecords } from '@/hooks/useAppState';
import { useSavedToast } from '@/hooks/useSavedToast';
import { useTask } from '@/hooks/useTask';
import { toIsoDate } from '@/utils/calendar';

export function DataSettings(): ReactNode {
	const { eraseRecords } = useActions();
	const { invoices, clients, settings } = useRecords();
	const { formatCount, formatMediumDate } = useFormatter();
	const showDialog = useShowDialog();
	const showSavedToast = useSavedToast();
	const { runTask } = useTask();
	const backupStatus = settings.lastBackupAt
		? `Last backup: ${formatMediumDate(toIsoDate(settings.lastBackupAt))}`
		: 'No backup yet';

	async function handleErase(): Promise<void> {
		await eraseRecords();
		showSavedToast('All data erased');
		returnToQueue();
	}

	function confirmErase(): void {
		const counts = `${formatCount(invoices.length, 'invoice')}, ${formatCount(clients.length, 'client')}`;
		showDialog({
			title: 'Erase all data?',
			message: `This deletes ${counts}, your templates and your settings from this device. Only a backup can bring them back. Erasing doesn't cancel a subscription.`,
			choices: [
				{ label: 'Erase everything', variant: 'danger', onPress: () => runTask(handleErase) },
			],
		});
	}

	return (
		<RowSection title='Your data'>
			<ListRow
				icon='tray-arrow-down'
				tone='success'
				title='Import invoices'
				subtitle='From a spreadsheet or an invoicing tool'
				onPress={() => router.navigate('/import')}
			/>
			<ListRow
				icon='tray-arrow-up'
				tone='success'
				title='Export'
				subtitle='Invoices or payments as CSV'
				onPress={() => router.navigate('/settings/export')}
			/>
			<ListRow
				icon='shield-check-outline'
				tone='success'
				title='Back up and restore'
				subtitle={backupStatus}
				onPress={() => router.navigate('/settings/backup')}
			/>
			<ListRow
				icon='trash-can-outline'
				tone='danger'
				title='Erase all data'
				trailing={null}
				onPress={confirmErase}
			/>
		</RowSection>
	);
}
