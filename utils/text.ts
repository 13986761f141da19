const COMBINING_MARKS = /[\u0300-\u036f]/g;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

const naturalCollator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** Compares in natural sort order: case-insensitive, with `INV-2` before `INV-10`. */
export function compareNatural(first: string, second: string): number {
	return naturalCollator.compare(first, second);
}

/** Returns a key that is equal for texts that differ only in case, spacing or Unicode form. */
export function getComparisonKey(text: string): string {
	return text.trim().replace(/\s+/g, ' ').normalize('NFC').toLowerCase();
}

export function removeAccents(text: string): string {
	return text.normalize('NFD').replace(COMBINING_MARKS, '');
}

export function trimToUndefined(text: string | undefined): string | undefined {
	const trimmedText = text?.trim();
	return trimmedText === '' ? undefined : trimmedText;
}

/** Shortens `text` to `maxLength` UTF-16 code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
	if (text.length <= maxLength) return text;
	return `${text.slice(0, maxLength - 1).replace(TRAILING_HIGH_SURROGATE, '')}…`;
}

export function preventLineBreaks(text: string): string {
	return text.replaceAll(' ', '\u00a0');
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts: (string | undefined)[]): string {
	return parts.filter(Boolean).join(' · ');
}
