import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ExampleSpreadsheet } from '@/components/Import/ExampleSpreadsheet';
import type { SourceStepProps } from '@/components/Import/importSource';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useServices } from '@/context/AppContext';
import { parseImportTable } from '@/domain/import/columns/table';
import { assertImportSize, decodeImportFile } from '@/domain/import/sources/file';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTask } from '@/hooks/useTask';

export function ChooseFileStep({
	errorMessage,
	onLoad,
	onError,
	onSwitchMethod,
}: SourceStepProps): ReactNode {
	const { filePicker } = useServices();
	const { isBusy, runTask } = useTask();
	useAnnouncement(errorMessage);

	async function loadFile(): Promise<void> {
		const file = await filePicker.pickFile();
		if (!file) return;

		assertImportSize(file.byteCount);
		const text = decodeImportFile(await file.readBytes());
		onLoad({ name: file.fileName, table: parseImportTable(text) });
	}

	return (
		<Screen
			header={<ScreenHeader title='Import invoices' />}
			footer={
				<>
					<Button
						label='Choose file'
						icon='folder-open-outline'
						isBusy={isBusy}
						onPress={() => runTask(() => loadFile().catch(onError))}
					/>
					<Button
						label='Paste rows'
						icon='content-paste'
						variant='secondary'
						onPress={onSwitchMethod}
					/>
				</>
			}>
			{/* The key resets the scroll position, so that a new error is in view. */}
			<ScrollContent key={errorMessage}>
				{!!errorMessage && (
					<Banner icon='alert-circle-outline' tone='danger' message={errorMessage} />
				)}
				<View className='my-2 gap-2'>
					<AppText role='heading' variant='title'>
						Bring your invoices over
					</AppText>
					<AppText color='textMuted'>
						Use a CSV file from your spreadsheet or invoicing tool. One like this is enough:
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
						subtitle="Invoices that are already here aren't added twice, and the file stays on this device."
					/>
				</View>
			</ScrollContent>
		</Screen>
	);
}
