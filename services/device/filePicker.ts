import { File } from 'expo-file-system';

import type { FilePicker, PickedFile } from '@/services/services';

async function pickFile(): Promise<PickedFile | undefined> {
	const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
	if (!file) return undefined;
	return { fileName: file.name, byteCount: file.size, readBytes: () => file.bytes() };
}

export const deviceFilePicker: FilePicker = { pickFile };
