import { openSettings, openURL } from 'expo-linking';

import type { AppLauncher } from '@/services/services';

/** `canOpenURL` would need every scheme declared in the native configuration. */
async function openUrl(url: string): Promise<boolean> {
	try {
		await openURL(url);
		return true;
	} catch {
		return false;
	}
}

export const deviceAppLauncher: AppLauncher = { openUrl, openSystemSettings: openSettings };
