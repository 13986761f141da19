type ValuesByName = ReadonlyMap<string, string>;

const PLACEHOLDER_PATTERN = /\{(\w+)\}/g;

/** A placeholder with the space before it and any parentheses directly around it. */
const PADDED_PLACEHOLDER_PATTERN = / ?(?:\(\{(\w+)\}\)|\{(\w+)\})/g;

/** Braces with their content, also when they are doubled or unbalanced. */
const BRACED_TEXT_PATTERN = /\{+[^{}\n]*\}+|\{+\w*|\w*\}+/g;

function removeEmptyPlaceholders(line: string, values: ValuesByName): string {
	return line.replace(
		PADDED_PLACEHOLDER_PATTERN,
		(match, enclosedName: string | undefined, name: string) =>
			values.get(enclosedName ?? name) === '' ? '' : match,
	);
}

/** Returns no line if `line` holds only placeholders whose values are empty. */
function fillLine(line: string, values: ValuesByName): string[] {
	const remainder = removeEmptyPlaceholders(line, values);
	const isShortened = remainder !== line;
	if (isShortened && remainder.trim() === '') return [];

	const text = isShortened ? remainder.trim() : line;
	return [text.replace(PLACEHOLDER_PATTERN, (match, name: string) => values.get(name) ?? match)];
}

/**
 * Replaces each `{name}` that has a value. An empty value takes its line or paragraph with it if
 * nothing else is there. Values are never searched, so one that looks like a placeholder stays.
 */
export function fillPlaceholders(text: string, values: Record<string, string>): string {
	const valuesByName = new Map(Object.entries(values));
	return text
		.split('\n\n')
		.map((paragraph) => paragraph.split('\n').flatMap((line) => fillLine(line, valuesByName)))
		.filter((lines) => lines.length > 0)
		.map((lines) => lines.join('\n'))
		.join('\n\n');
}

/** Returns the first use of braces in `text` that is not `{name}` for one of `names`. */
export function findInvalidPlaceholder(text: string, names: readonly string[]): string | undefined {
	const validTokens = names.map((name) => `{${name}}`);
	return text.match(BRACED_TEXT_PATTERN)?.find((token) => !validTokens.includes(token));
}
