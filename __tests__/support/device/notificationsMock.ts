import { Platform } from 'react-native';

import type { NotificationBehavior } from 'expo-notifications';

import type { NotificationPermission } from '@/dev/notifier.fake';

interface Request {
	identifier: string;
	content: { body?: string; data?: object };
}

interface RequestInput extends Request {
	trigger: { date: Date; channelId?: string };
}

interface Notification {
	date: number;
	request: Request;
}

interface Response {
	notification: Notification;
}

interface ForegroundHandler {
	handleNotification: () => Promise<NotificationBehavior>;
}

/** Follows expo-notifications on iOS and on Android 13 or later. */
export function createNotificationsMock() {
	const isAndroid = Platform.OS === 'android';
	const channelIds = new Set<string>();
	const pendingRequests = new Map<string, RequestInput>();
	const deliveredNotifications = new Map<string, Notification>();
	const listeners = new Set<(response: Response) => void>();
	let lastResponse: Response | null = null;
	let foregroundHandler: ForegroundHandler | undefined;
	let permission: NotificationPermission = 'undetermined';
	let promptAnswer: NotificationPermission = 'granted';
	let promptCount = 0;

	async function getPermissionsAsync() {
		const granted = permission === 'granted';
		// Android reports `denied` before the first prompt too.
		const status = isAndroid && !granted ? 'denied' : permission;
		return { status, granted, canAskAgain: permission !== 'denied' };
	}

	const packageExports = {
		AndroidImportance: { HIGH: 6 },
		SchedulableTriggerInputTypes: { DATE: 'date' },
		setNotificationHandler(handler: ForegroundHandler) {
			foregroundHandler = handler;
		},
		setNotificationChannelAsync: async (channelId: string) => channelIds.add(channelId),
		getPermissionsAsync,
		async requestPermissionsAsync() {
			if (permission === 'undetermined' && (!isAndroid || channelIds.size > 0)) {
				promptCount += 1;
				permission = promptAnswer;
			}
			return getPermissionsAsync();
		},
		async scheduleNotificationAsync(request: RequestInput) {
			const { identifier, trigger } = request;
			// Android discards a past date. iOS truncates to seconds and rejects the interval.
			const intervalMs = trigger.date.getTime() - Date.now();
			if (!isAndroid && intervalMs < 1000) throw new Error('time interval must be greater than 0');
			if (intervalMs > 0) pendingRequests.set(identifier, request);
			return identifier;
		},
		// iOS does not report the date of a trigger.
		getAllScheduledNotificationsAsync: async () =>
			[...pendingRequests.values()].map(({ identifier, content }) => ({ identifier, content })),
		cancelScheduledNotificationAsync: async (identifier: string) =>
			pendingRequests.delete(identifier),
		cancelAllScheduledNotificationsAsync: async () => pendingRequests.clear(),
		getPresentedNotificationsAsync: async () => [...deliveredNotifications.values()],
		dismissNotificationAsync: async (identifier: string) =>
			deliveredNotifications.delete(identifier),
		dismissAllNotificationsAsync: async () => deliveredNotifications.clear(),
		getLastNotificationResponse: () => lastResponse,
		clearLastNotificationResponse() {
			lastResponse = null;
		},
		addNotificationResponseReceivedListener(listener: (response: Response) => void) {
			listeners.add(listener);
			// The tap that launched the app reaches both the getter and the listener.
			if (lastResponse) void Promise.resolve(lastResponse).then(listener);
			return { remove: () => listeners.delete(listener) };
		},
	};

	function getPendingRequests(): RequestInput[] {
		return [...pendingRequests.values()].sort(
			(first, second) => first.trigger.date.getTime() - second.trigger.date.getTime(),
		);
	}

	/** Moves a pending request, by default the soonest, to the notification center. */
	function deliverNotice(identifier = getPendingRequests()[0]?.identifier ?? ''): Notification {
		const request = pendingRequests.get(identifier);
		if (!request) throw new RangeError(`identifier ${identifier} is not scheduled`);
		const notification = { date: request.trigger.date.getTime(), request };
		pendingRequests.delete(identifier);
		deliveredNotifications.set(identifier, notification);
		return notification;
	}

	return {
		packageExports,
		getPendingRequests,
		getDeliveredIds: () => [...deliveredNotifications.keys()],
		getPromptCount: () => promptCount,
		getForegroundBehavior: async () => foregroundHandler?.handleNotification(),
		denyNextPrompt() {
			promptAnswer = 'denied';
		},
		/** Changes the permission in system settings. */
		setPermission(nextPermission: NotificationPermission) {
			permission = nextPermission;
		},
		deliverNotice,
		/** Delivers a pending request and taps it. */
		fireNotice(identifier?: string) {
			const response = { notification: deliverNotice(identifier) };
			deliveredNotifications.delete(response.notification.request.identifier);
			lastResponse = response;
			listeners.forEach((listener) => listener(response));
		},
	};
}
