import { enforceIntegrity } from '@/domain/records/integrity';
import { FORMAT_VERSION, migrateRecords } from '@/domain/records/migrations/migrations';
import { parseCollections, type ParseOptions } from '@/domain/records/parseCollections';
import { type ProblemHandler, throwProblem } from '@/domain/records/recordProblems';
import { type RecordCollections, recordCollectionsSchema } from '@/types/records';
import { scaleProgress } from '@/utils/batches';

interface CheckOptions extends ParseOptions {
	onProblem?: ProblemHandler;
}

/**
 * The checks of backup, restore and recovery: migrates `value`, then applies the record schemas and
 * the rules across records. Without `repairRecord` and `onProblem`, the first problem rejects with
 * an `InvalidRecordsError`.
 */
export async function checkRecords(
	value: unknown,
	formatVersion: number,
	{ onProgress, onProblem = throwProblem, ...parseOptions }: CheckOptions,
): Promise<RecordCollections> {
	const migratedFraction = formatVersion < FORMAT_VERSION ? 0.5 : 0;
	const migratedRecords = await migrateRecords(value, formatVersion, {
		...parseOptions,
		onProgress: scaleProgress(onProgress, 0, migratedFraction),
	});
	const records = await parseCollections(recordCollectionsSchema, migratedRecords, {
		...parseOptions,
		onProgress: scaleProgress(onProgress, migratedFraction, 0.7),
	});
	return enforceIntegrity(records, onProblem, scaleProgress(onProgress, 0.7, 1));
}
