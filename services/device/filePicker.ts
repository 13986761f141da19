import { Platform } from 'react-native';

import { File } from 'expo-file-system';

import type { FilePicker } from '@/services/services';

/** An Android URI ends in a document id, such as `primary:invoices.csv` or `msf:42`. */
function getDisplayName({ name }: File): string {
	if (Platform.OS === 'ios') return name;
	return /[^:]+\.\w+$/.exec(name)?.[0] ?? 'Selected file';
}

export const deviceFilePicker: FilePicker = {
	async pickFile(assertByteCount) {
		// Document providers disagree on the MIME type of a CSV file.
		const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
		if (!file) return undefined;

		try {
			assertByteCount(file.size);
			return { fileName: getDisplayName(file), bytes: await file.bytes() };
		} finally {
			// iOS returns a temporary copy. Android returns the user's own document, which must stay.
			if (Platform.OS === 'ios') file.delete();
		}
	},
};
