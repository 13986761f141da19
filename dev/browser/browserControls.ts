import type { BrowserServices } from '@/dev/browser/browserServices';
import { createFontScaleSetter } from '@/dev/browser/fontScale';
import { createDevControls, type DevControls } from '@/dev/devControls';
import type { NotificationPermission } from '@/dev/notifier.fake';
import type { FakeSharing, SharedItem } from '@/dev/sharing.fake';
import type { SmsDraft } from '@/services/services';
import type { AppStore } from '@/store/appStore';
import type { ScheduledNotice } from '@/types/notices';

/** Browser tests call these through `globalThis.devControls`, so the names are a stable API. */
export interface BrowserControls extends DevControls {
	getScheduledNotices: () => ScheduledNotice[];
	fireNotice: (localId: string) => void;
	tapDeliveredNotice: (invoiceId: string) => void;
	getNotificationPermission: () => NotificationPermission;
	/** Changes the permission as system settings would, then returns to the foreground. */
	setNotificationPermission: (permission: NotificationPermission) => Promise<void>;
	getSharedItems: () => SharedItem[];
	getClipboardText: () => string | undefined;
	setNextShareResult: FakeSharing['setNextShareResult'];
	setPickedFile: (fileName: string, base64: string) => void;
	getOpenedUrls: () => string[];
	getSmsDrafts: () => SmsDraft[];
	setCanOpenUrls: (canOpenUrls: boolean) => void;
	/** Changes the layout only. A browser does not scale the text with it. */
	setFontScale: (fontScale: number) => void;
}

declare global {
	var devControls: BrowserControls;
}

/** Uses a message, not a timer, so that it also resolves while a test has paused the clock. */
function waitForNextTask(): Promise<unknown> {
	return new Promise((resolve) => {
		const { port1, port2 } = new MessageChannel();
		port1.onmessage = resolve;
		port2.postMessage(undefined);
	});
}

/** The app renders no text until its fonts and records have loaded. */
async function waitForRender(): Promise<void> {
	do {
		await waitForNextTask();
	} while (!document.getElementById('root')?.textContent);
}

function decodeBase64(base64: string): Uint8Array {
	return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

export function createBrowserControls(services: BrowserServices, store: AppStore): BrowserControls {
	const { notifier, sharing, filePicker, appLauncher } = services;
	const controls = createDevControls(services, store);

	return {
		...controls,
		async loadRecords(input) {
			// The app turns notifications off again unless they were granted.
			if (input.settings?.notificationsOn) await notifier.requestPermission();
			await controls.loadRecords(input);
			await waitForRender();
		},
		async loadSampleData() {
			await controls.loadSampleData();
			await waitForRender();
		},
		getScheduledNotices: notifier.getScheduledNotices,
		fireNotice: notifier.fireNotice,
		tapDeliveredNotice: notifier.tapDeliveredNotice,
		getNotificationPermission: notifier.getPermission,
		async setNotificationPermission(permission) {
			notifier.setPermission(permission);
			await store.actions.refreshApp();
		},
		getSharedItems: sharing.getSharedItems,
		getClipboardText: sharing.getClipboardText,
		setNextShareResult: sharing.setNextShareResult,
		setPickedFile: (fileName, base64) => filePicker.setPickedFile(fileName, decodeBase64(base64)),
		getOpenedUrls: appLauncher.getOpenedUrls,
		getSmsDrafts: appLauncher.getSmsDrafts,
		setCanOpenUrls: appLauncher.setCanOpenUrls,
		setFontScale: createFontScaleSetter(),
	};
}
