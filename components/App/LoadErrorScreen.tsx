import type { ReactNode } from 'react';

import { RestoreBackupButton } from '@/components/Backup/RestoreBackupButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useActions } from '@/context/AppContext';
import type { LoadFailure } from '@/db/repository';
import { useTask } from '@/hooks/useTask';

interface LoadErrorScreenProps {
	failure: LoadFailure;
}

const FAILURE_MESSAGES: Record<LoadFailure, string> = {
	read_failed: "The device's storage didn't respond. Nothing has been changed or deleted.",
	corrupt: 'Part of the saved data is missing or damaged. Try again, or restore a backup.',
	newer_format: 'They were saved by a newer version of Dueward. Update the app to open them.',
	unexpected: 'Something went wrong. Nothing has been changed or deleted.',
};

export function LoadErrorScreen({ failure }: LoadErrorScreenProps): ReactNode {
	const { loadApp, refreshApp } = useActions();
	const { isBusy, runTask } = useTask();
	return (
		<Screen>
			<ScrollContent>
				<EmptyState
					icon='database-alert-outline'
					tone='danger'
					title="Couldn't open your invoices"
					message={FAILURE_MESSAGES[failure]}>
					<Button
						label='Retry'
						isBusy={isBusy}
						onPress={() => runTask(() => loadApp().then(refreshApp))}
					/>
					<RestoreBackupButton />
				</EmptyState>
			</ScrollContent>
		</Screen>
	);
}
