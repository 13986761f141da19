import type { ReactNode } from 'react';

import type { AnswerProps } from '@/components/Import/answerProps';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useFormatter } from '@/hooks/useAppState';

interface ImportChoicesProps extends AnswerProps {
	differenceCount: number;
	shouldLogDifferences: boolean;
	onChangeLogDifferences: (shouldLogDifferences: boolean) => void;
}

export function ImportChoices({
	questions: { draftCount, hasRepeatedNumbers },
	options,
	differenceCount,
	shouldLogDifferences,
	onChange,
	onChangeLogDifferences,
}: ImportChoicesProps): ReactNode {
	const { formatCount } = useFormatter();
	if (differenceCount === 0 && draftCount === 0 && !hasRepeatedNumbers) return null;

	return (
		<RowGroup>
			{differenceCount > 0 && (
				<SwitchRow
					title='Log new payments'
					subtitle={`The file shows more paid on ${formatCount(differenceCount, 'invoice')} you already have`}
					value={shouldLogDifferences}
					onChange={onChangeLogDifferences}
				/>
			)}
			{draftCount > 0 && (
				<SwitchRow
					title='Include drafts'
					subtitle={`The file has ${formatCount(draftCount, 'draft')}`}
					value={options.shouldIncludeDrafts}
					onChange={(shouldIncludeDrafts) => onChange({ shouldIncludeDrafts })}
				/>
			)}
			{hasRepeatedNumbers && (
				<SwitchRow
					title='Add up repeated numbers'
					subtitle="Turn on if an invoice's rows are its line items, each with its own amounts"
					value={options.shouldSumRows}
					onChange={(shouldSumRows) => onChange({ shouldSumRows })}
				/>
			)}
		</RowGroup>
	);
}
