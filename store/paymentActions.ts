import { addNote, type NoteInput } from '@/domain/history/notes';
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
import { bindCommand, type RecordAction } from '@/store/bindCommand';
import type { RecordWriter } from '@/store/recordWriter';
import type { Invoice } from '@/types/records';

export interface PaymentActions {
	logPayment: RecordAction<PaymentInput>;
	logSplitPayment: RecordAction<SplitPaymentInput>;
	deletePayment: RecordAction<PaymentDeletion>;
	savePromise: RecordAction<PromiseInput>;
	clearPromise: RecordAction<Invoice['id']>;
	markPromiseKept: RecordAction<Invoice['id']>;
	addNote: RecordAction<NoteInput>;
}

export function createPaymentActions(writer: RecordWriter): PaymentActions {
	return {
		logPayment: bindCommand(writer, logPayment),
		logSplitPayment: bindCommand(writer, logSplitPayment),
		deletePayment: bindCommand(writer, deletePayment),
		savePromise: bindCommand(writer, savePromise),
		clearPromise: bindCommand(writer, clearPromise),
		markPromiseKept: bindCommand(writer, markPromiseKept),
		addNote: bindCommand(writer, addNote),
	};
}
