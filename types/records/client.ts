import * as z from 'zod';

import { dateTimeSchema, idSchema, longNoteSchema, MAX_LENGTH } from '@/types/records/fields';

export const clientRecordSchema = z.object({
	id: idSchema,
	name: z.string().min(1).max(MAX_LENGTH.name),
	contactNote: longNoteSchema.optional(),
	greetingName: z.string().min(1).max(MAX_LENGTH.name).optional(),
	email: z.string().min(1).max(MAX_LENGTH.email).optional(),
	phone: z.string().min(1).max(MAX_LENGTH.phone).optional(),
	createdAt: dateTimeSchema,
	updatedAt: dateTimeSchema,
});

export type Client = z.infer<typeof clientRecordSchema>;
