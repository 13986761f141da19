import fc from 'fast-check';

import { CURRENCIES } from '@/utils/currencies';
import { createFormatter } from '@/utils/formatter';
import { getMaxAmountMinor, toDecimalText } from '@/utils/money';
import { parseAmount } from '@/utils/parseAmount';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const ALL_CURRENCIES = CURRENCIES.map(({ code }) => code);

function createMoneyArbitrary(currencies: readonly string[]) {
	return fc.constantFrom(...currencies).chain((currency) =>
		fc.record({
			currency: fc.constant(currency),
			amountMinor: fc.oneof(
				fc.nat(2_000_000),
				fc.integer({ min: 0, max: getMaxAmountMinor(currency) }),
			),
		}),
	);
}

describe('parseAmount', () => {
	describe.each(['.', ','] as const)('with device separator %p', (separator) => {
		it.each([
			['1234,5', 123_450],
			['1234.5', 123_450],
			['1,234.50', 123_450],
			['1.234,50', 123_450],
			['1 234,50', 123_450],
			["1'234.50", 123_450],
			['١٢٣٤٫٥', 123_450],
			['۱۲۳۴٫۵', 123_450],
			['１２３４．５', 123_450],
			[' €1,234.50 ', 123_450],
			['1234.50 eur', 123_450],
			['123,00', 12_300],
			['322,95', 32_295],
			['245.03', 24_503],
			['1.15', 115],
			['.5', 50],
			['5.', 500],
			['1.5000', 150],
			['1,234,567', 123_456_700],
			['1.234.567', 123_456_700],
			['1,23,456.78', 12_345_678],
			['999,999,999.99', 99_999_999_999],
		])('should read %j as %i', (text, amountMinor) => {
			expect(parseAmount(text, 'EUR', separator)).toEqual({ isValid: true, amountMinor });
		});

		it.each([
			['', 'empty'],
			[' ', 'empty'],
			['-5', 'negative'],
			['abc', 'malformed'],
			['.', 'malformed'],
			['1e3', 'malformed'],
			['0x10', 'malformed'],
			['1..5', 'malformed'],
			['1,2,3', 'malformed'],
			['12 34', 'malformed'],
			['1,234,56', 'malformed'],
			['1.234.5', 'malformed'],
			['12EUR500', 'malformed'],
			['0.001', 'too_precise'],
			['1.2345', 'too_precise'],
			['1000000000', 'too_large'],
			['99999999999999999999999', 'too_large'],
		])('should reject %j as %s', (text, error) => {
			expect(parseAmount(text, 'EUR', separator)).toEqual({ isValid: false, error });
		});

		it('should always read the Arabic decimal separator as decimal', () => {
			expect(parseAmount('١٢٫٤٣٥', 'BHD', separator)).toEqual({
				isValid: true,
				amountMinor: 12_435,
			});
		});

		it('should return an integer within the limit for any text that it accepts', () => {
			const textArbitrary = fc.oneof(
				fc.string({ unit: 'binary' }),
				fc.stringMatching(/^[0-9.,' €٣٫-]{0,16}$/),
			);
			const property = fc.property(
				textArbitrary,
				fc.constantFrom(...ALL_CURRENCIES),
				(text, currency) => {
					const result = parseAmount(text, currency, separator);
					fc.pre(result.isValid);

					expect(String(result.amountMinor)).toMatch(/^\d+$/);
					expect(result.amountMinor).toBeLessThanOrEqual(getMaxAmountMinor(currency));
				},
			);
			fc.assert(property, PROPERTY_OPTIONS);
		});

		it('should read back the text that fills an amount field', () => {
			const property = fc.property(
				createMoneyArbitrary(ALL_CURRENCIES),
				({ amountMinor, currency }) => {
					expect(
						parseAmount(toDecimalText(amountMinor, currency, separator), currency, separator),
					).toEqual({ isValid: true, amountMinor });
				},
			);
			fc.assert(property, PROPERTY_OPTIONS);
		});
	});

	describe('one separator before three digits', () => {
		it.each([
			['1,234', '.', 1_234_000],
			['1,234', ',', 1234],
			['1.234', '.', 1234],
			['1.234', ',', 1_234_000],
		] as const)(
			'should read BHD %s with device separator %p as %i',
			(text, separator, amountMinor) => {
				expect(parseAmount(text, 'BHD', separator)).toEqual({ isValid: true, amountMinor });
			},
		);
	});

	describe('displayed amounts', () => {
		it.each([
			['en-US', '.'],
			['en-IN', '.'],
			['de-CH', '.'],
			['de-DE', ','],
			['fr-FR', ','],
			['nl-NL', ','],
		] as const)('should be read back in %s', (languageTag, separator) => {
			const currencies = ['EUR', 'USD', 'CAD', 'JPY', 'CNY', 'BHD', 'INR'];
			const { formatMoney } = createFormatter({ languageTag, today: '2027-03-02', currencies });
			const property = fc.property(
				createMoneyArbitrary(currencies),
				({ amountMinor, currency }) => {
					expect(parseAmount(formatMoney(amountMinor, currency), currency, separator)).toEqual({
						isValid: true,
						amountMinor,
					});
				},
			);
			fc.assert(property, PROPERTY_OPTIONS);
		});

		it('should be read back with Arabic digits and direction marks', () => {
			const { formatMoney } = createFormatter({
				languageTag: 'ar-EG',
				today: '2027-03-02',
				currencies: [],
			});
			expect(parseAmount(formatMoney(123_456_789, 'EUR'), 'EUR', '.')).toEqual({
				isValid: true,
				amountMinor: 123_456_789,
			});
		});
	});
});
