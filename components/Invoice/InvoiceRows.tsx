import type { ReactElement, ReactNode } from 'react';

import { InvoiceRow } from '@/components/Invoice/InvoiceRow';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { VirtualList } from '@/components/ui/VirtualList';
import { getInvoiceBalance } from '@/domain/invoices/balance';
import { getClient, joinInvoiceRecords } from '@/domain/records/recordIndex';
import { useQueryContext, useRecords } from '@/hooks/useAppState';
import type { Invoice } from '@/types/records';

interface InvoiceRowsProps {
	invoices: readonly Invoice[];
	/** True for a list of one client's invoices. */
	isClientHidden?: boolean;
	header?: ReactElement;
	emptyState?: ReactElement;
}

export function InvoiceRows({
	invoices,
	isClientHidden,
	...listProps
}: InvoiceRowsProps): ReactNode {
	const records = useRecords();
	const { today } = useQueryContext();
	return (
		<VirtualList
			items={invoices}
			getKey={(invoice) => invoice.id}
			renderRow={(invoice) => (
				<GroupedRow isFirst={invoice === invoices[0]} isLast={invoice === invoices.at(-1)}>
					<InvoiceRow
						balance={getInvoiceBalance(joinInvoiceRecords(records, invoice), today)}
						clientName={isClientHidden ? undefined : getClient(records, invoice.clientId).name}
					/>
				</GroupedRow>
			)}
			{...listProps}
		/>
	);
}
