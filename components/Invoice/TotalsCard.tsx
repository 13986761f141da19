import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { LargeAmount } from '@/components/ui/LargeAmount';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SpreadRow } from '@/components/ui/SpreadRow';
import { SummaryCard } from '@/components/ui/SummaryCard';
import type { CurrencyTotal } from '@/domain/invoices/balance';
import { useFormatter } from '@/hooks/useAppState';
import { useLayout } from '@/hooks/useLayout';

interface TotalsCardProps {
	/** The first one is the headline. */
	totals: readonly CurrencyTotal[];
}

export function TotalsCard({ totals }: TotalsCardProps): ReactNode {
	const { formatMoney } = useFormatter();
	const { isTextLarge } = useLayout();
	const [mainTotal, ...otherTotals] = totals;
	if (!mainTotal) return null;

	function renderOtherTotal({
		outstandingMinor,
		overdueMinor,
		currency,
	}: CurrencyTotal): ReactNode {
		return (
			<SpreadRow key={currency} className='mt-2'>
				<AppText variant='amount' color='onSummary'>
					{formatMoney(outstandingMinor, currency)}
				</AppText>
				<AppText variant='caption' color={overdueMinor > 0 ? 'accent' : 'onSummary'}>
					{overdueMinor > 0 ? `${formatMoney(overdueMinor, currency)} overdue` : 'Nothing overdue'}
				</AppText>
			</SpreadRow>
		);
	}

	const hasOverdueAmount = mainTotal.overdueMinor > 0;
	return (
		<SummaryCard>
			<View className='flex-row flex-wrap items-end justify-between gap-x-3'>
				<View>
					<AppText variant='footnote' color='onSummary' className='-mb-0.5'>
						Outstanding
					</AppText>
					<LargeAmount
						text={formatMoney(mainTotal.outstandingMinor, mainTotal.currency)}
						color='onSummary'
					/>
				</View>
				<View className={isTextLarge ? 'w-full py-1' : 'grow items-end pb-1'}>
					<AppText variant='footnote' color='onSummary'>
						{hasOverdueAmount ? 'Overdue' : 'Nothing overdue'}
					</AppText>
					{hasOverdueAmount && (
						<AppText variant='amount' color='accent'>
							{formatMoney(mainTotal.overdueMinor, mainTotal.currency)}
						</AppText>
					)}
				</View>
			</View>
			{hasOverdueAmount && (
				<ProgressBar
					value={mainTotal.overdueMinor}
					total={mainTotal.outstandingMinor}
					color='accent'
					className='mt-0.5'
					trackClassName='bg-onSummary opacity-20'
				/>
			)}
			{otherTotals.map(renderOtherTotal)}
		</SummaryCard>
	);
}
