import { type ReactNode, useMemo } from 'react';

import { ColumnsRow } from '@/components/Import/ColumnsRow';
import { type ImportDraft, setItemsSelected } from '@/components/Import/importDraft';
import { describeImportAction, describeImportResult } from '@/components/Import/importTexts';
import { PreviewHeader } from '@/components/Import/PreviewHeader';
import { PreviewList } from '@/components/Import/PreviewList';
import { StepScreen } from '@/components/Import/StepScreen';
import type { ImportReview } from '@/components/Import/useImportReview';
import { Button } from '@/components/ui/Button';
import { TaskProgress } from '@/components/ui/TaskProgress';
import { useActions } from '@/context/AppContext';
import { getAnswers } from '@/domain/import/plan/importMemory';
import type { ChangeItem } from '@/domain/import/plan/planItems';
import { isActivatingItem, selectItems } from '@/domain/import/plan/selection';
import type { ImportOptions } from '@/domain/import/rows/options';
import { openPaywall, returnToQueue } from '@/hooks/navigation';
import { useQueryContext } from '@/hooks/useAppState';
import { useProgress } from '@/hooks/useProgress';
import { useSavedToast } from '@/hooks/useSavedToast';
import { useTask } from '@/hooks/useTask';

interface PreviewStepProps {
	draft: ImportDraft;
	review: ImportReview;
	/** Defined while a long table is read again. */
	readFraction?: number;
	onChangeOptions: (changes: Partial<ImportOptions>) => void;
	onChangeDraft: (draft: ImportDraft) => void;
	onChangeSaving: (isSaving: boolean) => void;
	onOpenColumns: () => void;
	onBack: () => void;
}

export function PreviewStep({
	draft,
	review,
	readFraction,
	onChangeOptions,
	onChangeDraft,
	onChangeSaving,
	onOpenColumns,
	onBack,
}: PreviewStepProps): ReactNode {
	const { choices, options } = draft;
	const { contents, plan } = review;
	const actions = useActions();
	const context = useQueryContext();
	const showSavedToast = useSavedToast();
	const { isBusy, runTask } = useTask();
	const { fraction: saveFraction, trackProgress } = useProgress();
	const selection = useMemo(() => selectItems(plan, choices, context), [plan, choices, context]);

	function handleSelect(items: readonly ChangeItem[], isSelected: boolean): void {
		if (isBusy) return;

		const exceedsLimit = isSelected && items.filter(isActivatingItem).length > selection.capacity;
		if (exceedsLimit) openPaywall('limit');
		else onChangeDraft(setItemsSelected(draft, items, isSelected));
	}

	function handleBack(): void {
		if (!isBusy) onBack();
	}

	async function saveImport(): Promise<void> {
		const answers = getAnswers(options, contents.questions);
		onChangeSaving(true);
		try {
			const change = await trackProgress((onProgress) =>
				actions.importInvoices({ plan, choices, answers, onProgress }),
			);
			const message = describeImportResult(plan, selection, context.formatter);
			showSavedToast(message, selection.items.size > 0 ? change : undefined);
			returnToQueue();
		} catch (error) {
			onChangeSaving(false);
			throw error;
		}
	}

	function renderFooter(): ReactNode {
		if (saveFraction !== undefined)
			return <TaskProgress label='Importing' fraction={saveFraction} />;
		if (readFraction !== undefined)
			return <TaskProgress label='Checking rows' fraction={readFraction} />;

		const label = describeImportAction(plan, selection, context.formatter);
		const isStale =
			review.options !== options || plan.input.rejectedIdentities !== draft.rejectedIdentities;
		return (
			<Button
				label={label ?? 'Nothing to import'}
				isBusy={isBusy}
				isDisabled={!label || isStale}
				onPress={() => runTask(saveImport)}
			/>
		);
	}

	return (
		<StepScreen title='Import preview' footer={renderFooter()} onBack={handleBack}>
			<PreviewList
				plan={plan}
				selectedItems={selection.items}
				header={
					<PreviewHeader
						draft={draft}
						review={review}
						selection={selection}
						onChangeOptions={onChangeOptions}
						onOpenColumns={onOpenColumns}
					/>
				}
				lastRow={
					<ColumnsRow
						draft={draft}
						unusedColumnNames={contents.unusedColumnNames}
						onPress={onOpenColumns}
					/>
				}
				onSelect={handleSelect}
			/>
		</StepScreen>
	);
}
