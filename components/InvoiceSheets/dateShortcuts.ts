import type { Choice } from '@/components/ui/ChoiceChips';
import type { IsoDate } from '@/types/records';
import { addCalendarDays, getMonthEndDate } from '@/utils/calendar';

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
