import * as z from 'zod';

import {
	amountMinorSchema,
	dateSchema,
	dateTimeSchema,
	idSchema,
	shortNoteSchema,
} from '@/types/records/fields';

export const paymentRecordSchema = z.object({
	id: idSchema,
	invoiceId: idSchema,
	date: dateSchema,
	amountMinor: amountMinorSchema,
	note: shortNoteSchema.optional(),
	/** True when an imported file gave no payment date. Statistics by date skip such a payment. */
	isDateEstimated: z.boolean().optional(),
	createdAt: dateTimeSchema,
});

export type Payment = z.infer<typeof paymentRecordSchema>;
