import { FreeLimitError } from '@/domain/errors';
import { getActiveInvoices } from '@/domain/records/recordIndex';
import type { Invoice } from '@/types/records';

export const FREE_ACTIVE_INVOICE_LIMIT = 3;

/** Returns how many more invoices can become active; `Infinity` on Pro. */
export function getRemainingActiveCount(invoices: Invoice[], isPro: boolean): number {
	if (isPro) return Infinity;
	return Math.max(0, FREE_ACTIVE_INVOICE_LIMIT - getActiveInvoices(invoices).length);
}

export function canActivateInvoice(invoices: Invoice[], isPro: boolean): boolean {
	return getRemainingActiveCount(invoices, isPro) > 0;
}

/** Only an increase is limited, so invoices above the limit stay editable after Pro lapses. */
export function assertWithinFreeLimit(
	previousInvoices: Invoice[],
	nextInvoices: Invoice[],
	isPro: boolean,
): void {
	const activeCount = getActiveInvoices(nextInvoices).length;
	const activatedCount = activeCount - getActiveInvoices(previousInvoices).length;
	if (activatedCount > getRemainingActiveCount(previousInvoices, isPro)) {
		throw new FreeLimitError(
			`activeCount ${activeCount} exceeds the Free limit of ${FREE_ACTIVE_INVOICE_LIMIT}`,
		);
	}
}
