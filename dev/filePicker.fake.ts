import type { FilePicker, PickedFile } from '@/services/services';

export interface FakeFilePicker extends FilePicker {
	/** Sets what the next pick returns. */
	setPickedFile: (fileName: string, bytes: Uint8Array) => void;
}

/** Without a set file, a pick goes to `fallbackPicker`, or is cancelled if there is none. */
export function createFakeFilePicker(fallbackPicker?: FilePicker): FakeFilePicker {
	let nextFile: PickedFile | undefined;

	return {
		async pickFile(assertByteCount) {
			const file = nextFile;
			nextFile = undefined;
			if (!file) return fallbackPicker?.pickFile(assertByteCount);

			assertByteCount(file.bytes.length);
			return file;
		},
		setPickedFile(fileName, bytes) {
			nextFile = { fileName, bytes };
		},
	};
}
