import { isSubset } from 'es-toolkit/array';

import { type CurrencyToken, parseCurrencyToken } from '@/domain/import/cells/currencyTokens';
import type { ImportField } from '@/domain/import/vocabulary/fields';
import { HEADER_PATTERNS, type Pattern } from '@/domain/import/vocabulary/headerPatterns';
import { type Concept, HEADER_PHRASES, HEADER_WORDS } from '@/domain/import/vocabulary/headerWords';
import { indexWords } from '@/domain/import/vocabulary/keywords';
import { removeAccents } from '@/utils/text';

/** What the words of a column's name mean. */
export interface Header {
	concepts: Concept[];
	/** The concepts without a bracketed remark that is not understood. */
	shortConcepts?: Concept[];
	currencyToken?: CurrencyToken;
}

const MAX_NAME_LENGTH = 80;
const CAMEL_CASE_BOUNDARY = /\p{Ll}(?=\p{Lu})|\p{Lu}(?=\p{Lu}\p{Ll}{2})/gu;
const MIN_STEM_LENGTH = 3;
/** A shorter word occurs inside unrelated words by chance. */
const MIN_PARTIAL_MATCH_LENGTH = 5;
/** Puts a name with an unknown remark behind every other match. */
const REMARK_RANK = 100;

const conceptsByWord = indexWords(HEADER_WORDS, (list) => list.split(/\s+/));

/** Splits `rechnungsdatum` or `duedate` into known words, each with an optional `s`. */
function splitCompound(word: string): Concept[] | undefined {
	if (word === '') return [];
	const wordConcept = conceptsByWord.get(word);
	if (wordConcept && word.length > 1) return [wordConcept];

	for (let length = word.length - 1; length >= MIN_STEM_LENGTH; length -= 1) {
		const concept = conceptsByWord.get(word.slice(0, length));
		if (!concept) continue;

		const suffix = word.slice(length);
		const suffixConcepts =
			splitCompound(suffix) ??
			(suffix.startsWith('s') ? splitCompound(suffix.slice(1)) : undefined);
		if (suffixConcepts) return [concept, ...suffixConcepts];
	}
	return undefined;
}

function getWordConcepts(word: string): Concept[] {
	const wordConcept = conceptsByWord.get(word);
	const concepts = wordConcept ? [wordConcept] : splitCompound(word);
	if (concepts) return concepts;

	for (let length = word.length - 1; length >= MIN_PARTIAL_MATCH_LENGTH; length -= 1) {
		const concept =
			conceptsByWord.get(word.slice(-length)) ?? conceptsByWord.get(word.slice(0, length));
		if (concept) return ['unknown', concept];
	}
	return ['unknown'];
}

function getConcepts(text: string): Concept[] {
	let phrase = text.normalize('NFKC').replace(CAMEL_CASE_BOUNDARY, '$& ').toLowerCase();
	for (const [pattern, replacement] of HEADER_PHRASES)
		phrase = phrase.replace(pattern, ` ${replacement} `);

	const words = removeAccents(phrase).match(/\p{L}+/gu) ?? [];
	const concepts = words.flatMap(getWordConcepts).filter((concept) => concept !== 'filler');
	// In `incl. VAT` and `before tax`, the tax word is part of the qualifier.
	const isQualified = concepts.includes('gross') || concepts.includes('net');
	return isQualified ? concepts.filter((concept) => concept !== 'tax') : concepts;
}

export function parseHeader(columnName: string): Header {
	if (columnName.length > MAX_NAME_LENGTH) return { concepts: ['unknown'] };

	// In `Total all`, the last word is not the code of the Albanian lek. In `Total (ALL)` it is.
	const currencyText = columnName
		.split(/[\s_,/]+|(?=[([])/)
		.find((word) => word.toLowerCase() !== 'all' && parseCurrencyToken(word));
	const name = currencyText ? columnName.replace(currencyText, ' amount ') : columnName;
	const remarkIndex = name.search(/[([]/);
	const hasUnknownRemark =
		remarkIndex > 0 && getConcepts(name.slice(remarkIndex)).includes('unknown');
	return {
		concepts: getConcepts(name),
		shortConcepts: hasUnknownRemark ? getConcepts(name.slice(0, remarkIndex)) : undefined,
		currencyToken: parseCurrencyToken(currencyText ?? ''),
	};
}

export function hasConcept(header: Header, ...concepts: Concept[]): boolean {
	return header.concepts.some((concept) => concepts.includes(concept));
}

export function hasOnlyConcepts(header: Header, ...concepts: Concept[]): boolean {
	return isSubset(concepts, header.concepts);
}

/** Returns true for a missing name, or one with a word that the vocabulary lacks. */
export function isUnknownHeader(header: Header): boolean {
	return header.concepts.length === 0 || hasConcept(header, 'unknown');
}

function isPatternMatch(
	concepts: readonly string[],
	pattern: Pattern,
	field: ImportField,
): boolean {
	const required = pattern.split(' ');
	return (
		required.every((concept) => concepts.includes(concept)) &&
		isSubset([...required, ...HEADER_PATTERNS[field].optional], concepts)
	);
}

/** Returns how well `header` names `field`, where 0 is best, or undefined if it does not. */
export function getHeaderRank(
	{ concepts, shortConcepts }: Header,
	field: ImportField,
): number | undefined {
	const { names, hints } = HEADER_PATTERNS[field];
	const index = [...names, ...hints].findIndex((pattern) =>
		isPatternMatch(shortConcepts ?? concepts, pattern, field),
	);
	if (index === -1) return undefined;
	return shortConcepts ? REMARK_RANK + index : index;
}

export function hasFieldPattern(header: Header, field: ImportField): boolean {
	return getHeaderRank(header, field) !== undefined;
}

/** Returns true when `header` names `field` so clearly that the column's values do not matter. */
export function isFieldName({ concepts }: Header, field: ImportField): boolean {
	return HEADER_PATTERNS[field].names.some((pattern) => isPatternMatch(concepts, pattern, field));
}

/** Returns true when no word of `header` rules out `field`. */
export function canNameField({ concepts }: Header, field: ImportField): boolean {
	const { names, hints, optional } = HEADER_PATTERNS[field];
	return isSubset(['unknown', ...names, ...hints, ...optional].join(' ').split(' '), concepts);
}
