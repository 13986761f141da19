import { isDateCell } from '@/domain/import/cells/dateCells';
import { indexWords, parseKeywords, toKeyword } from '@/domain/import/vocabulary/keywords';
import {
	NO_WORDS,
	PAYMENT_DETAIL_WORDS,
	type RowStatus,
	STATUS_WORDS,
	YES_WORDS,
} from '@/domain/import/vocabulary/statusWords';

export interface StatusCell {
	status: RowStatus;
	/** The date in `Paid 1/15/2027`. */
	dateText?: string;
}

const MAX_STATUS_CELL_LENGTH = 60;
const WORD_SEPARATORS = /[\s,;:()]+|(?<!\d)[-–—]/;
/** A leading emoji, or the number of a check, which is not an amount. */
const IGNORED_TEXT = /^[\u{1f300}-\u{1faff}]+|\b(check|cheque|chq|ref)\W*(no\W*)?\d+/giu;
const FLAG_KEYWORDS = new Set(parseKeywords(`${YES_WORDS}, ${NO_WORDS}`));
const DETAIL_KEYWORDS = new Set(parseKeywords(PAYMENT_DETAIL_WORDS));
const statusesByKeyword = indexWords(STATUS_WORDS, parseKeywords);

function findStatus(text: string): RowStatus | undefined {
	return statusesByKeyword.get(toKeyword(text));
}

/** `Paid by check` is paid in full. `Paid 50%` is not, and `Paid, bounced` is not understood. */
function parsePaidDetails(words: readonly string[]): StatusCell | undefined {
	const text = words
		.filter((word) => !DETAIL_KEYWORDS.has(toKeyword(word)) && findStatus(word) !== 'paid')
		.join(' ');
	if (text === '') return { status: 'paid' };
	if (isDateCell(text)) return { status: 'paid', dateText: text };

	const isPartial = /\d/.test(text) || words.some((word) => findStatus(word) === 'partial');
	return isPartial ? { status: 'partial' } : undefined;
}

/** Reads the longest known phrase at the start of `cell`, unless the other words contradict it. */
export function parseStatusCell(cell: string): StatusCell | undefined {
	if (cell.length > MAX_STATUS_CELL_LENGTH) return undefined;

	const words = cell.replace(IGNORED_TEXT, '').split(WORD_SEPARATORS).filter(Boolean);
	for (let wordCount = words.length; wordCount > 0; wordCount -= 1) {
		const status = findStatus(words.slice(0, wordCount).join(''));
		if (!status) continue;

		const otherWords = words.slice(wordCount);
		if (otherWords.length === 0 || status === 'partial') return { status };
		if (status === 'paid') return parsePaidDetails(otherWords);

		const isDocumentType = status === 'credit_note' || status === 'not_invoice';
		const hasPaidWord = otherWords.some((word) => findStatus(word) === 'paid');
		return isDocumentType || hasPaidWord ? undefined : { status };
	}
	return undefined;
}

/** Returns true for a yes or a no, whose meaning depends on the column's name. */
export function isFlagCell(cell: string): boolean {
	return FLAG_KEYWORDS.has(toKeyword(cell));
}

/** Returns true for a yes or a date, in a column such as `Cancelled` or `Deposit paid`. */
export function isAffirmativeCell(cell: string): boolean {
	return parseStatusCell(cell)?.status === 'paid' || isDateCell(cell);
}
