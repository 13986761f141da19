import { data as isoCurrencies } from 'currency-codes';

interface Currency {
	code: string;
	name: string;
	/** The ISO 4217 number of minor-unit digits. `Intl` disagrees with it for some currencies. */
	exponent: number;
}

interface CurrencySymbol {
	spellings: readonly string[];
	/** The currency that the symbol denotes when no currency code accompanies it. */
	defaultCurrency: string;
	/** The currencies that their own locales display with this symbol, if there are several. */
	sharedBy?: readonly string[];
	/** True when the user has to confirm `defaultCurrency`. */
	isAmbiguous?: boolean;
}

/** ISO 4217 codes without a minor unit: metals, accounting units and test codes. */
const NON_MONETARY_CODES = new Set(
	'XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX'.split(' '),
);

/** Currencies that ISO 4217 added after the `currency-codes` data was published. */
const ADDED_CURRENCIES: Currency[] = [{ code: 'XCG', name: 'Caribbean Guilder', exponent: 2 }];

const DOLLAR_SIGN_CODES =
	'ARS AUD BBD BMD BND BSD BZD CAD CLP COP CUP DOP FJD GYD HKD JMD KYD LRD MXN NAD NZD SBD SGD SRD TTD TWD USD UYU XCD';

export const CURRENCY_SYMBOLS: readonly CurrencySymbol[] = [
	{
		spellings: ['$'],
		defaultCurrency: 'USD',
		sharedBy: DOLLAR_SIGN_CODES.split(' '),
		isAmbiguous: true,
	},
	{ spellings: ['¥'], defaultCurrency: 'JPY', sharedBy: ['CNY', 'JPY'], isAmbiguous: true },
	{
		spellings: ['kr'],
		defaultCurrency: 'SEK',
		sharedBy: ['DKK', 'ISK', 'NOK', 'SEK'],
		isAmbiguous: true,
	},
	// INR is displayed with `₹`, so it is not in `sharedBy`.
	{
		spellings: ['Rs'],
		defaultCurrency: 'INR',
		sharedBy: ['LKR', 'MUR', 'NPR', 'PKR', 'SCR'],
		isAmbiguous: true,
	},
	{
		spellings: ['£'],
		defaultCurrency: 'GBP',
		sharedBy: ['EGP', 'FKP', 'GBP', 'GIP', 'LBP', 'SHP', 'SSP', 'SYP'],
	},
	{ spellings: ['₩'], defaultCurrency: 'KRW', sharedBy: ['KPW', 'KRW'] },
	{ spellings: ['A$', 'AU$'], defaultCurrency: 'AUD' },
	{ spellings: ['R$'], defaultCurrency: 'BRL' },
	{ spellings: ['C$', 'CA$', 'Can$', '$CA'], defaultCurrency: 'CAD' },
	{ spellings: ['Fr', 'SFr'], defaultCurrency: 'CHF' },
	{ spellings: ['CN¥', 'RMB', '元'], defaultCurrency: 'CNY' },
	{ spellings: ['Kč'], defaultCurrency: 'CZK' },
	{ spellings: ['€', 'euros'], defaultCurrency: 'EUR' },
	{ spellings: ['HK$'], defaultCurrency: 'HKD' },
	{ spellings: ['Ft'], defaultCurrency: 'HUF' },
	{ spellings: ['Rp'], defaultCurrency: 'IDR' },
	{ spellings: ['₪'], defaultCurrency: 'ILS' },
	{ spellings: ['₹'], defaultCurrency: 'INR' },
	{ spellings: ['JP¥', '円'], defaultCurrency: 'JPY' },
	{ spellings: ['MX$'], defaultCurrency: 'MXN' },
	{ spellings: ['RM'], defaultCurrency: 'MYR' },
	{ spellings: ['₦'], defaultCurrency: 'NGN' },
	{ spellings: ['NZ$'], defaultCurrency: 'NZD' },
	{ spellings: ['₱'], defaultCurrency: 'PHP' },
	{ spellings: ['zł'], defaultCurrency: 'PLN' },
	{ spellings: ['lei'], defaultCurrency: 'RON' },
	{ spellings: ['₽'], defaultCurrency: 'RUB' },
	{ spellings: ['S$'], defaultCurrency: 'SGD' },
	{ spellings: ['฿'], defaultCurrency: 'THB' },
	{ spellings: ['₺', 'TL'], defaultCurrency: 'TRY' },
	{ spellings: ['NT$'], defaultCurrency: 'TWD' },
	{ spellings: ['₴'], defaultCurrency: 'UAH' },
	{ spellings: ['US$', '$US'], defaultCurrency: 'USD' },
	{ spellings: ['₫'], defaultCurrency: 'VND' },
	{ spellings: ['R'], defaultCurrency: 'ZAR' },
];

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
	return CURRENCY_SYMBOLS.flatMap(({ sharedBy = [] }) => {
		const matchingCurrencies = currencies.filter((currency) => sharedBy.includes(currency));
		return matchingCurrencies.length > 1 ? matchingCurrencies : [];
	});
}
