export type DecimalSeparator = '.' | ',';

export interface DeviceLocale {
	/** BCP 47 tag, such as `de-DE`. */
	languageTag: string;
	decimalSeparator: DecimalSeparator;
	/** A supported ISO 4217 code: the default currency before the first invoice. */
	currency: string;
}
