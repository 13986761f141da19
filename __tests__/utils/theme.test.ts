import { type ColorToken, PALETTES, TONE_COLORS } from '@/utils/theme';

interface ColorPair {
	foreground: ColorToken;
	background: ColorToken;
}

function buildPairs(foregrounds: ColorToken[], backgrounds: ColorToken[]): ColorPair[] {
	return backgrounds.flatMap((background) =>
		foregrounds.map((foreground) => ({ foreground, background })),
	);
}

const TEXT_PAIRS: ColorPair[] = [
	// Screens, cards, sheets and dialogs.
	...buildPairs(
		['text', 'textMuted', 'info', 'warning', 'danger', 'success'],
		['background', 'surface'],
	),
	// Badges, chips, banners, and primary and secondary buttons.
	...Object.values(TONE_COLORS),
	// The message and the buttons of a banner.
	...buildPairs(['text', 'textMuted', 'info'], ['infoSurface', 'warningSurface', 'successSurface']),
	// The totals card and the Paywall's headline.
	...buildPairs(['onSummary', 'successOnSummary', 'accent'], ['summary']),
	// Toasts.
	...buildPairs(['background'], ['text', 'danger']),
	// The danger button.
	{ foreground: 'onPrimary', background: 'danger' },
];

/** Icons in a text color are covered by `TEXT_PAIRS`. */
const BORDER_AND_ICON_PAIRS = buildPairs(['borderStrong', 'primary'], ['background', 'surface']);

/** https://www.w3.org/TR/WCAG22/#dfn-relative-luminance */
function getRelativeLuminance(hexColor: string): number {
	function getLinearChannel(startIndex: number): number {
		const channel = parseInt(hexColor.slice(startIndex, startIndex + 2), 16) / 255;
		return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
	}
	return 0.2126 * getLinearChannel(1) + 0.7152 * getLinearChannel(3) + 0.0722 * getLinearChannel(5);
}

function getContrastRatio(firstColor: string, secondColor: string): number {
	const luminances = [firstColor, secondColor].map(getRelativeLuminance);
	return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe('getContrastRatio', () => {
	it.each([
		['#000000', 21],
		['#767676', 4.54],
	])('should rate %s on white as %d', (color, expectedRatio) => {
		expect(getContrastRatio(color, '#FFFFFF')).toBeCloseTo(expectedRatio);
	});
});

describe.each(Object.entries(PALETTES))('%s palette', (_scheme, palette) => {
	it.each(TEXT_PAIRS)(
		'should give $foreground text on $background a contrast of 4.5',
		({ foreground, background }) => {
			expect(getContrastRatio(palette[foreground], palette[background])).toBeGreaterThanOrEqual(
				4.5,
			);
		},
	);

	it.each(BORDER_AND_ICON_PAIRS)(
		'should give a $foreground border or icon on $background a contrast of 3',
		({ foreground, background }) => {
			expect(getContrastRatio(palette[foreground], palette[background])).toBeGreaterThanOrEqual(3);
		},
	);
});
