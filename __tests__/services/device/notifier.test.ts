import { Platform } from 'react-native';

import * as Notifications from 'expo-notifications';

import { createDeviceNotifier } from '@/services/device/notifier';
import type { Notifier } from '@/services/notifier';
import type { ScheduledNotice } from '@/types/notices';

const mockPendingRequests = new Map<string, object>();
const mockTapListeners = new Set<(response: object) => void>();
let mockDeliveredNotifications: object[];
let mockLastResponse: object | null;
let mockForegroundHandler: { handleNotification: () => Promise<object> };
const mockGetPermissions = jest.fn<Promise<object>, []>();
const mockRequestPermissions = jest.fn<Promise<object>, []>();

jest.mock('expo-notifications', () => ({
	AndroidImportance: { HIGH: 6 },
	SchedulableTriggerInputTypes: { DATE: 'date' },
	setNotificationHandler: (handler: typeof mockForegroundHandler) => {
		mockForegroundHandler = handler;
	},
	setNotificationChannelAsync: jest.fn(),
	dismissNotificationAsync: jest.fn(),
	getPermissionsAsync: () => mockGetPermissions(),
	requestPermissionsAsync: () => mockRequestPermissions(),
	// Like iOS, the mock does not report the date of a trigger.
	scheduleNotificationAsync: jest.fn(
		({ identifier, content }: Notifications.NotificationRequest) => {
			mockPendingRequests.set(identifier, {
				identifier,
				content,
				trigger: { type: 'timeInterval' },
			});
		},
	),
	getAllScheduledNotificationsAsync: async () => [...mockPendingRequests.values()],
	cancelScheduledNotificationAsync: async (id: string) => mockPendingRequests.delete(id),
	getPresentedNotificationsAsync: async () => mockDeliveredNotifications,
	getLastNotificationResponse: () => mockLastResponse,
	clearLastNotificationResponse: () => {
		mockLastResponse = null;
	},
	addNotificationResponseReceivedListener: (listener: (response: object) => void) => {
		mockTapListeners.add(listener);
		return { remove: () => mockTapListeners.delete(listener) };
	},
}));

function buildNotice(overrides: Partial<ScheduledNotice> = {}): ScheduledNotice {
	return {
		localId: 'notice-1',
		invoiceId: 'invoice-1',
		kind: 'follow_up',
		fireAt: '2027-03-02T09:00:00.000Z',
		text: 'INV-001: Follow-up due',
		...overrides,
	};
}

function buildNotification(notice: ScheduledNotice): object {
	const request = { identifier: notice.localId, content: { data: notice } };
	return { date: Date.parse(notice.fireAt), request };
}

function emitTap(notification: object): void {
	mockTapListeners.forEach((listener) => listener({ notification }));
}

describe('createDeviceNotifier', () => {
	const handleTap = jest.fn();
	let notifier: Notifier;

	beforeEach(() => {
		jest.useFakeTimers({ now: new Date('2027-03-01T12:00:00Z') });
		jest.clearAllMocks();
		mockPendingRequests.clear();
		mockTapListeners.clear();
		mockDeliveredNotifications = [];
		mockLastResponse = null;
		// Android reports `denied` before the first prompt.
		mockGetPermissions.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: true });
		notifier = createDeviceNotifier();
	});

	describe('permission', () => {
		it.each([true, false])('should return the prompt result %s', async (granted) => {
			mockRequestPermissions.mockResolvedValue({ granted });

			expect(await notifier.requestPermission()).toBe(granted);
		});

		it('should not prompt after a permanent denial', async () => {
			mockGetPermissions.mockResolvedValue({ granted: false, canAskAgain: false });

			await notifier.requestPermission();

			expect(mockRequestPermissions).not.toHaveBeenCalled();
		});

		it('should not prompt when it only reads the permission', async () => {
			await notifier.hasPermission();

			expect(mockRequestPermissions).not.toHaveBeenCalled();
		});

		it('should create the channel that the Android prompt requires', async () => {
			const createChannel = jest.mocked(Notifications.setNotificationChannelAsync);
			mockRequestPermissions.mockImplementation(async () => ({
				granted: Platform.OS === 'ios' || createChannel.mock.calls.length > 0,
			}));

			expect(await notifier.requestPermission()).toBe(true);
		});
	});

	describe('scheduling', () => {
		it('should schedule the text at the fire time', async () => {
			await notifier.schedule(buildNotice());

			expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
				identifier: 'notice-1',
				content: { body: 'INV-001: Follow-up due', sound: true, data: buildNotice() },
				trigger: { type: 'date', date: new Date('2027-03-02T09:00:00Z'), channelId: 'reminders' },
			});
		});

		it('should return a scheduled notice unchanged', async () => {
			const notice = buildNotice({ kind: 'promise', text: ' № "7": Payment promised today' });

			await notifier.schedule(notice);

			expect(await notifier.getScheduled()).toStrictEqual([notice]);
		});

		it.each(['2027-02-28T09:00:00.000Z', '2027-03-01T12:00:00.000Z', '2027-03-01T12:00:00.900Z'])(
			'should skip fireAt %s, which has passed or is about to',
			async (fireAt) => {
				await notifier.schedule(buildNotice({ fireAt }));

				expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
			},
		);

		it('should omit a pending request that is not a notice', async () => {
			mockPendingRequests.set('other', { identifier: 'other', content: { data: null } });

			expect(await notifier.getScheduled()).toEqual([]);
		});

		it('should show a banner for a notice that fires in the foreground', async () => {
			const behavior = await mockForegroundHandler.handleNotification();

			expect(behavior).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
		});
	});

	describe('cancellation', () => {
		const followUpNotice = buildNotice({ localId: 'notice-1', invoiceId: 'invoice-1' });
		const promiseNotice = buildNotice({ ...followUpNotice, localId: 'notice-2', kind: 'promise' });
		const otherNotice = buildNotice({ localId: 'notice-3', invoiceId: 'invoice-10' });

		beforeEach(async () => {
			await notifier.schedule(followUpNotice);
			await notifier.schedule(promiseNotice);
			await notifier.schedule(otherNotice);
		});

		it('should cancel one notice by localId', async () => {
			await notifier.cancel('notice-1');

			expect(await notifier.getScheduled()).toEqual([promiseNotice, otherNotice]);
		});

		it('should cancel every pending notice of one invoice', async () => {
			await notifier.cancelAllFor('invoice-1');

			expect(await notifier.getScheduled()).toEqual([otherNotice]);
		});

		it('should dismiss the delivered notices of one invoice', async () => {
			mockDeliveredNotifications = [followUpNotice, otherNotice].map(buildNotification);

			await notifier.cancelAllFor('invoice-1');

			expect(jest.mocked(Notifications.dismissNotificationAsync).mock.calls).toEqual([
				['notice-1'],
			]);
		});
	});

	describe('onTap', () => {
		const notification = buildNotification(buildNotice({ invoiceId: 'invoice-1' }));

		it('should report a tap while the app runs', () => {
			notifier.onTap(handleTap);

			emitTap(notification);

			expect(handleTap.mock.calls).toEqual([['invoice-1']]);
		});

		it('should report the tap that launched the app', () => {
			mockLastResponse = { notification };

			notifier.onTap(handleTap);

			expect(handleTap.mock.calls).toEqual([['invoice-1']]);
		});

		it('should report a cold-start tap once when the listener also receives it', () => {
			mockLastResponse = { notification };
			notifier.onTap(handleTap);

			emitTap(notification);

			expect(handleTap).toHaveBeenCalledTimes(1);
		});

		it('should not repeat a cold-start tap after a JavaScript reload', () => {
			mockLastResponse = { notification };
			notifier.onTap(jest.fn());

			createDeviceNotifier().onTap(handleTap);

			expect(handleTap).not.toHaveBeenCalled();
		});

		it('should report a later delivery that has the same localId', () => {
			notifier.onTap(handleTap);
			emitTap(notification);

			emitTap(buildNotification(buildNotice({ fireAt: '2027-03-02T17:00:00.000Z' })));

			expect(handleTap).toHaveBeenCalledTimes(2);
		});

		it('should not report a tap after unsubscribe', () => {
			const unsubscribe = notifier.onTap(handleTap);
			unsubscribe();

			emitTap(notification);

			expect(handleTap).not.toHaveBeenCalled();
		});
	});
});
