import {
	addNote,
	deleteNote,
	editNote,
	type NoteEdit,
	type NoteInput,
	type NoteReference,
} from '@/domain/history/notes';
import {
	deletePayment,
	editPayment,
	logPayment,
	type PaymentDeletion,
	type PaymentEdit,
	type PaymentInput,
} from '@/domain/payments/payments';
import { logSplitPayment, type SplitPaymentInput } from '@/domain/payments/splitPayments';
import {
	deleteWriteOff,
	type WriteOffDeletion,
	type WriteOffInput,
	writeOffInvoice,
} from '@/domain/payments/writeOffs';
import { clearPromise, type PromiseInput, savePromise } from '@/domain/promises/promises';
import { bindCommand, type RecordAction } from '@/store/bindCommand';
import type { RecordWriter } from '@/store/recordWriter';
import type { Invoice } from '@/types/records';

export interface PaymentActions {
	logPayment: RecordAction<PaymentInput>;
	logSplitPayment: RecordAction<SplitPaymentInput>;
	editPayment: RecordAction<PaymentEdit>;
	deletePayment: RecordAction<PaymentDeletion>;
	writeOffInvoice: RecordAction<WriteOffInput>;
	deleteWriteOff: RecordAction<WriteOffDeletion>;
	savePromise: RecordAction<PromiseInput>;
	clearPromise: RecordAction<Invoice['id']>;
	addNote: RecordAction<NoteInput>;
	editNote: RecordAction<NoteEdit>;
	deleteNote: RecordAction<NoteReference>;
}

export function createPaymentActions(writer: RecordWriter): PaymentActions {
	return {
		logPayment: bindCommand(writer, logPayment),
		logSplitPayment: bindCommand(writer, logSplitPayment),
		editPayment: bindCommand(writer, editPayment),
		deletePayment: bindCommand(writer, deletePayment),
		writeOffInvoice: bindCommand(writer, writeOffInvoice),
		deleteWriteOff: bindCommand(writer, deleteWriteOff),
		savePromise: bindCommand(writer, savePromise),
		clearPromise: bindCommand(writer, clearPromise),
		addNote: bindCommand(writer, addNote),
		editNote: bindCommand(writer, editNote),
		deleteNote: bindCommand(writer, deleteNote),
	};
}
