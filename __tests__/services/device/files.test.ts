import { Platform } from 'react-native';

import { Directory, Paths } from 'expo-file-system';

import {
	createCacheFile,
	listFileNames,
	setPickerResult,
} from '@/__tests__/support/device/filesMock';
import { createMockDevice, type MockDevice } from '@/__tests__/support/device/mockDevice';
import { deviceFilePicker } from '@/services/device/filePicker';
import type { Sharing } from '@/services/services';

let device: MockDevice;
let deviceSharing: Sharing;

beforeEach(() => {
	device = createMockDevice();
	deviceSharing = device.createServices().sharing;
});

afterEach(() => jest.restoreAllMocks());

describe('createDeviceSharing', () => {
	describe('files', () => {
		function shareCsv(fileName: string): Promise<void> {
			return deviceSharing.shareFile({ fileName, mimeType: 'text/csv', text: 'client\r\nCafé' });
		}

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
			const error = new Error('directory is locked');
			await shareCsv('invoices.csv');
			jest.spyOn(Directory.prototype, 'delete').mockImplementation(() => {
				throw error;
			});

			deviceSharing.removeSharedFiles();

			expect(device.logger.getEntries()).toEqual([{ operation: 'removeSharedFiles', error }]);
		});
	});

	describe('PDF', () => {
		const statement = { fileName: 'Statement.pdf', html: '<p>Statement</p>' };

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
			const { createServices, printToFile } = createMockDevice({ locale: { regionCode } });

			await createServices().sharing.sharePdf(statement);

			const margins = { top: 48, right: 48, bottom: 48, left: 48 };
			expect(printToFile).toHaveBeenCalledWith({
				html: statement.html,
				width,
				height,
				margins,
			});
		});
	});
});

describe('deviceFilePicker', () => {
	it('should read the picked file', async () => {
		setPickerResult(createCacheFile('my invoices.csv', 'a,b'));

		const pickedFile = await deviceFilePicker.pickFile(jest.fn());

		expect(pickedFile).toMatchObject({ fileName: 'my invoices.csv', bytes: { length: 3 } });
	});

	it.each([
		['delete the temporary copy', 'ios', []],
		['keep the original document', 'android', ['invoices.csv']],
	] as const)('should %s on %s', async (_, platform, expectedNames) => {
		jest.replaceProperty(Platform, 'OS', platform);
		setPickerResult(createCacheFile('invoices.csv', 'a,b'));

		await deviceFilePicker.pickFile(jest.fn());

		expect(listFileNames(Paths.cache)).toEqual(expectedNames);
	});

	it('should delete the temporary copy of a refused file on ios', async () => {
		jest.replaceProperty(Platform, 'OS', 'ios');
		setPickerResult(createCacheFile('video.mov', 'frames'));

		const result = deviceFilePicker.pickFile((byteCount) => {
			throw new RangeError(`byteCount ${byteCount} is too large`);
		});

		await expect(result).rejects.toThrow('byteCount 6 is too large');
		expect(listFileNames(Paths.cache)).toEqual([]);
	});

	it.each([
		['primary:invoices.csv', 'invoices.csv'],
		['msf:42', 'Selected file'],
	])('should name the Android document %s as %s', async (documentId, fileName) => {
		jest.replaceProperty(Platform, 'OS', 'android');
		setPickerResult(createCacheFile(documentId, 'a,b'));

		expect(await deviceFilePicker.pickFile(jest.fn())).toMatchObject({ fileName });
	});
});
