import { getMaxAmountMinor, toCompactText, toDecimalText } from '@/utils/money';

describe('money', () => {
	it.each([
		[123_456, 'EUR', '1234.56'],
		[5, 'EUR', '0.05'],
		[0, 'EUR', '0.00'],
		[8, 'JPY', '8'],
		[12_435, 'BHD', '12.435'],
	])('should write %i %s as %s', (amountMinor, currency, expectedText) => {
		expect(toDecimalText(amountMinor, currency)).toBe(expectedText);
	});

	it.each([
		['EUR', 99_999_999_999],
		['JPY', 999_999_999],
		['KWD', 999_999_999_990],
	])('should limit %s to %i minor units', (currency, expectedMinor) => {
		expect(getMaxAmountMinor(currency)).toBe(expectedMinor);
	});
});

describe('toCompactText', () => {
	it.each([
		[0, 'USD', '0'],
		[1, 'USD', '<1'],
		[1549, 'USD', '15'],
		[99_949, 'USD', '999'],
		[99_950, 'USD', '1k'],
		[354_000, 'USD', '3.5k'],
		[1_236_000, 'USD', '12.4k'],
		[9_996_000, 'USD', '100k'],
		[12_340_000, 'USD', '123k'],
		[99_995_000, 'USD', '1M'],
		[99_999_999_999, 'USD', '1B'],
		[250_000_000_000, 'USD', '2.5B'],
		[2_000_000_000_000_000, 'USD', '20T'],
		[3540, 'JPY', '3.5k'],
		[3_540_000, 'KWD', '3.5k'],
	])('should write %i %s as %s', (amountMinor, currency, expectedText) => {
		expect(toCompactText(amountMinor, currency, '.')).toBe(expectedText);
	});

	it('should use the given decimal separator', () => {
		expect(toCompactText(354_000, 'EUR', ',')).toBe('3,5k');
	});
});
