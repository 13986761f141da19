import { expect, type Page } from '@playwright/test';

import { ALL_STATES } from '@/e2e/screenStates/allStates';
import { openScreenState } from '@/e2e/screenStates/screenState';
import { test } from '@/e2e/support/fixtures';
import { getBounds } from '@/e2e/support/interactions';

async function openNamedState(page: Page, stateName: string) {
	const state = ALL_STATES.find(({ name }) => name === stateName);
	if (!state) throw new Error(`ALL_STATES has no state named ${stateName}`);
	await openScreenState(page, state);
}

function getButtonBounds(page: Page, name: string) {
	return getBounds(page.getByRole('button', { name }));
}

test.describe('at 390 points', () => {
	test('should keep three secondary actions in one row', async ({ page }) => {
		await openNamedState(page, 'detail-whats-next');

		const firstAction = await getButtonBounds(page, 'Prepare follow-up');
		const lastAction = await getButtonBounds(page, 'Log payment');

		expect(lastAction.top).toBe(firstAction.top);
	});
});

test.describe('at 320 points', () => {
	test.use({ viewport: { width: 320, height: 568 } });

	test('should keep the two longest secondary actions in one row', async ({ page }) => {
		await openNamedState(page, 'detail-disputed');

		const firstAction = await getButtonBounds(page, 'Prepare follow-up');
		const lastAction = await getButtonBounds(page, 'Record promise');

		expect(lastAction.top).toBe(firstAction.top);
	});

	test('should show the buttons of a dialog whose message scrolls', async ({ page }) => {
		await openNamedState(page, 'backup-corrupt-restore');

		await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport({ ratio: 1 });
	});
});
