import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { getMaxNumberFontScale } from '@/components/ui/fontScale';
import { usePalette } from '@/context/ThemeContext';
import { type ColorToken, FONT_FAMILIES } from '@/utils/theme';

const { regular, medium, semibold, bold, mono } = FONT_FAMILIES;

const VARIANTS = {
	display: { fontFamily: bold, fontSize: 34, lineHeight: 40, letterSpacing: -0.5 },
	title: { fontFamily: bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.3 },
	heading: { fontFamily: bold, fontSize: 20, lineHeight: 26 },
	subheading: { fontFamily: bold, fontSize: 17, lineHeight: 22 },
	label: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
	amount: { fontFamily: bold, fontSize: 16, lineHeight: 22, fontVariant: ['tabular-nums'] },
	body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
	smallLabel: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
	caption: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
	badge: { fontFamily: semibold, fontSize: 13, lineHeight: 20 },
	footnote: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
	mono: { fontFamily: mono, fontSize: 13, lineHeight: 20 },
} satisfies Record<string, TextStyle>;

// Not class names, because NativeWind resolves those again for each instance.
const VARIANT_STYLES = StyleSheet.create(VARIANTS);

/** Headings start large, so they grow less with the system's text size. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
	display: 1.3,
	title: 1.4,
	heading: 1.6,
};
const DEFAULT_MAX_FONT_SCALE = 2;

export type TextVariant = keyof typeof VARIANTS;

interface AppTextProps extends Omit<TextProps, 'style'> {
	variant?: TextVariant;
	color?: ColorToken;
}

export const AppText = memo(function AppText({
	variant = 'body',
	color = 'text',
	...textProps
}: AppTextProps): ReactNode {
	const palette = usePalette();
	const maxFontScale = Math.min(
		MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE,
		getMaxNumberFontScale(textProps.children, VARIANTS[variant].fontSize),
	);
	return (
		<Text
			style={[VARIANT_STYLES[variant], { color: palette[color] }]}
			maxFontSizeMultiplier={maxFontScale}
			{...textProps}
		/>
	);
});
