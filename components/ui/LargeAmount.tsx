import type { ReactNode } from 'react';

import { AppText, type TextVariant } from '@/components/ui/AppText';
import { useLayout } from '@/hooks/useLayout';
import type { ColorToken } from '@/utils/theme';

interface LargeAmountProps {
	text: string;
	color?: ColorToken;
}

/** Returns the largest style in which `text` fits a card. A narrow one also holds a second value. */
function selectTextVariant(text: string, isNarrow: boolean): TextVariant {
	if (text.length <= 13 && !isNarrow) return 'display';
	return text.length <= 17 ? 'title' : 'heading';
}

export function LargeAmount({ text, color }: LargeAmountProps): ReactNode {
	const { isCompact, isTextLarge } = useLayout();
	return (
		<AppText variant={selectTextVariant(text, isCompact && !isTextLarge)} color={color}>
			{text}
		</AppText>
	);
}
