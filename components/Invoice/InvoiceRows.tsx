import type { ReactElement, ReactNode } from 'react';

import { InvoiceRow } from '@/components/Invoice/InvoiceRow';
import { Badge } from '@/components/ui/Badge';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { VirtualList } from '@/components/ui/VirtualList';
import type { QueryContext } from '@/domain/context';
import { findActivePause, PAUSE_REASON_LABELS } from '@/domain/followUp/pauseState';
import { getInvoiceBalance } from '@/domain/invoices/balance';
import { findUnpaidPromise } from '@/domain/promises/promiseState';
import { getClient, type InvoiceRecords, joinInvoiceRecords } from '@/domain/records/recordIndex';
import { useQueryContext, useRecords } from '@/hooks/useAppState';
import type { Invoice } from '@/types/records';
import { joinDetails } from '@/utils/text';
import type { Tone } from '@/utils/theme';

interface InvoiceRowsProps {
	invoices: readonly Invoice[];
	/** True for a list of one client's invoices. */
	isClientHidden?: boolean;
	/** The list returns to the top when it changes. */
	scrollResetKey?: string;
	header?: ReactElement;
	emptyState?: ReactElement;
}

/** Describes the pause or the unpaid promise of an active invoice. */
function findInvoiceBadge(
	invoiceRecords: InvoiceRecords,
	{ today, formatter }: QueryContext,
): { label: string; tone: Tone } | undefined {
	if (invoiceRecords.invoice.status !== 'active') return undefined;

	const pause = findActivePause(invoiceRecords.invoice, today);
	if (pause) return { label: PAUSE_REASON_LABELS[pause.reason], tone: 'neutral' };

	const promise = findUnpaidPromise(invoiceRecords);
	if (!promise) return undefined;
	if (promise.state === 'broken') return { label: 'Promise broken', tone: 'danger' };

	const date = formatter.formatShortDate(promise.promisedDate);
	return { label: joinDetails(promise.plan ? 'Plan' : 'Promised', date), tone: 'success' };
}

export function InvoiceRows({
	invoices,
	isClientHidden,
	...listProps
}: InvoiceRowsProps): ReactNode {
	const records = useRecords();
	const context = useQueryContext();

	function renderRow(invoice: Invoice): ReactElement {
		const invoiceRecords = joinInvoiceRecords(records, invoice);
		const badge = findInvoiceBadge(invoiceRecords, context);
		return (
			<GroupedRow isFirst={invoice === invoices[0]} isLast={invoice === invoices.at(-1)}>
				<InvoiceRow
					balance={getInvoiceBalance(invoiceRecords, context.today)}
					clientName={isClientHidden ? undefined : getClient(records, invoice.clientId).name}
					badge={badge && <Badge {...badge} />}
				/>
			</GroupedRow>
		);
	}

	return (
		<VirtualList
			items={invoices}
			getKey={(invoice) => invoice.id}
			renderRow={renderRow}
			{...listProps}
		/>
	);
}
