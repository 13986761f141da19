import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { FreeLimitBanner } from '@/components/Import/FreeLimitBanner';
import { ImportChoices } from '@/components/Import/ImportChoices';
import { areColumnsGuessed, type ImportDraft } from '@/components/Import/importDraft';
import { ImportTotalsCard } from '@/components/Import/ImportTotalsCard';
import { MissingValuesCard } from '@/components/Import/MissingValuesCard';
import type { ImportReview } from '@/components/Import/useImportReview';
import { Banner } from '@/components/ui/Banner';
import { TextButton } from '@/components/ui/TextButton';
import { findRememberedLayout } from '@/domain/import/plan/importMemory';
import type { ImportPlan } from '@/domain/import/plan/plan';
import type { ImportSelection } from '@/domain/import/plan/selection';
import { getImportTotals } from '@/domain/import/plan/totals';
import type { ImportOptions } from '@/domain/import/rows/options';

interface PreviewHeaderProps {
	draft: ImportDraft;
	review: ImportReview;
	selection: ImportSelection;
	onChangeOptions: (changes: Partial<ImportOptions>) => void;
	onOpenColumns: () => void;
}

function isUpToDate({ changeItems, unchangedItems, skippedRows }: ImportPlan): boolean {
	return (
		changeItems.length === 0 &&
		unchangedItems.length > 0 &&
		unchangedItems.every(
			({ warnings, knownDifference }) => warnings.length === 0 && !knownDifference,
		) &&
		skippedRows.every(({ reason }) => reason !== 'invalid')
	);
}

/** True when an earlier import with this layout has confirmed the defaults that the file needs. */
function areDefaultsConfirmed({ plan, contents }: ImportReview): boolean {
	const answers = findRememberedLayout(plan.records.settings, plan.input.layoutKey)?.answers;
	const symbols = Object.keys(contents.questions.currenciesBySymbol);
	return !!answers && symbols.every((symbol) => symbol in answers.currenciesBySymbol);
}

export function PreviewHeader({
	draft,
	review,
	selection,
	onChangeOptions,
	onOpenColumns,
}: PreviewHeaderProps): ReactNode {
	const { plan, contents } = review;
	const totals = useMemo(() => getImportTotals(plan.records, selection.items), [plan, selection]);
	const answerProps = {
		questions: contents.questions,
		options: draft.options,
		onChange: onChangeOptions,
	};
	return (
		<View className='gap-3 pb-1'>
			<ImportTotalsCard totals={totals} checks={contents.totalChecks} fileName={draft.fileName} />
			{isUpToDate(plan) && (
				<Banner
					icon='check-circle-outline'
					tone='success'
					message='Dueward is up to date with this file.'
				/>
			)}
			{areColumnsGuessed(draft) && (
				<Banner
					icon='view-column-outline'
					tone='warning'
					message='Some columns were guessed from their values.'>
					<TextButton label='Check them' onPress={onOpenColumns} />
				</Banner>
			)}
			{selection.excessCount > 0 && <FreeLimitBanner selection={selection} />}
			{contents.notes.length > 0 && (
				<Banner icon='information-outline' message={contents.notes.join('\n')} />
			)}
			{!areDefaultsConfirmed(review) && <MissingValuesCard {...answerProps} />}
			<ImportChoices {...answerProps} />
		</View>
	);
}
