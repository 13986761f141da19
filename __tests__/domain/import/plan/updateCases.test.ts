import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createImportScenario, importFiles } from '@/__tests__/support/importScenario';
import { buildReports } from '@/domain/reports/reports';

function readCase(name: string): string {
	return readFileSync(path.join(__dirname, '../../../fixtures/import', `${name}.csv`), 'utf8');
}

const FIRST_MONTH = readCase('sheet-first-month');
const SECOND_MONTH = readCase('sheet-second-month');
const BASE = readCase('update-base');

describe('a hand-kept sheet', () => {
	it.each([
		['its first month', [FIRST_MONTH], 380_550],
		['its second month', [FIRST_MONTH, SECOND_MONTH], 144_000],
		['its second month alone', [SECOND_MONTH], 144_000],
		['its first month is imported again', [FIRST_MONTH, SECOND_MONTH, FIRST_MONTH], 144_000],
	])('should leave the right total after %s', async (_name, files, outstandingMinor) => {
		const scenario = await importFiles(...files);

		expect(scenario.getQueue().totals).toMatchObject([{ currency: 'USD', outstandingMinor }]);
	});

	it('should update invoices that remember no file', async () => {
		const { invoices, clients, payments } = (await importFiles(FIRST_MONTH)).getRecords();
		const scenario = createImportScenario({
			clients,
			payments,
			invoices: invoices.map((invoice) => ({ ...invoice, importedValues: undefined })),
		});

		await scenario.importFile(SECOND_MONTH);

		expect(scenario.getQueue().totals).toMatchObject([{ outstandingMinor: 144_000 }]);
	});

	it('should flag only the row whose status contradicts its paid figure', async () => {
		const { changeItems } = await (await importFiles(FIRST_MONTH)).planFile(SECOND_MONTH);

		expect(changeItems.filter(({ warnings }) => warnings.length > 0)).toMatchObject([
			{ values: { number: '2026-032' }, isSuggested: true, outstandingMinor: 0 },
		]);
	});

	it('should date the new payments as the sheet does', async () => {
		const scenario = await importFiles(FIRST_MONTH, SECOND_MONTH);

		expect(scenario.getRecords().payments.slice(-3)).toMatchObject([
			{ amountMinor: 140_000, date: '2027-01-22' },
			{ amountMinor: 65_000, date: '2027-01-15' },
			{ amountMinor: 95_000, date: '2027-01-30' },
		]);
	});

	it('should have no changes the second time', async () => {
		const scenario = await importFiles(FIRST_MONTH, SECOND_MONTH);

		expect((await scenario.planFile(SECOND_MONTH)).changeItems).toEqual([]);
	});
});

describe("an invoicing tool's export", () => {
	it('should keep one invoice of a renamed client', async () => {
		const scenario = await importFiles(BASE);
		scenario.editClient({ name: 'Alder' });

		await scenario.importFile(BASE);

		expect(scenario.getRecords()).toMatchObject({
			clients: [{ name: 'Alder' }],
			invoices: [{ number: 'A-1' }],
		});
	});

	it('should leave no reminder due after a later due date', async () => {
		const scenario = await importFiles(BASE, readCase('update-due-date'));

		expect(scenario.getQueue()).toMatchObject({
			needsAction: [],
			upcoming: [{ invoice: { dueDate: '2027-03-31' } }],
		});
	});

	it('should archive a void invoice', async () => {
		const scenario = await importFiles(BASE, readCase('update-void'));

		expect(scenario.getInvoice().status).toBe('archived');
	});

	it('should count a newly seen payment without a date as collected', async () => {
		const scenario = await importFiles(BASE, BASE.replace('1000.00,Sent', '600.00,Sent'));

		const [report] = buildReports(scenario.getRecords(), '2027-03-02');

		expect(report?.collectedMonths.at(-1)).toEqual({
			startDate: '2027-03-01',
			amountMinor: 40_000,
		});
	});
});
