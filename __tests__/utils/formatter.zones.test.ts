import { createFormatter } from '@/utils/formatter';

function buildFormatter(languageTag = 'en-US', currencies: string[] = []) {
	return createFormatter({ languageTag, today: '2027-03-02', currencies });
}

describe('createFormatter', () => {
	describe('money', () => {
		it.each([
			['en-US', 123_450, 'USD', '$1,234.50'],
			['de-DE', 123_456, 'EUR', '1.234,56\u00a0€'],
			['en-US', 8, 'JPY', '¥8'],
			['en-US', 12_435, 'BHD', 'BHD\u00a012.435'],
			['en-US', 1050, 'HUF', 'HUF\u00a010.50'],
			['en-US', 99_999_999_999, 'EUR', '€999,999,999.99'],
		])(
			'should use %s to format %i %s as %s',
			(languageTag, amountMinor, currency, expectedText) => {
				expect(buildFormatter(languageTag).formatMoney(amountMinor, currency)).toBe(expectedText);
			},
		);

		it.each([
			['USD', 'USD\u00a01.00'],
			['CAD', 'CAD\u00a01.00'],
			['GBP', '£1.00'],
		])(
			'should show the code of %s only if another currency in use shares its symbol',
			(currency, expectedText) => {
				expect(buildFormatter('en-US', ['CAD', 'GBP', 'USD']).formatMoney(100, currency)).toBe(
					expectedText,
				);
			},
		);
	});

	describe('counts', () => {
		it.each([
			[0, '0 days'],
			[1, '1 day'],
			[1200, '1,200 days'],
		])('should format %i as %s', (count, expectedText) => {
			expect(buildFormatter().formatCount(count, 'day')).toBe(expectedText);
		});
	});

	describe('dates', () => {
		it.each([
			['formatShortDate', 'Apr 1'],
			['formatMediumDate', 'Apr 1, 2027'],
			['formatLongDate', 'April 1, 2027'],
			['formatWeekdayDate', 'Thu, Apr 1'],
			['formatMonth', 'Apr'],
		] as const)('should format a date with %s as %s', (method, expectedText) => {
			expect(buildFormatter()[method]('2027-04-01')).toBe(expectedText);
		});

		it('should add the year to a distant short date', () => {
			expect(buildFormatter().formatShortDate('2026-03-09')).toBe('Mar 9, 2026');
		});

		it('should show an instant in local time', () => {
			expect(buildFormatter('en-GB').formatTime(new Date(2027, 2, 14, 23, 30))).toBe('23:30');
		});
	});
});
