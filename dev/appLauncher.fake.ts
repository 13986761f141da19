import type { AppLauncher, SmsDraft } from '@/services/services';

export interface FakeAppLauncher extends AppLauncher {
	getOpenedUrls: () => string[];
	getSmsDrafts: () => SmsDraft[];
	getSystemSettingsOpenCount: () => number;
	/** False simulates a device on which no app handles a URL or a text. */
	setCanOpenUrls: (canOpenUrls: boolean) => void;
}

export function createFakeAppLauncher(): FakeAppLauncher {
	const openedUrls: string[] = [];
	const smsDrafts: SmsDraft[] = [];
	let systemSettingsOpenCount = 0;
	let hasUrlHandler = true;

	return {
		async openUrl(url) {
			if (hasUrlHandler) openedUrls.push(url);
			return hasUrlHandler;
		},
		async openSmsDraft(draft) {
			if (!hasUrlHandler) return 'unavailable';
			smsDrafts.push(draft);
			return 'opened';
		},
		async openSystemSettings() {
			systemSettingsOpenCount += 1;
		},

		getOpenedUrls: () => [...openedUrls],
		getSmsDrafts: () => [...smsDrafts],
		getSystemSettingsOpenCount: () => systemSettingsOpenCount,
		setCanOpenUrls(canOpenUrls) {
			hasUrlHandler = canOpenUrls;
		},
	};
}
