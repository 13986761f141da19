import { removeAccents } from '@/utils/text';

/** Stands for every text. `toKeyword` never returns it. */
export const ANY_KEYWORD = '*';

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
