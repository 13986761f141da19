import * as z from 'zod';

import { channelSchema } from '@/types/records/client';
import {
	amountMinorSchema,
	dateSchema,
	dateTimeSchema,
	idSchema,
	invoiceNumberSchema,
	referenceSchema,
	shortNoteSchema,
} from '@/types/records/fields';
import { pauseReasonSchema, sequenceStepSchema } from '@/types/records/invoice';
import { planIntervalSchema } from '@/types/records/promise';
import { messageStageSchema } from '@/types/records/template';

const baseEventSchema = z.object({
	id: idSchema,
	invoiceId: idSchema,
	at: dateTimeSchema,
	/** What the user typed with the event, or ''. `describeEvent` formats everything else. */
	summary: shortNoteSchema,
});

const reminderEventSchema = baseEventSchema.extend({
	kind: z.literal('reminder_sent'),
	stage: messageStageSchema,
	/** Absent when the text was copied or shared. */
	channel: channelSchema.exclude(['call']).optional(),
	/** Absent when the message used no step. */
	step: sequenceStepSchema.optional(),
	/** The invoice's `sequenceStep` before the message. */
	previousStep: sequenceStepSchema,
	/** Set when the invoice was only listed in the message for this other invoice. */
	mainInvoiceNumber: invoiceNumberSchema.optional(),
});

const callEventSchema = baseEventSchema.extend({
	kind: z.literal('call_logged'),
	outcome: z.enum(['promised', 'spoke', 'no_answer']),
	...reminderEventSchema.pick({ step: true, previousStep: true }).shape,
});

/** The changes that an import made to a stored invoice. */
const importEventSchema = z.discriminatedUnion('kind', [
	baseEventSchema.extend({
		kind: z.literal('amount_changed'),
		previousAmountMinor: amountMinorSchema,
		amountMinor: amountMinorSchema,
	}),
	baseEventSchema.extend({
		kind: z.literal('due_date_changed'),
		previousDate: dateSchema,
		date: dateSchema,
	}),
	baseEventSchema.extend({
		kind: z.literal('issue_date_changed'),
		previousDate: dateSchema,
		date: dateSchema,
	}),
	baseEventSchema.extend({
		kind: z.literal('reference_changed'),
		reference: referenceSchema.optional(),
	}),
	baseEventSchema.extend({ kind: z.literal('voided') }),
	baseEventSchema.extend({ kind: z.literal('unvoided') }),
	baseEventSchema.extend({ kind: z.literal('payment_reversed'), amountMinor: amountMinorSchema }),
]);

export const eventRecordSchema = z.discriminatedUnion('kind', [
	reminderEventSchema,
	callEventSchema,
	...importEventSchema.options,
	baseEventSchema.extend({
		kind: z.literal('promise_recorded'),
		promisedDate: dateSchema,
		amountMinor: amountMinorSchema.optional(),
		interval: planIntervalSchema.optional(),
	}),
	baseEventSchema.extend({
		kind: z.literal('promise_broken'),
		promiseId: idSchema,
		/** Set for a payment plan, which can break more than once. */
		instalmentDate: dateSchema.optional(),
	}),
	/** Only format 1 wrote this kind. */
	baseEventSchema.extend({ kind: z.literal('promise_kept'), promiseId: idSchema }),
	baseEventSchema.extend({
		kind: z.literal('promise_cleared'),
		promiseId: idSchema,
		cause: z.enum(['pause', 'archive']).optional(),
	}),
	baseEventSchema.extend({ kind: z.literal('payment_logged'), paymentId: idSchema }),
	baseEventSchema.extend({ kind: z.literal('written_off'), writeOffId: idSchema }),
	baseEventSchema.extend({
		kind: z.literal('paused'),
		reason: pauseReasonSchema,
		resumeDate: dateSchema,
	}),
	baseEventSchema.extend({
		kind: z.literal('resumed'),
		cause: z.enum(['promise', 'archive']).optional(),
	}),
	baseEventSchema.extend({ kind: z.literal('client_changed') }),
	baseEventSchema.extend({ kind: z.literal('note') }),
	/** A format 1 event whose values survive only as a sentence in the device's locale. */
	baseEventSchema.extend({ kind: z.literal('untyped'), description: shortNoteSchema }),
]);

export type FollowUpEvent = z.infer<typeof eventRecordSchema>;
export type ReminderEvent = z.infer<typeof reminderEventSchema>;
export type CallEvent = z.infer<typeof callEventSchema>;
export type ImportEvent = z.infer<typeof importEventSchema>;
