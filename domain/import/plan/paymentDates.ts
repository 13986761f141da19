import type { UpdateItem } from '@/domain/import/plan/planItems';
import type { FileInvoice } from '@/domain/import/rows/invoiceReader';
import type { IsoDate, Payment } from '@/types/records';
import { getEarlierDate } from '@/utils/calendar';

export type PaymentDate = Pick<Payment, 'date' | 'isDateEstimated' | 'isDateApproximate'>;

/** The days in which a newly seen payment arrived. */
interface ImportInterval {
	previousImportDate?: IsoDate;
	today: IsoDate;
}

/** A payment without a date stays undated, unless its invoice was issued since the last import. */
export function getNewInvoicePaymentDate(
	{ fields, paidDate, isIssueDateStated }: FileInvoice,
	{ previousImportDate, today }: ImportInterval,
): PaymentDate {
	if (paidDate) return { date: paidDate };

	const isRecent =
		isIssueDateStated && !!previousImportDate && fields.issueDate >= previousImportDate;
	if (isRecent) return { date: today, isDateApproximate: true };
	return { date: getEarlierDate(fields.dueDate, today), isDateEstimated: true };
}

/** A payment without a date takes a promised date that fell since the last import, or else today. */
export function getUpdatePaymentDate(
	{ stored, paidDate }: UpdateItem,
	{ previousImportDate, today }: ImportInterval,
): PaymentDate {
	// The cell can still hold the date of an earlier part payment.
	const isDateUsed = stored.payments.some(
		(payment) => payment.date === paidDate && !payment.isDateEstimated,
	);
	if (paidDate && !isDateUsed) return { date: paidDate };

	const promise = stored.promises.findLast(
		({ state, promisedDate }) =>
			state === 'broken' && promisedDate >= (previousImportDate ?? today),
	);
	return { date: promise?.promisedDate ?? today, isDateApproximate: true };
}
