import * as z from 'zod';

import { ValidationError } from '@/domain/errors';
import { checkRecords } from '@/domain/records/checkRecords';
import { FORMAT_VERSION } from '@/domain/records/migrations/migrations';
import { type Recovery, recoverRecords } from '@/domain/recovery/recoverRecords';
import type { RecoveryContext } from '@/domain/recovery/repairRecord';
import type { TextFile } from '@/types/files';
import { dateTimeSchema, type IsoDateTime, type RecordCollections } from '@/types/records';
import { type ProgressHandler, scaleProgress } from '@/utils/batches';
import { toIsoDate } from '@/utils/calendar';
import { computeFxHashInBatches, type ComputeSha256 } from '@/utils/checksum';
import { decodeText } from '@/utils/decodeText';
import { parseJson, stringifyInBatches } from '@/utils/json';

/** `problems` is empty for every file that `createBackup` returns. Format 1 was saved unchecked. */
export interface Backup extends Recovery {
	createdAt: IsoDateTime;
}

interface BackupOptions {
	computeSha256: ComputeSha256;
	onProgress: ProgressHandler;
}

const BACKUP_FORMAT = 'dueward-backup';
const BACKUP_START = new RegExp(`^\\s*\\{\\s*"format"\\s*:\\s*"${BACKUP_FORMAT}"`);

/** Above the 128 MB that storage holds on Android. */
const MAX_BACKUP_MEGABYTES = 200;
const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

const MESSAGES = {
	foreign: "This file isn't a Dueward backup. Choose a file whose name starts with dueward-backup.",
	fileTooLarge: `This file is larger than ${MAX_BACKUP_MEGABYTES} MB, the limit for a backup.`,
	recordsTooLarge: `A backup holds up to ${MAX_BACKUP_MEGABYTES} MB. Export your invoices, delete old ones, then try again.`,
	incomplete: 'This backup is incomplete or damaged. Download it again, or choose another copy.',
	newer: 'This backup is from a newer version of Dueward. Update the app, then try again.',
	edited: 'This backup was changed after it was made. Choose an unedited copy.',
};

const versionSchema = z.object({
	format: z.literal(BACKUP_FORMAT),
	formatVersion: z.int().positive(),
});

const envelopeSchema = z.object({
	createdAt: dateTimeSchema,
	checksum: z.string(),
	records: z.looseObject({}),
});

function rejectBackup(userMessage: string): never {
	throw new ValidationError('file', userMessage);
}

/** Returns what the checksum covers: the values and not the file's text, which can be indented. */
function encodeContents(createdAt: IsoDateTime, recordsJson: string): Uint8Array<ArrayBuffer> {
	return new TextEncoder().encode(`{"createdAt":"${createdAt}","records":${recordsJson}}`);
}

/**
 * Applies the checks of a restore first. Rejects with an `InvalidRecordsError` for records that fail
 * them, and with a `ValidationError` above the size limit.
 */
export async function createBackup(
	records: RecordCollections,
	now: IsoDateTime,
	{ computeSha256, onProgress }: BackupOptions,
): Promise<TextFile> {
	await checkRecords(records, FORMAT_VERSION, {
		shouldKeepUnknownFields: true,
		onProgress: scaleProgress(onProgress, 0, 0.7),
	});
	const recordsJson = await stringifyInBatches(records, scaleProgress(onProgress, 0.7, 0.9));
	await onProgress(0.9);
	const contents = encodeContents(now, recordsJson);
	const versionFields = `"format":"${BACKUP_FORMAT}","formatVersion":${FORMAT_VERSION},`;
	const checksumField = `"checksum":"${await computeSha256(contents)}",`;
	const fileByteCount = contents.length + versionFields.length + checksumField.length;
	if (fileByteCount > MAX_BACKUP_BYTES) rejectBackup(MESSAGES.recordsTooLarge);

	return {
		fileName: `${BACKUP_FORMAT}-${toIsoDate(now)}.json`,
		mimeType: 'application/json',
		text: `{${versionFields}"createdAt":"${now}",${checksumField}"records":${recordsJson}}`,
	};
}

/** Looks at the start of `text` only, so it also recognizes a truncated backup. */
export function isBackupText(text: string): boolean {
	return BACKUP_START.test(text);
}

/** Rejects with a `ValidationError` that gives the cause, unless the file is a backup as it was saved. */
export async function parseBackup(
	bytes: Uint8Array,
	context: RecoveryContext,
	{ computeSha256, onProgress }: BackupOptions,
): Promise<Backup> {
	const text = decodeText(bytes);
	await onProgress(0.05);
	const json = parseJson(text);
	if (json === undefined && isBackupText(text)) rejectBackup(MESSAGES.incomplete);
	await onProgress(0.2);

	const { formatVersion } = versionSchema.safeParse(json).data ?? rejectBackup(MESSAGES.foreign);
	if (formatVersion > FORMAT_VERSION) rejectBackup(MESSAGES.newer);

	const { createdAt, checksum, records } =
		envelopeSchema.safeParse(json).data ?? rejectBackup(MESSAGES.edited);
	const recordsJson = await stringifyInBatches(records, scaleProgress(onProgress, 0.2, 0.4));
	await onProgress(0.4);
	const contents = encodeContents(createdAt, recordsJson);
	const expectedChecksum =
		formatVersion === 1
			? await computeFxHashInBatches(contents, scaleProgress(onProgress, 0.4, 0.6))
			: await computeSha256(contents);
	if (checksum !== expectedChecksum) rejectBackup(MESSAGES.edited);

	const recovery = await recoverRecords(
		{ records, formatVersion, problems: [] },
		context,
		scaleProgress(onProgress, 0.6, 1),
	);
	return { ...recovery, createdAt };
}

export function assertBackupSize(byteCount: number): void {
	if (byteCount > MAX_BACKUP_BYTES) rejectBackup(MESSAGES.fileTooLarge);
}
