import { Platform, Share } from 'react-native';

import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createFakeLogger } from '@/dev/logger.fake';
import { deviceFilePicker } from '@/services/device/filePicker';
import { createDeviceSharing } from '@/services/device/sharing';

// jest-expo backs expo-file-system with the package's own in-memory file system.
let mockRegionCode: string | null = null;
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: mockRegionCode }] }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function createCacheFile(fileName: string, text: string): File {
	const file = new File(Paths.cache, fileName);
	file.create();
	file.write(text);
	return file;
}

function listFileNames(directory: Directory): string[] {
	return directory
		.list()
		.flatMap((entry) => (entry instanceof Directory ? listFileNames(entry) : entry.name));
}

afterEach(() => {
	jest.restoreAllMocks();
	jest.clearAllMocks();
	Paths.cache.list().forEach((entry) => entry.delete());
});

describe('createDeviceSharing', () => {
	const deviceSharing = createDeviceSharing(createFakeLogger());

	describe('text', () => {
		const message = { text: 'Hello', subject: 'Invoice 7' };

		it('should copy text to the clipboard', async () => {
			await deviceSharing.copyText('Hello');

			expect(setStringAsync).toHaveBeenCalledWith('Hello');
		});

		it('should pass the subject in the field of each platform', async () => {
			const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

			await deviceSharing.shareText(message);

			expect(share).toHaveBeenCalledWith(
				{ message: 'Hello', title: 'Invoice 7' },
				{ subject: 'Invoice 7' },
			);
		});

		it.each([
			['sharedAction', 'shared'],
			['dismissedAction', 'dismissed'],
		] as const)('should report %s as %s', async (action, expectedResult) => {
			jest.spyOn(Share, 'share').mockResolvedValue({ action });

			expect(await deviceSharing.shareText(message)).toBe(expectedResult);
		});
	});

	describe('files', () => {
		function shareCsv(fileName: string): Promise<void> {
			return deviceSharing.shareFile({ fileName, mimeType: 'text/csv', text: 'client\r\nCafé' });
		}

		it('should write the text to the shared directory', async () => {
			await shareCsv('invoices.csv');

			expect(await new File(Paths.cache, 'shared/invoices.csv').text()).toBe('client\r\nCafé');
		});

		it('should open the share sheet with the file', async () => {
			await shareCsv('invoices.csv');

			const { uri } = new File(Paths.cache, 'shared/invoices.csv');
			expect(shareAsync).toHaveBeenCalledWith(uri, { mimeType: 'text/csv' });
		});

		it.each([
			['Café 東京.csv', 'Café 東京.csv'],
			['A/B: 100% [new].csv', 'A-B- 100- -new-.csv'],
			['../../invoices.csv', 'invoices.csv'],
			['???.csv', 'Dueward.csv'],
			[`${'🧾'.repeat(80)}.csv`, `${'🧾'.repeat(60)}.csv`],
		])('should store %s under a safe name', async (fileName, expectedName) => {
			await shareCsv(fileName);

			expect(listFileNames(new Directory(Paths.cache, 'shared'))).toEqual([expectedName]);
		});

		it('should remove the previous file at the next share', async () => {
			await shareCsv('invoices.csv');

			await shareCsv('payments.csv');

			expect(listFileNames(Paths.cache)).toEqual(['payments.csv']);
		});

		it('should remove only shared files from the cache', async () => {
			createCacheFile('font.ttf', 'font');
			await shareCsv('invoices.csv');

			deviceSharing.removeSharedFiles();

			expect(listFileNames(Paths.cache)).toEqual(['font.ttf']);
		});

		it('should log a failed removal', async () => {
			const logger = createFakeLogger();
			const error = new Error('directory is locked');
			await shareCsv('invoices.csv');
			jest.spyOn(Directory.prototype, 'delete').mockImplementation(() => {
				throw error;
			});

			createDeviceSharing(logger).removeSharedFiles();

			expect(logger.getEntries()).toEqual([{ operation: 'removeSharedFiles', error }]);
		});
	});

	describe('PDF', () => {
		const statement = { fileName: 'Statement.pdf', html: '<p>Statement</p>' };

		beforeEach(() => {
			const { uri } = createCacheFile('rendered.pdf', '%PDF');
			jest.mocked(printToFileAsync).mockResolvedValue({ uri, numberOfPages: 1 });
		});

		it('should share the PDF under its given name', async () => {
			await deviceSharing.sharePdf(statement);

			const { uri } = new File(Paths.cache, 'shared/Statement.pdf');
			expect(shareAsync).toHaveBeenCalledWith(uri, { mimeType: 'application/pdf' });
		});

		it('should keep no second copy of the PDF', async () => {
			await deviceSharing.sharePdf(statement);

			expect(listFileNames(Paths.cache)).toEqual(['Statement.pdf']);
		});

		it.each([
			['US', 612, 792],
			['MX', 612, 792],
			['DE', 595, 842],
			[null, 595, 842],
		])('should render for region %s at %i by %i points', async (regionCode, width, height) => {
			mockRegionCode = regionCode;

			await deviceSharing.sharePdf(statement);

			const margins = { top: 48, right: 48, bottom: 48, left: 48 };
			expect(printToFileAsync).toHaveBeenCalledWith({
				html: statement.html,
				width,
				height,
				margins,
			});
		});
	});
});

describe('deviceFilePicker', () => {
	function setPickerResult(file: File | null): void {
		const pickFileAsync: jest.SpyInstance = jest.spyOn(File, 'pickFileAsync');
		pickFileAsync.mockResolvedValue({ result: file, canceled: file === null });
	}

	it('should return undefined when the user cancels', async () => {
		setPickerResult(null);

		expect(await deviceFilePicker.pickFile()).toBeUndefined();
	});

	it('should describe the picked file', async () => {
		setPickerResult(createCacheFile('my invoices.csv', 'a,b'));

		const pickedFile = await deviceFilePicker.pickFile();

		expect(pickedFile).toMatchObject({ fileName: 'my invoices.csv', byteCount: 3 });
	});

	it('should return the bytes of the picked file', async () => {
		setPickerResult(createCacheFile('invoices.csv', 'a,b'));

		const pickedFile = await deviceFilePicker.pickFile();

		expect((await pickedFile?.readBytes())?.join(' ')).toBe('97 44 98');
	});

	it.each([
		['delete the temporary copy', 'ios', []],
		['keep the original document', 'android', ['invoices.csv']],
	] as const)('should %s on %s', async (_, platform, expectedNames) => {
		jest.replaceProperty(Platform, 'OS', platform);
		setPickerResult(createCacheFile('invoices.csv', 'a,b'));

		await deviceFilePicker.pickFile();

		expect(listFileNames(Paths.cache)).toEqual(expectedNames);
	});

	it.each([
		['primary:invoices.csv', 'invoices.csv'],
		['msf:42', 'Selected file'],
	])('should name the Android document %s as %s', async (documentId, fileName) => {
		jest.replaceProperty(Platform, 'OS', 'android');
		setPickerResult(createCacheFile(documentId, 'a,b'));

		expect(await deviceFilePicker.pickFile()).toMatchObject({ fileName });
	});

	it('should reject a file of 2 GB', async () => {
		const file = createCacheFile('video.mov', 'video');
		setPickerResult(Object.defineProperty(file, 'size', { value: 2_000_000_000 }));

		const pickedFile = await deviceFilePicker.pickFile();

		await expect(pickedFile?.readBytes()).rejects.toThrow(RangeError);
	});
});
