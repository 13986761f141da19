import { type CallInput, logCall } from '@/domain/followUp/calls';
import { type PauseInput, pauseInvoice, resumeInvoice } from '@/domain/followUp/pauses';
import {
	markMessageSent,
	type MessageInput,
	type ReminderRemoval,
	removeLastReminder,
} from '@/domain/followUp/reminders';
import type { Schedule } from '@/domain/followUp/schedule';
import { saveSchedule } from '@/domain/settings/scheduleSettings';
import { bindCommand, type RecordAction } from '@/store/bindCommand';
import type { RecordWriter } from '@/store/recordWriter';
import type { Invoice } from '@/types/records';

export interface FollowUpActions {
	markMessageSent: RecordAction<MessageInput>;
	logCall: RecordAction<CallInput>;
	removeLastReminder: RecordAction<ReminderRemoval>;
	pauseInvoice: RecordAction<PauseInput>;
	resumeInvoice: RecordAction<Invoice['id']>;
	saveSchedule: RecordAction<Schedule>;
}

export function createFollowUpActions(writer: RecordWriter): FollowUpActions {
	return {
		markMessageSent: bindCommand(writer, markMessageSent),
		logCall: bindCommand(writer, logCall),
		removeLastReminder: bindCommand(writer, removeLastReminder),
		pauseInvoice: bindCommand(writer, pauseInvoice),
		resumeInvoice: bindCommand(writer, resumeInvoice),
		saveSchedule: bindCommand(writer, saveSchedule),
	};
}
