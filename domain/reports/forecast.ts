import { daysInWeek } from 'date-fns/constants';

import { findActiveDispute } from '@/domain/followUp/pauseState';
import { getOutstandingMinor } from '@/domain/invoices/balance';
import { getPayableInstalments, type Instalment } from '@/domain/promises/instalments';
import { findUnpaidPromise } from '@/domain/promises/promiseState';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import type { IsoDate } from '@/types/records';
import { addCalendarDays, getLaterDate } from '@/utils/calendar';
import { sumAmounts } from '@/utils/money';

const WEEK_INDEXES = [0, 1, 2, 3];

interface ExpectedPayment {
	date: IsoDate;
	amountMinor: number;
}

/** Its amounts add up to the outstanding total. */
export interface Forecast {
	/** Four periods of seven days, the first starting today. */
	weeks: { startDate: IsoDate; endDate: IsoDate; amountMinor: number }[];
	laterMinor: number;
	/** Expected before today and still unpaid. */
	pastExpectedMinor: number;
	disputedMinor: number;
}

/** An invoice that is not due is never late, however early the client usually pays. */
function getEstimatedPaymentDate(
	dueDate: IsoDate,
	medianDaysLate: number,
	today: IsoDate,
): IsoDate {
	const date = addCalendarDays(dueDate, medianDaysLate);
	return date < today ? getLaterDate(date, dueDate) : date;
}

/** A plan's later dates still hold after a missed instalment. A single broken promise predicts nothing. */
function getExpectedInstalments(invoiceRecords: InvoiceRecords): Instalment[] {
	const promise = findUnpaidPromise(invoiceRecords);
	if (!promise || (promise.state === 'broken' && !promise.plan)) return [];
	return getPayableInstalments(invoiceRecords, promise);
}

/** Each promised instalment is expected on its date, and the rest when the client usually pays. */
function getExpectedPayments(
	invoiceRecords: InvoiceRecords,
	medianDaysLate: number,
	today: IsoDate,
): ExpectedPayment[] {
	const estimatedDate = getEstimatedPaymentDate(
		invoiceRecords.invoice.dueDate,
		medianDaysLate,
		today,
	);
	const promisedPayments = getExpectedInstalments(invoiceRecords).map(
		({ date, remainingMinor }) => ({ date, amountMinor: remainingMinor }),
	);
	const unpromisedMinor = getOutstandingMinor(invoiceRecords) - sumAmounts(promisedPayments);
	return [...promisedPayments, { date: estimatedDate, amountMinor: unpromisedMinor }];
}

/** `activeInvoices` must be in one currency. */
export function buildForecast(
	activeInvoices: readonly InvoiceRecords[],
	getMedianDaysLate: (clientId: string) => number,
	today: IsoDate,
): Forecast {
	const expectedPayments: ExpectedPayment[] = [];
	let disputedMinor = 0;
	for (const invoiceRecords of activeInvoices) {
		const { invoice } = invoiceRecords;
		if (findActiveDispute(invoice, today)) {
			disputedMinor += getOutstandingMinor(invoiceRecords);
		} else {
			const medianDaysLate = getMedianDaysLate(invoice.clientId);
			expectedPayments.push(...getExpectedPayments(invoiceRecords, medianDaysLate, today));
		}
	}

	function sumExpectedPayments(isInPeriod: (date: IsoDate) => boolean): number {
		return sumAmounts(expectedPayments.filter(({ date }) => isInPeriod(date)));
	}

	const weeks = WEEK_INDEXES.map((weekIndex) => {
		const startDate = addCalendarDays(today, weekIndex * daysInWeek);
		const endDate = addCalendarDays(startDate, daysInWeek - 1);
		const amountMinor = sumExpectedPayments((date) => date >= startDate && date <= endDate);
		return { startDate, endDate, amountMinor };
	});
	const laterStartDate = addCalendarDays(today, WEEK_INDEXES.length * daysInWeek);
	return {
		weeks,
		laterMinor: sumExpectedPayments((date) => date >= laterStartDate),
		pastExpectedMinor: sumExpectedPayments((date) => date < today),
		disputedMinor,
	};
}
