import type { ReactNode } from 'react';

import { describeBackupTime, describeRecordCounts } from '@/components/Backup/backupTexts';
import { RestoreBackupButton } from '@/components/Backup/RestoreBackupButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useActions, useServices } from '@/context/AppContext';
import { useShowDialog } from '@/context/DialogContext';
import { createBackup } from '@/domain/backup/backup';
import { returnToQueue } from '@/hooks/navigation';
import { useFormatter, useRecords } from '@/hooks/useAppState';
import { useSavedToast } from '@/hooks/useSavedToast';
import { useTask } from '@/hooks/useTask';
import type { IsoDateTime } from '@/types/records';
import { yieldToEventLoop } from '@/utils/batches';

export function BackupScreen(): ReactNode {
	const records = useRecords();
	const formatter = useFormatter();
	const { updateSettings } = useActions();
	const { sharing, getNow } = useServices();
	const showDialog = useShowDialog();
	const showSavedToast = useSavedToast();
	const { isBusy, runTask } = useTask();
	const { lastBackupAt } = records.settings;
	const header = <ScreenHeader title='Back up and restore' />;

	function recordBackup(createdAt: IsoDateTime): void {
		runTask(async () => {
			await updateSettings({ lastBackupAt: createdAt });
			showSavedToast('Backup saved');
		});
	}

	async function shareBackup(): Promise<void> {
		await yieldToEventLoop();
		const now = getNow().toISOString();
		await sharing.shareFile(createBackup(records, now));
		// The share sheet reports no outcome, so only the user knows whether it was cancelled.
		showDialog({
			title: 'Did you save the backup?',
			message: "It only protects you once it's somewhere other than this device.",
			choices: [{ label: "Yes, it's saved", onPress: () => recordBackup(now) }],
			cancelLabel: 'Not yet',
		});
	}

	if (records.clients.length === 0 && records.templates.length === 0) {
		return (
			<Screen header={header}>
				<ScrollContent>
					<EmptyState
						icon='backup-restore'
						title='Nothing to back up yet'
						message='Coming from another device? Restore the backup file that you made there.'>
						<RestoreBackupButton onRestored={returnToQueue} />
					</EmptyState>
				</ScrollContent>
			</Screen>
		);
	}

	return (
		<Screen
			header={header}
			footer={
				<>
					<Button
						label='Back up now'
						icon='export-variant'
						isBusy={isBusy}
						onPress={() => runTask(shareBackup, "Couldn't finish the backup, try again")}
					/>
					<RestoreBackupButton onRestored={returnToQueue} />
				</>
			}>
			<ScrollContent>
				<Card className='items-center p-5'>
					<IconTile
						icon={lastBackupAt ? 'shield-check-outline' : 'shield-alert-outline'}
						tone={lastBackupAt ? 'success' : 'warning'}
						isLarge
					/>
					<AppText role='heading' variant='heading' className='mt-3 text-center'>
						{lastBackupAt ? 'Last backup' : 'No backup yet'}
					</AppText>
					<AppText color='textMuted' className='mt-1 text-center'>
						{lastBackupAt
							? describeBackupTime(lastBackupAt, formatter)
							: 'Your invoices are only on this device.'}
					</AppText>
				</Card>
				<RowGroup>
					<ListRow
						icon='lock-open-variant-outline'
						title='Keep it private'
						subtitle="The file isn't encrypted. Anyone who has it can read it."
					/>
					<ListRow
						icon='file-document-outline'
						title='Everything in one file'
						subtitle={`${describeRecordCounts(records, formatter)}, with history, templates and settings.`}
					/>
					<ListRow
						icon='cloud-off-outline'
						title='Save it somewhere else'
						subtitle="Your phone's own cloud backup doesn't include Dueward's data."
					/>
				</RowGroup>
			</ScrollContent>
		</Screen>
	);
}
