import { buildInvoice, buildPayment } from '@/__tests__/support/builders';
import { addCalendarDays } from '@/utils/calendar';

const DUE_DATE = '2026-12-01';

/** Returns one invoice of `client-1` per value, paid in full that many days after its due date. */
export function buildPaidInvoices(daysLateValues: readonly number[]) {
	const payments = daysLateValues.map((daysLate, index) =>
		buildPayment({
			id: `paid-${index + 1}-payment`,
			invoiceId: `paid-${index + 1}`,
			date: addCalendarDays(DUE_DATE, daysLate),
		}),
	);
	const invoices = payments.map(({ invoiceId, amountMinor }) =>
		buildInvoice({
			id: invoiceId,
			number: invoiceId,
			dueDate: DUE_DATE,
			amountMinor,
			status: 'paid',
		}),
	);
	return { invoices, payments };
}
