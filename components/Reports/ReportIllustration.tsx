import type { ReactNode } from 'react';
import { View } from 'react-native';

import { clsx } from 'clsx';

import { AgingBar } from '@/components/Reports/AgingBar';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';

interface ReportIllustrationProps {
	/** Shown on the card's corner. */
	icon?: IconName;
}

const EXAMPLE_BUCKETS = [
	{ id: 'not-due', outstandingMinor: 38 },
	{ id: '1-7', outstandingMinor: 16 },
	{ id: '8-30', outstandingMinor: 26 },
	{ id: '31-60', outstandingMinor: 13 },
	{ id: '61-plus', outstandingMinor: 7 },
] as const;

const EXAMPLE_BAR_HEIGHTS = [44, 60, 38, 50, 56, 22];

function renderBlankStatistics(labels: string[]): ReactNode {
	return (
		<View className='flex-row'>
			{labels.map((label) => (
				<View key={label} className='flex-1 gap-1'>
					<AppText variant='footnote' color='textMuted' maxFontSizeMultiplier={1}>
						{label}
					</AppText>
					<View className='h-3.5 w-20 rounded-full bg-surfaceMuted' />
				</View>
			))}
		</View>
	);
}

/** Reads no records, so it cannot show or announce the user's figures. */
export function ReportIllustration({ icon }: ReportIllustrationProps): ReactNode {
	return (
		<View aria-hidden className='w-full max-w-[344px] gap-2.5 px-3 pt-3'>
			<Card className='gap-3 p-4'>
				{renderBlankStatistics(['Outstanding', 'Overdue'])}
				<AgingBar buckets={EXAMPLE_BUCKETS} />
			</Card>
			<Card className='gap-4 p-4'>
				{renderBlankStatistics(['This month', 'Last month'])}
				<View className='flex-row items-end gap-3'>
					{EXAMPLE_BAR_HEIGHTS.map((height, index) => (
						<View
							key={height}
							className={clsx(
								'flex-1 rounded-md',
								index === EXAMPLE_BAR_HEIGHTS.length - 1 ? 'bg-accent' : 'bg-primary',
							)}
							style={{ height }}
						/>
					))}
				</View>
			</Card>
			{icon && (
				<View className='absolute right-0 top-0'>
					<IconTile icon={icon} tone='accent' />
				</View>
			)}
		</View>
	);
}
