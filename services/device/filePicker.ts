import { Platform } from 'react-native';

import { File } from 'expo-file-system';

import type { FilePicker, PickedFile } from '@/services/services';

/** An Android URI ends in a document id, such as `primary:invoices.csv` or `msf:42`. */
function getDisplayName({ name }: File): string {
	if (Platform.OS === 'ios') return name;
	return /[^:]+\.\w+$/.exec(name)?.[0] ?? 'Selected file';
}

async function readAndReleaseFile(file: File): Promise<Uint8Array> {
	try {
		return await file.bytes();
	} finally {
		// iOS returns a temporary copy. Android returns the user's own document, which must stay.
		if (Platform.OS === 'ios') file.delete();
	}
}

async function pickFile(): Promise<PickedFile | undefined> {
	// Document providers disagree on the MIME type of a CSV file.
	const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
	if (!file) return undefined;

	return {
		fileName: getDisplayName(file),
		byteCount: file.size,
		readBytes: () => readAndReleaseFile(file),
	};
}

export const deviceFilePicker: FilePicker = { pickFile };
