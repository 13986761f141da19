import type { ReactNode } from 'react';

import type { BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { G, Rect, Text } from 'react-native-svg';

import { useGrowthProgress } from '@/components/Reports/useGrowthProgress';
import { usePalette } from '@/context/ThemeContext';
import { FONT_FAMILIES } from '@/utils/theme';

export type BarVariant = 'actual' | 'current' | 'estimate';

interface ChartBarProps {
	bar: BarChartRenderBarProps['bar'];
	valueText: string;
	variant: BarVariant;
}

const AnimatedRect = Animated.createAnimatedComponent(Rect);
const AnimatedGroup = Animated.createAnimatedComponent(G);

/** A period without money still shows where its bar would be. */
const MIN_BAR_HEIGHT = 3;
const MAX_CORNER_RADIUS = 6;
const VALUE_GAP = 7;

export function ChartBar({ bar, valueText, variant }: ChartBarProps): ReactNode {
	const { x, width, baselineY } = bar;
	const height = Math.max(bar.height, MIN_BAR_HEIGHT);
	const palette = usePalette();
	const progress = useGrowthProgress();
	const growthProps = useAnimatedProps(() => ({
		y: baselineY - height * progress.get(),
		height: height * progress.get(),
	}));
	const fadeProps = useAnimatedProps(() => ({ opacity: progress.get() }));

	const paints = {
		actual: { fill: palette.primary },
		current: { fill: palette.accent },
		estimate: { fill: palette.surfaceMuted, stroke: palette.primary, strokeDasharray: [3, 2] },
	};
	return (
		<>
			<AnimatedRect
				x={x}
				width={width}
				rx={Math.min(MAX_CORNER_RADIUS, height / 2)}
				animatedProps={growthProps}
				{...(bar.value > 0 ? paints[variant] : { fill: palette.border })}
			/>
			<AnimatedGroup animatedProps={fadeProps}>
				<Text
					x={x + width / 2}
					y={baselineY - height - VALUE_GAP}
					textAnchor='middle'
					fontFamily={FONT_FAMILIES.semibold}
					fontSize={13}
					fill={palette.text}>
					{valueText}
				</Text>
			</AnimatedGroup>
		</>
	);
}
