import * as z from 'zod';

import {
	amountMinorSchema,
	dateSchema,
	dateTimeSchema,
	idSchema,
	shortNoteSchema,
} from '@/types/records/fields';

/** Lowers what is outstanding. It is never money received. */
export const writeOffRecordSchema = z.object({
	id: idSchema,
	invoiceId: idSchema,
	date: dateSchema,
	amountMinor: amountMinorSchema,
	/** `discount` includes bank fees. `credit` comes from an imported file. */
	reason: z.enum(['discount', 'credit', 'bad_debt']),
	/** The payment whose remainder this is. Editing or deleting that payment also removes this. */
	paymentId: idSchema.optional(),
	note: shortNoteSchema.optional(),
	createdAt: dateTimeSchema,
});

export type WriteOff = z.infer<typeof writeOffRecordSchema>;
