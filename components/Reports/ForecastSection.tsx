import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountChart } from '@/components/Reports/AmountChart';
import { AmountLine } from '@/components/Reports/AmountLine';
import { ReportSection } from '@/components/Reports/ReportSection';
import { Statistic } from '@/components/Reports/Statistic';
import { Card } from '@/components/ui/Card';
import type { Forecast } from '@/domain/reports/forecast';
import { useFormatter } from '@/hooks/useAppState';
import { sumAmounts } from '@/utils/money';

interface ForecastSectionProps {
	forecast: Forecast;
	currency: string;
}

export function ForecastSection({ forecast, currency }: ForecastSectionProps): ReactNode {
	const { weeks, laterMinor, pastExpectedMinor, disputedMinor } = forecast;
	const { formatMoney, formatShortDate } = useFormatter();
	const periods = [
		...weeks.map(({ startDate, endDate, amountMinor }) => ({
			axisLabel: formatShortDate(startDate),
			label: `${formatShortDate(startDate)} – ${formatShortDate(endDate)}`,
			amountMinor,
		})),
		{ axisLabel: 'Later', label: 'Later', amountMinor: laterMinor },
	];
	const undatedLines = [
		{ label: 'Overdue, no date to expect', amountMinor: pastExpectedMinor },
		{ label: 'Disputed', amountMinor: disputedMinor },
	].filter(({ amountMinor }) => amountMinor > 0);

	return (
		<ReportSection title='Expected' badgeLabel='Estimate'>
			<Card className='px-4 py-3.5'>
				<Statistic label='Next four weeks' value={formatMoney(sumAmounts(weeks), currency)} />
				{sumAmounts(periods) > 0 && (
					<AmountChart
						title='Expected by week'
						periods={periods}
						currency={currency}
						getBarVariant={() => 'estimate'}
					/>
				)}
				{undatedLines.length > 0 && (
					<View className='mt-2.5 border-t border-border pt-2'>
						{undatedLines.map((line) => (
							<AmountLine key={line.label} {...line} currency={currency} />
						))}
					</View>
				)}
			</Card>
		</ReportSection>
	);
}
