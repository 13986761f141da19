import { MIGRATED_RECORDS } from '@/__tests__/fixtures/migratedRecords';
import {
	buildClient,
	buildContext,
	buildInvoice,
	buildPayment,
	buildRecords,
	buildWriteOff,
} from '@/__tests__/support/builders';
import { buildCsv, importCsv, planCsv } from '@/__tests__/support/importCsv';
import { importFiles } from '@/__tests__/support/importScenario';
import { createExport } from '@/domain/export/exports';
import { importInvoices } from '@/domain/import/plan/importInvoices';
import { undoChange } from '@/domain/records/undo';
import type { RecordCollections } from '@/types/records';

const FREE_CONTEXT = { isPro: false };

function exportOnFree(records: RecordCollections) {
	return createExport(records, 'all-invoices', buildContext(FREE_CONTEXT)).text;
}

describe('importInvoices', () => {
	it('should add nothing the second time', async () => {
		const text = buildCsv({ Paid: '400' }, { Client: 'Birch' });
		const { records } = await importCsv(text);

		expect((await importCsv(text, { records })).records).toEqual(records);
	});

	it.each<[string, Record<string, string>[]]>([
		['a payment and a new client', [{ Paid: '400' }, { Client: 'Birch' }]],
		['a renamed client', [{ Client: 'Acme Ltd' }]],
		['a new email address', [{ Email: 'pay@example.com' }]],
		['a new amount and due date', [{ Amount: '900', 'Due date': '2027-04-01' }]],
	])('should be reverted by undo after %s', async (_name, rows) => {
		const scenario = await importFiles([{}]);
		const change = await scenario.importFile(rows);

		scenario.runCommand(undoChange, change);

		expect(scenario.getRecords()).toEqual(change.before);
	});

	it('should rewrite no invoice when nothing changed', async () => {
		const scenario = await importFiles([{}]);
		scenario.setToday('2027-03-09');

		const { before, after } = await scenario.importFile([{}]);

		expect(after.invoices).toBe(before.invoices);
	});

	it('should plan again when the records changed after the preview', async () => {
		const { input, context } = await planCsv(buildCsv({}));
		const records = buildRecords({ invoices: [buildInvoice()] });

		expect((await importInvoices(records, input, context)).invoices).toHaveLength(1);
	});

	it('should add one client per name, with the first email', async () => {
		const { records } = await importCsv(
			buildCsv({}, { Client: 'ACME  studio', Email: 'pay@example.com' }),
		);

		expect(records.clients).toMatchObject([{ name: 'Acme Studio', email: 'pay@example.com' }]);
	});

	it.each([
		['2027-03-10', 'open'],
		['2027-03-01', 'broken'],
	])('should record a promise for %s as %s', async (promisedDate, state) => {
		const { records } = await importCsv(buildCsv({ 'Promised date': promisedDate }));

		expect(records.promises).toMatchObject([{ promisedDate, state }]);
	});

	describe("with Dueward's own export", () => {
		it.each([
			['every status', MIGRATED_RECORDS],
			[
				'guarded text',
				buildRecords({
					clients: [buildClient({ name: '+Plus Studio' })],
					invoices: [buildInvoice({ number: '=1' })],
				}),
			],
			[
				'a client named Total',
				buildRecords({ clients: [buildClient({ name: 'Total' })], invoices: [buildInvoice()] }),
			],
			[
				'three decimals',
				buildRecords({ invoices: [buildInvoice({ currency: 'BHD' })], payments: [buildPayment()] }),
			],
			[
				'a payment of one yen',
				buildRecords({
					invoices: [buildInvoice({ currency: 'JPY' })],
					payments: [buildPayment({ amountMinor: 1 })],
				}),
			],
		])('should restore the same invoices for %s', async (_name, originalRecords) => {
			const text = exportOnFree(originalRecords);

			expect(exportOnFree((await importCsv(text)).records)).toBe(text);
		});

		it.each([
			['every status', MIGRATED_RECORDS],
			[
				'a write-off',
				buildRecords({
					invoices: [buildInvoice()],
					payments: [buildPayment()],
					writeOffs: [buildWriteOff()],
				}),
			],
		])('should find no change in the records that it came from, for %s', async (_name, records) => {
			const { plan } = await planCsv(exportOnFree(records), { records });

			expect(plan.changeItems).toEqual([]);
		});

		it('should not report the watermark as a skipped row', async () => {
			expect((await importCsv(exportOnFree(MIGRATED_RECORDS))).plan.skippedRows).toEqual([]);
		});
	});
});
