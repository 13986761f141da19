import { sumBy } from 'es-toolkit/math';

import type { TestStore } from '@/__tests__/support/testStore';
import { createExport } from '@/domain/export/exports';
import { getQueueItems } from '@/domain/followUp/queue';
import { getBalance } from '@/domain/invoices/balance';
import { joinInvoiceRecords } from '@/domain/records/recordIndex';
import { buildReports } from '@/domain/reports/reports';
import { selectQueue } from '@/store/appState';
import type { Invoice, RecordCollections } from '@/types/records';
import { sumAmounts, toDecimalText } from '@/utils/money';

/** Scans the records directly, so that it does not depend on the indexes under test. */
function computeBalance({ payments, writeOffs }: RecordCollections, { id, amountMinor }: Invoice) {
	const receivedMinor = sumAmounts(payments.filter(({ invoiceId }) => invoiceId === id));
	const writtenOffMinor = sumAmounts(writeOffs.filter(({ invoiceId }) => invoiceId === id));
	const outstandingMinor = amountMinor - receivedMinor - writtenOffMinor;
	return { amountMinor, receivedMinor, writtenOffMinor, outstandingMinor };
}

function expectValidInvoiceBalances({ getState }: TestStore): void {
	const { records, context } = getState();
	const csvText = createExport(records, 'all-invoices', context).text;
	for (const invoice of records.invoices) {
		const balance = computeBalance(records, invoice);
		expect(balance.outstandingMinor).toBeGreaterThanOrEqual(0);
		expect(getBalance(joinInvoiceRecords(records, invoice))).toEqual(balance);

		const status = invoice.status === 'archived' ? invoice.archivedFromStatus : invoice.status;
		expect(status).toBe(balance.outstandingMinor === 0 ? 'paid' : 'active');

		const amountCells = [balance.amountMinor, balance.receivedMinor, balance.outstandingMinor].map(
			(amountMinor) => toDecimalText(amountMinor, invoice.currency),
		);
		expect(csvText).toContain(
			[invoice.dueDate, invoice.currency, ...amountCells, invoice.status].join(','),
		);
	}
}

function expectValidQueueBalances({ getState, getRecords }: TestStore): void {
	for (const item of getQueueItems(selectQueue(getState()))) {
		expect(item).toMatchObject(computeBalance(getRecords(), item.invoice));
	}
}

function expectValidReportTotals({ getState }: TestStore): void {
	const { records, context } = getState();
	for (const report of buildReports(records, context.today)) {
		const invoices = records.invoices.filter(({ currency }) => currency === report.currency);
		const activeInvoices = invoices.filter(({ status }) => status === 'active');
		const expectedMinor = sumBy(
			activeInvoices,
			(invoice) => computeBalance(records, invoice).outstandingMinor,
		);
		const { weeks, laterMinor, pastExpectedMinor, disputedMinor } = report.forecast;
		const forecastAmounts = [
			...weeks.map(({ amountMinor }) => amountMinor),
			laterMinor,
			pastExpectedMinor,
			disputedMinor,
		];

		expect(report.outstandingMinor).toBe(expectedMinor);
		expect(sumBy(report.agingBuckets, (bucket) => bucket.outstandingMinor)).toBe(expectedMinor);
		expect(sumBy(forecastAmounts, Math.abs)).toBe(expectedMinor);
		expect(report.writtenOffMinor).toBe(
			sumBy(invoices, (invoice) => computeBalance(records, invoice).writtenOffMinor),
		);
	}
}

/** Checks amount = received + written off + outstanding in each place that shows a balance. */
export function expectValidBalances(store: TestStore): void {
	expectValidInvoiceBalances(store);
	expectValidQueueBalances(store);
	expectValidReportTotals(store);
}
