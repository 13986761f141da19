import { migrateToFormat2 } from '@/domain/records/migrations/toFormat2';

/** Pure. Throws a `ZodError` when `records` does not have the shape of the previous format. */
type Migration = (records: unknown) => unknown;

/** The migration at index 0 turns format 1 into format 2, and so on. */
const MIGRATIONS: readonly Migration[] = [migrateToFormat2];

/** The format that storage and backups are written in. */
export const FORMAT_VERSION = MIGRATIONS.length + 1;

/** Returns `records`, written in `formatVersion`, in FORMAT_VERSION. The result is not validated. */
export function migrateRecords(records: unknown, formatVersion: number): unknown {
	let migratedRecords = records;
	for (const applyMigration of MIGRATIONS.slice(formatVersion - 1)) {
		migratedRecords = applyMigration(migratedRecords);
	}
	return migratedRecords;
}
