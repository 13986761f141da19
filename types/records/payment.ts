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
	/** True when `date` is the day of the import that found the payment, which arrived by then. */
	isDateApproximate: z.boolean().optional(),
	/** A later import can reverse only a payment that an import added. */
	isImported: z.boolean().optional(),
	createdAt: dateTimeSchema,
});

export type Payment = z.infer<typeof paymentRecordSchema>;
