import { getLocales } from 'expo-localization';

import type { DeviceLocale } from '@/types/locale';
import { isCurrencyCode } from '@/utils/currencies';

/** Android reports no currency for a locale without a region. */
const DEFAULT_CURRENCY = 'USD';

export function getDeviceLocale(): DeviceLocale {
	const [{ languageTag, regionCode, decimalSeparator, currencyCode }] = getLocales();
	return {
		languageTag,
		regionCode: regionCode ?? undefined,
		decimalSeparator: decimalSeparator === ',' ? ',' : '.',
		currency: currencyCode && isCurrencyCode(currencyCode) ? currencyCode : DEFAULT_CURRENCY,
	};
}
