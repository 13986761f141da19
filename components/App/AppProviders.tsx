import { type ReactNode, useMemo } from 'react';

import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { DialogProvider } from '@/components/App/DialogProvider';
import { ThemeProvider } from '@/components/App/ThemeProvider';
import { ToastProvider } from '@/components/App/ToastProvider';
import { AppContext, type AppDependencies } from '@/context/AppContext';

interface AppProvidersProps extends AppDependencies {
	children: ReactNode;
}

export function AppProviders({ services, store, children }: AppProvidersProps): ReactNode {
	const dependencies = useMemo(() => ({ services, store }), [services, store]);
	return (
		<GestureHandlerRootView>
			<KeyboardProvider>
				<AppContext value={dependencies}>
					<ThemeProvider>
						<ToastProvider>
							<DialogProvider>{children}</DialogProvider>
						</ToastProvider>
					</ThemeProvider>
				</AppContext>
			</KeyboardProvider>
		</GestureHandlerRootView>
	);
}
