import type { IsoDate, IsoDateTime } from '@/types/records';
import { countDaysBetween, toIsoDate } from '@/utils/calendar';

/**
 * Returns false for a `timestamp` after `today`, which was written under a wrong device date. The
 * rules ignore such a record and never rewrite it, because `today` can be the wrong date instead.
 */
export function hasOccurred(timestamp: IsoDateTime, today: IsoDate): boolean {
	// Converting to the local date is slow, and no time zone is a full day ahead of UTC.
	return timestamp < today || toIsoDate(timestamp) <= today;
}

/** Returns true when `timestamp` has occurred, fewer than `dayCount` days before `today`. */
export function isRecent(
	timestamp: IsoDateTime | undefined,
	dayCount: number,
	today: IsoDate,
): boolean {
	if (timestamp === undefined || !hasOccurred(timestamp, today)) return false;
	return countDaysBetween(toIsoDate(timestamp), today) < dayCount;
}
