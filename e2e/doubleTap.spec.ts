import { expect, type Page } from '@playwright/test';

import { test } from '@/e2e/support/fixtures';
import { fillField, getVisibleText, pressButton } from '@/e2e/support/interactions';
import { openApp } from '@/e2e/support/openApp';

const TAP_INTERVAL_MS = 300;

/** Pauses the page's clock between the taps, so that a slow machine does not lengthen the interval. */
async function doubleTapButton(page: Page, name: string, nextText: string) {
	const button = page.getByRole('button', { name, exact: true });
	await button.hover();
	const box = await button.boundingBox();
	if (!box) throw new Error(`button ${name} has no bounding box`);
	// The center of a full-width button is the gap between two half-width ones.
	const tapButton = () => page.mouse.click(box.x + box.width / 4, box.y + box.height / 2);

	await page.clock.pauseAt('2027-03-21T13:00:00Z');
	await tapButton();
	await getVisibleText(page, nextText).waitFor();
	await page.clock.runFor(TAP_INTERVAL_MS);
	await tapButton();
	await page.clock.runFor(1000);
	await page.clock.resume();
}

test.describe('a double tap', () => {
	test('should not save the payment form that it opens', async ({ page }) => {
		await openApp(page, { records: 'sample', route: '/clients/northfield' });

		await doubleTapButton(page, 'Log payment', 'Amount received');

		await expect(getVisibleText(page, 'Amount received')).toBeVisible();
	});

	test('should not skip the offer of the next message', async ({ page }) => {
		await openApp(page, { records: 'sample', route: '/invoices/inv-0142/message' });

		await doubleTapButton(page, 'Mark as sent', 'Up next');

		await expect(getVisibleText(page, 'Up next')).toBeVisible();
	});

	test('should not reopen the sheet that it saves', async ({ page }) => {
		await openApp(page, { records: 'sample', route: '/invoices/inv-0142' });
		await pressButton(page, 'Record promise');

		await doubleTapButton(page, 'Save promise', 'Promise saved');

		await expect(page.getByRole('dialog')).toHaveCount(0);
	});

	test('should log one payment', async ({ page }) => {
		await openApp(page, { records: 'sample', route: '/invoices/inv-0139' });
		await pressButton(page, 'Log payment');
		await fillField(page, 'Amount', '100');

		await doubleTapButton(page, 'Save payment', 'Payment logged');

		await expect(getVisibleText(page, '$100.00 paid')).toBeVisible();
	});
});

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
	test.describe(`a double tap with reducedMotion ${reducedMotion}`, () => {
		test.use({ contextOptions: { reducedMotion } });

		test('should not save the sheet that it opens', async ({ page }) => {
			await openApp(page, { records: 'sample', route: '/invoices/inv-0142' });

			await doubleTapButton(page, 'Log payment', 'Save payment');

			await expect(getVisibleText(page, 'Save payment')).toBeVisible();
		});

		test('should not dismiss the sheet that it opens', async ({ page }) => {
			await openApp(page, { records: 'sample', route: '/invoices/inv-0142' });

			await doubleTapButton(page, 'More actions', 'View client');

			await expect(getVisibleText(page, 'View client')).toBeVisible();
		});

		test('should not dismiss the dialog that it opens', async ({ page }) => {
			await openApp(page, { records: 'sample', route: '/invoices/inv-0142/message' });

			await doubleTapButton(page, 'Copy', 'Mark as sent?');

			await expect(getVisibleText(page, 'Mark as sent?')).toBeVisible();
		});
	});
}
