import type { Config } from 'tailwindcss';

import { COLUMN_MAX_WIDTH, PALETTES } from './utils/theme';

/** `bg-surfaceMuted` reads the CSS variable `--surfaceMuted`, which `ThemeProvider` sets. */
const colors = Object.fromEntries(
	Object.keys(PALETTES.light).map((token) => [token, `var(--${token})`]),
);

export default {
	content: { relative: true, files: ['./AppRoot.tsx', './{app,components,context}/**/*.{ts,tsx}'] },
	presets: [require('nativewind/preset')],
	darkMode: 'class',
	theme: {
		colors: { ...colors, transparent: 'transparent' },
		// Android ignores the weight of a loaded font, so `AppText` selects a family for each weight.
		fontWeight: {},
		extend: {
			borderRadius: { input: '12px', button: '14px', card: '16px', sheet: '24px' },
			maxWidth: { column: `${COLUMN_MAX_WIDTH}px`, wide: '1120px' },
		},
	},
} satisfies Config;
