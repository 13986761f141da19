import { type ReactNode, useMemo, useState } from 'react';

import { AgingCard } from '@/components/Reports/AgingCard';
import { CollectedSection } from '@/components/Reports/CollectedSection';
import { DebtorsSection } from '@/components/Reports/DebtorsSection';
import { ForecastSection } from '@/components/Reports/ForecastSection';
import { PaymentHistorySection } from '@/components/Reports/PaymentHistorySection';
import { ReportIllustration } from '@/components/Reports/ReportIllustration';
import { ReportSection } from '@/components/Reports/ReportSection';
import { WriteOffSection } from '@/components/Reports/WriteOffSection';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { buildReports } from '@/domain/reports/reports';
import { useQueryContext, useRecords } from '@/hooks/useAppState';
import { useLayout } from '@/hooks/useLayout';
import { useOpenInvoiceForm } from '@/hooks/useOpenInvoiceForm';

export function ProReports(): ReactNode {
	const records = useRecords();
	const { today } = useQueryContext();
	const { isTablet } = useLayout();
	const openInvoiceForm = useOpenInvoiceForm();
	const [selectedCurrency, setSelectedCurrency] = useState<string>();
	const reports = useMemo(() => buildReports(records, today), [records, today]);
	const report = reports.find(({ currency }) => currency === selectedCurrency) ?? reports[0];

	if (!report) {
		return (
			<ScrollContent>
				<EmptyState
					illustration={<ReportIllustration />}
					title='Nothing to report yet'
					message='Reports fill in as you add invoices and log payments.'>
					<Button label='Add invoice' icon='plus' onPress={openInvoiceForm} />
				</EmptyState>
			</ScrollContent>
		);
	}

	const { currency, writeOffTotals } = report;
	const hasBalance = report.outstandingMinor > 0;
	const agingCard = <AgingCard report={report} />;
	return (
		<ScrollContent
			header={
				reports.length > 1 && (
					<SegmentedControl
						label='Currency'
						choices={reports.map((choice) => ({ value: choice.currency, label: choice.currency }))}
						value={currency}
						onChange={setSelectedCurrency}
					/>
				)
			}
			secondColumn={
				<>
					{hasBalance && <DebtorsSection debtors={report.topDebtors} currency={currency} />}
					{hasBalance && <ForecastSection forecast={report.forecast} currency={currency} />}
					<PaymentHistorySection report={report} />
					{report.writtenOffMinor > 0 && (
						<WriteOffSection totals={writeOffTotals} currency={currency} />
					)}
				</>
			}>
			{/* On a tablet, the title aligns the card with the second column's. */}
			{isTablet ? <ReportSection title='How late'>{agingCard}</ReportSection> : agingCard}
			<CollectedSection months={report.collectedMonths} currency={currency} />
		</ScrollContent>
	);
}
