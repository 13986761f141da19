import type { ReactNode } from 'react';

import { upperFirst } from 'es-toolkit/string';

import { ReportSection } from '@/components/Reports/ReportSection';
import { Statistic } from '@/components/Reports/Statistic';
import { Card } from '@/components/ui/Card';
import { describeDaysLate } from '@/domain/payments/paymentHistory';
import type { CurrencyReport } from '@/domain/reports/reports';
import { useFormatter } from '@/hooks/useAppState';
import { useLayout } from '@/hooks/useLayout';

interface PaymentHistorySectionProps {
	report: CurrencyReport;
}

export function PaymentHistorySection({ report }: PaymentHistorySectionProps): ReactNode {
	const { medianDaysLate, keptCount, brokenCount } = report;
	const formatter = useFormatter();
	const { isCompact } = useLayout();
	return (
		<ReportSection title='How clients pay'>
			<Card className='flex-row flex-wrap gap-2 px-4 py-3.5'>
				{medianDaysLate !== undefined && (
					<Statistic
						label='Typically'
						value={upperFirst(describeDaysLate(medianDaysLate, formatter))}
						className={isCompact ? 'w-full' : 'grow'}
					/>
				)}
				<Statistic
					label='Promises kept'
					value={formatter.formatNumber(keptCount)}
					color={keptCount > 0 ? 'success' : 'text'}
					className='grow'
				/>
				<Statistic
					label='Promises broken'
					value={formatter.formatNumber(brokenCount)}
					color={brokenCount > 0 ? 'danger' : 'text'}
					className='grow'
				/>
			</Card>
		</ReportSection>
	);
}
