import { Share } from 'react-native';

import * as Clipboard from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { renderPdf } from '@/services/device/pdf';
import type { Sharing } from '@/services/services';
import type { Logger } from '@/types/logger';

const SHARED_DIRECTORY_NAME = 'shared';

/** File systems allow 255 bytes, and a code point takes up to 4 in UTF-8. */
const MAX_BASE_NAME_LENGTH = 60;

/** Reserved on a recipient's file system, or special in a `file:` URI. */
const UNSAFE_CHARACTERS = /[\u0000-\u001f/\\:*?"<>|#%[\]{}^`]+/g;

function sanitizeFileName(fileName: string): string {
	const extension = /\.\w{1,8}$/.exec(fileName)?.[0] ?? '';
	const baseName = fileName
		.slice(0, fileName.length - extension.length)
		.replace(UNSAFE_CHARACTERS, '-')
		.replace(/^[-.\s]+/, '');
	const shortBaseName = Array.from(baseName).slice(0, MAX_BASE_NAME_LENGTH).join('').trim();
	return `${shortBaseName || 'Dueward'}${extension}`;
}

function removeSharedFiles(logger: Logger): void {
	try {
		const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
		if (directory.exists) directory.delete();
	} catch (error) {
		// The next launch or share retries it.
		logger.logError('removeSharedFiles', error);
	}
}

/** The file outlives the share sheet, because the receiving app can read it later. */
function prepareSharedFile(fileName: string, logger: Logger): File {
	removeSharedFiles(logger);
	const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
	directory.create({ idempotent: true });
	return new File(directory, sanitizeFileName(fileName));
}

export function createDeviceSharing(logger: Logger): Sharing {
	return {
		async copyText(text) {
			await Clipboard.setStringAsync(text);
		},

		async shareText({ text, subject }) {
			// Android reads the mail subject from `title`, and iOS from `subject`.
			const { action } = await Share.share({ message: text, title: subject }, { subject });
			return action === Share.dismissedAction ? 'dismissed' : 'shared';
		},

		async shareFile({ fileName, mimeType, text }) {
			const file = prepareSharedFile(fileName, logger);
			file.create({ overwrite: true });
			file.write(text);
			await shareAsync(file.uri, { mimeType });
		},

		async sharePdf({ fileName, html }) {
			const file = prepareSharedFile(fileName, logger);
			const renderedFile = new File(await renderPdf(html));
			await renderedFile.move(file, { overwrite: true });
			await shareAsync(file.uri, { mimeType: 'application/pdf' });
		},

		removeSharedFiles: () => removeSharedFiles(logger),
	};
}
