import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';
import { memoize } from 'es-toolkit/function';

import {
	compareCurrencyTotals,
	type CurrencyTotal,
	getCurrencyTotal,
	getInvoiceBalance,
} from '@/domain/invoices/balance';
import { findMedianDaysLate, getPaymentDelays } from '@/domain/payments/paymentHistory';
import { countPromiseOutcomes, type PromiseCounts } from '@/domain/promises/promiseOutcomes';
import { joinInvoiceRecords } from '@/domain/records/recordIndex';
import { type AgingBucket, buildAgingBuckets } from '@/domain/reports/aging';
import { type Debtor, getTopDebtors } from '@/domain/reports/debtors';
import { buildForecast, type Forecast } from '@/domain/reports/forecast';
import type { IsoDate, Payment, RecordCollections, WriteOff } from '@/types/records';
import { toIsoDate, toLocalInstant } from '@/utils/calendar';
import { groupByKey } from '@/utils/collections';
import { sumAmounts } from '@/utils/money';

const MONTH_OFFSETS = [5, 4, 3, 2, 1, 0];

export interface CollectedMonth {
	startDate: IsoDate;
	amountMinor: number;
}

export type WriteOffTotal = Pick<WriteOff, 'reason' | 'amountMinor'>;

/** The totals, aging, debtors and forecast count active invoices. The rest counts all invoices. */
export interface CurrencyReport extends CurrencyTotal, PromiseCounts {
	agingBuckets: AgingBucket[];
	/** The last six calendar months, ending with the current one. */
	collectedMonths: CollectedMonth[];
	topDebtors: Debtor[];
	/** Of all clients. Undefined until enough invoices are paid. */
	medianDaysLate?: number;
	/** Discounts, credits and bad debts of any date. */
	writtenOffMinor: number;
	/** `writtenOffMinor` by reason, largest first. */
	writeOffTotals: WriteOffTotal[];
	forecast: Forecast;
}

function getYearMonth(date: IsoDate): string {
	return date.slice(0, 'YYYY-MM'.length);
}

function getCollectedMonths(payments: Payment[], today: IsoDate): CollectedMonth[] {
	const datedPayments = payments.filter((payment) => !payment.isDateEstimated);
	const paymentsByMonth = groupByKey(datedPayments, (payment) => getYearMonth(payment.date));
	return MONTH_OFFSETS.map((monthOffset) => {
		const startDate = toIsoDate(startOfMonth(subMonths(toLocalInstant(today), monthOffset)));
		const amountMinor = sumAmounts(paymentsByMonth.get(getYearMonth(startDate)) ?? []);
		return { startDate, amountMinor };
	});
}

function getWriteOffTotals(writeOffs: WriteOff[]): WriteOffTotal[] {
	return [...groupByKey(writeOffs, ({ reason }) => reason)]
		.map(([reason, group]) => ({ reason, amountMinor: sumAmounts(group) }))
		.sort((first, second) => second.amountMinor - first.amountMinor);
}

/** Returns one report per currency, in the order of the Queue's totals. */
export function buildReports(records: RecordCollections, today: IsoDate): CurrencyReport[] {
	const joinedInvoices = records.invoices.map((invoice) => joinInvoiceRecords(records, invoice));
	const delays = getPaymentDelays(joinedInvoices);
	const delaysByCurrency = groupByKey(delays, ({ invoice }) => invoice.currency);
	const delaysByClientId = groupByKey(delays, ({ invoice }) => invoice.clientId);
	const findClientDaysLate = memoize((clientId: string) =>
		findMedianDaysLate(delaysByClientId.get(clientId) ?? []),
	);
	const getClientDaysLate = (clientId: string): number => findClientDaysLate(clientId) ?? 0;

	return [...groupByKey(joinedInvoices, ({ invoice }) => invoice.currency)]
		.map(([currency, allInvoices]): CurrencyReport => {
			const activeInvoices = allInvoices.filter(({ invoice }) => invoice.status === 'active');
			const balances = activeInvoices.map((active) => getInvoiceBalance(active, today));
			const payments = allInvoices.flatMap((invoiceRecords) => invoiceRecords.payments);
			const writeOffs = allInvoices.flatMap((invoiceRecords) => invoiceRecords.writeOffs);
			return {
				...getCurrencyTotal(currency, balances),
				...countPromiseOutcomes(allInvoices),
				topDebtors: getTopDebtors(balances, findClientDaysLate),
				medianDaysLate: findMedianDaysLate(delaysByCurrency.get(currency) ?? []),
				writtenOffMinor: sumAmounts(writeOffs),
				writeOffTotals: getWriteOffTotals(writeOffs),
				agingBuckets: buildAgingBuckets(balances),
				collectedMonths: getCollectedMonths(payments, today),
				forecast: buildForecast(activeInvoices, getClientDaysLate, today),
			};
		})
		.sort(compareCurrencyTotals);
}
