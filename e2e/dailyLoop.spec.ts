import { expect, type Page } from '@playwright/test';

import { buildClient, buildInvoice } from '@/__tests__/support/builders';
import { callDevControl } from '@/e2e/support/devControls';
import { test } from '@/e2e/support/fixtures';
import { fillField, getVisibleText, pressButton, pressButtons } from '@/e2e/support/interactions';
import { openApp } from '@/e2e/support/openApp';

const OVERDUE_RECORDS = {
	clients: [buildClient()],
	invoices: [
		buildInvoice({ number: 'A-1', dueDate: '2027-03-01', amountMinor: 100_000, currency: 'USD' }),
	],
};

async function openOverdueInvoice(page: Page, route: string) {
	await openApp(page, { now: '2027-03-03T09:00:00Z', records: OVERDUE_RECORDS, route });
}

async function relaunchApp(page: Page, now: string) {
	await page.clock.setSystemTime(now);
	await page.goto('/');
}

test.describe('the daily loop', () => {
	test('should ask for a reminder two days after a new invoice is due', async ({ page }) => {
		await openApp(page, { now: '2027-03-01T09:00:00Z' });
		await pressButton(page, 'Add invoice');
		await fillField(page, 'Client name', 'Acme Studio');
		await fillField(page, 'Invoice number', 'A-1');
		await fillField(page, 'Amount', '1,000');
		await page.getByRole('radio', { name: 'On receipt' }).click();
		await pressButton(page, 'Save invoice');
		await getVisibleText(page, 'Due today').waitFor();

		await relaunchApp(page, '2027-03-03T09:00:00Z');

		await expect(getVisibleText(page, 'Send friendly reminder')).toBeVisible();
	});

	test('should share the text of the friendly reminder', async ({ page }) => {
		await openOverdueInvoice(page, '/');

		await pressButtons(page, 'Send friendly reminder', 'Share', 'Not yet');

		const [sharedItem] = await callDevControl(page, 'getSharedItems');
		expect(sharedItem?.text).toContain('invoice A-1 was due on March 1, 2027, 2 days ago');
	});

	test('should have nothing due once the shared reminder is marked as sent', async ({ page }) => {
		await openOverdueInvoice(page, '/');
		await pressButtons(page, 'Send friendly reminder', 'Share');

		await page.getByRole('alertdialog').getByRole('button', { name: 'Mark as sent' }).click();

		await expect(getVisibleText(page, 'Nothing due today')).toBeVisible();
	});

	test('should keep a promise across a restart', async ({ page }) => {
		await openOverdueInvoice(page, '/invoices/invoice-1');
		await pressButtons(page, 'Record promise', 'Save promise');
		await getVisibleText(page, 'Promise saved').waitFor();

		await relaunchApp(page, '2027-03-05T09:00:00Z');

		await expect(getVisibleText(page, 'Check promise · Mar 10')).toBeVisible();
	});

	test('should keep the balance of a partial payment across a restart', async ({ page }) => {
		await openOverdueInvoice(page, '/invoices/invoice-1');
		await pressButton(page, 'Log payment');
		await fillField(page, 'Amount', '400');
		await pressButton(page, 'Save payment');
		await getVisibleText(page, '$400.00 paid').waitFor();

		await relaunchApp(page, '2027-03-05T09:00:00Z');

		await expect(getVisibleText(page, '$600.00')).toBeVisible();
	});

	test('should keep an invoice paid across a restart', async ({ page }) => {
		await openOverdueInvoice(page, '/invoices/invoice-1');
		await pressButtons(page, 'Log payment', 'Save payment');
		await getVisibleText(page, 'Paid in full').waitFor();

		await relaunchApp(page, '2027-03-12T09:00:00Z');

		await expect(getVisibleText(page, 'All paid')).toBeVisible();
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
			await getVisibleText(page, '· Due today').waitFor();

			await page.clock.fastForward('03:00');

			await expect(getVisibleText(page, '1 day overdue')).toBeVisible();
		});
	});
}
