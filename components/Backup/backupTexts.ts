import { compact } from 'es-toolkit/array';

import {
	describeRecordCount,
	describeRecoveryWarning,
	describeRepair,
} from '@/components/Recovery/recoveryTexts';
import type { Backup } from '@/domain/backup/backup';
import { summarizeRecovery } from '@/domain/recovery/recoverySummary';
import type { AppState } from '@/store/appState';
import type { IsoDateTime, RecordCollections } from '@/types/records';
import { toIsoDate } from '@/utils/calendar';
import type { Formatter } from '@/utils/formatter';

export function describeRecordCounts(
	{ invoices, clients, payments }: RecordCollections,
	{ formatCount }: Formatter,
): string {
	return [
		formatCount(invoices.length, 'invoice'),
		formatCount(clients.length, 'client'),
		formatCount(payments.length, 'payment'),
	].join(', ');
}

/** Always has the year, because the user may be choosing between backups of several years. */
export function describeBackupTime(createdAt: IsoDateTime, formatter: Formatter): string {
	const date = formatter.formatMediumDate(toIsoDate(createdAt));
	return `${date} at ${formatter.formatTime(new Date(createdAt))}`;
}

/** Returns no paragraph for an intact backup. */
function describeProblems(backup: Backup, formatter: Formatter): string[] {
	const summary = summarizeRecovery(backup);
	const lines = summary.problemGroups.map(
		(group) =>
			`${describeRecordCount(group.recordType, group.recordCount, formatter)}: ${describeRepair(group)}`,
	);
	if (lines.length === 0) return [];
	return compact([
		`Can't be read:\n${lines.join('\n')}`,
		describeRecoveryWarning(summary, formatter),
	]);
}

export function describeRestore(
	backup: Backup,
	{ loadStatus, records, context }: AppState,
): string {
	const { formatter } = context;
	const backupTime = describeBackupTime(backup.createdAt, formatter);
	const currentCounts =
		loadStatus === 'ready' ? describeRecordCounts(records, formatter) : "Data that can't be opened";
	return [
		`Backup from ${backupTime}:\n${describeRecordCounts(backup.records, formatter)}`,
		...describeProblems(backup, formatter),
		`On this device now:\n${currentCounts}`,
		"This replaces everything on this device and can't be undone.",
	].join('\n\n');
}
