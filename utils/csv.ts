import Papa from 'papaparse';

import type { ProgressHandler } from '@/utils/batches';

export interface CsvRow {
	/** The line on which the row starts, counted from 1. A quoted cell can span several lines. */
	lineNumber: number;
	cells: string[];
	/** True when a quoted cell is not closed correctly, so the row can contain later lines. */
	hasQuoteError: boolean;
}

const BATCH_LENGTH = 200_000;
const BYTE_ORDER_MARK = '\ufeff';
/** Leading apostrophes are part of the pattern, so that removing one guard is always lossless. */
const FORMULA_START = /^'*[=+\-@\t\r]/;
/** `="0042"`, which some exports write to keep leading zeros in a spreadsheet. */
const TEXT_FORMULA = /^="(.*)"$/;
/** In tab-separated text: a correctly quoted cell, or else (group 2) any cell that starts with `"`. */
const CELL_WITH_LEADING_QUOTE = /(^|\t)(?:"(?!\n)[^"\t]*(?:""[^"\t]*)*" *(?=\t|$)|("[^\t\n]*))/gm;

/** Prefixes an apostrophe to text that a spreadsheet would run as a formula. */
export function addFormulaGuard(text: string): string {
	return FORMULA_START.test(text) ? `'${text}` : text;
}

/** A spreadsheet that splits at `;` or a tab would run the end of an unquoted `x;=1+1`. */
function hasOtherDelimiter(cell: string): boolean {
	return /[;\t]/.test(cell);
}

/** Excel needs the byte order mark to read the file as UTF-8. */
export function formatCsv(rows: string[][]): string {
	return BYTE_ORDER_MARK + Papa.unparse(rows, { newline: '\r\n', quotes: hasOtherDelimiter });
}

function normalizeCell(cell: string): string {
	const text = cell.trim();
	if (text[0] === "'" && FORMULA_START.test(text)) return text.slice(1);
	return text[0] === '=' ? text.replace(TEXT_FORMULA, '$1') : text;
}

function countLineBreaks(text: string, startIndex: number, endIndex: number): number {
	let lineBreakCount = 0;
	let index = text.indexOf('\n', startIndex);
	while (index !== -1 && index < endIndex) {
		lineBreakCount += 1;
		index = text.indexOf('\n', index + 1);
	}
	return lineBreakCount;
}

/** Spreadsheets copy `"Blue" Studio` or a ditto mark unescaped, so a quote must not span a tab. */
function escapeLiteralQuotes(text: string): string {
	if (!text.includes('"')) return text;
	return text.replace(CELL_WITH_LEADING_QUOTE, (match, prefix: string, literalCell?: string) =>
		literalCell ? `${prefix}"${literalCell.replaceAll('"', '""')}"` : match,
	);
}

function normalizeText(text: string, delimiter: string): string {
	const spacesBeforeQuotedCell = new RegExp(`[${delimiter}] +(?="[^"])`, 'g');
	const normalizedText = text
		.replaceAll(BYTE_ORDER_MARK, '')
		.replaceAll('\r\n', '\n')
		.replaceAll('\r', '\n');
	const trimmedText = text.includes(' "')
		? normalizedText.replace(spacesBeforeQuotedCell, delimiter)
		: normalizedText;
	return delimiter === '\t' ? escapeLiteralQuotes(trimmedText) : trimmedText;
}

/** Yields the non-empty rows of each `BATCH_LENGTH` characters, with the fraction that is parsed. */
function* parseBatches(
	sourceText: string,
	delimiter: string,
): Generator<{ rows: CsvRow[]; fraction: number }> {
	const text = normalizeText(sourceText, delimiter);
	let lineNumber = 1;
	let rowStartIndex = 0;
	while (rowStartIndex < text.length) {
		const batchStartIndex = rowStartIndex;
		const rows: CsvRow[] = [];
		Papa.parse<string[]>(text.slice(batchStartIndex), {
			delimiter,
			newline: '\n',
			// Fast mode would split all of the remaining text for each batch.
			fastMode: false,
			step: ({ data, errors, meta }, parser) => {
				const cells = data.map(normalizeCell);
				if (cells.some(Boolean)) rows.push({ lineNumber, cells, hasQuoteError: errors.length > 0 });
				const rowEndIndex = batchStartIndex + meta.cursor;
				lineNumber += countLineBreaks(text, rowStartIndex, rowEndIndex);
				rowStartIndex = rowEndIndex;
				if (meta.cursor >= BATCH_LENGTH) parser.abort();
			},
		});
		yield { rows, fraction: rowStartIndex / text.length };
	}
}

/** Returns the non-empty rows of `text`, with cells trimmed and formula guards removed. */
export function parseCsv(text: string, delimiter: string): CsvRow[] {
	return [...parseBatches(text, delimiter)].flatMap(({ rows }) => rows);
}

/** Returns the result of `parseCsv`, and awaits `onProgress` between batches. */
export async function parseCsvInBatches(
	text: string,
	delimiter: string,
	onProgress: ProgressHandler,
): Promise<CsvRow[]> {
	const batches: CsvRow[][] = [];
	for (const { rows, fraction } of parseBatches(text, delimiter)) {
		batches.push(rows);
		if (fraction < 1) await onProgress(fraction);
	}
	return batches.flat();
}
