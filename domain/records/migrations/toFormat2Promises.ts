import type {
	Format1Invoice,
	Format1Payment,
	Format1Promise,
} from '@/domain/records/migrations/format1';
import { toIsoDate } from '@/utils/calendar';
import { groupByKey, indexById } from '@/utils/collections';
import { sumAmounts } from '@/utils/money';

type TimestampedPayment = Format1Payment & { createdAt: string };

interface SourceRecords {
	invoices: readonly Format1Invoice[];
	payments: readonly TimestampedPayment[];
	promises: readonly Format1Promise[];
}

function isLoggedAndDatedSince(
	payment: TimestampedPayment,
	{ createdAt }: Format1Promise,
): boolean {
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
			.filter((payment) => isLoggedAndDatedSince(payment, promise))
			.filter((payment) => !nextPromise || !isLoggedAndDatedSince(payment, nextPromise));
		return { ...promise, maxTotalMinor: sumAmounts(countedPayments) };
	});
}
