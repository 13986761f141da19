import { applyAssignment, type Assignment } from '@/domain/import/columns/layout';
import { getColumnLabel } from '@/domain/import/columns/profiles';
import { quoteCell } from '@/domain/import/rows/readContext';
import { ANY_KEYWORD } from '@/domain/import/rows/rowMapping';
import { toKeyword } from '@/domain/import/vocabulary/keywords';
import { type ImportAnswers, MAX_ANSWER_KEY_LENGTH } from '@/types/records/importAnswers';

const FIELD_DETAILS = {
	amount: 'is the invoice total',
	paid: 'shows what has been paid',
	balance: 'shows what is still owed',
	credited: 'is taken off the amount',
	paidDate: 'is the day it was paid',
	dueDate: 'is the day it is due',
	status: "says whether it's paid",
};

/** Another way to read the file, which its names and values do not rule out. */
export interface Interpretation extends Assignment {
	field: keyof typeof FIELD_DETAILS;
	/** For a balance column that is left empty once an invoice is paid. */
	isBlankZero?: boolean;
	/** For a status column: a cell that means paid, or `ANY_KEYWORD`. */
	paidWord?: string;
}

export function getPaidWordKey(cell: string): string {
	return `word:${toKeyword(cell)}`.slice(0, MAX_ANSWER_KEY_LENGTH);
}

/** Returns a key that is the same in every file of one layout. */
export function getInterpretationKey(interpretation: Interpretation): string {
	const { field, column, addends = [], isBlankZero, paidWord } = interpretation;
	if (paidWord && paidWord !== ANY_KEYWORD) return getPaidWordKey(paidWord);

	const indexes = [column, ...addends].map(({ index, isPercent }) =>
		isPercent ? `${index}%` : index,
	);
	const name = isBlankZero ? 'blank' : (paidWord ?? field);
	return `${name}:${indexes.join('+')}`.slice(0, MAX_ANSWER_KEY_LENGTH);
}

/** Describes `interpretation` for the user. */
export function describeInterpretation(interpretation: Interpretation): string {
	const { field, column, addends = [], isBlankZero, paidWord } = interpretation;
	const labels = [column, ...addends].map(getColumnLabel).map(quoteCell).join(' plus ');
	if (paidWord === ANY_KEYWORD) return `${labels} is filled in once it's paid`;
	if (paidWord) return `${quoteCell(paidWord)} means paid`;
	return `${labels} ${FIELD_DETAILS[field]}${isBlankZero ? ", and is empty once it's paid" : ''}`;
}

/** Returns the answers that `interpretation` changes. */
export function applyInterpretation(
	answers: ImportAnswers,
	interpretation: Interpretation,
): Partial<ImportAnswers> {
	const { isBlankZero = answers.isBlankBalanceZero, paidWord } = interpretation;
	const keywords = paidWord ? [paidWord === ANY_KEYWORD ? paidWord : toKeyword(paidWord)] : [];
	return {
		...applyAssignment(answers, interpretation),
		isBlankBalanceZero: isBlankZero,
		paidKeywords: [...answers.paidKeywords, ...keywords],
	};
}
