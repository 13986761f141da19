import {
	addCalendarDays,
	countDaysBetween,
	getMonthEndDate,
	isIsoDate,
	toIsoDate,
	toLocalInstant,
} from '@/utils/calendar';

/** Daylight saving changes on 14 March and 7 November in America, 4 April and 26 September in Auckland. */
const DATE_RANGES = [
	['2027-03-13', 2, '2027-03-15'],
	['2027-11-06', 2, '2027-11-08'],
	['2027-04-03', 2, '2027-04-05'],
	['2027-09-25', 2, '2027-09-27'],
	['2027-03-01', -3, '2027-02-26'],
	['2028-02-28', 2, '2028-03-01'],
	['2026-12-31', 1, '2027-01-01'],
	['1999-12-30', 3, '2000-01-02'],
	['2027-03-14', 0, '2027-03-14'],
] as const;

describe('calendar', () => {
	describe('day arithmetic', () => {
		it.each(DATE_RANGES)('should offset %s by %i days to %s', (startDate, dayCount, endDate) => {
			expect(addCalendarDays(startDate, dayCount)).toBe(endDate);
		});

		it.each(DATE_RANGES)('should from %s count %i days to %s', (startDate, dayCount, endDate) => {
			expect(countDaysBetween(startDate, endDate)).toBe(dayCount);
		});

		it.each([
			['2027-02-01', '2027-02-28'],
			['2028-02-10', '2028-02-29'],
			['2027-03-31', '2027-03-31'],
		])('should end the month of %s on %s', (date, expectedDate) => {
			expect(getMonthEndDate(date)).toBe(expectedDate);
		});
	});

	describe('instants', () => {
		it.each([
			[0, 0],
			[23, 59],
		])('should read the local date at %i:%i', (hours, minutes) => {
			expect(toIsoDate(new Date(2027, 2, 14, hours, minutes).toISOString())).toBe('2027-03-14');
		});

		it('should use the UTC offset of the given date', () => {
			const expectedInstants: Record<string, string> = {
				UTC: '2026-11-02T09:00:00.000Z',
				'America/New_York': '2026-11-02T14:00:00.000Z',
				'America/Los_Angeles': '2026-11-02T17:00:00.000Z',
				'Pacific/Auckland': '2026-11-01T20:00:00.000Z',
			};
			const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
			expect(toLocalInstant('2026-11-02', '09:00').toISOString()).toBe(expectedInstants[timeZone]);
		});
	});

	describe('isIsoDate', () => {
		it.each([
			[true, '2028-02-29'],
			[false, '2027-02-29'],
			[false, '2027-13-01'],
			[false, '2027-3-1'],
			[false, '2027-03-01T00:00'],
			[false, ''],
		])('should return %s for %j', (expected, text) => {
			expect(isIsoDate(text)).toBe(expected);
		});
	});
});
