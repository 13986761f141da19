import { screen } from '@testing-library/react-native';

import { buildCsv, importCsv } from '@/__tests__/support/importCsv';
import { pressButton, runAction } from '@/__tests__/support/interactions';
import { getCheckbox, pressCheckbox, renderImport } from '@/__tests__/support/renderImport';
import { getButton, getHeading } from '@/__tests__/support/screenQueries';

const FIRST_FILE = buildCsv({ Paid: '0' }, { Paid: '0' }, { Paid: '0' });
const SECOND_FILE = buildCsv(
	{ Paid: '400' },
	{ Paid: '0' },
	{ Number: 'INV-4', Amount: '70', Paid: '0' },
);

/** Starts on the Queue, 22 days after the import of FIRST_FILE. */
async function renderQueue(nextFile: string) {
	const { records } = await importCsv(FIRST_FILE, { context: { today: '2027-02-08' } });
	const settings = { ...records.settings, isNotificationOfferAnswered: true };
	return renderImport(nextFile, { ...records, settings, route: '/' });
}

async function renderUpdate(nextFile: string) {
	const app = await renderQueue(nextFile);
	await pressButton('Update');
	return app;
}

describe('Import as an update', () => {
	it("should import a picked file in 2 taps from the Queue's card", async () => {
		const { getPathname, getRecords } = await renderQueue(SECOND_FILE);

		await pressButton('Update');
		await pressButton('Import 2 changes');

		expect(getPathname()).toBe('/');
		expect(getRecords().payments).toMatchObject([{ amountMinor: 40_000 }]);
	});

	it('should describe a new payment', async () => {
		await renderUpdate(SECOND_FILE);

		expect(getCheckbox(/INV-1, €400.00 received, €600.00 left/)).toBeChecked();
	});

	it('should group the rows', async () => {
		await renderUpdate(SECOND_FILE);

		expect(getHeading('Not in this file')).toBeOnTheScreen();
		expect(getButton('1 unchanged')).toBeCollapsed();
	});

	it('should show the total that the selected changes leave', async () => {
		await renderUpdate(SECOND_FILE);

		await pressCheckbox(/INV-3/);

		expect(screen.getByText('€1,670.00')).toBeOnTheScreen();
	});

	it('should omit a deselected change', async () => {
		const { getRecords } = await renderUpdate(SECOND_FILE);

		await pressCheckbox(/INV-1/);
		await pressButton('Import 1 change');

		expect(getRecords().payments).toEqual([]);
	});

	it('should clear the card after a file without changes', async () => {
		const { getPathname } = await renderUpdate(FIRST_FILE);

		await pressButton('Done');

		expect(getPathname()).toBe('/');
		expect(screen.queryByText(/^Last import/)).not.toBeOnTheScreen();
	});

	it('should not select an invoice that was deleted', async () => {
		const { store, getRecords } = await renderQueue(FIRST_FILE);
		await runAction(() => store.actions.deleteInvoice(getRecords().invoices[0]?.id ?? ''));

		await pressButton('Update');
		await pressButton('1 different in Dueward');

		expect(getCheckbox(/INV-1/)).not.toBeChecked();
	});

	describe('with a name that can be a rename or another client', () => {
		const RENAMED_FILE = buildCsv({ Client: 'Zenith', Paid: '0' });

		it('should add a client when the rename is deselected', async () => {
			const { getRecords } = await renderUpdate(RENAMED_FILE);

			await pressCheckbox(/New name/);
			await pressButton('Import 1 change');

			expect(getRecords().clients).toMatchObject([{ name: 'Acme Studio' }, { name: 'Zenith' }]);
		});

		it('should rename the client when it is selected again', async () => {
			const { getRecords } = await renderUpdate(RENAMED_FILE);
			await pressCheckbox(/New name/);

			await pressCheckbox(/New name/);
			await pressButton('Import 1 change');

			expect(getRecords().clients).toMatchObject([{ name: 'Zenith' }]);
		});
	});

	it('should not open the picker again after Back', async () => {
		await renderUpdate(SECOND_FILE);

		await pressButton('Back');

		expect(getButton('Choose file')).toBeEnabled();
	});
});
