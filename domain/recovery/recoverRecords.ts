import { checkRecords } from '@/domain/records/checkRecords';
import { FORMAT_VERSION } from '@/domain/records/migrations/migrations';
import type { RecordProblem } from '@/domain/records/recordProblems';
import { type RecoveryContext, repairRecord } from '@/domain/recovery/repairRecord';
import type { RecordCollections } from '@/types/records';
import { type ProgressHandler, getStepProgress } from '@/utils/batches';

export interface UncheckedRecords {
	records: Record<string, unknown>;
	/** Undefined when it was lost with the manifest. */
	formatVersion: number | undefined;
	/** What is already known to be missing from `records`. */
	problems: RecordProblem[];
}

export interface Recovery {
	/** Passes `checkRecords`. */
	records: RecordCollections;
	/** What had to be dropped or repaired. */
	problems: RecordProblem[];
}

async function recoverFormat(
	source: UncheckedRecords,
	formatVersion: number,
	context: RecoveryContext,
	onProgress: ProgressHandler,
): Promise<Recovery> {
	const problems = [...source.problems];
	const onProblem = (problem: RecordProblem): void => void problems.push(problem);
	const records = await checkRecords(source.records, formatVersion, {
		onProgress,
		onProblem,
		repairRecord: (invalidRecord) => repairRecord(invalidRecord, context, onProblem),
	});
	return { records, problems };
}

/** Keeps as much of `source` as is valid. An unknown format is the one with the fewest problems. */
export async function recoverRecords(
	source: UncheckedRecords,
	context: RecoveryContext,
	onProgress: ProgressHandler,
): Promise<Recovery> {
	if (source.formatVersion) return recoverFormat(source, source.formatVersion, context, onProgress);

	const tryFormat = (version: number): Promise<Recovery> =>
		recoverFormat(
			source,
			version,
			context,
			getStepProgress(onProgress, version - 1, FORMAT_VERSION),
		);

	let bestRecovery = await tryFormat(1);
	for (let version = 2; version <= FORMAT_VERSION; version += 1) {
		const recovery = await tryFormat(version);
		if (recovery.problems.length <= bestRecovery.problems.length) bestRecovery = recovery;
	}
	return bestRecovery;
}
