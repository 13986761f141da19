import { medianBy } from 'es-toolkit/math';

import { getOutstandingMinor, isBadDebt } from '@/domain/invoices/balance';
import { countPromiseOutcomes, type PromiseCounts } from '@/domain/promises/promiseOutcomes';
import {
	getClientInvoices,
	type InvoiceRecords,
	joinInvoiceRecords,
} from '@/domain/records/recordIndex';
import type { Invoice, IsoDate, RecordCollections } from '@/types/records';
import { countDaysBetween } from '@/utils/calendar';
import { findLatest } from '@/utils/collections';
import type { Formatter } from '@/utils/formatter';

export const MIN_PAID_INVOICE_COUNT = 3;

export interface PaymentHistory extends PromiseCounts {
	/** Invoices that were paid in full on a known date. */
	paidInvoiceCount: number;
	/** Negative when early. Undefined below MIN_PAID_INVOICE_COUNT. */
	medianDaysLate?: number;
}

interface PaymentDelay {
	invoice: Invoice;
	/** Negative when early. */
	daysLate: number;
}

/** Returns the date of the payment that settled the invoice, if it is settled and the date is known. */
export function findPaidDate(invoiceRecords: InvoiceRecords): IsoDate | undefined {
	const { payments } = invoiceRecords;
	if (getOutstandingMinor(invoiceRecords) > 0 || isBadDebt(invoiceRecords)) return undefined;
	if (payments.at(-1)?.isDateEstimated) return undefined;

	const datedPayments = payments.filter((payment) => !payment.isDateEstimated);
	return findLatest(datedPayments, (payment) => payment.date)?.date;
}

/** Returns one delay per invoice that was paid in full on a known date. */
export function getPaymentDelays(invoices: readonly InvoiceRecords[]): PaymentDelay[] {
	const delays: PaymentDelay[] = [];
	for (const invoiceRecords of invoices) {
		const { invoice } = invoiceRecords;
		const paidDate = findPaidDate(invoiceRecords);
		if (paidDate) delays.push({ invoice, daysLate: countDaysBetween(invoice.dueDate, paidDate) });
	}
	return delays;
}

/** Returns undefined for fewer than MIN_PAID_INVOICE_COUNT `delays`. */
export function findMedianDaysLate(delays: readonly PaymentDelay[]): number | undefined {
	if (delays.length < MIN_PAID_INVOICE_COUNT) return undefined;
	return Math.round(medianBy(delays, ({ daysLate }) => daysLate));
}

export function getPaymentHistory(records: RecordCollections, clientId: string): PaymentHistory {
	const invoices = getClientInvoices(records, clientId).map((invoice) =>
		joinInvoiceRecords(records, invoice),
	);
	const delays = getPaymentDelays(invoices);
	return {
		...countPromiseOutcomes(invoices),
		paidInvoiceCount: delays.length,
		medianDaysLate: findMedianDaysLate(delays),
	};
}

/** Returns `12 days late`, `on time` or `5 days early`. */
export function describeDaysLate(daysLate: number, { formatCount }: Formatter): string {
	if (daysLate === 0) return 'on time';
	return `${formatCount(Math.abs(daysLate), 'day')} ${daysLate > 0 ? 'late' : 'early'}`;
}
