import type { ReactNode } from 'react';

import { ColumnFields } from '@/components/Import/ColumnFields';
import type { ImportDraft } from '@/components/Import/importDraft';
import { MissingValuesCard } from '@/components/Import/MissingValuesCard';
import { StepScreen } from '@/components/Import/StepScreen';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TextButton } from '@/components/ui/TextButton';
import type { ImportQuestions } from '@/domain/import/rows/fileContents';
import { getDefaultOptions, type ImportOptions } from '@/domain/import/rows/options';
import { findMissingFields } from '@/domain/import/vocabulary/fields';

interface ColumnsStepProps {
	draft: ImportDraft;
	questions?: ImportQuestions;
	onChange: (changes: Partial<ImportOptions>) => void;
	onReset: (defaultOptions: ImportOptions) => void;
	onContinue: () => void;
	onBack: () => void;
}

export function ColumnsStep({
	draft: { table, options },
	questions,
	onChange,
	onReset,
	onContinue,
	onBack,
}: ColumnsStepProps): ReactNode {
	const hasMissingColumns = findMissingFields(options.columns).length > 0;
	return (
		<StepScreen
			title='Columns'
			onBack={onBack}
			footer={<Button label='Continue' isDisabled={hasMissingColumns} onPress={onContinue} />}>
			<ScrollContent>
				{hasMissingColumns ? (
					<Banner
						icon='alert-outline'
						tone='warning'
						message='Choose the columns that are missing.'
					/>
				) : (
					<AppText color='textMuted'>
						Dueward remembers these for the next file like this one.
					</AppText>
				)}
				<Card className='px-4 pt-4'>
					<ColumnFields
						table={table}
						columns={options.columns}
						onChange={(columns) => onChange({ columns })}
					/>
				</Card>
				{questions && (
					<MissingValuesCard questions={questions} options={options} onChange={onChange} />
				)}
				<TextButton
					label='Reset columns and answers'
					icon='restore'
					className='self-start'
					onPress={() => onReset(getDefaultOptions(table, options.lastCurrency))}
				/>
			</ScrollContent>
		</StepScreen>
	);
}
