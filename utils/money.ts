import { round, sumBy } from 'es-toolkit/math';

import type { DecimalSeparator } from '@/types/locale';
import { getCurrencyExponent } from '@/utils/currencies';

/** 999,999,999.99 in hundredths of a major unit. */
const MAX_AMOUNT_HUNDREDTHS = 99_999_999_999;

const COMPACT_SUFFIXES = ['', 'k', 'M', 'B', 'T'];

export function getMaxAmountMinor(currency: string): number {
	return Math.floor((MAX_AMOUNT_HUNDREDTHS * 10 ** getCurrencyExponent(currency)) / 100);
}

/** For display and ordering only: sums stay in integer minor units. */
export function toMajorUnits(amountMinor: number, currency: string): number {
	return amountMinor / 10 ** getCurrencyExponent(currency);
}

/** Returns a non-negative amount in major units without grouping, such as `1234.50`. */
export function toDecimalText(
	amountMinor: number,
	currency: string,
	decimalSeparator: DecimalSeparator = '.',
): string {
	const exponent = getCurrencyExponent(currency);
	if (exponent === 0) return String(amountMinor);

	const digits = String(amountMinor).padStart(exponent + 1, '0');
	return digits.slice(0, -exponent) + decimalSeparator + digits.slice(-exponent);
}

/**
 * Returns a non-negative amount in at most three digits of major units, such as `850` or `3.5k`.
 * Hermes on iOS has no compact `Intl` notation.
 */
export function toCompactText(
	amountMinor: number,
	currency: string,
	decimalSeparator: DecimalSeparator,
): string {
	const majorUnits = toMajorUnits(amountMinor, currency);
	if (majorUnits > 0 && majorUnits < 1) return '<1';

	let value = Math.round(majorUnits);
	let suffixIndex = 0;
	while (Math.round(value) >= 1000 && suffixIndex < COMPACT_SUFFIXES.length - 1) {
		value /= 1000;
		suffixIndex += 1;
	}
	const roundedValue = round(value, value < 100 ? 1 : 0);
	return `${roundedValue}${COMPACT_SUFFIXES[suffixIndex]}`.replace('.', decimalSeparator);
}

/** All `records` must be in one currency. */
export function sumAmounts(records: readonly { amountMinor: number }[]): number {
	return sumBy(records, (record) => record.amountMinor);
}
