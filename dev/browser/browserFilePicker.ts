import type { FilePicker, PickedFile } from '@/services/services';

function toPickedFile(file: File): PickedFile {
	return {
		fileName: file.name,
		byteCount: file.size,
		readBytes: async () => new Uint8Array(await file.arrayBuffer()),
	};
}

export const browserFilePicker: FilePicker = {
	pickFile: () =>
		new Promise((resolve) => {
			const input = document.createElement('input');
			input.type = 'file';
			input.addEventListener('cancel', () => resolve(undefined));
			input.addEventListener('change', () => {
				const file = input.files?.[0];
				resolve(file && toPickedFile(file));
			});
			input.click();
		}),
};
