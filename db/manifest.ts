import * as z from 'zod';

import { LoadError } from '@/db/repository';
import type { Settings } from '@/types/records';

export const FORMAT_VERSION = 1;

export const COLLECTION_NAMES = [
	'clients',
	'invoices',
	'payments',
	'promises',
	'events',
	'templates',
] as const;

const versionSchema = z.object({ formatVersion: z.int() });

const manifestSchema = z.object({
	formatVersion: z.literal(FORMAT_VERSION),
	settings: z.custom<Settings>((value) => typeof value === 'object' && value !== null),
	/** The chunks of each collection are listed in record order. */
	chunks: z.array(
		z.object({ key: z.string(), collectionName: z.enum(COLLECTION_NAMES), recordCount: z.int() }),
	),
});

export type CollectionName = (typeof COLLECTION_NAMES)[number];
export type Manifest = z.infer<typeof manifestSchema>;

/** Throws `LoadError` for a newer `formatVersion`, whatever its shape, and `ZodError` otherwise. */
export function parseManifest(value: unknown): Manifest {
	const { formatVersion } = versionSchema.parse(value);
	if (formatVersion > FORMAT_VERSION) {
		throw new LoadError('newer_format', `formatVersion ${formatVersion} exceeds ${FORMAT_VERSION}`);
	}
	return manifestSchema.parse(value);
}
