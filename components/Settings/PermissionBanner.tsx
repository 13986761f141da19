import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { TextButton } from '@/components/ui/TextButton';
import { useActions, useServices } from '@/context/AppContext';
import { useAppState } from '@/hooks/useAppState';
import { useTask } from '@/hooks/useTask';

/** Shown from a denied or revoked notification permission until it is granted or dismissed. */
export function PermissionBanner(): ReactNode {
	const { appLauncher } = useServices();
	const { dismissPermissionDenial } = useActions();
	const { runTask } = useTask();
	const isDenied = useAppState((state) => state.isNotificationPermissionDenied);
	if (!isDenied) return null;

	function handleOpenSettings(): void {
		runTask(() => appLauncher.openSystemSettings(), "Couldn't open system settings, try again");
	}

	return (
		<Banner
			icon='bell-off-outline'
			tone='warning'
			message="Notifications are off because the system doesn't allow them for Dueward.">
			<TextButton label='Open system settings' onPress={handleOpenSettings} />
			<TextButton label='Dismiss' color='textMuted' onPress={dismissPermissionDenial} />
		</Banner>
	);
}
