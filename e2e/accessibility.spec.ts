import { expect, type Page } from '@playwright/test';
import axeCore from 'axe-core';

import { ALL_STATES } from '@/e2e/screenStates/allStates';
import { openScreenState } from '@/e2e/screenStates/screenState';
import { test } from '@/e2e/support/fixtures';
import { type ColorScheme, PALETTES } from '@/utils/theme';

declare const axe: typeof axeCore;

/** The themes differ only in color, so the other rules run once. */
const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

async function setColorScheme(page: Page, colorScheme: ColorScheme) {
	await page.emulateMedia({ colorScheme });
	const themeRoot = page.locator('[style*="--background"]').first();
	await expect(themeRoot).toHaveCSS('--background', PALETTES[colorScheme].background);
}

async function findSeriousViolations(page: Page, options: axeCore.RunOptions = {}) {
	const { violations } = await page.evaluate(
		(runOptions) => axe.run({ ...runOptions, resultTypes: ['violations'] }),
		options,
	);
	return violations
		.filter(({ impact }) => impact === 'serious' || impact === 'critical')
		.map(({ id, nodes }) => ({ id, elements: nodes.map(({ html }) => html) }));
}

test.describe('axe', () => {
	// Without transitions, axe measures the final colors.
	test.use({ contextOptions: { reducedMotion: 'reduce' } });

	for (const state of ALL_STATES) {
		test(`should report no serious or critical violation in ${state.name}`, async ({ page }) => {
			await openScreenState(page, state);
			await page.evaluate(axeCore.source);

			const light = await findSeriousViolations(page);
			await setColorScheme(page, 'dark');
			const dark = await findSeriousViolations(page, { runOnly: COLOR_RULES });

			expect({ light, dark }).toEqual({ light: [], dark: [] });
		});
	}
});
