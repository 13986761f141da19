import {
	compareByDueDate,
	type CurrencyTotal,
	getCurrencyTotals,
	getInvoiceBalance,
	type InvoiceBalance,
} from '@/domain/invoices/balance';
import { getClientInvoices, joinInvoiceRecords } from '@/domain/records/recordIndex';
import type { Client, IsoDate, RecordCollections } from '@/types/records';
import { memoizeByReference } from '@/utils/memoize';
import { compareNatural } from '@/utils/text';

export interface ClientSummary {
	client: Client;
	invoiceCount: number;
	overdueCount: number;
	/** Of the client's active invoices. */
	totals: CurrencyTotal[];
}

export const sortClientsByName = memoizeByReference((clients: Client[]): Client[] =>
	[...clients].sort((first, second) => compareNatural(first.name, second.name)),
);

/** Returns the balances of the client's active invoices, oldest due date first. */
export function getActiveBalances(
	records: RecordCollections,
	clientId: string,
	today: IsoDate,
): InvoiceBalance[] {
	return getClientInvoices(records, clientId)
		.filter((invoice) => invoice.status === 'active')
		.map((invoice) => getInvoiceBalance(joinInvoiceRecords(records, invoice), today))
		.sort(compareByDueDate);
}

export function buildClientSummaries(records: RecordCollections, today: IsoDate): ClientSummary[] {
	return sortClientsByName(records.clients).map((client) => {
		const balances = getActiveBalances(records, client.id, today);
		return {
			client,
			invoiceCount: getClientInvoices(records, client.id).length,
			overdueCount: balances.filter(({ daysOverdue }) => daysOverdue > 0).length,
			totals: getCurrencyTotals(balances),
		};
	});
}
