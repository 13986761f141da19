import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BUCKET_COLORS } from '@/components/Reports/AgingCard';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SpreadRow } from '@/components/ui/SpreadRow';
import { type AgingBucketId, buildAgingBuckets } from '@/domain/reports/aging';

const EXAMPLE_PERCENTAGES: Record<AgingBucketId, number> = {
	'not-due': 78,
	'1-7': 34,
	'8-30': 56,
	'31-60': 22,
	'61-plus': 9,
};

/** Reads no records, so it cannot show or announce the user's figures. */
export function LockedReports(): ReactNode {
	const illustration = (
		<Card aria-hidden className='w-full max-w-[400px] gap-3 px-4 pb-5 pt-1'>
			<SectionHeader title='How late' action={<Badge label='Example' icon='lock-outline' />} />
			{buildAgingBuckets([]).map(({ id, label }) => (
				<View key={id} className='gap-1'>
					<SpreadRow>
						<AppText variant='caption'>{label}</AppText>
						<View className='h-3 w-16 rounded-full bg-surfaceMuted' />
					</SpreadRow>
					<ProgressBar value={EXAMPLE_PERCENTAGES[id]} total={100} color={BUCKET_COLORS[id]} />
				</View>
			))}
		</Card>
	);

	return (
		<ScrollContent>
			<EmptyState
				illustration={illustration}
				title='Reports are part of Pro'
				message='See how late your money is, what came in each month, and what to expect in the next four weeks.'
			/>
		</ScrollContent>
	);
}
