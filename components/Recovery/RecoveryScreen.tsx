import type { ReactNode } from 'react';

import { useRestore } from '@/components/Backup/useRestore';
import { RecoveryReport } from '@/components/Recovery/RecoveryReport';
import { READ_FAILED_MESSAGE } from '@/components/Recovery/recoveryTexts';
import { useInspection } from '@/components/Recovery/useInspection';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { QuietActions } from '@/components/ui/QuietActions';
import { RowSection } from '@/components/ui/RowSection';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TaskProgress } from '@/components/ui/TaskProgress';
import { useActions, useServices } from '@/context/AppContext';
import { useShowDialog } from '@/context/DialogContext';
import { createStorageDump } from '@/domain/recovery/storageDump';
import { useAppState } from '@/hooks/useAppState';
import { useSavedToast } from '@/hooks/useSavedToast';
import { useTask } from '@/hooks/useTask';
import type { StorageInspection } from '@/store/recordWriter';

interface RecoveryScreenProps {
	onBack: () => void;
	/** Called once the records have been recovered, restored or erased. */
	onResolved?: () => void;
}

export function RecoveryScreen({ onBack, onResolved }: RecoveryScreenProps): ReactNode {
	const { eraseRecords } = useActions();
	const { sharing, getNow } = useServices();
	const showDialog = useShowDialog();
	const showSavedToast = useSavedToast();
	const task = useTask();
	const restore = useRestore(onResolved);
	const isBusy = task.isBusy || restore.isBusy;
	const state = useInspection(isBusy);
	const isNewerFormat = useAppState(({ loadStatus }) => loadStatus === 'newer_format');
	// Recovery cannot count the fields and collections that a newer format added.
	const isLossless =
		state.status === 'ready' && state.inspection.problems.length === 0 && !isNewerFormat;
	const header = <ScreenHeader title='Recover my records' onBack={onBack} />;

	function shareStoredData({ storedValues }: StorageInspection): void {
		task.runTask(
			() => sharing.shareFile(createStorageDump(storedValues, getNow().toISOString())),
			"Couldn't create the file, try again",
		);
	}

	function confirmRecovery({ records }: StorageInspection): void {
		const handleConfirm = (): void => restore.restoreRecords(records, 'Records recovered');
		if (isLossless) return handleConfirm();

		showDialog({
			title: 'Keep what can be read?',
			message:
				"What can't be read is then gone from this device. If you might need it, save it to a file first.",
			choices: [{ label: 'Recover', onPress: handleConfirm }],
		});
	}

	async function handleErase(): Promise<void> {
		await eraseRecords();
		showSavedToast('All data erased');
		onResolved?.();
	}

	function confirmErase(): void {
		showDialog({
			title: 'Start again?',
			message:
				"This deletes all of Dueward's data from this device, including what can still be read. It doesn't cancel a subscription.",
			choices: [
				{
					label: 'Erase and start again',
					variant: 'danger',
					onPress: () => task.runTask(handleErase),
				},
			],
		});
	}

	if (state.status === 'reading') {
		return (
			<Screen header={header}>
				<ScrollContent>
					<EmptyState
						icon='database-search-outline'
						title='Checking your records'
						message='Nothing on this device changes until you choose.'>
						<TaskProgress label='Reading' fraction={state.fraction} />
					</EmptyState>
				</ScrollContent>
			</Screen>
		);
	}

	const footerButtons =
		state.status === 'ready' ? (
			<>
				<Button
					label={isLossless ? 'Open my records' : 'Keep what can be read'}
					icon='check'
					isBusy={isBusy}
					onPress={() => confirmRecovery(state.inspection)}
				/>
				<QuietActions
					actions={[
						{
							label: 'Save the data to a file first',
							icon: 'content-save-outline',
							onPress: () => shareStoredData(state.inspection),
						},
					]}
				/>
			</>
		) : (
			<Button label='Retry' icon='refresh' isBusy={isBusy} onPress={state.retryInspection} />
		);

	return (
		<Screen
			header={header}
			isFooterGuardedOnMount
			footer={restore.progress ? <TaskProgress {...restore.progress} /> : footerButtons}>
			<ScrollContent>
				{state.status === 'ready' ? (
					<RecoveryReport inspection={state.inspection} isNewerFormat={isNewerFormat} />
				) : (
					<Banner icon='database-alert-outline' tone='warning' message={READ_FAILED_MESSAGE} />
				)}
				<RowSection title='Other options'>
					<ListRow
						icon='backup-restore'
						title='Restore a backup'
						subtitle='Use a backup file instead'
						onPress={restore.restoreBackup}
					/>
					<ListRow
						icon='trash-can-outline'
						tone='danger'
						title='Start again'
						subtitle='Erase everything in Dueward'
						onPress={confirmErase}
					/>
				</RowSection>
			</ScrollContent>
		</Screen>
	);
}
