import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useColorScheme, View } from 'react-native';

import { StatusBar } from 'expo-status-bar';
import { colorScheme as nativeColorScheme, vars } from 'nativewind';

import { ThemeContext } from '@/context/ThemeContext';
import { useAppState } from '@/hooks/useAppState';
import { PALETTES } from '@/utils/theme';

const CSS_VARIABLES = { light: vars(PALETTES.light), dark: vars(PALETTES.dark) };

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
	const appearance = useAppState((state) => state.records.settings.appearance ?? 'system');
	const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
	const scheme = appearance === 'system' ? systemScheme : appearance;

	// The keyboard, the pickers and the share sheet follow the native color scheme.
	useEffect(() => nativeColorScheme.set(appearance), [appearance]);

	return (
		<ThemeContext value={scheme}>
			<StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
			<View className='flex-1 bg-background' style={CSS_VARIABLES[scheme]}>
				{children}
			</View>
		</ThemeContext>
	);
}
