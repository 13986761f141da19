import { memoize } from 'es-toolkit/function';

import type { IsoDate } from '@/types/records';
import { countDaysBetween } from '@/utils/calendar';
import { findAmbiguousCurrencies, getCurrencyExponent } from '@/utils/currencies';
import { toMajorUnits } from '@/utils/money';

/** Formats values for display in the device's locale. The examples are for `en-US`. */
export interface Formatter {
	/** `$1,234.50`, or `USD 1,234.50` when another currency in use has the same symbol. */
	formatMoney: (amountMinor: number, currency: string) => string;
	/** `1,200` */
	formatNumber: (value: number) => string;
	/** `1 day`, `1,200 days`. `noun` must have a regular English plural. */
	formatCount: (count: number, noun: string) => string;
	/** `Jan 8`, with the year when the date is far from today. */
	formatShortDate: (date: IsoDate) => string;
	/** `Jan 8, 2027` */
	formatMediumDate: (date: IsoDate) => string;
	/** `January 8, 2027` */
	formatLongDate: (date: IsoDate) => string;
	/** `Fri, Jan 8` */
	formatWeekdayDate: (date: IsoDate) => string;
	/** `Jan` */
	formatMonth: (date: IsoDate) => string;
	/** `4:12 PM` */
	formatTime: (instant: Date) => string;
}

interface FormatterOptions {
	languageTag: string;
	today: IsoDate;
	/** The distinct currencies that can appear together. */
	currencies: readonly string[];
}

const DATE_FORMAT_OPTIONS = {
	short: { month: 'short', day: 'numeric' },
	medium: { year: 'numeric', month: 'short', day: 'numeric' },
	long: { year: 'numeric', month: 'long', day: 'numeric' },
	weekday: { weekday: 'short', month: 'short', day: 'numeric' },
	month: { month: 'short' },
	time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_FORMAT_OPTIONS;

/** Within half a year of today, a day and a month identify one date. */
const MAX_DAYS_WITHOUT_YEAR = 180;

export function isYearImplied(date: IsoDate, today: IsoDate): boolean {
	return Math.abs(countDaysBetween(today, date)) <= MAX_DAYS_WITHOUT_YEAR;
}

/** `Intl` formats are slow to construct on Android, so callers reuse the returned formatter. */
export function createFormatter({ languageTag, today, currencies }: FormatterOptions): Formatter {
	const ambiguousCurrencies = findAmbiguousCurrencies(currencies);
	const numberFormat = new Intl.NumberFormat(languageTag);

	const getMoneyFormat = memoize(
		(currency: string) =>
			new Intl.NumberFormat(languageTag, {
				style: 'currency',
				currency,
				currencyDisplay: ambiguousCurrencies.includes(currency) ? 'code' : 'symbol',
				minimumFractionDigits: getCurrencyExponent(currency),
				maximumFractionDigits: getCurrencyExponent(currency),
			}),
	);

	// Local date and time components are formatted as UTC, so no time zone can shift them.
	const getDateFormat = memoize(
		(style: DateStyle) =>
			new Intl.DateTimeFormat(languageTag, { ...DATE_FORMAT_OPTIONS[style], timeZone: 'UTC' }),
	);

	function formatDate(date: IsoDate, style: DateStyle): string {
		return getDateFormat(style).format(new Date(`${date}T00:00:00Z`));
	}

	function formatShortDate(date: IsoDate): string {
		return formatDate(date, isYearImplied(date, today) ? 'short' : 'medium');
	}

	function formatTime(instant: Date): string {
		const timeAsUtc = Date.UTC(2000, 0, 1, instant.getHours(), instant.getMinutes());
		return getDateFormat('time').format(timeAsUtc);
	}

	return {
		formatMoney: (amountMinor, currency) =>
			getMoneyFormat(currency).format(toMajorUnits(amountMinor, currency)),
		formatNumber: (value) => numberFormat.format(value),
		formatCount: (count, noun) => `${numberFormat.format(count)} ${noun}${count === 1 ? '' : 's'}`,
		formatShortDate,
		formatMediumDate: (date) => formatDate(date, 'medium'),
		formatLongDate: (date) => formatDate(date, 'long'),
		formatWeekdayDate: (date) => formatDate(date, 'weekday'),
		formatMonth: (date) => formatDate(date, 'month'),
		formatTime,
	};
}
