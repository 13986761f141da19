import type { IconName } from '@/components/ui/Icon';
import type { ImportQuestions } from '@/domain/import/rows/fileContents';
import type { MoneyQuestion } from '@/domain/import/rows/moneyQuestion';
import type { ImportAnswers } from '@/types/records/importAnswers';
import type { Formatter } from '@/utils/formatter';

export interface Question<Answer> {
	icon: IconName;
	text: string;
	explanation: string;
	choices: { label: string; detail?: string; answer: Answer }[];
}

type FileQuestion = Question<Partial<ImportAnswers>>;

const DATE_ORDER_LABELS = {
	dayFirst: 'Day first',
	monthFirst: 'Month first',
	yearFirst: 'Year first',
};

function buildDateOrderQuestion(
	{ exampleCell, choices }: NonNullable<ImportQuestions['dateOrder']>,
	{ formatLongDate }: Formatter,
): FileQuestion {
	return {
		icon: 'calendar-question',
		text: `Which date is ${exampleCell}?`,
		explanation: 'Your answer applies to every date, and Dueward remembers it for next time.',
		choices: choices.map(({ order, date }) => ({
			label: date ? formatLongDate(date) : DATE_ORDER_LABELS[order],
			detail: date && DATE_ORDER_LABELS[order],
			answer: { dateOrder: order },
		})),
	};
}

/** The labels have no separator, because the user could read one either way too. */
function buildSeparatorQuestion(exampleNumber: string): FileQuestion {
	const hasComma = exampleNumber.includes(',');
	const wholeNumber = Number(exampleNumber.replace(/[.,]/, ''));
	const separatorName = hasComma ? 'comma' : 'dot';
	return {
		icon: 'decimal',
		text: `How much is ${exampleNumber}?`,
		explanation: 'Your answer applies to every amount, and Dueward remembers it for next time.',
		choices: [
			{
				label: String(wholeNumber),
				detail: `The ${separatorName} separates thousands`,
				answer: { decimalSeparator: hasComma ? '.' : ',' },
			},
			{
				label: `About ${Math.round(wholeNumber / 1000)}`,
				detail: `The ${separatorName} separates decimals`,
				answer: { decimalSeparator: hasComma ? ',' : '.' },
			},
		],
	};
}

function buildMoneyQuestion({ message, clientName, choices }: MoneyQuestion): FileQuestion {
	return {
		icon: 'cash-multiple',
		text: message,
		explanation: `The client is ${clientName}, and your answer tells Dueward how to read every row.`,
		choices: choices.map(({ label, detail, answers }) => ({ label, detail, answer: answers })),
	};
}

/** Returns the first question that has no default and no answer. */
export function findOpenQuestion(
	{ dateOrder, decimalSeparator, money }: ImportQuestions,
	answers: ImportAnswers,
	formatter: Formatter,
): FileQuestion | undefined {
	if (dateOrder && !dateOrder.choices.some(({ order }) => order === answers.dateOrder)) {
		return buildDateOrderQuestion(dateOrder, formatter);
	}
	if (decimalSeparator && !answers.decimalSeparator) {
		return buildSeparatorQuestion(decimalSeparator.exampleNumber);
	}
	return money && buildMoneyQuestion(money);
}
