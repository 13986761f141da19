import { Dimensions } from 'react-native';

/**
 * react-native-web always reports a `fontScale` of 1. The returned function overrides it, which
 * selects the layouts for large text. Call this before the first render, so that its listener runs
 * before those of the components.
 */
export function createFontScaleSetter(): (fontScale: number) => void {
	let currentFontScale = 1;
	Dimensions.addEventListener('change', (dimensions) => {
		dimensions.window.fontScale = currentFontScale;
	});

	return (fontScale) => {
		currentFontScale = fontScale;
		visualViewport?.dispatchEvent(new Event('resize'));
	};
}
