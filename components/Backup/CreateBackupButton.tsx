import type { ReactNode } from 'react';

import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { TaskProgress } from '@/components/ui/TaskProgress';
import { useActions, useServices } from '@/context/AppContext';
import { useShowDialog } from '@/context/DialogContext';
import { createBackup } from '@/domain/backup/backup';
import { InvalidRecordsError } from '@/domain/records/recordProblems';
import { useRecords } from '@/hooks/useAppState';
import { useProgress } from '@/hooks/useProgress';
import { useSavedToast } from '@/hooks/useSavedToast';
import { useTask } from '@/hooks/useTask';
import type { IsoDateTime } from '@/types/records';

export function CreateBackupButton(): ReactNode {
	const records = useRecords();
	const { updateSettings } = useActions();
	const { sharing, haptics, getNow, computeSha256 } = useServices();
	const showDialog = useShowDialog();
	const showSavedToast = useSavedToast();
	const { isBusy, runTask } = useTask();
	const { fraction, trackProgress } = useProgress();

	function recordBackup(createdAt: IsoDateTime): void {
		runTask(async () => {
			await updateSettings({ lastBackupAt: createdAt });
			showSavedToast('Backup saved');
		});
	}

	function offerRecovery(error: unknown): void {
		if (!(error instanceof InvalidRecordsError)) throw error;

		haptics.notifyError();
		showDialog({
			title: 'Your records need a repair first',
			message: `A backup made now wouldn't restore, because ${error.problem.description}. Recover your records, then back up again.`,
			choices: [
				{ label: 'Recover my records', onPress: () => router.navigate('/settings/recovery') },
			],
			cancelLabel: 'Not now',
		});
	}

	async function shareBackup(): Promise<void> {
		const now = getNow().toISOString();
		const file = await trackProgress((onProgress) =>
			createBackup(records, now, { computeSha256, onProgress }),
		);
		await sharing.shareFile(file);
		// The share sheet reports no outcome, so only the user knows whether it was cancelled.
		showDialog({
			title: 'Did you save the backup?',
			message: "It only protects you once it's somewhere other than this device.",
			choices: [{ label: "Yes, it's saved", onPress: () => recordBackup(now) }],
			cancelLabel: 'Not yet',
		});
	}

	function handlePress(): void {
		runTask(() => shareBackup().catch(offerRecovery), "Couldn't finish the backup, try again");
	}

	if (fraction !== undefined)
		return <TaskProgress label='Preparing the backup' fraction={fraction} />;
	return <Button label='Back up now' icon='export-variant' isBusy={isBusy} onPress={handlePress} />;
}
