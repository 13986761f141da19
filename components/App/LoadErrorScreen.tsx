import type { ReactNode } from 'react';

import { ErrorScreen } from '@/components/App/ErrorScreen';
import { READ_FAILED_MESSAGE } from '@/components/Recovery/recoveryTexts';
import { useActions } from '@/context/AppContext';
import type { LoadFailure } from '@/db/repository';

interface LoadErrorScreenProps {
	failure: LoadFailure;
}

const FAILURE_MESSAGES: Record<LoadFailure, string> = {
	read_failed: READ_FAILED_MESSAGE,
	corrupt:
		'Part of the saved data is missing or damaged. See what can be recovered before anything changes.',
	newer_format: 'They were saved by a newer version of Dueward. Update the app to open them.',
	unexpected: 'Something went wrong. Nothing has been changed or deleted.',
};

export function LoadErrorScreen({ failure }: LoadErrorScreenProps): ReactNode {
	const { loadApp, refreshApp } = useActions();
	return (
		<ErrorScreen
			icon='database-alert-outline'
			title="Couldn't open your invoices"
			message={FAILURE_MESSAGES[failure]}
			isRecoveryPrimary={failure === 'corrupt'}
			onRetry={() => loadApp().then(refreshApp)}
		/>
	);
}
