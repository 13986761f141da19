import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

import { findChromiumPath } from '@/e2e/support/chromium';

export const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '4173';
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

export const CONTEXT_OPTIONS = {
	baseURL: PREVIEW_URL,
	viewport: { width: 390, height: 844 },
	hasTouch: true,
	locale: 'en-US',
	timezoneId: 'UTC',
	permissions: ['clipboard-read', 'clipboard-write'],
} satisfies BrowserContextOptions;

export const LAUNCH_OPTIONS: LaunchOptions = {
	executablePath: findChromiumPath(),
	args: [
		'--disable-background-networking',
		'--disable-component-update',
		'--disable-quic',
		'--disable-sync',
		'--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
	],
};
