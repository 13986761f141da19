import { createFakeAppLauncher, type FakeAppLauncher } from '@/dev/appLauncher.fake';
import { showPreviewBanner } from '@/dev/browser/previewBanner';

/** Records every launch and never navigates the page. */
export function createBrowserAppLauncher(): FakeAppLauncher {
	const recorder = createFakeAppLauncher();

	return {
		...recorder,
		async openUrl(url) {
			const isOpened = await recorder.openUrl(url);
			if (isOpened) showPreviewBanner('On a phone, another app opens this link:', url);
			return isOpened;
		},
		async openSystemSettings() {
			await recorder.openSystemSettings();
			showPreviewBanner('On a phone, the system settings open.');
		},
	};
}
