import type { ReactNode } from 'react';

import type { ImportSource } from '@/components/Import/importSource';
import type { Question } from '@/components/Import/questions';
import { QuestionStep } from '@/components/Import/QuestionStep';
import type { ImportTable } from '@/domain/import/columns/table';
import { useFormatter } from '@/hooks/useAppState';

interface SheetStepProps {
	source: ImportSource;
	chosenTable?: ImportTable;
	onChoose: (table: ImportTable) => void;
	onBack: () => void;
}

export function SheetStep({ source, chosenTable, onChoose, onBack }: SheetStepProps): ReactNode {
	const { formatCount } = useFormatter();
	const question: Question<ImportTable> = {
		icon: 'table-multiple',
		text: 'Which sheet should be imported?',
		explanation: `${formatCount(source.tables.length, 'sheet')} in this workbook have invoices. You can import another later.`,
		choices: source.tables.map((table, index) => ({
			label: table.sheetName ?? `Sheet ${index + 1}`,
			detail: formatCount(table.rows.length, 'row'),
			answer: table,
		})),
	};
	return (
		<QuestionStep
			question={question}
			initialAnswer={chosenTable}
			onAnswer={onChoose}
			onBack={onBack}
		/>
	);
}
