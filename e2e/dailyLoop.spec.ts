import { expect, type Page } from '@playwright/test';

import { buildClient, buildInvoice } from '@/__tests__/support/builders';
import { callDevControl } from '@/e2e/support/devControls';
import { test } from '@/e2e/support/fixtures';
import { fillField, getVisibleText, pressButton, pressButtons } from '@/e2e/support/interactions';
import { openApp } from '@/e2e/support/openApp';

async function relaunchOn(page: Page, now: string) {
	await page.clock.setSystemTime(now);
	await page.goto('/');
}

test.describe('the daily loop', () => {
	test('should take an invoice from a fresh install to paid across restarts', async ({ page }) => {
		await openApp(page, { now: '2027-03-01T09:00:00Z' });

		await test.step('add an invoice that is due on receipt', async () => {
			await pressButton(page, 'Add invoice');
			await fillField(page, 'Client name', 'Acme Studio');
			await fillField(page, 'Invoice number', 'A-1');
			await fillField(page, 'Amount', '1,000');
			await page.getByRole('radio', { name: 'On receipt' }).click();
			await pressButton(page, 'Save invoice');
			await expect(getVisibleText(page, 'Due today')).toBeVisible();
		});

		await test.step('share the friendly reminder two days later', async () => {
			await relaunchOn(page, '2027-03-03T09:00:00Z');
			await pressButtons(page, 'Send friendly reminder', 'Share');
			await page.getByRole('alertdialog').getByRole('button', { name: 'Mark as sent' }).click();
			await expect(getVisibleText(page, 'Nothing due today')).toBeVisible();
			const [sharedItem] = await callDevControl(page, 'getSharedItems');
			expect(sharedItem?.text).toContain('invoice A-1 was due on March 1, 2027, 2 days ago');
		});

		await test.step('record a promise', async () => {
			await pressButtons(page, /^Acme Studio/, 'Record promise', 'Save promise');
			await expect(getVisibleText(page, 'Promise saved')).toBeVisible();
			await relaunchOn(page, '2027-03-05T09:00:00Z');
			await pressButton(page, 'Check promise · Mar 10');
		});

		await test.step('log a partial payment', async () => {
			await pressButton(page, 'Log payment');
			await fillField(page, 'Amount', '400');
			await pressButton(page, 'Save payment');
			await expect(getVisibleText(page, '$400.00 paid')).toBeVisible();
			await page.reload();
			await expect(getVisibleText(page, '$600.00')).toBeVisible();
		});

		await test.step('log the rest', async () => {
			await pressButtons(page, 'Log payment', 'Save payment');
			await expect(getVisibleText(page, 'Paid in full')).toBeVisible();
			await relaunchOn(page, '2027-03-12T09:00:00Z');
			await expect(getVisibleText(page, 'All paid')).toBeVisible();
		});
	});
});

for (const { timezoneId, dueDate, now } of [
	{ timezoneId: 'America/Los_Angeles', dueDate: '2027-03-14', now: '2027-03-14T23:58:00-07:00' },
	{ timezoneId: 'Pacific/Auckland', dueDate: '2027-04-04', now: '2027-04-04T23:58:00+12:00' },
]) {
	test.describe(`on the day of a daylight-saving change in ${timezoneId}`, () => {
		test.use({ timezoneId });

		test('should make an invoice overdue at local midnight', async ({ page }) => {
			const records = { clients: [buildClient()], invoices: [buildInvoice({ dueDate })] };
			await openApp(page, { now, records });
			await getVisibleText(page, /^Due today$/).waitFor();

			await page.clock.fastForward('03:00');

			await expect(getVisibleText(page, '1 day overdue')).toBeVisible();
		});
	});
}
