// The part of Reanimated that the app uses. The package's own mock loads the whole library.
import { View } from 'react-native';

export const FadeIn = { duration: () => FadeIn };
export const FadeOut = { duration: () => FadeOut };
export const useReducedMotion = () => false;
export const useAnimatedProps = (getProps: () => object) => getProps();
export const useAnimatedStyle = (getStyle: () => object) => getStyle();
export const withTiming = (finalValue: number) => finalValue;
export const useSharedValue = (initialValue: number) => ({
	get: () => initialValue,
	set: () => undefined,
});

export default { View, createAnimatedComponent: (component: unknown) => component };
