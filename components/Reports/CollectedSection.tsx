import type { ReactNode } from 'react';

import { AmountChart } from '@/components/Reports/AmountChart';
import { ReportSection } from '@/components/Reports/ReportSection';
import { StatisticGrid } from '@/components/Reports/StatisticGrid';
import { Card } from '@/components/ui/Card';
import type { CollectedMonth } from '@/domain/reports/reports';
import { useFormatter } from '@/hooks/useAppState';
import { sumAmounts } from '@/utils/money';

interface CollectedSectionProps {
	months: readonly CollectedMonth[];
	currency: string;
}

export function CollectedSection({ months, currency }: CollectedSectionProps): ReactNode {
	const { formatMoney, formatMonth } = useFormatter();
	const periods = months.map(({ startDate, amountMinor }) => {
		const label = formatMonth(startDate);
		return { label, axisLabel: label, amountMinor };
	});

	return (
		<ReportSection title='Collected'>
			<Card className='px-4 py-3.5'>
				<StatisticGrid
					statistics={[
						{ label: 'This month', value: formatMoney(months.at(-1)?.amountMinor ?? 0, currency) },
						{ label: 'Last month', value: formatMoney(months.at(-2)?.amountMinor ?? 0, currency) },
					]}
				/>
				{sumAmounts(months) > 0 && (
					<AmountChart
						title='Collected by month'
						periods={periods}
						currency={currency}
						getBarVariant={(index) => (index === months.length - 1 ? 'current' : 'actual')}
					/>
				)}
			</Card>
		</ReportSection>
	);
}
