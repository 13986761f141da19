import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While enabled, Android's Back calls `onPress`. The last enabled handler takes precedence. */
export function useBackButton(onPress: () => void, isEnabled = true): void {
	const handleBackPress = useEffectEvent(() => {
		onPress();
		return true;
	});

	useEffect(() => {
		if (Platform.OS !== 'android' || !isEnabled) return undefined;
		const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
		return () => subscription.remove();
	}, [isEnabled]);
}
