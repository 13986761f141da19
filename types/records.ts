import * as z from 'zod';

/** Maximum lengths of stored text fields, in UTF-16 code units. */
export const MAX_LENGTH = {
	name: 80,
	invoiceNumber: 40,
	email: 254,
	phone: 40,
	shortNote: 200,
	longNote: 1000,
	templateBody: 2000,
} as const;

/** A date in the device's local calendar, as `YYYY-MM-DD`. String order is date order. */
export type IsoDate = string;

/** An instant in UTC, as returned by `Date.prototype.toISOString`. */
export type IsoDateTime = string;

const idSchema = z.string().min(1).max(64);
const dateSchema = z.iso.date();
const dateTimeSchema = z.iso.datetime();
const amountMinorSchema = z.int().positive();
const currencySchema = z.string().regex(/^[A-Z]{3}$/);
const shortNoteSchema = z.string().max(MAX_LENGTH.shortNote);
const longNoteSchema = z.string().max(MAX_LENGTH.longNote);
const sequenceStepSchema = z.literal([0, 1, 2, 3, 4]);
const messageStageSchema = z.enum(['pre_due', 'friendly', 'firm', 'final', 'promise_follow_up']);

const clientRecordSchema = z.object({
	id: idSchema,
	name: z.string().min(1).max(MAX_LENGTH.name),
	contactNote: longNoteSchema.optional(),
	greetingName: z.string().min(1).max(MAX_LENGTH.name).optional(),
	email: z.string().min(1).max(MAX_LENGTH.email).optional(),
	phone: z.string().min(1).max(MAX_LENGTH.phone).optional(),
	createdAt: dateTimeSchema,
	updatedAt: dateTimeSchema,
});

const pauseRecordSchema = z.object({
	reason: z.enum(['snoozed', 'disputed']),
	/**
	 * Overdue days from this date to `resumeDate` do not escalate the first reminder.
	 * An earlier pause backdates it, so it is not for display.
	 */
	startDate: dateSchema,
	/** The first date on which the invoice is no longer paused. */
	resumeDate: dateSchema,
	note: shortNoteSchema.optional(),
});

const invoiceRecordSchema = z.object({
	id: idSchema,
	clientId: idSchema,
	number: z.string().min(1).max(MAX_LENGTH.invoiceNumber),
	issueDate: dateSchema,
	dueDate: dateSchema,
	amountMinor: amountMinorSchema,
	currency: currencySchema,
	notes: longNoteSchema.optional(),
	status: z.enum(['active', 'paid', 'archived']),
	archivedFromStatus: z.enum(['active', 'paid']).optional(),
	/** The highest step marked as sent; 0 before the first reminder. */
	sequenceStep: sequenceStepSchema,
	nextFollowUpDate: dateSchema.nullish(),
	pause: pauseRecordSchema.optional(),
	createdAt: dateTimeSchema,
	updatedAt: dateTimeSchema,
});

const paymentRecordSchema = z.object({
	id: idSchema,
	invoiceId: idSchema,
	date: dateSchema,
	amountMinor: amountMinorSchema,
	note: shortNoteSchema.optional(),
	/** True when an imported file gave no payment date. Statistics by date skip such a payment. */
	isDateEstimated: z.boolean().optional(),
	createdAt: dateTimeSchema.optional(),
});

const promiseRecordSchema = z.object({
	id: idSchema,
	invoiceId: idSchema,
	promisedDate: dateSchema,
	amountMinor: amountMinorSchema.optional(),
	note: shortNoteSchema.optional(),
	state: z.enum(['open', 'kept', 'broken', 'cleared']),
	createdAt: dateTimeSchema,
});

const eventRecordSchema = z.object({
	id: idSchema,
	invoiceId: idSchema,
	at: dateTimeSchema,
	kind: z.enum([
		'reminder_sent',
		'promise_recorded',
		'promise_broken',
		'payment_logged',
		'paused',
		'note',
	]),
	summary: shortNoteSchema,
	/** `reminder_sent`: the step that the message used. */
	step: sequenceStepSchema.optional(),
	/** `reminder_sent`: the invoice's `sequenceStep` before the message. */
	previousStep: sequenceStepSchema.optional(),
	/** `reminder_sent`: the template of the message. */
	stage: messageStageSchema.optional(),
	/** The promise whose outcome the event records, or that a `reminder_sent` followed up. */
	promiseId: idSchema.optional(),
	/** `payment_logged`: the payment. */
	paymentId: idSchema.optional(),
});

const templateRecordSchema = z.object({
	stage: messageStageSchema,
	body: z.string().min(1).max(MAX_LENGTH.templateBody),
});

const settingsRecordSchema = z.object({
	notificationsOn: z.boolean(),
	reminderTime: z.iso.time({ precision: z.TimePrecision.Minute }),
	promiseRemindersOn: z.boolean(),
	lastCurrency: currencySchema,
	appearance: z.enum(['system', 'light', 'dark']).optional(),
	senderName: z.string().min(1).max(MAX_LENGTH.name).optional(),
	paymentInstructions: longNoteSchema.optional(),
	lastBackupAt: dateTimeSchema.optional(),
	backupHintDismissedAt: dateTimeSchema.optional(),
});

export const recordCollectionsSchema = z.object({
	clients: z.array(clientRecordSchema),
	invoices: z.array(invoiceRecordSchema),
	payments: z.array(paymentRecordSchema),
	promises: z.array(promiseRecordSchema),
	events: z.array(eventRecordSchema),
	/** Customized texts only. A stage without a record uses its default text. */
	templates: z.array(templateRecordSchema),
	settings: settingsRecordSchema,
});

export const MESSAGE_STAGES = messageStageSchema.options;
export const PAUSE_REASONS = pauseRecordSchema.shape.reason.options;

export type Client = z.infer<typeof clientRecordSchema>;
export type Invoice = z.infer<typeof invoiceRecordSchema>;
export type InvoiceStatus = Invoice['status'];
export type Pause = z.infer<typeof pauseRecordSchema>;
export type Payment = z.infer<typeof paymentRecordSchema>;
export type PaymentPromise = z.infer<typeof promiseRecordSchema>;
export type FollowUpEvent = z.infer<typeof eventRecordSchema>;
export type Template = z.infer<typeof templateRecordSchema>;
export type Settings = z.infer<typeof settingsRecordSchema>;
export type MessageStage = z.infer<typeof messageStageSchema>;
export type SequenceStep = z.infer<typeof sequenceStepSchema>;
export type ReminderStep = Exclude<SequenceStep, 0>;

/**
 * Everything that Dueward stores. Treated as immutable: a change replaces the changed records and
 * their arrays and keeps every other reference, which commits, caches and undo rely on.
 */
export type RecordCollections = z.infer<typeof recordCollectionsSchema>;
