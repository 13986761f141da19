import type { ReactNode } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Tone } from '@/utils/theme';

const FEATURES: { icon: IconName; tone: Tone; title: string; subtitle: string }[] = [
	{
		icon: 'infinity',
		tone: 'accent',
		title: 'Unlimited active invoices',
		subtitle: 'Every client in one queue',
	},
	{
		icon: 'stairs-up',
		tone: 'warning',
		title: 'Complete follow-up sequences',
		subtitle: 'Firm and final reminders too',
	},
	{
		icon: 'calendar-edit',
		tone: 'info',
		title: 'Your own schedule and wording',
		subtitle: 'Set the days, skip weekends, edit templates',
	},
	{
		icon: 'chart-box-outline',
		tone: 'success',
		title: 'Reports and statements',
		subtitle: "What's late, what came in, what to expect",
	},
	{
		icon: 'file-delimited-outline',
		tone: 'neutral',
		title: 'CSV export without a watermark',
		subtitle: 'Ready for your accountant',
	},
];

export function ProFeatureList(): ReactNode {
	return (
		<RowGroup>
			{FEATURES.map((feature) => (
				<ListRow key={feature.title} {...feature} />
			))}
		</RowGroup>
	);
}
