import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { FormatQuestionCards } from '@/components/Import/FormatQuestionCards';
import { ImportChoices } from '@/components/Import/ImportChoices';
import type { ImportSource } from '@/components/Import/importSource';
import { ImportSummary } from '@/components/Import/ImportSummary';
import { describeImportAction, describeImportResult } from '@/components/Import/importTexts';
import { MissingValuesCard } from '@/components/Import/MissingValuesCard';
import { PreviewList } from '@/components/Import/PreviewList';
import { ReadProgress } from '@/components/Import/ReadProgress';
import { SourceCard } from '@/components/Import/SourceCard';
import { useFileContents } from '@/components/Import/useFileContents';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAppStore } from '@/context/AppContext';
import { buildImportPreview } from '@/domain/import/plan/preview';
import { getDefaultOptions, type ImportOptions } from '@/domain/import/rows/options';
import { useAppState } from '@/hooks/useAppState';
import { useSavedToast } from '@/hooks/useSavedToast';
import { useTask } from '@/hooks/useTask';
import type { AppState } from '@/store/appState';
import { yieldToEventLoop } from '@/utils/batches';

interface PreviewStepProps {
	source: ImportSource;
	onChangeSource: () => void;
	onError: (error: unknown) => void;
	onImported: () => void;
}

export function PreviewStep({
	source,
	onChangeSource,
	onError,
	onImported,
}: PreviewStepProps): ReactNode {
	const store = useAppStore();
	const showSavedToast = useSavedToast();
	const { isBusy, runTask } = useTask();
	// Without this snapshot, the closing screen would list the imported invoices as duplicates.
	const [stateBeforeImport, setStateBeforeImport] = useState<AppState>();
	const { records, context } = useAppState((state) => stateBeforeImport ?? state);
	const [options, setOptions] = useState(() =>
		getDefaultOptions(source.table, records.settings.lastCurrency),
	);
	const [shouldLogDifferences, setShouldLogDifferences] = useState(true);

	const { contents, progress } = useFileContents(source.table, options, context, onError);
	const preview = useMemo(
		() => buildImportPreview(records, contents, shouldLogDifferences, context),
		[records, contents, shouldLogDifferences, context],
	);
	const counts = {
		invoiceCount: preview.newInvoices.length,
		paymentCount: shouldLogDifferences ? preview.differences.length : 0,
	};

	function updateOptions(changes: Partial<ImportOptions>): void {
		setOptions({ ...options, ...changes });
	}

	async function saveImport(): Promise<void> {
		setStateBeforeImport(store.state.getState());
		try {
			await yieldToEventLoop();
			const change = await store.actions.importInvoices({
				invoices: contents.invoices,
				shouldLogDifferences,
			});
			showSavedToast(describeImportResult(counts, context.formatter), change);
			onImported();
		} catch (error) {
			setStateBeforeImport(undefined);
			throw error;
		}
	}

	const answerProps = { questions: contents.questions, options, onChange: updateOptions };
	const listHeader = (
		<View className='gap-3 pb-2'>
			<SourceCard
				source={source}
				columns={options.columns}
				skippedCount={preview.skippedRows.flatMap((row) => row.lineNumbers).length}
				onChangeColumns={(columns) => updateOptions({ columns })}
				onChangeSource={onChangeSource}
			/>
			<FormatQuestionCards {...answerProps} />
			{contents.isComplete && (
				<>
					<ImportSummary preview={preview} />
					<MissingValuesCard {...answerProps} />
					<ImportChoices
						{...answerProps}
						differenceCount={preview.differences.length}
						shouldLogDifferences={shouldLogDifferences}
						onChangeLogDifferences={setShouldLogDifferences}
					/>
				</>
			)}
		</View>
	);
	// A short file is read again within one batch, so its button does not flicker after an answer.
	const isProgressShown = progress !== undefined && (progress > 0 || !contents.isComplete);
	const importButton = (
		<Button
			label={
				contents.isComplete
					? describeImportAction(counts, context.formatter)
					: 'Answer above to continue'
			}
			isBusy={isBusy}
			isDisabled={progress !== undefined || counts.invoiceCount + counts.paymentCount === 0}
			onPress={() => runTask(saveImport)}
		/>
	);

	return (
		<Screen
			header={<ScreenHeader title='Import preview' />}
			isFooterGuardedOnMount
			footer={isProgressShown ? <ReadProgress fraction={progress} /> : importButton}>
			<PreviewList preview={preview} header={listHeader} />
		</Screen>
	);
}
