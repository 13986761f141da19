import * as z from 'zod';

import { currencySchema, dateTimeSchema, longNoteSchema, MAX_LENGTH } from '@/types/records/fields';
import { importMemorySchema } from '@/types/records/importMemory';

export const MAX_STEP_DAYS = 365;

const stepDaysSchema = z.int().min(1).max(MAX_STEP_DAYS);

const scheduleSchema = z.object({
	/** Days after the due date, by step. */
	stepDays: z
		.object({ 1: stepDaysSchema, 2: stepDaysSchema, 3: stepDaysSchema, 4: stepDaysSchema })
		.refine((days) => days[1] < days[2] && days[2] < days[3] && days[3] < days[4]),
	/** Moves a step that falls on a Saturday or Sunday to Monday. */
	skipWeekends: z.boolean(),
});

export const settingsRecordSchema = z.object({
	notificationsOn: z.boolean(),
	/** The user turned notifications on without the permission. Granting it turns them on. */
	isNotificationPermissionPending: z.boolean().optional(),
	/** The user used the notification switch, or declined the Queue's offer of it. */
	isNotificationOfferAnswered: z.boolean().optional(),
	reminderTime: z.iso.time({ precision: z.TimePrecision.Minute }),
	promiseRemindersOn: z.boolean(),
	lastCurrency: currencySchema,
	appearance: z.enum(['system', 'light', 'dark']).optional(),
	senderName: z.string().min(1).max(MAX_LENGTH.name).optional(),
	paymentInstructions: longNoteSchema.optional(),
	/** The user's own schedule. It is kept on Free, but applies only on Pro. */
	schedule: scheduleSchema.optional(),
	lastBackupAt: dateTimeSchema.optional(),
	backupHintDismissedAt: dateTimeSchema.optional(),
	importMemory: importMemorySchema.optional(),
	importHintDismissedAt: dateTimeSchema.optional(),
});

export type Settings = z.infer<typeof settingsRecordSchema>;
