import * as z from 'zod';

import { ValidationError } from '@/domain/errors';
import { describeCollection, findIntegrityError } from '@/domain/records/integrity';
import { FORMAT_VERSION, migrateRecords } from '@/domain/records/migrations/migrations';
import type { TextFile } from '@/types/files';
import { type IsoDateTime, type RecordCollections, recordCollectionsSchema } from '@/types/records';
import { toIsoDate } from '@/utils/calendar';
import { computeChecksum } from '@/utils/checksum';
import { decodeUtf8 } from '@/utils/utf8';

export interface Backup {
	createdAt: IsoDateTime;
	records: RecordCollections;
}

const BACKUP_FORMAT = 'dueward-backup';
const BACKUP_START = new RegExp(`^\\s*\\{\\s*"format"\\s*:\\s*"${BACKUP_FORMAT}"`);
const MAX_BACKUP_MEGABYTES = 100;

const MESSAGES = {
	foreign: "This file isn't a Dueward backup. Choose a file whose name starts with dueward-backup.",
	unreadable: "This file isn't a Dueward backup, or it's damaged. Choose another copy.",
	tooLarge: `This file is larger than ${MAX_BACKUP_MEGABYTES} MB, the limit for a backup.`,
	incomplete: 'This backup is incomplete or damaged. Download it again, or choose another copy.',
	newer: 'This backup is from a newer version of Dueward. Update the app, then try again.',
	edited: 'This backup was changed after it was made. Choose an unedited copy.',
};

const versionSchema = z.object({
	format: z.literal(BACKUP_FORMAT),
	formatVersion: z.int().positive(),
});

const envelopeSchema = z.object({
	createdAt: z.iso.datetime(),
	checksum: z.string(),
	records: z.unknown(),
});

/** Covers the values and not the file's text, so indentation and line endings do not affect it. */
function computeBackupChecksum(createdAt: IsoDateTime, records: unknown): string {
	return computeChecksum(JSON.stringify({ createdAt, records }));
}

export function createBackup(records: RecordCollections, now: IsoDateTime): TextFile {
	return {
		fileName: `${BACKUP_FORMAT}-${toIsoDate(now)}.json`,
		mimeType: 'application/json',
		text: JSON.stringify({
			format: BACKUP_FORMAT,
			formatVersion: FORMAT_VERSION,
			createdAt: now,
			checksum: computeBackupChecksum(now, records),
			records,
		}),
	};
}

/** Looks at the start of `text` only, so it also recognizes a truncated backup. */
export function isBackupText(text: string): boolean {
	return BACKUP_START.test(text);
}

function rejectBackup(userMessage: string): never {
	throw new ValidationError('file', userMessage);
}

function parseJson(text: string): unknown {
	try {
		return JSON.parse(text.trimStart());
	} catch {
		return rejectBackup(isBackupText(text) ? MESSAGES.incomplete : MESSAGES.foreign);
	}
}

function parseRecords(value: unknown, formatVersion: number): RecordCollections {
	try {
		return recordCollectionsSchema.parse(migrateRecords(value, formatVersion));
	} catch (error) {
		if (!(error instanceof z.ZodError)) throw error;
		const collectionName = describeCollection(String(error.issues[0]?.path[0] ?? 'records'));
		return rejectBackup(`This backup is damaged: some of its ${collectionName} can't be read.`);
	}
}

/** Returns the validated contents of a backup. Throws a `ValidationError` that gives the cause. */
export function parseBackup({ text }: Pick<TextFile, 'text'>): Backup {
	const json = parseJson(text);
	const { formatVersion } = versionSchema.safeParse(json).data ?? rejectBackup(MESSAGES.foreign);
	if (formatVersion > FORMAT_VERSION) rejectBackup(MESSAGES.newer);

	const { createdAt, checksum, records } =
		envelopeSchema.safeParse(json).data ?? rejectBackup(MESSAGES.edited);
	if (checksum !== computeBackupChecksum(createdAt, records)) rejectBackup(MESSAGES.edited);

	const parsedRecords = parseRecords(records, formatVersion);
	const integrityError = findIntegrityError(parsedRecords);
	if (integrityError) rejectBackup(`This backup is damaged: ${integrityError}.`);
	return { createdAt, records: parsedRecords };
}

export function assertBackupSize(byteCount: number): void {
	if (byteCount > MAX_BACKUP_MEGABYTES * 1024 * 1024) rejectBackup(MESSAGES.tooLarge);
}

export function decodeBackupFile(bytes: Uint8Array): string {
	return decodeUtf8(bytes) ?? rejectBackup(MESSAGES.unreadable);
}
