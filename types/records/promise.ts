import * as z from 'zod';

import {
	amountMinorSchema,
	dateSchema,
	dateTimeSchema,
	idSchema,
	shortNoteSchema,
} from '@/types/records/fields';

export const promiseRecordSchema = z.object({
	id: idSchema,
	invoiceId: idSchema,
	promisedDate: dateSchema,
	amountMinor: amountMinorSchema.optional(),
	note: shortNoteSchema.optional(),
	state: z.enum(['open', 'kept', 'broken', 'cleared']),
	createdAt: dateTimeSchema,
});

export type PaymentPromise = z.infer<typeof promiseRecordSchema>;
