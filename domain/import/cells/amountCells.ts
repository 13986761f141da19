import { type CurrencyToken, parseCurrencyToken } from '@/domain/import/cells/currencyTokens';

export interface AmountCell {
	/** The digits and separators, for `parseAmount`. */
	numberText: string;
	isNegative: boolean;
	isPercent?: boolean;
	currencyToken?: CurrencyToken;
}

const MAX_AMOUNT_CELL_LENGTH = 60;
const PLAIN_NUMBER = /^\d[\d.,]*$/;
/** From the first digit to the last. A separator after a letter belongs to a symbol (`Rs.500`). */
const NUMBER_PART =
	/(?:(?<![a-z])[.,])?[\d\u0660-\u0669\u06f0-\u06f9](?:.*[\d\u0660-\u0669\u06f0-\u06f9])?/i;
/** The ending of `1.200,-`, `1'200.–` and `1,200/-`, which marks the end of the amount. */
const CLOSING_DASH = /(\d)(?:[.,]| ?\/)[-–—=]+/;
/** `1.8E+03`, or the `2.27E-13` that a spreadsheet's subtraction leaves in place of 0. */
const SCIENTIFIC_NUMBER = /\b\d(?:[.,]\d+)?E[+-]\d+/i;
/** Accounting formats write zero as a dash. */
const ZERO = /[-−–—]|^(nil|none|nothing|zero)$/i;
const NEGATIVE_SIGNS = /[-−–—()]|\bCR$/gi;

/** Four decimals, unlike three, cannot be mistaken for a group of thousands. */
function expandScientificNumber(text: string): string {
	const digits = Number(text.replace(',', '.')).toFixed(4).replace('.0000', '');
	return text.includes(',') ? digits.replace('.', ',') : digits;
}

/** Splits a cell such as `(1,200.00) USD`. Returns undefined when it is not an amount. */
export function splitAmountCell(cell: string): AmountCell | undefined {
	if (PLAIN_NUMBER.test(cell)) return { numberText: cell, isNegative: false };
	if (cell.length > MAX_AMOUNT_CELL_LENGTH) return undefined;

	const text = cell
		.normalize('NFKC')
		.replace(CLOSING_DASH, '$1')
		.replace(SCIENTIFIC_NUMBER, expandScientificNumber);
	const numberText = NUMBER_PART.exec(text)?.[0];
	if (!numberText) return ZERO.test(text) ? splitAmountCell(text.replace(ZERO, '0')) : undefined;
	if (/[a-z/:-]/i.test(numberText)) return undefined;

	const affixes = text.replace(numberText, ' ');
	const unsignedAffixes = affixes.replace(NEGATIVE_SIGNS, '');
	const tokenText = unsignedAffixes.replace('+', '').trim();
	if (tokenText === '%') return { numberText, isNegative: false, isPercent: true };

	const currencyToken = parseCurrencyToken(tokenText);
	if (tokenText !== '' && !currencyToken) return undefined;
	return { numberText, isNegative: unsignedAffixes !== affixes, currencyToken };
}

/** Returns 0.2 for `20%`, `20` or `0,2`, and 0 for a cell without a number, such as `Exempt`. */
export function parseRateCell(cell: string): number {
	const rate = Number(/\d+([.,]\d+)?/.exec(cell)?.[0].replace(',', '.') ?? 0);
	return rate < 1 && !cell.includes('%') ? rate : rate / 100;
}
