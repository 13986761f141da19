import { compareNatural, getComparisonKey, removeAccents, truncateText } from '@/utils/text';

describe('text', () => {
	it('should order numbers within text by value', () => {
		expect(['b-1', 'A-10', 'a-2'].sort(compareNatural)).toEqual(['a-2', 'A-10', 'b-1']);
	});

	it.each([' CAFÉ  Nord ', 'cafe\u0301\u00a0nord'])(
		'should normalize %j for comparison',
		(text) => {
			expect(getComparisonKey(text)).toBe('café nord');
		},
	);

	it('should remove accents', () => {
		expect(removeAccents('Müller Café')).toBe('Muller Cafe');
	});

	it.each([
		['abcd', 'abcd'],
		['abcde', 'abc…'],
		['ab🎉c', 'ab…'],
	])('should truncate %s to %s', (text, expectedText) => {
		expect(truncateText(text, 4)).toBe(expectedText);
	});
});
