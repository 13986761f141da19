import { migrateToFormat2 } from '@/domain/records/migrations/toFormat2';
import type { ParseOptions } from '@/domain/records/parseCollections';

/** Pure. Reads `records` with `parseCollections` and the schema of the previous format. */
type Migration = (records: unknown, options: ParseOptions) => Promise<unknown>;

/** The migration at index 0 turns format 1 into format 2, and so on. */
const MIGRATIONS: readonly Migration[] = [migrateToFormat2];

/** The format that storage and backups are written in. */
export const FORMAT_VERSION = MIGRATIONS.length + 1;

/** Resolves to `records`, written in `formatVersion`, in FORMAT_VERSION, without validating them. */
export async function migrateRecords(
	records: unknown,
	formatVersion: number,
	options: ParseOptions,
): Promise<unknown> {
	let migratedRecords = records;
	for (const applyMigration of MIGRATIONS.slice(formatVersion - 1)) {
		migratedRecords = await applyMigration(migratedRecords, options);
	}
	return migratedRecords;
}
