import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { LargeAmount } from '@/components/ui/LargeAmount';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SpreadRow } from '@/components/ui/SpreadRow';
import { SummaryCard } from '@/components/ui/SummaryCard';
import type { CurrencyTotal } from '@/domain/invoices/balance';
import { useQueryContext } from '@/hooks/useAppState';

interface TotalsCardProps {
	/** The first one is the headline. */
	totals: readonly CurrencyTotal[];
}

export function TotalsCard({ totals }: TotalsCardProps): ReactNode {
	const { today, formatter } = useQueryContext();
	const { formatMoney } = formatter;
	const [mainTotal, ...otherTotals] = totals;
	if (!mainTotal) return null;

	const notDueMinor = mainTotal.outstandingMinor - mainTotal.overdueMinor;

	function renderOverdue({ overdueMinor, currency }: CurrencyTotal): ReactNode {
		return (
			<AppText variant='caption' color={overdueMinor > 0 ? 'accent' : 'onSummary'}>
				{overdueMinor > 0 ? `${formatMoney(overdueMinor, currency)} overdue` : 'Nothing overdue'}
			</AppText>
		);
	}

	return (
		<SummaryCard>
			<SpreadRow>
				<AppText variant='caption' color='onSummary'>
					Outstanding
				</AppText>
				<AppText variant='caption' color='onSummary'>
					{formatter.formatWeekdayDate(today)}
				</AppText>
			</SpreadRow>
			<LargeAmount
				text={formatMoney(mainTotal.outstandingMinor, mainTotal.currency)}
				color='onSummary'
			/>
			<View className='mb-1.5 mt-2'>
				<ProgressBar
					value={mainTotal.overdueMinor}
					total={mainTotal.outstandingMinor}
					color='accent'
					trackClassName='bg-onSummary opacity-20'
				/>
			</View>
			<SpreadRow>
				{renderOverdue(mainTotal)}
				{mainTotal.overdueMinor > 0 && notDueMinor > 0 && (
					<AppText variant='caption' color='onSummary'>
						{formatMoney(notDueMinor, mainTotal.currency)} not due yet
					</AppText>
				)}
			</SpreadRow>
			{otherTotals.length > 0 && <View className='mb-1 mt-3 h-px bg-onSummary opacity-20' />}
			{otherTotals.map((total) => (
				<SpreadRow key={total.currency} className='mt-1.5'>
					<AppText variant='amount' color='onSummary'>
						{formatMoney(total.outstandingMinor, total.currency)}
					</AppText>
					{renderOverdue(total)}
				</SpreadRow>
			))}
		</SummaryCard>
	);
}
