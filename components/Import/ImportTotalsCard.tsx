import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { LargeAmount } from '@/components/ui/LargeAmount';
import { SpreadRow } from '@/components/ui/SpreadRow';
import { SummaryCard } from '@/components/ui/SummaryCard';
import type { ImportTotal } from '@/domain/import/plan/preview';
import { useFormatter } from '@/hooks/useAppState';

interface ImportTotalsCardProps {
	/** The first one is the headline. */
	totals: readonly ImportTotal[];
}

export function ImportTotalsCard({ totals }: ImportTotalsCardProps): ReactNode {
	const { formatCount, formatMoney } = useFormatter();
	return (
		<SummaryCard>
			{totals.map(({ currency, invoiceCount, amountMinor, outstandingMinor }, index) => (
				<View key={currency}>
					{index > 0 && <View className='my-3 h-px bg-onSummary opacity-20' />}
					{index === 0 ? (
						<LargeAmount text={formatMoney(amountMinor, currency)} color='onSummary' />
					) : (
						<AppText variant='amount' color='onSummary'>
							{formatMoney(amountMinor, currency)}
						</AppText>
					)}
					<SpreadRow className='mt-0.5'>
						<AppText variant='caption' color='onSummary'>
							{formatCount(invoiceCount, 'invoice')} in {currency}
						</AppText>
						<AppText variant='caption' color='accent'>
							{formatMoney(outstandingMinor, currency)} outstanding
						</AppText>
					</SpreadRow>
				</View>
			))}
		</SummaryCard>
	);
}
