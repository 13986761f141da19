import type { Client } from '@/types/records';

/** Without dots. These match in any case. */
const LEGAL_SUFFIXES = new Set(
	`ltd limited llc llp pllc plc inc incorporated corp corporation pty pte pvt gmbh ggmbh mbh ohg gbr
	kgaa (haftungsbeschränkt) sarl sàrl sasu eurl sprl ltée slu srl srls snc bv bvba nv vof vzw lda
	ltda eireli unipessoal aps a/s oyj sro kft`.split(/\s+/),
);

/** Without dots. In another case these are words or names: "Harbor Spa", "Maria Sa". */
const CASE_SENSITIVE_SUFFIXES = new Set(
	'AB AG AS eG eK eV KG LP Oy SA SAS SE SL SpA UG'.split(' '),
);

/** Legal forms of several words. A bare "& Co." is part of the name. */
const COMPOUND_SUFFIX_PATTERN = /\s(?:& Co\.? KG|de C\.?V\.?|Private Limited|sp\. z o\.o\.)$/i;
const LAST_WORD_PATTERN = /^(.*[^\s,&])[\s,]+(\S+)$/;

function isLegalSuffix(word: string): boolean {
	const letters = word.replaceAll('.', '');
	return LEGAL_SUFFIXES.has(letters.toLowerCase()) || CASE_SENSITIVE_SUFFIXES.has(letters);
}

function removeLegalSuffixes(name: string): string {
	const [, firstWords, lastWord] = LAST_WORD_PATTERN.exec(name) ?? [];
	if (!firstWords || !lastWord || !isLegalSuffix(lastWord)) return name;
	return removeLegalSuffixes(firstWords);
}

/** Returns `greetingName`, else `name` without a legal suffix such as Ltd, Inc. or GmbH. */
export function getGreetingName({
	name,
	greetingName,
}: Pick<Client, 'name' | 'greetingName'>): string {
	return greetingName ?? removeLegalSuffixes(name.replace(COMPOUND_SUFFIX_PATTERN, ''));
}
