import { expect } from '@playwright/test';

import { callDevControl } from '@/e2e/support/devControls';
import { test } from '@/e2e/support/fixtures';
import { getBounds, pressButton } from '@/e2e/support/interactions';
import { openApp } from '@/e2e/support/openApp';

test('should show a failed purchase above the plans', async ({ page }) => {
	await openApp(page, { route: '/paywall' });
	await callDevControl(page, 'setNextPurchaseResult', 'failed');

	await pressButton(page, 'Start free trial');

	const toast = await getBounds(page.getByRole('alert'));
	const firstPlan = await getBounds(page.getByRole('radio').first());
	expect(toast.bottom).toBeLessThan(firstPlan.top);
});
