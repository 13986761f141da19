import { without } from 'es-toolkit/array';

import type { CommandContext } from '@/domain/context';
import type { FieldErrors } from '@/domain/errors';
import { appendEvent } from '@/domain/history/events';
import {
	getChildRecord,
	getInvoiceRecords,
	type InvoiceRecords,
} from '@/domain/records/recordIndex';
import { applyInvoiceUpdates } from '@/domain/records/recordUpdates';
import { assertValid, validateRequiredText } from '@/domain/validation';
import { type FollowUpEvent, MAX_LENGTH, type RecordCollections } from '@/types/records';
import { replaceItem } from '@/utils/collections';

export interface NoteInput {
	invoiceId: string;
	text: string;
}

export interface NoteReference {
	invoiceId: string;
	eventId: string;
}

export type NoteEdit = NoteInput & NoteReference;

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

function getNote({ events }: InvoiceRecords, eventId: string): FollowUpEvent {
	const notes = events.filter(({ kind }) => kind === 'note');
	return getChildRecord(notes, eventId);
}

export function editNote(
	records: RecordCollections,
	input: NoteEdit,
	context: CommandContext,
): RecordCollections {
	assertValid(validateNote(input));

	const invoiceRecords = getInvoiceRecords(records, input.invoiceId);
	const note = { ...getNote(invoiceRecords, input.eventId), summary: input.text.trim() };
	const events = replaceItem(invoiceRecords.events, note);
	return applyInvoiceUpdates(records, [{ ...invoiceRecords, events }], context);
}

export function deleteNote(
	records: RecordCollections,
	{ invoiceId, eventId }: NoteReference,
	context: CommandContext,
): RecordCollections {
	const invoiceRecords = getInvoiceRecords(records, invoiceId);
	const events = without(invoiceRecords.events, getNote(invoiceRecords, eventId));
	return applyInvoiceUpdates(records, [{ ...invoiceRecords, events }], context);
}
