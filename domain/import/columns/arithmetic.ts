import { sumBy } from 'es-toolkit/math';

import { parseDateCell } from '@/domain/import/cells/dateCells';
import { type ColumnProfile, getShare } from '@/domain/import/columns/profiles';
import { countDaysBetween } from '@/utils/calendar';

/** Covers figures that were rounded separately. */
const TOLERANCE = 0.011;
const COMMON_TERM_DAYS = [7, 10, 14, 15, 20, 21, 28, 30, 31, 45, 60, 90];

export function hasAmounts({ amounts }: ColumnProfile): boolean {
	return amounts.some((amount) => amount !== 0);
}

function isRowSum(total: number, parts: readonly ColumnProfile[], rowIndex: number): boolean {
	return Math.abs(total - sumBy(parts, ({ amounts }) => amounts[rowIndex] ?? 0)) < TOLERANCE;
}

/** Returns true when `parts` add up to `total` in every sample row. */
export function isSum(total: ColumnProfile, parts: readonly ColumnProfile[]): boolean {
	return total.amounts.every((amount, rowIndex) => isRowSum(amount, parts, rowIndex));
}

/** Returns true when `base` and `addends` make `total` in a row in which an addend is not 0. */
export function isSumInSomeRow(
	total: ColumnProfile,
	addends: readonly ColumnProfile[],
	base?: ColumnProfile,
): boolean {
	return total.amounts.some(
		(amount, rowIndex) =>
			addends.some(({ amounts }) => amounts[rowIndex] !== 0) &&
			isRowSum(amount - (base?.amounts[rowIndex] ?? 0), addends, rowIndex),
	);
}

/** Returns `part` ÷ `total`, without sign, for each row in which neither is 0. */
export function getRatios(part: ColumnProfile, total: ColumnProfile): number[] {
	return part.amounts
		.map((amount, rowIndex) => Math.abs(amount / (total.amounts[rowIndex] ?? 0)))
		.filter((ratio) => ratio > 0 && Number.isFinite(ratio));
}

/** Returns the share of rows whose days from `start` to `end` match, in the better date order. */
function getIntervalShare(
	start: ColumnProfile,
	end: ColumnProfile,
	isMatch: (dayCount: number) => boolean,
): number {
	const startDates = start.cells.map(parseDateCell);
	const endDates = end.cells.map(parseDateCell);
	const shares = (['dayFirst', 'monthFirst'] as const).map((order) => {
		const dayCounts = startDates.flatMap((candidates, rowIndex) => {
			if (!start.cells[rowIndex] || !end.cells[rowIndex]) return [];
			const startDate = candidates[order];
			const endDate = endDates[rowIndex]?.[order];
			return startDate && endDate ? countDaysBetween(startDate, endDate) : Number.NaN;
		});
		return getShare(dayCounts, isMatch);
	});
	return Math.max(...shares);
}

export function isInDateOrder(start: ColumnProfile, end: ColumnProfile): boolean {
	return getIntervalShare(start, end, (dayCount) => dayCount >= 0) > 0.8;
}

/** Due dates follow issue dates by a payment term. Paid dates follow them at random. */
export function getCommonTermShare(issueDate: ColumnProfile, dueDate: ColumnProfile): number {
	return getIntervalShare(issueDate, dueDate, (dayCount) => COMMON_TERM_DAYS.includes(dayCount));
}
