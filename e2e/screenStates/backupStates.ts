import type { Page } from '@playwright/test';

import { buildUncheckedBackupText } from '@/__tests__/support/backupFile';
import { buildInvoice, buildPayment, buildRecords } from '@/__tests__/support/builders';
import type { ScreenState } from '@/e2e/screenStates/screenState';
import { callDevControl, setPickedFile } from '@/e2e/support/devControls';
import { getVisibleText, pressButton } from '@/e2e/support/interactions';

async function pickNewBackup(page: Page, maxLength?: number): Promise<void> {
	await pressButton(page, 'Back up now');
	await pressButton(page, "Yes, it's saved");
	await getVisibleText(page, 'Backup saved').waitFor();
	const [backup] = await callDevControl(page, 'getSharedItems');
	await setPickedFile(page, 'backup.json', Buffer.from(backup?.text.slice(0, maxLength) ?? ''));
}

/** Cuts the end off each stored value whose key contains one of `keyNames`, and relaunches. */
async function truncateStoredValues(
	page: Page,
	keyNames: string[],
	removedLength: number,
): Promise<void> {
	await page.evaluate(
		({ names, length }) => {
			for (const key of Object.keys(localStorage)) {
				if (!names.some((name) => key.includes(name))) continue;
				localStorage.setItem(key, localStorage.getItem(key)?.slice(0, -length) ?? '');
			}
		},
		{ names: keyNames, length: removedLength },
	);
	await page.reload();
}

async function pickUncheckedBackup(page: Page): Promise<void> {
	const text = buildUncheckedBackupText({ ...recordsWithOrphan, clients: [] });
	await setPickedFile(page, 'backup.json', Buffer.from(text));
}

const recordsWithOrphan = buildRecords({
	invoices: [buildInvoice()],
	payments: [buildPayment({ invoiceId: 'missing' })],
});
const route = '/settings/backup';

export const BACKUP_STATES: ScreenState[] = [
	{ name: 'backup', route, isMain: true, expectedText: 'Keep it private' },
	{
		name: 'backup-confirm',
		route,
		buttons: ['Back up now'],
		expectedText: 'Did you save the backup?',
	},
	{ name: 'backup-empty', route, records: {}, expectedText: 'Nothing to back up yet' },
	{
		name: 'backup-restore',
		route,
		isMain: true,
		setUp: pickNewBackup,
		buttons: ['Restore a backup'],
		expectedText: 'Restore this backup?',
	},
	{
		name: 'backup-rejected',
		route,
		setUp: (page) => pickNewBackup(page, 500),
		buttons: ['Restore a backup'],
		expectedText: 'incomplete or damaged',
	},
	{
		name: 'backup-needs-repair',
		route,
		records: recordsWithOrphan,
		buttons: ['Back up now'],
		expectedText: 'Your records need a repair first',
	},
	{
		name: 'backup-corrupt',
		route,
		setUp: pickUncheckedBackup,
		buttons: ['Restore a backup'],
		expectedText: 'This backup is damaged',
	},
	{
		name: 'backup-corrupt-restore',
		route,
		setUp: pickUncheckedBackup,
		buttons: ['Restore a backup', 'See what can be read'],
		expectedText: 'Restore this backup?',
	},
	{
		name: 'recovery-offer',
		setUp: (page) => truncateStoredValues(page, ['events'], 1),
		expectedText: 'missing or damaged',
		isErrorExpected: true,
	},
	{
		name: 'recovery-whole',
		setUp: (page) => truncateStoredValues(page, ['events'], 1),
		buttons: ['Recover my records'],
		expectedText: 'Open my records',
		isErrorExpected: true,
	},
	{
		name: 'recovery-partial',
		isMain: true,
		setUp: (page) => truncateStoredValues(page, ['clients', 'payments'], 30),
		buttons: ['Recover my records'],
		expectedText: 'Some balances may be wrong',
		isErrorExpected: true,
	},
	{
		name: 'recovery-start-again',
		setUp: (page) => truncateStoredValues(page, ['invoices'], 100_000),
		buttons: ['Recover my records', /Start again/],
		expectedText: 'Start again?',
		isErrorExpected: true,
	},
];
