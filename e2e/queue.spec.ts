import { expect, type Page } from '@playwright/test';

import { buildQueueRecords } from '@/e2e/screenStates/queueRecords';
import { test } from '@/e2e/support/fixtures';
import { getBounds, getVisibleText, pressButtons } from '@/e2e/support/interactions';
import { openApp } from '@/e2e/support/openApp';

const NOW = '2027-01-08T09:41:00Z';
const IPHONE_SIZE = { width: 390, height: 844 };
const IPHONE_INSETS = { top: 47, bottom: 34 };

function getButtonBounds(page: Page, name: string | RegExp) {
	return getBounds(page.getByRole('button', { name }));
}

test.describe('the Queue on an iPhone', () => {
	test.use({ viewport: IPHONE_SIZE });

	test.beforeEach(async ({ page }) => {
		const session = await page.context().newCDPSession(page);
		await session.send('Emulation.setSafeAreaInsetsOverride', { insets: IPHONE_INSETS });
	});

	test('should show seven of three due and five upcoming invoices in the safe area', async ({
		page,
	}) => {
		await openApp(page, { now: NOW, isPro: true, records: buildQueueRecords(3, 5) });

		const seventhRow = await getButtonBounds(page, /, INV-0107, /);
		const searchButton = await getButtonBounds(page, 'Search');

		expect(searchButton.top).toBeGreaterThanOrEqual(47);
		expect(seventhRow.bottom).toBeLessThanOrEqual(810);
	});

	for (const name of ['Send firm reminder', 'Friendly · Jan 21']) {
		test(`should give the chip "${name}" a 44-point target`, async ({ page }) => {
			await openApp(page, { now: NOW, isPro: true, records: buildQueueRecords(1, 1) });

			const chip = await getButtonBounds(page, name);

			expect(chip.height).toBe(44);
		});
	}

	test('should scroll the last row clear of "+"', async ({ page }) => {
		await openApp(page, { now: NOW, isPro: true, records: buildQueueRecords(0, 12) });
		const addButton = await getButtonBounds(page, 'Add invoice');
		await getVisibleText(page, 'Upcoming').hover();

		await page.mouse.wheel(0, 5000);

		await expect
			.poll(async () => (await getButtonBounds(page, /, INV-0112, /)).bottom)
			.toBeLessThan(addButton.top);
	});

	test("should return to the top after the day's last message", async ({ page }) => {
		await openApp(page, { now: NOW, isPro: true, records: buildQueueRecords(1, 20) });
		await getVisibleText(page, 'Upcoming').hover();
		await page.mouse.wheel(0, 150);
		await expect(getVisibleText(page, 'Outstanding')).not.toBeInViewport();

		await pressButtons(page, 'Send firm reminder', 'Mark as sent');

		await expect(getVisibleText(page, 'Nothing due today')).toBeInViewport({ ratio: 1 });
	});
});
