import { defineConfig } from '@playwright/test';

import {
	CONTEXT_OPTIONS,
	LAUNCH_OPTIONS,
	PREVIEW_PORT,
	PREVIEW_URL,
} from './e2e/support/browserOptions';

export default defineConfig({
	fullyParallel: true,
	forbidOnly: Boolean(process.env.CI),
	reporter: 'list',
	timeout: 60_000,
	expect: { timeout: 10_000 },
	projects: [
		{ name: 'e2e', testDir: 'e2e' },
		{ name: 'bench', testDir: 'bench', timeout: 1_800_000 },
	],
	use: { ...CONTEXT_OPTIONS, screenshot: 'only-on-failure', launchOptions: LAUNCH_OPTIONS },
	webServer: { command: `node scripts/servePreview.mjs ${PREVIEW_PORT}`, url: PREVIEW_URL },
});
