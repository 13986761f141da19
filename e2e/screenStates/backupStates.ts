import type { Page } from '@playwright/test';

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
];
