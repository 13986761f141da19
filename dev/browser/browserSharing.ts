import { setStringAsync } from 'expo-clipboard';

import { showPreviewBanner } from '@/dev/browser/previewBanner';
import { createFakeSharing, type FakeSharing } from '@/dev/sharing.fake';

function downloadFile(fileName: string, mimeType: string, text: string): void {
	const link = document.createElement('a');
	link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
	link.download = fileName;
	link.click();
	URL.revokeObjectURL(link.href);
}

/** Records every share. Copies to the real clipboard and downloads files. */
export function createBrowserSharing(): FakeSharing {
	const recorder = createFakeSharing();

	return {
		...recorder,
		async copyText(text) {
			await recorder.copyText(text);
			await setStringAsync(text);
		},
		async shareText(message) {
			const result = await recorder.shareText(message);
			showPreviewBanner('On a phone, the share sheet opens with:', message.text);
			return result;
		},
		async shareFile(file) {
			await recorder.shareFile(file);
			downloadFile(file.fileName, file.mimeType, file.text);
		},
		async sharePdf(file) {
			await recorder.sharePdf(file);
			// A page cannot render a PDF without the blocking print dialog.
			downloadFile(`${file.fileName}.html`, 'text/html', file.html);
		},
	};
}
