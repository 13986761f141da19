import { findActivePause } from '@/domain/followUp/pauseState';
import { getOutstandingMinor } from '@/domain/invoices/balance';
import { findOpenPromise, getPaidTowardPromiseMinor } from '@/domain/promises/promiseState';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import type { IsoDate } from '@/types/records';
import { addCalendarDays } from '@/utils/calendar';
import { sumAmounts } from '@/utils/money';

const WEEK_INDEXES = [0, 1, 2, 3];
const DAYS_PER_WEEK = 7;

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

/** The promised part is expected on its date, and the rest when the client usually pays. */
function getExpectedPayments(
	invoiceRecords: InvoiceRecords,
	medianDaysLate: number,
): ExpectedPayment[] {
	const { invoice, payments, promises } = invoiceRecords;
	const outstandingMinor = getOutstandingMinor(invoiceRecords);
	const medianPaymentDate = addCalendarDays(invoice.dueDate, medianDaysLate);
	const promise = findOpenPromise(promises);
	if (!promise) return [{ date: medianPaymentDate, amountMinor: outstandingMinor }];

	const unpaidPromisedMinor =
		(promise.amountMinor ?? Infinity) - getPaidTowardPromiseMinor(promise, payments);
	const promisedMinor = Math.min(outstandingMinor, Math.max(0, unpaidPromisedMinor));
	return [
		{ date: promise.promisedDate, amountMinor: promisedMinor },
		{ date: medianPaymentDate, amountMinor: outstandingMinor - promisedMinor },
	];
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
		if (findActivePause(invoice, today)?.reason === 'disputed') {
			disputedMinor += getOutstandingMinor(invoiceRecords);
		} else {
			const medianDaysLate = getMedianDaysLate(invoice.clientId);
			expectedPayments.push(...getExpectedPayments(invoiceRecords, medianDaysLate));
		}
	}

	function sumExpected(isInPeriod: (date: IsoDate) => boolean): number {
		return sumAmounts(expectedPayments.filter(({ date }) => isInPeriod(date)));
	}

	const weeks = WEEK_INDEXES.map((weekIndex) => {
		const startDate = addCalendarDays(today, weekIndex * DAYS_PER_WEEK);
		const endDate = addCalendarDays(startDate, DAYS_PER_WEEK - 1);
		const amountMinor = sumExpected((date) => date >= startDate && date <= endDate);
		return { startDate, endDate, amountMinor };
	});
	const laterStartDate = addCalendarDays(today, WEEK_INDEXES.length * DAYS_PER_WEEK);
	return {
		weeks,
		laterMinor: sumExpected((date) => date >= laterStartDate),
		pastExpectedMinor: sumExpected((date) => date < today),
		disputedMinor,
	};
}
