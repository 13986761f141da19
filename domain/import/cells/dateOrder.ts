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
	if (dependentCells.every(([, candidates]) => isYearFirstPlausible(candidates, today))) {
		orders.push('yearFirst');
	}

	const validCells = dependentCells.filter(([, candidates]) =>
		orders.some((order) => candidates[order]),
	);
	const validOrders = orders.filter((order) =>
		validCells.every(([, candidates]) => candidates[order]),
	);
	const plausibleOrders =
		validCells.length > 0 && validOrders.length > 1 ? validOrders.filter(isPlausible) : [];
	const consistentOrders = plausibleOrders.length > 0 ? plausibleOrders : validOrders;
	const hasConflict = consistentOrders.length === 0;
	const candidateOrders = hasConflict ? orders : consistentOrders;
	const ambiguousCell = validCells.find(
		([, candidates]) => countDistinctDates(candidates, candidateOrders) > 1,
	);
	const example = ambiguousCell ?? (hasConflict ? validCells[0] : undefined);
	if (!example) return { value: consistentOrders[0] };

	const [exampleCell, candidates] = example;
	const choices = candidateOrders.map((order) => ({ order, date: candidates[order] }));
	return { question: { exampleCell, choices } };
}
