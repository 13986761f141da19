import type { CommandContext } from '@/domain/context';
import type { FieldErrors } from '@/domain/errors';
import { appendEvent } from '@/domain/history/events';
import { getInvoiceRecords } from '@/domain/records/recordIndex';
import { applyInvoiceUpdates } from '@/domain/records/recordUpdates';
import { assertValid, validateRequiredText } from '@/domain/validation';
import { MAX_LENGTH, type RecordCollections } from '@/types/records';

export interface NoteInput {
	invoiceId: string;
	text: string;
}

export function validateNote({ text }: NoteInput): FieldErrors {
	return { text: validateRequiredText(text, MAX_LENGTH.shortNote, 'Enter a note') };
}

export function addNote(
	records: RecordCollections,
	input: NoteInput,
	context: CommandContext,
): RecordCollections {
	assertValid(validateNote(input));

	const invoiceRecords = getInvoiceRecords(records, input.invoiceId);
	const updatedInvoice = appendEvent(
		invoiceRecords,
		{ kind: 'note', summary: input.text.trim() },
		context,
	);
	return applyInvoiceUpdates(records, [updatedInvoice], context);
}
