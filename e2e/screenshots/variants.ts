import type { BrowserContextOptions, Page } from '@playwright/test';

import { ALL_STATES } from '@/e2e/screenStates/allStates';
import type { ScreenState } from '@/e2e/screenStates/screenState';

export interface Variant {
	name: string;
	states: ScreenState[];
	options: BrowserContextOptions;
	/** Runs once the state is open. */
	adjustPage?: (page: Page) => Promise<void>;
}

const MAIN_STATES = ALL_STATES.filter(({ isMain }) => isMain);
const LOCALE_STATES = ALL_STATES.filter(({ name }) =>
	['queue', 'detail', 'form', 'message', 'sheet-payment', 'reports'].includes(name),
);

function buildSizeVariant(width: number, height: number): Variant {
	const options = { viewport: { width, height } };
	return { name: `${width}x${height}`, states: MAIN_STATES, options };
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

export const VARIANTS: Variant[] = [
	{ name: 'light', states: ALL_STATES, options: { colorScheme: 'light' } },
	{ name: 'dark', states: ALL_STATES, options: { colorScheme: 'dark' } },
	buildSizeVariant(320, 568),
	buildSizeVariant(820, 1180),
	buildSizeVariant(1180, 820),
	{
		name: 'large-text',
		states: MAIN_STATES,
		// Narrow enough for the compact layout, which large text selects on a phone.
		options: { viewport: { width: 349, height: 844 } },
		adjustPage: (page) => page.evaluate(enlargeText),
	},
	...['de-DE', 'ja-JP', 'en-IN'].map((locale) => ({
		name: locale,
		states: LOCALE_STATES,
		options: { locale },
	})),
];
