import { expect } from '@playwright/test';

import { test } from '@/e2e/support/fixtures';
import { fillField, getVisibleText, pressButton } from '@/e2e/support/interactions';
import { openApp } from '@/e2e/support/openApp';

test.describe('saving an invalid invoice on a small phone', () => {
	test.beforeEach(async ({ page }) => {
		await page.setViewportSize({ width: 320, height: 568 });
		await openApp(page, { records: 'sample', route: '/invoices/new' });
	});

	test('should scroll to the error of a picker', async ({ page }) => {
		await fillField(page, 'Notes (optional)', 'Sent by post');

		await pressButton(page, 'Save invoice');

		await expect(getVisibleText(page, 'Choose a client')).toBeInViewport({ ratio: 1 });
	});

	test('should focus the topmost of several invalid fields', async ({ page }) => {
		await pressButton(page, 'New client');
		await fillField(page, 'Notes (optional)', 'Sent by post');

		await pressButton(page, 'Save invoice');

		await expect(page.getByRole('textbox', { name: 'Client name' })).toBeFocused();
	});
});
