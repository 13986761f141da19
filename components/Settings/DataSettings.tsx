import type { ReactNode } from 'react';

import { router } from 'expo-router';

import { SettingsGroup } from '@/components/Settings/SettingsGroup';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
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
			message: `This deletes ${counts}, your templates and your settings from this device. Only a backup can bring them back. A subscription isn't cancelled.`,
			choices: [
				{ label: 'Erase everything', variant: 'danger', onPress: () => runTask(handleErase) },
			],
		});
	}

	return (
		<SettingsGroup title='Your data' icon='database-outline'>
			<ListRow
				title='Import invoices'
				subtitle='From a spreadsheet or an invoicing tool'
				onPress={() => router.navigate('/import')}
			/>
			<ListRow
				title='Export'
				subtitle='Invoices or payments as CSV'
				onPress={() => router.navigate('/settings/export')}
			/>
			<ListRow
				title='Back up and restore'
				subtitle={backupStatus}
				onPress={() => router.navigate('/settings/backup')}
			/>
			<ListRow
				title='Erase all data'
				trailing={<Icon name='trash-can-outline' size={22} color='danger' />}
				onPress={confirmErase}
			/>
		</SettingsGroup>
	);
}
