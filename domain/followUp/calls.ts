import type { CommandContext, QueryContext } from '@/domain/context';
import type { FieldErrors } from '@/domain/errors';
import { appendContact } from '@/domain/followUp/contacts';
import { getNextAction } from '@/domain/followUp/nextAction';
import { getEffectiveStep } from '@/domain/followUp/sequence';
import { getActiveInvoiceRecords, type InvoiceRecords } from '@/domain/records/recordIndex';
import { applyInvoiceUpdates } from '@/domain/records/recordUpdates';
import { assertValid, validateLength } from '@/domain/validation';
import {
	type CallEvent,
	MAX_LENGTH,
	type RecordCollections,
	type ReminderStep,
} from '@/types/records';

export interface CallInput {
	invoiceId: string;
	outcome: CallEvent['outcome'];
	note?: string;
}

export function validateCall({ note }: Pick<CallInput, 'note'>): FieldErrors {
	return { note: validateLength(note, MAX_LENGTH.shortNote) };
}

function findDueStep(
	invoiceRecords: InvoiceRecords,
	context: QueryContext,
): ReminderStep | undefined {
	const action = getNextAction(invoiceRecords, context);
	return action.kind === 'send_reminder' ? getEffectiveStep(action.step, context.isPro) : undefined;
}

/** An answered call counts as the step that is due, if one is. */
export function logCall(
	records: RecordCollections,
	input: CallInput,
	context: CommandContext,
): RecordCollections {
	const invoiceRecords = getActiveInvoiceRecords(records, input.invoiceId);
	assertValid(validateCall(input));

	const { outcome, note = '' } = input;
	const step = outcome === 'no_answer' ? undefined : findDueStep(invoiceRecords, context);
	const updatedInvoice = appendContact(
		invoiceRecords,
		{ kind: 'call_logged', outcome, step, summary: note.trim() },
		context,
	);
	return applyInvoiceUpdates(records, [updatedInvoice], context);
}
