import { importCsv } from '@/__tests__/support/importCsv';
import { createScenario } from '@/__tests__/support/scenario';
import { createExport } from '@/domain/export/exports';
import { getBalance } from '@/domain/invoices/balance';
import { joinInvoiceRecords } from '@/domain/records/recordIndex';

describe.each([
	{ reason: 'discount', writtenOffMinor: 10_000, outstandingMinor: 50_000, status: 'active' },
	{ reason: 'discount', writtenOffMinor: 60_000, outstandingMinor: 0, status: 'paid' },
	{ reason: 'bad_debt', writtenOffMinor: 60_000, outstandingMinor: 0, status: 'archived' },
] as const)(
	'the invoice export with a $reason of $writtenOffMinor',
	({ reason, ...expectedFields }) => {
		function exportInvoice() {
			const scenario = createScenario();
			scenario.logPayment(40_000);
			const { after: records } = scenario.writeOff(reason, expectedFields.writtenOffMinor);
			return { records, text: createExport(records, 'all-invoices', scenario.getContext()).text };
		}

		it('should import to the same balance', async () => {
			const { records } = await importCsv(exportInvoice().text);

			const balances = records.invoices.map((invoice) => ({
				...getBalance(joinInvoiceRecords(records, invoice)),
				status: invoice.status,
			}));
			expect(balances).toEqual([
				{ amountMinor: 100_000, receivedMinor: 40_000, ...expectedFields },
			]);
		});

		it('should offer no change to the records that it came from', async () => {
			const { records, text } = exportInvoice();

			expect((await importCsv(text, { records })).plan.changeItems).toEqual([]);
		});
	},
);
