import * as z from 'zod';

import { canSchedule, type Notifier } from '@/services/notifier';
import type { ScheduledNotice } from '@/types/notices';
import { compareDates } from '@/utils/calendar';

/** A request grants an `undetermined` permission and leaves a `denied` one denied. */
export const notificationPermissionSchema = z.enum(['undetermined', 'granted', 'denied']);

export type NotificationPermission = z.infer<typeof notificationPermissionSchema>;

export interface FakeNotifier extends Notifier {
	/** The pending notices, soonest first. */
	getScheduledNotices: () => ScheduledNotice[];
	/** The notices in the notification center. */
	getDeliveredNotices: () => ScheduledNotice[];
	/** Moves a pending notice to the notification center. */
	deliverNotice: (localId: string) => void;
	/** Delivers a pending notice and taps it. */
	fireNotice: (localId: string) => void;
	/** Taps a delivered notice. Before the app subscribes, this is the tap that launches it. */
	tapDeliveredNotice: (invoiceId: string) => void;
	getPermission: () => NotificationPermission;
	/** `denied` refuses the prompt, or revokes a granted permission. */
	setPermission: (permission: NotificationPermission) => void;
	getPermissionRequestCount: () => number;
}

interface FakeNotifierOptions {
	getNow: () => Date;
	initialPermission?: NotificationPermission;
	onPermissionChange?: (permission: NotificationPermission) => void;
}

export function createFakeNotifier({
	getNow,
	initialPermission = 'undetermined',
	onPermissionChange,
}: FakeNotifierOptions): FakeNotifier {
	const noticesByLocalId = new Map<string, ScheduledNotice>();
	const tapHandlers = new Set<(invoiceId: string) => void>();
	let deliveredNotices: ScheduledNotice[] = [];
	let launchInvoiceId: string | undefined;
	let permission = initialPermission;
	let permissionRequestCount = 0;

	function getScheduledNotices(): ScheduledNotice[] {
		return [...noticesByLocalId.values()].sort((first, second) =>
			compareDates(first.fireAt, second.fireAt),
		);
	}

	function removePendingNotice(localId: string): ScheduledNotice {
		const notice = noticesByLocalId.get(localId);
		if (!notice) throw new RangeError(`localId ${localId} is not scheduled`);
		noticesByLocalId.delete(localId);
		return notice;
	}

	function setPermission(nextPermission: NotificationPermission): void {
		permission = nextPermission;
		onPermissionChange?.(permission);
	}

	function tapDeliveredNotice(invoiceId: string): void {
		launchInvoiceId = tapHandlers.size === 0 ? invoiceId : undefined;
		for (const handler of tapHandlers) handler(invoiceId);
	}

	return {
		async requestPermission() {
			permissionRequestCount += 1;
			if (permission === 'undetermined') setPermission('granted');
			return permission === 'granted';
		},
		hasPermission: async () => permission === 'granted',
		getScheduled: async () => getScheduledNotices(),
		async schedule(notice) {
			if (canSchedule(notice, getNow())) noticesByLocalId.set(notice.localId, notice);
		},
		async cancel(localId) {
			noticesByLocalId.delete(localId);
		},
		async cancelAllFor(invoiceId) {
			for (const notice of noticesByLocalId.values()) {
				if (notice.invoiceId === invoiceId) noticesByLocalId.delete(notice.localId);
			}
			deliveredNotices = deliveredNotices.filter((notice) => notice.invoiceId !== invoiceId);
		},
		async cancelAll() {
			noticesByLocalId.clear();
			deliveredNotices = [];
		},
		onTap(handler) {
			tapHandlers.add(handler);
			if (launchInvoiceId) tapDeliveredNotice(launchInvoiceId);
			return () => void tapHandlers.delete(handler);
		},

		getScheduledNotices,
		getDeliveredNotices: () => deliveredNotices,
		deliverNotice(localId) {
			deliveredNotices = [...deliveredNotices, removePendingNotice(localId)];
		},
		fireNotice: (localId) => tapDeliveredNotice(removePendingNotice(localId).invoiceId),
		tapDeliveredNotice,
		getPermission: () => permission,
		setPermission,
		getPermissionRequestCount: () => permissionRequestCount,
	};
}
