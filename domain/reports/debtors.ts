import { maxBy } from 'es-toolkit/array';

import { type InvoiceBalance, sumOutstanding } from '@/domain/invoices/balance';
import { groupByKey } from '@/utils/collections';

const TOP_DEBTOR_COUNT = 3;

export interface Debtor {
	clientId: string;
	outstandingMinor: number;
	maxDaysOverdue: number;
	medianDaysLate?: number;
}

/** Returns the clients with the largest totals, largest first. `balances` must be in one currency. */
export function getTopDebtors(
	balances: readonly InvoiceBalance[],
	findClientDaysLate: (clientId: string) => number | undefined,
): Debtor[] {
	return [...groupByKey(balances, ({ invoice }) => invoice.clientId)]
		.map(([clientId, clientBalances]) => ({
			clientId,
			outstandingMinor: sumOutstanding(clientBalances),
			maxDaysOverdue: maxBy(clientBalances, ({ daysOverdue }) => daysOverdue)?.daysOverdue ?? 0,
			medianDaysLate: findClientDaysLate(clientId),
		}))
		.sort(
			(first, second) =>
				second.outstandingMinor - first.outstandingMinor ||
				second.maxDaysOverdue - first.maxDaysOverdue,
		)
		.slice(0, TOP_DEBTOR_COUNT);
}
