export type DecimalSeparator = '.' | ',';

export interface DeviceLocale {
	/** BCP 47 tag, such as `de-DE`. */
	languageTag: string;
	/** ISO 3166 code of the Region setting, such as `GB`. Absent when the device has none. */
	regionCode?: string;
	decimalSeparator: DecimalSeparator;
	/** A supported ISO 4217 code: the default currency before the first invoice. */
	currency: string;
}
