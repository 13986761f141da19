import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TaskProgress } from '@/components/ui/TaskProgress';
import { useAppState } from '@/hooks/useAppState';

/** Replaces the splash screen while many records of an older format are migrated. */
export function LoadProgressScreen(): ReactNode {
	const fraction = useAppState((state) => state.migrationFraction ?? 0);
	return (
		<Screen>
			<ScrollContent>
				<EmptyState
					icon='database-sync-outline'
					title='Getting your records ready'
					message='This can take a moment after an update.'>
					<TaskProgress label='Updating' fraction={fraction} />
				</EmptyState>
			</ScrollContent>
		</Screen>
	);
}
