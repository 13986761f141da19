import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildCsvWorkbook } from '@/__tests__/support/csvWorkbook';
import { buildCsv, buildLongCsv } from '@/__tests__/support/importCsv';
import {
	enterText,
	navigateBack,
	pressButton,
	pressRadio,
	selectOption,
	setSwitch,
} from '@/__tests__/support/interactions';
import { renderApp } from '@/__tests__/support/renderApp';
import {
	getCheckbox,
	pressCheckbox,
	renderImport,
	renderImportPreview,
} from '@/__tests__/support/renderImport';
import {
	getButton,
	getFieldValue,
	getHeading,
	getListedNumbers,
} from '@/__tests__/support/screenQueries';

async function chooseAnswer(name: RegExp) {
	await pressRadio(name);
	await pressButton('Continue');
}

async function pasteRows(text: string) {
	await renderApp({ route: '/import', isPro: false });
	await pressButton('Paste rows');
	await enterText('Spreadsheet rows', text);
	await pressButton('Preview rows');
}

describe('Import', () => {
	describe('saving', () => {
		it('should populate the Queue of a fresh install from a file', async () => {
			const { getPathname, getRecords } = await renderImport(buildLongCsv(25), { route: '/' });

			await pressButton('Import invoices');
			await pressButton('Choose file');
			await pressButton('Import 25 invoices');

			expect(getPathname()).toBe('/');
			expect(getRecords().invoices).toHaveLength(25);
		});

		it('should remove the imported invoice on Undo', async () => {
			await renderImportPreview(buildCsv({}));
			await pressButton('Import 1 invoice');

			await pressButton('Undo');

			expect(getHeading('No invoices yet')).toBeOnTheScreen();
		});

		it('should keep the preview after a failed save', async () => {
			const { services } = await renderImportPreview(buildCsv({}));
			services.storage.failNextWrite();

			await pressButton('Import 1 invoice');

			expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
			expect(getButton('Import 1 invoice')).toBeEnabled();
		});
	});

	describe('source', () => {
		it.each([
			['a PDF', '%PDF-1.7', /PDF/],
			['a file above the size limit', new Uint8Array(21 * 1024 * 1024), /larger than 20 MB/],
		])('should show an error for %s', async (_name, bytes, expectedMessage) => {
			await renderImportPreview(bytes);

			expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
		});

		it('should preview the chosen sheet of a workbook', async () => {
			const header = 'Client,Number,Amount,Due date';
			await renderImportPreview(
				buildCsvWorkbook({
					Studio: [header, 'Acme,S-1,80.00,2027-03-01'],
					Workshops: [header, 'Birch,W-1,90.00,2027-03-01'],
				}),
			);

			await chooseAnswer(/^Workshops/);

			expect(getCheckbox(/W-1/)).toBeChecked();
		});

		it('should preview pasted rows without a header', async () => {
			await pasteRows('Birch\tINV-1\t2027-01-24\t2027-02-23\t80.00');

			expect(getButton('Import 1 invoice')).toBeEnabled();
		});

		it('should keep pasted text that holds no invoices', async () => {
			await pasteRows('Birch owes 80');

			expect(getFieldValue('Spreadsheet rows')).toBe('Birch owes 80');
		});

		it('should request confirmation before discarding pasted text', async () => {
			await pasteRows('Birch owes 80');

			await navigateBack();

			expect(getHeading('Discard changes?')).toBeOnTheScreen();
		});
	});

	describe('preview', () => {
		it('should list a skipped row with its line and cause', async () => {
			await renderImportPreview(buildCsv({}, { Amount: '' }));

			expect(screen.getByText('INV-2 · Line 3')).toBeOnTheScreen();
			expect(screen.getByText('Amount is missing')).toBeOnTheScreen();
		});

		it.each([
			['1000', 'Matches the total in invoices.csv'],
			['1300', 'The rows add up to $300.00 less than the total in invoices.csv: $1,300.00 owed'],
		])('should compare the rows with a total of %s', async (total, expectedText) => {
			const totalCells = {
				Client: 'Total',
				Number: '',
				'Due date': '',
				Amount: total,
				Balance: total,
			};

			await renderImportPreview(buildCsv({ Balance: '1000' }, totalCells));

			expect(screen.getByText(expectedText)).toBeOnTheScreen();
		});

		it('should name the unused columns', async () => {
			await renderImportPreview(buildCsv({ City: 'Leeds' }));

			expect(screen.getByText('Not used: City')).toBeOnTheScreen();
		});

		it('should mount only a part of a long list', async () => {
			await renderImportPreview(buildLongCsv(200));

			expect(getListedNumbers()).toContain('INV-1');
			expect(getListedNumbers().length).toBeLessThan(40);
		});

		it('should show progress for a long file', async () => {
			await renderImport(buildLongCsv(600));
			let elapsedMs = 0;
			jest.spyOn(performance, 'now').mockImplementation(() => (elapsedMs += 20));

			await act(async () => fireEvent.press(getButton('Choose file')));

			expect(screen.getByRole('progressbar')).toBeOnTheScreen();
		});

		it('should open the Paywall above the Free limit', async () => {
			const { getPathname } = await renderImportPreview(buildLongCsv(4), { isPro: false });

			await pressButton('Import all with Pro');

			expect(getPathname()).toBe('/paywall');
		});

		it('should replace another invoice with one that is selected above the Free limit', async () => {
			await renderImportPreview(buildLongCsv(4), { isPro: false });

			await pressCheckbox(/INV-4/);

			expect(getCheckbox(/INV-4/)).toBeChecked();
			expect(getCheckbox(/INV-3/)).not.toBeChecked();
		});

		it('should have nothing to import once every invoice is deselected', async () => {
			await renderImportPreview(buildLongCsv(5));

			await pressButton('Deselect all');

			expect(getButton('Nothing to import')).toBeDisabled();
		});

		it('should keep the answers for a file after Back', async () => {
			await renderImport(buildCsv({ 'Due date': '02/01/2027' }), { route: '/' });
			await pressButton('Import invoices');
			await pressButton('Choose file');
			await chooseAnswer(/Day first/);

			await navigateBack();
			await pressButton(/^Continue with this file/);

			expect(getCheckbox(/Due Jan 2/)).toBeChecked();
		});
	});

	describe('questions', () => {
		it('should block the import until the date order is chosen', async () => {
			await renderImportPreview(buildCsv({ 'Due date': '02/01/2027' }));

			expect(getButton('Continue')).toBeDisabled();
		});

		it.each([
			[
				'date order',
				{ 'Due date': '02/01/2027' },
				() => chooseAnswer(/Day first/),
				{ dueDate: '2027-01-02' },
			],
			[
				'decimal separator',
				{ Amount: '1.250' },
				() => chooseAnswer(/separates thousands/),
				{ amountMinor: 125_000 },
			],
			['currency', { Amount: '$5' }, () => selectOption('Currency', 'CAD'), { currency: 'CAD' }],
			[
				'payment term',
				{ Date: '2027-01-01', 'Due date': '' },
				() => selectOption('Payment terms', '7'),
				{ dueDate: '2027-01-08' },
			],
			[
				'inclusion of drafts',
				{ Status: 'Draft' },
				() => setSwitch('Include drafts', true),
				{ number: 'INV-1' },
			],
		])('should apply the chosen %s', async (_name, cells, answerQuestion, expectedInvoice) => {
			const { getRecords } = await renderImportPreview(buildCsv(cells));

			await answerQuestion();
			await pressButton('Import 1 invoice');

			expect(getRecords().invoices).toMatchObject([expectedInvoice]);
		});

		it('should import the balance that the user confirms', async () => {
			const { getRecords } = await renderImportPreview(buildCsv({ Maksettu: '400.00' }));

			await chooseAnswer(/^\$600.00/);
			await pressButton('Import 1 invoice');

			expect(getRecords().payments).toMatchObject([{ amountMinor: 40_000 }]);
		});

		it('should apply a corrected column', async () => {
			const { getRecords } = await renderImportPreview(buildCsv({ 'With tax': '1200' }));
			await pressButton(/Columns/);

			await selectOption('Amount', '4');
			await pressButton('Continue');
			await pressButton('Import 1 invoice');

			expect(getRecords().invoices).toMatchObject([{ amountMinor: 120_000 }]);
		});
	});
});
