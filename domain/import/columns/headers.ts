import { type CurrencyToken, parseCurrencyToken } from '@/domain/import/cells/currencyTokens';
import type { ImportField } from '@/domain/import/vocabulary/fields';
import { HEADER_PATTERNS } from '@/domain/import/vocabulary/headerPatterns';
import { type Concept, HEADER_PHRASES, HEADER_WORDS } from '@/domain/import/vocabulary/headerWords';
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
/** With a word that is not understood, these say too little to name a field: `Delivery date`. */
const GENERIC_CONCEPTS: Concept[] = [
	'date',
	'name',
	'number',
	'id',
	'type',
	'status',
	'invoice',
	'to',
	'reference',
	'order',
];
/** A word that is not understood can reverse the name of these: `Commission paid`. */
const STRICT_FIELDS: ImportField[] = [
	'amount',
	'lineAmount',
	'paid',
	'balance',
	'credited',
	'paidDate',
	'status',
	'promisedDate',
];
const KEY_CONCEPTS: Partial<Record<ImportField, Concept[]>> = {
	paid: ['paid', 'payment', 'deposit'],
	paidDate: ['paid'],
	balance: ['balance'],
};
/** Beside a key concept, these name one of its attributes: `Payment terms`, `VAT paid`. */
const ATTRIBUTE_CONCEPTS: Concept[] = [
	'other',
	'tax',
	'terms',
	'period',
	'number',
	'id',
	'reference',
];
/** Puts an inexact match behind every exact one. */
const INEXACT_RANK = 100;

const conceptsByWord = new Map(
	HEADER_WORDS.flatMap(([concept, words]) =>
		words.split(/\s+/).map((word) => [word, concept] as const),
	),
);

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

function findPatternIndex(
	concepts: readonly Concept[],
	patterns: Concept[][],
	optional: readonly Concept[],
): number | undefined {
	const index = patterns.findIndex(
		(pattern) =>
			pattern.every((concept) => concepts.includes(concept)) &&
			concepts.every((concept) => pattern.includes(concept) || optional.includes(concept)),
	);
	return index === -1 ? undefined : index;
}

/** Returns how well `header` names `field`, where 0 is best, or undefined if it does not. */
export function getHeaderRank(
	{ concepts, shortConcepts }: Header,
	field: ImportField,
): number | undefined {
	const { names, hints, optional } = HEADER_PATTERNS[field];
	const patterns = [...names, ...hints];
	if (!concepts.includes('unknown')) return findPatternIndex(concepts, patterns, optional);

	const knownConcepts = concepts.filter((concept) => concept !== 'unknown');
	const isVague =
		STRICT_FIELDS.includes(field) ||
		knownConcepts.every((concept) => GENERIC_CONCEPTS.includes(concept));
	const index = findPatternIndex(
		shortConcepts ?? (isVague ? [] : knownConcepts),
		patterns,
		optional,
	);
	return index === undefined ? undefined : INEXACT_RANK + index;
}

/** Returns true when `header` names `field` so clearly that the column's values do not matter. */
export function isFieldName({ concepts }: Header, field: ImportField): boolean {
	const { names, optional } = HEADER_PATTERNS[field];
	return findPatternIndex(concepts, names, optional) !== undefined;
}

/** Returns true when no word of `header` rules out `field`. */
export function canNameField({ concepts }: Header, field: ImportField): boolean {
	const { names, hints, optional } = HEADER_PATTERNS[field];
	const fieldConcepts = ['unknown', ...names.flat(), ...hints.flat(), ...optional];
	return concepts.every((concept) => fieldConcepts.includes(concept));
}

/** Returns true for a missing name, or one with a word that the vocabulary lacks. */
export function isUnknownHeader({ concepts }: Header): boolean {
	return concepts.length === 0 || concepts.includes('unknown');
}

/** Returns true for a name such as `Client paid`, which matches no pattern but may mean `field`. */
export function hasFieldWord({ concepts }: Header, field: ImportField): boolean {
	const keyConcepts = KEY_CONCEPTS[field] ?? [];
	return (
		concepts.some((concept) => keyConcepts.includes(concept)) &&
		!concepts.some((concept) => ATTRIBUTE_CONCEPTS.includes(concept))
	);
}
