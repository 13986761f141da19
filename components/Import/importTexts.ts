import type { Formatter } from '@/utils/formatter';

export interface ImportCounts {
	invoiceCount: number;
	/** Payments for invoices that are already stored. */
	paymentCount: number;
}

export function describeImportAction(
	{ invoiceCount, paymentCount }: ImportCounts,
	{ formatCount }: Formatter,
): string {
	if (invoiceCount > 0) return `Import ${formatCount(invoiceCount, 'invoice')}`;
	return paymentCount > 0 ? `Log ${formatCount(paymentCount, 'payment')}` : 'Nothing to import';
}

export function describeImportResult(
	{ invoiceCount, paymentCount }: ImportCounts,
	{ formatCount }: Formatter,
): string {
	const results: string[] = [];
	if (invoiceCount > 0) results.push(`${formatCount(invoiceCount, 'invoice')} imported`);
	if (paymentCount > 0) results.push(`${formatCount(paymentCount, 'payment')} logged`);
	return results.join(', ');
}
