import { type ReactNode, useState } from 'react';

import { ColumnsStep } from '@/components/Import/ColumnsStep';
import type { ImportDraft } from '@/components/Import/importDraft';
import { PreviewStep } from '@/components/Import/PreviewStep';
import { findOpenQuestion } from '@/components/Import/questions';
import { QuestionStep } from '@/components/Import/QuestionStep';
import { ReadingStep } from '@/components/Import/ReadingStep';
import { useImportReview } from '@/components/Import/useImportReview';
import { TextButton } from '@/components/ui/TextButton';
import { useAppStore } from '@/context/AppContext';
import type { ImportOptions } from '@/domain/import/rows/options';
import { findMissingFields } from '@/domain/import/vocabulary/fields';
import { useAppState } from '@/hooks/useAppState';
import type { AppState } from '@/store/appState';

interface ReviewStepsProps {
	draft: ImportDraft;
	onChange: (draft: ImportDraft) => void;
	onBack: () => void;
	onError: (error: unknown) => void;
}

/** Shows what the table needs next: its columns, one answer at a time, and then the preview. */
export function ReviewSteps({ draft, onChange, onBack, onError }: ReviewStepsProps): ReactNode {
	const { table, options, rejectedIdentities } = draft;
	const store = useAppStore();
	// Without this snapshot, the closing screen would list the imported invoices as unchanged.
	const [stateBeforeImport, setStateBeforeImport] = useState<AppState>();
	const { records, context } = useAppState((state) => stateBeforeImport ?? state);
	const { review, fraction } = useImportReview(
		{ table, options, rejectedIdentities, records, context },
		onError,
	);
	const hasMissingColumns = findMissingFields(options.columns).length > 0;
	const [isEditingColumns, setIsEditingColumns] = useState(hasMissingColumns);

	function setOptions(nextOptions: ImportOptions): void {
		onChange({ ...draft, options: nextOptions, areOptionsRemembered: false });
	}

	function updateOptions(changes: Partial<ImportOptions>): void {
		setOptions({ ...options, ...changes });
	}

	if (isEditingColumns || hasMissingColumns) {
		const closeColumns = (): void => setIsEditingColumns(false);
		return (
			<ColumnsStep
				draft={draft}
				questions={review?.contents.questions}
				onChange={updateOptions}
				onReset={setOptions}
				onContinue={closeColumns}
				onBack={hasMissingColumns ? onBack : closeColumns}
			/>
		);
	}

	const isReading = review?.options !== options;
	if (!review || (isReading && !review.contents.isComplete)) {
		return <ReadingStep rowCount={table.rows.length} fraction={fraction} onBack={onBack} />;
	}

	const openColumns = (): void => setIsEditingColumns(true);
	const { isComplete, questions } = review.contents;
	const question = !isComplete && findOpenQuestion(questions, options, context.formatter);
	if (question) {
		return (
			<QuestionStep question={question} onAnswer={updateOptions} onBack={onBack}>
				<TextButton
					label='None of these? Check the columns'
					className='self-start'
					onPress={openColumns}
				/>
			</QuestionStep>
		);
	}

	return (
		<PreviewStep
			draft={draft}
			review={review}
			readFraction={fraction}
			onChangeOptions={updateOptions}
			onChangeDraft={onChange}
			onChangeSaving={(isSaving) =>
				setStateBeforeImport(isSaving ? store.state.getState() : undefined)
			}
			onOpenColumns={openColumns}
			onBack={onBack}
		/>
	);
}
