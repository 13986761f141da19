import * as z from 'zod';

import { LoadError } from '@/db/repository';
import { FORMAT_VERSION } from '@/domain/records/migrations/migrations';
import { COLLECTION_NAMES } from '@/types/records';

/** Above the size of a chunk in any format. */
const MAX_RECORD_COUNT = 1000;

const versionSchema = z.object({ formatVersion: z.int() });

export const manifestSchema = z.object({
	formatVersion: z.int().positive(),
	settings: z.looseObject({}),
	/** The chunks of each collection are listed in record order. */
	chunks: z.array(
		z.object({
			key: z.string(),
			collectionName: z.enum(COLLECTION_NAMES),
			recordCount: z.int().min(0).max(MAX_RECORD_COUNT),
		}),
	),
});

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
