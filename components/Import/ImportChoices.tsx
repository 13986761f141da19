import type { ReactNode } from 'react';

import type { AnswerProps } from '@/components/Import/answerProps';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useFormatter } from '@/hooks/useAppState';

export function ImportChoices({
	questions: { draftCount, hasRepeatedNumbers },
	options,
	onChange,
}: AnswerProps): ReactNode {
	const { formatCount } = useFormatter();
	if (draftCount === 0 && !hasRepeatedNumbers) return null;

	return (
		<RowGroup>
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
