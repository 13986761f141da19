import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CollectedChart } from '@/components/Reports/CollectedChart';
import { Statistic } from '@/components/Reports/Statistic';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { CurrencyReport } from '@/domain/reports/reports';
import { useFormatter } from '@/hooks/useAppState';

interface CollectedCardProps {
	report: CurrencyReport;
}

export function CollectedCard({
	report: { collectedMonths, currency },
}: CollectedCardProps): ReactNode {
	const { formatMoney } = useFormatter();
	const thisMonthMinor = collectedMonths.at(-1)?.amountMinor ?? 0;
	const lastMonthMinor = collectedMonths.at(-2)?.amountMinor ?? 0;
	return (
		<Card className='px-4 pb-2 pt-1'>
			<SectionHeader title='Collected' />
			<View className='flex-row flex-wrap gap-x-3 gap-y-2'>
				<Statistic
					className='min-w-[45%] grow'
					label='This month'
					value={formatMoney(thisMonthMinor, currency)}
				/>
				<Statistic
					className='min-w-[45%] grow'
					label='Last month'
					value={formatMoney(lastMonthMinor, currency)}
				/>
			</View>
			<View className='-mx-3'>
				<CollectedChart months={collectedMonths} currency={currency} />
			</View>
		</Card>
	);
}
