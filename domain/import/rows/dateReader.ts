import { minBy } from 'es-toolkit/array';

import { ValidationError } from '@/domain/errors';
import { parsePaymentTermCell, parseTermsColumnCell } from '@/domain/import/cells/paymentTermCells';
import { type ReadContext, rejectCell } from '@/domain/import/rows/readContext';
import type { FieldValues } from '@/domain/import/vocabulary/fields';
import type { IsoDate } from '@/types/records';
import { addCalendarDays, countDaysBetween, getEarlierDate, isIsoDate } from '@/utils/calendar';

type DateField = 'issueDate' | 'dueDate' | 'paidDate' | 'promisedDate';

interface InvoiceDates {
	issueDate: IsoDate;
	dueDate: IsoDate;
	isIssueDateStated: boolean;
	/** Also true when the row states a payment term. */
	isDueDateStated: boolean;
}

const HALF_YEAR_DAYS = 182;
/** A date without a year takes the one that puts it closest to today plus this many days. */
const EXPECTED_OFFSET_DAYS: Record<DateField, number> = {
	issueDate: -150,
	dueDate: -60,
	paidDate: -HALF_YEAR_DAYS,
	promisedDate: 0,
};

function setClosestYear(date: IsoDate, expectedDate: IsoDate): IsoDate | undefined {
	const year = Number(expectedDate.slice(0, 4));
	const dates = [year - 1, year, year + 1].map((candidate) => `${candidate}${date.slice(4)}`);
	return minBy(dates.filter(isIsoDate), (candidate) =>
		Math.abs(countDaysBetween(expectedDate, candidate)),
	);
}

/** Returns undefined for an empty or unreadable cell. Without a year, the date follows `earliestDate`. */
export function readOptionalDate(
	values: FieldValues,
	field: DateField,
	{ format, today }: ReadContext,
	earliestDate?: IsoDate,
): IsoDate | undefined {
	const cell = values[field];
	if (cell === undefined) return undefined;

	const candidates = format.parseDate(cell);
	const date = candidates[format.dateOrder];
	if (!date || !candidates.isYearMissing) return date;

	const expectedDate = earliestDate
		? addCalendarDays(earliestDate, HALF_YEAR_DAYS)
		: addCalendarDays(today, EXPECTED_OFFSET_DAYS[field]);
	return setClosestYear(date, expectedDate);
}

export function readDate(
	values: FieldValues,
	field: DateField,
	context: ReadContext,
	earliestDate?: IsoDate,
): IsoDate | undefined {
	const cell = values[field];
	const date = readOptionalDate(values, field, context, earliestDate);
	if (date || cell === undefined) return date;

	const { dayFirst, monthFirst, isYearMissing } = context.format.parseDate(cell);
	if ((dayFirst ?? monthFirst) && !isYearMissing)
		rejectCell(field, cell, 'Its day and month are in the other order');
	return rejectCell(field, cell, 'Use a real date with a day, month and year');
}

/** A payment term, in the due date's column or in its own, counts from the issue date. */
export function readDueDate(
	values: FieldValues,
	issueDate: IsoDate | undefined,
	context: ReadContext,
): IsoDate | undefined {
	const dueDate = readOptionalDate(values, 'dueDate', context, issueDate);
	if (dueDate) return dueDate;

	const termDays = values.dueDate
		? parsePaymentTermCell(values.dueDate)
		: parseTermsColumnCell(values.terms ?? '');
	if (issueDate && termDays !== undefined) return addCalendarDays(issueDate, termDays);
	return readDate(values, 'dueDate', context, issueDate);
}

export function readInvoiceDates(values: FieldValues, context: ReadContext): InvoiceDates {
	const issueDate = readDate(values, 'issueDate', context);
	const statedDueDate = readDueDate(values, issueDate, context);
	const dueDate =
		statedDueDate ?? (issueDate && addCalendarDays(issueDate, context.options.paymentTermDays));
	if (!dueDate) throw new ValidationError('dueDate', 'It has no issue date or due date');
	return {
		issueDate: issueDate ?? getEarlierDate(dueDate, context.today),
		dueDate,
		isIssueDateStated: issueDate !== undefined,
		isDueDateStated: statedDueDate !== undefined,
	};
}
