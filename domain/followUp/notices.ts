import type { QueryContext } from '@/domain/context';
import { getNextAction, type NextAction } from '@/domain/followUp/nextAction';
import { findActivePause } from '@/domain/followUp/pauseState';
import { getQueueItems, type Queue, type QueueItem } from '@/domain/followUp/queue';
import { joinInvoiceRecords } from '@/domain/records/recordIndex';
import type { ScheduledNotice } from '@/types/notices';
import type { Invoice, IsoDate, IsoDateTime, RecordCollections } from '@/types/records';
import { addCalendarDays, compareDates, toIsoDate, toLocalInstant } from '@/utils/calendar';

/** iOS keeps at most 64 pending notifications per app. */
const MAX_PENDING_NOTICE_COUNT = 60;
const MAX_POSTPONED_NOTICE_COUNT = 5;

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

/** Returns the action that the item has now or, if it is paused, when the pause ends. */
function getUnpausedAction(
	records: RecordCollections,
	{ invoice, action }: QueueItem,
	context: QueryContext,
): NextAction {
	if (action.kind !== 'paused') return action;
	const resumeContext = { ...context, today: action.pause.resumeDate };
	return getNextAction(joinInvoiceRecords(records, invoice), resumeContext);
}

function planInvoiceNotices(invoice: Invoice, action: NextAction): PlannedNotice[] {
	const notices: PlannedNotice[] = [];
	if (action.kind === 'check_promise' && !findActivePause(invoice, action.promise.promisedDate)) {
		notices.push({ invoice, kind: 'promise', date: action.promise.promisedDate });
	}
	if (invoice.nextFollowUpDate && action.kind !== 'upgrade') {
		notices.push({ invoice, kind: 'follow_up', date: invoice.nextFollowUpDate });
	}
	return notices;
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
		.flatMap((item) => planInvoiceNotices(item.invoice, getUnpausedAction(records, item, context)))
		.filter(({ kind }) => kind !== 'promise' || promiseRemindersOn);

	const nextReminderDate = getNextReminderDate(reminderTime, context.now);
	const futureNotices = notices.filter(({ date }) => date >= nextReminderDate);
	const postponedNotices = notices
		.filter(({ kind, date }) => kind === 'follow_up' && date < nextReminderDate)
		.slice(0, MAX_POSTPONED_NOTICE_COUNT)
		.map((notice) => ({ ...notice, date: nextReminderDate }));

	return [...postponedNotices, ...futureNotices]
		.sort((first, second) => compareDates(first.date, second.date))
		.slice(0, MAX_PENDING_NOTICE_COUNT)
		.map((notice) => toScheduledNotice(notice, reminderTime));
}
