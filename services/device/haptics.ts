import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

import type { Haptics } from '@/services/services';

/** Feedback is optional, so a device without a vibration motor is not an error. */
function playFeedback(type: NotificationFeedbackType): void {
	notificationAsync(type).catch(() => undefined);
}

export const deviceHaptics: Haptics = {
	notifySuccess: () => playFeedback(NotificationFeedbackType.Success),
	notifyError: () => playFeedback(NotificationFeedbackType.Error),
};
