import { Platform } from 'react-native';

import * as Notifications from 'expo-notifications';
import * as z from 'zod';

import { canSchedule, type Notifier } from '@/services/notifier';
import type { ScheduledNotice } from '@/types/notices';

const CHANNEL_ID = 'reminders';

const noticeSchema = z.object({
	localId: z.string(),
	invoiceId: z.string(),
	kind: z.enum(['follow_up', 'promise']),
	fireAt: z.string(),
	text: z.string(),
});

/** Reads the notice from the payload, because an iOS trigger does not report its fire time. */
function parseNotice({ content }: Notifications.NotificationRequest): ScheduledNotice | undefined {
	return noticeSchema.safeParse(content.data).data;
}

async function createChannel(): Promise<void> {
	if (Platform.OS !== 'android') return;
	await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
		name: 'Reminders',
		description: 'Follow-ups that are due and payments promised for today',
		importance: Notifications.AndroidImportance.HIGH,
	});
}

async function hasPermission(): Promise<boolean> {
	const { granted } = await Notifications.getPermissionsAsync();
	return granted;
}

async function requestPermission(): Promise<boolean> {
	// Android 13 shows the prompt only after a channel exists.
	await createChannel();
	const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
	if (granted || !canAskAgain) return granted;

	const response = await Notifications.requestPermissionsAsync({
		ios: { allowAlert: true, allowSound: true },
	});
	return response.granted;
}

async function getScheduled(): Promise<ScheduledNotice[]> {
	const requests = await Notifications.getAllScheduledNotificationsAsync();
	return requests.flatMap((request) => parseNotice(request) ?? []);
}

async function scheduleNotice(notice: ScheduledNotice): Promise<void> {
	if (!canSchedule(notice, new Date())) return;

	// The permission can be granted in system settings, without `requestPermission`.
	await createChannel();
	await Notifications.scheduleNotificationAsync({
		identifier: notice.localId,
		content: { body: notice.text, sound: true, data: { ...notice } },
		trigger: {
			type: Notifications.SchedulableTriggerInputTypes.DATE,
			date: new Date(notice.fireAt),
			channelId: CHANNEL_ID,
		},
	});
}

async function cancelNotice(localId: string): Promise<void> {
	await Notifications.cancelScheduledNotificationAsync(localId);
}

async function cancelAllFor(invoiceId: string): Promise<void> {
	const pendingNotices = (await getScheduled()).filter((notice) => notice.invoiceId === invoiceId);
	await Promise.all(pendingNotices.map(({ localId }) => cancelNotice(localId)));

	const deliveredRequests = (await Notifications.getPresentedNotificationsAsync())
		.map(({ request }) => request)
		.filter((request) => parseNotice(request)?.invoiceId === invoiceId);
	await Promise.all(
		deliveredRequests.map(({ identifier }) => Notifications.dismissNotificationAsync(identifier)),
	);
}

async function cancelAll(): Promise<void> {
	await Notifications.cancelAllScheduledNotificationsAsync();
	await Notifications.dismissAllNotificationsAsync();
}

export function createDeviceNotifier(): Notifier {
	const handledTapKeys = new Set<string>();

	// Android shows no banner in the foreground unless the sound is on.
	Notifications.setNotificationHandler({
		handleNotification: () =>
			Promise.resolve({
				shouldShowBanner: true,
				shouldShowList: true,
				shouldPlaySound: true,
				shouldSetBadge: false,
			}),
	});

	function onTap(handler: (invoiceId: string) => void): () => void {
		// The tap that launches the app can reach both the listener and the getter.
		function handleResponse({ notification }: Notifications.NotificationResponse): void {
			Notifications.clearLastNotificationResponse();
			const tapKey = `${notification.request.identifier} ${notification.date}`;
			const notice = parseNotice(notification.request);
			if (!notice || handledTapKeys.has(tapKey)) return;

			handledTapKeys.add(tapKey);
			handler(notice.invoiceId);
		}

		const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
		const launchResponse = Notifications.getLastNotificationResponse();
		if (launchResponse) handleResponse(launchResponse);
		return () => subscription.remove();
	}

	return {
		requestPermission,
		hasPermission,
		getScheduled,
		schedule: scheduleNotice,
		cancel: cancelNotice,
		cancelAllFor,
		cancelAll,
		onTap,
	};
}
