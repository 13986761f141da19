import type { ChangeItem } from '@/domain/import/plan/planItems';
import { getOutstandingMinor } from '@/domain/invoices/balance';
import { getActiveInvoices, joinInvoiceRecords } from '@/domain/records/recordIndex';
import type { RecordCollections } from '@/types/records';

export interface ImportTotal {
	currency: string;
	invoiceCount: number;
	previousOutstandingMinor: number;
	outstandingMinor: number;
}

function createEmptyTotal(currency: string): ImportTotal {
	return { currency, invoiceCount: 0, previousOutstandingMinor: 0, outstandingMinor: 0 };
}

/** Returns the Queue's totals before and after `items`, the currency with the most invoices first. */
export function getImportTotals(
	records: RecordCollections,
	items: Iterable<ChangeItem>,
): ImportTotal[] {
	const totalsByCurrency = new Map<string, ImportTotal>();

	function getTotal(currency: string): ImportTotal {
		const total = totalsByCurrency.get(currency) ?? createEmptyTotal(currency);
		totalsByCurrency.set(currency, total);
		return total;
	}

	for (const invoice of getActiveInvoices(records.invoices)) {
		const total = getTotal(invoice.currency);
		total.invoiceCount += 1;
		total.previousOutstandingMinor += getOutstandingMinor(joinInvoiceRecords(records, invoice));
		total.outstandingMinor = total.previousOutstandingMinor;
	}
	for (const item of items) {
		if (item.kind === 'client') continue;

		const total = getTotal(item.currency);
		if (item.kind === 'new' && item.outstandingMinor > 0) total.invoiceCount += 1;
		total.outstandingMinor += item.outstandingMinor - item.previousOutstandingMinor;
	}

	const totals = [...totalsByCurrency.values()];
	if (totals.length === 0)
		return [createEmptyTotal(records.invoices.at(-1)?.currency ?? records.settings.lastCurrency)];
	return totals.sort((first, second) => second.invoiceCount - first.invoiceCount);
}
