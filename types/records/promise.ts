import * as z from 'zod';

import {
	amountMinorSchema,
	dateSchema,
	dateTimeSchema,
	idSchema,
	shortNoteSchema,
} from '@/types/records/fields';

export const MAX_DELETED_PAYMENT_COUNT = 20;

export const planIntervalSchema = z.enum(['weekly', 'biweekly', 'monthly']);

export const promiseRecordSchema = z.object({
	id: idSchema,
	invoiceId: idSchema,
	/** With `plan`, derived: the date of the first unpaid instalment, or of the last one. */
	promisedDate: dateSchema,
	/** Absent for the whole balance. With `plan`, the amount of one instalment. */
	amountMinor: amountMinorSchema.optional(),
	/** Repeats `amountMinor` from `startDate` until the invoice is paid. */
	plan: z.object({ interval: planIntervalSchema, startDate: dateSchema }).optional(),
	/** The most that an ended promise asks for, so that the rest of the balance cannot break it. */
	maxTotalMinor: z.int().nonnegative().optional(),
	/** The `createdAt` of each deleted payment that preceded the promise on the day it was recorded. */
	deletedPaymentTimes: z.array(dateTimeSchema).max(MAX_DELETED_PAYMENT_COUNT).optional(),
	note: shortNoteSchema.optional(),
	/** Derived, except for `cleared` without `isSuspended`, which is the user's choice. */
	state: z.enum(['open', 'kept', 'broken', 'cleared']),
	/** Derived: the promise would be open, but a later one exists or the invoice is not active. */
	isSuspended: z.literal(true).optional(),
	createdAt: dateTimeSchema,
});

export const PLAN_INTERVALS = planIntervalSchema.options;

export type PaymentPromise = z.infer<typeof promiseRecordSchema>;
export type PlanInterval = z.infer<typeof planIntervalSchema>;
