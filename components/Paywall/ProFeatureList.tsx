import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';

const FEATURES: { icon: IconName; title: string; subtitle: string }[] = [
	{ icon: 'infinity', title: 'Unlimited active invoices', subtitle: 'Every client in one queue' },
	{
		icon: 'stairs-up',
		title: 'Complete follow-up sequences',
		subtitle: 'Firm and final reminders after the friendly one',
	},
	{
		icon: 'calendar-edit',
		title: 'Your own schedule and wording',
		subtitle: 'Set the days, skip weekends, edit templates',
	},
	{
		icon: 'chart-box-outline',
		title: 'Reports and statements',
		subtitle: "What's late, what came in, what to expect",
	},
	{
		icon: 'file-delimited-outline',
		title: 'CSV export without a watermark',
		subtitle: 'Ready for your accountant',
	},
];

export function ProFeatureList(): ReactNode {
	return (
		<View>
			{FEATURES.map((feature) => (
				<View key={feature.title} className='-my-1.5 px-1'>
					<ListRow {...feature} />
				</View>
			))}
		</View>
	);
}
