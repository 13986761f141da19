import type { ReactNode } from 'react';
import { View } from 'react-native';

import { sumBy } from 'es-toolkit/math';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AGING_COLORS } from '@/components/Reports/agingColors';
import { useGrowthProgress } from '@/components/Reports/useGrowthProgress';
import { usePalette } from '@/context/ThemeContext';
import type { AgingBucket } from '@/domain/reports/aging';
import { MIN_BAR_PERCENT } from '@/utils/theme';

interface AgingBarProps {
	buckets: readonly Pick<AgingBucket, 'id' | 'outstandingMinor'>[];
}

/** Decorative: the rows below it are its legend and hold its values. */
export function AgingBar({ buckets }: AgingBarProps): ReactNode {
	const palette = usePalette();
	const progress = useGrowthProgress();
	const growthStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
	const totalMinor = sumBy(buckets, ({ outstandingMinor }) => outstandingMinor);
	const filledBuckets = buckets.filter(({ outstandingMinor }) => outstandingMinor > 0);

	return (
		<Animated.View aria-hidden style={[{ transformOrigin: 'left' }, growthStyle]}>
			<View className='h-4 flex-row gap-[3px]'>
				{filledBuckets.map(({ id, outstandingMinor }) => (
					<View
						key={id}
						className='rounded-[5px]'
						style={{
							flexGrow: Math.max(MIN_BAR_PERCENT, (100 * outstandingMinor) / totalMinor),
							backgroundColor: palette[AGING_COLORS[id]],
						}}
					/>
				))}
			</View>
		</Animated.View>
	);
}
