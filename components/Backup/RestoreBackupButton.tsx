import type { ReactNode } from 'react';

import { useRestore } from '@/components/Backup/useRestore';
import { Button } from '@/components/ui/Button';
import { type QuietAction, QuietActions } from '@/components/ui/QuietActions';
import { TaskProgress } from '@/components/ui/TaskProgress';

interface RestoreBackupButtonProps {
	/** A primary button instead of a quiet action. */
	isPrimary?: boolean;
	onRestored?: () => void;
}

export function RestoreBackupButton({
	isPrimary = false,
	onRestored,
}: RestoreBackupButtonProps): ReactNode {
	const { isBusy, progress, restoreBackup } = useRestore(onRestored);
	if (progress) return <TaskProgress {...progress} />;

	const action: QuietAction = {
		label: 'Restore a backup',
		icon: 'backup-restore',
		isBusy,
		onPress: restoreBackup,
	};
	return isPrimary ? <Button {...action} /> : <QuietActions actions={[action]} />;
}
