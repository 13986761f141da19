import { screen } from '@testing-library/react-native';

import { buildUncheckedBackupText } from '@/__tests__/support/backupFile';
import { buildInvoice, buildPayment, buildRecords } from '@/__tests__/support/builders';
import { navigateBack, pressButton, runAction } from '@/__tests__/support/interactions';
import { renderApp } from '@/__tests__/support/renderApp';
import {
	getButton,
	getHeading,
	getListedNumbers,
	getQueueRows,
	queryButton,
} from '@/__tests__/support/screenQueries';
import { createFakeServices } from '@/dev/services.fake';

const invoices = [buildInvoice()];

describe('loading the records', () => {
	async function relaunchWithFailedRead() {
		const { services, relaunchApp } = await renderApp({ invoices });
		services.storage.failNextRead();
		await relaunchApp();
	}

	it('should show no empty state while storage is being read', async () => {
		const services = createFakeServices();
		jest.spyOn(services.storage, 'getItem').mockReturnValue(new Promise(() => undefined));

		await renderApp({ services });

		expect(screen.queryByText('No invoices yet')).toBeNull();
	});

	it('should show the progress of a long migration', async () => {
		const services = createFakeServices();
		jest.spyOn(services.storage, 'getItem').mockReturnValue(new Promise(() => undefined));
		const { store } = await renderApp({ services });

		await runAction(() => store.state.setState({ migrationFraction: 0.4 }));

		expect(screen.getByRole('progressbar', { name: 'Updating' })).toHaveAccessibilityValue({
			now: 40,
		});
	});

	it('should show an error instead of an empty app after a failed read', async () => {
		await relaunchWithFailedRead();

		expect(getHeading("Couldn't open your invoices")).toBeOnTheScreen();
		expect(queryButton('Add invoice')).toBeNull();
	});

	it('should show the invoices when Retry succeeds', async () => {
		await relaunchWithFailedRead();

		await pressButton('Retry');

		expect(getListedNumbers()).toEqual(['INV-1']);
	});
});

describe('render error', () => {
	/** The invoice form calls `createId` while it renders. React logs the error that it catches. */
	async function openFailingScreen() {
		const services = createFakeServices();
		jest.spyOn(services, 'createId').mockImplementation(() => {
			throw new Error('simulated createId failure');
		});
		await renderApp({ services, invoices });
		const consoleError = jest.spyOn(console, 'error').mockImplementation();
		await pressButton('Add invoice');
		consoleError.mockRestore();
	}

	it('should show a recovery screen without technical details', async () => {
		await openFailingScreen();

		expect(getHeading('Something went wrong')).toBeOnTheScreen();
		expect(screen.queryByText(/createId/)).toBeNull();
	});

	it('should recover to the Queue when the screen would fail again', async () => {
		await openFailingScreen();

		await pressButton('Retry');

		expect(getQueueRows()).toEqual(['Needs action today', 'INV-1']);
	});
});

describe('Recover my records', () => {
	async function openRecoveryWithoutPayments() {
		const { services, relaunchApp } = await renderApp({
			invoices,
			payments: [buildPayment({ amountMinor: 100_000 })],
		});
		await services.storage.setItem('dueward:1:payments:0', '[{"id":"pay');
		const corruptEntries = services.storage.getEntries();
		await relaunchApp();
		await pressButton('Recover my records');
		return { services, corruptEntries };
	}

	it('should list what cannot be read', async () => {
		await openRecoveryWithoutPayments();

		expect(getHeading("Can't be read")).toBeOnTheScreen();
		expect(screen.getByText('1 payment')).toBeOnTheScreen();
	});

	it('should name an invoice whose balance may be wrong', async () => {
		await openRecoveryWithoutPayments();

		expect(screen.getByText(/^Some balances may be wrong.*INV-1/)).toBeOnTheScreen();
	});

	it('should open the readable invoices', async () => {
		await openRecoveryWithoutPayments();

		await pressButton('Keep what can be read');
		await pressButton('Recover');

		expect(getListedNumbers()).toEqual(['INV-1']);
	});

	it('should share the unreadable text', async () => {
		const { services } = await openRecoveryWithoutPayments();

		await pressButton(/Save the data to a file/);

		expect(JSON.parse(services.sharing.getSharedItems()[0]?.text ?? '')).toMatchObject({
			values: { 'dueward:1:payments:0': '[{"id":"pay' },
		});
	});

	it.each(['Keep what can be read', /Start again/])(
		'should change nothing when %s is cancelled',
		async (name) => {
			const { services, corruptEntries } = await openRecoveryWithoutPayments();

			await pressButton(name);
			await pressButton('Cancel');

			expect(services.storage.getEntries()).toEqual(corruptEntries);
		},
	);

	it('should ask before it overwrites a newer format', async () => {
		const { services, relaunchApp } = await renderApp({ invoices });
		const manifest = services.storage.getEntries()['dueward:1:manifest'] ?? '';
		await services.storage.setItem(
			'dueward:1:manifest',
			manifest.replace('"formatVersion":2', '"formatVersion":99'),
		);
		await relaunchApp();
		await pressButton('Recover my records');

		await pressButton('Keep what can be read');

		expect(getHeading('Keep what can be read?')).toBeOnTheScreen();
	});

	it('should restore a backup', async () => {
		const { services } = await openRecoveryWithoutPayments();
		const backupText = buildUncheckedBackupText(
			buildRecords({ invoices: [buildInvoice({ number: 'INV-7' })] }),
		);
		services.filePicker.setPickedFile('backup.json', Buffer.from(backupText));

		await pressButton(/Restore a backup/);
		await pressButton('Replace and restore');

		expect(getListedNumbers()).toEqual(['INV-7']);
	});

	it('should start again after a confirmation', async () => {
		await openRecoveryWithoutPayments();

		await pressButton(/Start again/);
		await pressButton('Erase and start again');

		expect(getHeading('No invoices yet')).toBeOnTheScreen();
	});

	it('should return to the error screen on Back', async () => {
		await openRecoveryWithoutPayments();

		await navigateBack();

		expect(getHeading("Couldn't open your invoices")).toBeOnTheScreen();
	});

	it('should read storage again on Retry', async () => {
		const { services } = await openRecoveryWithoutPayments();
		await navigateBack();
		services.storage.scheduleFault({ callIndex: 0 });
		await pressButton('Recover my records');

		await pressButton('Retry');

		expect(getHeading('Can be read')).toBeOnTheScreen();
	});

	it('should lead from the render error of a dangling client id to the Queue', async () => {
		const consoleError = jest.spyOn(console, 'error').mockImplementation();
		await renderApp({ invoices, clients: [] });
		consoleError.mockRestore();

		await pressButton('Recover my records');
		await pressButton('Keep what can be read');
		await pressButton('Recover');

		expect(getButton(/^Unknown client \(INV-1\)/)).toBeOnTheScreen();
	});
});
