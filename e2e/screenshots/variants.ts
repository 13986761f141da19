import type { BrowserContextOptions, Page } from '@playwright/test';

import { getMaxNumberFontScale } from '@/components/ui/fontScale';
import { ALL_STATES } from '@/e2e/screenStates/allStates';
import type { ScreenState } from '@/e2e/screenStates/screenState';
import { callDevControl } from '@/e2e/support/devControls';

export interface Variant {
	name: string;
	states: ScreenState[];
	options: BrowserContextOptions;
	/** Runs once the state is open. */
	adjustPage?: (page: Page) => Promise<void>;
}

const LARGE_FONT_SCALE = 2;
const LAYOUT_DURATION_MS = 600;

const MAIN_STATES = ALL_STATES.filter(({ isMain }) => isMain);
const LOCALE_STATES = ALL_STATES.filter(({ name }) =>
	['queue', 'detail', 'form', 'message', 'sheet-payment', 'reports'].includes(name),
);

function buildSizeVariant(width: number, height: number): Variant {
	const options = { viewport: { width, height } };
	return { name: `${width}x${height}`, states: MAIN_STATES, options };
}

/**
 * Approximates a phone at 200%, where `AppText` caps the growth of headings and long numbers.
 * The DOM lacks `maxFontSizeMultiplier`, so headers and buttons are larger here than on a phone.
 */
async function enlargeText(page: Page): Promise<void> {
	await callDevControl(page, 'setFontScale', LARGE_FONT_SCALE);
	await page.waitForTimeout(LAYOUT_DURATION_MS);
	// A handle keeps the same elements for both evaluations, also if a list mounts a row in between.
	const elementsHandle = await page.evaluateHandle(() =>
		Array.from(document.querySelectorAll<HTMLElement>('[dir=auto], span, input, textarea')),
	);
	const texts = await elementsHandle.evaluate((elements) =>
		elements.map((element) => {
			const { fontFamily, fontSize } = getComputedStyle(element);
			return { text: element.textContent, fontFamily, fontSize: parseFloat(fontSize) };
		}),
	);
	const enlargedSizes = texts.map(({ text, fontFamily, fontSize }) => {
		const fontScale = Math.min(LARGE_FONT_SCALE, getMaxNumberFontScale(text, fontSize));
		return /Figtree|SpaceMono/.test(fontFamily) ? Math.min(fontScale * fontSize, 34) : undefined;
	});
	await elementsHandle.evaluate((elements, fontSizes) => {
		for (const [index, element] of elements.entries()) {
			if (!fontSizes[index]) continue;
			element.style.fontSize = `${fontSizes[index]}px`;
			element.style.lineHeight = '1.35';
		}
	}, enlargedSizes);
}

export const VARIANTS: Variant[] = [
	{ name: 'light', states: ALL_STATES, options: { colorScheme: 'light' } },
	{ name: 'dark', states: ALL_STATES, options: { colorScheme: 'dark' } },
	buildSizeVariant(320, 568),
	buildSizeVariant(820, 1180),
	buildSizeVariant(1180, 820),
	{ name: 'large-text', states: MAIN_STATES, options: {}, adjustPage: enlargeText },
	...['de-DE', 'ja-JP', 'en-IN'].map((locale) => ({
		name: locale,
		states: LOCALE_STATES,
		options: { locale },
	})),
];
