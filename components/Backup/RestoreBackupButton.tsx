import type { ReactNode } from 'react';

import { useRestore } from '@/components/Backup/useRestore';
import { Button } from '@/components/ui/Button';
import { TaskProgress } from '@/components/ui/TaskProgress';

interface RestoreBackupButtonProps {
	onRestored?: () => void;
}

export function RestoreBackupButton({ onRestored }: RestoreBackupButtonProps): ReactNode {
	const { isBusy, progress, restoreBackup } = useRestore(onRestored);
	if (progress) return <TaskProgress {...progress} />;

	return (
		<Button
			label='Restore a backup'
			variant='secondary'
			icon='backup-restore'
			isBusy={isBusy}
			onPress={restoreBackup}
		/>
	);
}
