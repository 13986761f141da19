import { openSettings, openURL } from 'expo-linking';

import type { AppLauncher } from '@/services/services';
import type { Logger } from '@/types/logger';

export function createDeviceAppLauncher(logger: Logger): AppLauncher {
	/** `canOpenURL` would need every scheme declared in the native configuration. */
	async function openUrl(url: string): Promise<boolean> {
		try {
			await openURL(url);
			return true;
		} catch {
			// The platform's error quotes `url`, which holds the client's address and the message.
			logger.logError('openUrl', new Error(`no app opened scheme ${url.split(':')[0]}`));
			return false;
		}
	}

	return { openUrl, openSystemSettings: openSettings };
}
