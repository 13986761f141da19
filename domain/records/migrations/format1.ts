import * as z from 'zod';

// Only the fields of format 1 that the migration reads. Loose objects carry the others along.

const stepSchema = z.literal([0, 1, 2, 3, 4]);

const format1PauseSchema = z.looseObject({ startDate: z.iso.date(), resumeDate: z.iso.date() });

const format1InvoiceSchema = z.looseObject({
	id: z.string(),
	amountMinor: z.number(),
	pause: format1PauseSchema.optional(),
	createdAt: z.string(),
});

const format1PaymentSchema = z.looseObject({
	invoiceId: z.string(),
	date: z.iso.date(),
	amountMinor: z.number(),
	note: z.string().optional(),
	createdAt: z.string().optional(),
});

const format1PromiseSchema = z.looseObject({
	invoiceId: z.string(),
	promisedDate: z.string(),
	amountMinor: z.number().optional(),
	note: z.string().optional(),
	state: z.string(),
	createdAt: z.string(),
});

const format1EventSchema = z.object({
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

const format1TemplateSchema = z.looseObject({ body: z.string().max(2000) });

export const format1Schema = z.looseObject({
	invoices: z.array(format1InvoiceSchema),
	payments: z.array(format1PaymentSchema),
	promises: z.array(format1PromiseSchema),
	events: z.array(format1EventSchema),
	templates: z.array(format1TemplateSchema),
	settings: z.looseObject({ senderName: z.string().optional() }),
});

export type Format1Invoice = z.infer<typeof format1InvoiceSchema>;
export type Format1Payment = z.infer<typeof format1PaymentSchema>;
export type Format1Promise = z.infer<typeof format1PromiseSchema>;
export type Format1Template = z.infer<typeof format1TemplateSchema>;
export type Format1Event = z.infer<typeof format1EventSchema>;
