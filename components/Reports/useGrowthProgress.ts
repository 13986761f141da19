import { useEffect } from 'react';

import {
	type SharedValue,
	useReducedMotion,
	useSharedValue,
	withTiming,
} from 'react-native-reanimated';

import { BAR_GROWTH_DURATION_MS } from '@/utils/theme';

/** Rises from 0 to 1 after mounting. Under Reduce Motion it starts at 1. */
export function useGrowthProgress(): SharedValue<number> {
	const progress = useSharedValue(useReducedMotion() ? 1 : 0);
	useEffect(() => progress.set(withTiming(1, { duration: BAR_GROWTH_DURATION_MS })), [progress]);
	return progress;
}
