import type { CommandContext, QueryContext } from '@/domain/context';
import type { FieldErrors } from '@/domain/errors';
import { type ContactScope, getIncludedInvoices } from '@/domain/followUp/combinedMessages';
import { appendContact } from '@/domain/followUp/contacts';
import { getNextAction } from '@/domain/followUp/nextAction';
import {
	getActiveInvoiceRecords,
	type InvoiceRecords,
	joinInvoiceRecords,
} from '@/domain/records/recordIndex';
import { applyInvoiceUpdates } from '@/domain/records/recordUpdates';
import { assertValid, validateLength } from '@/domain/validation';
import {
	type CallEvent,
	MAX_LENGTH,
	type RecordCollections,
	type ReminderStep,
} from '@/types/records';

export interface CallInput extends ContactScope {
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
	return action.kind === 'send_reminder' ? action.effectiveStep : undefined;
}

function appendCall(
	invoiceRecords: InvoiceRecords,
	{ outcome, note = '' }: Pick<CallInput, 'outcome' | 'note'>,
	context: CommandContext,
): InvoiceRecords {
	const step = outcome === 'no_answer' ? undefined : findDueStep(invoiceRecords, context);
	return appendContact(
		invoiceRecords,
		{ kind: 'call_logged', outcome, step, summary: note.trim() },
		context,
	);
}

/**
 * An answered call counts as the due step of each invoice that it was about. The note and a
 * promised date belong to `input.invoiceId` only.
 */
export function logCall(
	records: RecordCollections,
	input: CallInput,
	context: CommandContext,
): RecordCollections {
	const mainRecords = getActiveInvoiceRecords(records, input.invoiceId);
	assertValid(validateCall(input));

	const mainInvoice = appendCall(mainRecords, input, context);
	if (input.outcome === 'no_answer') return applyInvoiceUpdates(records, [mainInvoice], context);

	const includedInvoices = getIncludedInvoices(records, input, context.today).map(({ invoice }) =>
		appendCall(joinInvoiceRecords(records, invoice), { outcome: 'spoke' }, context),
	);
	return applyInvoiceUpdates(records, [mainInvoice, ...includedInvoices], context);
}
