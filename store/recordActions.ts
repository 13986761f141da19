import { type ClientInput, deleteClient, saveClient } from '@/domain/clients/clients';
import type { CommandContext } from '@/domain/context';
import { type PauseInput, pauseInvoice, resumeInvoice } from '@/domain/followUp/pauses';
import {
	markMessageSent,
	type MessageInput,
	type ReminderRemoval,
	removeLastReminder,
} from '@/domain/followUp/reminders';
import { addNote, type NoteInput } from '@/domain/history/notes';
import { importInvoices } from '@/domain/import/plan/importInvoices';
import type { ImportInput } from '@/domain/import/plan/plan';
import {
	archiveInvoice,
	deleteInvoice,
	saveInvoice,
	unarchiveInvoice,
} from '@/domain/invoices/invoices';
import type { InvoiceInput } from '@/domain/invoices/invoiceValidation';
import { saveTemplate } from '@/domain/messages/templates';
import {
	deletePayment,
	logPayment,
	type PaymentDeletion,
	type PaymentInput,
} from '@/domain/payments/payments';
import { logSplitPayment, type SplitPaymentInput } from '@/domain/payments/splitPayments';
import {
	clearPromise,
	markPromiseKept,
	type PromiseInput,
	savePromise,
} from '@/domain/promises/promises';
import { createEmptyRecords } from '@/domain/records/emptyRecords';
import { reconcileAllInvoices } from '@/domain/records/recordUpdates';
import { type RecordChange, undoChange } from '@/domain/records/undo';
import { saveSenderDetails, type SenderDetails, updateSettings } from '@/domain/settings/settings';
import type { RecordWriter } from '@/store/recordWriter';
import type { Client, Invoice, RecordCollections, Settings, Template } from '@/types/records';

type Command<Input> = (
	records: RecordCollections,
	input: Input,
	context: CommandContext,
) => RecordCollections;

/** Resolves once the change is stored and published. Rejects with a domain or storage error. */
type RecordAction<Input> = (input: Input) => Promise<RecordChange>;

export interface RecordActions {
	saveInvoice: RecordAction<InvoiceInput>;
	archiveInvoice: RecordAction<Invoice['id']>;
	unarchiveInvoice: RecordAction<Invoice['id']>;
	deleteInvoice: RecordAction<Invoice['id']>;
	importInvoices: RecordAction<ImportInput>;
	logPayment: RecordAction<PaymentInput>;
	logSplitPayment: RecordAction<SplitPaymentInput>;
	deletePayment: RecordAction<PaymentDeletion>;
	savePromise: RecordAction<PromiseInput>;
	clearPromise: RecordAction<Invoice['id']>;
	markPromiseKept: RecordAction<Invoice['id']>;
	markMessageSent: RecordAction<MessageInput>;
	removeLastReminder: RecordAction<ReminderRemoval>;
	pauseInvoice: RecordAction<PauseInput>;
	resumeInvoice: RecordAction<Invoice['id']>;
	addNote: RecordAction<NoteInput>;
	saveClient: RecordAction<ClientInput>;
	deleteClient: RecordAction<Client['id']>;
	saveTemplate: RecordAction<Template>;
	saveSenderDetails: RecordAction<SenderDetails>;
	updateSettings: RecordAction<Partial<Settings>>;
	undoChange: RecordAction<RecordChange>;
	/** Replaces everything with valid records, whatever the Free limit. Works after a failed load. */
	restoreRecords: RecordAction<RecordCollections>;
	eraseRecords: () => Promise<RecordChange>;
}

export function createRecordActions(writer: RecordWriter): RecordActions {
	function bindCommand<Input>(command: Command<Input>): RecordAction<Input> {
		return (input) => writer.commitRecords((records, context) => command(records, input, context));
	}

	return {
		saveInvoice: bindCommand(saveInvoice),
		archiveInvoice: bindCommand(archiveInvoice),
		unarchiveInvoice: bindCommand(unarchiveInvoice),
		deleteInvoice: bindCommand(deleteInvoice),
		importInvoices: bindCommand(importInvoices),
		logPayment: bindCommand(logPayment),
		logSplitPayment: bindCommand(logSplitPayment),
		deletePayment: bindCommand(deletePayment),
		savePromise: bindCommand(savePromise),
		clearPromise: bindCommand(clearPromise),
		markPromiseKept: bindCommand(markPromiseKept),
		markMessageSent: bindCommand(markMessageSent),
		removeLastReminder: bindCommand(removeLastReminder),
		pauseInvoice: bindCommand(pauseInvoice),
		resumeInvoice: bindCommand(resumeInvoice),
		addNote: bindCommand(addNote),
		saveClient: bindCommand(saveClient),
		deleteClient: bindCommand(deleteClient),
		saveTemplate: bindCommand(saveTemplate),
		saveSenderDetails: bindCommand(saveSenderDetails),
		updateSettings: bindCommand(updateSettings),
		undoChange: bindCommand(undoChange),
		restoreRecords: (restoredRecords) =>
			writer.replaceRecords((_records, context) => reconcileAllInvoices(restoredRecords, context)),
		eraseRecords: () =>
			writer.commitRecords((_records, { locale }) => createEmptyRecords(locale.currency)),
	};
}
