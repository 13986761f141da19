import { groupByKey, indexById } from '@/utils/collections';
import { sumAmounts } from '@/utils/money';

interface Format1Records {
	invoices: readonly { id: string; amountMinor: number }[];
	payments: readonly { invoiceId: string; date: string; amountMinor: number }[];
	promises: readonly { invoiceId: string; promisedDate: string; state: string }[];
}

/**
 * Format 1 stored `kept` as a choice, and format 2 derives it. A promise that was kept with a balance
 * left is limited to the payments dated by then, so it stays kept for as long as they exist.
 */
export function migratePromises({ invoices, payments, promises }: Format1Records): unknown[] {
	const invoicesById = indexById(invoices);
	const paymentsByInvoiceId = groupByKey(payments, ({ invoiceId }) => invoiceId);

	return promises.map((promise) => {
		if (promise.state !== 'kept') return promise;

		const invoicePayments = paymentsByInvoiceId.get(promise.invoiceId) ?? [];
		const receivedMinor = sumAmounts(
			invoicePayments.filter(({ date }) => date <= promise.promisedDate),
		);
		const isPaidInFull = receivedMinor === invoicesById.get(promise.invoiceId)?.amountMinor;
		return isPaidInFull ? promise : { ...promise, receivedLimitMinor: receivedMinor };
	});
}
