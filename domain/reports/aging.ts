import { type InvoiceBalance, sumOutstanding } from '@/domain/invoices/balance';

export type AgingBucketId = 'not-due' | '1-7' | '8-30' | '31-60' | '61-plus';

export interface AgingBucket {
	id: AgingBucketId;
	label: string;
	balances: InvoiceBalance[];
	outstandingMinor: number;
}

const BUCKET_RANGES: { id: AgingBucketId; label: string; minDays: number; maxDays: number }[] = [
	{ id: 'not-due', label: 'Not due', minDays: 0, maxDays: 0 },
	{ id: '1-7', label: '1–7 days', minDays: 1, maxDays: 7 },
	{ id: '8-30', label: '8–30 days', minDays: 8, maxDays: 30 },
	{ id: '31-60', label: '31–60 days', minDays: 31, maxDays: 60 },
	{ id: '61-plus', label: '61+ days', minDays: 61, maxDays: Infinity },
];

/** Splits balances of one currency by days overdue. */
export function buildAgingBuckets(currencyBalances: readonly InvoiceBalance[]): AgingBucket[] {
	return BUCKET_RANGES.map(({ id, label, minDays, maxDays }) => {
		const balances = currencyBalances.filter(
			({ daysOverdue }) => daysOverdue >= minDays && daysOverdue <= maxDays,
		);
		return { id, label, balances, outstandingMinor: sumOutstanding(balances) };
	});
}
