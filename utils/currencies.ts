import { data as isoCurrencies } from 'currency-codes';

interface Currency {
	code: string;
	name: string;
	/** The ISO 4217 number of minor-unit digits. `Intl` disagrees with it for some currencies. */
	exponent: number;
}

/** ISO 4217 codes without a minor unit: metals, accounting units and test codes. */
const NON_MONETARY_CODES = new Set(
	'XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX'.split(' '),
);

/** Currencies that ISO 4217 added after the `currency-codes` data was published. */
const ADDED_CURRENCIES: Currency[] = [{ code: 'XCG', name: 'Caribbean Guilder', exponent: 2 }];

/** Currencies that their own countries write with the same symbol. */
const CODES_BY_SHARED_SYMBOL = {
	$: 'ARS AUD BBD BMD BND BSD BZD CAD CLP COP CUP DOP FJD GYD HKD JMD KYD LRD MXN NAD NZD SBD SGD SRD TTD TWD USD UYU XCD',
	'£': 'EGP FKP GBP GIP LBP SHP SSP SYP',
	'¥': 'CNY JPY',
	'₩': 'KPW KRW',
	kr: 'DKK ISK NOK SEK',
	Rs: 'LKR MUR NPR PKR SCR',
};

/** Supported currencies, ordered by code. */
export const CURRENCIES: readonly Currency[] = isoCurrencies
	.filter(({ code }) => !NON_MONETARY_CODES.has(code))
	.map(({ code, currency, digits }) => ({ code, name: currency, exponent: digits }))
	.concat(ADDED_CURRENCIES)
	.sort((first, second) => (first.code < second.code ? -1 : 1));

const exponentsByCode = new Map(CURRENCIES.map(({ code, exponent }) => [code, exponent]));

export function isCurrencyCode(code: string): boolean {
	return exponentsByCode.has(code);
}

export function getCurrencyExponent(currency: string): number {
	const exponent = exponentsByCode.get(currency);
	if (exponent === undefined) throw new RangeError(`currency ${currency} is not an ISO 4217 code`);
	return exponent;
}

/** Returns those of the distinct `currencies` that share their symbol with another of them. */
export function findAmbiguousCurrencies(currencies: readonly string[]): string[] {
	return Object.values(CODES_BY_SHARED_SYMBOL).flatMap((codes) => {
		const matchingCurrencies = currencies.filter((currency) => codes.includes(currency));
		return matchingCurrencies.length > 1 ? matchingCurrencies : [];
	});
}
