import type { ReactNode } from 'react';

import { ClientRow } from '@/components/Clients/ClientRow';
import { ReportSection } from '@/components/Reports/ReportSection';
import { RowGroup } from '@/components/ui/RowGroup';
import { describeDaysLate } from '@/domain/payments/paymentHistory';
import { getClient } from '@/domain/records/recordIndex';
import type { Debtor } from '@/domain/reports/debtors';
import { useFormatter, useRecords } from '@/hooks/useAppState';
import type { Formatter } from '@/utils/formatter';

interface DebtorsSectionProps {
	debtors: readonly Debtor[];
	currency: string;
}

function describeDebtor({ medianDaysLate, maxDaysOverdue }: Debtor, formatter: Formatter): string {
	if (medianDaysLate !== undefined) {
		return `Usually pays ${describeDaysLate(medianDaysLate, formatter)}`;
	}
	if (maxDaysOverdue > 0) return `${formatter.formatCount(maxDaysOverdue, 'day')} overdue`;
	return 'Nothing overdue';
}

export function DebtorsSection({ debtors, currency }: DebtorsSectionProps): ReactNode {
	const records = useRecords();
	const formatter = useFormatter();
	return (
		<ReportSection title='Who owes most'>
			<RowGroup>
				{debtors.map((debtor) => (
					<ClientRow
						key={debtor.clientId}
						client={getClient(records, debtor.clientId)}
						detail={describeDebtor(debtor, formatter)}
						totals={[{ currency, outstandingMinor: debtor.outstandingMinor }]}
					/>
				))}
			</RowGroup>
		</ReportSection>
	);
}
