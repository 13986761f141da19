import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { describeBackupTime, describeRecordCounts } from '@/components/Backup/backupTexts';
import { CreateBackupButton } from '@/components/Backup/CreateBackupButton';
import { RestoreBackupButton } from '@/components/Backup/RestoreBackupButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { returnToQueue } from '@/hooks/navigation';
import { useFormatter, useRecords } from '@/hooks/useAppState';

const SYSTEM_BACKUP_NOTE =
	Platform.OS === 'ios'
		? "Your records aren't in iCloud or a phone-to-phone transfer. A new device needs a backup file."
		: "Your records aren't in your phone's cloud backup. Only a backup file survives a lost phone.";

export function BackupScreen(): ReactNode {
	const records = useRecords();
	const formatter = useFormatter();
	const { lastBackupAt } = records.settings;
	const header = <ScreenHeader title='Back up and restore' />;

	if (records.clients.length === 0 && records.templates.length === 0) {
		return (
			<Screen header={header}>
				<ScrollContent>
					<EmptyState
						icon='backup-restore'
						title='Nothing to back up yet'
						message='Coming from another device? Restore the backup file that you made there.'>
						<RestoreBackupButton isPrimary onRestored={returnToQueue} />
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
					<CreateBackupButton />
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
						subtitle={SYSTEM_BACKUP_NOTE}
					/>
				</RowGroup>
			</ScrollContent>
		</Screen>
	);
}
