import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

import type { Haptics } from '@/services/services';
import type { Logger } from '@/types/logger';

export function createDeviceHaptics(logger: Logger): Haptics {
	function playFeedback(type: NotificationFeedbackType): void {
		notificationAsync(type).catch((error: unknown) => logger.logError('playFeedback', error));
	}

	return {
		notifySuccess: () => playFeedback(NotificationFeedbackType.Success),
		notifyError: () => playFeedback(NotificationFeedbackType.Error),
	};
}
