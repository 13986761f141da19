import type { DateCandidates, DateOrder } from '@/domain/import/cells/dateCells';
import type { IsoDate } from '@/types/records';
import { countDaysBetween } from '@/utils/calendar';

export interface DateOrderQuestion {
	/** A cell of the file whose meaning depends on the answer. */
	exampleCell: string;
	/** `date` is what `exampleCell` means in that order. */
	choices: { order: DateOrder; date?: IsoDate }[];
}

/** Any `24/01/26` is a valid year-first date, so that order requires dates this close to `today`. */
const MAX_YEAR_FIRST_DISTANCE_DAYS = 730;

function isYearFirstPlausible({ yearFirst }: DateCandidates, today: IsoDate): boolean {
	if (yearFirst === undefined) return false;
	return Math.abs(countDaysBetween(today, yearFirst)) <= MAX_YEAR_FIRST_DISTANCE_DAYS;
}

function countDistinctDates(candidates: DateCandidates, orders: readonly DateOrder[]): number {
	return new Set(orders.map((order) => candidates[order]).filter(Boolean)).size;
}

/**
 * Returns the only order in which every date is valid, or a question if there are several or none.
 * Of several, an order for which `isPlausible` is false gives way to the others.
 */
export function detectDateOrder(
	candidatesByCell: ReadonlyMap<string, DateCandidates>,
	today: IsoDate,
	isPlausible: (order: DateOrder) => boolean,
): { value?: DateOrder; question?: DateOrderQuestion } {
	const dependentCells = [...candidatesByCell].filter(
		([, { dayFirst, monthFirst, yearFirst }]) => dayFirst !== monthFirst || dayFirst !== yearFirst,
	);
	const orders: DateOrder[] = ['dayFirst', 'monthFirst'];
	if (dependentCells.every(([, dates]) => isYearFirstPlausible(dates, today)))
		orders.push('yearFirst');

	const cells = dependentCells.filter(([, dates]) => countDistinctDates(dates, orders) > 0);
	const [firstCell] = cells;
	if (!firstCell) return { value: 'dayFirst' };

	const validOrders = orders.filter((order) => cells.every(([, dates]) => dates[order]));
	const plausibleOrders = validOrders.length > 1 ? validOrders.filter(isPlausible) : [];
	const bestOrders = [plausibleOrders, validOrders].find(({ length }) => length > 0) ?? orders;
	const ambiguousCell = cells.find(([, dates]) => countDistinctDates(dates, bestOrders) > 1);
	if (!ambiguousCell && validOrders.length > 0) return { value: bestOrders[0] };

	const [exampleCell, dates] = ambiguousCell ?? firstCell;
	const choices = bestOrders.map((order) => ({ order, date: dates[order] }));
	return { question: { exampleCell, choices } };
}
