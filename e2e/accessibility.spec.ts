import { expect } from '@playwright/test';
import axeCore from 'axe-core';

import { ALL_STATES } from '@/e2e/screenStates/allStates';
import { openScreenState } from '@/e2e/screenStates/screenState';
import { test } from '@/e2e/support/fixtures';

declare const axe: typeof axeCore;

test.describe('axe', () => {
	// Without transitions, axe measures the final colors.
	test.use({ contextOptions: { reducedMotion: 'reduce' } });

	for (const state of ALL_STATES) {
		test(`should report no serious or critical violation in ${state.name}`, async ({ page }) => {
			await openScreenState(page, state);
			await page.evaluate(axeCore.source);

			const { violations } = await page.evaluate(() => axe.run());

			const seriousViolations = violations
				.filter(({ impact }) => impact === 'serious' || impact === 'critical')
				.map(({ id, nodes }) => ({ id, elements: nodes.map(({ html }) => html) }));
			expect(seriousViolations).toEqual([]);
		});
	}
});
