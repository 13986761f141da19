import { type ReactNode, useEffect } from 'react';

import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { ErrorScreen } from '@/components/App/ErrorScreen';
import { useServices } from '@/context/AppContext';

/** Replaces the stack after an error during rendering. */
export function UnexpectedErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
	const { logger } = useServices();
	useEffect(() => logger.logError('renderScreen', error), [logger, error]);
	useEffect(() => hideSplashScreen(), []);
	return (
		<ErrorScreen
			icon='alert-circle-outline'
			title='Something went wrong'
			message='Everything you saved is still on this device. If this keeps happening, recover your records.'
			onRetry={retry}
			onResolved={() => void retry()}
		/>
	);
}
