import type { ReactNode } from 'react';

import { describeRestore } from '@/components/Backup/backupTexts';
import { Button } from '@/components/ui/Button';
import { useAppStore, useServices } from '@/context/AppContext';
import { useShowDialog } from '@/context/DialogContext';
import {
	assertBackupSize,
	type Backup,
	decodeBackupFile,
	parseBackup,
} from '@/domain/backup/backup';
import { ValidationError } from '@/domain/errors';
import { updateSettings } from '@/domain/settings/settings';
import { useSavedToast } from '@/hooks/useSavedToast';
import { useTask } from '@/hooks/useTask';
import { yieldToEventLoop } from '@/utils/batches';

interface RestoreBackupButtonProps {
	onRestored?: () => void;
}

export function RestoreBackupButton({ onRestored }: RestoreBackupButtonProps): ReactNode {
	const { state, actions } = useAppStore();
	const { filePicker, haptics } = useServices();
	const showDialog = useShowDialog();
	const showSavedToast = useSavedToast();
	const { isBusy, runTask } = useTask();

	async function replaceRecords({ records, createdAt }: Backup): Promise<void> {
		await yieldToEventLoop();
		await actions.restoreRecords(updateSettings(records, { lastBackupAt: createdAt }));
		// The backup can have notifications on while this device has not granted the permission.
		void actions.refreshApp();
		showSavedToast('Backup restored');
		onRestored?.();
	}

	function confirmRestore(backup: Backup): void {
		const handleConfirm = (): void => runTask(() => replaceRecords(backup));
		showDialog({
			title: 'Restore this backup?',
			message: describeRestore(backup, state.getState()),
			choices: [{ label: 'Replace and restore', variant: 'danger', onPress: handleConfirm }],
		});
	}

	function showValidationError({ userMessage }: ValidationError): void {
		haptics.notifyError();
		showDialog({
			title: "Can't restore this file",
			message: `${userMessage}\n\nNothing on this device was changed.`,
			choices: [],
			cancelLabel: 'Close',
		});
	}

	async function pickBackup(): Promise<void> {
		const file = await filePicker.pickFile();
		if (!file) return;

		try {
			assertBackupSize(file.byteCount);
			confirmRestore(parseBackup({ text: decodeBackupFile(await file.readBytes()) }));
		} catch (error) {
			if (!(error instanceof ValidationError)) throw error;
			showValidationError(error);
		}
	}

	return (
		<Button
			label='Restore a backup'
			variant='secondary'
			icon='backup-restore'
			isBusy={isBusy}
			onPress={() => runTask(pickBackup, "Couldn't open the file, try again")}
		/>
	);
}
