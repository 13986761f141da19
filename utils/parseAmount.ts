import type { DecimalSeparator } from '@/types/locale';
import { getCurrencyExponent } from '@/utils/currencies';
import { getMaxAmountMinor } from '@/utils/money';

export type AmountError = 'empty' | 'malformed' | 'negative' | 'too_precise' | 'too_large';

export type ParsedAmount =
	{ isValid: true; amountMinor: number } | { isValid: false; error: AmountError };

interface DecimalDigits {
	integerDigits: string;
	fractionDigits: string;
}

/** Arabic-Indic and Persian digits. In both ranges the low four bits are the digit's value. */
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const ARABIC_DECIMAL_SEPARATOR = '\u066b';
const GROUPING_ONLY_SEPARATORS = /[\s'’\u066c]/g;
const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;
const OUTER_CURRENCY_SYMBOL = /^[$£¤¥\u20a0-\u20c0]\s*|\s*[$£¤¥\u20a0-\u20c0]$/g;
/** Groups of three digits, or the Indian groups of two before a last group of three. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., ])(\d{3}\1)*\d{3}$|^[1-9]\d?,(\d{2},)+\d{3}$/;
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
const UNGROUPED_NUMBER = /^(\d+)(?:[.,](\d\d?))?$/;
const DIGITS = /^\d*$/;

function removeCurrency(text: string, currency: string): string {
	return text
		.normalize('NFKC')
		.toUpperCase()
		.replace(DIRECTION_MARKS, '')
		.replace(currency, '¤')
		.trim()
		.replace(OUTER_CURRENCY_SYMBOL, '');
}

function normalizeDigits(text: string): string {
	return text
		.replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
		.replace(GROUPING_ONLY_SEPARATORS, ' ');
}

/** Returns the index of the decimal separator in `text`, or `text.length` when it has none. */
function findDecimalIndex(text: string, decimalSeparator: DecimalSeparator): number {
	if (text.includes(ARABIC_DECIMAL_SEPARATOR)) return text.indexOf(ARABIC_DECIMAL_SEPARATOR);

	const separatorIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
	if (separatorIndex === -1) return text.length;

	const separator = text.charAt(separatorIndex);
	const isRepeated = text.indexOf(separator) !== separatorIndex;
	const isGrouping = isRepeated || (separator !== decimalSeparator && GROUPED_INTEGER.test(text));
	return isGrouping ? text.length : separatorIndex;
}

/** Returns true for one separator before three digits (`1,234`), which can be either kind. */
export function isAmbiguousNumber(text: string): boolean {
	return AMBIGUOUS_NUMBER.test(text);
}

/** Returns the digits on each side of the decimal separator, or undefined for a malformed number. */
function splitDigits(text: string, decimalSeparator: DecimalSeparator): DecimalDigits | undefined {
	const decimalIndex = findDecimalIndex(text, decimalSeparator);
	const integerText = text.slice(0, decimalIndex);
	const fractionDigits = text.slice(decimalIndex + 1);
	if (!DIGITS.test(fractionDigits) || integerText + fractionDigits === '') return undefined;
	if (DIGITS.test(integerText)) return { integerDigits: integerText, fractionDigits };
	if (!GROUPED_INTEGER.test(integerText)) return undefined;
	return { integerDigits: integerText.replace(/\D/g, ''), fractionDigits };
}

/** Splits a number that has no sign and no currency. */
export function parseDigits(
	text: string,
	decimalSeparator: DecimalSeparator,
): DecimalDigits | undefined {
	// An import parses tens of thousands of numbers, and most need no normalization.
	const match = UNGROUPED_NUMBER.exec(text);
	if (match?.[1]) return { integerDigits: match[1], fractionDigits: match[2] ?? '' };
	return splitDigits(normalizeDigits(text), decimalSeparator);
}

/** Rounds half up to the currency's minor unit. */
export function roundToMinor(
	{ integerDigits, fractionDigits }: DecimalDigits,
	currency: string,
): { amountMinor: number; isRounded: boolean } {
	const exponent = getCurrencyExponent(currency);
	const minorDigits = fractionDigits.slice(0, exponent).padEnd(exponent, '0');
	const excessDigits = fractionDigits.slice(exponent);
	const carry = excessDigits.charAt(0) >= '5' ? 1 : 0;
	return {
		amountMinor: Number(integerDigits + minorDigits) + carry,
		isRounded: Number(excessDigits) > 0,
	};
}

/**
 * Parses a typed amount into minor units without floating-point arithmetic.
 * `decimalSeparator` decides only the ambiguous form: one separator before three digits (`1,234`).
 */
export function parseAmount(
	text: string,
	currency: string,
	decimalSeparator: DecimalSeparator,
): ParsedAmount {
	const normalizedText = normalizeDigits(removeCurrency(text, currency));
	if (normalizedText === '') return { isValid: false, error: 'empty' };
	if (/^[-−]/.test(normalizedText)) return { isValid: false, error: 'negative' };

	const digits = splitDigits(normalizedText, decimalSeparator);
	if (!digits) return { isValid: false, error: 'malformed' };

	const { amountMinor, isRounded } = roundToMinor(digits, currency);
	if (isRounded) return { isValid: false, error: 'too_precise' };
	if (amountMinor > getMaxAmountMinor(currency)) return { isValid: false, error: 'too_large' };
	return { isValid: true, amountMinor };
}
