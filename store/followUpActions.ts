import { type CallInput, logCall } from '@/domain/followUp/calls';
import { type ContactRemoval, removeLastContact } from '@/domain/followUp/contacts';
import { type PauseInput, pauseInvoice, resumeInvoice } from '@/domain/followUp/pauses';
import { markMessageSent, type MessageInput } from '@/domain/followUp/reminders';
import type { Schedule } from '@/domain/followUp/schedule';
import { saveSchedule } from '@/domain/settings/scheduleSettings';
import { bindCommand, type RecordAction } from '@/store/bindCommand';
import type { RecordWriter } from '@/store/recordWriter';
import type { Invoice } from '@/types/records';

export interface FollowUpActions {
	markMessageSent: RecordAction<MessageInput>;
	logCall: RecordAction<CallInput>;
	removeLastContact: RecordAction<ContactRemoval>;
	pauseInvoice: RecordAction<PauseInput>;
	resumeInvoice: RecordAction<Invoice['id']>;
	saveSchedule: RecordAction<Schedule>;
}

export function createFollowUpActions(writer: RecordWriter): FollowUpActions {
	return {
		markMessageSent: bindCommand(writer, markMessageSent),
		logCall: bindCommand(writer, logCall),
		removeLastContact: bindCommand(writer, removeLastContact),
		pauseInvoice: bindCommand(writer, pauseInvoice),
		resumeInvoice: bindCommand(writer, resumeInvoice),
		saveSchedule: bindCommand(writer, saveSchedule),
	};
}
