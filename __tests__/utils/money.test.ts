import { getMaxAmountMinor, toDecimalText } from '@/utils/money';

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
