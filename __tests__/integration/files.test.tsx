import { screen } from '@testing-library/react-native';

import { buildInvoice } from '@/__tests__/support/builders';
import { buildCsvWorkbook } from '@/__tests__/support/csvWorkbook';
import {
	createCacheFile,
	listFileNames,
	setPickerResult,
} from '@/__tests__/support/device/filesMock';
import { createMockDevice } from '@/__tests__/support/device/mockDevice';
import { renderOnDevice, terminateApp } from '@/__tests__/support/device/renderOnDevice';
import { pressButton } from '@/__tests__/support/interactions';
import { getButton, getListedNumbers } from '@/__tests__/support/screenQueries';
import { PRODUCT_IDS } from '@/services/billing';

const CSV_TEXT =
	'number,client,issue_date,due_date,currency,amount\nINV-7,Café Müller,2027-01-15,2027-02-15,EUR,250.00';
const invoices = [buildInvoice()];

async function exportInvoices() {
	const { device } = await renderOnDevice({ invoices, route: '/settings/export' });
	await pressButton('Export CSV');
	return device;
}

/** Turns notifications on, and leaves a backup in the cache directory. Ends on Settings. */
async function createDeviceWithBackup() {
	const { device } = await renderOnDevice({ invoices });
	await pressButton('Turn on');
	await pressButton('Settings');
	await pressButton('Back up and restore');
	await pressButton('Back up now');
	await pressButton("Yes, it's saved");
	await pressButton('Back');
	return device;
}

async function restoreOnNewDevice() {
	const [backup] = (await createDeviceWithBackup()).apps.sharedFiles;
	await terminateApp();
	const { device } = await renderOnDevice({ route: '/settings/backup' });
	setPickerResult(createCacheFile('backup.json', backup?.text ?? ''));
	await pressButton('Restore a backup');
	await pressButton('Replace and restore');
	return device;
}

async function eraseAllData() {
	await pressButton('Erase all data');
	await pressButton('Erase everything');
}

describe('files on the production services', () => {
	describe('sharing', () => {
		it('should pass an export to the share sheet', async () => {
			const { apps } = await exportInvoices();

			expect(apps.sharedFiles).toMatchObject([
				{ fileName: 'dueward-active-invoices-2027-03-02.csv', mimeType: 'text/csv' },
			]);
			expect(apps.sharedFiles[0]?.text).toContain('INV-1,Acme Studio,');
		});

		it('should remove an export at the next launch', async () => {
			const device = await exportInvoices();
			await terminateApp();
			expect(listFileNames()).toHaveLength(1);

			await renderOnDevice({ device });

			expect(listFileNames()).toEqual([]);
		});

		it('should pass a printed statement to the share sheet', async () => {
			const device = createMockDevice();
			await device.createServices().billing.purchase(PRODUCT_IDS.annual);
			await renderOnDevice({ device, invoices, route: '/clients/client-1' });

			await pressButton('Share statement');

			expect(device.apps.sharedFiles).toMatchObject([
				{ fileName: 'Statement Acme Studio 2027-03-02.pdf', mimeType: 'application/pdf' },
			]);
			expect(device.apps.sharedFiles[0]?.text).toContain('INV-1');
		});
	});

	describe('picking', () => {
		it.each([
			['utf-8.csv', Buffer.from(CSV_TEXT)],
			['windows-1252.csv', Buffer.from(CSV_TEXT, 'latin1')],
			['workbook.xlsx', buildCsvWorkbook({ Invoices: CSV_TEXT.split('\n') })],
		])('should import %s', async (fileName, bytes) => {
			await renderOnDevice({ route: '/import' });
			setPickerResult(createCacheFile(fileName, Uint8Array.from(bytes)));

			await pressButton('Choose file');
			await pressButton('Import 1 invoice');

			expect(getButton(/^Café Müller/)).toBeOnTheScreen();
		});

		it('should refuse a large file without reading it', async () => {
			await renderOnDevice({ route: '/import' });
			const file = Object.defineProperty(createCacheFile('video.mov', ''), 'size', { value: 2e9 });
			const readBytes = jest.spyOn(file, 'bytes');
			setPickerResult(file);

			await pressButton('Choose file');

			expect(screen.getByText(/20 MB/)).toBeOnTheScreen();
			expect(readBytes).not.toHaveBeenCalled();
		});

		it('should not treat a cancelled picker as an error', async () => {
			const { device } = await renderOnDevice({ route: '/import' });
			setPickerResult(null);

			await pressButton('Choose file');

			expect(getButton('Choose file')).not.toBeBusy();
			expect(device.logger.getEntries()).toEqual([]);
		});
	});

	describe('a backup on a new device', () => {
		it('should restore the invoices', async () => {
			await restoreOnNewDevice();

			expect(getListedNumbers()).toEqual(['INV-1']);
		});

		it('should restore the notifications through the system prompt', async () => {
			const { notifications } = await restoreOnNewDevice();

			expect(notifications.getPromptCount()).toBe(1);
			expect(notifications.getPendingRequests()[0]?.content.body).toBe('INV-1: Follow-up due');
		});
	});

	describe('erasing', () => {
		it('should remove a cached backup', async () => {
			await createDeviceWithBackup();
			expect(listFileNames()).toHaveLength(1);

			await eraseAllData();

			expect(listFileNames()).toEqual([]);
		});

		it('should withdraw a delivered notification', async () => {
			const { notifications } = await createDeviceWithBackup();
			notifications.deliverNotice();

			await eraseAllData();

			expect(notifications.getDeliveredIds()).toEqual([]);
		});
	});
});
