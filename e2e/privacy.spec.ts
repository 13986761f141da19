import { expect } from '@playwright/test';

import { test } from '@/e2e/support/fixtures';
import { getVisibleText, pressButtons } from '@/e2e/support/interactions';
import { openApp } from '@/e2e/support/openApp';

test.describe('a session that opens every screen', () => {
	test('should make no request to another origin', async ({ page, context, baseURL }) => {
		const requestedOrigins = new Set<string>();
		context.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));
		page.on('websocket', (socket) => requestedOrigins.add(new URL(socket.url()).origin));
		await openApp(page, { records: 'sample', isPro: false });

		await pressButtons(page, 'Reports', 'Unlock with Pro', 'Terms', 'Back', 'Buy monthly plan');
		await pressButtons(page, /^8–30 days/, /^Northfield Studio/, 'Prepare follow-up');
		await page.getByRole('radio', { name: 'WhatsApp' }).click();
		await pressButtons(page, 'Open in WhatsApp', 'Not yet', 'Copy', 'Not yet', 'Share', 'Not yet');
		await pressButtons(page, 'Mark as sent', 'Done for now', 'Record promise', 'Save promise');
		await pressButtons(page, 'Log payment', 'Save payment', 'More actions', /^View client/);
		await pressButtons(page, /^Share statement/);
		await page.goto('/');
		await pressButtons(page, 'Search', 'Back', 'Clients', 'Back', 'Settings');
		await page.getByRole('switch', { name: 'Allow notifications' }).click();
		await pressButtons(page, /^Your details/, 'Back', /^Message templates/, 'Back');
		await pressButtons(page, /^Import invoices/, 'Back', /^Export/, /^Export/, 'Back');
		await pressButtons(page, /^Back up and restore/, /^Back up/, "Yes, it's saved");
		await pressButtons(page, 'Back', 'Privacy Policy');
		await getVisibleText(page, 'No account, no tracking').waitFor();

		expect([...requestedOrigins]).toEqual([baseURL]);
	});
});
