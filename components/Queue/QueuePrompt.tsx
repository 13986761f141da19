import type { ReactNode } from 'react';

import { router } from 'expo-router';

import { NotificationOffer } from '@/components/Queue/NotificationOffer';
import { PromptCard } from '@/components/Queue/PromptCard';
import { usePrompt } from '@/components/Queue/usePrompt';
import { PermissionBanner } from '@/components/Settings/PermissionBanner';
import { useActions, useServices } from '@/context/AppContext';
import { BACKUP_HINT_INTERVAL_DAYS } from '@/domain/backup/backupHint';
import { useFormatter } from '@/hooks/useAppState';
import { useTask } from '@/hooks/useTask';
import type { IsoDate } from '@/types/records';

interface QueuePromptProps {
	/** The date of the next follow-up, when none is due today. */
	nextDate?: IsoDate;
}

export function QueuePrompt({ nextDate }: QueuePromptProps): ReactNode {
	const { updateSettings } = useActions();
	const { getNow } = useServices();
	const { formatCount } = useFormatter();
	const { runTask } = useTask();
	const prompt = usePrompt();

	function saveDismissal(field: 'importHintDismissedAt' | 'backupHintDismissedAt'): void {
		runTask(() => updateSettings({ [field]: getNow().toISOString() }));
	}

	switch (prompt?.kind) {
		case undefined:
			return null;
		case 'permission_denied':
			return <PermissionBanner />;
		case 'notifications':
			return <NotificationOffer nextDate={nextDate} />;
		case 'import':
			return (
				<PromptCard
					icon='file-refresh-outline'
					tone='info'
					title={`Last import ${formatCount(prompt.daysSinceImport, 'day')} ago`}
					message="Choose a newer file, so you don't chase an invoice that's been paid."
					acceptLabel='Update'
					onAccept={() => router.navigate({ pathname: '/import', params: { start: 'picker' } })}
					onDismiss={() => saveDismissal('importHintDismissedAt')}
				/>
			);
		case 'backup':
			return (
				<PromptCard
					icon='shield-alert-outline'
					tone='info'
					title='Time for a backup'
					message={`Your invoices are only on this device and haven't been backed up in ${BACKUP_HINT_INTERVAL_DAYS} days.`}
					acceptLabel='Back up now'
					onAccept={() => router.navigate('/settings/backup')}
					onDismiss={() => saveDismissal('backupHintDismissedAt')}
				/>
			);
	}
}
