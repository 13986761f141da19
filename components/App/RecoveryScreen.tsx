import { type ReactNode, useEffect } from 'react';

import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useServices } from '@/context/AppContext';

/** Replaces the stack after an error during rendering. */
export function RecoveryScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
	const { logger } = useServices();
	useEffect(() => logger.logError('renderScreen', error), [logger, error]);
	useEffect(() => hideSplashScreen(), []);
	return (
		<Screen>
			<ScrollContent>
				<EmptyState
					icon='alert-circle-outline'
					tone='danger'
					title='Something went wrong'
					message='Everything you saved is still on this device.'>
					<Button label='Retry' onPress={() => void retry()} />
				</EmptyState>
			</ScrollContent>
		</Screen>
	);
}
