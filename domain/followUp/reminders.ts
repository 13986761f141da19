import type { CommandContext, QueryContext } from '@/domain/context';
import { ConflictError, ProRequiredError } from '@/domain/errors';
import { findActivePause } from '@/domain/followUp/pauseState';
import { findNextStep } from '@/domain/followUp/sequence';
import {
	findStageStep,
	getAvailableStages,
	getStageSteps,
	isStageLocked,
} from '@/domain/followUp/stages';
import { appendEvent, findLastSentReminder } from '@/domain/history/events';
import {
	compareByDueDate,
	getInvoiceBalance,
	type InvoiceBalance,
} from '@/domain/invoices/balance';
import { findOpenPromise, findPendingBrokenPromise } from '@/domain/promises/promiseState';
import {
	getClientInvoices,
	getInvoiceRecords,
	type InvoiceRecords,
	joinInvoiceRecords,
	getActiveInvoiceRecords,
} from '@/domain/records/recordIndex';
import { applyInvoiceUpdates, setInvoiceFields } from '@/domain/records/recordUpdates';
import {
	type ReminderEvent,
	type Invoice,
	type IsoDate,
	type MessageStage,
	type RecordCollections,
	type ReminderStep,
} from '@/types/records';

export interface MessageInput {
	invoiceId: string;
	stage: MessageStage;
	/** Other invoices of the same client that the message lists. */
	includedInvoiceIds?: readonly string[];
}

export interface ReminderRemoval {
	invoiceId: string;
	eventId: string;
}

/** Returns the client's other overdue invoices that have no open promise or pause, oldest first. */
export function getIncludableInvoices(
	records: RecordCollections,
	invoice: Invoice,
	today: IsoDate,
): InvoiceBalance[] {
	return getClientInvoices(records, invoice.clientId)
		.filter((other) => other.id !== invoice.id && other.status === 'active')
		.filter((other) => today > other.dueDate && !findActivePause(other, today))
		.map((other) => joinInvoiceRecords(records, other))
		.filter(({ promises }) => !findOpenPromise(promises))
		.map((invoiceRecords) => getInvoiceBalance(invoiceRecords, today))
		.sort(compareByDueDate);
}

/** Returns those of `includedInvoiceIds` that are still includable. */
export function getIncludedInvoices(
	records: RecordCollections,
	{ invoiceId, includedInvoiceIds }: MessageInput,
	today: IsoDate,
): InvoiceBalance[] {
	const includedIds = new Set(includedInvoiceIds);
	const mainInvoice = getInvoiceRecords(records, invoiceId).invoice;
	const balances = getIncludableInvoices(records, mainInvoice, today);
	return balances.filter(({ invoice }) => includedIds.has(invoice.id));
}

function appendReminder(
	invoiceRecords: InvoiceRecords,
	fields: Pick<ReminderEvent, 'stage' | 'step' | 'mainInvoiceNumber'>,
	context: CommandContext,
): InvoiceRecords {
	const previousStep = invoiceRecords.invoice.sequenceStep;
	const { step = previousStep } = fields;
	const promiseId = findPendingBrokenPromise(invoiceRecords)?.id;
	return appendEvent(
		setInvoiceFields(invoiceRecords, { sequenceStep: step > previousStep ? step : previousStep }),
		{ kind: 'reminder_sent', ...fields, previousStep, promiseId },
		context,
	);
}

/** An included invoice advances only when its own step is due, and never beyond `stage`. */
function findIncludedStep(
	invoiceRecords: InvoiceRecords,
	stage: MessageStage,
	context: QueryContext,
): ReminderStep | undefined {
	const nextStep = findNextStep(invoiceRecords, context);
	const lastStageStep = getStageSteps(stage).at(-1);
	if (!nextStep || nextStep.date > context.today || !lastStageStep) return undefined;

	const step = nextStep.step < lastStageStep ? nextStep.step : lastStageStep;
	return step > invoiceRecords.invoice.sequenceStep ? step : undefined;
}

function assertStageUsable(
	invoiceRecords: InvoiceRecords,
	stage: MessageStage,
	{ today, isPro }: QueryContext,
): void {
	if (isStageLocked(stage, isPro)) throw new ProRequiredError(`stage ${stage} requires Pro`);
	if (!getAvailableStages(invoiceRecords, today).includes(stage)) {
		const { id } = invoiceRecords.invoice;
		throw new ConflictError(`stage ${stage} does not apply to invoice ${id} on ${today}`);
	}
}

export function markMessageSent(
	records: RecordCollections,
	input: MessageInput,
	context: CommandContext,
): RecordCollections {
	const { invoiceId, stage } = input;
	const { today } = context;
	const invoiceRecords = getActiveInvoiceRecords(records, invoiceId);
	assertStageUsable(invoiceRecords, stage, context);

	const step = findStageStep(invoiceRecords, stage, context);
	const mainInvoice = appendReminder(invoiceRecords, { stage, step }, context);

	const includedInvoices = getIncludedInvoices(records, input, today).map(({ invoice }) => {
		const includedRecords = joinInvoiceRecords(records, invoice);
		const fields = {
			stage,
			step: findIncludedStep(includedRecords, stage, context),
			mainInvoiceNumber: invoiceRecords.invoice.number,
		};
		return appendReminder(includedRecords, fields, context);
	});
	return applyInvoiceUpdates(records, [mainInvoice, ...includedInvoices], context);
}

/** Removes the latest sent reminder from the history and restores the step before it. */
export function removeLastReminder(
	records: RecordCollections,
	{ invoiceId, eventId }: ReminderRemoval,
	context: CommandContext,
): RecordCollections {
	const invoiceRecords = getInvoiceRecords(records, invoiceId);
	const reminder = findLastSentReminder(invoiceRecords.events);
	if (reminder?.id !== eventId) {
		throw new ConflictError(`event ${eventId} is not the latest reminder of invoice ${invoiceId}`);
	}

	const events = invoiceRecords.events.filter(({ id }) => id !== eventId);
	const { previousStep } = reminder;
	// A new due date can have restarted the sequence since the reminder.
	const currentStep = invoiceRecords.invoice.sequenceStep;
	const sequenceStep = previousStep < currentStep ? previousStep : currentStep;
	const updatedInvoice = setInvoiceFields({ ...invoiceRecords, events }, { sequenceStep });
	return applyInvoiceUpdates(records, [updatedInvoice], context);
}
