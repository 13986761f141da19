import type { ReactNode } from 'react';

import { router } from 'expo-router';

import { PermissionBanner } from '@/components/Settings/PermissionBanner';
import { Banner } from '@/components/ui/Banner';
import { TextButton } from '@/components/ui/TextButton';
import { useActions, useServices } from '@/context/AppContext';
import { isBackupHintDue } from '@/domain/backup/backupHint';
import { useAppState } from '@/hooks/useAppState';
import { useTask } from '@/hooks/useTask';

export function QueueBanners(): ReactNode {
	const { updateSettings } = useActions();
	const { getNow } = useServices();
	const { runTask } = useTask();
	const isBackupDue = useAppState(({ records, context }) =>
		isBackupHintDue(records, context.today),
	);

	function handleDismiss(): void {
		runTask(() => updateSettings({ backupHintDismissedAt: getNow().toISOString() }));
	}

	return (
		<>
			<PermissionBanner />
			{isBackupDue && (
				<Banner
					icon='shield-alert-outline'
					message="Your invoices are only on this device and haven't been backed up in 30 days.">
					<TextButton label='Back up now' onPress={() => router.navigate('/settings/backup')} />
					<TextButton label='Dismiss' color='textMuted' onPress={handleDismiss} />
				</Banner>
			)}
		</>
	);
}
