import { expect, type Page } from '@playwright/test';

import { getVisibleText, pressButtons } from '@/e2e/support/interactions';
import { openApp } from '@/e2e/support/openApp';

type AppOptions = NonNullable<Parameters<typeof openApp>[1]>;

/** One state of one screen. Screenshots and accessibility tests share the list of scenes. */
export interface Scene extends AppOptions {
	name: string;
	/** A main scene is also rendered on a small phone and on tablets. */
	isMain?: boolean;
	/** Runs before `buttons`. */
	setUp?: (page: Page) => Promise<unknown>;
	/** Pressed in order. */
	buttons?: (string | RegExp)[];
	expectedText: string | RegExp;
}

/** The default is the sample data on Pro. */
export async function openScene(page: Page, scene: Scene): Promise<void> {
	await openApp(page, { now: '2027-01-08T09:41:00Z', records: 'sample', ...scene });
	await page.getByRole('heading').first().waitFor();
	await scene.setUp?.(page);
	await pressButtons(page, ...(scene.buttons ?? []));
	await expect(getVisibleText(page, scene.expectedText)).toBeVisible();
}
