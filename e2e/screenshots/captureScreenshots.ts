// Writes screenshots/<variant>/<state>.png from the build in dist/preview.
// Usage: npm run screenshots:capture -- [--state <regular expression>] [--variant <regular expression>]
import { type ChildProcess, spawn } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { type Browser, chromium } from '@playwright/test';
import { limitAsync } from 'es-toolkit/promise';

import { type Variant, VARIANTS } from '@/e2e/screenshots/variants';
import { ALL_STATES } from '@/e2e/screenStates/allStates';
import { openScreenState, type ScreenState } from '@/e2e/screenStates/screenState';
import { CONTEXT_OPTIONS, LAUNCH_OPTIONS, PREVIEW_PORT } from '@/e2e/support/browserOptions';

interface Screenshot {
	variant: Variant;
	state: ScreenState;
}

const ACTION_TIMEOUT_MS = 20_000;
const ANIMATION_DURATION_MS = 600;
const CONCURRENT_PAGE_COUNT = 2;

/** `--state` selects from every state, also for a variant that has fewer by default. */
function selectScreenshots(): Screenshot[] {
	const { values: filters } = parseArgs({
		options: { state: { type: 'string', default: '' }, variant: { type: 'string', default: '' } },
	});
	const variants = VARIANTS.filter(({ name }) => name.match(filters.variant));
	const states = ALL_STATES.filter(({ name }) => name.match(filters.state));
	if (variants.length === 0) throw new Error(`--variant ${filters.variant} matches no variant`);
	if (states.length === 0) throw new Error(`--state ${filters.state} matches no state`);

	return variants.flatMap((variant) =>
		(filters.state ? states : variant.states).map((state) => ({ variant, state })),
	);
}

/** The server prints its first line once it is listening. */
function startPreviewServer(): Promise<ChildProcess> {
	const server = spawn(process.execPath, ['scripts/servePreview.mjs', PREVIEW_PORT], {
		stdio: ['ignore', 'pipe', 'inherit'],
	});
	return new Promise((resolve, reject) => {
		server.stdout.once('data', () => resolve(server));
		server.once('exit', (code) => reject(new Error(`preview server exited with code ${code}`)));
	});
}

/** A failure is printed and sets the exit code, so that the remaining screenshots are captured. */
async function captureScreenshot(browser: Browser, { variant, state }: Screenshot): Promise<void> {
	const path = `screenshots/${variant.name}/${state.name}.png`;
	await rm(path, { force: true });
	const page = await browser.newPage({
		...CONTEXT_OPTIONS,
		deviceScaleFactor: 2,
		...variant.options,
	});
	page.setDefaultTimeout(ACTION_TIMEOUT_MS);
	try {
		await openScreenState(page, state);
		await variant.adjustPage?.(page);
		await page.waitForTimeout(ANIMATION_DURATION_MS);
		await page.screenshot({ path });
		console.log(path);
	} catch (error) {
		console.error(`FAILED ${path}: ${String(error)}`);
		process.exitCode = 1;
	} finally {
		await page.close();
	}
}

async function captureScreenshots(screenshots: Screenshot[]): Promise<void> {
	const browser = await chromium.launch(LAUNCH_OPTIONS);
	const server = await startPreviewServer();
	const enqueueCapture = limitAsync(captureScreenshot, CONCURRENT_PAGE_COUNT);
	try {
		await Promise.all(screenshots.map((screenshot) => enqueueCapture(browser, screenshot)));
	} finally {
		server.kill();
		await browser.close();
	}
}

void captureScreenshots(selectScreenshots());
