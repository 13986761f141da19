import { screen } from '@testing-library/react-native';

import { buildUncheckedBackupText } from '@/__tests__/support/backupFile';
import { buildInvoice, buildPayment, buildRecords } from '@/__tests__/support/builders';
import { pressButton } from '@/__tests__/support/interactions';
import { renderApp } from '@/__tests__/support/renderApp';
import { buildInvoices } from '@/__tests__/support/scenario';
import { getHeading, getListedNumbers, queryButton } from '@/__tests__/support/screenQueries';

const invoices = [buildInvoice({ number: 'INV-99' })];

describe('Backup', () => {
	const route = '/settings/backup';

	describe('backing up', () => {
		it('should share a file without the entitlement', async () => {
			const { services } = await renderApp({ route, invoices, isPro: true });

			await pressButton('Back up now');

			const [backupFile] = services.sharing.getSharedItems();
			expect(backupFile?.text).toContain('INV-99');
			expect(backupFile?.text).not.toContain('isPro');
		});

		it('should show the time of the backup', async () => {
			await renderApp({ route, invoices, isPro: false, now: '2027-03-21T12:00' });

			await pressButton('Back up now');
			await pressButton("Yes, it's saved");

			expect(screen.getByText(/^Mar 21, 2027 at 12:00/)).toBeOnTheScreen();
		});

		it('should not count a file that was not saved as a backup', async () => {
			await renderApp({ route, invoices });

			await pressButton('Back up now');
			await pressButton('Not yet');

			expect(getHeading('No backup yet')).toBeOnTheScreen();
		});

		it('should not count a failed share as a backup', async () => {
			const { services } = await renderApp({ route, invoices });
			services.sharing.setNextShareResult('failed');

			await pressButton('Back up now');

			expect(queryButton("Yes, it's saved")).toBeNull();
			expect(getHeading('No backup yet')).toBeOnTheScreen();
		});
	});

	describe('backing up records that fail the check', () => {
		const payments = [buildPayment({ invoiceId: 'missing' })];

		it('should share nothing', async () => {
			const { services } = await renderApp({ route, invoices, payments });

			await pressButton('Back up now');

			expect(screen.getByText(/one of the payments belongs to no invoice/)).toBeOnTheScreen();
			expect(services.sharing.getSharedItems()).toEqual([]);
		});

		it('should succeed after a recovery', async () => {
			await renderApp({ route, invoices, payments });
			await pressButton('Back up now');
			await pressButton('Recover my records');
			await pressButton('Keep what can be read');
			await pressButton('Recover');

			await pressButton('Back up now');

			expect(getHeading('Did you save the backup?')).toBeOnTheScreen();
		});
	});

	describe('restoring', () => {
		const backupRecords = buildRecords({
			invoices: buildInvoices({}, {}, {}, {}),
			settings: { notificationsOn: true },
		});
		const backupText = buildUncheckedBackupText(backupRecords);

		async function pickBackup(text = backupText) {
			const app = await renderApp({ route, invoices, isPro: false });
			app.services.filePicker.setPickedFile('backup.json', Buffer.from(text));
			await pressButton('Restore a backup');
			return { ...app, getRecords: () => app.store.state.getState().records };
		}

		it('should compare the backup with the current data', async () => {
			await pickBackup();

			expect(
				screen.getByText(/Feb 20, 2027.*4 invoices.*On this device now: 1 invoice,/),
			).toBeOnTheScreen();
		});

		it('should replace the invoices regardless of the Free limit', async () => {
			await pickBackup();

			await pressButton('Replace and restore');

			expect(getListedNumbers()).toEqual(['INV-1', 'INV-2', 'INV-3', 'INV-4']);
		});

		it('should schedule the notices of the restored invoices', async () => {
			const { services } = await pickBackup();
			services.notifier.setPermission('granted');

			await pressButton('Replace and restore');

			expect(await services.notifier.getScheduled()).toHaveLength(6);
		});

		it('should request the notification permission on a new device', async () => {
			const { services } = await pickBackup();

			await pressButton('Replace and restore');

			expect(services.notifier.getPermission()).toBe('granted');
		});

		it('should set lastBackupAt to the time of the backup', async () => {
			const { getRecords } = await pickBackup();

			await pressButton('Replace and restore');

			expect(getRecords().settings.lastBackupAt).toBe('2027-02-20T12:00:00.000Z');
		});

		it('should change nothing after Cancel', async () => {
			const { getRecords } = await pickBackup();

			await pressButton('Cancel');

			expect(getRecords().invoices).toMatchObject([{ number: 'INV-99' }]);
		});

		it('should change nothing after a failed write', async () => {
			const { services, getRecords } = await pickBackup();
			services.storage.failNextWrite();

			await pressButton('Replace and restore');

			expect(getRecords().invoices).toMatchObject([{ number: 'INV-99' }]);
		});

		it('should restore onto a fresh install', async () => {
			const { services } = await renderApp({ route });
			services.filePicker.setPickedFile('backup.json', Buffer.from(backupText));

			await pressButton('Restore a backup');
			await pressButton('Replace and restore');

			expect(getListedNumbers()).toHaveLength(4);
		});

		it('should restore from the load-error screen', async () => {
			const { services, relaunchApp } = await renderApp({ invoices });
			services.storage.failNextRead();
			services.filePicker.setPickedFile('backup.json', Buffer.from(backupText));
			await relaunchApp();

			await pressButton('Restore a backup');
			await pressButton('Replace and restore');

			expect(getListedNumbers()).toHaveLength(4);
		});

		it('should restore what can be read of a backup that was saved unchecked', async () => {
			await pickBackup(buildUncheckedBackupText({ ...backupRecords, clients: [] }));

			await pressButton('See what can be read');
			await pressButton('Replace and restore');

			expect(getListedNumbers()).toHaveLength(4);
		});

		it('should name full storage as the cause of a failed write', async () => {
			const { services } = await pickBackup();
			services.storage.setCapacityBytes(0);

			await pressButton('Replace and restore');

			expect(
				screen.getByText("Couldn't save, try again. Storage is full, so free up some space first."),
			).toBeOnTheScreen();
		});

		it('should show an error for a truncated file', async () => {
			await pickBackup(backupText.slice(0, 200));

			expect(screen.getByText(/This backup is incomplete or damaged/)).toBeOnTheScreen();
		});
	});
});
