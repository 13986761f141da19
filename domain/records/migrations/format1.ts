import * as z from 'zod';

// Only the fields of format 1 that the migration reads. Loose objects carry the others along.

const stepSchema = z.literal([0, 1, 2, 3, 4]);

const pauseSchema = z.looseObject({ startDate: z.iso.date(), resumeDate: z.iso.date() });

const invoiceSchema = z.looseObject({ id: z.string(), pause: pauseSchema.optional() });

const paymentSchema = z.looseObject({ date: z.iso.date(), createdAt: z.string().optional() });

const promiseSchema = z.looseObject({
	invoiceId: z.string(),
	promisedDate: z.string(),
	amountMinor: z.number().optional(),
	note: z.string().optional(),
	createdAt: z.string(),
});

const eventSchema = z.object({
	id: z.string(),
	invoiceId: z.string(),
	at: z.iso.datetime(),
	kind: z.enum([
		'reminder_sent',
		'promise_recorded',
		'promise_broken',
		'payment_logged',
		'paused',
		'note',
	]),
	summary: z.string(),
	step: stepSchema.optional(),
	previousStep: stepSchema.optional(),
	stage: z.enum(['pre_due', 'friendly', 'firm', 'final', 'promise_follow_up']).optional(),
	promiseId: z.string().optional(),
	paymentId: z.string().optional(),
});

export const format1Schema = z.looseObject({
	invoices: z.array(invoiceSchema),
	payments: z.array(paymentSchema),
	promises: z.array(promiseSchema),
	events: z.array(eventSchema),
});

export type Format1Invoice = z.infer<typeof invoiceSchema>;
export type Format1Payment = z.infer<typeof paymentSchema>;
export type Format1Promise = z.infer<typeof promiseSchema>;
export type Format1Event = z.infer<typeof eventSchema>;
