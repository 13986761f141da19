import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AmountBar } from '@/components/Reports/AmountBar';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { CurrencyReport } from '@/domain/reports/reports';
import { useFormatter } from '@/hooks/useAppState';
import type { ColorToken } from '@/utils/theme';

interface ForecastCardProps {
	report: CurrencyReport;
}

export function ForecastCard({ report }: ForecastCardProps): ReactNode {
	const { formatShortDate } = useFormatter();
	const { weeks, laterMinor, pastExpectedMinor, disputedMinor } = report.forecast;

	function renderBar(label: string, amountMinor: number, color: ColorToken = 'primary'): ReactNode {
		return (
			<AmountBar key={label} label={label} amountMinor={amountMinor} total={report} color={color} />
		);
	}

	return (
		<Card className='px-4 pb-4 pt-1'>
			<SectionHeader title='Expected' badge={<Badge label='Estimate' />} />
			{weeks.map(({ startDate, endDate, amountMinor }) =>
				renderBar(`${formatShortDate(startDate)} – ${formatShortDate(endDate)}`, amountMinor),
			)}
			{renderBar('Later', laterMinor)}
			{pastExpectedMinor + disputedMinor > 0 && (
				<View className='mt-3 border-t border-border pt-1.5'>
					{pastExpectedMinor > 0 &&
						renderBar('Past its expected date', pastExpectedMinor, 'danger')}
					{disputedMinor > 0 && renderBar('Disputed', disputedMinor, 'borderStrong')}
				</View>
			)}
			<AppText variant='footnote' color='textMuted' className='mt-2'>
				From promised dates, or else the due date and how late each client usually pays.
			</AppText>
		</Card>
	);
}
