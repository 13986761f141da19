import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ClientActions } from '@/components/Clients/ClientActions';
import { ContactCard } from '@/components/Clients/ContactCard';
import { PaymentHistoryCard } from '@/components/Clients/PaymentHistoryCard';
import { InvoiceRows } from '@/components/Invoice/InvoiceRows';
import { TotalsCard } from '@/components/Invoice/TotalsCard';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getActiveBalances } from '@/domain/clients/clientSummaries';
import { getCurrencyTotals } from '@/domain/invoices/balance';
import { sortInvoices } from '@/domain/invoices/invoiceOrder';
import { getClientInvoices } from '@/domain/records/recordIndex';
import { useQueryContext, useRecords } from '@/hooks/useAppState';
import { useLayout } from '@/hooks/useLayout';
import type { Client } from '@/types/records';

interface ClientOverviewProps {
	client: Client;
	onEdit: () => void;
}

export function ClientOverview({ client, onEdit }: ClientOverviewProps): ReactNode {
	const records = useRecords();
	const { today, formatter } = useQueryContext();
	const { isTablet } = useLayout();
	const invoices = sortInvoices(getClientInvoices(records, client.id));

	const summary = (
		<>
			<TotalsCard totals={getCurrencyTotals(getActiveBalances(records, client.id, today))} />
			<PaymentHistoryCard clientId={client.id} />
			<ContactCard client={client} onEdit={onEdit} />
		</>
	);

	return (
		<View className='flex-1 flex-row'>
			{isTablet && (
				<View className='flex-1'>
					<ScrollContent>
						{summary}
						<ClientActions clientId={client.id} />
					</ScrollContent>
				</View>
			)}
			<InvoiceRows
				invoices={invoices}
				isClientHidden
				header={
					<>
						{!isTablet && <View className='mb-1.5 gap-3'>{summary}</View>}
						{invoices.length > 0 && (
							<SectionHeader
								title='Invoices'
								badge={<Badge label={formatter.formatNumber(invoices.length)} />}
							/>
						)}
					</>
				}
				emptyState={
					<EmptyState
						icon='file-document-outline'
						title='No invoices yet'
						message='Add their first invoice to follow it here.'
					/>
				}
			/>
		</View>
	);
}
