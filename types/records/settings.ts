import * as z from 'zod';

import { currencySchema, dateTimeSchema, longNoteSchema, MAX_LENGTH } from '@/types/records/fields';

export const settingsRecordSchema = z.object({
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

export type Settings = z.infer<typeof settingsRecordSchema>;
