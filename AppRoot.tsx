import '@/global.css';

import type { ReactNode } from 'react';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppProviders } from '@/components/App/AppProviders';
import type { AppDependencies } from '@/context/AppContext';

const routes = require.context('./app', true, /\.tsx$/);

// `AppShell` hides the splash screen once the records and the fonts have loaded.
void preventAutoHideAsync();

export function AppRoot({ services, store }: AppDependencies): ReactNode {
	return (
		<AppProviders services={services} store={store}>
			<ExpoRoot context={routes} />
		</AppProviders>
	);
}
