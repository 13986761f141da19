import { memo, type ReactNode } from 'react';

import { shallow } from 'zustand/shallow';

import { InvoiceRow } from '@/components/Invoice/InvoiceRow';
import { getActionChip } from '@/components/Queue/actionChip';
import { Chip } from '@/components/ui/Chip';
import type { QueueItem } from '@/domain/followUp/queue';
import { openInvoice, openMessage } from '@/hooks/navigation';
import { useQueryContext } from '@/hooks/useAppState';

interface QueueRowProps {
	item: QueueItem;
	onLogPayment: (invoiceId: string) => void;
}

/** A save rebuilds every item, so rows are compared by their values. */
function hasEqualProps(previous: QueueRowProps, next: QueueRowProps): boolean {
	const { action: previousAction, ...previousFields } = previous.item;
	const { action: nextAction, ...nextFields } = next.item;
	return (
		previous.onLogPayment === next.onLogPayment &&
		shallow(previousFields, nextFields) &&
		shallow(previousAction, nextAction)
	);
}

export const QueueRow = memo(function QueueRow({ item, onLogPayment }: QueueRowProps): ReactNode {
	const { destination, ...chipProps } = getActionChip(item.action, useQueryContext());
	const handlers = { message: openMessage, payment: onLogPayment, detail: openInvoice };
	return (
		<InvoiceRow balance={item} clientName={item.client.name}>
			<Chip
				{...chipProps}
				hint={`For invoice ${item.invoice.number}`}
				onPress={() => handlers[destination](item.invoice.id)}
			/>
		</InvoiceRow>
	);
}, hasEqualProps);
