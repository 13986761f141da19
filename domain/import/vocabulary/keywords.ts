import { removeAccents } from '@/utils/text';

const IGNORED_CHARACTERS = /[\s_.,:;*?!'’"/()[\]°\ufe0f\ufeff–—-]/g;

/** Returns a key that is equal for `Invoice #`, `invoice_no` and `INVOICE NO.`. */
export function toKeyword(text: string): string {
	return removeAccents(text.normalize('NFKC'))
		.toLowerCase()
		.replace('#', 'no')
		.replace(IGNORED_CHARACTERS, '');
}

/** Returns the keyword of each entry in a comma-separated `list`. */
export function parseKeywords(list: string): string[] {
	return list.split(',').map(toKeyword);
}

/** Maps each word in `listsByKey` to the key of its list. */
export function indexWords<Key extends string>(
	listsByKey: Record<Key, string>,
	splitList: (list: string) => string[],
): Map<string, Key> {
	const keysByWord = new Map<string, Key>();
	for (const key in listsByKey) {
		for (const word of splitList(listsByKey[key])) keysByWord.set(word, key);
	}
	return keysByWord;
}
