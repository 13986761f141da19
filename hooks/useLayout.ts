import { useWindowDimensions } from 'react-native';

import { TABLET_MIN_WIDTH } from '@/utils/theme';

/** Below this width, in points at the default text size, two fields do not fit side by side. */
const COMPACT_MAX_WIDTH = 350;
const LARGE_FONT_SCALE = 1.5;

interface Layout {
	isTablet: boolean;
	/** True on a small phone or with large text. */
	isCompact: boolean;
	isTextLarge: boolean;
}

export function useLayout(): Layout {
	const { width, fontScale } = useWindowDimensions();
	const isTablet = width >= TABLET_MIN_WIDTH;
	const columnWidth = isTablet ? width / 2 : width;
	return {
		isTablet,
		isCompact: columnWidth / fontScale < COMPACT_MAX_WIDTH,
		isTextLarge: fontScale >= LARGE_FONT_SCALE,
	};
}
