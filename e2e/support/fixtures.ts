import { expect, test as baseTest } from '@playwright/test';

/** Playwright's `test`, which also fails on an uncaught exception or a console error in the page. */
export const test = baseTest.extend({
	page: async ({ page }, runTest) => {
		const errorMessages: string[] = [];
		page.on('pageerror', (error) => errorMessages.push(error.message));
		page.on('console', (message) => {
			if (message.type() === 'error') errorMessages.push(message.text());
		});

		await runTest(page);

		expect(errorMessages).toEqual([]);
	},
});
