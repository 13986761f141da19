import { type PauseInput, pauseInvoice, resumeInvoice } from '@/domain/followUp/pauses';
import {
	markMessageSent,
	type MessageInput,
	type ReminderRemoval,
	removeLastReminder,
} from '@/domain/followUp/reminders';
import { bindCommand, type RecordAction } from '@/store/bindCommand';
import type { RecordWriter } from '@/store/recordWriter';
import type { Invoice } from '@/types/records';

export interface FollowUpActions {
	markMessageSent: RecordAction<MessageInput>;
	removeLastReminder: RecordAction<ReminderRemoval>;
	pauseInvoice: RecordAction<PauseInput>;
	resumeInvoice: RecordAction<Invoice['id']>;
}

export function createFollowUpActions(writer: RecordWriter): FollowUpActions {
	return {
		markMessageSent: bindCommand(writer, markMessageSent),
		removeLastReminder: bindCommand(writer, removeLastReminder),
		pauseInvoice: bindCommand(writer, pauseInvoice),
		resumeInvoice: bindCommand(writer, resumeInvoice),
	};
}
