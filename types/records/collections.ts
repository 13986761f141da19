import * as z from 'zod';

import { clientRecordSchema } from '@/types/records/client';
import { eventRecordSchema } from '@/types/records/event';
import { invoiceRecordSchema } from '@/types/records/invoice';
import { paymentRecordSchema } from '@/types/records/payment';
import { promiseRecordSchema } from '@/types/records/promise';
import { settingsRecordSchema } from '@/types/records/settings';
import { templateRecordSchema } from '@/types/records/template';
import { writeOffRecordSchema } from '@/types/records/writeOff';

/** The collections whose records belong to an invoice, by `invoiceId`. */
const childCollectionsSchema = z.object({
	payments: z.array(paymentRecordSchema),
	writeOffs: z.array(writeOffRecordSchema),
	promises: z.array(promiseRecordSchema),
	events: z.array(eventRecordSchema),
});

const collectionsSchema = z.object({
	clients: z.array(clientRecordSchema),
	invoices: z.array(invoiceRecordSchema),
	...childCollectionsSchema.shape,
	/** Customized texts only. A stage without a record uses its default text. */
	templates: z.array(templateRecordSchema),
});

export const recordCollectionsSchema = collectionsSchema.extend({ settings: settingsRecordSchema });

export const COLLECTION_NAMES = collectionsSchema.keyof().options;
export const CHILD_COLLECTION_NAMES = childCollectionsSchema.keyof().options;

export type CollectionName = (typeof COLLECTION_NAMES)[number];
export type ChildCollections = z.infer<typeof childCollectionsSchema>;
export type ChildRecord = ChildCollections[keyof ChildCollections][number];

/**
 * Everything that Dueward stores. Treated as immutable: a change replaces the changed records and
 * their arrays and keeps every other reference, which commits, caches and undo rely on.
 */
export type RecordCollections = z.infer<typeof recordCollectionsSchema>;
