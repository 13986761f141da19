import * as z from 'zod';

import { dateTimeSchema, idSchema, longNoteSchema, MAX_LENGTH } from '@/types/records/fields';

export const messageLanguageSchema = z.enum(['en', 'de', 'fr', 'es', 'it', 'nl', 'pt']);
export const channelSchema = z.enum(['email', 'text', 'whatsapp', 'call']);

export const clientRecordSchema = z.object({
	id: idSchema,
	name: z.string().min(1).max(MAX_LENGTH.name),
	contactNote: longNoteSchema.optional(),
	greetingName: z.string().min(1).max(MAX_LENGTH.name).optional(),
	email: z.string().min(1).max(MAX_LENGTH.email).optional(),
	phone: z.string().min(1).max(MAX_LENGTH.phone).optional(),
	/** Absent until the user chooses one. The device's language applies until then. */
	language: messageLanguageSchema.optional(),
	createdAt: dateTimeSchema,
	updatedAt: dateTimeSchema,
});

export type Client = z.infer<typeof clientRecordSchema>;
export type MessageLanguage = z.infer<typeof messageLanguageSchema>;
export type Channel = z.infer<typeof channelSchema>;
