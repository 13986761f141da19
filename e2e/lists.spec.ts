import { expect, type Page } from '@playwright/test';

import { generateRecords, TODAY } from '@/bench/seededRecords';
import { test } from '@/e2e/support/fixtures';
import { pressButton } from '@/e2e/support/interactions';
import { openApp } from '@/e2e/support/openApp';

const MIN_MOUNTED_ROW_COUNT = 3;
const MAX_MOUNTED_ROW_COUNT = 40;

async function openSeededApp(page: Page, route: string) {
	const records = generateRecords({ seed: 1, invoiceCount: 2000, activeShare: 1 });
	await openApp(page, { now: `${TODAY}T12:00:00Z`, records, isPro: true, route });
}

test.describe('with 2,000 active invoices', () => {
	for (const { route, rowName } of [
		{ route: '/', rowName: /, INV-/ },
		{ route: '/search', rowName: /, INV-/ },
		{ route: '/reports/aging?currency=USD&bucket=8-30', rowName: /, INV-/ },
		{ route: '/clients', rowName: /10 invoices/ },
	]) {
		test(`should mount only the rows near the screen on ${route}`, async ({ page }) => {
			await openSeededApp(page, route);
			const rows = page.getByRole('button', { name: rowName });
			await rows.first().hover();

			await page.mouse.wheel(0, 5000);
			await page.clock.runFor(1000);

			const rowCount = await rows.count();
			expect(rowCount).toBeGreaterThanOrEqual(MIN_MOUNTED_ROW_COUNT);
			expect(rowCount).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
		});
	}

	test('should mount no more rows while another screen covers the Queue', async ({ page }) => {
		await openSeededApp(page, '/');

		await pressButton(page, /, INV-/);
		await page.clock.runFor(1000);

		const rowCount = await page.getByLabel(/, INV-/).count();
		expect(rowCount).toBeGreaterThanOrEqual(MIN_MOUNTED_ROW_COUNT);
		expect(rowCount).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
	});
});
