import type { Sharing } from '@/services/services';

export interface SharedItem {
	/** Absent for a shared message. */
	fileName?: string;
	/** The message, the file's content, or the HTML of a PDF. */
	text: string;
}

type ShareResult = 'shared' | 'dismissed' | 'failed';

export interface FakeSharing extends Sharing {
	getClipboardText: () => string | undefined;
	/** Everything that reached the share sheet, oldest first. */
	getSharedItems: () => SharedItem[];
	/** Applies to one share. `failed` rejects without recording the item. */
	setNextShareResult: (result: ShareResult) => void;
}

export function createFakeSharing(): FakeSharing {
	const sharedItems: SharedItem[] = [];
	let clipboardText: string | undefined;
	let nextShareResult: ShareResult = 'shared';

	function shareItem(item: SharedItem): 'shared' | 'dismissed' {
		const result = nextShareResult;
		nextShareResult = 'shared';
		if (result === 'failed') throw new Error('Simulated share sheet failure');
		sharedItems.push(item);
		return result;
	}

	return {
		async copyText(text) {
			clipboardText = text;
		},
		async shareText({ text }) {
			return shareItem({ text });
		},
		async shareFile({ fileName, text }) {
			shareItem({ fileName, text });
		},
		async sharePdf({ fileName, html }) {
			shareItem({ fileName, text: html });
		},
		removeSharedFiles: () => undefined,

		getClipboardText: () => clipboardText,
		getSharedItems: () => [...sharedItems],
		setNextShareResult(result) {
			nextShareResult = result;
		},
	};
}
