import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';
import { memoize } from 'es-toolkit/function';

import {
	compareCurrencyTotals,
	type CurrencyTotal,
	getCurrencyTotal,
	getInvoiceBalance,
} from '@/domain/invoices/balance';
import { getPaymentHistory } from '@/domain/payments/paymentHistory';
import { countPromiseOutcomes, type PromiseCounts } from '@/domain/promises/promiseOutcomes';
import { joinInvoiceRecords } from '@/domain/records/recordIndex';
import { type AgingBucket, buildAgingBuckets } from '@/domain/reports/aging';
import { buildForecast, type Forecast } from '@/domain/reports/forecast';
import type { IsoDate, Payment, RecordCollections } from '@/types/records';
import { toIsoDate, toLocalInstant } from '@/utils/calendar';
import { groupByKey } from '@/utils/collections';
import { sumAmounts } from '@/utils/money';

const MONTH_OFFSETS = [5, 4, 3, 2, 1, 0];

export interface CollectedMonth {
	startDate: IsoDate;
	amountMinor: number;
}

/** The totals, aging and forecast count active invoices. The rest counts all invoices. */
export interface CurrencyReport extends CurrencyTotal, PromiseCounts {
	agingBuckets: AgingBucket[];
	/** The last six calendar months, ending with the current one. */
	collectedMonths: CollectedMonth[];
	/** Discounts, credits and bad debts of any date. */
	writtenOffMinor: number;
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

/** Returns one report per currency, in the order of the Queue's totals. */
export function buildReports(records: RecordCollections, today: IsoDate): CurrencyReport[] {
	const getMedianDaysLate = memoize(
		(clientId: string) => getPaymentHistory(records, clientId).medianDaysLate ?? 0,
	);

	return [...groupByKey(records.invoices, (invoice) => invoice.currency)]
		.map(([currency, invoices]): CurrencyReport => {
			const allInvoices = invoices.map((invoice) => joinInvoiceRecords(records, invoice));
			const activeInvoices = allInvoices.filter(({ invoice }) => invoice.status === 'active');
			const balances = activeInvoices.map((active) => getInvoiceBalance(active, today));
			const payments = allInvoices.flatMap((invoiceRecords) => invoiceRecords.payments);
			return {
				...getCurrencyTotal(currency, balances),
				...countPromiseOutcomes(allInvoices),
				writtenOffMinor: sumAmounts(allInvoices.flatMap(({ writeOffs }) => writeOffs)),
				agingBuckets: buildAgingBuckets(balances),
				collectedMonths: getCollectedMonths(payments, today),
				forecast: buildForecast(activeInvoices, getMedianDaysLate, today),
			};
		})
		.sort(compareCurrencyTotals);
}
