import { nextFriday } from 'date-fns/nextFriday';
import { uniqBy } from 'es-toolkit/array';

import type { Choice } from '@/components/ui/ChoiceChips';
import type { IsoDate } from '@/types/records';
import {
	addCalendarDays,
	compareDates,
	getMonthEndDate,
	toIsoDate,
	toLocalInstant,
} from '@/utils/calendar';

export function getDateInOneWeek(today: IsoDate): IsoDate {
	return addCalendarDays(today, 7);
}

/** Returns shortcuts to dates after `today`. */
export function getDateShortcuts(today: IsoDate): Choice<IsoDate>[] {
	return [
		{ label: 'Tomorrow', value: addCalendarDays(today, 1) },
		{ label: 'In a week', value: getDateInOneWeek(today) },
		{ label: 'End of month', value: getMonthEndDate(today) },
	].filter(({ value }) => value > today);
}

/** Adds the first Friday after `today`, unless another shortcut has that date. */
export function getPromiseDateShortcuts(today: IsoDate): Choice<IsoDate>[] {
	const friday = { label: 'Friday', value: toIsoDate(nextFriday(toLocalInstant(today))) };
	const shortcuts = uniqBy([...getDateShortcuts(today), friday], ({ value }) => value);
	return shortcuts.sort((first, second) => compareDates(first.value, second.value));
}
