import * as z from 'zod';

import {
	amountMinorSchema,
	dateSchema,
	dateTimeSchema,
	idSchema,
	invoiceNumberSchema,
	shortNoteSchema,
} from '@/types/records/fields';
import { pauseReasonSchema, sequenceStepSchema } from '@/types/records/invoice';
import { messageStageSchema } from '@/types/records/template';

const baseEventSchema = z.object({
	id: idSchema,
	invoiceId: idSchema,
	at: dateTimeSchema,
	/** What the user typed with the event, or ''. `describeEvent` words everything else. */
	summary: shortNoteSchema,
});

const reminderEventSchema = baseEventSchema.extend({
	kind: z.literal('reminder_sent'),
	stage: messageStageSchema,
	/** Absent when the message used no step. */
	step: sequenceStepSchema.optional(),
	/** The invoice's `sequenceStep` before the message. */
	previousStep: sequenceStepSchema,
	/** The broken promise that the message followed up. */
	promiseId: idSchema.optional(),
	/** Set when the invoice was only listed in the message for this other invoice. */
	mainInvoiceNumber: invoiceNumberSchema.optional(),
});

export const eventRecordSchema = z.discriminatedUnion('kind', [
	reminderEventSchema,
	baseEventSchema.extend({
		kind: z.literal('promise_recorded'),
		promisedDate: dateSchema,
		amountMinor: amountMinorSchema.optional(),
	}),
	baseEventSchema.extend({ kind: z.literal('promise_broken'), promiseId: idSchema }),
	baseEventSchema.extend({ kind: z.literal('promise_kept'), promiseId: idSchema }),
	baseEventSchema.extend({ kind: z.literal('promise_cleared'), promiseId: idSchema }),
	baseEventSchema.extend({ kind: z.literal('payment_logged'), paymentId: idSchema }),
	baseEventSchema.extend({ kind: z.literal('written_off'), writeOffId: idSchema }),
	baseEventSchema.extend({
		kind: z.literal('paused'),
		reason: pauseReasonSchema,
		resumeDate: dateSchema,
	}),
	baseEventSchema.extend({ kind: z.literal('resumed') }),
	baseEventSchema.extend({ kind: z.literal('note') }),
	/** A format 1 event whose values survive only as a sentence in the device's locale. */
	baseEventSchema.extend({ kind: z.literal('untyped'), description: shortNoteSchema }),
]);

export type FollowUpEvent = z.infer<typeof eventRecordSchema>;
export type ReminderEvent = z.infer<typeof reminderEventSchema>;
