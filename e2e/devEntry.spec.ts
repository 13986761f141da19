import { expect } from '@playwright/test';

import { buildClient, buildInvoice } from '@/__tests__/support/builders';
import { callDevControl } from '@/e2e/support/devControls';
import { test } from '@/e2e/support/fixtures';
import { openApp } from '@/e2e/support/openApp';

test.describe('dev entry', () => {
	test('should have the title Dueward', async ({ page }) => {
		await openApp(page, { records: {} });

		await expect(page).toHaveTitle('Dueward');
	});

	test('should show the records as soon as loadRecords resolves', async ({ page }) => {
		await page.goto('/');

		const pageText = await page.evaluate(
			async (records) => {
				await devControls.loadRecords(records);
				return document.body.textContent;
			},
			{ clients: [buildClient()], invoices: [buildInvoice({ number: 'INV-7' })] },
		);

		expect(pageText).toContain('INV-7');
	});

	test('should load the sample data from the menu', async ({ page }) => {
		await page.goto('/');

		await page.getByRole('button', { name: 'Open dev menu' }).click();
		await page.getByRole('button', { name: 'Load sample data' }).click();

		await expect(page.getByText('INV-0142')).toBeVisible();
	});

	test('should keep the menu hidden after the URL loses devMenu=off', async ({ page }) => {
		await page.goto('/?devMenu=off');

		await page.goto('/');

		await expect(page.getByText('No invoices yet')).toBeVisible();
		await expect(page.getByRole('button', { name: 'Open dev menu' })).toBeHidden();
	});

	test('should keep the store account across a reload', async ({ page }) => {
		await openApp(page, { isPro: true });

		await page.reload();

		const { subscription } = await callDevControl(page, 'getStoreAccount');
		expect(subscription?.productId).toBe('dueward.pro.annual');
	});

	test('should keep the notification permission across a reload', async ({ page }) => {
		await openApp(page);
		await callDevControl(page, 'setNotificationPermission', 'denied');

		await page.reload();

		expect(await callDevControl(page, 'getNotificationPermission')).toBe('denied');
	});
});
