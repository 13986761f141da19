import { getLocales } from 'expo-localization';

import type { DecimalSeparator, DeviceLocale } from '@/types/locale';
import { isCurrencyCode } from '@/utils/currencies';

const DEFAULT_LANGUAGE_TAG = 'en-US';
const DEFAULT_CURRENCY = 'USD';

/** Every `Intl` constructor throws a RangeError for a malformed tag. */
function isLanguageTag(languageTag: string): boolean {
	try {
		return Intl.getCanonicalLocales(languageTag).length > 0;
	} catch {
		return false;
	}
}

function getDecimalSeparator(separator: string | null, languageTag: string): DecimalSeparator {
	if (separator === '.' || separator === ',') return separator;
	return new Intl.NumberFormat(languageTag).format(1.5).includes(',') ? ',' : '.';
}

export function getDeviceLocale(): DeviceLocale {
	const [{ languageTag: deviceTag, decimalSeparator, currencyCode }] = getLocales();
	const languageTag = isLanguageTag(deviceTag) ? deviceTag : DEFAULT_LANGUAGE_TAG;
	return {
		languageTag,
		decimalSeparator: getDecimalSeparator(decimalSeparator, languageTag),
		currency: currencyCode && isCurrencyCode(currencyCode) ? currencyCode : DEFAULT_CURRENCY,
	};
}
