import { type ReactNode, useEffect } from 'react';

import { hide as hideSplashScreen } from 'expo-splash-screen';

import { AppStack } from '@/components/App/AppStack';
import { LoadErrorScreen } from '@/components/App/LoadErrorScreen';
import { LoadProgressScreen } from '@/components/App/LoadProgressScreen';
import { useAppFonts } from '@/components/App/useAppFonts';
import { useAppLifecycle } from '@/components/App/useAppLifecycle';
import { useAppState } from '@/hooks/useAppState';

/** Mounts no route until the records have loaded, so no screen can mistake them for empty. */
export function AppShell(): ReactNode {
	useAppLifecycle();
	const areFontsSettled = useAppFonts();
	const loadStatus = useAppState((state) => state.loadStatus);
	const isMigrating = useAppState((state) => state.migrationFraction !== undefined);
	const isSplashShown = !areFontsSettled || (loadStatus === 'loading' && !isMigrating);

	useEffect(() => {
		if (!isSplashShown) hideSplashScreen();
	}, [isSplashShown]);

	if (isSplashShown) return null;
	if (loadStatus === 'loading') return <LoadProgressScreen />;
	return loadStatus === 'ready' ? <AppStack /> : <LoadErrorScreen failure={loadStatus} />;
}
