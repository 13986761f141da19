import type { DeviceLocale } from '@/types/locale';

/** A browser has no region settings, so the region and the separator come from the language. */
export function getBrowserLocale(): DeviceLocale {
	// Chromium on Linux can report `en-US@posix`, which `Intl` rejects.
	const languageTag = navigator.language.replace('@posix', '');
	const hasDecimalComma = new Intl.NumberFormat(languageTag).format(1.5).includes(',');
	return {
		languageTag,
		regionCode: new Intl.Locale(languageTag).region,
		decimalSeparator: hasDecimalComma ? ',' : '.',
		currency: 'USD',
	};
}
