import * as z from 'zod';

import {
	referenceSchema,
	amountMinorSchema,
	currencySchema,
	dateSchema,
	dateTimeSchema,
	dayCountSchema,
	derivedDateSchema,
	idSchema,
	invoiceNumberSchema,
	longNoteSchema,
	shortNoteSchema,
} from '@/types/records/fields';
import { fileValuesSchema } from '@/types/records/importMemory';

export const sequenceStepSchema = z.literal([0, 1, 2, 3, 4]);
export const pauseReasonSchema = z.enum(['snoozed', 'disputed']);

/** The latest pause. It stays after it ends, because paused days do not escalate a first reminder. */
const pauseRecordSchema = z.object({
	reason: pauseReasonSchema,
	startDate: dateSchema,
	/** The first date on which the invoice is no longer paused. */
	resumeDate: dateSchema,
	/** The overdue days that earlier pauses covered. */
	earlierDayCount: dayCountSchema,
	note: shortNoteSchema.optional(),
});

export const invoiceRecordSchema = z.object({
	id: idSchema,
	clientId: idSchema,
	number: invoiceNumberSchema,
	/** A purchase order or the job, which the client sees. */
	reference: referenceSchema.optional(),
	issueDate: dateSchema,
	dueDate: dateSchema,
	amountMinor: amountMinorSchema,
	currency: currencySchema,
	notes: longNoteSchema.optional(),
	status: z.enum(['active', 'paid', 'archived']),
	archivedFromStatus: z.enum(['active', 'paid']).optional(),
	/** The highest step marked as sent; 0 before the first reminder. */
	sequenceStep: sequenceStepSchema,
	nextFollowUpDate: derivedDateSchema.nullish(),
	pause: pauseRecordSchema.optional(),
	/** What the last imported file stated. The next import applies only what differs from it. */
	importedValues: fileValuesSchema.optional(),
	/** A format 1 import added the invoice, so it has no `importedValues` until a file matches it. */
	isLegacyImport: z.literal(true).optional(),
	/** File values whose change the user deselected. They are offered deselected until they change. */
	declinedValues: fileValuesSchema.optional(),
	createdAt: dateTimeSchema,
	updatedAt: dateTimeSchema,
});

export const PAUSE_REASONS = pauseReasonSchema.options;

export type Invoice = z.infer<typeof invoiceRecordSchema>;
export type InvoiceStatus = Invoice['status'];
export type Pause = z.infer<typeof pauseRecordSchema>;
export type SequenceStep = z.infer<typeof sequenceStepSchema>;
export type ReminderStep = Exclude<SequenceStep, 0>;
