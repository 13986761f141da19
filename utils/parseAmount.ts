import type { DecimalSeparator } from '@/types/locale';
import { getCurrencyExponent } from '@/utils/currencies';
import { getMaxAmountMinor } from '@/utils/money';

export type AmountError = 'empty' | 'malformed' | 'negative' | 'too_precise' | 'too_large';

export type ParsedAmount =
	{ isValid: true; amountMinor: number } | { isValid: false; error: AmountError };

/** Arabic-Indic and Persian digits. In both ranges the low four bits are the digit's value. */
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const ARABIC_DECIMAL_SEPARATOR = '\u066b';
const GROUPING_ONLY_SEPARATORS = /[\s'’\u066c]/g;
const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;
const OUTER_CURRENCY_SYMBOL = /^[$£¤¥\u20a0-\u20c0]\s*|\s*[$£¤¥\u20a0-\u20c0]$/g;
/** Groups of three digits, or the Indian groups of two before a last group of three. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., ])(\d{3}\1)*\d{3}$|^[1-9]\d?,(\d{2},)+\d{3}$/;
const DIGITS = /^\d*$/;

function normalizeAmountText(text: string, currency: string): string {
	return text
		.normalize('NFKC')
		.toUpperCase()
		.replace(DIRECTION_MARKS, '')
		.replace(currency, '¤')
		.trim()
		.replace(OUTER_CURRENCY_SYMBOL, '')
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

/**
 * Parses a typed amount into minor units without floating-point arithmetic.
 * `decimalSeparator` decides only the ambiguous form: one separator before three digits (`1,234`).
 */
export function parseAmount(
	text: string,
	currency: string,
	decimalSeparator: DecimalSeparator,
): ParsedAmount {
	const normalizedText = normalizeAmountText(text, currency);
	if (normalizedText === '') return { isValid: false, error: 'empty' };
	if (/^[-−]/.test(normalizedText)) return { isValid: false, error: 'negative' };

	const decimalIndex = findDecimalIndex(normalizedText, decimalSeparator);
	const integerText = normalizedText.slice(0, decimalIndex);
	const fractionDigits = normalizedText.slice(decimalIndex + 1);
	const isIntegerValid = DIGITS.test(integerText) || GROUPED_INTEGER.test(integerText);
	if (!isIntegerValid || !DIGITS.test(fractionDigits) || integerText + fractionDigits === '') {
		return { isValid: false, error: 'malformed' };
	}

	const exponent = getCurrencyExponent(currency);
	if (/[1-9]/.test(fractionDigits.slice(exponent))) return { isValid: false, error: 'too_precise' };

	const minorDigits = fractionDigits.slice(0, exponent).padEnd(exponent, '0');
	const amountMinor = Number(integerText.replace(/\D/g, '') + minorDigits);
	if (amountMinor > getMaxAmountMinor(currency)) return { isValid: false, error: 'too_large' };
	return { isValid: true, amountMinor };
}
