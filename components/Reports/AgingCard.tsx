import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AgingBar } from '@/components/Reports/AgingBar';
import { AgingRow } from '@/components/Reports/AgingRow';
import { StatisticGrid } from '@/components/Reports/StatisticGrid';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { CurrencyReport } from '@/domain/reports/reports';
import { useFormatter } from '@/hooks/useAppState';

interface AgingCardProps {
	report: CurrencyReport;
}

export function AgingCard({ report }: AgingCardProps): ReactNode {
	const { currency, outstandingMinor, overdueMinor, agingBuckets } = report;
	const { formatMoney } = useFormatter();

	if (outstandingMinor === 0) {
		return (
			<RowGroup>
				<ListRow
					icon='check-all'
					tone='success'
					title='Nothing outstanding'
					subtitle={`No active invoices in ${currency}`}
				/>
			</RowGroup>
		);
	}
	return (
		<Card className='gap-3 px-4 pt-3.5'>
			<StatisticGrid
				statistics={[
					{ label: 'Outstanding', value: formatMoney(outstandingMinor, currency) },
					{
						label: 'Overdue',
						value: formatMoney(overdueMinor, currency),
						color: overdueMinor > 0 ? 'danger' : 'text',
					},
				]}
			/>
			<AgingBar key={currency} buckets={agingBuckets} />
			<View>
				{agingBuckets.map((bucket) => (
					<AgingRow key={bucket.id} bucket={bucket} currency={currency} />
				))}
			</View>
		</Card>
	);
}
