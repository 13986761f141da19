import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import Animated, { type CSSStyle, useReducedMotion } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { usePalette } from '@/context/ThemeContext';

interface PaidSealProps {
	isAnimated: boolean;
}

const SEAL_SIZE = 56;

const STAMP_STYLE: CSSStyle<ViewStyle> = {
	animationName: {
		'0%': { transform: [{ scale: 0.2 }, { rotate: '-60deg' }] },
		'65%': { transform: [{ scale: 1.15 }, { rotate: '6deg' }] },
		'100%': { transform: [{ scale: 1 }, { rotate: '0deg' }] },
	},
	animationDuration: 420,
	animationTimingFunction: 'ease-out',
};

const RIPPLE_STYLE: CSSStyle<ViewStyle> = {
	borderRadius: SEAL_SIZE / 2,
	opacity: 0,
	animationName: {
		from: { opacity: 0.4, transform: [{ scale: 0.4 }] },
		to: { opacity: 0, transform: [{ scale: 5 }] },
	},
	animationDuration: 650,
	animationTimingFunction: 'ease-out',
};

export function PaidSeal({ isAnimated }: PaidSealProps): ReactNode {
	const palette = usePalette();
	const isMotionReduced = useReducedMotion();
	const icon = <Icon name='check-decagram' size={SEAL_SIZE} color='success' />;
	if (!isAnimated || isMotionReduced) return icon;

	return (
		<View>
			<Animated.View
				style={[StyleSheet.absoluteFill, RIPPLE_STYLE, { backgroundColor: palette.success }]}
			/>
			<Animated.View style={STAMP_STYLE}>{icon}</Animated.View>
		</View>
	);
}
