import { type PropsWithChildren, type ReactNode, useLayoutEffect, useState } from 'react';

import { type NativeStackNavigationProp, useIsFocused, useNavigation } from 'expo-router';
import type { ParamListBase } from 'expo-router/react-navigation';
import { createStore } from 'zustand/vanilla';

import { useAppStore } from '@/context/AppContext';
import { ScreenStateContext } from '@/context/ScreenStateContext';

/** Passes state changes only to a visible screen, so that a save renders no covered one. */
export function ScreenStateProvider({ children }: PropsWithChildren): ReactNode {
	const { state } = useAppStore();
	const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
	const isFocused = useIsFocused();
	const [screenState] = useState(() => createStore(() => state.getState()));

	// A layout effect, so that no frame shows an uncovered screen with its old state.
	useLayoutEffect(() => {
		const copyState = (): void => screenState.setState(state.getState(), true);
		// iOS's back swipe uncovers a screen before it has the focus.
		if (!isFocused) return navigation.addListener('transitionStart', copyState);

		copyState();
		return state.subscribe(copyState);
	}, [state, screenState, navigation, isFocused]);

	return <ScreenStateContext value={screenState}>{children}</ScreenStateContext>;
}
