import fc from 'fast-check';

import { answerQuestions } from '@/__tests__/domain/import/property/answerQuestions';
import { layoutArbitrary } from '@/__tests__/domain/import/property/randomLayouts';
import {
	getLedgerArbitrary,
	type LedgerInvoice,
} from '@/__tests__/domain/import/property/randomLedgers';
import { importCsv } from '@/__tests__/support/importCsv';
import { getBalance } from '@/domain/invoices/balance';
import { getClient, joinInvoiceRecords } from '@/domain/records/recordIndex';
import type { RecordCollections } from '@/types/records';

/** Set IMPORT_RUN_COUNT for a longer run. */
const PARAMETERS = { seed: 1, numRuns: Number(process.env.IMPORT_RUN_COUNT ?? 60), unbiased: true };

const caseArbitrary = layoutArbitrary.chain((layout) => {
	const hasPartPayments = layout.columns.includes('paid') || layout.columns.includes('balance');
	return getLedgerArbitrary(hasPartPayments).map((ledger) => ({ layout, ...ledger }));
});

function getExpectedRows(invoices: readonly LedgerInvoice[]) {
	return invoices.map(({ client, number, amountMinor, paidMinor }) => [
		client,
		number,
		paidMinor,
		amountMinor - paidMinor,
	]);
}

function getStoredRows(records: RecordCollections) {
	return records.invoices.map((invoice) => {
		const { receivedMinor, outstandingMinor } = getBalance(joinInvoiceRecords(records, invoice));
		return [
			getClient(records, invoice.clientId).name,
			invoice.number,
			receivedMinor,
			outstandingMinor,
		];
	});
}

describe('import of a random ledger in a random layout', () => {
	it('should give the true balances once its questions are answered', async () => {
		const property = fc.asyncProperty(caseArbitrary, async ({ layout, invoices }) => {
			const { text, options } = await answerQuestions(invoices, layout);

			const { records } = await importCsv(text, options);

			expect(getStoredRows(records)).toEqual(getExpectedRows(invoices));
		});

		await fc.assert(property, PARAMETERS);
	});

	it('should change nothing the second time', async () => {
		const property = fc.asyncProperty(caseArbitrary, async ({ layout, invoices }) => {
			const { text, options } = await answerQuestions(invoices, layout);
			const { records } = await importCsv(text, options);

			const secondImport = await importCsv(text, { records });

			expect(secondImport).toMatchObject({ isComplete: true, records });
		});

		await fc.assert(property, PARAMETERS);
	});

	it('should give the later state from a later file', async () => {
		const property = fc.asyncProperty(
			caseArbitrary,
			async ({ layout, invoices, laterInvoices }) => {
				const firstFile = await answerQuestions(invoices, layout);
				const firstImport = await importCsv(firstFile.text, firstFile.options);
				const { text, options } = await answerQuestions(laterInvoices, layout, firstFile.options);

				const { records } = await importCsv(text, { ...options, records: firstImport.records });

				expect(getStoredRows(records)).toEqual(getExpectedRows(laterInvoices));
			},
		);

		await fc.assert(property, PARAMETERS);
	});
});
