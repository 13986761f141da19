import type { Page } from '@playwright/test';

import { getVisibleText, pressButtons } from '@/e2e/support/interactions';
import { openApp, type OpenAppOptions } from '@/e2e/support/openApp';

/** One state of one screen. Screenshots and accessibility tests share the list of states. */
export interface ScreenState extends OpenAppOptions {
	name: string;
	/** A main state is also rendered on a small phone and on tablets. */
	isMain?: boolean;
	/** Runs before `buttons`. */
	setUp?: (page: Page) => Promise<unknown>;
	/** Pressed in order. */
	buttons?: (string | RegExp)[];
	expectedText: string | RegExp;
	/** Set it when the state logs an error, which would otherwise fail its test. */
	isErrorExpected?: boolean;
}

/** The default is the sample data on Pro. */
export async function openScreenState(page: Page, state: ScreenState): Promise<void> {
	if (state.isErrorExpected) page.removeAllListeners('console');
	await openApp(page, { now: '2027-01-08T09:41:00Z', records: 'sample', ...state });
	await page.getByRole('heading').first().waitFor();
	await state.setUp?.(page);
	await pressButtons(page, ...(state.buttons ?? []));
	await getVisibleText(page, state.expectedText).waitFor();
}
