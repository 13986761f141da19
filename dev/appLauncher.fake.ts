import type { AppLauncher } from '@/services/services';

export interface FakeAppLauncher extends AppLauncher {
	getOpenedUrls: () => string[];
	getSystemSettingsOpenCount: () => number;
	/** False simulates a device on which no app handles the URL. */
	setCanOpenUrls: (canOpenUrls: boolean) => void;
}

export function createFakeAppLauncher(): FakeAppLauncher {
	const openedUrls: string[] = [];
	let systemSettingsOpenCount = 0;
	let hasUrlHandler = true;

	return {
		async openUrl(url) {
			if (hasUrlHandler) openedUrls.push(url);
			return hasUrlHandler;
		},
		async openSystemSettings() {
			systemSettingsOpenCount += 1;
		},

		getOpenedUrls: () => [...openedUrls],
		getSystemSettingsOpenCount: () => systemSettingsOpenCount,
		setCanOpenUrls(canOpenUrls) {
			hasUrlHandler = canOpenUrls;
		},
	};
}
