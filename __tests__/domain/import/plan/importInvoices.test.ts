import { MIGRATED_RECORDS } from '@/__tests__/fixtures/migratedRecords';
import {
	buildClient,
	buildContext,
	buildInvoice,
	buildPayment,
	buildRecords,
} from '@/__tests__/support/builders';
import { buildCsv, buildLongCsv, importCsv } from '@/__tests__/support/importCsv';
import { buildInvoices } from '@/__tests__/support/scenario';
import { createExport } from '@/domain/export/exports';
import { undoChange } from '@/domain/records/undo';
import type { RecordCollections } from '@/types/records';

const FREE_CONTEXT = { isPro: false };

function exportOnFree(records: RecordCollections) {
	return createExport(records, 'all-invoices', buildContext(FREE_CONTEXT)).text;
}

describe('importInvoices', () => {
	it('should store the amount that the preview shows', async () => {
		const result = await importCsv([
			'number;client;due_date;amount',
			'R-1;Firma A;24.02.2026;2274',
		]);

		expect(result).toMatchObject({
			totals: [{ amountMinor: 227_400 }],
			records: { invoices: [{ amountMinor: 227_400, currency: 'EUR', dueDate: '2026-02-24' }] },
		});
	});

	it('should add nothing the second time', async () => {
		const text = buildCsv({ Paid: '400' }, { Client: 'Birch' });
		const { records } = await importCsv(text);

		expect((await importCsv(text, { records })).records).toEqual(records);
	});

	it('should be reverted by undo', async () => {
		const { records: before } = await importCsv(buildCsv({}));
		const { records: after } = await importCsv(buildCsv({ Paid: '400' }, { Client: 'Birch' }), {
			records: before,
		});

		expect(undoChange(after, { before, after }, buildContext())).toEqual(before);
	});

	it.each([
		['2027-03-10', 'open'],
		['2027-03-01', 'broken'],
	])('should record a promise for %s as %s', async (promisedDate, state) => {
		const { records } = await importCsv(buildCsv({ 'Promised date': promisedDate }));

		expect(records.promises).toMatchObject([{ promisedDate, state }]);
	});

	describe('numbers that differ in leading zeros', () => {
		it.each([
			['0042', '42'],
			['42', '0042'],
		])('should treat a stored %s and an equal %s as one invoice', async (storedNumber, number) => {
			const { records } = await importCsv(buildCsv({ Number: storedNumber }));

			const { skippedRows } = await importCsv(buildCsv({ Number: number }), { records });

			expect(skippedRows).toMatchObject([{ reason: 'duplicate' }]);
		});

		it.each<Record<string, string>>([
			{ Amount: '900' },
			{ 'Due date': '2027-04-01' },
			{ Client: 'Birch' },
		])('should keep both when one has %j', async (cells) => {
			const text = buildCsv({ Number: '0042' }, { Number: '42', ...cells });

			expect((await importCsv(text)).invoices).toHaveLength(2);
		});

		it('should log a payment once when the file has both', async () => {
			const { records } = await importCsv(buildCsv({ Number: '0042' }));
			const text = buildCsv({ Number: '42', Paid: '600' }, { Number: '0042', Paid: '600' });

			expect((await importCsv(text, { records })).differences).toHaveLength(1);
		});
	});

	describe('clients', () => {
		it('should add one client per name, with the first email', async () => {
			const { records } = await importCsv(
				buildCsv({}, { Client: 'ACME  studio', Email: 'pay@example.com' }),
			);

			expect(records.clients).toMatchObject([{ name: 'Acme Studio', email: 'pay@example.com' }]);
		});

		it('should leave an existing client unchanged', async () => {
			const storedRecords = buildRecords({ clients: [buildClient()] });

			const { records } = await importCsv(buildCsv({ Email: 'pay@example.com' }), {
				records: storedRecords,
			});

			expect(records.clients).toEqual([buildClient()]);
		});
	});

	describe('payments', () => {
		const storedRecords = buildRecords({ invoices: [buildInvoice()], payments: [buildPayment()] });

		it('should use the date in a Paid column', async () => {
			const { records } = await importCsv(buildCsv({ Paid: '24.02.2027' }));

			expect(records.payments).toMatchObject([{ date: '2027-02-24', isDateEstimated: undefined }]);
		});

		it('should mark a payment without a date as estimated', async () => {
			const { records } = await importCsv(buildCsv({ Paid: '400' }));

			expect(records.payments).toMatchObject([{ isDateEstimated: true }]);
		});

		it.each([
			['a higher paid amount', { Paid: '650' }, true, [40_000, 25_000]],
			['a declined difference', { Paid: '650' }, false, [40_000]],
			['a lower paid amount', { Paid: '100' }, true, [40_000]],
			['another invoice amount', { Paid: '1500', Amount: '2000' }, true, [40_000]],
			['another currency', { Paid: '650', Currency: 'USD' }, true, [40_000]],
		])(
			'should log only what is new for %s',
			async (_name, cells, shouldLogDifferences, expected) => {
				const { records } = await importCsv(buildCsv(cells), {
					records: storedRecords,
					shouldLogDifferences,
				});

				expect(records.payments.map(({ amountMinor }) => amountMinor)).toEqual(expected);
			},
		);

		it('should log no difference on an archived invoice', async () => {
			const records = buildRecords({ invoices: [buildInvoice({ status: 'archived' })] });

			expect((await importCsv(buildCsv({ Paid: '650' }), { records })).differences).toEqual([]);
		});
	});

	describe('on Free', () => {
		it('should skip the active invoices past the limit', async () => {
			const { skippedRows } = await importCsv(buildLongCsv(4), { context: FREE_CONTEXT });

			expect(skippedRows).toMatchObject([{ number: 'INV-4', reason: 'free_limit' }]);
		});

		it.each(['Paid', 'Archived'])('should not count an invoice that is %s', async (status) => {
			const { records } = await importCsv(buildCsv({}, {}, {}, { Status: status }), {
				context: FREE_CONTEXT,
			});

			expect(records.invoices).toHaveLength(4);
		});

		it('should not count a stored invoice that the file pays in full', async () => {
			const records = buildRecords({ invoices: buildInvoices({}, {}, {}) });

			const { invoices } = await importCsv(buildCsv({ Status: 'Paid' }, {}, {}, {}), {
				records,
				context: FREE_CONTEXT,
			});

			expect(invoices).toMatchObject([{ number: 'INV-4' }]);
		});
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

		it('should not report the watermark as a skipped row', async () => {
			expect((await importCsv(exportOnFree(MIGRATED_RECORDS))).skippedRows).toEqual([]);
		});
	});
});
