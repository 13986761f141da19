import { IGNORED_DATE_WORDS, MONTH_NAMES } from '@/domain/import/vocabulary/dateWords';
import type { IsoDate } from '@/types/records';
import { addCalendarDays, isIsoDate } from '@/utils/calendar';
import { removeAccents } from '@/utils/text';

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

/** The date that a cell means in each order. An order that gives no valid date is undefined. */
export interface DateCandidates extends Partial<Record<DateOrder, IsoDate>> {
	/** True for a cell such as `14-Dec`, whose dates are then in `PLACEHOLDER_YEAR`. */
	isYearMissing?: boolean;
}

/** A leap year, so that it has every day. */
const PLACEHOLDER_YEAR = '2000';
/** `1/15` or `15.1.`, but not the amount `15.1` or the range `1-15`. */
const DAY_AND_MONTH = /^\d{1,2}(\/\d{1,2}|\.\d{1,2}\.)$/;
const MAX_DATE_CELL_LENGTH = 80;
const TIME_SUFFIX = /(?:t|\s(?:at\s|um\s|a\s)?)\d{1,2}:\d{2}.*$/;
const PLAIN_NUMBER = /^\d+([.,]\d+)?$/;
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;
const FULL_YEAR = /^(19|2\d)\d{2}$/;
/** As in POSIX, two-digit years from 69 are in the 1900s. */
const FIRST_SHORT_YEAR_OF_1900S = 69;
/** Spreadsheets count days from this date. The accepted range is the years 2000 to 2049. */
const SERIAL_DATE = { epoch: '1899-12-30', min: 36_526, max: 54_788 };

function expandYear(year: string): string {
	if (year.length !== 2) return year;
	return Number(year) >= FIRST_SHORT_YEAR_OF_1900S ? `19${year}` : `20${year}`;
}

function buildDate(year: string, month: string, day: string): IsoDate | undefined {
	const fullYear = expandYear(year);
	const date = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
	return FULL_YEAR.test(fullYear) && isIsoDate(date) ? date : undefined;
}

function toUnambiguousCandidates(date: IsoDate | undefined): DateCandidates {
	return { dayFirst: date, monthFirst: date, yearFirst: date };
}

/** Parses `20260109`, or the serial number of a spreadsheet cell that lost its date format. */
function parseNumberDate(cell: string): IsoDate | undefined {
	const [, year, month, day] = COMPACT_DATE.exec(cell) ?? [];
	if (year && month && day) return buildDate(year, month, day);

	const dayCount = Number.parseInt(cell, 10);
	const isSerialDate = dayCount >= SERIAL_DATE.min && dayCount <= SERIAL_DATE.max;
	return isSerialDate ? addCalendarDays(SERIAL_DATE.epoch, dayCount) : undefined;
}

function parseNumericDate([first, second, third, ...otherNumbers]: string[]): DateCandidates {
	if (!first || !second || !third || otherNumbers.length > 0) return {};
	if (first.length === 4) return toUnambiguousCandidates(buildDate(first, second, third));
	return {
		dayFirst: buildDate(third, second, first),
		monthFirst: buildDate(third, first, second),
		yearFirst: buildDate(first, second, third),
	};
}

function parseSpelledDate(words: string[], numbers: string[]): IsoDate | undefined {
	// Before another month name, `mar` is the French or Spanish Tuesday.
	const [monthName = '', ...otherWords] =
		words.length > 1 && words[0] === 'mar' ? words.slice(1) : words;
	const [first, second, ...otherNumbers] = numbers;
	if (!first || !second || otherNumbers.length > 0 || otherWords.length > 0) return undefined;

	const month = String(MONTH_NAMES.findIndex((names) => names.includes(monthName)) + 1);
	return first.length === 4 ? buildDate(first, month, second) : buildDate(second, month, first);
}

/** A time and its zone are dropped, so a timestamp keeps the calendar date that the file shows. */
export function parseDateCell(cell: string): DateCandidates {
	if (cell.length > MAX_DATE_CELL_LENGTH) return {};
	if (PLAIN_NUMBER.test(cell)) return toUnambiguousCandidates(parseNumberDate(cell));

	const text = removeAccents(cell).toLowerCase().replace(TIME_SUFFIX, '');
	const numbers = text.match(/\d+/g) ?? [];
	const words = text.match(/[a-z]+/g)?.filter((word) => !IGNORED_DATE_WORDS.has(word)) ?? [];
	const isYearMissing = words.length === 0 ? DAY_AND_MONTH.test(text) : numbers.length === 1;
	const dateNumbers = isYearMissing ? [...numbers, PLACEHOLDER_YEAR] : numbers;
	const candidates =
		words.length === 0
			? parseNumericDate(dateNumbers)
			: toUnambiguousCandidates(parseSpelledDate(words, dateNumbers));
	const isDate = (candidates.dayFirst ?? candidates.monthFirst) !== undefined;
	return isDate && isYearMissing ? { ...candidates, isYearMissing } : candidates;
}

/** Returns false for a plain number, which is a date only in a column that is known to hold dates. */
export function isDateCell(cell: string): boolean {
	if (PLAIN_NUMBER.test(cell) || !/\d/.test(cell)) return false;

	const { dayFirst, monthFirst, yearFirst } = parseDateCell(cell);
	return (dayFirst ?? monthFirst ?? yearFirst) !== undefined;
}
