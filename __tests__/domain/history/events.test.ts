import { buildReminderEvent, buildTimestamp } from '@/__tests__/support/builders';
import { sortEventsNewestFirst } from '@/domain/history/events';

describe('sortEventsNewestFirst', () => {
	it('should order by time, then by the order of addition', () => {
		const events = [
			buildReminderEvent({ id: 'a' }),
			buildReminderEvent({ id: 'b', at: buildTimestamp('2027-03-09') }),
			buildReminderEvent({ id: 'c' }),
		];
		expect(sortEventsNewestFirst(events).map(({ id }) => id)).toEqual(['b', 'c', 'a']);
	});
});
