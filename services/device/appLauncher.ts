import { openSettings, openURL } from 'expo-linking';
import { isAvailableAsync, sendSMSAsync } from 'expo-sms';

import type { AppLauncher, DraftResult, SmsDraft } from '@/services/services';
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

	/** An `sms:` URL would not do: Android's messaging app cuts its body at the first `&`. */
	async function openSmsDraft({ phoneNumber, text }: SmsDraft): Promise<DraftResult> {
		try {
			if (!(await isAvailableAsync())) return 'unavailable';
			const { result } = await sendSMSAsync(phoneNumber ? [phoneNumber] : [], text);
			return result === 'cancelled' ? 'cancelled' : 'opened';
		} catch (error) {
			// Android rejects without a default SMS app, and iOS when the text could not be sent.
			logger.logError('openSmsDraft', error);
			return 'unavailable';
		}
	}

	return { openUrl, openSmsDraft, openSystemSettings: openSettings };
}
