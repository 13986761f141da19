import { clamp, range, sumBy } from 'es-toolkit/math';

import { getOutstandingMinor } from '@/domain/invoices/balance';
import { getInstalmentDate, MAX_INSTALMENT_COUNT } from '@/domain/promises/instalmentDates';
import { getPromiseProgress, type PromiseProgress } from '@/domain/promises/promiseProgress';
import type { InvoiceRecords } from '@/domain/records/recordIndex';
import type { IsoDate, Payment, PaymentPromise, PlanInterval } from '@/types/records';

export const PLAN_INTERVAL_LABELS: Record<PlanInterval, string> = {
	weekly: 'Weekly',
	biweekly: 'Every 2 weeks',
	monthly: 'Monthly',
};

export interface Instalment {
	date: IsoDate;
	amountMinor: number;
	remainingMinor: number;
	/** The date of the payment that completed it. */
	paidDate?: IsoDate;
}

interface PromisedAmounts {
	/** What is left of the current instalment. */
	remainingMinor: number;
	/** What is left of the instalments dated before today. */
	overdueMinor: number;
}

/** Returns the date on which the running total of `payments` reaches `totalMinor`. */
function findCompletionDate(payments: readonly Payment[], totalMinor: number): IsoDate | undefined {
	let paidMinor = 0;
	for (const { date, amountMinor } of payments) {
		paidMinor += amountMinor;
		if (paidMinor >= totalMinor) return date;
	}
	return undefined;
}

/** A promise without a plan has one instalment. The last instalment takes what is left. */
export function getInstalments({
	promise,
	totalMinor,
	paidMinor,
	payments,
}: PromiseProgress): Instalment[] {
	if (totalMinor === 0) return [];

	const regularMinor = promise.amountMinor ?? totalMinor;
	const count = Math.min(Math.ceil(totalMinor / regularMinor), MAX_INSTALMENT_COUNT);
	return range(count).map((index) => {
		const startMinor = index * regularMinor;
		const endMinor = index === count - 1 ? totalMinor : startMinor + regularMinor;
		return {
			date: getInstalmentDate(promise, index),
			amountMinor: endMinor - startMinor,
			remainingMinor: endMinor - clamp(paidMinor, startMinor, endMinor),
			paidDate: findCompletionDate(payments, endMinor),
		};
	});
}

export function isUnpaid({ remainingMinor }: Instalment): boolean {
	return remainingMinor > 0;
}

/** Returns the first unpaid instalment, or the last one when all are paid. */
export function findCurrentInstalment(instalments: readonly Instalment[]): Instalment | undefined {
	return instalments.find(isUnpaid) ?? instalments.at(-1);
}

export function isPaidOnTime({ date, paidDate }: Instalment): boolean {
	return paidDate !== undefined && paidDate <= date;
}

/**
 * Returns the instalments of `promise` up to the invoice's balance, which a write-off can lower below
 * what is overdue.
 */
export function getPayableInstalments(
	invoiceRecords: InvoiceRecords,
	promise: PaymentPromise,
): Instalment[] {
	let balanceMinor = getOutstandingMinor(invoiceRecords);
	return getInstalments(getPromiseProgress(invoiceRecords, promise))
		.map((instalment) => {
			const remainingMinor = Math.min(instalment.remainingMinor, balanceMinor);
			balanceMinor -= remainingMinor;
			return { ...instalment, remainingMinor };
		})
		.filter((instalment) => isUnpaid(instalment) || instalment.paidDate !== undefined);
}

export function getPromisedAmounts(
	invoiceRecords: InvoiceRecords,
	promise: PaymentPromise,
	today: IsoDate,
): PromisedAmounts {
	const unpaidInstalments = getPayableInstalments(invoiceRecords, promise).filter(isUnpaid);
	const overdueInstalments = unpaidInstalments.filter(({ date }) => date < today);
	return {
		remainingMinor: unpaidInstalments[0]?.remainingMinor ?? 0,
		overdueMinor: sumBy(overdueInstalments, ({ remainingMinor }) => remainingMinor),
	};
}
