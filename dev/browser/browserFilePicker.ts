import type { FilePicker } from '@/services/services';

function openFileDialog(): Promise<File | undefined> {
	return new Promise((resolve) => {
		const input = document.createElement('input');
		input.type = 'file';
		input.addEventListener('cancel', () => resolve(undefined));
		input.addEventListener('change', () => resolve(input.files?.[0]));
		input.click();
	});
}

export const browserFilePicker: FilePicker = {
	async pickFile(assertByteCount) {
		const file = await openFileDialog();
		if (!file) return undefined;

		assertByteCount(file.size);
		return { fileName: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
	},
};
