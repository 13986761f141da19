const LIGHT_PALETTE = {
	background: '#F3EDE2',
	surface: '#FBF8F1',
	surfaceMuted: '#EADDC7',
	border: '#DFD0B6',
	borderStrong: '#9A7E62',
	text: '#3F2A19',
	textMuted: '#73533A',
	primary: '#8B5E3C',
	onPrimary: '#FFFBF3',
	accent: '#E9C46A',
	onAccent: '#3F2A19',
	info: '#0B57A9',
	infoSurface: '#DDE8F3',
	warning: '#7A5200',
	warningSurface: '#F7E7BC',
	danger: '#A3271C',
	dangerSurface: '#F7DDD5',
	success: '#1C6B3F',
	successSurface: '#D9EBD9',
	summary: '#6B4428',
	onSummary: '#FFFBF3',
	successOnSummary: '#BFEBCB',
	aging0: '#5C9B74',
	aging1: '#E0B13F',
	aging2: '#DD8435',
	aging3: '#C2492F',
	aging4: '#7E2118',
};

export type ColorToken = keyof typeof LIGHT_PALETTE;
export type Palette = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_PALETTE: Palette = {
	background: '#0D3B66',
	surface: '#194A78',
	surfaceMuted: '#375A7F',
	border: '#2F5D89',
	borderStrong: '#8AA9C8',
	text: '#F3EDE2',
	textMuted: '#C6D5E4',
	primary: '#43B3E5',
	onPrimary: '#07233F',
	accent: '#E9C46A',
	onAccent: '#07233F',
	info: '#9BDAF6',
	infoSurface: '#0B3358',
	warning: '#F1D48C',
	warningSurface: '#0B3358',
	danger: '#FFB4A8',
	dangerSurface: '#0B3358',
	success: '#93E0B2',
	successSurface: '#0B3358',
	summary: '#082B4D',
	onSummary: '#F3EDE2',
	successOnSummary: '#93E0B2',
	aging0: '#7FD3A3',
	aging1: '#F1D48C',
	aging2: '#F5A860',
	aging3: '#F5806B',
	aging4: '#E0577A',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

export type Tone = 'neutral' | 'primary' | 'accent' | 'info' | 'warning' | 'danger' | 'success';

export const TONE_COLORS: Record<Tone, { foreground: ColorToken; background: ColorToken }> = {
	neutral: { foreground: 'text', background: 'surfaceMuted' },
	primary: { foreground: 'onPrimary', background: 'primary' },
	accent: { foreground: 'onAccent', background: 'accent' },
	info: { foreground: 'info', background: 'infoSurface' },
	warning: { foreground: 'warning', background: 'warningSurface' },
	danger: { foreground: 'danger', background: 'dangerSurface' },
	success: { foreground: 'success', background: 'successSurface' },
};

/** Dims the screen behind a sheet or a dialog. */
export const BACKDROP_COLOR = 'rgba(12, 10, 8, 0.55)';

export const SHADOWS = {
	card: '0 1px 3px rgba(40, 24, 10, 0.06)',
	floating: '0 6px 16px rgba(20, 12, 5, 0.28)',
};

/** One family per weight: Android ignores `fontWeight` for a font that is loaded at run time. */
export const FONT_FAMILIES = {
	regular: 'Figtree_400Regular',
	medium: 'Figtree_500Medium',
	semibold: 'Figtree_600SemiBold',
	bold: 'Figtree_700Bold',
	mono: 'SpaceMono_400Regular',
};

/** Window width in points from which screens use two columns. */
export const TABLET_MIN_WIDTH = 768;

/** Maximum width in points of forms, sheets and other single-column content. */
export const COLUMN_MAX_WIDTH = 560;

/** Keeps a small non-zero value visible in a horizontal bar. */
export const MIN_BAR_PERCENT = 2.5;

export const BAR_GROWTH_DURATION_MS = 400;
