import type { QueryContext } from '@/domain/context';
import { getIncludedInvoices } from '@/domain/followUp/combinedMessages';
import type { MessageInput } from '@/domain/followUp/reminders';
import { findStageStep } from '@/domain/followUp/stages';
import { getEventDate, getFollowUps } from '@/domain/history/events';
import { getInvoiceBalance, type InvoiceBalance } from '@/domain/invoices/balance';
import { getPromisedAmounts } from '@/domain/promises/instalments';
import { findLatestPromise } from '@/domain/promises/promiseState';
import { getClient, getInvoiceRecords, type InvoiceRecords } from '@/domain/records/recordIndex';
import type { SenderDetails } from '@/domain/settings/settings';
import type {
	Client,
	Invoice,
	IsoDate,
	MessageStage,
	RecordCollections,
	ReminderStep,
} from '@/types/records';

export interface InvoiceFacts extends Pick<InvoiceBalance, 'outstandingMinor' | 'receivedMinor'> {
	invoice: Pick<Invoice, 'number' | 'reference' | 'dueDate' | 'currency'>;
}

interface PromiseFacts {
	/** For a plan, the date of the first unpaid instalment. */
	promisedDate: IsoDate;
	/** What is left of the promised amount, or of a plan's overdue instalments. */
	overdueMinor: number;
	isPlan: boolean;
}

/** Everything that a message can state, in no language. */
export interface MessageFacts extends InvoiceFacts {
	today: IsoDate;
	stage: MessageStage;
	step?: ReminderStep;
	client: Pick<Client, 'name' | 'greetingName' | 'language'>;
	sender: SenderDetails;
	includedInvoices: InvoiceFacts[];
	lastReminderDate?: IsoDate;
	promise?: PromiseFacts;
}

function findPromiseFacts(
	invoiceRecords: InvoiceRecords,
	today: IsoDate,
): PromiseFacts | undefined {
	const promise = findLatestPromise(invoiceRecords.promises);
	if (!promise) return undefined;

	const { overdueMinor } = getPromisedAmounts(invoiceRecords, promise, today);
	return {
		promisedDate: promise.promisedDate,
		overdueMinor,
		isPlan: promise.plan !== undefined,
	};
}

export function getMessageFacts(
	records: RecordCollections,
	input: MessageInput,
	context: QueryContext,
): MessageFacts {
	const { today } = context;
	const { stage } = input;
	const invoiceRecords = getInvoiceRecords(records, input.invoiceId);
	const lastReminder = getFollowUps(invoiceRecords.events, today).findLast(
		({ kind }) => kind === 'reminder_sent',
	);
	return {
		...getInvoiceBalance(invoiceRecords, today),
		today,
		stage,
		step: input.step ?? findStageStep(invoiceRecords, stage, context),
		client: getClient(records, invoiceRecords.invoice.clientId),
		sender: records.settings,
		includedInvoices: getIncludedInvoices(records, input, today),
		lastReminderDate: lastReminder && getEventDate(lastReminder),
		promise: stage === 'promise_follow_up' ? findPromiseFacts(invoiceRecords, today) : undefined,
	};
}
