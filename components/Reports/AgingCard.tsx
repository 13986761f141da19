import type { ReactNode } from 'react';

import { router } from 'expo-router';

import { AmountBar } from '@/components/Reports/AmountBar';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { AgingBucketId } from '@/domain/reports/aging';
import type { CurrencyReport } from '@/domain/reports/reports';
import type { ColorToken } from '@/utils/theme';

interface AgingCardProps {
	report: CurrencyReport;
}

export const BUCKET_COLORS: Record<AgingBucketId, ColorToken> = {
	'not-due': 'success',
	'1-7': 'accent',
	'8-30': 'warning',
	'31-60': 'danger',
	'61-plus': 'danger',
};

export function AgingCard({ report }: AgingCardProps): ReactNode {
	function openBucket(bucket: AgingBucketId): void {
		router.navigate({ pathname: '/reports/aging', params: { currency: report.currency, bucket } });
	}

	return (
		<Card className='px-4 pb-3 pt-1'>
			<SectionHeader title='How late' />
			{report.agingBuckets.map(({ id, label, outstandingMinor }) => (
				<AmountBar
					key={id}
					label={label}
					amountMinor={outstandingMinor}
					total={report}
					color={BUCKET_COLORS[id]}
					onPress={outstandingMinor > 0 ? () => openBucket(id) : undefined}
				/>
			))}
		</Card>
	);
}
