import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

import { ExampleSpreadsheet } from '@/components/Import/ExampleSpreadsheet';
import type { SourceStepProps } from '@/components/Import/importSource';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { QuietActions } from '@/components/ui/QuietActions';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TaskProgress } from '@/components/ui/TaskProgress';
import { useServices } from '@/context/AppContext';
import { readFileTables } from '@/domain/import/reader';
import { assertImportSize } from '@/domain/import/sources/file';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useProgress } from '@/hooks/useProgress';
import { useTask } from '@/hooks/useTask';

interface ChooseFileStepProps extends SourceStepProps {
	shouldOpenPicker: boolean;
}

export function ChooseFileStep({
	shouldOpenPicker,
	loadedSource,
	errorMessage,
	onLoad,
	onError,
	onSwitchMethod,
}: ChooseFileStepProps): ReactNode {
	const { filePicker } = useServices();
	const { isBusy, runTask } = useTask();
	const { fraction, trackProgress } = useProgress();
	useAnnouncement(errorMessage);

	async function loadFile(): Promise<void> {
		const file = await filePicker.pickFile(assertImportSize);
		if (!file) return;

		const tables = await trackProgress((onProgress) => readFileTables(file.bytes, onProgress));
		onLoad({ fileName: file.fileName, tables });
	}

	function handleChooseFile(): void {
		runTask(() => loadFile().catch(onError));
	}

	const openPicker = useEffectEvent(handleChooseFile);
	useEffect(() => {
		if (shouldOpenPicker) openPicker();
	}, [shouldOpenPicker]);

	return (
		<Screen
			header={<ScreenHeader title='Import invoices' />}
			footer={
				<>
					{fraction === undefined ? (
						<Button
							label='Choose file'
							icon='folder-open-outline'
							isBusy={isBusy}
							onPress={handleChooseFile}
						/>
					) : (
						<TaskProgress label='Reading the file' fraction={fraction} />
					)}
					<QuietActions
						actions={[{ label: 'Paste rows', icon: 'content-paste', onPress: onSwitchMethod }]}
					/>
				</>
			}>
			{/* The key resets the scroll position, so that a new error is in view. */}
			<ScrollContent key={errorMessage}>
				{!!errorMessage && (
					<Banner icon='alert-circle-outline' tone='danger' message={errorMessage} />
				)}
				{loadedSource && (
					<RowGroup>
						<ListRow
							icon='file-table-outline'
							tone='info'
							title='Continue with this file'
							subtitle={loadedSource.fileName}
							onPress={() => onLoad(loadedSource)}
						/>
					</RowGroup>
				)}
				<View className='my-2 gap-2'>
					<AppText role='heading' variant='title'>
						Bring your invoices over
					</AppText>
					<AppText color='textMuted'>
						Use an Excel or CSV file from your spreadsheet or invoicing tool. One like this is
						enough:
					</AppText>
				</View>
				<ExampleSpreadsheet />
				<View className='px-1'>
					<ListRow
						icon='table-check'
						title='Client, number, amount and a date'
						subtitle='Currency, paid amounts, emails and notes come along if the file has them.'
					/>
					<ListRow
						icon='eye-outline'
						title='You see a preview first'
						subtitle='You choose what changes, and the file stays on this device.'
					/>
					<ListRow
						icon='sync'
						title='Import again to update'
						subtitle='A newer file brings in payments, new amounts and due dates. Nothing is added twice.'
					/>
				</View>
			</ScrollContent>
		</Screen>
	);
}
