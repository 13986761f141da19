import { Directory, File, Paths } from 'expo-file-system';

// jest-expo backs expo-file-system with the package's own in-memory file system.

export function createCacheFile(fileName: string, content: string | Uint8Array): File {
	const file = new File(Paths.cache, fileName);
	file.create({ overwrite: true });
	file.write(content);
	return file;
}

export function listFileNames(directory: Directory = Paths.cache): string[] {
	return directory
		.list()
		.flatMap((entry) => (entry instanceof Directory ? listFileNames(entry) : entry.name));
}

/** The package reports every picker error as a cancellation, with a null `file`. */
export function setPickerResult(file: File | null): void {
	const pickFileAsync: jest.SpyInstance = jest.spyOn(File, 'pickFileAsync');
	pickFileAsync.mockResolvedValue({ result: file, canceled: file === null });
}

export function resetFiles(): void {
	Paths.cache.list().forEach((entry) => entry.delete());
	setPickerResult(null);
}

/** Stands in for expo-print. The file holds the HTML, so that a test can read the document. */
export async function writeHtmlAsPdf({ html }: { html: string }) {
	return { uri: createCacheFile('rendered.pdf', html).uri, numberOfPages: 1 };
}
