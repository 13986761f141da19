import type { ReactNode } from 'react';

import { AppText, type TextVariant } from '@/components/ui/AppText';
import type { ColorToken } from '@/utils/theme';

interface LargeAmountProps {
	text: string;
	color?: ColorToken;
}

/** Returns the largest style in which `text` fits a card on a 320-point screen. */
function selectTextVariant(text: string): TextVariant {
	if (text.length <= 13) return 'display';
	return text.length <= 17 ? 'title' : 'heading';
}

/** Already sized to fill its line, so it does not grow with the system's text size. */
export function LargeAmount({ text, color }: LargeAmountProps): ReactNode {
	return (
		<AppText variant={selectTextVariant(text)} color={color} maxFontSizeMultiplier={1}>
			{text}
		</AppText>
	);
}
