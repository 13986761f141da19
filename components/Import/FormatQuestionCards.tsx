import type { ReactNode } from 'react';

import type { AnswerProps } from '@/components/Import/answerProps';
import { QuestionCard } from '@/components/Import/QuestionCard';
import type { Choice } from '@/components/ui/ChoiceChips';
import type { DateOrder } from '@/domain/import/cells/dateCells';
import { useFormatter } from '@/hooks/useAppState';
import type { DecimalSeparator } from '@/types/locale';
import { joinDetails } from '@/utils/text';

const DATE_ORDER_LABELS: Record<DateOrder, string> = {
	dayFirst: 'Day first',
	monthFirst: 'Month first',
	yearFirst: 'Year first',
};

/** The labels have no separator, because the user could read one either way too. */
function getSeparatorChoices(exampleNumber: string): Choice<DecimalSeparator>[] {
	const hasComma = exampleNumber.includes(',');
	const wholeNumber = Number(exampleNumber.replace(/[.,]/, ''));
	return [
		{ value: hasComma ? '.' : ',', label: `Thousands · ${wholeNumber}` },
		{ value: hasComma ? ',' : '.', label: `Decimals · about ${Math.round(wholeNumber / 1000)}` },
	];
}

/** The two questions that have no default. */
export function FormatQuestionCards({ questions, options, onChange }: AnswerProps): ReactNode {
	const { formatShortDate } = useFormatter();
	return (
		<>
			{questions.dateOrder && (
				<QuestionCard
					question={`Which date is ${questions.dateOrder.exampleCell}?`}
					explanation='Your answer applies to every date.'
					choices={questions.dateOrder.choices.map(({ order, date }) => ({
						value: order,
						label: joinDetails(DATE_ORDER_LABELS[order], date && formatShortDate(date)),
					}))}
					value={options.dateOrder}
					onChange={(dateOrder) => onChange({ dateOrder })}
				/>
			)}
			{questions.decimalSeparator && (
				<QuestionCard
					question={`How much is ${questions.decimalSeparator.exampleNumber}?`}
					explanation='Your answer applies to every amount.'
					choices={getSeparatorChoices(questions.decimalSeparator.exampleNumber)}
					value={options.decimalSeparator}
					onChange={(decimalSeparator) => onChange({ decimalSeparator })}
				/>
			)}
		</>
	);
}
