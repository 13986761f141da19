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

function parseOrThrow<Value>(schema: z.ZodType<Value>, value: unknown): Value {
	const result = schema.safeParse(value);
	if (!result.success)
		throw new LoadError('corrupt', 'manifest is invalid', { cause: result.error });
	return result.data;
}

/** Throws a `LoadError`. A newer `formatVersion` is reported as such, whatever its shape. */
export function parseManifest(value: unknown): Manifest {
	const { formatVersion } = parseOrThrow(versionSchema, value);
	if (formatVersion > FORMAT_VERSION) {
		throw new LoadError('newer_format', `formatVersion ${formatVersion} exceeds ${FORMAT_VERSION}`);
	}
	return parseOrThrow(manifestSchema, value);
}
