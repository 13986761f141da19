import { createHash } from 'node:crypto';

import { buildContext } from '@/__tests__/support/builders';
import { computeNodeSha256 } from '@/dev/nodeSha256';
import { ignoreProgress } from '@/dev/recordInput';
import { createBackup, parseBackup } from '@/domain/backup/backup';
import type { RecordCollections } from '@/types/records';
import { computeFxHash } from '@/utils/checksum';

const CREATED_AT = '2027-02-20T12:00:00.000Z';

export const BACKUP_OPTIONS = { computeSha256: computeNodeSha256, onProgress: ignoreProgress };

/** Rejects when `records` fail the checks of a restore. */
export async function createBackupText(records: RecordCollections) {
	return (await createBackup(records, CREATED_AT, BACKUP_OPTIONS)).text;
}

/** Returns a backup with a correct checksum, written without any check, as format 1 was. */
export function buildUncheckedBackupText(records: unknown, formatVersion = 2) {
	const contents = { createdAt: CREATED_AT, records };
	const json = JSON.stringify(contents);
	const checksum =
		formatVersion === 1 ? computeFxHash(json) : createHash('sha256').update(json).digest('hex');
	return JSON.stringify({ format: 'dueward-backup', formatVersion, checksum, ...contents });
}

export function parseBackupText(text: string) {
	return parseBackup(new TextEncoder().encode(text), buildContext(), BACKUP_OPTIONS);
}
