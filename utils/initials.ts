const MAX_INITIALS_LENGTH = 2;
const LEADING_PUNCTUATION = /^[!-/:-@[-`{-~«»¡¿\u2010-\u2027]+/;

/** Returns the first characters of the first two words: `Pine & Post` gives `PP`. */
export function getInitials(name: string): string {
	const words = name
		.toUpperCase()
		.split(/\s+/)
		.map((word) => word.replace(LEADING_PUNCTUATION, ''))
		.filter(Boolean);
	// Destructuring takes a whole code point, where an index could split an emoji.
	const initials = words.slice(0, MAX_INITIALS_LENGTH).map(([initial]) => initial);
	return initials.join('');
}
