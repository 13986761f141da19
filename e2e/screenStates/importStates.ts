import type { Page } from '@playwright/test';

import { buildCsvWorkbook } from '@/__tests__/support/csvWorkbook';
import type { ScreenState } from '@/e2e/screenStates/screenState';
import { setPickedFile } from '@/e2e/support/devControls';
import { fillField, getVisibleText, pressButton, pressButtons } from '@/e2e/support/interactions';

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

const SHEET_HEADER = 'Client,Invoice #,Issue date,Due date,Amount,Paid,Balance,Status';

const FIRST_WEEK_LINES = [
	SHEET_HEADER,
	'Lumen Labs,0136,2026-11-02,2026-12-02,"$4,100.00",,"$4,100.00",Sent',
	'Harbor Coffee Co.,0139,2026-11-05,2026-12-05,"$1,800.00",,"$1,800.00",Sent',
	'Northfield Studio,0142,2026-11-19,2026-12-19,"$2,300.00",,"$2,300.00",Sent',
	'Pine & Post,0144,2026-11-28,2026-12-28,"$2,740.00",,"$2,740.00",Sent',
	'Juniper Books,0145,2026-12-01,2026-12-31,$750.00,,$750.00,Sent',
];

const SECOND_WEEK_LINES = [
	SHEET_HEADER,
	'Lumen Labs,0136,2026-11-02,2026-12-02,"$4,100.00",,"$4,100.00",Sent',
	'Harbor Coffee Co.,0139,2026-11-05,2026-12-05,"$1,800.00","$1,000.00",$800.00,Part paid',
	'Northfield Studio,0142,2026-11-19,2026-12-19,"$2,300.00","$2,300.00",$0.00,Paid',
	'Pine & Post,0144,2026-11-28,2027-01-31,"$2,740.00",,"$2,740.00",Sent',
	'Juniper Books,0145,2026-12-01,2026-12-31,$750.00,,$0.00,Void',
	'Alder Studio,0151,2027-01-07,2027-02-06,$570.00,,$570.00,Sent',
	'Total,,,,"$12,260.00","$3,300.00","$8,210.00",',
];

const CONFLICTING_LINES = [
	SHEET_HEADER,
	'Lumen Labs,0136,2026-11-02,2026-12-02,"$4,100.00","$2,000.00","$2,100.00",Paid',
	'Harbor Roasters,0139,2026-11-05,2026-12-05,"$1,800.00",,"$1,800.00",Sent',
	'Northfield Studio,0142,2026-11-19,2026-12-32,"$2,300.00",,"$2,300.00",Sent',
	'Pine & Post,0144,2026-11-28,2026-12-28,"$2,740.00",,"$2,740.00",Sent',
	'Total,,,,"$10,940.00","$2,000.00","$8,940.00",',
];

const UNKNOWN_COLUMN_LINES = [
	'Client,Number,Due date,Amount,Maksettu',
	'Alder & Finch,101,2026-12-20,"$1,800.00","$1,800.00"',
	'Copperline Films,102,2026-12-31,"$2,400.00","$1,000.00"',
	'Studio Marée,103,2027-01-13,$650.00,',
];

const EXTREME_LINES = [
	'Client,Number,Due date,Currency,Amount,Paid',
	...['USD', 'EUR', 'GBP', 'CAD', 'CHF'].map(
		(currency) =>
			`The International Association of Independent Lighthouse Keepers and Friends,LIGHTHOUSE-MAINTENANCE-2026-0000001-${currency},2026-12-20,${currency},999999999.99,0.01`,
	),
];

async function chooseCsv(page: Page, lines: string[]): Promise<void> {
	await setPickedFile(page, 'invoices-2026.csv', Buffer.from(lines.join('\n')));
	await pressButton(page, 'Choose file');
}

async function importFirstWeek(page: Page): Promise<void> {
	await chooseCsv(page, FIRST_WEEK_LINES);
	await pressButton(page, 'Import 5 invoices');
	await getVisibleText(page, '5 invoices imported').waitFor();
}

async function chooseUpdate(page: Page, lines: string[]): Promise<void> {
	await importFirstWeek(page);
	await page.goto('/import');
	await chooseCsv(page, lines);
}

async function chooseSameFileAfterPayment(page: Page): Promise<void> {
	await importFirstWeek(page);
	await pressButtons(page, /^Lumen Labs/, 'Log payment', 'Save payment');
	await getVisibleText(page, 'Paid in full').waitFor();
	await page.goto('/import');
	await chooseCsv(page, FIRST_WEEK_LINES);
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
		setUp: (page) => setPickedFile(page, 'invoice.pdf', Buffer.from('%PDF-1.7')),
		buttons: ['Choose file'],
		expectedText: 'PDF',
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
		name: 'import-money-question',
		route,
		isMain: true,
		setUp: (page) => chooseCsv(page, UNKNOWN_COLUMN_LINES),
		expectedText: 'How much is still owed?',
	},
	{
		name: 'import-sheets',
		route,
		setUp: (page) =>
			setPickedFile(
				page,
				'invoices.xlsx',
				buildCsvWorkbook({ Studio: CLEAN_LINES, Workshops: CLEAN_LINES.slice(0, 3) }),
			),
		buttons: ['Choose file'],
		expectedText: 'Which sheet',
	},
	{
		name: 'import-columns',
		route,
		isMain: true,
		setUp: (page) => chooseCsv(page, CLEAN_LINES.slice(0, 2)),
		buttons: [/^Columns/],
		expectedText: 'Invoice number',
	},
	{
		name: 'import-choices',
		route,
		isMain: true,
		setUp: (page) => chooseCsv(page, IRREGULAR_LINES),
		expectedText: 'Payment terms',
	},
	{
		name: 'import-skipped-rows',
		route,
		setUp: async (page) => {
			await chooseCsv(
				page,
				IRREGULAR_LINES.filter((line) => !line.endsWith('Sent')),
			);
			await pressButton(page, /skipped$/);
			await getVisibleText(page, 'Duplicate').evaluate((row) => row.scrollIntoView());
		},
		expectedText: 'Duplicate',
	},
	{
		name: 'import-update',
		route,
		isMain: true,
		records: {},
		isPro: true,
		setUp: (page) => chooseUpdate(page, SECOND_WEEK_LINES),
		expectedText: 'changes',
	},
	{
		name: 'import-conflicts',
		route,
		isMain: true,
		records: {},
		isPro: true,
		setUp: (page) => chooseUpdate(page, CONFLICTING_LINES),
		expectedText: 'Needs a look',
	},
	{
		name: 'import-differences',
		route,
		records: {},
		isPro: true,
		setUp: chooseSameFileAfterPayment,
		buttons: ['1 different in Dueward'],
		expectedText: 'What you entered in Dueward is kept',
	},
	{
		name: 'import-unchanged',
		route,
		records: {},
		isPro: true,
		setUp: (page) => chooseUpdate(page, FIRST_WEEK_LINES),
		expectedText: 'Dueward is up to date',
	},
	{
		name: 'import-extreme',
		route,
		isMain: true,
		records: {},
		isPro: true,
		setUp: (page) => chooseCsv(page, EXTREME_LINES),
		expectedText: 'Import 5 invoices',
	},
];
