import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import Animated, { FadeIn } from 'react-native-reanimated';

import { Touchable } from '@/components/ui/Touchable';
import { BACKDROP_COLOR } from '@/utils/theme';

interface BackdropProps {
	onPress: () => void;
}

/** Screen readers skip it: whatever it sits behind has its own close button. */
export function Backdrop({ onPress }: BackdropProps): ReactNode {
	return (
		<Animated.View entering={FadeIn.duration(150)} style={StyleSheet.absoluteFill}>
			<Touchable
				accessible={false}
				tabIndex={-1}
				onPress={onPress}
				style={{ flex: 1, backgroundColor: BACKDROP_COLOR }}
			/>
		</Animated.View>
	);
}
