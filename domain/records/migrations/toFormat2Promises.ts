import { toIsoDate } from '@/utils/calendar';
import { groupByKey, indexById } from '@/utils/collections';
import { sumAmounts } from '@/utils/money';

interface PaymentFields {
	invoiceId: string;
	date: string;
	amountMinor: number;
	createdAt: string;
}

interface PromiseFields {
	invoiceId: string;
	promisedDate: string;
	state: string;
	createdAt: string;
}

interface SourceRecords {
	invoices: readonly { id: string; amountMinor: number }[];
	payments: readonly PaymentFields[];
	promises: readonly PromiseFields[];
}

function isAfterRecording(payment: PaymentFields, { createdAt }: PromiseFields): boolean {
	return payment.createdAt >= createdAt && payment.date >= toIsoDate(createdAt);
}

/**
 * Format 1 stored `kept` as a choice, and format 2 derives it. A promise that was kept with a balance
 * left is limited to the payments that count toward it, so it stays kept for as long as they exist.
 */
export function migratePromises({ invoices, payments, promises }: SourceRecords): unknown[] {
	const invoicesById = indexById(invoices);
	const paymentsByInvoiceId = groupByKey(payments, ({ invoiceId }) => invoiceId);
	const promisesByInvoiceId = groupByKey(promises, ({ invoiceId }) => invoiceId);

	return promises.map((promise) => {
		if (promise.state !== 'kept') return promise;

		const { invoiceId, promisedDate } = promise;
		const invoicePayments = paymentsByInvoiceId.get(invoiceId) ?? [];
		const onTimePayments = invoicePayments.filter(({ date }) => date <= promisedDate);
		if (sumAmounts(onTimePayments) === invoicesById.get(invoiceId)?.amountMinor) return promise;

		const invoicePromises = promisesByInvoiceId.get(invoiceId) ?? [];
		const nextPromise = invoicePromises[invoicePromises.indexOf(promise) + 1];
		const countedPayments = onTimePayments
			.filter((payment) => isAfterRecording(payment, promise))
			.filter((payment) => !nextPromise || !isAfterRecording(payment, nextPromise));
		return { ...promise, maxTotalMinor: sumAmounts(countedPayments) };
	});
}
