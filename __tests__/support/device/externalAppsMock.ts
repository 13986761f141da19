import { Platform, type ShareAction, type ShareContent, type ShareOptions } from 'react-native';

import { File } from 'expo-file-system';

/** Follows `Linking`, `Share`, expo-sms and expo-sharing, and records what other apps receive. */
export function createExternalAppsMock() {
	const isAndroid = Platform.OS === 'android';
	const installedSchemes = new Set(['mailto', 'sms', 'tel', 'whatsapp']);
	const openedUrls: string[] = [];
	const smsDrafts: { addresses: string[]; message: string }[] = [];
	const sharedTexts: { subject?: string; text?: string }[] = [];
	const sharedFiles: { fileName: string; mimeType?: string; text: string }[] = [];
	let isSheetCancelled = false;

	async function openUrl(url: string): Promise<void> {
		const [scheme = ''] = url.split(':');
		if (!installedSchemes.has(scheme)) throw new Error(`Unable to open URL: ${url}`);
		openedUrls.push(url);
	}

	async function shareText(
		{ message, title }: ShareContent,
		options?: ShareOptions,
	): Promise<ShareAction> {
		if (!isSheetCancelled)
			sharedTexts.push({ subject: isAndroid ? title : options?.subject, text: message });
		return { action: isSheetCancelled && !isAndroid ? 'dismissedAction' : 'sharedAction' };
	}

	async function sendSms(addresses: string[], message: string) {
		if (!installedSchemes.has('sms')) throw new Error('No messaging application available');
		smsDrafts.push({ addresses, message });
		if (isAndroid) return { result: 'unknown' };
		return { result: isSheetCancelled ? 'cancelled' : 'sent' };
	}

	async function shareFile(uri: string, { mimeType }: { mimeType?: string }): Promise<void> {
		if (!uri.startsWith('file:')) throw new Error(`uri ${uri} is not a local file`);
		const file = new File(uri);
		sharedFiles.push({ fileName: file.name, mimeType, text: await file.text() });
	}

	return {
		openUrl,
		shareText,
		sendSms,
		shareFile,
		// Android checks for telephony, and not for a messaging app.
		isSmsAvailable: async () => isAndroid || installedSchemes.has('sms'),
		openedUrls,
		smsDrafts,
		sharedTexts,
		sharedFiles,
		uninstallApp: (scheme: string) => installedSchemes.delete(scheme),
		/** The user closes the share sheet or the SMS composer without sending. Only iOS reports it. */
		cancelSheets() {
			isSheetCancelled = true;
		},
	};
}
