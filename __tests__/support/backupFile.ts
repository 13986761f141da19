import { createBackup, parseBackup } from '@/domain/backup/backup';
import type { RecordCollections } from '@/types/records';

const CREATED_AT = '2027-02-20T12:00:00.000Z';

/** Rejects when `records` fail the checks of a restore. */
export async function createBackupText(records: RecordCollections) {
	const { text } = createBackup(records, CREATED_AT);
	await parseBackupText(text);
	return text;
}

export async function parseBackupText(text: string) {
	return parseBackup({ text });
}
