import { memo, type ReactNode } from 'react';

import { shallow } from 'zustand/shallow';

import { InvoiceRow } from '@/components/Invoice/InvoiceRow';
import { RowChip } from '@/components/Invoice/RowChip';
import { getActionChip, type QueueSheet } from '@/components/Queue/actionChip';
import type { QueueItem } from '@/domain/followUp/queue';
import { findPromisedPartMinor } from '@/domain/promises/promiseState';
import { joinInvoiceRecords } from '@/domain/records/recordIndex';
import { openInvoice, openMessage } from '@/hooks/navigation';
import { useAppState, useQueryContext } from '@/hooks/useAppState';

interface QueueRowProps {
	item: QueueItem;
	isProminent: boolean;
	onOpenSheet: (sheet: QueueSheet) => void;
}

/** A save rebuilds every item, so rows are compared by their values. */
function hasEqualProps(previous: QueueRowProps, next: QueueRowProps): boolean {
	const { action: previousAction, ...previousFields } = previous.item;
	const { action: nextAction, ...nextFields } = next.item;
	return (
		previous.isProminent === next.isProminent &&
		previous.onOpenSheet === next.onOpenSheet &&
		shallow(previousFields, nextFields) &&
		shallow(previousAction, nextAction)
	);
}

export const QueueRow = memo(function QueueRow({
	item,
	isProminent,
	onOpenSheet,
}: QueueRowProps): ReactNode {
	const { invoice } = item;
	const context = useQueryContext();
	// Not a field of `QueueItem`, so that only visible rows derive their instalments.
	const promisedMinor = useAppState(({ records }) =>
		findPromisedPartMinor(joinInvoiceRecords(records, invoice), context.today),
	);
	const promisedAmount = promisedMinor
		? context.formatter.formatMoney(promisedMinor, invoice.currency)
		: undefined;
	const { destination, ...chipProps } = getActionChip(item.action, context, promisedAmount);

	function handleChipPress(): void {
		if (destination === 'message') openMessage(invoice.id);
		else if (destination === 'detail') openInvoice(invoice.id);
		else onOpenSheet({ name: destination, invoiceId: invoice.id });
	}

	return (
		<InvoiceRow balance={item} clientName={item.client.name} isProminent={isProminent}>
			<RowChip
				{...chipProps}
				invoiceNumber={invoice.number}
				isProminent={isProminent}
				onPress={handleChipPress}
			/>
		</InvoiceRow>
	);
}, hasEqualProps);
