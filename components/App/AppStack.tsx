import type { ReactNode } from 'react';

import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { ScreenStateProvider } from '@/components/App/ScreenStateProvider';
import { useNoticeRouting } from '@/components/App/useNoticeRouting';
import { usePalette } from '@/context/ThemeContext';

export function AppStack(): ReactNode {
	const palette = usePalette();
	const isMotionReduced = useReducedMotion();
	useNoticeRouting();

	// No screen is a native modal, because one would cover `ConfirmDialog` on iOS.
	return (
		<Stack
			screenLayout={({ children }) => <ScreenStateProvider>{children}</ScreenStateProvider>}
			screenOptions={{
				headerShown: false,
				animation: isMotionReduced ? 'fade' : 'default',
				contentStyle: { backgroundColor: palette.background },
			}}>
			<Stack.Screen name='index' />
			<Stack.Screen
				name='(stack)/paywall'
				options={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
			/>
		</Stack>
	);
}
