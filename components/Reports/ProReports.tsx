import { type ReactNode, useMemo, useState } from 'react';

import { AgingCard } from '@/components/Reports/AgingCard';
import { CollectedCard } from '@/components/Reports/CollectedCard';
import { ForecastCard } from '@/components/Reports/ForecastCard';
import { StatisticCards } from '@/components/Reports/StatisticCards';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { buildReports } from '@/domain/reports/reports';
import { useQueryContext, useRecords } from '@/hooks/useAppState';
import { useOpenInvoiceForm } from '@/hooks/useOpenInvoiceForm';

export function ProReports(): ReactNode {
	const records = useRecords();
	const { today, formatter } = useQueryContext();
	const openInvoiceForm = useOpenInvoiceForm();
	const [selectedCurrency, setSelectedCurrency] = useState<string>();
	const reports = useMemo(() => buildReports(records, today), [records, today]);
	const report = reports.find(({ currency }) => currency === selectedCurrency) ?? reports[0];

	if (!report) {
		return (
			<ScrollContent>
				<EmptyState
					icon='chart-box-outline'
					title='Nothing to report yet'
					message='Reports fill in as you add invoices and log payments.'>
					<Button label='Add invoice' icon='plus' onPress={openInvoiceForm} />
				</EmptyState>
			</ScrollContent>
		);
	}

	const { formatMoney, formatNumber } = formatter;
	const { currency, outstandingMinor, overdueMinor, keptCount, brokenCount } = report;
	return (
		<ScrollContent
			header={
				reports.length > 1 && (
					<ChoiceChips
						label='Currency'
						choices={reports.map((choice) => ({ value: choice.currency, label: choice.currency }))}
						value={currency}
						onChange={setSelectedCurrency}
					/>
				)
			}
			secondColumn={
				<>
					{outstandingMinor > 0 && <ForecastCard report={report} />}
					<StatisticCards
						statistics={[
							{ label: 'Promises kept', value: formatNumber(keptCount), color: 'success' },
							{ label: 'Promises broken', value: formatNumber(brokenCount), color: 'danger' },
						]}
					/>
				</>
			}>
			<StatisticCards
				statistics={[
					{ label: 'Outstanding', value: formatMoney(outstandingMinor, currency) },
					{
						label: 'Overdue',
						value: formatMoney(overdueMinor, currency),
						color: overdueMinor > 0 ? 'danger' : 'text',
					},
				]}
			/>
			<AgingCard report={report} />
			<CollectedCard report={report} />
		</ScrollContent>
	);
}
