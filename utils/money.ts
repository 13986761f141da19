import { sumBy } from 'es-toolkit/math';

import type { DecimalSeparator } from '@/types/locale';
import { getCurrencyExponent } from '@/utils/currencies';

/** 999,999,999.99 in hundredths of a major unit. */
const MAX_AMOUNT_HUNDREDTHS = 99_999_999_999;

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

/** All `records` must be in one currency. */
export function sumAmounts(records: readonly { amountMinor: number }[]): number {
	return sumBy(records, (record) => record.amountMinor);
}
