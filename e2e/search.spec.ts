import { expect, type Page } from '@playwright/test';

import { generateRecords, TODAY } from '@/bench/seededRecords';
import { test } from '@/e2e/support/fixtures';
import { fillField, getVisibleText } from '@/e2e/support/interactions';
import { openApp } from '@/e2e/support/openApp';

function getResultCount(page: Page) {
	return getVisibleText(page, /^\d+ invoices$/);
}

test.describe('a scrolled Search', () => {
	test.beforeEach(async ({ page }) => {
		const records = generateRecords({ seed: 1, invoiceCount: 200, activeShare: 1 });
		await openApp(page, { now: `${TODAY}T12:00:00Z`, records, isPro: true, route: '/search' });
		await getResultCount(page).hover();
		await page.mouse.wheel(0, 2000);
		await expect(getResultCount(page)).not.toBeInViewport();
	});

	test('should return to the top for a new query', async ({ page }) => {
		await fillField(page, 'Search invoices', 'inv');

		await expect(getResultCount(page)).toBeInViewport();
	});

	test('should return to the top for a new status', async ({ page }) => {
		await page.getByRole('radio', { name: 'Active' }).click();

		await expect(getResultCount(page)).toBeInViewport();
	});
});
