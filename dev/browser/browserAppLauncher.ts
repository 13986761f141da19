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
		async openSmsDraft(draft) {
			const result = await recorder.openSmsDraft(draft);
			const recipient = draft.phoneNumber ?? 'a recipient that you choose';
			if (result === 'opened')
				showPreviewBanner(`On a phone, a text to ${recipient} opens:`, draft.text);
			return result;
		},
		async openSystemSettings() {
			await recorder.openSystemSettings();
			showPreviewBanner('On a phone, the system settings open.');
		},
	};
}
