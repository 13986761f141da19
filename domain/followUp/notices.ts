import type { QueryContext } from '@/domain/context';
import { getQueueItems, type Queue, type QueueItem } from '@/domain/followUp/queue';
import { applyWeekendRule } from '@/domain/followUp/schedule';
import type { ScheduledNotice } from '@/types/notices';
import type { Invoice, IsoDate, IsoDateTime, RecordCollections } from '@/types/records';
import { addCalendarDays, compareDates, toIsoDate, toLocalInstant } from '@/utils/calendar';

/** iOS keeps at most 64 pending notifications per app. */
const MAX_PENDING_NOTICE_COUNT = 60;
const MAX_POSTPONED_NOTICE_COUNT = 5;
/** Days after the earliest follow-up notice on which it repeats. Opening the app replans them. */
const REPEAT_OFFSET_DAYS = [3, 10];

const NOTICE_TEXTS: Record<ScheduledNotice['kind'], string> = {
	follow_up: 'Follow-up due',
	promise: 'Payment promised today',
};

interface PlannedNotice {
	invoice: Invoice;
	kind: ScheduledNotice['kind'];
	date: IsoDate;
}

interface NoticeContext extends QueryContext {
	now: IsoDateTime;
}

/** Returns the date of the first `reminderTime` after `now`. */
function getNextReminderDate(reminderTime: string, now: IsoDateTime): IsoDate {
	const today = toIsoDate(now);
	const isTimeAhead = toLocalInstant(today, reminderTime) > new Date(now);
	return isTimeAhead ? today : addCalendarDays(today, 1);
}

function planInvoiceNotices({ invoice, action }: QueueItem): PlannedNotice[] {
	const notices: PlannedNotice[] = [];
	if (action.kind === 'check_promise') {
		notices.push({ invoice, kind: 'promise', date: action.promise.promisedDate });
	}
	if (invoice.nextFollowUpDate) {
		notices.push({ invoice, kind: 'follow_up', date: invoice.nextFollowUpDate });
	}
	return notices;
}

/** `notices` must be ordered by date. */
function planRepeatedNotices(
	notices: readonly PlannedNotice[],
	{ schedule }: QueryContext,
): PlannedNotice[] {
	const notice = notices.find(({ kind }) => kind === 'follow_up');
	if (!notice) return [];

	return REPEAT_OFFSET_DAYS.map((dayCount) => ({
		...notice,
		date: applyWeekendRule(addCalendarDays(notice.date, dayCount), schedule),
	}));
}

function compareNotices(first: PlannedNotice, second: PlannedNotice): number {
	return compareDates(first.date, second.date);
}

function toScheduledNotice(
	{ invoice, kind, date }: PlannedNotice,
	reminderTime: string,
): ScheduledNotice {
	return {
		localId: `${kind}.${invoice.id}.${date}`,
		invoiceId: invoice.id,
		kind,
		fireAt: toLocalInstant(date, reminderTime).toISOString(),
		text: `${invoice.number}: ${NOTICE_TEXTS[kind]}`,
	};
}

/** Returns the notices that should be pending, soonest first. `queue` is built from `records`. */
export function planNotices(
	records: RecordCollections,
	queue: Queue,
	context: NoticeContext,
): ScheduledNotice[] {
	const { notificationsOn, promiseRemindersOn, reminderTime } = records.settings;
	if (!notificationsOn) return [];

	const notices = getQueueItems(queue)
		.flatMap(planInvoiceNotices)
		.filter(({ kind }) => kind !== 'promise' || promiseRemindersOn);

	const nextReminderDate = getNextReminderDate(reminderTime, context.now);
	const futureNotices = notices.filter(({ date }) => date >= nextReminderDate);
	const postponedNotices = notices
		.filter(({ kind, date }) => kind === 'follow_up' && date < nextReminderDate)
		.slice(0, MAX_POSTPONED_NOTICE_COUNT)
		.map((notice) => ({ ...notice, date: applyWeekendRule(nextReminderDate, context.schedule) }));

	const firstNotices = [...postponedNotices, ...futureNotices].sort(compareNotices);
	const repeatedNotices = planRepeatedNotices(firstNotices, context);
	return firstNotices
		.slice(0, MAX_PENDING_NOTICE_COUNT - repeatedNotices.length)
		.concat(repeatedNotices)
		.sort(compareNotices)
		.map((notice) => toScheduledNotice(notice, reminderTime));
}
