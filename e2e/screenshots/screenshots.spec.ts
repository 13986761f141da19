import type { PlaywrightTestOptions } from '@playwright/test';

import { ALL_SCENES } from '@/e2e/scenes/allScenes';
import { openScene, type Scene } from '@/e2e/scenes/scene';
import { test } from '@/e2e/support/fixtures';

interface Variant {
	directory: string;
	scenes: Scene[];
	options: Partial<PlaywrightTestOptions>;
}

const ANIMATION_DURATION_MS = 600;
const MAIN_SCENES = ALL_SCENES.filter(({ isMain }) => isMain);
const LOCALE_SCENES = ALL_SCENES.filter(({ name }) =>
	['queue', 'detail', 'form', 'message', 'sheet-payment', 'reports'].includes(name),
);

function buildSizeVariant(width: number, height: number): Variant {
	const options = { viewport: { width, height } };
	return { directory: `${width}x${height}`, scenes: MAIN_SCENES, options };
}

const VARIANTS: Variant[] = [
	{ directory: 'light', scenes: ALL_SCENES, options: { colorScheme: 'light' } },
	{ directory: 'dark', scenes: ALL_SCENES, options: { colorScheme: 'dark' } },
	buildSizeVariant(320, 568),
	buildSizeVariant(820, 1180),
	buildSizeVariant(1180, 820),
	...['de-DE', 'ja-JP', 'en-IN'].map((locale) => ({
		directory: locale,
		scenes: LOCALE_SCENES,
		options: { locale },
	})),
];

for (const { directory, scenes, options } of VARIANTS) {
	test.describe(directory, () => {
		test.use({ deviceScaleFactor: 2, ...options });

		for (const scene of scenes) {
			test(scene.name, async ({ page }) => {
				await openScene(page, scene);
				await page.waitForTimeout(ANIMATION_DURATION_MS);
				await page.screenshot({ path: `screenshots/${directory}/${scene.name}.png` });
			});
		}
	});
}
