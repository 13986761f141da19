import { View } from 'react-native';

const layoutAnimation = { duration: () => layoutAnimation };

/** The part of Reanimated that the app uses. The package's own mock loads the whole library. */
export const mockReanimated = {
	__esModule: true,
	default: { View },
	FadeIn: layoutAnimation,
	ZoomIn: layoutAnimation,
	useReducedMotion: () => false,
};
