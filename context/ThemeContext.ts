import { createContext, useContext } from 'react';

import { type ColorScheme, type Palette, PALETTES } from '@/utils/theme';

export const ThemeContext = createContext<ColorScheme>('light');

export function useThemeScheme(): ColorScheme {
	return useContext(ThemeContext);
}

export function usePalette(): Palette {
	return PALETTES[useThemeScheme()];
}
