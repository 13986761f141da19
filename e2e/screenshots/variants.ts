import type { PlaywrightTestOptions } from '@playwright/test';

import { ALL_SCENES } from '@/e2e/screenStates/allStates';
import { openScene, type Scene } from '@/e2e/screenStates/screenState';
import { test } from '@/e2e/support/fixtures';

interface Variant {
	directory: string;
	scenes: Scene[];
	options: Partial<PlaywrightTestOptions>;
	isTextEnlarged?: boolean;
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

/** Runs in the page. Approximates a phone at 200%, where `AppText` caps the growth of headings. */
function enlargeText(): void {
	const textSizes = [...document.querySelectorAll<HTMLElement>('[dir=auto], span, input, textarea')]
		.map((element) => ({ element, style: getComputedStyle(element) }))
		.filter(({ style }) => /Figtree|SpaceMono/.test(style.fontFamily))
		.map(({ element, style }) => ({ element, fontSize: parseFloat(style.fontSize) }));
	for (const { element, fontSize } of textSizes) {
		element.style.fontSize = `${Math.min(2 * fontSize, 34)}px`;
		element.style.lineHeight = '1.35';
	}
}

const VARIANTS: Variant[] = [
	{ directory: 'light', scenes: ALL_SCENES, options: { colorScheme: 'light' } },
	{ directory: 'dark', scenes: ALL_SCENES, options: { colorScheme: 'dark' } },
	buildSizeVariant(320, 568),
	buildSizeVariant(820, 1180),
	buildSizeVariant(1180, 820),
	{
		directory: 'large-text',
		scenes: MAIN_SCENES,
		// Narrow enough for the compact layout, which large text selects on a phone.
		options: { viewport: { width: 349, height: 844 } },
		isTextEnlarged: true,
	},
	...['de-DE', 'ja-JP', 'en-IN'].map((locale) => ({
		directory: locale,
		scenes: LOCALE_SCENES,
		options: { locale },
	})),
];

for (const { directory, scenes, options, isTextEnlarged } of VARIANTS) {
	test.describe(directory, () => {
		test.use({ deviceScaleFactor: 2, ...options });

		for (const scene of scenes) {
			test(scene.name, async ({ page }) => {
				await openScene(page, scene);
				if (isTextEnlarged) await page.evaluate(enlargeText);
				await page.waitForTimeout(ANIMATION_DURATION_MS);
				await page.screenshot({ path: `screenshots/${directory}/${scene.name}.png` });
			});
		}
	});
}
