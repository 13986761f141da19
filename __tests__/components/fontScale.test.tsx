import { getMaxNumberFontScale } from '@/components/ui/fontScale';

describe('getMaxNumberFontScale', () => {
	it.each([
		['an amount', '$999,999,999.99', 1.44],
		['an amount in a sentence', ['Only ', '$999,999,999.99', ' is left'], 1.44],
		['an amount with its currency code', 'KWD\u00a0999,999,999.990', 1.13],
		['each part of an invoice number', 'PROJECT-2026-DECEMBER-0001', 5.39],
		['a usual amount', '$11,690.00', 2.16],
	])('should fit %s on one line', (_description, children, expectedScale) => {
		expect(getMaxNumberFontScale(children, 16)).toBeCloseTo(expectedScale);
	});

	it('should not limit text without a number', () => {
		expect(getMaxNumberFontScale('Needs action today', 16)).toBe(Infinity);
	});

	it('should not shrink text below its default size', () => {
		expect(getMaxNumberFontScale('$999,999,999.99', 34)).toBe(1);
	});
});
