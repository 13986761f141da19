import { daysInWeek } from 'date-fns/constants';
import { format } from 'date-fns/format';

import type { QueryContext } from '@/domain/context';
import { getPreDueItems, type Queue } from '@/domain/followUp/queue';
import type { IsoDate } from '@/types/records';
import { countDaysBetween, toLocalInstant } from '@/utils/calendar';
import type { Formatter } from '@/utils/formatter';

export function getOfferTitle(
	nextDate: IsoDate | undefined,
	{ today, formatter }: QueryContext,
): string {
	if (!nextDate) return 'Get a nudge next time?';

	const dayCount = countDaysBetween(today, nextDate);
	if (dayCount === 1) return 'Get a nudge tomorrow?';
	if (dayCount >= daysInWeek) return `Get a nudge on ${formatter.formatShortDate(nextDate)}?`;

	// The weekday is part of an English sentence, so it does not follow the device's locale.
	return `Get a nudge on ${format(toLocalInstant(nextDate), 'EEEE')}?`;
}

/** Names `nextDate`, and on a second line any heads-ups that can be sent today. */
export function describeNextFollowUp(
	queue: Queue,
	nextDate: IsoDate,
	formatter: Formatter,
): string {
	const dateLine = `Next follow-up: ${formatter.formatWeekdayDate(nextDate)}`;
	const items = getPreDueItems(queue);
	const [firstItem] = items;
	if (!firstItem) return dateLine;

	const subject =
		items.length === 1 ? firstItem.invoice.number : formatter.formatCount(items.length, 'invoice');
	return `${dateLine}\nYou can send a heads-up for ${subject}`;
}
