import * as z from 'zod';

import {
	createUnreadableProblem,
	type RecordType,
	throwProblem,
} from '@/domain/records/recordProblems';
import { COLLECTION_NAMES } from '@/types/records';
import { mapBatches, type ProgressHandler, getStepProgress } from '@/utils/batches';
import { getJsonFields } from '@/utils/json';
import { memoizeByReference } from '@/utils/memoize';

export interface InvalidRecord {
	recordType: RecordType;
	record: unknown;
	/** The schema that rejected `record`. */
	schema: z.core.$ZodType;
}

export interface ParseOptions {
	onProgress: ProgressHandler;
	/** Returns a valid replacement, or undefined to drop the record. */
	repairRecord?: (invalidRecord: InvalidRecord) => unknown;
	/** Saves copying valid records, which is what removes the fields that their schema lacks. */
	shouldKeepUnknownFields?: boolean;
}

/** Without a JIT compiler, a compiled schema parses about eight times as fast. */
const compileSchema = memoizeByReference((schema: z.ZodArray) => z.compile(schema));

function parseRecord(candidate: InvalidRecord, { repairRecord }: ParseOptions): unknown {
	const result = z.safeParse(candidate.schema, candidate.record);
	if (result.success) return result.data;
	if (!repairRecord) throwProblem(createUnreadableProblem(candidate.recordType));
	return repairRecord(candidate);
}

async function parseCollection(
	recordType: RecordType,
	schema: z.ZodArray,
	records: unknown,
	options: ParseOptions,
): Promise<unknown[]> {
	function parseBatch(batch: unknown[]): unknown[] {
		const compiledSchema = compileSchema(schema);
		if (options.shouldKeepUnknownFields && z.validate(compiledSchema, batch)) return batch;

		const result = compiledSchema.safeParse(batch);
		if (result.success) return result.data;
		return batch
			.map((record) => parseRecord({ recordType, record, schema: schema.element }, options))
			.filter((record) => record !== undefined);
	}

	// Anything but an array counts as one invalid record.
	const items: unknown[] = Array.isArray(records) ? records : [undefined];
	const [firstBatch = [], ...otherBatches] = await mapBatches(
		items,
		parseBatch,
		options.onProgress,
	);
	// `flat` takes many times as long.
	return firstBatch.concat(...otherBatches);
}

/**
 * Parses the collections and settings of `value` in batches. Those that `schema` omits pass
 * unchanged. Without `repairRecord`, an invalid record rejects with an `InvalidRecordsError`.
 */
export async function parseCollections<Schema extends z.ZodObject<z.ZodRawShape>>(
	schema: Schema,
	value: unknown,
	options: ParseOptions,
): Promise<z.output<Schema>> {
	const source = getJsonFields(value);
	const parsedRecords: Record<string, unknown> = {};
	for (const [index, name] of COLLECTION_NAMES.entries()) {
		const collectionSchema = schema.shape[name];
		const onProgress = getStepProgress(options.onProgress, index, COLLECTION_NAMES.length);
		if (collectionSchema instanceof z.ZodArray) {
			parsedRecords[name] = await parseCollection(name, collectionSchema, source[name], {
				...options,
				onProgress,
			});
		} else if (name in source) {
			parsedRecords[name] = source[name];
		}
	}

	parsedRecords.settings = parseRecord(
		{
			recordType: 'settings',
			record: source.settings,
			schema: schema.shape.settings ?? z.unknown(),
		},
		options,
	);
	// Every part has passed its own schema, so this only supplies the type.
	return z.custom<z.output<Schema>>().parse(parsedRecords);
}
