import { describeRestore } from '@/components/Backup/backupTexts';
import { useAppStore, useServices } from '@/context/AppContext';
import { type Dialog, useShowDialog } from '@/context/DialogContext';
import { assertBackupSize, type Backup, parseBackup } from '@/domain/backup/backup';
import { ValidationError } from '@/domain/errors';
import { updateSettings } from '@/domain/settings/settings';
import { useProgress } from '@/hooks/useProgress';
import { useSavedToast } from '@/hooks/useSavedToast';
import { useTask } from '@/hooks/useTask';
import type { RecordCollections } from '@/types/records';

interface Restore {
	isBusy: boolean;
	/** Defined while a long check or commit runs. */
	progress: { label: string; fraction: number } | undefined;
	/** Picks a backup file, checks it, and restores it once the user confirms. */
	restoreBackup: () => void;
	/** Replaces everything with `records`, without a confirmation. */
	restoreRecords: (records: RecordCollections, successMessage: string) => void;
}

export function useRestore(onRestored?: () => void): Restore {
	const { state, actions } = useAppStore();
	const { filePicker, haptics, getNow, createId, computeSha256 } = useServices();
	const showDialog = useShowDialog();
	const showSavedToast = useSavedToast();
	const { isBusy, runTask } = useTask();
	const checkProgress = useProgress();
	const commitProgress = useProgress();

	function restoreRecords(records: RecordCollections, successMessage: string): void {
		runTask(async () => {
			await commitProgress.trackProgress((onProgress) =>
				actions.restoreRecords(records, onProgress),
			);
			void actions.requestPermissionAfterRestore();
			showSavedToast(successMessage);
			onRestored?.();
		});
	}

	function confirmRestore(backup: Backup): void {
		const records = updateSettings(backup.records, { lastBackupAt: backup.createdAt });
		const handleConfirm = (): void => restoreRecords(records, 'Backup restored');
		showDialog({
			title: 'Restore this backup?',
			message: describeRestore(backup, state.getState()),
			choices: [{ label: 'Replace and restore', variant: 'danger', onPress: handleConfirm }],
		});
	}

	function showRefusal(message: string, choices: Dialog['choices'] = []): void {
		haptics.notifyError();
		showDialog({
			title: "Can't restore this file",
			message: `${message}\n\nNothing on this device was changed.`,
			choices,
			cancelLabel: 'Close',
		});
	}

	function offerBackup(backup: Backup): void {
		const [problem] = backup.problems;
		if (!problem) return confirmRestore(backup);

		showRefusal(`This backup is damaged: ${problem.description}.`, [
			{ label: 'See what can be read', onPress: () => confirmRestore(backup) },
		]);
	}

	async function readBackup(bytes: Uint8Array): Promise<Backup> {
		const context = { ...state.getState().context, now: getNow().toISOString(), createId };
		return checkProgress.trackProgress((onProgress) =>
			parseBackup(bytes, context, { computeSha256, onProgress }),
		);
	}

	async function pickBackup(): Promise<void> {
		try {
			const file = await filePicker.pickFile(assertBackupSize);
			if (file) offerBackup(await readBackup(file.bytes));
		} catch (error) {
			if (!(error instanceof ValidationError)) throw error;
			showRefusal(error.userMessage);
		}
	}

	const fraction = checkProgress.fraction ?? commitProgress.fraction;
	const label = checkProgress.fraction === undefined ? 'Saving records' : 'Checking the backup';
	return {
		isBusy,
		progress: fraction === undefined ? undefined : { label, fraction },
		restoreBackup: () => runTask(pickBackup, "Couldn't open the file, try again"),
		restoreRecords,
	};
}
