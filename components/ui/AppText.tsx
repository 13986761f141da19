import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { clsx } from 'clsx';

import { usePalette } from '@/context/ThemeContext';
import type { ColorToken } from '@/utils/theme';

const VARIANT_CLASSES = {
	display: 'font-bold text-[34px] leading-[40px] tracking-[-0.5px]',
	title: 'font-bold text-[26px] leading-[32px] tracking-[-0.3px]',
	heading: 'font-bold text-[20px] leading-[26px]',
	subheading: 'font-bold text-[17px] leading-[22px]',
	label: 'font-semibold text-[16px] leading-[22px]',
	amount: 'font-bold text-[16px] leading-[22px]',
	body: 'font-regular text-[16px] leading-[22px]',
	smallLabel: 'font-semibold text-[14px] leading-[20px]',
	caption: 'font-medium text-[14px] leading-[20px]',
	footnote: 'font-regular text-[13px] leading-[18px]',
	mono: 'font-mono text-[13px] leading-[20px]',
};

/** Headings start large, so they grow less with the system's text size. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
	display: 1.3,
	title: 1.4,
	heading: 1.6,
};
const DEFAULT_MAX_FONT_SCALE = 2;
const TABULAR_FIGURES: TextStyle['fontVariant'] = ['tabular-nums'];

export type TextVariant = keyof typeof VARIANT_CLASSES;

interface AppTextProps extends TextProps {
	variant?: TextVariant;
	color?: ColorToken;
}

export function AppText({
	variant = 'body',
	color = 'text',
	className,
	...textProps
}: AppTextProps): ReactNode {
	const palette = usePalette();
	const fontVariant = variant === 'amount' ? TABULAR_FIGURES : undefined;
	return (
		<Text
			className={clsx(VARIANT_CLASSES[variant], className)}
			style={{ color: palette[color], fontVariant }}
			maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
			{...textProps}
		/>
	);
}
