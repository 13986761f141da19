import {
	buildContext,
	buildInvoice,
	buildRecords,
	type RecordOverrides,
} from '@/__tests__/support/builders';
import { DEFAULT_IS_PRO, DEFAULT_TODAY } from '@/dev/testDefaults';
import type { CommandContext } from '@/domain/context';
import { getNextAction } from '@/domain/followUp/nextAction';
import { type PauseInput, pauseInvoice } from '@/domain/followUp/pauses';
import { buildQueue } from '@/domain/followUp/queue';
import { markMessageSent, type MessageInput } from '@/domain/followUp/reminders';
import { describeEvent } from '@/domain/history/eventDescriptions';
import { saveInvoice } from '@/domain/invoices/invoices';
import type { InvoiceInput } from '@/domain/invoices/invoiceValidation';
import {
	deletePayment,
	editPayment,
	logPayment,
	type PaymentDeletion,
	type PaymentEdit,
	type PaymentInput,
} from '@/domain/payments/payments';
import { type WriteOffInput, writeOffInvoice } from '@/domain/payments/writeOffs';
import { getInstalments } from '@/domain/promises/instalments';
import { getPromiseProgress } from '@/domain/promises/promiseProgress';
import { type PromiseInput, savePromise } from '@/domain/promises/promises';
import { describeRemainingPromise } from '@/domain/promises/promiseState';
import { getInvoiceRecords } from '@/domain/records/recordIndex';
import { reconcileAllInvoices, refreshDerivedFields } from '@/domain/records/recordUpdates';
import type { RecordChange } from '@/domain/records/undo';
import type { Invoice, IsoDate, MessageStage, RecordCollections } from '@/types/records';

interface ScenarioOptions extends RecordOverrides {
	today?: IsoDate;
	isPro?: boolean;
}

export type Scenario = ReturnType<typeof createScenario>;

const INVOICE_ID = 'invoice-1';
const SECTIONS = ['needsAction', 'promised', 'upcoming'] as const;

function getLastItem<Item>(items: readonly Item[]): Item {
	const item = items.at(-1);
	if (item === undefined) throw new RangeError('items is empty');
	return item;
}

/** Returns one invoice per argument, with ids `invoice-1`, … and numbers `INV-1`, …. */
export function buildInvoices(...overrides: Partial<Invoice>[]): Invoice[] {
	return overrides.map((fields, index) =>
		buildInvoice({ id: `invoice-${index + 1}`, number: `INV-${index + 1}`, ...fields }),
	);
}

/** A valid new invoice for `client-1`. */
export function buildInvoiceInput(overrides: Partial<InvoiceInput> = {}): InvoiceInput {
	return {
		id: 'invoice-new',
		client: { id: 'client-1' },
		number: 'NEW-1',
		issueDate: '2027-03-01',
		dueDate: '2027-03-31',
		amountMinor: 50_000,
		currency: 'EUR',
		...overrides,
	};
}

/**
 * Applies domain commands in order, each one second after the last. By default it holds
 * `buildInvoice()` on 2027-03-02, on Pro, and its methods act on `invoice-1`.
 */
export function createScenario({
	today = DEFAULT_TODAY,
	isPro = DEFAULT_IS_PRO,
	...overrides
}: ScenarioOptions = {}) {
	let context = buildContext({ today, isPro });
	let records = reconcileAllInvoices(
		buildRecords({ invoices: [buildInvoice()], ...overrides }),
		context,
	);

	function runCommand<Input>(
		command: (
			records: RecordCollections,
			input: Input,
			context: CommandContext,
		) => RecordCollections,
		input: NoInfer<Input>,
	): RecordChange {
		const before = records;
		context = { ...context, now: new Date(Date.parse(context.now) + 1000).toISOString() };
		records = command(records, input, context);
		return { before, after: records };
	}

	const readInvoiceRecords = (invoiceId = INVOICE_ID) => getInvoiceRecords(records, invoiceId);
	const getLastPayment = () => getLastItem(readInvoiceRecords().payments);
	const getLatestPromise = () => getLastItem(readInvoiceRecords().promises);
	const deleteLastPayment = (fields: Partial<PaymentDeletion> = {}) =>
		runCommand(deletePayment, { invoiceId: INVOICE_ID, paymentId: getLastPayment().id, ...fields });

	return {
		runCommand,
		setToday(date: IsoDate) {
			context = buildContext({ today: date, isPro: context.isPro });
			records = refreshDerivedFields(records, context);
		},
		setPro(hasPro: boolean) {
			context = { ...context, isPro: hasPro };
		},
		markSent: (stage: MessageStage, fields: Partial<MessageInput> = {}) =>
			runCommand(markMessageSent, { invoiceId: INVOICE_ID, stage, ...fields }),
		logPayment: (amountMinor: number, fields: Partial<PaymentInput> = {}) =>
			runCommand(logPayment, {
				invoiceId: INVOICE_ID,
				date: context.today,
				amountMinor,
				...fields,
			}),
		editLastPayment(fields: Partial<PaymentEdit>) {
			const payment = getLastPayment();
			return runCommand(editPayment, { ...payment, paymentId: payment.id, ...fields });
		},
		deleteLastPayment,
		/** Deletes the last payment and logs it again with `fields`. */
		replaceLastPayment(fields: Partial<PaymentInput>) {
			const payment = getLastPayment();
			deleteLastPayment();
			return runCommand(logPayment, { ...payment, ...fields });
		},
		writeOff: (reason: WriteOffInput['reason'], amountMinor?: number) =>
			runCommand(writeOffInvoice, { invoiceId: INVOICE_ID, reason, amountMinor }),
		savePromise: (promisedDate: IsoDate, fields: Partial<PromiseInput> = {}) =>
			runCommand(savePromise, { invoiceId: INVOICE_ID, promisedDate, ...fields }),
		pauseInvoice: (resumeDate: IsoDate, fields: Partial<PauseInput> = {}) =>
			runCommand(pauseInvoice, { invoiceId: INVOICE_ID, reason: 'snoozed', resumeDate, ...fields }),
		editInvoice(fields: Partial<InvoiceInput>) {
			const { invoice } = readInvoiceRecords();
			return runCommand(saveInvoice, { ...invoice, client: { id: invoice.clientId }, ...fields });
		},

		getRecords: () => records,
		getContext: () => context,
		getInvoiceRecords: readInvoiceRecords,
		getInvoice: (invoiceId?: string) => readInvoiceRecords(invoiceId).invoice,
		getPromiseStates: () => readInvoiceRecords().promises.map(({ state }) => state),
		getLatestPromise,
		getInstalments: () =>
			getInstalments(getPromiseProgress(readInvoiceRecords(), getLatestPromise())),
		describeLatestPromise: () =>
			describeRemainingPromise(readInvoiceRecords(), getLatestPromise(), context),
		getEventKinds: (invoiceId?: string) =>
			readInvoiceRecords(invoiceId).events.map(({ kind }) => kind),
		getEventDescriptions(invoiceId?: string) {
			const invoiceRecords = readInvoiceRecords(invoiceId);
			return invoiceRecords.events.map((event) =>
				describeEvent(event, invoiceRecords, context.formatter),
			);
		},
		getNextAction: () => getNextAction(readInvoiceRecords(), context),
		getQueue: () => buildQueue(records, context),
		getSection() {
			const queue = buildQueue(records, context);
			return SECTIONS.find((section) =>
				queue[section].some(({ invoice }) => invoice.id === INVOICE_ID),
			);
		},
	};
}
