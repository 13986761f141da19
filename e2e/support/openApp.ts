import type { Page } from '@playwright/test';

import type { RecordInput } from '@/dev/recordInput';
import { callDevControl } from '@/e2e/support/devControls';

const DEFAULT_NOW = '2027-03-21T12:00:00Z';

export interface OpenAppOptions {
	/** The browser's time at launch. The clock then runs, because animations depend on it. */
	now?: string;
	/** `sample` loads the dev menu's sample data, which also grants Pro unless `isPro` is false. */
	records?: RecordInput | 'sample';
	isPro?: boolean;
	route?: string;
}

/** Opens a fresh install without the dev menu handle. */
export async function openApp(
	page: Page,
	{ now = DEFAULT_NOW, records, isPro, route }: OpenAppOptions = {},
): Promise<void> {
	await page.clock.install({ time: now });
	await page.goto('/?devMenu=off');

	if (records === 'sample') await callDevControl(page, 'loadSampleData');
	else if (records) await callDevControl(page, 'loadRecords', records);
	if (isPro !== undefined) await callDevControl(page, 'setProEntitlement', isPro);
	if (route) await page.goto(route);
}
