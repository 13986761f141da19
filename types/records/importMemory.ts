import * as z from 'zod';

import {
	amountMinorSchema,
	currencySchema,
	dateSchema,
	invoiceNumberSchema,
	MAX_LENGTH,
	referenceSchema,
} from '@/types/records/fields';
import { importAnswersSchema } from '@/types/records/importAnswers';

/** Settings are written at every commit, so these lists are bounded. */
export const MAX_REMEMBERED_LAYOUT_COUNT = 8;
export const MAX_EXCLUDED_KEY_COUNT = 600;

const sourceIdSchema = z.int().positive();
const checksumSchema = z.string().length(8);

/** What an imported file stated about an invoice. A field that no file has stated is absent. */
export const fileValuesSchema = z.object({
	/** Shared by the invoices that came from one spreadsheet or invoicing tool. */
	sourceId: sourceIdSchema,
	clientName: z.string().min(1).max(MAX_LENGTH.name),
	email: z.string().min(1).max(MAX_LENGTH.email).optional(),
	number: invoiceNumberSchema,
	reference: referenceSchema.optional(),
	issueDate: dateSchema.optional(),
	dueDate: dateSchema.optional(),
	currency: currencySchema,
	amountMinor: amountMinorSchema,
	paidMinor: z.int().nonnegative(),
	creditedMinor: z.int().nonnegative(),
	isVoid: z.literal(true).optional(),
});

const rememberedLayoutSchema = z.object({
	/** A checksum of the column names. */
	key: checksumSchema,
	/** The source of the last file with this layout. */
	sourceId: sourceIdSchema,
	importDate: dateSchema,
	answers: importAnswersSchema,
});

export const importMemorySchema = z.object({
	/** The most recently imported layout comes first. */
	layouts: z.array(rememberedLayoutSchema).max(MAX_REMEMBERED_LAYOUT_COUNT),
	/** Checksums of the client and number of invoices that the user deleted or deselected, newest first. */
	excludedKeys: z.array(checksumSchema).max(MAX_EXCLUDED_KEY_COUNT),
});

export type FileValues = z.infer<typeof fileValuesSchema>;
export type RememberedLayout = z.infer<typeof rememberedLayoutSchema>;
export type ImportMemory = z.infer<typeof importMemorySchema>;
