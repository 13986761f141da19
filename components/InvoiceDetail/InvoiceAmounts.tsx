import type { ReactNode } from 'react';

import { describeDueStatus } from '@/components/Invoice/invoiceAppearance';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { LargeAmount } from '@/components/ui/LargeAmount';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SpreadRow } from '@/components/ui/SpreadRow';
import type { InvoiceBalance } from '@/domain/invoices/balance';
import { useQueryContext } from '@/hooks/useAppState';

interface InvoiceAmountsProps {
	balance: InvoiceBalance;
}

/** Leads with the balance, or with the loss of a bad debt. The total follows if it differs. */
export function InvoiceAmounts({ balance }: InvoiceAmountsProps): ReactNode {
	const context = useQueryContext();
	const { amountMinor, receivedMinor, writtenOffMinor, outstandingMinor } = balance;
	const isOutstanding = outstandingMinor > 0;
	const headlineMinor = isOutstanding ? outstandingMinor : writtenOffMinor;
	const formatAmount = (valueMinor: number): string =>
		context.formatter.formatMoney(valueMinor, balance.invoice.currency);

	return (
		<>
			<AppText variant='footnote' color='textMuted' className='mt-2.5'>
				{isOutstanding ? 'Outstanding' : 'Not collected'}
			</AppText>
			<SpreadRow className='gap-y-1'>
				<LargeAmount text={formatAmount(headlineMinor)} />
				<Badge {...describeDueStatus(balance, context)} />
			</SpreadRow>
			{receivedMinor > 0 && (
				<ProgressBar value={receivedMinor} total={amountMinor} color='success' className='mt-2' />
			)}
			{headlineMinor !== amountMinor && (
				<SpreadRow className='mt-1.5'>
					{receivedMinor > 0 && (
						<AppText variant='footnote' color='success'>
							{formatAmount(receivedMinor)} paid
						</AppText>
					)}
					{isOutstanding && writtenOffMinor > 0 && (
						<AppText variant='footnote' color='textMuted'>
							{formatAmount(writtenOffMinor)} written off
						</AppText>
					)}
					<AppText variant='footnote' color='textMuted'>
						{formatAmount(amountMinor)} total
					</AppText>
				</SpreadRow>
			)}
		</>
	);
}
