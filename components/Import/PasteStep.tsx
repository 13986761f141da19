import type { ReactNode } from 'react';

import type { SourceStepProps } from '@/components/Import/importSource';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import { readTextTable } from '@/domain/import/reader';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useTask } from '@/hooks/useTask';
import { createProgressHandler } from '@/utils/batches';

interface PasteStepProps extends SourceStepProps {
	text: string;
	onChangeText: (text: string) => void;
}

const VISIBLE_LINE_COUNT = 8;

export function PasteStep({
	text,
	loadedSource,
	errorMessage,
	onChangeText,
	onLoad,
	onError,
	onSwitchMethod,
}: PasteStepProps): ReactNode {
	const { isBusy, runTask } = useTask();
	useDiscardGuard(text !== '');

	async function loadText(): Promise<void> {
		onLoad(loadedSource ?? { tables: [await readTextTable(text, createProgressHandler())] });
	}

	return (
		<Screen
			header={<ScreenHeader title='Import invoices' />}
			footer={
				<Button
					label='Preview rows'
					isDisabled={text.trim() === ''}
					isBusy={isBusy}
					onPress={() => runTask(() => loadText().catch(onError))}
				/>
			}>
			<ScrollContent>
				<AppText color='textMuted'>
					Copy the rows in your spreadsheet, with the column names if it has them.
				</AppText>
				<TextField
					label='Spreadsheet rows'
					placeholder='Paste here'
					value={text}
					error={errorMessage}
					onChangeText={onChangeText}
					multiline
					numberOfLines={VISIBLE_LINE_COUNT}
					autoFocus
					autoCapitalize='none'
					autoCorrect={false}
					spellCheck={false}
				/>
				<TextButton
					label='Choose a file instead'
					icon='folder-open-outline'
					className='self-start'
					onPress={onSwitchMethod}
				/>
			</ScrollContent>
		</Screen>
	);
}
