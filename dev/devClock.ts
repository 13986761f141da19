import { addDays } from 'date-fns/addDays';

import type { IsoDate } from '@/types/records';
import { countDaysBetween, toIsoDate } from '@/utils/calendar';

/** The system clock, shifted by a whole number of days. */
export interface DevClock {
	getNow: () => Date;
	/** Without `date`, returns to the system date. */
	setDate: (date?: IsoDate) => void;
}

export function createDevClock(
	initialOffsetDays = 0,
	onOffsetChange?: (offsetDays: number) => void,
): DevClock {
	let offsetDays = initialOffsetDays;

	return {
		getNow: () => addDays(new Date(), offsetDays),
		setDate(date) {
			offsetDays = date ? countDaysBetween(toIsoDate(new Date()), date) : 0;
			onOffsetChange?.(offsetDays);
		},
	};
}
