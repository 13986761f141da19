import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { ClientRow } from '@/components/Clients/ClientRow';
import { ClientSheet } from '@/components/Clients/ClientSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { VirtualList } from '@/components/ui/VirtualList';
import { buildClientSummaries, type ClientSummary } from '@/domain/clients/clientSummaries';
import { useQueryContext, useRecords } from '@/hooks/useAppState';

export function ClientsScreen(): ReactNode {
	const records = useRecords();
	const { today, formatter } = useQueryContext();
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const summaries = useMemo(() => buildClientSummaries(records, today), [records, today]);
	const hasClients = summaries.length > 0;
	const handleAdd = (): void => setIsSheetOpen(true);

	function renderRow(summary: ClientSummary): ReactElement {
		const { client, invoiceCount, overdueCount, totals } = summary;
		return (
			<GroupedRow isFirst={summary === summaries[0]} isLast={summary === summaries.at(-1)}>
				<ClientRow
					client={client}
					detail={invoiceCount > 0 ? formatter.formatCount(invoiceCount, 'invoice') : 'No invoices'}
					warning={overdueCount > 0 ? `${formatter.formatNumber(overdueCount)} overdue` : undefined}
					totals={totals}
				/>
			</GroupedRow>
		);
	}

	return (
		<Screen
			header={<ScreenHeader title='Clients' />}
			floatingButton={hasClients && <FloatingButton label='Add client' onPress={handleAdd} />}
			sheet={isSheetOpen && <ClientSheet onClose={() => setIsSheetOpen(false)} />}>
			{hasClients ? (
				<VirtualList items={summaries} getKey={({ client }) => client.id} renderRow={renderRow} />
			) : (
				<ScrollContent>
					<EmptyState
						icon='account-multiple-outline'
						title='No clients yet'
						message='Add one here, or while you add their first invoice.'>
						<Button label='Add client' icon='plus' onPress={handleAdd} />
					</EmptyState>
				</ScrollContent>
			)}
		</Screen>
	);
}
