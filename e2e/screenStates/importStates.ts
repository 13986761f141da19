import type { Page } from '@playwright/test';

import type { ScreenState } from '@/e2e/screenStates/screenState';
import { setPickedFile } from '@/e2e/support/devControls';
import { fillField, getVisibleText, pressButton } from '@/e2e/support/interactions';

const CLEAN_LINES = [
	'Client,Invoice number,Issue date,Due date,Amount,Currency,Paid',
	'Alder & Finch,2041,2026-11-20,2026-12-20,2400.00,USD,',
	'Copperline Films,2042,2026-12-01,2026-12-31,5150.00,USD,2000.00',
	'Studio Marée,2043,2026-12-14,2027-01-13,980.00,EUR,',
	'Tidewater Books,2044,2026-12-18,2027-01-17,720.00,USD,720.00',
	'Alder & Finch,2045,2027-01-04,2027-02-03,1300.00,USD,',
];

const IRREGULAR_LINES = [
	'Customer,Invoice #,Date,Total,Status',
	'Alder & Finch,2041,2026-11-20,$2400.00,Chased',
	'Alder & Finch,2041,2026-11-20,$2400.00,Chased',
	'Copperline Films,2042,2026-11-31,$5150.00,Sent',
	'Studio Marée,2043,2026-12-14,$980.00,Draft',
	'Tidewater Books,2044,2026-12-18,$720.00,Void',
	'The International Association of Independent Lighthouse Keepers,2045,2026-12-20,$999999999.99,Sent',
];

async function chooseCsv(page: Page, lines: string[]): Promise<void> {
	await setPickedFile(page, 'invoices-2026.csv', Buffer.from(lines.join('\n')));
	await pressButton(page, 'Choose file');
}

async function pasteRows(page: Page, text: string): Promise<void> {
	await pressButton(page, 'Paste rows');
	await fillField(page, 'Spreadsheet rows', text);
}

const route = '/import';

export const IMPORT_STATES: ScreenState[] = [
	{ name: 'import', route, isMain: true, expectedText: 'Bring your invoices over' },
	{
		name: 'import-rejected',
		route,
		setUp: (page) => setPickedFile(page, 'invoices.xlsx', Buffer.from([0x50, 0x4b, 0xff])),
		buttons: ['Choose file'],
		expectedText: 'CSV UTF-8',
	},
	{ name: 'import-paste', route, buttons: ['Paste rows'], expectedText: 'Preview rows' },
	{
		name: 'import-paste-invalid',
		route,
		setUp: (page) => pasteRows(page, 'Alder & Finch owes 2400'),
		buttons: ['Preview rows'],
		expectedText: 'No invoices found',
	},
	{
		name: 'import-preview',
		route,
		setUp: (page) => chooseCsv(page, CLEAN_LINES),
		expectedText: 'Import 5 invoices',
	},
	{
		name: 'import-free-limit',
		route,
		records: {},
		isPro: false,
		setUp: (page) => chooseCsv(page, CLEAN_LINES),
		expectedText: 'Import all with Pro',
	},
	{
		name: 'import-questions',
		route,
		isMain: true,
		setUp: (page) => chooseCsv(page, ['Client;Number;Due;Amount', 'Alder;1;02/01/2027;1.250']),
		expectedText: 'Which date is',
	},
	{
		name: 'import-columns',
		route,
		isMain: true,
		setUp: (page) => pasteRows(page, 'Alder & Finch\t2041\t2026-12-20\t2,400.00'),
		buttons: ['Preview rows'],
		expectedText: 'Choose the ones that are missing',
	},
	{
		name: 'import-choices',
		route,
		isMain: true,
		setUp: (page) => chooseCsv(page, IRREGULAR_LINES),
		expectedText: 'Payment term',
	},
	{
		name: 'import-skipped-rows',
		route,
		isMain: true,
		setUp: async (page) => {
			await chooseCsv(page, IRREGULAR_LINES);
			await getVisibleText(page, 'Add up repeated numbers').evaluate((row) => row.scrollIntoView());
		},
		expectedText: 'Left out',
	},
	{
		name: 'import-payments',
		route,
		setUp: async (page) => {
			await chooseCsv(page, CLEAN_LINES);
			await pressButton(page, 'Import 5 invoices');
			await getVisibleText(page, '5 invoices imported').waitFor();
			await page.goto('/import');
			await chooseCsv(
				page,
				CLEAN_LINES.map((line) => line.replace(/USD,$/, 'USD,1300.00')),
			);
		},
		expectedText: 'Log 2 payments',
	},
];
