import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { clsx } from 'clsx';
import Animated, { type CSSStyle, useReducedMotion } from 'react-native-reanimated';

import { usePalette } from '@/context/ThemeContext';
import { BAR_GROWTH_DURATION_MS, type ColorToken, MIN_BAR_PERCENT } from '@/utils/theme';

interface ProgressBarProps {
	value: number;
	total: number;
	color: ColorToken;
	className?: string;
	trackClassName?: string;
}

// The fill slides in, because an animated width would run layout on every frame.
const GROWTH_STYLE: CSSStyle<ViewStyle> = {
	animationName: { from: { transform: [{ translateX: '-100%' }] } },
	animationDuration: BAR_GROWTH_DURATION_MS,
	animationTimingFunction: 'ease-out',
	transitionProperty: 'transform',
	transitionDuration: BAR_GROWTH_DURATION_MS,
};

/** Grows when it mounts and when `value` changes. Decorative: the text beside it has the values. */
export function ProgressBar({
	value,
	total,
	color,
	className,
	trackClassName = 'bg-surfaceMuted',
}: ProgressBarProps): ReactNode {
	const palette = usePalette();
	const isMotionReduced = useReducedMotion();
	const filledPercent = value > 0 ? Math.max(MIN_BAR_PERCENT, (100 * value) / total) : 0;
	return (
		<View aria-hidden className={clsx('h-2 overflow-hidden rounded-full', className)}>
			<View className={clsx('absolute inset-0', trackClassName)} />
			<Animated.View
				style={[
					{
						flex: 1,
						transform: [{ translateX: `${filledPercent - 100}%` }],
						borderRadius: 4,
						backgroundColor: palette[color],
					},
					!isMotionReduced && GROWTH_STYLE,
				]}
			/>
		</View>
	);
}
