import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { RestoreBackupButton } from '@/components/Backup/RestoreBackupButton';
import { RecoveryScreen } from '@/components/Recovery/RecoveryScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { type QuietAction, QuietActions } from '@/components/ui/QuietActions';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useBackButton } from '@/components/ui/useBackButton';
import { useTask } from '@/hooks/useTask';

interface ErrorScreenProps {
	icon: IconName;
	title: string;
	message: string;
	/** Set it when Retry is unlikely to help. */
	isRecoveryPrimary?: boolean;
	onRetry: () => Promise<unknown>;
	/** Called once the records have been recovered, restored or erased. */
	onResolved?: () => void;
}

/** Shown in place of the stack, so it opens the recovery screen without the router. */
export function ErrorScreen({
	icon,
	title,
	message,
	isRecoveryPrimary = false,
	onRetry,
	onResolved,
}: ErrorScreenProps): ReactNode {
	const [isRecoveryOpen, setIsRecoveryOpen] = useState(false);
	const { isBusy, runTask } = useTask();
	const closeRecovery = (): void => setIsRecoveryOpen(false);
	useBackButton(closeRecovery, isRecoveryOpen);

	if (isRecoveryOpen) return <RecoveryScreen onBack={closeRecovery} onResolved={onResolved} />;

	const retryAction: QuietAction = {
		label: 'Retry',
		icon: 'refresh',
		isBusy,
		onPress: () => runTask(onRetry),
	};
	const recoveryAction: QuietAction = {
		label: 'Recover my records',
		icon: 'lifebuoy',
		onPress: () => setIsRecoveryOpen(true),
	};
	return (
		<Screen>
			<ScrollContent>
				<EmptyState icon={icon} tone='warning' title={title} message={message}>
					<View className='gap-3'>
						<Button {...(isRecoveryPrimary ? recoveryAction : retryAction)} />
						<QuietActions actions={[isRecoveryPrimary ? retryAction : recoveryAction]} />
						<RestoreBackupButton onRestored={onResolved} />
					</View>
				</EmptyState>
			</ScrollContent>
		</Screen>
	);
}
