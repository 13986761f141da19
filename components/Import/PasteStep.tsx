import type { ReactNode } from 'react';

import type { SourceStepProps } from '@/components/Import/importSource';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import { parseImportTable } from '@/domain/import/columns/table';

interface PasteStepProps extends SourceStepProps {
	text: string;
	onChangeText: (text: string) => void;
}

const VISIBLE_LINE_COUNT = 8;

export function PasteStep({
	text,
	errorMessage,
	onChangeText,
	onLoad,
	onError,
	onSwitchMethod,
}: PasteStepProps): ReactNode {
	function loadText(): void {
		try {
			onLoad({ name: 'Pasted rows', table: parseImportTable(text) });
		} catch (error) {
			onError(error);
		}
	}

	return (
		<Screen
			header={<ScreenHeader title='Import invoices' />}
			footer={<Button label='Preview rows' isDisabled={text.trim() === ''} onPress={loadText} />}>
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
