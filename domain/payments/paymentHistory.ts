import { median } from 'es-toolkit/math';

import { getOutstandingMinor } from '@/domain/invoices/balance';
import {
	getClientInvoices,
	type InvoiceRecords,
	joinInvoiceRecords,
} from '@/domain/records/recordIndex';
import type { IsoDate, PaymentPromise, RecordCollections } from '@/types/records';
import { countDaysBetween } from '@/utils/calendar';
import { findLatest } from '@/utils/collections';
import type { Formatter } from '@/utils/formatter';

export const MIN_PAID_INVOICE_COUNT = 3;

export interface PromiseCounts {
	keptCount: number;
	brokenCount: number;
}

export interface PaymentHistory extends PromiseCounts {
	/** Invoices that were paid in full on a known date. */
	paidInvoiceCount: number;
	/** Negative when early. Undefined below MIN_PAID_INVOICE_COUNT. */
	medianDaysLate?: number;
}

/** Returns the date of the payment that settled the invoice, if it is settled and the date is known. */
export function findPaidDate(invoiceRecords: InvoiceRecords): IsoDate | undefined {
	const { payments } = invoiceRecords;
	if (getOutstandingMinor(invoiceRecords) > 0 || payments.at(-1)?.isDateEstimated) return undefined;

	const datedPayments = payments.filter((payment) => !payment.isDateEstimated);
	return findLatest(datedPayments, (payment) => payment.date)?.date;
}

export function countPromiseOutcomes(promises: readonly PaymentPromise[]): PromiseCounts {
	return {
		keptCount: promises.filter(({ state }) => state === 'kept').length,
		brokenCount: promises.filter(({ state }) => state === 'broken').length,
	};
}

export function getPaymentHistory(records: RecordCollections, clientId: string): PaymentHistory {
	const daysLate: number[] = [];
	const promises: PaymentPromise[] = [];
	for (const invoice of getClientInvoices(records, clientId)) {
		const invoiceRecords = joinInvoiceRecords(records, invoice);
		const paidDate = findPaidDate(invoiceRecords);
		if (paidDate) daysLate.push(countDaysBetween(invoice.dueDate, paidDate));
		promises.push(...invoiceRecords.promises);
	}

	const hasEnoughHistory = daysLate.length >= MIN_PAID_INVOICE_COUNT;
	return {
		...countPromiseOutcomes(promises),
		paidInvoiceCount: daysLate.length,
		medianDaysLate: hasEnoughHistory ? Math.round(median(daysLate)) : undefined,
	};
}

/** Returns `12 days late`, `on time` or `5 days early`. */
export function describeDaysLate(daysLate: number, { formatCount }: Formatter): string {
	if (daysLate === 0) return 'on time';
	return `${formatCount(Math.abs(daysLate), 'day')} ${daysLate > 0 ? 'late' : 'early'}`;
}
