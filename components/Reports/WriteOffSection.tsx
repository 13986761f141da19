import type { ReactNode } from 'react';

import { ReportSection } from '@/components/Reports/ReportSection';
import { StatisticGrid } from '@/components/Reports/StatisticGrid';
import { Card } from '@/components/ui/Card';
import type { WriteOffTotal } from '@/domain/reports/reports';
import { useFormatter } from '@/hooks/useAppState';
import type { WriteOff } from '@/types/records';

interface WriteOffSectionProps {
	totals: readonly WriteOffTotal[];
	currency: string;
}

const TOTAL_LABELS: Record<WriteOff['reason'], string> = {
	discount: 'Fees and discounts',
	credit: 'Credits',
	bad_debt: "Won't be paid",
};

export function WriteOffSection({ totals, currency }: WriteOffSectionProps): ReactNode {
	const { formatMoney } = useFormatter();
	const statistics = totals.map(({ reason, amountMinor }) => ({
		label: TOTAL_LABELS[reason],
		value: formatMoney(amountMinor, currency),
	}));
	return (
		<ReportSection title='Written off' badgeLabel='All time'>
			<Card className='px-4 py-3.5'>
				<StatisticGrid statistics={statistics} />
			</Card>
		</ReportSection>
	);
}
