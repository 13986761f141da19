import type { CommandContext } from '@/domain/context';
import { type ContactScope, getIncludedInvoices } from '@/domain/followUp/combinedMessages';
import { appendContact } from '@/domain/followUp/contacts';
import { findStageStep } from '@/domain/followUp/stages';
import { joinInvoiceRecords, getActiveInvoiceRecords } from '@/domain/records/recordIndex';
import { applyInvoiceUpdates } from '@/domain/records/recordUpdates';
import {
	type ReminderEvent,
	type MessageStage,
	type RecordCollections,
	type ReminderStep,
} from '@/types/records';

export interface MessageInput extends ContactScope {
	stage: MessageStage;
	/** The step that the text was written for. The default is `findStageStep`. */
	step?: ReminderStep;
	/** Absent for a message that was copied or shared. */
	channel?: ReminderEvent['channel'];
}

/**
 * Records the message as the client received it, on every invoice that it lists. The date and the
 * tier can have changed since it was written, so neither restricts `input.stage`.
 */
export function markMessageSent(
	records: RecordCollections,
	input: MessageInput,
	context: CommandContext,
): RecordCollections {
	const { stage, channel } = input;
	const fields = { kind: 'reminder_sent', stage, channel } as const;
	const mainRecords = getActiveInvoiceRecords(records, input.invoiceId);
	const mainStep = input.step ?? findStageStep(mainRecords, stage, context);
	const mainInvoice = appendContact(mainRecords, { ...fields, step: mainStep }, context);

	const mainInvoiceNumber = mainRecords.invoice.number;
	const includedInvoices = getIncludedInvoices(records, input, context.today).map(({ invoice }) => {
		const includedRecords = joinInvoiceRecords(records, invoice);
		const step = findStageStep(includedRecords, stage, context);
		return appendContact(includedRecords, { ...fields, step, mainInvoiceNumber }, context);
	});
	return applyInvoiceUpdates(records, [mainInvoice, ...includedInvoices], context);
}
