import {
	CURRENCIES,
	findAmbiguousCurrencies,
	getCurrencyExponent,
	isCurrencyCode,
} from '@/utils/currencies';

describe('currencies', () => {
	it.each([
		[0, 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF'],
		[3, 'BHD IQD JOD KWD LYD OMR TND'],
		[4, 'CLF UYW'],
	])('should give exponent %i to exactly %s', (exponent, expectedCodes) => {
		const currencies = CURRENCIES.filter((currency) => currency.exponent === exponent);
		expect(currencies.map(({ code }) => code).join(' ')).toBe(expectedCodes);
	});

	it.each(['HUF', 'IDR', 'MGA', 'XCG'])('should give %s two digits', (currency) => {
		expect(getCurrencyExponent(currency)).toBe(2);
	});

	it.each(['XAU', 'XTS', 'XXX', 'ABC', 'eur', ''])('should not accept %j', (code) => {
		expect(isCurrencyCode(code)).toBe(false);
	});

	it.each([
		[
			['EGP', 'EUR', 'GBP'],
			['EGP', 'GBP'],
		],
		[
			['INR', 'LKR', 'PKR'],
			['LKR', 'PKR'],
		],
	])(
		'should find the currencies of %j that are displayed with one symbol',
		(codes, expectedCodes) => {
			expect(findAmbiguousCurrencies(codes)).toEqual(expectedCodes);
		},
	);

	it('should list each code once', () => {
		expect(new Set(CURRENCIES.map(({ code }) => code)).size).toBe(CURRENCIES.length);
	});
});
