import { Platform } from 'react-native';

import { File } from 'expo-file-system';

import type { FilePicker, PickedFile } from '@/services/services';

/** Above any import or backup. Keeps a video that was picked by mistake out of memory. */
const MAX_BYTE_COUNT = 128 * 1024 * 1024;

/** An Android URI ends in a document id, such as `primary:invoices.csv` or `msf:42`. */
function getDisplayName({ name }: File): string {
	if (Platform.OS === 'ios') return name;
	return /[^:]+\.\w+$/.exec(name)?.[0] ?? 'Selected file';
}

async function readAndReleaseFile(file: File): Promise<Uint8Array> {
	try {
		if (file.size > MAX_BYTE_COUNT) {
			throw new RangeError(`file size ${file.size} exceeds MAX_BYTE_COUNT ${MAX_BYTE_COUNT}`);
		}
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

	const fileName = getDisplayName(file);
	const byteCount = file.size;
	// Reads now, so that no copy remains if the caller never calls `readBytes`.
	const bytesPromise = readAndReleaseFile(file);
	await Promise.allSettled([bytesPromise]);
	return { fileName, byteCount, readBytes: () => bytesPromise };
}

export const deviceFilePicker: FilePicker = { pickFile };
