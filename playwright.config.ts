import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './e2e/support/chromium';

const port = process.env.PREVIEW_PORT ?? '4173';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
	fullyParallel: true,
	forbidOnly: Boolean(process.env.CI),
	reporter: 'list',
	timeout: 60_000,
	expect: { timeout: 10_000 },
	projects: [
		{ name: 'e2e', testDir: 'e2e', testIgnore: '**/e2e/screenshots/**' },
		{ name: 'bench', testDir: 'bench', timeout: 900_000 },
		{ name: 'screenshots', testDir: 'e2e/screenshots' },
	],
	use: {
		baseURL,
		viewport: { width: 390, height: 844 },
		hasTouch: true,
		locale: 'en-US',
		timezoneId: 'UTC',
		permissions: ['clipboard-read', 'clipboard-write'],
		screenshot: 'only-on-failure',
		launchOptions: {
			executablePath: findChromiumPath(),
			args: [
				'--disable-background-networking',
				'--disable-component-update',
				'--disable-quic',
				'--disable-sync',
				'--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
			],
		},
	},
	webServer: { command: `node scripts/servePreview.mjs ${port}`, url: baseURL },
});
