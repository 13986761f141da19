import { type CurrencyToken, parseCurrencyToken } from '@/domain/import/cells/currencyTokens';

export interface AmountCell {
	/** The digits and separators, for `parseAmount`. */
	numberText: string;
	isNegative: boolean;
	currencyToken?: CurrencyToken;
}

const MAX_AMOUNT_CELL_LENGTH = 60;
const PLAIN_NUMBER = /^\d[\d.,]*$/;
/** From the first digit to the last. A separator after a letter belongs to a symbol (`Rs.500`). */
const NUMBER_PART =
	/(?:(?<![a-z])[.,])?[\d\u0660-\u0669\u06f0-\u06f9](?:.*[\d\u0660-\u0669\u06f0-\u06f9])?/i;
/** The ending of `1.200,-`, `1'200.–` and `1,200/-`, which marks the end of the amount. */
const CLOSING_DASH = /(\d)(?:[.,]| ?\/)[-–—=]+/;
/** What a spreadsheet's subtraction can leave in place of 0, such as `-2.27E-13`. */
const ROUNDING_RESIDUE = /\d(?:[.,]\d+)?E-\d+/i;
const DASH = /[-−–—]/;
const NEGATIVE_SIGNS = /[-−–—()]|\bCR$/gi;

/** Splits a cell such as `(1,200.00) USD`. Returns undefined when it is not an amount. */
export function splitAmountCell(cell: string): AmountCell | undefined {
	if (PLAIN_NUMBER.test(cell)) return { numberText: cell, isNegative: false };
	if (cell.length > MAX_AMOUNT_CELL_LENGTH) return undefined;

	const text = cell.normalize('NFKC').replace(CLOSING_DASH, '$1').replace(ROUNDING_RESIDUE, '0');
	const numberText = NUMBER_PART.exec(text)?.[0];
	// Accounting formats write zero as a dash.
	if (!numberText) return DASH.test(text) ? splitAmountCell(text.replace(DASH, '0')) : undefined;
	if (/[a-z/:-]/i.test(numberText)) return undefined;

	const affixes = text.replace(numberText, ' ');
	const unsignedAffixes = affixes.replace(NEGATIVE_SIGNS, '');
	const tokenText = unsignedAffixes.replace('+', '').trim();
	const currencyToken = parseCurrencyToken(tokenText);
	if (tokenText !== '' && !currencyToken) return undefined;
	return { numberText, isNegative: unsignedAffixes !== affixes, currencyToken };
}
